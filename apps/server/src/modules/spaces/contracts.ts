import { ApiError } from '@brf/contract/errors';
import { formatAmount } from '@brf/contract/values/money';
import type { Insertable } from 'kysely';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { deliverNotices } from '../../core/delivery/deliver-notices.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import { isConstraintViolation } from '../../infrastructure/database/constraints.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { matchAnyId } from '../../infrastructure/database/match-any-id.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import {
  moveBillingEnd,
  selectContracts,
  startContractBilling,
  type ContractRow,
} from './contract-billing.ts';
import { withdrawSpaceOffer } from './offers.ts';
import { removeQueueEntry } from './queue-entries.ts';
import { createSpaceNotice } from './space-notices.ts';

// The caller of each function has locked the ledger.

function throwOverlapError(cause: unknown): never {
  throw isConstraintViolation(cause, 'space_contracts_no_overlap')
    ? new ApiError('SPACE_TAKEN', {}, { cause })
    : cause;
}

export type NewContract = Insertable<DB['spaceContracts']>;

/** Inserts the contracts and starts their lines on the notice. */
export async function insertContracts(
  transaction: Transaction,
  { associationId, today }: AssociationDay,
  newContracts: NewContract[],
): Promise<ContractRow[]> {
  for (const batch of splitIntoBatches(newContracts)) {
    await transaction.insertInto('spaceContracts').values(batch).execute().catch(throwOverlapError);
  }
  const contracts = await selectContracts(transaction, associationId)
    .where('spaceContracts.id', '=', matchAnyId(newContracts.map(({ id }) => id)))
    .execute();
  await startContractBilling(transaction, today, contracts);
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'fees' });
  return contracts;
}

/** Also takes the household out of the type's queue, and sends it a confirmation. */
export async function grantSpace(
  transaction: Transaction,
  dependencies: Dependencies,
  day: AssociationDay,
  newContract: NewContract,
): Promise<void> {
  for (const contract of await insertContracts(transaction, day, [newContract])) {
    await removeQueueEntry(transaction, dependencies, day, contract, 'withdrawn');
    await deliverNotices(transaction, dependencies, [
      createSpaceNotice(contract, (texts, language) =>
        texts.formatGranted(
          formatDate(contract.startsOn, language),
          formatAmount(contract.monthlyPriceOre),
        ),
      ),
    ]);
  }
}

/** A date up to the start cancels the contract. An offer for the earlier end date is withdrawn. */
export async function saveContractEnd(
  transaction: Transaction,
  dependencies: Dependencies,
  day: AssociationDay,
  contract: ContractRow,
  changes: { endsOn: string | null; hasGivenNotice: boolean },
): Promise<void> {
  const endsOn =
    changes.endsOn !== null && changes.endsOn < contract.startsOn
      ? contract.startsOn
      : changes.endsOn;
  await transaction
    .updateTable('spaceContracts')
    .set({ ...changes, endsOn })
    .where('id', '=', contract.id)
    .execute()
    .catch(throwOverlapError);
  await moveBillingEnd(transaction, contract, endsOn);
  await withdrawSpaceOffer(transaction, dependencies, day, contract.spaceId);
  await publishChange(transaction, { staffOfAssociationId: day.associationId, topic: 'fees' });
}
