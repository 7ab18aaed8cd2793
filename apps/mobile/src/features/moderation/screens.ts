import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type ModerationParamList = Record<never, undefined>;

export const moderationScreens: ScreenDefinitions<ModerationParamList> = {};
