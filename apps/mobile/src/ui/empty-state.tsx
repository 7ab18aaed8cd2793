import type { ReactNode } from 'react';
import { Button } from './button.tsx';
import { IconTile, type IconSource } from './icon.tsx';
import { Column } from './layout.tsx';
import type { LabelledAction } from './text-button.tsx';
import { Text } from './text.tsx';
import { spacing, type Tone } from './theme.ts';

export interface EmptyStateProps {
  icon: IconSource;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  action?: LabelledAction;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" style={{ paddingVertical: spacing.xxl, paddingHorizontal: spacing.xl }}>
      <Column gap="md" style={{ alignItems: 'center' }}>
        <IconTile icon={icon} tone={tone} isLarge />
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text colour="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}
