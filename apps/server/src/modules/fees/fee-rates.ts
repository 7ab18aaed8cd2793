import type { ImportMode } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import type {
  adjustFeesEndpoint,
  FeeChanges,
  setApartmentFeeEndpoint,
} from '@brf/contract/modules/fees';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { formatAmount, priceOreSchema } from '@brf/contract/values/money';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatMonth } from '../../infrastructure/calendar.ts';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { lockFeeSchedule } from './fee-schedule.ts';
import { getFeeApartment, selectFeeApartments, type FeeApartment } from './read-fees.ts';

const MAX_PREVIEW_CHANGE_COUNT = 100;

export interface NewFeeRate {
  apartment: FeeApartment;
  startMonth: string;
  amountOre: number;
}

/** An invoice is never edited, so a change cannot start in a month that is invoiced. */
export function assertMonthNotInvoiced(
  { apartmentNumber, lastInvoicedMonth }: FeeApartment,
  startMonth: string,
): void {
  if (lastInvoicedMonth !== null && startMonth <= lastInvoicedMonth) {
    throw new ApiError('FEE_MONTH_INVOICED', { apartmentNumber, startMonth, lastInvoicedMonth });
  }
}

/** Returns how `rates` differ from the current fees, and in `save` mode stores them. */
export async function applyFeeRates(
  transaction: Transaction,
  associationId: string,
  rates: NewFeeRate[],
  mode: ImportMode,
): Promise<FeeChanges> {
  const changes = rates
    .map((rate) => ({
      ...rate,
      apartmentNumber: rate.apartment.apartmentNumber,
      previousOre:
        rate.apartment.rates.find(({ startMonth }) => startMonth <= rate.startMonth)?.amountOre ??
        0,
    }))
    .filter(({ amountOre, previousOre }) => amountOre !== previousOre);
  for (const { apartment, startMonth } of changes) {
    assertMonthNotInvoiced(apartment, startMonth);
  }

  if (mode === 'save') {
    const rows = changes.map(({ apartment, startMonth, amountOre }) => ({
      associationId,
      apartmentId: apartment.id,
      startMonth,
      amountOre,
    }));
    for (const batch of splitIntoBatches(rows)) {
      await transaction
        .insertInto('feeRates')
        .values(batch)
        .onConflict((conflict) =>
          conflict
            .columns(['apartmentId', 'startMonth'])
            .doUpdateSet((builder) => ({ amountOre: builder.ref('excluded.amountOre') })),
        )
        .execute();
    }
    await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'fees' });
  }
  return {
    changedCount: changes.length,
    unchangedCount: rates.length - changes.length,
    differenceOre: changes.reduce((sum, change) => sum + change.amountOre - change.previousOre, 0),
    changes: changes.slice(0, MAX_PREVIEW_CHANGE_COUNT),
  };
}

export async function setApartmentFee(
  { database, clock }: Dependencies,
  actor: MemberActor,
  { apartmentId, ...rate }: ParsedInput<typeof setApartmentFeeEndpoint>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockFeeSchedule(transaction, actor);
    const apartment = await getFeeApartment(transaction, actor, apartmentId);
    await applyFeeRates(transaction, actor.associationId, [{ apartment, ...rate }], 'save');
    const subject = `${apartment.apartmentNumber}, ${formatAmount(rate.amountOre)}, ${formatMonth(rate.startMonth, actor.language)}`;
    await recordAuditEvent(transaction, clock, actor, 'fee_updated', subject);
  });
}

/** The result is rounded to whole kronor. An apartment without an earlier fee gets no rate. */
function computeAdjustedRate(
  apartment: FeeApartment,
  startMonth: string,
  percent: number,
): NewFeeRate | null {
  const baseRate = apartment.rates.find((rate) => rate.startMonth < startMonth);
  if (baseRate === undefined) {
    return null;
  }
  const basisPoints = Math.round(percent * 100);
  const amountOre = Math.round((baseRate.amountOre * (10_000 + basisPoints)) / 1_000_000) * 100;
  if (!priceOreSchema.safeParse(amountOre).success) {
    throw new ApiError('FEE_OUT_OF_RANGE', { apartmentNumber: apartment.apartmentNumber });
  }
  return { apartment, startMonth, amountOre };
}

export async function adjustFees(
  { database, clock }: Dependencies,
  actor: MemberActor,
  { mode, percent, startMonth }: ParsedInput<typeof adjustFeesEndpoint>,
): Promise<FeeChanges> {
  return database.transaction().execute(async (transaction) => {
    await lockFeeSchedule(transaction, actor);
    const apartments = await selectFeeApartments(transaction, actor.associationId)
      .orderBy('normalisedNumber')
      .execute();
    const rates = apartments.flatMap(
      (apartment) => computeAdjustedRate(apartment, startMonth, percent) ?? [],
    );
    const result = await applyFeeRates(transaction, actor.associationId, rates, mode);
    if (mode === 'save' && result.changedCount > 0) {
      await recordAuditEvent(
        transaction,
        clock,
        actor,
        'fees_adjusted',
        `${percent.toLocaleString(actor.language)} %, ${formatMonth(startMonth, actor.language)}`,
      );
    }
    return result;
  });
}
