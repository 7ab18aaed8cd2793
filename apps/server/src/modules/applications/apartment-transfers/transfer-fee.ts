import type { NotNull } from 'kysely';
import type { AssociationDay } from '../../../core/associations/local-date.ts';
import { syncComputedItems } from '../../../core/billing/items/billing-items.ts';
import { lockLedger } from '../../../core/billing/ledger/journal.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { computeTransferFee } from '../price-base-amounts.ts';
import { getFeeSettings } from '../settings.ts';
import { applicationsTranslations } from '../translations.ts';
import type { ApartmentTransferRow } from './read-transfers.ts';

/** The price base amount is that of the year in which the board received the agreement. */
export async function getExpectedTransferFee(
  database: Database,
  actor: MemberActor,
  { kind, recordedOn }: ApartmentTransferRow,
): Promise<{ amountOre: number; isOnSeller: boolean }> {
  const settings = await getFeeSettings(database, { ...actor, today: recordedOn });
  return {
    amountOre: computeTransferFee(settings.priceBaseAmount, settings.transferFeePercent),
    isOnSeller: kind === 'sale' && settings.isTransferFeeOnSeller,
  };
}

/** A cancelled transfer's fee is removed, or credited if it has been billed. */
export async function syncTransferFees(
  transaction: Transaction,
  day: AssociationDay,
): Promise<void> {
  await lockLedger(transaction, day.associationId);
  const transfers = await transaction
    .selectFrom('apartmentTransfers')
    .select(['id', 'status', 'feeOre', 'feeHouseholdId'])
    .where('associationId', '=', day.associationId)
    .where('feeOre', '>', 0)
    .$narrowType<{ feeHouseholdId: NotNull }>()
    .execute();
  await syncComputedItems(
    transaction,
    day,
    'apartment_transfer',
    transfers.map(({ id, status, feeOre, feeHouseholdId }) => ({
      householdId: feeHouseholdId,
      sourceKey: id,
      account: 'charges',
      description: applicationsTranslations.sv.transferFee,
      amountOre: status === 'approved' ? feeOre : 0,
    })),
  );
}
