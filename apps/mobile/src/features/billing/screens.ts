import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type BillingParamList = Record<never, undefined>;

export const billingScreens: ScreenDefinitions<BillingParamList> = {};
