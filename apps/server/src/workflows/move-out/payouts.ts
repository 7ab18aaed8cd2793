import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import type { listPayoutsEndpoint } from '@brf/contract/workflows/move-out';
import type { Dependencies } from '../../dependencies.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { selectOwnSales } from '../../modules/marketplace/sales/read-sales.ts';

export async function listPayouts(
  { database }: Dependencies,
  actor: MemberActor,
  cursor: string | undefined,
): Promise<EndpointResult<typeof listPayoutsEndpoint>> {
  const query = selectOwnSales(database, actor, ['seller'])
    .select((builder) =>
      builder
        .selectFrom('transfers')
        .innerJoin('payments', 'payments.id', 'transfers.paymentId')
        .select('completedAt')
        .whereRef('payments.invoiceId', '=', 'sales.invoiceId')
        .where('transfers.kind', '=', 'payout')
        .where('transfers.status', '=', 'succeeded')
        .as('paidOutAt'),
    )
    .where('status', 'in', ['paid', 'disputed', 'completed']);
  return fetchPage(query, { orderBy: ['createdAt', 'id'], direction: 'desc', cursor });
}
