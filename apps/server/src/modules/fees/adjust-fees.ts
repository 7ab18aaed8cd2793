import type { ImportMode } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import {
  type adjustFeesEndpoint,
  type distributeFeesEndpoint,
  type FeeChanges,
} from '@brf/contract/modules/fees';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { formatAmount, priceOreSchema } from '@brf/contract/values/money';
import { formatNumber } from '@brf/contract/values/numbers';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatMonth } from '../../infrastructure/calendar.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { applyFeeRates, type NewFeeRate } from './fee-rates.ts';
import { lockFeeSchedule } from './fee-schedule.ts';
import { selectFeeApartments, type FeeApartment } from './read-fees.ts';

interface Adjustment {
  mode: ImportMode;
  computeRates: (apartments: FeeApartment[]) => NewFeeRate[];
  auditSubject: string;
}

function createRate(apartment: FeeApartment, startMonth: string, kronor: number): NewFeeRate {
  const amountOre = Math.round(kronor) * 100;
  if (!priceOreSchema.safeParse(amountOre).success) {
    throw new ApiError('FEE_OUT_OF_RANGE', { apartmentNumber: apartment.apartmentNumber });
  }
  return { apartment, startMonth, amountOre };
}

/** An apartment without an earlier fee gets no rate. */
function computeAdjustedRates(
  apartments: FeeApartment[],
  startMonth: string,
  percent: number,
): NewFeeRate[] {
  const basisPoints = 10_000 + Math.round(percent * 100);
  return apartments.flatMap((apartment) => {
    const baseRate = apartment.rates.find((rate) => rate.startMonth < startMonth);
    return baseRate === undefined
      ? []
      : createRate(apartment, startMonth, (baseRate.amountOre * basisPoints) / 1_000_000);
  });
}

function computeDistributedRates(
  apartments: FeeApartment[],
  startMonth: string,
  yearlyTotalOre: number,
): NewFeeRate[] {
  const shareTotal = apartments.reduce(
    (total, { participationShare }) => total + (participationShare ?? 0),
    0,
  );
  return apartments.map((apartment) => {
    const { apartmentNumber, participationShare } = apartment;
    if (participationShare === null) {
      throw new ApiError('PARTICIPATION_SHARE_MISSING', { apartmentNumber });
    }
    return createRate(
      apartment,
      startMonth,
      (yearlyTotalOre * participationShare) / shareTotal / 12 / 100,
    );
  });
}

function applyAdjustment(
  dependencies: Dependencies,
  actor: MemberActor,
  { mode, computeRates, auditSubject }: Adjustment,
): Promise<FeeChanges> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockFeeSchedule(transaction, actor);
    const apartments = await selectFeeApartments(transaction, actor.associationId)
      .orderBy('normalisedNumber')
      .execute();
    const rates = computeRates(apartments);
    const result = await applyFeeRates(transaction, dependencies, actor.associationId, rates, mode);
    if (mode === 'save' && result.changedCount > 0) {
      await recordAuditEvent(transaction, dependencies.clock, actor, 'fees_adjusted', auditSubject);
    }
    return result;
  });
}

export function adjustFees(
  dependencies: Dependencies,
  actor: MemberActor,
  { mode, percent, startMonth }: ParsedInput<typeof adjustFeesEndpoint>,
): Promise<FeeChanges> {
  return applyAdjustment(dependencies, actor, {
    mode,
    computeRates: (apartments) => computeAdjustedRates(apartments, startMonth, percent),
    auditSubject: `${formatNumber(percent)} %, ${formatMonth(startMonth, actor.language)}`,
  });
}

export function distributeFees(
  dependencies: Dependencies,
  actor: MemberActor,
  { mode, yearlyTotalOre, startMonth }: ParsedInput<typeof distributeFeesEndpoint>,
): Promise<FeeChanges> {
  return applyAdjustment(dependencies, actor, {
    mode,
    computeRates: (apartments) => computeDistributedRates(apartments, startMonth, yearlyTotalOre),
    auditSubject: `${formatAmount(yearlyTotalOre)}, ${formatMonth(startMonth, actor.language)}`,
  });
}
