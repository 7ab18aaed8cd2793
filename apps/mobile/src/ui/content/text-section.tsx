import type { ReactNode } from 'react';
import { Column } from '../layout.tsx';
import { Text } from './text.tsx';

/** A heading and its paragraph. */
export function TextSection({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" role="heading">
        {title}
      </Text>
      <Text colour="textMuted">{text}</Text>
    </Column>
  );
}
