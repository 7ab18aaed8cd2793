import { apartmentFieldsSchema } from '@brf/contract/core/households';
import type { ImportMode } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import type { FeeChanges } from '@brf/contract/modules/fees';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { normaliseApartmentNumber } from '../../core/households/apartment-number.ts';
import { APARTMENT_NUMBER_COLUMN } from '../../core/households/read-apartment-file.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { parseCell } from '../../infrastructure/spreadsheets/cells.ts';
import { parseMonthCell } from '../../infrastructure/spreadsheets/date-cells.ts';
import { removeDuplicateRows } from '../../infrastructure/spreadsheets/duplicate-rows.ts';
import { parsePriceCell } from '../../infrastructure/spreadsheets/number-cells.ts';
import { readSpreadsheet } from '../../infrastructure/spreadsheets/read-spreadsheet.ts';
import { applyFeeRates, type NewFeeRate } from './fee-rates.ts';
import { getFirstUninvoicedMonth, lockFeeSchedule } from './fee-schedule.ts';
import { selectFeeApartments, type FeeApartment } from './read-fees.ts';

interface FeeFileRow {
  rowNumber: number;
  apartmentNumber: string;
  amountOre: number;
  startMonth: string | undefined;
}

async function readFeeFile(content: Buffer): Promise<FeeFileRow[]> {
  const rows = await readSpreadsheet(content, [
    APARTMENT_NUMBER_COLUMN,
    {
      name: 'monthlyFee',
      aliases: [
        'Månadsavgift',
        'Månadsavgift (kr)',
        'Avgift',
        'Avgift (kr)',
        'Belopp',
        'Fee',
        'Amount',
      ],
      isRequired: true,
    },
    {
      name: 'startMonth',
      aliases: ['Startmånad', 'Från månad', 'Gäller från', 'Från', 'Fr.o.m.', 'Månad', 'Month'],
      isRequired: false,
    },
  ]);
  const fees = rows.map(({ rowNumber, getCell }) => ({
    rowNumber,
    apartmentNumber: parseCell(
      getCell('apartmentNumber'),
      apartmentFieldsSchema.shape.apartmentNumber,
    ),
    amountOre: parsePriceCell(getCell('monthlyFee')),
    startMonth:
      getCell('startMonth').value === '' ? undefined : parseMonthCell(getCell('startMonth')),
  }));
  return removeDuplicateRows(fees, (row) => normaliseApartmentNumber(row.apartmentNumber));
}

function matchApartments(
  rows: FeeFileRow[],
  apartments: FeeApartment[],
  defaultMonth: string,
): NewFeeRate[] {
  const apartmentsByNumber = new Map(
    apartments.map((apartment) => [apartment.normalisedNumber, apartment]),
  );
  return rows.map(({ rowNumber, apartmentNumber, amountOre, startMonth = defaultMonth }) => {
    const apartment = apartmentsByNumber.get(normaliseApartmentNumber(apartmentNumber));
    if (apartment === undefined) {
      throw new ApiError('FEE_APARTMENT_UNKNOWN', { rowNumber, apartmentNumber });
    }
    return { apartment, startMonth, amountOre };
  });
}

export async function importFees(
  { database, clock }: Dependencies,
  actor: MemberActor,
  content: Buffer,
  mode: ImportMode,
): Promise<FeeChanges> {
  const rows = await readFeeFile(content);
  return database.transaction().execute(async (transaction) => {
    await lockFeeSchedule(transaction, actor);
    const apartments = await selectFeeApartments(transaction, actor.associationId).execute();
    const rates = matchApartments(
      rows,
      apartments,
      await getFirstUninvoicedMonth(transaction, actor),
    );
    const result = await applyFeeRates(transaction, actor.associationId, rates, mode);
    if (mode === 'save' && result.changedCount > 0) {
      await recordAuditEvent(
        transaction,
        clock,
        actor,
        'fees_imported',
        String(result.changedCount),
      );
    }
    return result;
  });
}
