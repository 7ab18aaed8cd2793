import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type ConsumptionParamList = Record<never, undefined>;

export const consumptionScreens: ScreenDefinitions<ConsumptionParamList> = {};
