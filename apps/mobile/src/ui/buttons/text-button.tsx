import type { ReactNode } from 'react';
import { Text } from '../content/text.tsx';
import { Touchable } from './touchable.tsx';
import type { Action } from './use-action.ts';

export interface LabelledAction {
  label: string;
  onPress: Action;
}

export function TextButton({ label, onPress }: LabelledAction): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Text variant="label" colour="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}
