// Only the legacy API opens the dialog without access to the user's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

/** The timestamps are ISO 8601. */
export interface PhoneCalendarEntry {
  title: string;
  startsAt: string;
  endsAt: string;
  location?: string;
  notes?: string;
}

export interface PhoneCalendar {
  /** Opens the system's dialog, in which the user saves or discards the entry. */
  openNewEntryDialog: (entry: PhoneCalendarEntry) => Promise<'closed' | 'permission-denied'>;
}

export const expoCalendar: PhoneCalendar = {
  async openNewEntryDialog({ title, startsAt, endsAt, location, notes }) {
    const requiresPermission =
      Platform.OS === 'ios' &&
      Number.parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
    if (requiresPermission && !(await requestCalendarPermissionsAsync()).granted) {
      return 'permission-denied';
    }
    await createEventInCalendarAsync({
      title,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      location: location ?? '',
      notes: notes ?? '',
    });
    return 'closed';
  },
};
