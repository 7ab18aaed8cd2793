import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import { formatPlainAmount } from '@brf/contract/values/money';
import type { exportAccountsEndpoint } from '@brf/contract/workflows/accounting';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { selectMemberName } from '../../core/accounts/member-name.ts';
import { selectApartmentColumn } from '../../core/billing/invoices/read-invoices.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';
import { matchAssociationInvoices } from './association-invoices.ts';
import { accountingTranslations } from './translations.ts';

const MAX_PERIOD_DAYS = 731;
/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Text that Excel would evaluate. A negative amount must stay a number. */
const FORMULA_PATTERN = /^(?!-\d+,\d\d$)[=+\-@\t\r]/;

type Period = ParsedInput<typeof exportAccountsEndpoint>;

interface AccountEvent {
  type: keyof typeof accountingTranslations.en.eventTypes;
  date: string;
  amountOre: number;
  invoiceNumber: number;
  kind: keyof typeof accountingTranslations.en.kinds;
  description: string;
  dueDate: string;
  apartmentNumber: string | null;
  buyerName: string | null;
}

/** A cursor limits memory use, and lets the server handle other requests between batches. */
async function* readEventBatches(
  transaction: Transaction,
  actor: MemberActor,
  { startDate, endDate }: Period,
): AsyncGenerator<AccountEvent[]> {
  const { associationId, timeZone } = actor;
  await sql`
    declare account_events cursor for
    with events (association_id, invoice_id, sort_index, type, date, amount_ore) as (
      select association_id, id, 0, 'invoice', (created_at at time zone ${timeZone})::date, amount_ore
      from invoices
      union all
      select association_id, invoice_id, 1, method::text, paid_on, amount_ore
      from payments
      union all
      select association_id, id, 2, 'void', (voided_at at time zone ${timeZone})::date, -amount_ore
      from invoices
      union all
      select transfers.association_id, invoice_id, 3,
        case when is_chargeback then 'chargeback' else 'refund' end,
        (completed_at at time zone ${timeZone})::date, -transfers.amount_ore
      from transfers join payments on payments.id = transfers.payment_id
      where kind = 'refund' and transfers.status = 'succeeded'
      union all
      select transfers.association_id, invoice_id, 4, 'returnedRefund',
        (returned_at at time zone ${timeZone})::date, transfers.amount_ore
      from transfers join payments on payments.id = transfers.payment_id
      where returned_at is not null
    )
    select type, date, events.amount_ore, invoice_number, kind, description, due_date,
      ${selectApartmentColumn('apartmentNumber')} as apartment_number,
      ${selectMemberName('invoices.buyerMembershipId')} as buyer_name
    from events join invoices on invoices.id = events.invoice_id
    where events.association_id = ${associationId} and ${matchAssociationInvoices(actor)}
      and date between ${startDate} and ${endDate}
    order by date, invoice_number, sort_index
  `.execute(transaction);
  while (true) {
    const { rows } = await sql<AccountEvent>`fetch 200 from account_events`.execute(transaction);
    if (rows.length === 0) {
      return;
    }
    yield rows;
  }
}

function createRow(event: AccountEvent, { language }: MemberActor): unknown[] {
  const texts = accountingTranslations[language];
  return [
    event.date,
    texts.eventTypes[event.type],
    event.invoiceNumber,
    texts.kinds[event.kind],
    event.apartmentNumber && texts.formatApartment(event.apartmentNumber),
    event.buyerName,
    event.description,
    event.dueDate,
    formatPlainAmount(event.amountOre),
  ];
}

function encodeRows(rows: unknown[][]): Buffer {
  const text = Papa.unparse(rows, { delimiter: ';', escapeFormulae: FORMULA_PATTERN });
  return Buffer.from(`${text}\r\n`);
}

export async function exportAccounts(
  { database }: Dependencies,
  actor: MemberActor,
  period: Period,
): Promise<FileResponse> {
  const { startDate, endDate } = period;
  if (endDate < startDate || endDate > addDays(startDate, MAX_PERIOD_DAYS)) {
    throw new ApiError('EXPORT_PERIOD_INVALID', period);
  }
  const texts = accountingTranslations[actor.language];
  const chunks = [Buffer.from(BYTE_ORDER_MARK), encodeRows([texts.columns])];
  await database.transaction().execute(async (transaction) => {
    for await (const events of readEventBatches(transaction, actor, period)) {
      chunks.push(encodeRows(events.map((event) => createRow(event, actor))));
    }
  });
  return {
    name: `${texts.accounts} ${startDate} ${endDate}.csv`,
    contentType: 'text/csv',
    content: Buffer.concat(chunks),
  };
}
