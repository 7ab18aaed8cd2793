import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, spacing, useColours } from './theme.ts';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Fills the free space of the parent row or column. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible = false, style, ...props }: LayoutProps): ReactNode {
  return (
    <View style={[gap && { gap: spacing[gap] }, isFlexible && { flex: 1 }, style]} {...props} />
  );
}

export function Row({
  canWrap = false,
  style,
  ...props
}: LayoutProps & { canWrap?: boolean }): ReactNode {
  return (
    <Column
      style={[
        { flexDirection: 'row', alignItems: 'center', flexWrap: canWrap ? 'wrap' : 'nowrap' },
        style,
      ]}
      {...props}
    />
  );
}

export function Card({ style, ...props }: LayoutProps): ReactNode {
  const colours = useColours();
  return (
    <Column
      gap="md"
      style={[
        { backgroundColor: colours.surface, borderRadius: radii.card, padding: spacing.lg },
        style,
      ]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColours().border }} />;
}
