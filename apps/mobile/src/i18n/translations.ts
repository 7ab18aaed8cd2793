import type { Language } from '@brf/contract/fields';
import { accountingTranslations } from '../features/accounting/translations.ts';
import { accountsTranslations } from '../features/accounts/translations.ts';
import { associationsTranslations } from '../features/associations/translations.ts';
import { billingTranslations } from '../features/billing/translations.ts';
import { bookingsTranslations } from '../features/bookings/translations.ts';
import { consumptionTranslations } from '../features/consumption/translations.ts';
import { contactsTranslations } from '../features/contacts/translations.ts';
import { documentsTranslations } from '../features/documents/translations.ts';
import { faultsTranslations } from '../features/faults/translations.ts';
import { feesTranslations } from '../features/fees/translations.ts';
import { filesTranslations } from '../features/files/translations.ts';
import { forumTranslations } from '../features/forum/translations.ts';
import { groceriesTranslations } from '../features/groceries/translations.ts';
import { gymTranslations } from '../features/gym/translations.ts';
import { homeTranslations } from '../features/home/translations.ts';
import { householdsTranslations } from '../features/households/translations.ts';
import { locksTranslations } from '../features/locks/translations.ts';
import { marketplaceTranslations } from '../features/marketplace/translations.ts';
import { moderationTranslations } from '../features/moderation/translations.ts';
import { moveOutTranslations } from '../features/move-out/translations.ts';
import { notificationsTranslations } from '../features/notifications/translations.ts';
import { personalDataTranslations } from '../features/personal-data/translations.ts';
import { serviceOrdersTranslations } from '../features/service-orders/translations.ts';
import { spreadsheetsTranslations } from '../features/spreadsheets/translations.ts';
import { suppliersTranslations } from '../features/suppliers/translations.ts';
import { commonTranslations } from './common-translations.ts';

/** Each feature's texts are under its name. Its `errors` are also merged into one table by error code. */
// oxlint-disable-next-line typescript/explicit-function-return-type -- The inferred type defines the valid keys.
export function getTranslations(language: Language) {
  return {
    ...commonTranslations[language],
    accounts: accountsTranslations[language],
    associations: associationsTranslations[language],
    files: filesTranslations[language],
    home: homeTranslations[language],
    households: householdsTranslations[language],
    spreadsheets: spreadsheetsTranslations[language],
    forum: forumTranslations[language],
    notifications: notificationsTranslations[language],
    locks: locksTranslations[language],
    billing: billingTranslations[language],
    faults: faultsTranslations[language],
    documents: documentsTranslations[language],
    consumption: consumptionTranslations[language],
    contacts: contactsTranslations[language],
    fees: feesTranslations[language],
    gym: gymTranslations[language],
    accounting: accountingTranslations[language],
    bookings: bookingsTranslations[language],
    marketplace: marketplaceTranslations[language],
    suppliers: suppliersTranslations[language],
    serviceOrders: serviceOrdersTranslations[language],
    groceries: groceriesTranslations[language],
    moveOut: moveOutTranslations[language],
    personalData: personalDataTranslations[language],
    moderation: moderationTranslations[language],
    errors: {
      ...commonTranslations[language].errors,
      ...accountsTranslations[language].errors,
      ...associationsTranslations[language].errors,
      ...filesTranslations[language].errors,
      ...householdsTranslations[language].errors,
      ...spreadsheetsTranslations[language].errors,
      ...forumTranslations[language].errors,
      ...notificationsTranslations[language].errors,
      ...locksTranslations[language].errors,
      ...billingTranslations[language].errors,
      ...faultsTranslations[language].errors,
      ...documentsTranslations[language].errors,
      ...consumptionTranslations[language].errors,
      ...contactsTranslations[language].errors,
      ...feesTranslations[language].errors,
      ...gymTranslations[language].errors,
      ...accountingTranslations[language].errors,
      ...bookingsTranslations[language].errors,
      ...marketplaceTranslations[language].errors,
      ...suppliersTranslations[language].errors,
      ...serviceOrdersTranslations[language].errors,
      ...groceriesTranslations[language].errors,
      ...moveOutTranslations[language].errors,
      ...personalDataTranslations[language].errors,
      ...moderationTranslations[language].errors,
    },
  };
}
