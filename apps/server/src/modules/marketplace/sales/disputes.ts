import { ApiError } from '@brf/contract/errors';
import type {
  decideSaleDisputeEndpoint,
  reportSaleProblemEndpoint,
} from '@brf/contract/modules/marketplace/sales';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import { sql, type RawBuilder } from 'kysely';
import { recordAuditEvent } from '../../../core/audit-log/record-audit-event.ts';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../../infrastructure/clock.ts';
import { fetchPage } from '../../../infrastructure/database/pagination.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { createDisputeNotification, createSaleNotification } from '../notifications.ts';
import { getOwnSale, selectSales, type SaleResult } from './read-sales.ts';
import { getSaleForUpdate, payOutSeller, refundBuyer, updateSale } from './sale-status.ts';

const DECISION_PERIOD_MS = 30 * DAY_MS;

export async function reportSaleProblem(
  dependencies: Dependencies,
  actor: MemberActor,
  { saleId, problemDescription }: ParsedInput<typeof reportSaleProblemEndpoint>,
): Promise<void> {
  const { invoiceId } = await getOwnSale(dependencies.database, actor, saleId, ['buyer']);
  await dependencies.database.transaction().execute(async (transaction) => {
    const sale = await getSaleForUpdate(transaction, invoiceId);
    if (sale.problemDescription === problemDescription) {
      return;
    }

    const now = dependencies.clock.now();
    await updateSale(transaction, sale, {
      status: 'disputed',
      problemDescription,
      disputedAt: now,
      refundDueAt: addMilliseconds(now, DECISION_PERIOD_MS),
    });
    await sendNotifications(transaction, dependencies, [
      createSaleNotification(sale, 'problemReported', [sale.sellerMembershipId]),
      { ...createDisputeNotification(sale), excludedUserId: actor.userId },
    ]);
  });
}

export function listSaleDisputes(
  { database }: Dependencies,
  actor: MemberActor,
  cursor: string | undefined,
): Promise<Page<SaleResult>> {
  const query = selectSales(database, actor).where('status', '=', 'disputed');
  return fetchPage(query, { orderBy: ['createdAt', 'id'], direction: 'asc', cursor });
}

/** True if the officer or their household is a party to the enclosing query's `sales` row. */
export function involvesOfficer({
  userId,
  householdId,
}: Pick<MemberActor, 'userId' | 'householdId'>): RawBuilder<boolean> {
  // Comparing users covers an officer who bought or sold through another membership.
  return sql`exists (
    select from memberships
    where memberships.id in (buyer_membership_id, seller_membership_id)
      and (user_id = ${userId} or household_id = ${householdId})
  )`;
}

export function getSaleDispute(
  { database }: Dependencies,
  actor: MemberActor,
  saleId: string,
): Promise<SaleResult & { listingDescription: string; involvesCaller: boolean }> {
  const listingDescription = sql<string>`(select description from listings where listings.id = listing_id)`;

  return selectSales(database, actor)
    .select([
      listingDescription.as('listingDescription'),
      involvesOfficer(actor).as('involvesCaller'),
    ])
    .where('id', '=', saleId)
    .where('problemDescription', 'is not', null)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { saleId }));
}

export async function decideSaleDispute(
  dependencies: Dependencies,
  actor: MemberActor,
  { saleId, decision }: ParsedInput<typeof decideSaleDisputeEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  const { invoiceId, involvesCaller } = await getSaleDispute(dependencies, actor, saleId);
  if (involvesCaller) {
    throw new ApiError('SALE_DISPUTE_INVOLVES_CALLER', { saleId });
  }
  await database.transaction().execute(async (transaction) => {
    const sale = await getSaleForUpdate(transaction, invoiceId);
    if (sale.status !== 'disputed') {
      throw new ApiError('SALE_STATUS_CONFLICT', { saleId, status: sale.status });
    }

    if (decision === 'refund') {
      await refundBuyer(transaction, dependencies, sale);
      await recordAuditEvent(transaction, clock, actor, 'sale_dispute_refunded', sale.title);
    } else {
      await payOutSeller(transaction, dependencies, sale);
      await recordAuditEvent(transaction, clock, actor, 'sale_dispute_paid_out', sale.title);
    }
  });
}
