import { z } from 'zod';
import { associationsAuditActions } from './core/associations.ts';
import { billingAuditActions } from './core/billing.ts';
import { deliveryAuditActions } from './core/delivery.ts';
import { householdsAuditActions } from './core/households.ts';
import { payeeChangesAuditActions } from './core/payee-changes.ts';
import { registersAuditActions } from './core/registers.ts';
import { suppliersAuditActions } from './core/suppliers.ts';
import { applicationsAuditActions } from './modules/applications.ts';
import { bookingsAuditActions } from './modules/bookings.ts';
import { consumptionAuditActions } from './modules/consumption.ts';
import { contactsAuditActions } from './modules/contacts.ts';
import { documentsAuditActions } from './modules/documents.ts';
import { dutiesAuditActions } from './modules/duties.ts';
import { eventsAuditActions } from './modules/events.ts';
import { faultsAuditActions } from './modules/faults.ts';
import { feesAuditActions } from './modules/fees.ts';
import { forumAuditActions } from './modules/forum.ts';
import { groceriesAuditActions } from './modules/groceries.ts';
import { gymAuditActions } from './modules/gym.ts';
import { inspectionsAuditActions } from './modules/inspections.ts';
import { locksAuditActions } from './modules/locks.ts';
import { marketplaceAuditActions } from './modules/marketplace.ts';
import { meetingsAuditActions } from './modules/meetings.ts';
import { spacesAuditActions } from './modules/spaces.ts';
import { defineEndpoint } from './protocol/endpoint.ts';
import { createPageSchema, cursorSchema } from './protocol/pagination.ts';
import { allowUnknown } from './protocol/unknown-values.ts';
import { idSchema, timestampSchema } from './values/fields.ts';
import { accountingAuditActions } from './workflows/accounting.ts';
import { associationDataAuditActions } from './workflows/association-data.ts';
import { moderationAuditActions } from './workflows/moderation.ts';
import { moveOutAuditActions } from './workflows/move-out.ts';
import { subletsAuditActions } from './workflows/sublets.ts';

export const auditActionSchema = z.enum([
  ...associationsAuditActions,
  ...associationDataAuditActions,
  ...householdsAuditActions,
  ...registersAuditActions,
  ...deliveryAuditActions,
  ...forumAuditActions,
  ...eventsAuditActions,
  ...meetingsAuditActions,
  ...faultsAuditActions,
  ...documentsAuditActions,
  ...contactsAuditActions,
  ...billingAuditActions,
  ...payeeChangesAuditActions,
  ...feesAuditActions,
  ...gymAuditActions,
  ...accountingAuditActions,
  ...bookingsAuditActions,
  ...locksAuditActions,
  ...consumptionAuditActions,
  ...marketplaceAuditActions,
  ...suppliersAuditActions,
  ...groceriesAuditActions,
  ...moveOutAuditActions,
  ...subletsAuditActions,
  ...applicationsAuditActions,
  ...spacesAuditActions,
  ...inspectionsAuditActions,
  ...dutiesAuditActions,
  ...moderationAuditActions,
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

const auditEventSchema = z.object({
  id: idSchema,
  action: allowUnknown(auditActionSchema),
  subject: z.string(),
  /** Null when the operator acted through the CLI. */
  actorName: z.string().nullable(),
  createdAt: timestampSchema,
});

/** Newest first. */
export const listAuditEventsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/audit-events',
  access: 'read_audit_log',
  input: z.object({ cursor: cursorSchema }),
  output: createPageSchema(auditEventSchema),
});
