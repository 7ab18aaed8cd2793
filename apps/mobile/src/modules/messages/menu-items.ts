import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ApartmentMenuItem, GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const messagesMenuItems: GroupedMenuItem[] = [
  { group: 'myHome', screen: 'OwnThreads', titleKey: 'messages.writeToBoard', icon: MessageSquare },
  { group: 'information', screen: 'ThreadQueue', titleKey: 'messages.title', icon: Inbox },
];

export const messagesApartmentItems: ApartmentMenuItem[] = [
  { screen: 'ThreadQueue', titleKey: 'messages.title', icon: Inbox },
];
