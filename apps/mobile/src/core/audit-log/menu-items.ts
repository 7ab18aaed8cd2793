import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const auditLogMenuItems: GroupedMenuItem[] = [
  { group: 'settings', screen: 'AuditLog', titleKey: 'auditLog.title', icon: ScrollText },
];
