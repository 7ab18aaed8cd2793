import type { HomeInvoices } from '@brf/contract/core/billing';
import type { Known } from '@brf/contract/protocol/unknown-values';
import type { Dependencies } from '../../../dependencies.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { matchVisibleInvoices, selectInvoiceSummaries } from './read-invoices.ts';

const HOME_INVOICE_COUNT = 3;

export async function getHomeInvoices(
  { database }: Dependencies,
  actor: MemberActor,
): Promise<Known<HomeInvoices>> {
  return selectInvoiceSummaries(database, actor)
    .where(matchVisibleInvoices(actor))
    .where('status', '=', 'open')
    .orderBy('dueDate')
    .orderBy('id')
    .limit(HOME_INVOICE_COUNT)
    .execute();
}
