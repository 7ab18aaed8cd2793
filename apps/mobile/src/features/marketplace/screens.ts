import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type MarketplaceParamList = Record<never, undefined>;

export const marketplaceScreens: ScreenDefinitions<MarketplaceParamList> = {};
