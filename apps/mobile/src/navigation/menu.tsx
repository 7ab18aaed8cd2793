import { CommonActions, useNavigation } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconSource } from '../ui/content/icon.tsx';
import { Section } from '../ui/content/section.tsx';
import { ListGroup, ListRow } from '../ui/lists/list-row.tsx';
import type { MenuItem } from './screen-definition.ts';

export const AvailableScreensContext = createContext<string[]>([]);

interface MenuEntry {
  title: string;
  icon: IconSource;
  onPress: () => void;
}

/** Returns the items whose screens the member can open. */
export function useMenuEntries(items: MenuItem[]): MenuEntry[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const availableScreens = use(AvailableScreensContext);
  return items
    .filter(({ screen }) => availableScreens.includes(screen))
    .map(({ screen, titleKey, icon }) => ({
      title: t(titleKey),
      icon,
      onPress: () => navigation.dispatch(CommonActions.navigate(screen)),
    }));
}

export function Menu({ title, items }: { title?: string; items: MenuItem[] }): ReactNode {
  const entries = useMenuEntries(items);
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
