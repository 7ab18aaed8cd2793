import { ApiError } from '@brf/contract/errors';
import type {
  createSpaceEndpoint,
  SpaceFields,
  updateSpaceEndpoint,
} from '@brf/contract/modules/spaces';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { formatAmount } from '@brf/contract/values/money';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import { deliverNotices } from '../../core/delivery/deliver-notices.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatMonth } from '../../infrastructure/calendar.ts';
import { isConstraintViolation } from '../../infrastructure/database/constraints.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { assertSameContent, assertVersion } from '../../infrastructure/write-conflicts.ts';
import { changeSpaces } from './change-spaces.ts';
import { isContractOpen, renewContractBilling, selectContracts } from './contract-billing.ts';
import { withdrawSpaceOffer } from './offers.ts';
import { getSpace } from './read-spaces.ts';
import { createSpaceNotice, formatSpaceName } from './space-notices.ts';

function throwNumberError(cause: unknown): never {
  throw isConstraintViolation(cause, 'spaces_unique_number')
    ? new ApiError('SPACE_NUMBER_TAKEN', {}, { cause })
    : cause;
}

/** It makes no offer at once, so that the board can enter the space's holder first. */
export async function createSpace(
  { database, clock }: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof createSpaceEndpoint>,
): Promise<void> {
  const { associationId } = actor;
  await database.transaction().execute(async (transaction) => {
    await lockLedger(transaction, associationId);
    const storedSpace = await transaction
      .selectFrom('spaces')
      .selectAll()
      .where('id', '=', input.id)
      .executeTakeFirst();
    if (storedSpace !== undefined) {
      assertSameContent(await getSpace(transaction, actor, input.id), input);
      return;
    }
    await transaction
      .insertInto('spaces')
      .values({ ...input, associationId })
      .execute()
      .catch(throwNumberError);
    await recordAuditEvent(
      transaction,
      clock,
      actor,
      'space_saved',
      formatSpaceName(input, actor.language),
    );
    await publishChange(transaction, { associationId, topic: 'spaces' });
  });
}

/** Also changes the holders' lines on the notice, and withdraws an offer with the earlier terms. */
export async function saveSpaceFields(
  transaction: Transaction,
  dependencies: Dependencies,
  day: AssociationDay,
  space: SpaceFields & { id: string; version: number },
  fields: SpaceFields,
): Promise<void> {
  await transaction
    .updateTable('spaces')
    .set({ ...fields, version: space.version + 1 })
    .where('id', '=', space.id)
    .execute()
    .catch(throwNumberError);
  const hasNewPrice = fields.monthlyPriceOre !== space.monthlyPriceOre;
  const hasNewTerms =
    hasNewPrice || fields.type !== space.type || fields.spaceNumber !== space.spaceNumber;
  if (hasNewTerms || !fields.isOffered) {
    await withdrawSpaceOffer(transaction, dependencies, day, space.id);
  }
  if (!hasNewTerms) {
    return;
  }
  const contracts = await selectContracts(transaction, day.associationId)
    .where('spaceId', '=', space.id)
    .where(isContractOpen(day.today))
    .execute();
  for (const contract of contracts) {
    const month = await renewContractBilling(transaction, day.today, contract);
    if (hasNewPrice) {
      await deliverNotices(transaction, dependencies, [
        createSpaceNotice(contract, (texts, language) =>
          texts.formatNewPrice(
            formatAmount(contract.monthlyPriceOre),
            formatMonth(month, language),
          ),
        ),
      ]);
    }
  }
}

export function updateSpace(
  dependencies: Dependencies,
  actor: MemberActor,
  { spaceId, version, ...fields }: ParsedInput<typeof updateSpaceEndpoint>,
): Promise<void> {
  return changeSpaces(dependencies, actor, async (transaction) => {
    const space = await getSpace(transaction, actor, spaceId);
    assertVersion(space, { ...fields, version });
    await saveSpaceFields(transaction, dependencies, actor, space, fields);
    await recordAuditEvent(
      transaction,
      dependencies.clock,
      actor,
      'space_saved',
      formatSpaceName(fields, actor.language),
    );
  });
}

export function deleteSpace(
  dependencies: Dependencies,
  actor: MemberActor,
  spaceId: string,
): Promise<void> {
  return changeSpaces(dependencies, actor, async (transaction) => {
    const space = await getSpace(transaction, actor, spaceId);
    const contract = await selectContracts(transaction, actor.associationId)
      .where('spaceId', '=', spaceId)
      .whereRef('endsOn', 'is distinct from', 'startsOn')
      .executeTakeFirst();
    if (contract !== undefined) {
      throw new ApiError('SPACE_HAS_CONTRACTS', { spaceId });
    }
    await withdrawSpaceOffer(transaction, dependencies, actor, spaceId);
    await transaction.deleteFrom('spaceOffers').where('spaceId', '=', spaceId).execute();
    await transaction.deleteFrom('spaceContracts').where('spaceId', '=', spaceId).execute();
    await transaction.deleteFrom('spaces').where('id', '=', spaceId).execute();
    await recordAuditEvent(
      transaction,
      dependencies.clock,
      actor,
      'space_deleted',
      formatSpaceName(space, actor.language),
    );
  });
}
