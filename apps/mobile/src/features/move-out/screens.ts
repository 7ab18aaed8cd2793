import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type MoveOutParamList = Record<never, undefined>;

export const moveOutScreens: ScreenDefinitions<MoveOutParamList> = {};
