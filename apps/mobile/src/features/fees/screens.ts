import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type FeesParamList = Record<never, undefined>;

export const feesScreens: ScreenDefinitions<FeesParamList> = {};
