import type { Balance, EntryType, StatementRow } from '@brf/contract/core/ledger';
import { ApiError } from '@brf/contract/errors';
import type { Page } from '@brf/contract/protocol/pagination';
import { formatAmount } from '@brf/contract/values/money';
import { sql, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { formatDate } from '../../../infrastructure/calendar.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { fetchPage } from '../../../infrastructure/database/pagination.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import { renderPdf } from '../../../infrastructure/pdf/render-pdf.ts';
import { getLetterSender } from '../../associations/letter-sender.ts';
import { formatInvoiceTitle } from '../invoices/invoice-title.ts';
import { createHouseholdOcr } from '../invoices/ocr.ts';
import { formatBalance } from './balance-notifications.ts';
import { ledgerTranslations } from './translations.ts';

const MAX_PRINTED_ROW_COUNT = 400;

export interface StatementScope {
  /** Null gives an empty statement. */
  householdId: string | null;
  /** A member who has left sees only what was posted before this time. */
  leftAt?: Date | null;
}

export function getOwnStatementScope({
  householdId,
  formerHousehold,
}: MemberActor): StatementScope {
  return { householdId: formerHousehold?.id ?? householdId, leftAt: formerHousehold?.leftAt };
}

/** One row per entry that changes the balance, with the running balance. */
function selectChanges({
  householdId,
  leftAt,
}: StatementScope): RawBuilder<
  Omit<StatementRow, 'title'> & { type: EntryType; sequence: number }
> {
  return sql`(
    select entry.id, posted_on as date, sequence, type, note, invoice_id, payment_id,
      sum(line.amount_ore)::bigint as amount_ore,
      (sum(sum(line.amount_ore)) over (order by posted_on, sequence))::bigint as balance_ore
    from journal_lines line join journal_entries entry on entry.id = entry_id
    where household_id = ${householdId} and created_at < ${leftAt ?? 'infinity'}
    group by entry.id having sum(line.amount_ore) <> 0
  )`;
}

export async function listStatement(
  database: Database,
  { language }: MemberActor,
  scope: StatementScope,
  options: { cursor?: string; pageSize?: number },
): Promise<Page<StatementRow>> {
  const query = database
    .selectFrom(selectChanges(scope).as('changes'))
    .selectAll()
    .select((builder) =>
      jsonObjectFrom(
        builder
          .selectFrom('invoices')
          .select(['kind', 'month', 'isRecurring', 'description'])
          .whereRef('invoices.id', '=', 'changes.invoiceId')
          .where('changes.paymentId', 'is', null),
      ).as('invoice'),
    );
  const page = await fetchPage(query, {
    orderBy: ['date', 'sequence'],
    direction: 'desc',
    cursor: options.cursor,
    pageSize: options.pageSize,
  });
  const items = page.items.map(({ type, invoice, ...row }) => {
    const typeName = ledgerTranslations[language].entryTypes[type];
    if (invoice === null) {
      return { ...row, title: typeName };
    }
    const invoiceTitle = formatInvoiceTitle(invoice, language);
    return { ...row, title: row.amountOre > 0 ? invoiceTitle : `${typeName}: ${invoiceTitle}` };
  });
  return { ...page, items };
}

export async function getBankgiro(database: Database, associationId: string): Promise<string> {
  const payee = await database
    .selectFrom('payees')
    .select('bankgiro')
    .where('id', '=', associationId)
    .executeTakeFirst();
  return payee?.bankgiro ?? '';
}

export async function getOwnBalance(
  database: Database,
  actor: MemberActor,
): Promise<{ balance: Balance | null }> {
  const scope = getOwnStatementScope(actor);
  const [latestRow] = (await listStatement(database, actor, scope, { pageSize: 1 })).items;
  if (latestRow === undefined || scope.householdId === null) {
    return { balance: null };
  }
  return {
    balance: {
      balanceOre: latestRow.balanceOre,
      ocr: createHouseholdOcr(scope.householdId),
      bankgiro: await getBankgiro(database, actor.associationId),
    },
  };
}

export async function downloadStatement(
  database: Database,
  actor: MemberActor,
  scope: StatementScope,
): Promise<FileResponse> {
  const { associationId, language, today } = actor;
  const texts = ledgerTranslations[language];
  const { apartmentNumber } = await database
    .selectFrom('households')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select('apartmentNumber')
    .where('households.associationId', '=', associationId)
    .where('households.id', '=', scope.householdId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { householdId: scope.householdId }));
  const { items } = await listStatement(database, actor, scope, {
    pageSize: MAX_PRINTED_ROW_COUNT,
  });
  return renderPdf(texts.statement, [
    {
      language,
      sender: await getLetterSender(database, associationId),
      heading: texts.formatStatementHeading(apartmentNumber),
      subtitle: `${formatDate(today, language)} · ${formatBalance(items[0]?.balanceOre ?? 0, language)}`,
      blocks: [
        {
          type: 'table',
          columns: [
            { header: texts.date, width: 16 },
            { header: texts.event, width: 44 },
            { header: texts.amount, width: 20, isNumeric: true },
            { header: texts.balance, width: 20, isNumeric: true },
          ],
          rows: items
            .toReversed()
            .map(({ date, title, amountOre, balanceOre }) => [
              date,
              title,
              formatAmount(amountOre),
              formatAmount(balanceOre),
            ]),
        },
      ],
    },
  ]);
}
