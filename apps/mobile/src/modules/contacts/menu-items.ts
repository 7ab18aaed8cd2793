import Contact from 'lucide-react-native/icons/contact';
import Eye from 'lucide-react-native/icons/eye';
import type { GroupedMenuItem, MenuItem } from '../../navigation/screen-definition.ts';

export const contactsMenuItems: GroupedMenuItem[] = [
  { group: 'neighbourhood', screen: 'Contacts', titleKey: 'contacts.title', icon: Contact },
  { group: 'information', screen: 'Contacts', titleKey: 'contacts.title', icon: Contact },
];

export const contactsSettingsItems: MenuItem[] = [
  { screen: 'Visibility', titleKey: 'contacts.visibility', icon: Eye },
];
