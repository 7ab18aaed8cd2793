import { randomUUID } from 'node:crypto';
import { ApiError } from '@brf/contract/errors';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import type { importOpeningBalancesEndpoint } from '@brf/contract/workflows/accounting/household-accounts';
import { sql } from 'kysely';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { sumAmounts } from '../../core/billing/amounts.ts';
import { publishBulkInvoiceChange } from '../../core/billing/invoices/invoice-events.ts';
import {
  issueAssociationInvoices,
  type InvoiceDraft,
} from '../../core/billing/invoices/issue-invoices.ts';
import { selectRetainedOre } from '../../core/billing/ledger/correct-payments.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import { recordPayments, type NewPayment } from '../../core/billing/ledger/received-payments.ts';
import { ledgerTranslations } from '../../core/billing/ledger/translations.ts';
import { normaliseApartmentNumber } from '../../core/households/apartments/apartment-number.ts';
import { isOccupyingOn } from '../../core/households/occupancy.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { SpreadsheetImport } from '../../infrastructure/spreadsheets/read-spreadsheet.ts';
import { defineWorkerTask } from '../../infrastructure/workers/worker-pool.ts';
import type { OpeningRow, readOpeningFile } from './read-opening-file.ts';

const readOpeningFileInWorker = defineWorkerTask<typeof readOpeningFile>(
  new URL('read-opening-file.ts', import.meta.url),
  'readOpeningFile',
);

const DEFAULT_TERM_DAYS = 30;

/** Omits the rows that are zero or imported. A balance that was cancelled or undone can be imported again. */
async function listNewBalances(
  database: Database,
  { associationId, today }: MemberActor,
  rows: OpeningRow[],
): Promise<(OpeningRow & { householdId: string })[]> {
  const households = await database
    .selectFrom('households')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select([
      'households.id',
      'normalisedNumber',
      sql<number>`(
      select coalesce(sum(amount_ore), 0)::bigint from (
        select invoices.amount_ore from invoices join invoice_lines on invoice_id = invoices.id
        where household_id = households.id and account = 'opening' and status <> 'void'
        union all
        select -(${selectRetainedOre()}) from payments where household_id = households.id and method = 'opening'
      ) balances
    )`.as('openingOre'),
    ])
    .where('households.associationId', '=', associationId)
    .where(isOccupyingOn(today))
    .execute();
  const householdsByNumber = new Map(
    households.map((household) => [household.normalisedNumber, household]),
  );

  return rows.flatMap((row) => {
    const { rowNumber, apartmentNumber, balanceOre } = row;
    const household = householdsByNumber.get(normaliseApartmentNumber(apartmentNumber));
    if (household === undefined) {
      throw new ApiError('FEE_APARTMENT_UNKNOWN', { rowNumber, apartmentNumber });
    }
    if (household.openingOre !== 0 && household.openingOre !== balanceOre) {
      throw new ApiError('ROW_OPENING_BALANCE_EXISTS', { rowNumber, apartmentNumber });
    }
    return household.openingOre === balanceOre ? [] : [{ ...row, householdId: household.id }];
  });
}

/** A debt becomes an invoice, and a credit a payment. */
export async function importOpeningBalances(
  dependencies: Dependencies,
  actor: MemberActor,
  { mode, ...file }: SpreadsheetImport,
): Promise<EndpointResult<typeof importOpeningBalancesEndpoint>> {
  const { associationId, today } = actor;
  const { rows, report } = await readOpeningFileInWorker(file);
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockLedger(transaction, associationId);
    const balances = await listNewBalances(transaction, actor, rows);
    const description = ledgerTranslations.sv.entryTypes.opening;
    const drafts = balances
      .filter(({ balanceOre }) => balanceOre > 0)
      .map(({ householdId, balanceOre, dueDate }): InvoiceDraft => ({
        kind: 'fee',
        householdId,
        buyerMembershipId: null,
        description,
        dueDate: dueDate ?? addDays(today, DEFAULT_TERM_DAYS),
        lines: [{ description, amountOre: balanceOre, account: 'opening' }],
      }));
    const credits = balances
      .filter(({ balanceOre }) => balanceOre < 0)
      .map(({ householdId, balanceOre }): NewPayment => ({
        id: randomUUID(),
        method: 'opening',
        householdId,
        invoiceId: null,
        amountOre: -balanceOre,
        paidOn: today,
      }));

    if (mode === 'save' && balances.length > 0) {
      await recordPayments(transaction, dependencies, associationId, credits);
      await issueAssociationInvoices(transaction, dependencies, associationId, drafts);
      await recordAuditEvent(
        transaction,
        dependencies.clock,
        actor,
        'opening_balances_imported',
        String(balances.length),
      );
      await publishBulkInvoiceChange(transaction, associationId);
    }
    return {
      ...report,
      changeCount: balances.length,
      debtOre: sumAmounts(drafts.flatMap(({ lines }) => lines)),
      creditOre: sumAmounts(credits),
    };
  });
}
