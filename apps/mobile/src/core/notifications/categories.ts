import type { ActiveMembership } from '@brf/contract/core/accounts';
import type { InboxNotification, NotificationCategory } from '@brf/contract/core/notifications';
import type { ModuleName } from '@brf/contract/protocol/module-names';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FilePen from 'lucide-react-native/icons/file-pen';
import KeyRound from 'lucide-react-native/icons/key-round';
import Leaf from 'lucide-react-native/icons/leaf';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Package from 'lucide-react-native/icons/package';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconSource } from '../../ui/content/icon.tsx';

interface CategoryDefinition {
  icon: IconSource;
  /** The modules that send the category. Without this list, it is always in use. */
  modules?: ModuleName[];
}

export const categoryDefinitions: Record<InboxNotification['category'], CategoryDefinition> = {
  news: { icon: Megaphone },
  replies: { icon: MessageCircle, modules: ['forum'] },
  posts: { icon: MessagesSquare, modules: ['forum'] },
  messages: { icon: MessageSquare, modules: ['messages'] },
  applications: { icon: FilePen, modules: ['applications', 'spaces'] },
  events: { icon: CalendarRange, modules: ['events'] },
  faults: { icon: Wrench, modules: ['faults'] },
  inspections: { icon: Wind, modules: ['inspections'] },
  payments: { icon: Wallet },
  bookings: { icon: CalendarDays, modules: ['bookings'] },
  locks: { icon: KeyRound, modules: ['locks'] },
  consumption: { icon: Leaf, modules: ['consumption'] },
  marketplace: { icon: Tag, modules: ['marketplace'] },
  orders: { icon: Package, modules: ['service-orders', 'groceries'] },
  account: { icon: ShieldCheck },
  board_summary: { icon: ClipboardList },
  unknown: { icon: Bell },
};

export function isCategoryInUse(
  category: NotificationCategory,
  { role, association }: ActiveMembership,
): boolean {
  if (role === 'caretaker' && category !== 'faults' && category !== 'account') {
    return false;
  }
  const { modules } = categoryDefinitions[category];
  return modules?.some((module) => association.enabledModules.includes(module)) ?? true;
}
