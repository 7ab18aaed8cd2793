import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconSource } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { radii, spacing, useColours } from '../theme.ts';
import { Touchable } from './touchable.tsx';

// Both widths are at font scale 1, and fit the longest word of a title.
const MIN_TILE_WIDTH = 140;
const MIN_ROUND_ACTION_WIDTH = 72;
/** Fewer round actions would leave most of their row empty. */
const MIN_ROUND_ACTION_COUNT = 3;

export interface Tile {
  title: string;
  icon: IconSource;
  onPress: () => void;
}

/** Returns how many elements of `minWidth` fit across a screen's content at the current text size. */
function useColumnCount(minWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.floor((width - 2 * spacing.lg) / (minWidth * fontScale));
}

/** Two columns, or one with large text. A tile that is alone in its row fills it. */
export function TileGrid({
  tiles,
  isPrimary = false,
}: {
  tiles: Tile[];
  isPrimary?: boolean;
}): ReactNode {
  const colours = useColours();
  const flexBasis = useColumnCount(MIN_TILE_WIDTH) > 1 ? '40%' : '100%';
  const backgroundColor = isPrimary ? colours.primary : colours.surface;
  return (
    <View style={styles.grid}>
      {tiles.map(({ title, icon, onPress }) => (
        <Touchable
          key={title}
          onPress={onPress}
          style={[styles.tile, { flexBasis, backgroundColor }, isPrimary && styles.primaryTile]}
        >
          <Icon icon={icon} colour={isPrimary ? 'onPrimary' : 'primary'} />
          <Text
            variant={isPrimary ? 'label' : 'captionLabel'}
            colour={isPrimary ? 'onPrimary' : 'text'}
          >
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** A row of round buttons. They become wide tiles if they are few or do not fit. */
export function LargeActions({ tiles }: { tiles: Tile[] }): ReactNode {
  const colours = useColours();
  const columnCount = useColumnCount(MIN_ROUND_ACTION_WIDTH);
  if (tiles.length < MIN_ROUND_ACTION_COUNT || tiles.length > columnCount) {
    return <TileGrid tiles={tiles} isPrimary />;
  }
  return (
    <View style={styles.actionRow}>
      {tiles.map(({ title, icon, onPress }) => (
        <Touchable key={title} onPress={onPress} style={styles.action}>
          <View style={[styles.circle, { backgroundColor: colours.primary }]}>
            <Icon icon={icon} colour="onPrimary" size={26} />
          </View>
          <Text variant="captionLabel" align="center">
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minHeight: 56,
    flexDirection: 'row',
    justifyContent: 'flex-start',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
  primaryTile: { minHeight: 64, justifyContent: 'center', paddingRight: spacing.md },
  actionRow: { flexDirection: 'row' },
  action: { flex: 1, justifyContent: 'flex-start', alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 60,
    height: 60,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
