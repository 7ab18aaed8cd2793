import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { expoCalendar } from './calendar.ts';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: async () => ({ granted: false }),
}));

const entry = { title: 'Sauna', startsAt: '2027-02-01T17:00:00Z', endsAt: '2027-02-01T18:00:00Z' };

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', '16.4', 0],
  ['ios', '17.0', 1],
  ['android', 34, 1],
] as const)(
  'without the permission, %s %s opens %i dialogs',
  async (platform, version, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    await expoCalendar.openNewEntryDialog(entry);

    expect(createEventInCalendarAsync).toHaveBeenCalledTimes(expectedCount);
  },
);
