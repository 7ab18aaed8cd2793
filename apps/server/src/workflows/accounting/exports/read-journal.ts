import type { EntryType, LedgerAccount } from '@brf/contract/core/ledger';
import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import type { exportAccountsEndpoint } from '@brf/contract/workflows/accounting/exports';
import { sql } from 'kysely';
import { selectMemberName } from '../../../core/accounts/member-name.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { getLedgerSettings, listClosedPeriods } from './ledger-settings.ts';

const MAX_PERIOD_DAYS = 731;

export type Period = ParsedInput<typeof exportAccountsEndpoint>;

interface StoredEntry {
  type: EntryType;
  date: string;
  amountOre: number;
  note: string;
  payerName: string | null;
  apartmentNumber: string | null;
  invoice: {
    invoiceNumber: number;
    kind: 'fee' | 'gym' | 'booking';
    description: string;
    dueDate: string;
    buyerName: string | null;
  } | null;
  lines: { account: LedgerAccount; amountOre: number }[];
}

export interface ExportedEntry extends Omit<StoredEntry, 'lines'> {
  lines: { accountNumber: number; amountOre: number }[];
}

/** A cursor limits memory use, and lets the server handle other requests between batches. */
export async function* readJournal(
  transaction: Transaction,
  associationId: string,
  period: Period,
): AsyncGenerator<ExportedEntry[]> {
  const { startDate, endDate } = period;
  if (endDate < startDate || endDate > addDays(startDate, MAX_PERIOD_DAYS)) {
    throw new ApiError('EXPORT_PERIOD_INVALID', period);
  }
  const settings = await getLedgerSettings(transaction, associationId);
  const closedPeriods = await listClosedPeriods(transaction, associationId);
  await sql`
    declare exported_entries cursor for
    select type, posted_on as date, entry.amount_ore, entry.note, payer_name,
      (
        select apartment_number from households join apartments on apartments.id = apartment_id
        where households.id = coalesce(invoices.household_id, payments.household_id)
      ),
      case when invoices.id is not null then json_build_object(
        'invoice_number', invoice_number, 'kind', kind, 'description', description, 'due_date', due_date,
        'buyer_name', ${selectMemberName('invoices.buyerMembershipId')}
      ) end as invoice,
      (
        select json_agg(json_build_object('account', account, 'amount_ore', amount_ore) order by line_index)
        from journal_lines where entry_id = entry.id
      ) as lines
    from journal_entries entry
    left join invoices on invoices.id = entry.invoice_id
    left join payments on payments.id = entry.payment_id
    where entry.association_id = ${associationId} and posted_on between ${startDate} and ${endDate}
    order by posted_on, type, sequence
  `.execute(transaction);

  while (true) {
    const { rows } = await sql<StoredEntry>`fetch 200 from exported_entries`.execute(transaction);
    if (rows.length === 0) {
      return;
    }
    yield rows.map((entry) => {
      const { accountNumbers } =
        closedPeriods.find((closed) => entry.date <= closed.endDate) ?? settings;
      return {
        ...entry,
        lines: entry.lines.map(({ account, amountOre }) => ({
          accountNumber: accountNumbers[account],
          amountOre,
        })),
      };
    });
  }
}
