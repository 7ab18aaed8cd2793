import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing, tones, useColours, type Tone } from '../theme.ts';
import { Text } from './text.tsx';

export function Badge({ label, tone = 'primary' }: { label: string; tone?: Tone }): ReactNode {
  const colours = useColours();
  return (
    <View
      style={{
        backgroundColor: colours[tones[tone].background],
        borderRadius: radii.pill,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
      }}
    >
      <Text variant="captionLabel" colour={tones[tone].foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}
