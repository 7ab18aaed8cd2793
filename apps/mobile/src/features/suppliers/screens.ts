import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type SuppliersParamList = Record<never, undefined>;

export const suppliersScreens: ScreenDefinitions<SuppliersParamList> = {};
