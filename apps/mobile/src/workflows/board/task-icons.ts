import type { TaskKind } from '@brf/contract/core/tasks';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import FilePen from 'lucide-react-native/icons/file-pen';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import Inbox from 'lucide-react-native/icons/inbox';
import Printer from 'lucide-react-native/icons/printer';
import SquareParking from 'lucide-react-native/icons/square-parking';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconSource } from '../../ui/content/icon.tsx';

export const taskIcons: Record<TaskKind | 'unknown', IconSource> = {
  fault: Wrench,
  finance: Banknote,
  household: DoorClosed,
  office: UsersRound,
  moderation: Flag,
  message: Inbox,
  letter: Printer,
  event: CalendarRange,
  application: FilePen,
  space: SquareParking,
  meeting: Gavel,
  inspection: Wind,
  other: ClipboardList,
  unknown: ClipboardList,
};
