import type { Proceeds } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import type { listSalesEndpoint, SaleRole } from '@brf/contract/modules/marketplace/sales';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { selectMemberName } from '../../../core/accounts/member-name.ts';
import {
  selectInvoiceRefunds,
  type InvoiceRefunds,
} from '../../../core/billing/invoices/invoice-refunds.ts';
import { findProceeds } from '../../../core/billing/proceeds.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { fetchPage } from '../../../infrastructure/database/pagination.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';

export type SaleRow = Selectable<DB['sales']>;
export type SaleResult = SaleRow & {
  sellerName: string;
  buyerName: string;
  payoutStatus: InvoiceRefunds[number]['status'] | null;
  refunds: InvoiceRefunds;
};
type SalesQuery = SelectQueryBuilder<DB, 'sales', SaleResult>;

/** Selects from all sales of the actor's association. The caller adds the access filter. */
export function selectSales(database: Database, actor: MemberActor): SalesQuery {
  return database
    .selectFrom('sales')
    .selectAll('sales')
    .select((builder) => [
      selectMemberName('sales.sellerMembershipId').as('sellerName'),
      selectMemberName('sales.buyerMembershipId').as('buyerName'),
      selectInvoiceRefunds('sales.invoiceId').as('refunds'),
      builder
        .selectFrom('transfers')
        .innerJoin('payments', 'payments.id', 'transfers.paymentId')
        .select('transfers.status')
        .whereRef('payments.invoiceId', '=', 'sales.invoiceId')
        .where('transfers.kind', '=', 'payout')
        .orderBy('transfers.createdAt', 'desc')
        .limit(1)
        .as('payoutStatus'),
    ])
    .where('associationId', '=', actor.associationId);
}

/** Selects the sales in which the actor has one of `roles`. */
export function selectOwnSales(
  database: Database,
  actor: MemberActor,
  roles: SaleRole[] = ['buyer', 'seller'],
): SalesQuery {
  return selectSales(database, actor).where((builder) =>
    builder.or(roles.map((role) => builder(`${role}MembershipId`, '=', actor.membershipId))),
  );
}

export function getOwnSale(
  database: Database,
  actor: MemberActor,
  saleId: string,
  roles?: SaleRole[],
): Promise<SaleResult> {
  return selectOwnSales(database, actor, roles)
    .where('id', '=', saleId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { saleId }));
}

export async function getSale(
  database: Database,
  actor: MemberActor,
  saleId: string,
): Promise<SaleResult & { proceeds: Proceeds | null }> {
  const sale = await getOwnSale(database, actor, saleId);
  const isSeller = sale.sellerMembershipId === actor.membershipId;
  return { ...sale, proceeds: isSeller ? await findProceeds(database, sale.invoiceId) : null };
}

/** Omits the reservations that ended without a payment. */
export function listSales(
  { database }: Dependencies,
  actor: MemberActor,
  { role, cursor }: ParsedInput<typeof listSalesEndpoint>,
): Promise<Page<SaleResult>> {
  const query = selectOwnSales(database, actor, [role]).where('status', 'not in', [
    'expired',
    'cancelled',
  ]);
  return fetchPage(query, { orderBy: ['createdAt', 'id'], direction: 'desc', cursor });
}
