import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '../buttons/touchable.tsx';
import { useAction, type Action } from '../buttons/use-action.ts';
import { Icon, IconTile, type IconSource } from '../content/icon.tsx';
import { Caption, Text } from '../content/text.tsx';
import { Column } from '../layout.tsx';
import { radii, spacing, useColours, type Tone } from '../theme.ts';

/** At font scale 1. The trailing element wraps to the next line if the title would be narrower than this. */
const MIN_TITLE_WIDTH = 72;
const MAX_TITLE_WIDTH_SCALE = 2;
/** The average of the `label` text variant at font scale 1. */
const CHARACTER_WIDTH = 9;
/** What remains beside an icon on a screen that is 320 points wide. */
const MAX_WORD_WIDTH = 196;

/** Swedish compounds are long, and a title that is narrower than one breaks inside the word. */
function estimateLongestWordWidth(title: string): number {
  const characterCount = Math.max(...title.split(/[ ,-]/).map((word) => word.length));
  return Math.min(characterCount * CHARACTER_WIDTH, MAX_WORD_WIDTH);
}

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  tone?: Tone;
  /** An alternative to `icon`, such as an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron. It can be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: Action;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const style = [styles.row, { borderTopColor: useColours().border }];
  const { runAction, isPending } = useAction(() => onPress?.());
  const { fontScale } = useWindowDimensions();
  const minWidth = Math.max(
    MIN_TITLE_WIDTH * Math.min(fontScale, MAX_TITLE_WIDTH_SCALE),
    trailing ? estimateLongestWordWidth(title) : 0,
  );
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column isFlexible style={{ minWidth }}>
        <Text variant="label">{title}</Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
      {isPending ? (
        <ActivityIndicator />
      ) : (
        (trailing ?? (onPress && <Icon icon={ChevronRight} size={20} />))
      )}
    </>
  );
  return onPress ? (
    <Touchable aria-busy={isPending} onPress={runAction} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

interface ListGroupProps {
  children: ReactNode;
  /** A virtualised list renders one group per row, and rounds only the first and the last. */
  isStart?: boolean;
  isEnd?: boolean;
}

/** A card of `ListRow` elements. It clips the first row's top border. */
export function ListGroup({ children, isStart = true, isEnd = true }: ListGroupProps): ReactNode {
  const colours = useColours();
  return (
    <View
      style={[
        { backgroundColor: colours.surface, overflow: 'hidden' },
        isStart && styles.groupStart,
        isEnd && styles.groupEnd,
      ]}
    >
      <View style={isStart && { marginTop: -1 }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
  groupStart: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  groupEnd: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
