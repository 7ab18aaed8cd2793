import type { Language } from '@brf/contract/values/fields';
import { accountsTranslations } from '../core/accounts/translations.ts';
import { associationsTranslations } from '../core/associations/translations.ts';
import { billingTranslations } from '../core/billing/translations.ts';
import { filesTranslations } from '../core/files/translations.ts';
import { householdsTranslations } from '../core/households/translations.ts';
import { notificationsTranslations } from '../core/notifications/translations.ts';
import { spreadsheetsTranslations } from '../core/spreadsheets/translations.ts';
import { suppliersTranslations } from '../core/suppliers/translations.ts';
import { commonTranslations } from '../i18n/common-translations.ts';
import { bookingsTranslations } from '../modules/bookings/translations.ts';
import { consumptionTranslations } from '../modules/consumption/translations.ts';
import { contactsTranslations } from '../modules/contacts/translations.ts';
import { documentsTranslations } from '../modules/documents/translations.ts';
import { faultsTranslations } from '../modules/faults/translations.ts';
import { feesTranslations } from '../modules/fees/translations.ts';
import { forumTranslations } from '../modules/forum/translations.ts';
import { groceriesTranslations } from '../modules/groceries/translations.ts';
import { gymTranslations } from '../modules/gym/translations.ts';
import { locksTranslations } from '../modules/locks/translations.ts';
import { marketplaceTranslations } from '../modules/marketplace/translations.ts';
import { serviceOrdersTranslations } from '../modules/service-orders/translations.ts';
import { accountingTranslations } from '../workflows/accounting/translations.ts';
import { homeTranslations } from '../workflows/home/translations.ts';
import { moderationTranslations } from '../workflows/moderation/translations.ts';
import { moveOutTranslations } from '../workflows/move-out/translations.ts';
import { personalDataTranslations } from '../workflows/personal-data/translations.ts';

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
