import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type DocumentsParamList = Record<never, undefined>;

export const documentsScreens: ScreenDefinitions<DocumentsParamList> = {};
