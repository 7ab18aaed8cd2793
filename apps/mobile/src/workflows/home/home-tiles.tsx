import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { billingHomeTiles } from '../../core/billing/menu-items.ts';
import { consumptionHomeTiles } from '../../modules/consumption/menu-items.ts';
import { contactsHomeTiles } from '../../modules/contacts/menu-items.ts';
import { documentsHomeTiles } from '../../modules/documents/menu-items.ts';
import { faultsHomeTiles } from '../../modules/faults/menu-items.ts';
import { groceriesHomeTiles } from '../../modules/groceries/menu-items.ts';
import { gymHomeTiles } from '../../modules/gym/menu-items.ts';
import { locksHomeTiles } from '../../modules/locks/menu-items.ts';
import { marketplaceHomeTiles } from '../../modules/marketplace/menu-items.ts';
import { serviceOrdersHomeTiles } from '../../modules/service-orders/menu-items.ts';
import { useMenuEntries } from '../../navigation/menu.tsx';
import type { MenuItem } from '../../navigation/screen-definition.ts';
import { Touchable } from '../../ui/buttons/touchable.tsx';
import { Icon } from '../../ui/content/icon.tsx';
import { Text } from '../../ui/content/text.tsx';
import { radii, spacing, useColours } from '../../ui/theme.ts';

const MIN_TILE_WIDTH = 108;
const MAX_COLUMN_COUNT = 3;

const tiles: MenuItem[] = [
  ...locksHomeTiles,
  ...billingHomeTiles,
  ...faultsHomeTiles,
  ...documentsHomeTiles,
  ...consumptionHomeTiles,
  ...contactsHomeTiles,
  ...gymHomeTiles,
  ...marketplaceHomeTiles,
  ...serviceOrdersHomeTiles,
  ...groceriesHomeTiles,
  { screen: 'News', titleKey: 'forum.news', icon: Megaphone },
  { screen: 'Admin', titleKey: 'admin.title', icon: ShieldCheck },
];

export function HomeTiles(): ReactNode {
  const colours = useColours();
  const entries = useMenuEntries(tiles);
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor((width - 2 * spacing.lg) / (MIN_TILE_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
  return (
    <View style={styles.grid}>
      {entries.map(({ title, icon, onPress }) => (
        <View
          key={title}
          style={{ width: `${Math.floor(10_000 / columnCount) / 100}%`, padding: spacing.xs }}
        >
          <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: colours.surface }]}>
            <Icon icon={icon} colour="primary" size={24} />
            <Text variant="captionLabel" align="center">
              {title}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
});
