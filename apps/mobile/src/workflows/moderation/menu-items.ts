import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { MenuItem } from '../../navigation/screen-definition.ts';

export const moderationAdminItems: MenuItem[] = [
  { screen: 'ContentReports', titleKey: 'moderation.queue.title', icon: Flag },
  { screen: 'Suspensions', titleKey: 'moderation.suspensions.title', icon: MessageSquareOff },
  { screen: 'AuditLog', titleKey: 'auditLog.title', icon: ScrollText },
];

export const moderationSettingsItems: MenuItem[] = [
  { screen: 'UserBlocks', titleKey: 'userBlocks.title', icon: Ban },
  { screen: 'TermsOfUse', titleKey: 'termsOfUse.title', icon: Handshake },
];
