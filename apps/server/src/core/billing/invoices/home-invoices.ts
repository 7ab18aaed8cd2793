import type { Dependencies } from '../../../dependencies.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { InvoiceRow } from './invoice-events.ts';
import { matchVisibleInvoices, selectInvoiceSummaries } from './read-invoices.ts';

const HOME_INVOICE_COUNT = 3;

export async function getHomeInvoices(
  { database }: Dependencies,
  actor: MemberActor,
): Promise<(InvoiceRow & { isOverdue: boolean })[]> {
  return selectInvoiceSummaries(database, actor)
    .where(matchVisibleInvoices(actor))
    .where('status', '=', 'open')
    .orderBy('dueDate')
    .orderBy('id')
    .limit(HOME_INVOICE_COUNT)
    .execute();
}
