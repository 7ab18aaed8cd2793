import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { CalendarScreen } from './calendar-screen.tsx';

export type CalendarParamList = {
  Calendar: undefined;
};

export const calendarScreens: ScreenDefinitions<CalendarParamList> = {
  Calendar: {
    component: CalendarScreen,
    titleKey: 'calendar.title',
    path: 'calendar',
    access: 'resident',
  },
};
