import type { LedgerAccount } from '@brf/contract/core/ledger';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import type {
  getArrearsEndpoint,
  getReceivablesEndpoint,
} from '@brf/contract/workflows/accounting/household-accounts';
import { sql, type RawBuilder } from 'kysely';
import { matchOverdueInvoices } from '../../core/billing/invoices/read-invoices.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

export function getArrears(
  database: Database,
  { associationId, today }: Pick<MemberActor, 'associationId' | 'today'>,
): Promise<EndpointResult<typeof getArrearsEndpoint> & { oldestDueAt: Date | null }> {
  function sumRemainders(minDayCount: number, maxDayCount = 1_000_000): RawBuilder<number> {
    return sql`coalesce(sum(amount_ore - credited_ore - paid_ore) filter (where ${today}::date - due_date between ${minDayCount} and ${maxDayCount}), 0)`;
  }

  return database
    .selectFrom('invoices')
    .select([
      sql<number>`count(*)`.as('invoiceCount'),
      sql<Date | null>`min(due_date)::timestamptz`.as('oldestDueAt'),
      sumRemainders(1).as('totalOre'),
      sumRemainders(1, 30).as('upTo30DaysOre'),
      sumRemainders(31, 90).as('upTo90DaysOre'),
      sumRemainders(91).as('olderOre'),
    ])
    .where('payeeId', '=', associationId)
    .where(matchOverdueInvoices(today))
    .executeTakeFirstOrThrow();
}

/** Subtracts what is posted after `date` from each account's total, so it joins only the recent entries. */
export function getReceivables(
  database: Database,
  { associationId }: MemberActor,
  date: string,
): Promise<EndpointResult<typeof getReceivablesEndpoint>> {
  function selectAccountBalance(account: LedgerAccount): RawBuilder<number> {
    const total = database
      .selectFrom('journalLines')
      .select(sql<number>`coalesce(sum(journal_lines.amount_ore), 0)::bigint`.as('totalOre'))
      .where('journalLines.associationId', '=', associationId)
      .where('account', '=', account);
    const laterTotal = total
      .innerJoin('journalEntries', 'journalEntries.id', 'journalLines.entryId')
      .where('journalEntries.associationId', '=', associationId)
      .where('postedOn', '>', date);
    return sql`(${total} - ${laterTotal})`;
  }

  return database
    .selectNoFrom([
      selectAccountBalance('receivables').as('receivablesOre'),
      sql<number>`-${selectAccountBalance('unallocated')}`.as('unallocatedOre'),
    ])
    .executeTakeFirstOrThrow();
}
