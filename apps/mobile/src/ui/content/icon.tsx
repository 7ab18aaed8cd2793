import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, tones, useColours, type ColourName, type Tone } from '../theme.ts';

export type IconSource = LucideIcon;

interface IconProps {
  icon: IconSource;
  colour?: ColourName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  icon: Source,
  colour = 'textMuted',
  size = 22,
  isFilled = false,
}: IconProps): ReactNode {
  const value = useColours()[colour];
  return (
    <View aria-hidden>
      <Source color={value} fill={isFilled ? value : 'none'} size={size} />
    </View>
  );
}

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'primary', isLarge = false }: IconTileProps): ReactNode {
  const colours = useColours();
  const size = isLarge ? 80 : 40;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: isLarge ? radii.pill : radii.control,
        backgroundColor: colours[tones[tone].background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} colour={tones[tone].foreground} size={isLarge ? 36 : 22} />
    </View>
  );
}
