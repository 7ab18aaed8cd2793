import { accountingAuditActions } from './accounting.ts';
import { associationsAuditActions } from './associations.ts';
import { billingAuditActions } from './billing.ts';
import { bookingsAuditActions } from './bookings.ts';
import { consumptionAuditActions } from './consumption.ts';
import { contactsAuditActions } from './contacts.ts';
import { documentsAuditActions } from './documents.ts';
import { faultsAuditActions } from './faults.ts';
import { feesAuditActions } from './fees.ts';
import { forumAuditActions } from './forum.ts';
import { groceriesAuditActions } from './groceries.ts';
import { gymAuditActions } from './gym.ts';
import { householdsAuditActions } from './households.ts';
import { locksAuditActions } from './locks.ts';
import { marketplaceAuditActions } from './marketplace.ts';
import { moderationAuditActions } from './moderation.ts';
import { moveOutAuditActions } from './move-out.ts';
import { serviceOrdersAuditActions } from './service-orders.ts';
import { suppliersAuditActions } from './suppliers.ts';

const auditActions = [
  ...associationsAuditActions,
  ...householdsAuditActions,
  ...forumAuditActions,
  ...faultsAuditActions,
  ...documentsAuditActions,
  ...contactsAuditActions,
  ...billingAuditActions,
  ...feesAuditActions,
  ...gymAuditActions,
  ...accountingAuditActions,
  ...bookingsAuditActions,
  ...locksAuditActions,
  ...consumptionAuditActions,
  ...marketplaceAuditActions,
  ...suppliersAuditActions,
  ...serviceOrdersAuditActions,
  ...groceriesAuditActions,
  ...moveOutAuditActions,
  ...moderationAuditActions,
] as const;

export type AuditAction = (typeof auditActions)[number];
