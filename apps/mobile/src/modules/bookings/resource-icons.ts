import type { Resource } from '@brf/contract/modules/bookings';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Heater from 'lucide-react-native/icons/heater';
import Volleyball from 'lucide-react-native/icons/volleyball';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import type { IconSource } from '../../ui/content/icon.tsx';

export const resourceIcons: Record<Resource['kind'], IconSource> = {
  laundry: WashingMachine,
  sauna: Heater,
  guest_apartment: BedDouble,
  padel: Volleyball,
  personal_training: Dumbbell,
  other: CalendarDays,
  unknown: CalendarDays,
};
