import type {
  createRegisterEntryEndpoint,
  linkAccountEndpoint,
  RegisterEntryFields,
  updateRegisterEntryEndpoint,
} from '@brf/contract/core/registers';
import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { assertSameContent, assertVersion } from '../../infrastructure/write-conflicts.ts';
import { updateMembership } from '../accounts/memberships.ts';
import { getHousehold } from '../households/household.ts';
import { revokePersonalInvites } from '../households/invites/revoke-invites.ts';
import { changeRegister } from './change-register.ts';
import { assertValidShareTotals } from './ownership-shares.ts';
import { getEditableEntry, selectEntries } from './read-entries.ts';
import { deleteEntries, insertEntry } from './save-entries.ts';

function assertValidPeriod({ startsOn, endsOn }: RegisterEntryFields): void {
  if (startsOn !== null && endsOn !== null && endsOn <= startsOn) {
    throw new ApiError('REGISTER_PERIOD_INVALID', { startsOn, endsOn });
  }
}

async function assertValidHousehold(
  transaction: Transaction,
  associationId: string,
  householdId: string,
): Promise<void> {
  const entries = await selectEntries(transaction, associationId)
    .where('householdId', '=', householdId)
    .execute();
  assertValidShareTotals(entries);
}

export function createRegisterEntry(
  dependencies: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof createRegisterEntryEndpoint>,
): Promise<void> {
  const { associationId } = actor;
  const { id, householdId } = input;
  return changeRegister(dependencies, actor, 'register_entry_saved', async (transaction) => {
    const storedEntry = await selectEntries(transaction, associationId)
      .where('id', '=', id)
      .executeTakeFirst();
    if (storedEntry !== undefined) {
      assertSameContent(storedEntry, input);
      return null;
    }
    const { apartmentNumber } = await transaction
      .selectFrom('households')
      .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
      .select('apartmentNumber')
      .where('households.id', '=', householdId)
      .where('households.associationId', '=', associationId)
      .where('sublessorId', 'is', null)
      .where('isCancelled', '=', false)
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { householdId }));

    assertValidPeriod(input);
    await insertEntry(transaction, { ...input, associationId });
    await assertValidHousehold(transaction, associationId, householdId);
    return apartmentNumber;
  });
}

export function updateRegisterEntry(
  dependencies: Dependencies,
  actor: MemberActor,
  { entryId, ...fields }: ParsedInput<typeof updateRegisterEntryEndpoint>,
): Promise<void> {
  const { relation, ownershipShare, startsOn, endsOn, ...person } = fields;
  return changeRegister(dependencies, actor, 'register_entry_saved', async (transaction) => {
    const entry = await getEditableEntry(transaction, actor.associationId, entryId);
    assertVersion(entry, fields);
    assertValidPeriod(fields);

    await transaction
      .updateTable('persons')
      .set({ ...person, version: entry.version + 1 })
      .where('id', '=', entry.personId)
      .execute();
    await transaction
      .updateTable('householdPersons')
      .set({ relation, ownershipShare, startsOn, endsOn })
      .where('id', '=', entryId)
      .execute();
    await assertValidHousehold(transaction, actor.associationId, entry.householdId);
    // An invite that went to a wrong address, or to someone who leaves, must not open the household.
    if (
      person.email !== entry.email ||
      person.postalAddress !== entry.postalAddress ||
      endsOn !== entry.endsOn
    ) {
      await revokePersonalInvites(transaction, dependencies.clock.now(), [entry.personId]);
    }
    return entry.apartmentNumber;
  });
}

export function deleteRegisterEntry(
  dependencies: Dependencies,
  actor: MemberActor,
  entryId: string,
): Promise<void> {
  return changeRegister(dependencies, actor, 'register_entry_deleted', async (transaction) => {
    const entry = await getEditableEntry(transaction, actor.associationId, entryId);
    await revokePersonalInvites(transaction, dependencies.clock.now(), [entry.personId]);
    await deleteEntries(transaction, [entryId]);
    return entry.apartmentNumber;
  });
}

export function linkAccount(
  dependencies: Dependencies,
  actor: MemberActor,
  { entryId, membershipId }: ParsedInput<typeof linkAccountEndpoint>,
): Promise<void> {
  return changeRegister(dependencies, actor, 'account_linked', async (transaction) => {
    const entry = await getEditableEntry(transaction, actor.associationId, entryId);
    const { members } = await getHousehold(
      transaction,
      dependencies.clock.now(),
      entry.householdId,
    );
    if (membershipId !== null && !members.some(({ id }) => id === membershipId)) {
      throw new ApiError('NOT_FOUND', { membershipId });
    }

    if (entry.membershipId !== null) {
      await updateMembership(transaction, entry.membershipId, { personId: null });
    }
    if (membershipId !== null) {
      await updateMembership(transaction, membershipId, { personId: entry.personId });
    }
    return entry.apartmentNumber;
  });
}
