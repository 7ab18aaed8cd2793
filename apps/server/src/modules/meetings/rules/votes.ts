import type { Vote, VotingList } from '@brf/contract/modules/meetings/attendance';
import type { EntryRow } from '../../../core/registers/read-entries.ts';

export type OwnerEntry = Pick<
  EntryRow,
  'id' | 'personId' | 'apartmentNumber' | 'name' | 'kind' | 'isProtected'
>;

export interface Voter {
  personId: string;
  /** The first of `entryIds`. */
  entryId: string;
  /** One per apartment of the vote. */
  entryIds: string[];
  /** Empty for a protected identity. */
  name: string;
  isLegalPerson: boolean;
}

export interface VotingRight {
  entryIds: string[];
  apartmentNumbers: string[];
  owners: Voter[];
  isFlagged: boolean;
}

const collator = new Intl.Collator('sv', { numeric: true });

function listVoters(entries: OwnerEntry[]): Voter[] {
  const voters = new Map<string, Voter>();
  for (const { id, personId, name, kind, isProtected } of entries) {
    const voter = voters.get(personId) ?? {
      personId,
      entryId: id,
      entryIds: [],
      name: isProtected ? '' : name,
      isLegalPerson: kind !== 'individual',
    };
    voters.set(personId, { ...voter, entryIds: [...voter.entryIds, id] });
  }
  return [...voters.values()];
}

/**
 * Returns one vote per distinct set of owners (BRL 9:14), by apartment number. A person who is in
 * two sets makes both votes flagged, because the statute does not say how many votes they have.
 */
export function listVotingRights(ownerEntries: OwnerEntry[]): VotingRight[] {
  const sortedEntries = ownerEntries.toSorted(
    (first, second) =>
      collator.compare(first.apartmentNumber, second.apartmentNumber) ||
      collator.compare(first.name, second.name),
  );
  const apartments = Map.groupBy(sortedEntries, ({ apartmentNumber }) => apartmentNumber);
  const apartmentsByOwnerSet = Map.groupBy(apartments.values(), (entries) =>
    entries
      .map(({ personId }) => personId)
      .toSorted()
      .join(),
  );
  const rights = [...apartmentsByOwnerSet.values()].map((group) => {
    const entries = group.flat();
    return {
      entryIds: entries.map(({ id }) => id),
      apartmentNumbers: [...new Set(entries.map(({ apartmentNumber }) => apartmentNumber))],
      owners: listVoters(entries),
    };
  });

  const votersByPersonId = Map.groupBy(
    rights.flatMap(({ owners }) => owners),
    ({ personId }) => personId,
  );
  return rights.map((right) => ({
    ...right,
    isFlagged: right.owners.some(({ personId }) => votersByPersonId.get(personId)?.length !== 1),
  }));
}

export function countVotes(votes: Vote[]): Omit<VotingList, 'votes'> {
  const entitledVotes = votes.filter(({ isEntitled }) => isEntitled === true);
  const presentVotes = entitledVotes.filter(({ attendances }) =>
    attendances.some(({ leftAt }) => leftAt === null),
  );
  return {
    totalCount: votes.filter(({ isEntitled }) => isEntitled !== false).length,
    presentCount: presentVotes.length,
    proxyCount: presentVotes.filter(({ owners }) => !owners.some(({ isPresent }) => isPresent))
      .length,
    pendingRulingCount: votes.filter(
      ({ isEntitled, attendances }) => isEntitled === null && attendances.length > 0,
    ).length,
  };
}
