import type { ImportMode } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import {
  type deleteApartmentFeeEndpoint,
  type FeeChanges,
  type setApartmentFeeEndpoint,
} from '@brf/contract/modules/fees';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { formatAmount } from '@brf/contract/values/money';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import type { DatabaseDependencies, Dependencies } from '../../dependencies.ts';
import { formatMonth } from '../../infrastructure/calendar.ts';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { matchAnyId } from '../../infrastructure/database/match-any-id.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { announceFeeChanges } from './announce-fee-changes.ts';
import { lockFeeSchedule } from './fee-schedule.ts';
import { getFeeApartment, type FeeApartment } from './read-fees.ts';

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

/** Returns how `rates` differ from the current fees, and in `save` mode stores them. A change replaces any later fee. */
export async function applyFeeRates(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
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
    for (const [startMonth, monthRows] of Map.groupBy(rows, (row) => row.startMonth)) {
      await transaction
        .deleteFrom('feeRates')
        .where('apartmentId', '=', matchAnyId(monthRows.map(({ apartmentId }) => apartmentId)))
        .where('startMonth', '>', startMonth)
        .execute();
    }
    await announceFeeChanges(transaction, dependencies, associationId, changes);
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
    replacedCount: changes.flatMap(({ apartment, startMonth }) =>
      apartment.rates.filter((rate) => rate.startMonth > startMonth),
    ).length,
    unchangedCount: rates.length - changes.length,
    differenceOre: changes.reduce((sum, change) => sum + change.amountOre - change.previousOre, 0),
    changes: changes.slice(0, MAX_PREVIEW_CHANGE_COUNT),
  };
}

export async function setApartmentFee(
  dependencies: Dependencies,
  actor: MemberActor,
  { apartmentId, ...rate }: ParsedInput<typeof setApartmentFeeEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    await lockFeeSchedule(transaction, actor);
    const apartment = await getFeeApartment(transaction, actor, apartmentId);
    await applyFeeRates(
      transaction,
      dependencies,
      actor.associationId,
      [{ apartment, ...rate }],
      'save',
    );
    const subject = `${apartment.apartmentNumber}, ${formatAmount(rate.amountOre)}, ${formatMonth(rate.startMonth, actor.language)}`;
    await recordAuditEvent(transaction, clock, actor, 'fee_updated', subject);
  });
}

export async function deleteApartmentFee(
  dependencies: Dependencies,
  actor: MemberActor,
  { apartmentId, startMonth }: ParsedInput<typeof deleteApartmentFeeEndpoint>,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    await lockFeeSchedule(transaction, actor);
    const apartment = await getFeeApartment(transaction, actor, apartmentId);
    assertMonthNotInvoiced(apartment, startMonth);
    const [rate, earlierRate] = apartment.rates.filter(
      (candidate) => candidate.startMonth <= startMonth,
    );
    if (rate?.startMonth !== startMonth) {
      return;
    }
    await transaction
      .deleteFrom('feeRates')
      .where('apartmentId', '=', apartmentId)
      .where('startMonth', '=', startMonth)
      .execute();
    await announceFeeChanges(transaction, dependencies, actor.associationId, [
      {
        apartment,
        startMonth,
        previousOre: rate.amountOre,
        amountOre: earlierRate?.amountOre ?? 0,
      },
    ]);
    await recordAuditEvent(
      transaction,
      dependencies.clock,
      actor,
      'fee_deleted',
      `${apartment.apartmentNumber}, ${formatMonth(startMonth, actor.language)}`,
    );
    await publishChange(transaction, { staffOfAssociationId: actor.associationId, topic: 'fees' });
  });
}
