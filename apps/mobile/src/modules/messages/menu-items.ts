import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Send from 'lucide-react-native/icons/send';
import type { ApartmentMenuItem, GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const messagesMenuItems: GroupedMenuItem[] = [
  { group: 'everyday', screen: 'NewThreadToBoard', titleKey: 'messages.askBoard', icon: Send },
  { group: 'myHome', screen: 'OwnThreads', titleKey: 'messages.title', icon: MessageSquare },
  { group: 'information', screen: 'ThreadQueue', titleKey: 'messages.title', icon: Inbox },
];

export const messagesApartmentItems: ApartmentMenuItem[] = [
  { screen: 'ThreadQueue', titleKey: 'messages.title', icon: Inbox },
];
