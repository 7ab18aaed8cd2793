import type { ReactNode } from 'react';
import { TextButton, type LabelledAction } from '../buttons/text-button.tsx';
import { Column, Row } from '../layout.tsx';
import { spacing } from '../theme.ts';
import { Text } from './text.tsx';

interface SectionProps {
  title: string;
  action?: LabelledAction;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row canWrap style={{ justifyContent: 'space-between', columnGap: spacing.md }}>
        <Text variant="heading">{title}</Text>
        {action && <TextButton {...action} />}
      </Row>
      {children}
    </Column>
  );
}
