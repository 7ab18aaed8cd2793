import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';

export type ContactsParamList = Record<never, undefined>;

export const contactsScreens: ScreenDefinitions<ContactsParamList> = {};
