import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import type { GroupedMenuItem, MenuItem } from '../../navigation/screen-definition.ts';

export const moderationMenuItems: GroupedMenuItem[] = [
  { group: 'moderation', screen: 'ContentReports', titleKey: 'moderation.queue.title', icon: Flag },
  {
    group: 'moderation',
    screen: 'Suspensions',
    titleKey: 'moderation.suspensions.title',
    icon: MessageSquareOff,
  },
];

export const moderationSettingsItems: MenuItem[] = [
  { screen: 'UserBlocks', titleKey: 'userBlocks.title', icon: Ban },
  { screen: 'TermsOfUse', titleKey: 'termsOfUse.title', icon: Handshake },
];
