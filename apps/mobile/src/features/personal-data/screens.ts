import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type PersonalDataParamList = Record<never, undefined>;

export const personalDataScreens: ScreenDefinitions<PersonalDataParamList> = {};
