import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type GymParamList = Record<never, undefined>;

export const gymScreens: ScreenDefinitions<GymParamList> = {};
