import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type BookingsParamList = Record<never, undefined>;

export const bookingsScreens: ScreenDefinitions<BookingsParamList> = {};
