import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type AccountingParamList = Record<never, undefined>;

export const accountingScreens: ScreenDefinitions<AccountingParamList> = {};
