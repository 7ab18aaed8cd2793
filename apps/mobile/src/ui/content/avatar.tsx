import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, useColours } from '../theme.ts';
import { Text } from './text.tsx';

function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactNode {
  const colours = useColours();
  return (
    <View
      aria-hidden
      style={{
        width: 40,
        height: 40,
        borderRadius: radii.pill,
        backgroundColor: colours.surfaceMuted,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text variant="captionLabel" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
