import { WEEKDAYS } from '../../values/dates.ts';
import type { ResourceFields, ResourceKind } from '../bookings.ts';
import type { Period } from './schedules.ts';

type ResourcePreset = Pick<
  ResourceFields,
  'schedule' | 'maxActivePerHousehold' | 'maxAdvanceDays' | 'cancelHours'
>;

function createPeriod(openFrom: string, openTo: string, weekdays = WEEKDAYS): Period {
  return { weekdays, openFrom, openTo };
}

const defaultRules = { maxActivePerHousehold: 2, maxAdvanceDays: 30, cancelHours: 0 };

export const RESOURCE_PRESETS = {
  laundry: {
    ...defaultRules,
    schedule: {
      type: 'fixedPeriods',
      periods: [
        createPeriod('08:00', '11:00'),
        createPeriod('11:00', '14:00'),
        createPeriod('14:00', '17:00'),
        createPeriod('17:00', '22:00'),
      ],
    },
  },
  sauna: {
    ...defaultRules,
    cancelHours: 1,
    schedule: { type: 'equalSlots', slotMinutes: 120, periods: [createPeriod('10:00', '22:00')] },
  },
  guest_apartment: {
    ...defaultRules,
    maxAdvanceDays: 180,
    cancelHours: 72,
    schedule: { type: 'nights', checkIn: '15:00', checkOut: '12:00', maxNightCount: 7 },
  },
  padel: {
    ...defaultRules,
    maxAdvanceDays: 14,
    cancelHours: 12,
    schedule: { type: 'equalSlots', slotMinutes: 90, periods: [createPeriod('07:00', '22:00')] },
  },
  personal_training: {
    ...defaultRules,
    cancelHours: 24,
    schedule: {
      type: 'equalSlots',
      slotMinutes: 60,
      periods: [createPeriod('16:00', '20:00', [1, 2, 3, 4, 5])],
    },
  },
  other: {
    ...defaultRules,
    schedule: { type: 'equalSlots', slotMinutes: 60, periods: [createPeriod('08:00', '22:00')] },
  },
} satisfies Record<ResourceKind, ResourcePreset>;
