import { termsOfUseTexts } from '@brf/contract/legal/terms-of-use';
import type { Language } from '@brf/contract/values/fields';
import { accountsTranslations } from '../core/accounts/translations.ts';
import { associationsTranslations } from '../core/associations/translations.ts';
import { auditLogTranslations } from '../core/audit-log/translations.ts';
import { bankIdTranslations } from '../core/bank-id/translations.ts';
import { billingTranslations } from '../core/billing/translations.ts';
import { calendarEntriesTranslations } from '../core/calendar-entries/translations.ts';
import { computerTransfersTranslations } from '../core/computer-transfers/translations.ts';
import { deliveryTranslations } from '../core/delivery/translations.ts';
import { filesTranslations } from '../core/files/translations.ts';
import { householdsTranslations } from '../core/households/translations.ts';
import { notificationsTranslations } from '../core/notifications/translations.ts';
import { payeeChangesTranslations } from '../core/payee-changes/translations.ts';
import { registersTranslations } from '../core/registers/translations.ts';
import { spreadsheetsTranslations } from '../core/spreadsheets/translations.ts';
import { suppliersTranslations } from '../core/suppliers/translations.ts';
import { timelinesTranslations } from '../core/timelines/translations.ts';
import { userBlocksTranslations } from '../core/user-blocks/translations.ts';
import { commonTranslations } from '../i18n/common-translations.ts';
import { apartmentTransfersTranslations } from '../modules/applications/apartment-transfers/translations.ts';
import { applicationsTranslations } from '../modules/applications/translations.ts';
import { bookingsTranslations } from '../modules/bookings/translations.ts';
import { consumptionTranslations } from '../modules/consumption/translations.ts';
import { contactsTranslations } from '../modules/contacts/translations.ts';
import { documentsTranslations } from '../modules/documents/translations.ts';
import { dutiesTranslations } from '../modules/duties/translations.ts';
import { eventsTranslations } from '../modules/events/translations.ts';
import { faultsTranslations } from '../modules/faults/translations.ts';
import { feesTranslations } from '../modules/fees/translations.ts';
import { forumTranslations } from '../modules/forum/translations.ts';
import { groceriesTranslations } from '../modules/groceries/translations.ts';
import { gymTranslations } from '../modules/gym/translations.ts';
import { inspectionsTranslations } from '../modules/inspections/translations.ts';
import { locksTranslations } from '../modules/locks/translations.ts';
import { marketplaceTranslations } from '../modules/marketplace/translations.ts';
import { meetingsTranslations } from '../modules/meetings/translations.ts';
import { messagesTranslations } from '../modules/messages/translations.ts';
import { serviceOrdersTranslations } from '../modules/service-orders/translations.ts';
import { spacesTranslations } from '../modules/spaces/translations.ts';
import { accountingTranslations } from '../workflows/accounting/translations.ts';
import { associationDataTranslations } from '../workflows/association-data/translations.ts';
import { boardTranslations } from '../workflows/board/translations.ts';
import { calendarTranslations } from '../workflows/calendar/translations.ts';
import { homeTranslations } from '../workflows/home/translations.ts';
import { membershipsTranslations } from '../workflows/memberships/translations.ts';
import { moderationTranslations } from '../workflows/moderation/translations.ts';
import { moduleSettingsTranslations } from '../workflows/module-settings/translations.ts';
import { moveOutTranslations } from '../workflows/move-out/translations.ts';
import { personalDataTranslations } from '../workflows/personal-data/translations.ts';
import { subletsTranslations } from '../workflows/sublets/translations.ts';

// oxlint-disable typescript/explicit-function-return-type -- The inferred types define the valid keys.

function getFeatureTexts(language: Language) {
  return {
    accounting: accountingTranslations[language],
    accounts: accountsTranslations[language],
    associations: associationsTranslations[language],
    auditLog: auditLogTranslations[language],
    billing: billingTranslations[language],
    associationData: associationDataTranslations[language],
    bankId: bankIdTranslations[language],
    payeeChanges: payeeChangesTranslations[language],
    board: boardTranslations[language],
    bookings: bookingsTranslations[language],
    computerTransfers: computerTransfersTranslations[language],
    consumption: consumptionTranslations[language],
    contacts: contactsTranslations[language],
    documents: documentsTranslations[language],
    timelines: timelinesTranslations[language],
    messages: messagesTranslations[language],
    applications: applicationsTranslations[language],
    meetings: meetingsTranslations[language],
    apartmentTransfers: apartmentTransfersTranslations[language],
    spaces: spacesTranslations[language],
    inspections: inspectionsTranslations[language],
    duties: dutiesTranslations[language],
    events: eventsTranslations[language],
    calendarEntries: calendarEntriesTranslations[language],
    calendar: calendarTranslations[language],
    faults: faultsTranslations[language],
    fees: feesTranslations[language],
    files: filesTranslations[language],
    forum: forumTranslations[language],
    groceries: groceriesTranslations[language],
    gym: gymTranslations[language],
    home: homeTranslations[language],
    households: householdsTranslations[language],
    locks: locksTranslations[language],
    marketplace: marketplaceTranslations[language],
    memberships: membershipsTranslations[language],
    moderation: moderationTranslations[language],
    moduleSettings: moduleSettingsTranslations[language],
    moveOut: moveOutTranslations[language],
    notifications: notificationsTranslations[language],
    personalData: personalDataTranslations[language],
    registers: registersTranslations[language],
    delivery: deliveryTranslations[language],
    serviceOrders: serviceOrdersTranslations[language],
    spreadsheets: spreadsheetsTranslations[language],
    sublets: subletsTranslations[language],
    suppliers: suppliersTranslations[language],
    termsOfUse: termsOfUseTexts[language],
    userBlocks: userBlocksTranslations[language],
  };
}

/** The keys that any member of the union `Texts` has in its table named `Name`. */
type TableKey<Texts, Name extends string> =
  Texts extends Record<Name, infer Table> ? keyof Table : never;

function mergeTables<Texts extends Record<string, unknown>, Name extends string>(
  sources: Texts[],
  name: Name,
): Record<TableKey<Texts, Name>, string> {
  return Object.assign({}, ...sources.map((texts) => texts[name]));
}

/** Each feature's texts are under its name. Its `errors` and `auditActions` are also merged by code. */
export function getTranslations(language: Language) {
  const commonTexts = commonTranslations[language];
  const featureTexts = getFeatureTexts(language);
  const sources = [commonTexts, ...Object.values(featureTexts)];
  return {
    ...commonTexts,
    ...featureTexts,
    errors: mergeTables(sources, 'errors'),
    auditActions: mergeTables(sources, 'auditActions'),
  };
}
