import { moduleNameSchema, type ModuleName } from '@brf/contract/protocol/module-names';
import { accountsFeature } from '../core/accounts/feature.ts';
import { associationsFeature } from '../core/associations/feature.ts';
import { auditLogFeature } from '../core/audit-log/feature.ts';
import { bankIdFeature } from '../core/bank-id/feature.ts';
import { billingFeature } from '../core/billing/feature.ts';
import { payeeChangesFeature } from '../core/billing/payee-changes/feature.ts';
import { computerTransfersFeature } from '../core/computer-transfers/feature.ts';
import { contentReportsFeature } from '../core/content-reports/feature.ts';
import { deliveryFeature } from '../core/delivery/feature.ts';
import type { FeatureDefinition, ModuleDefinition } from '../core/features/feature-definition.ts';
import { filesFeature } from '../core/files/feature.ts';
import { householdsFeature } from '../core/households/feature.ts';
import { notificationsFeature } from '../core/notifications/feature.ts';
import { pageLinksFeature } from '../core/page-links/feature.ts';
import { registersFeature } from '../core/registers/feature.ts';
import { suppliersFeature } from '../core/suppliers/feature.ts';
import { timelinesFeature } from '../core/timelines/feature.ts';
import { userBlocksFeature } from '../core/user-blocks/feature.ts';
import type { MemberActor } from '../infrastructure/http/actor.ts';
import { applicationsModule } from '../modules/applications/module.ts';
import { bookingsModule } from '../modules/bookings/module.ts';
import { consumptionModule } from '../modules/consumption/module.ts';
import { contactsModule } from '../modules/contacts/module.ts';
import { documentsModule } from '../modules/documents/module.ts';
import { dutiesModule } from '../modules/duties/module.ts';
import { eventsModule } from '../modules/events/module.ts';
import { faultsModule } from '../modules/faults/module.ts';
import { feesModule } from '../modules/fees/module.ts';
import { forumModule } from '../modules/forum/module.ts';
import { newsFeature } from '../modules/forum/news/feature.ts';
import { groceriesModule } from '../modules/groceries/module.ts';
import { gymModule } from '../modules/gym/module.ts';
import { inspectionsModule } from '../modules/inspections/module.ts';
import { locksModule } from '../modules/locks/module.ts';
import { marketplaceModule } from '../modules/marketplace/module.ts';
import { meetingsModule } from '../modules/meetings/module.ts';
import { messagesModule } from '../modules/messages/module.ts';
import { serviceOrdersModule } from '../modules/service-orders/module.ts';
import { spacesModule } from '../modules/spaces/module.ts';
import { accountingFeature } from './accounting/feature.ts';
import { moderationFeature } from './moderation/feature.ts';
import { settlementFeature } from './settlement/feature.ts';
import { supplierUpdatesFeature } from './supplier-updates/feature.ts';

export const modules: Record<ModuleName, ModuleDefinition> = {
  forum: forumModule,
  documents: documentsModule,
  contacts: contactsModule,
  messages: messagesModule,
  applications: applicationsModule,
  meetings: meetingsModule,
  spaces: spacesModule,
  events: eventsModule,
  faults: faultsModule,
  inspections: inspectionsModule,
  duties: dutiesModule,
  bookings: bookingsModule,
  fees: feesModule,
  gym: gymModule,
  marketplace: marketplaceModule,
  'service-orders': serviceOrdersModule,
  groceries: groceriesModule,
  locks: locksModule,
  consumption: consumptionModule,
};

/** Every feature except the workflows that read this list. A feature follows those that it depends on. */
export const features: FeatureDefinition[] = [
  accountsFeature,
  bankIdFeature,
  associationsFeature,
  householdsFeature,
  registersFeature,
  filesFeature,
  computerTransfersFeature,
  notificationsFeature,
  deliveryFeature,
  timelinesFeature,
  pageLinksFeature,
  billingFeature,
  payeeChangesFeature,

  suppliersFeature,
  auditLogFeature,
  userBlocksFeature,
  contentReportsFeature,
  ...Object.values(modules),
  newsFeature,
  settlementFeature,
  accountingFeature,
  moderationFeature,
  supplierUpdatesFeature,
];

export function listEnabledFeatures({
  enabledModules,
}: Pick<MemberActor, 'enabledModules'>): FeatureDefinition[] {
  const disabledModules = new Set<FeatureDefinition>(
    moduleNameSchema.options
      .filter((name) => !enabledModules.includes(name))
      .map((name) => modules[name]),
  );
  return features.filter((feature) => !disabledModules.has(feature));
}
