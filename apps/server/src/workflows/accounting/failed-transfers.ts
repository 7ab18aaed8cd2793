import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import type { listFailedTransfersEndpoint } from '@brf/contract/workflows/accounting';
import type { Dependencies } from '../../dependencies.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { matchAssociationInvoices } from './association-invoices.ts';

export async function listFailedTransfers(
  { database }: Dependencies,
  actor: MemberActor,
  cursor: string | undefined,
): Promise<EndpointResult<typeof listFailedTransfersEndpoint>> {
  const query = database
    .selectFrom('transfers')
    .innerJoin('payments', 'payments.id', 'transfers.paymentId')
    .leftJoin('invoices', (join) =>
      join.onRef('invoices.id', '=', 'payments.invoiceId').on(matchAssociationInvoices(actor)),
    )
    .selectAll('transfers')
    .select('invoices.invoiceNumber')
    .where('transfers.associationId', '=', actor.associationId)
    .where('transfers.status', '=', 'failed');
  return fetchPage(query, {
    orderBy: ['transfers.createdAt', 'transfers.id'],
    direction: 'asc',
    cursor,
  });
}
