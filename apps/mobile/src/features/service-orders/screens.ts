import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type ServiceOrdersParamList = Record<never, undefined>;

export const serviceOrdersScreens: ScreenDefinitions<ServiceOrdersParamList> = {};
