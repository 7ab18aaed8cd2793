import type { Slot } from '@brf/contract/modules/bookings';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { IconSource } from '../../ui/content/icon.tsx';
import type { ColourName } from '../../ui/theme.ts';

type SlotState = Slot['status'] | 'waitlisted';

interface SlotAppearance {
  foreground: ColourName;
  background: ColourName;
  border: ColourName;
  icon?: IconSource;
}

const unavailable = {
  foreground: 'textMuted',
  background: 'surfaceMuted',
  border: 'surfaceMuted',
} as const;

export const slotAppearances: Record<SlotState, SlotAppearance> = {
  free: { foreground: 'primary', background: 'surface', border: 'primary' },
  own: { foreground: 'onPrimary', background: 'primary', border: 'primary', icon: Check },
  taken: { ...unavailable, icon: X },
  blocked: { ...unavailable, icon: Ban },
  waitlisted: { ...unavailable, icon: Bell },
  unknown: unavailable,
};

export function getSlotState({ status, isWaitlisted }: Slot): SlotState {
  return status === 'taken' && isWaitlisted ? 'waitlisted' : status;
}
