import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from '../content/text.tsx';
import { Column } from '../layout.tsx';
import { radii, spacing, useColours } from '../theme.ts';

/** `fraction` is between 0 and 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const colours = useColours();
  const percent = Math.round(fraction * 100);
  return (
    <Column
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Caption>{label}</Caption>
      <View
        style={{ borderRadius: radii.pill, backgroundColor: colours.border, overflow: 'hidden' }}
      >
        <View
          style={{ width: `${percent}%`, height: spacing.sm, backgroundColor: colours.primary }}
        />
      </View>
    </Column>
  );
}
