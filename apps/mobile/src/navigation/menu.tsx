import { CommonActions, useNavigation } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TileGrid, type Tile } from '../ui/buttons/tiles.tsx';
import { Section } from '../ui/content/section.tsx';
import { ListGroup, ListRow } from '../ui/lists/list-row.tsx';
import type { MenuItem } from './screen-definition.ts';

export const AvailableScreensContext = createContext<string[]>([]);

/** Returns the items whose screens the member can open. */
export function useMenuEntries<Params extends object | undefined>(
  items: MenuItem<Params>[],
  params?: Params,
): Tile[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const availableScreens = use(AvailableScreensContext);
  return items
    .filter(({ screen }) => availableScreens.includes(screen))
    .map(({ screen, titleKey, icon }) => ({
      title: t(titleKey),
      icon,
      onPress: () => navigation.dispatch(CommonActions.navigate(screen, params)),
    }));
}

interface MenuProps<Params> {
  title?: string;
  items: MenuItem<Params>[];
  /** The parameters of every item's screen. */
  params?: Params;
}

export function Menu<Params extends object | undefined>({
  title,
  items,
  params,
}: MenuProps<Params>): ReactNode {
  const entries = useMenuEntries(items, params);
  if (entries.length === 0) {
    return null;
  }
  const rows = (
    <ListGroup>
      {entries.map((entry) => (
        <ListRow key={entry.title} {...entry} />
      ))}
    </ListGroup>
  );
  return title === undefined ? rows : <Section title={title}>{rows}</Section>;
}

export function TileMenu({ title, items }: { title: string; items: MenuItem[] }): ReactNode {
  const entries = useMenuEntries(items);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <TileGrid tiles={entries} />
    </Section>
  );
}
