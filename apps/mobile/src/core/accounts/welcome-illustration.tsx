import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColours } from '../../ui/theme.ts';

export function WelcomeIllustration(): ReactNode {
  const colours = useColours();

  function renderWindows(columnXs: number[], rowYs: number[], fill: string): ReactNode {
    return columnXs.flatMap((x) =>
      rowYs.map((y) => (
        <Rect key={`${x},${y}`} x={x} y={y} width={16} height={22} rx={3} fill={fill} />
      )),
    );
  }

  return (
    <View aria-hidden style={{ width: '100%', maxWidth: 420, aspectRatio: 1, alignSelf: 'center' }}>
      <Svg width="100%" height="100%" viewBox="0 0 320 320">
        <Path d="M34 270a150 150 0 1 1 252 0z" fill={colours.primaryMuted} />
        <Circle cx={232} cy={100} r={18} fill={colours.sun} />
        <Path d="M176 270V150l40-22 40 22v120z" fill={colours.surface} />
        {renderWindows([194, 224], [164, 198, 232], colours.primaryMuted)}
        <Path d="M74 270V112l54-32 54 32v158z" fill={colours.primary} />
        {renderWindows([90, 120, 150], [124, 158, 192], colours.background)}
        <Path d="M115 270v-28a13 13 0 0 1 26 0v28z" fill={colours.background} />
        <Rect x={16} y={268} width={288} height={6} rx={3} fill={colours.primary} />
      </Svg>
    </View>
  );
}
