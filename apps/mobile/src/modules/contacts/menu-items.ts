import Contact from 'lucide-react-native/icons/contact';
import Eye from 'lucide-react-native/icons/eye';
import type { MenuItem } from '../../navigation/screen-definition.ts';

const directoryItem: MenuItem = { screen: 'Contacts', titleKey: 'contacts.title', icon: Contact };

export const contactsHomeTiles: MenuItem[] = [directoryItem];

export const contactsAdminItems: MenuItem[] = [directoryItem];

export const contactsSettingsItems: MenuItem[] = [
  { screen: 'Visibility', titleKey: 'contacts.visibility', icon: Eye },
];
