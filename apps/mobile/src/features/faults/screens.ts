import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type FaultsParamList = Record<never, undefined>;

export const faultsScreens: ScreenDefinitions<FaultsParamList> = {};
