import type { Slot } from '@brf/contract/modules/bookings';
import type { WeekCell } from '@brf/contract/modules/bookings/week-table';
import type { TFunction } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { getLabelKey } from '../../../i18n/label-key.ts';
import type { IconSource } from '../../../ui/content/icon.tsx';
import type { ColourName } from '../../../ui/theme.ts';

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
  blocked: {
    foreground: 'warning',
    background: 'warningMuted',
    border: 'warningMuted',
    icon: Wrench,
  },
  waitlisted: { ...unavailable, icon: Bell },
  unknown: unavailable,
};

export function getSlotState({ status, isWaitlisted }: Slot): SlotState {
  return status === 'taken' && isWaitlisted ? 'waitlisted' : status;
}

export function getCellState({ slot, slots }: WeekCell): SlotState {
  return getSlotState({ ...slot, isWaitlisted: slots.some(({ isWaitlisted }) => isWaitlisted) });
}

export function getCellLabel(t: TFunction, cell: WeekCell): string {
  const state = getCellState(cell);
  return state === 'free' && cell.freeCount > 1
    ? t('bookings.freeCount', { count: cell.freeCount })
    : t(getLabelKey(`bookings.slotStatuses.${state}`));
}
