import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import Landmark from 'lucide-react-native/icons/landmark';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings from 'lucide-react-native/icons/settings';
import Wrench from 'lucide-react-native/icons/wrench';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AvailableScreensContext, Menu } from '../../navigation/menu.tsx';
import type { BoardArea } from '../../navigation/screen-definition.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { TileGrid } from '../../ui/buttons/tiles.tsx';
import type { IconSource } from '../../ui/content/icon.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { listMenuItems } from '../menu-items.ts';

const areas: { area: BoardArea; icon: IconSource }[] = [
  { area: 'apartments', icon: Building },
  { area: 'finance', icon: Landmark },
  { area: 'information', icon: Megaphone },
  { area: 'property', icon: Wrench },
  { area: 'meetings', icon: Gavel },
  { area: 'moderation', icon: Flag },
  { area: 'settings', icon: Settings },
];

/** Omits the areas in which the member can open no screen. */
export function BoardAreaTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const availableScreens = use(AvailableScreensContext);
  const tiles = areas
    .filter(({ area }) =>
      listMenuItems(area).some(({ screen }) => availableScreens.includes(screen)),
    )
    .map(({ area, icon }) => ({
      title: t(`board.areas.${area}`),
      icon,
      onPress: () => navigation.navigate('BoardArea', { area }),
    }));
  return <TileGrid tiles={tiles} />;
}

export function BoardAreaScreen(): ReactNode {
  const { t } = useTranslation();
  const { area } = useRouteParams<'BoardArea'>();
  return (
    <ScrollScreen>
      <ScreenHeader title={t(`board.areas.${area}`)} />
      <Menu items={listMenuItems(area)} />
    </ScrollScreen>
  );
}
