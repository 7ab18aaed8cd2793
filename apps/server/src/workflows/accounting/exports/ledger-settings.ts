import { ledgerAccountSchema, type LedgerAccount } from '@brf/contract/core/ledger';
import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { UNSAVED_VERSION } from '@brf/contract/protocol/record-version';
import { addDays } from '@brf/contract/values/dates';
import type { updateAccountNumbersEndpoint } from '@brf/contract/workflows/accounting/exports';
import { z } from 'zod';
import { recordAuditEvent } from '../../../core/audit-log/record-audit-event.ts';
import { getLedgerDates, lockLedger } from '../../../core/billing/ledger/journal.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { assertVersion } from '../../../infrastructure/write-conflicts.ts';

type AccountNumbers = Record<LedgerAccount, number>;

/** From the BAS chart. Other income and opening balances are in the books already, so their defaults cancel out. */
const DEFAULT_ACCOUNT_NUMBERS: AccountNumbers = {
  receivables: 1510,
  bank: 1930,
  provider_clearing: 1686,
  unallocated: 2890,
  prepaid: 2970,
  fees: 3020,
  extras: 3019,
  parking: 3014,
  water: 3023,
  electricity: 3022,
  reminder_fees: 3540,
  interest: 8313,
  vat_25: 2611,
  vat_12: 2621,
  vat_6: 2631,
  charges: 3990,
  gym: 3990,
  bookings: 3990,
  losses: 6351,
  payment_costs: 6570,
  other_income: 1930,
  opening: 1510,
};

interface LedgerSettings {
  accountNumbers: AccountNumbers;
  version: number;
}

export interface ClosedPeriod {
  endDate: string;
  accountNumbers: AccountNumbers;
}

const storedNumbersSchema = z.array(z.tuple([ledgerAccountSchema, z.int()])).default([]);

/** The numbers are stored as pairs, because the keys of a JSON object would be read in camel case. */
function encodeAccountNumbers(accountNumbers: AccountNumbers): string {
  return JSON.stringify(Object.entries(accountNumbers));
}

function parseAccountNumbers(storedNumbers: unknown): AccountNumbers {
  return {
    ...DEFAULT_ACCOUNT_NUMBERS,
    ...Object.fromEntries(storedNumbersSchema.parse(storedNumbers)),
  };
}

export async function getLedgerSettings(
  database: Database,
  associationId: string,
): Promise<LedgerSettings> {
  const settings = await database
    .selectFrom('ledgerSettings')
    .selectAll()
    .where('associationId', '=', associationId)
    .executeTakeFirst();
  return {
    accountNumbers: parseAccountNumbers(settings?.accountNumbers),
    version: settings?.version ?? UNSAVED_VERSION,
  };
}

/** Oldest first. */
export async function listClosedPeriods(
  database: Database,
  associationId: string,
): Promise<ClosedPeriod[]> {
  const periods = await database
    .selectFrom('closedPeriods')
    .selectAll()
    .where('associationId', '=', associationId)
    .orderBy('endDate')
    .execute();
  return periods.map(({ endDate, accountNumbers }) => ({
    endDate,
    accountNumbers: parseAccountNumbers(accountNumbers),
  }));
}

export async function updateAccountNumbers(
  { database, clock }: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof updateAccountNumbersEndpoint>,
): Promise<void> {
  const { associationId } = actor;
  await database.transaction().execute(async (transaction) => {
    await lockLedger(transaction, associationId);
    const settings = await getLedgerSettings(transaction, associationId);
    const accountNumbers = { ...settings.accountNumbers, ...input.accountNumbers };
    assertVersion(settings, { ...input, accountNumbers });
    const values = {
      accountNumbers: encodeAccountNumbers(accountNumbers),
      version: settings.version + 1,
    };
    await transaction
      .insertInto('ledgerSettings')
      .values({ ...values, associationId })
      .onConflict((conflict) => conflict.column('associationId').doUpdateSet(values))
      .execute();
    await recordAuditEvent(transaction, clock, actor, 'ledger_accounts_updated', '');
    await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'accounting' });
  });
}

/** Has no effect if the period is closed. */
export async function closePeriod(
  { database, clock }: Dependencies,
  actor: MemberActor,
  endDate: string,
): Promise<void> {
  const { associationId, today } = actor;
  if (endDate >= today) {
    throw new ApiError('INVALID_INPUT', { endDate, maxDate: addDays(today, -1) });
  }
  await database.transaction().execute(async (transaction) => {
    await lockLedger(transaction, associationId);
    const { closedThrough } = await getLedgerDates(transaction, clock, associationId);
    if (closedThrough !== null && endDate <= closedThrough) {
      return;
    }
    const { accountNumbers } = await getLedgerSettings(transaction, associationId);
    await transaction
      .insertInto('closedPeriods')
      .values({ associationId, endDate, accountNumbers: encodeAccountNumbers(accountNumbers) })
      .execute();
    await recordAuditEvent(transaction, clock, actor, 'period_closed', endDate);
    await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'accounting' });
  });
}
