import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type GroceriesParamList = Record<never, undefined>;

export const groceriesScreens: ScreenDefinitions<GroceriesParamList> = {};
