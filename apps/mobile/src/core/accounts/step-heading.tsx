import type { ReactNode } from 'react';
import { IconTile, type IconSource } from '../../ui/content/icon.tsx';
import { Text } from '../../ui/content/text.tsx';
import { Column } from '../../ui/layout.tsx';
import { spacing } from '../../ui/theme.ts';

interface StepHeadingProps {
  icon: IconSource;
  title: string;
  message: string;
}

/** The heading of a step before Home. */
export function StepHeading({ icon, title, message }: StepHeadingProps): ReactNode {
  return (
    <Column gap="md" style={{ paddingTop: spacing.xxl }}>
      <IconTile icon={icon} isLarge />
      <Text variant="title">{title}</Text>
      <Text colour="textMuted">{message}</Text>
    </Column>
  );
}
