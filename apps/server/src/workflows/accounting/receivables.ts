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

export function getReceivables(
  database: Database,
  { associationId }: MemberActor,
  date: string,
): Promise<EndpointResult<typeof getReceivablesEndpoint>> {
  function sumAccount(account: LedgerAccount): RawBuilder<number> {
    return sql`coalesce(sum(journal_lines.amount_ore) filter (where account = ${account}), 0)::bigint`;
  }

  return database
    .selectFrom('journalEntries')
    .innerJoin('journalLines', 'journalLines.entryId', 'journalEntries.id')
    .select([
      sumAccount('receivables').as('receivablesOre'),
      sql<number>`-${sumAccount('unallocated')}`.as('unallocatedOre'),
    ])
    .where('journalEntries.associationId', '=', associationId)
    .where('journalLines.associationId', '=', associationId)
    .where('account', 'in', ['receivables', 'unallocated'])
    .where('postedOn', '<=', date)
    .executeTakeFirstOrThrow();
}
