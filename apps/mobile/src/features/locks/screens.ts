import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type LocksParamList = Record<never, undefined>;

export const locksScreens: ScreenDefinitions<LocksParamList> = {};
