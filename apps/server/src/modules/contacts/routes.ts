import {
  createContactEndpoint,
  deleteContactEndpoint,
  getContactEndpoint,
  getVisibilityEndpoint,
  listContactsEndpoint,
  listEmergencyContactsEndpoint,
  setVisibilityEndpoint,
  updateContactEndpoint,
} from '@brf/contract/modules/contacts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { createContact, deleteContact, getContact, updateContact } from './contacts.ts';
import { listContacts, listEmergencyContacts } from './directory.ts';
import { getVisibility, setVisibility } from './visibility.ts';

export function registerContactsRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listContactsEndpoint, ({ actor, input }) =>
    listContacts(dependencies, actor, input),
  );
  router.registerRoute(listEmergencyContactsEndpoint, ({ actor }) =>
    listEmergencyContacts(dependencies, actor),
  );
  router.registerRoute(getContactEndpoint, ({ actor, input }) =>
    getContact(dependencies.database, actor, input.contactId),
  );
  router.registerRoute(createContactEndpoint, ({ actor, input }) =>
    createContact(dependencies, actor, input),
  );
  router.registerRoute(updateContactEndpoint, ({ actor, input }) =>
    updateContact(dependencies, actor, input),
  );
  router.registerRoute(deleteContactEndpoint, ({ actor, input }) =>
    deleteContact(dependencies, actor, input.contactId),
  );
  router.registerRoute(getVisibilityEndpoint, ({ actor }) => getVisibility(dependencies, actor));
  router.registerRoute(setVisibilityEndpoint, ({ actor, input }) =>
    setVisibility(dependencies, actor, input),
  );
}
