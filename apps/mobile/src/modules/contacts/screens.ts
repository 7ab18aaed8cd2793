import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { EditContactScreen, NewContactScreen } from './contact-form-screens.tsx';
import { ContactsScreen } from './contacts-screen.tsx';
import { VisibilityScreen } from './visibility-screen.tsx';

export type ContactsParamList = {
  Contacts: undefined;
  NewContact: undefined;
  EditContact: { contactId: string };
  Visibility: undefined;
};

export const contactsScreens: ScreenDefinitions<ContactsParamList> = {
  Contacts: {
    component: ContactsScreen,
    titleKey: 'contacts.title',
    path: 'contacts',
    access: 'member',
    module: 'contacts',
  },
  NewContact: {
    component: NewContactScreen,
    titleKey: 'contacts.newContact',
    path: 'admin/contacts/new',
    access: 'manage_content',
    module: 'contacts',
  },
  EditContact: {
    component: EditContactScreen,
    titleKey: 'contacts.editContact',
    path: 'admin/contacts/:contactId',
    access: 'manage_content',
    module: 'contacts',
  },
  Visibility: {
    component: VisibilityScreen,
    titleKey: 'contacts.visibility',
    path: 'me/visibility',
    access: 'resident',
    module: 'contacts',
  },
};
