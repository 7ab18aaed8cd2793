import type { ReactNode } from 'react';
import { Button } from '../buttons/button.tsx';
import type { LabelledAction } from '../buttons/text-button.tsx';
import { IconTile, type IconSource } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { Column } from '../layout.tsx';
import { spacing, type Tone } from '../theme.ts';

export interface EmptyStateProps {
  icon: IconSource;
  title: string;
  /** Describes the user's next step. */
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
