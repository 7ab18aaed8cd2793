import { randomUUID } from 'node:crypto';
import { ApiError } from '@brf/contract/errors';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { matchAnyId } from '../../infrastructure/database/match-any-id.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { revokePersonalInvites } from '../households/invites/revoke-invites.ts';
import { selectEntries, type EntryRow } from './read-entries.ts';
import { deleteEntries, insertEntry, type NewEntry } from './save-entries.ts';

export interface OwnerChange {
  addedEntryIds: string[];
  endedEntryIds: string[];
}

interface ReplacingOwner extends Pick<
  NewEntry,
  'kind' | 'name' | 'email' | 'phone' | 'postalAddress' | 'isProtected'
> {
  ownershipShare: number | null;
  /** Someone in the household's register, or null for a new person. */
  personId: string | null;
}

/**
 * Makes `owners` the household's owners from `startsOn`, or from its first day if that is null.
 * The caller has locked the apartments.
 */
export async function replaceOwners(
  transaction: Transaction,
  { associationId, householdId }: { associationId: string; householdId: string },
  startsOn: string | null,
  owners: ReplacingOwner[],
): Promise<OwnerChange> {
  const entries = await selectEntries(transaction, associationId)
    .where('householdId', '=', householdId)
    .where('endsOn', 'is', null)
    .execute();
  const isUnchanged = (entry: EntryRow, owner: ReplacingOwner): boolean =>
    entry.personId === owner.personId &&
    entry.relation === 'owner' &&
    entry.ownershipShare === owner.ownershipShare;
  const endedEntries = entries
    .filter(
      ({ relation, personId }) =>
        relation === 'owner' || owners.some((owner) => owner.personId === personId),
    )
    .filter((entry) => !owners.some((owner) => isUnchanged(entry, owner)));
  const addedOwners = owners
    .filter((owner) => !entries.some((entry) => isUnchanged(entry, owner)))
    .map((owner) => ({ ...owner, id: randomUUID() }));
  if (endedEntries.some(({ entryDate }) => startsOn === null || entryDate >= startsOn)) {
    throw new ApiError('REGISTER_PERIOD_INVALID', { startsOn });
  }

  const endedEntryIds = endedEntries.map(({ id }) => id);
  await saveEntriesEnd(transaction, endedEntryIds, startsOn);
  for (const { id, personId, ...person } of addedOwners) {
    const entry = { id, associationId, householdId, startsOn, relation: 'owner' } as const;
    if (personId === null) {
      await insertEntry(transaction, { ...person, ...entry });
    } else if (entries.some((stored) => stored.personId === personId)) {
      await transaction
        .insertInto('householdPersons')
        .values({ ...entry, personId, ownershipShare: person.ownershipShare })
        .execute();
    } else {
      throw new ApiError('NOT_FOUND', { personId });
    }
  }
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'registers' });
  return { addedEntryIds: addedOwners.map(({ id }) => id), endedEntryIds };
}

async function saveEntriesEnd(
  transaction: Transaction,
  entryIds: string[],
  endsOn: string | null,
): Promise<void> {
  await transaction
    .updateTable('householdPersons')
    .set({ endsOn })
    .where('id', '=', matchAnyId(entryIds))
    .execute();
}

/** Reverts `replaceOwners`, and revokes the invites of those who are no longer in the register. */
export async function restoreOwners(
  transaction: Transaction,
  now: Date,
  { addedEntryIds, endedEntryIds }: OwnerChange,
): Promise<void> {
  // A new person has the id of their first entry.
  await revokePersonalInvites(transaction, now, addedEntryIds);
  await deleteEntries(transaction, addedEntryIds);
  await saveEntriesEnd(transaction, endedEntryIds, null);
}
