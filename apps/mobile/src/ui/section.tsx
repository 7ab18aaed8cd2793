import type { ReactNode } from 'react';
import { Column, Row } from './layout.tsx';
import { TextButton, type LabelledAction } from './text-button.tsx';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';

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
