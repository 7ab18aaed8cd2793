import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type NotificationsParamList = Record<never, undefined>;

export const notificationsScreens: ScreenDefinitions<NotificationsParamList> = {};
