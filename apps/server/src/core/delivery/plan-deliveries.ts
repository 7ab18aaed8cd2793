import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import { matchAnyId } from '../../infrastructure/database/match-any-id.ts';
import { selectActiveMemberships } from '../accounts/active-memberships.ts';
import { selectLocalDate } from '../associations/local-date.ts';
import { selectEntries, type EntryRow } from '../registers/read-entries.ts';
import { chooseChannels, type ChannelChoice, type PersonContact } from './choose-channels.ts';
import type { Notice } from './notice.ts';

export type AddressedNotice = Pick<Notice, 'associationId' | 'addressees'>;

export interface PlannedDelivery extends ChannelChoice {
  householdId: string;
}

interface ContactIndex {
  membersByHouseholdId: Map<string | null, { membershipId: string }[]>;
  personsByHouseholdId: Map<string, PersonContact[]>;
}

/** Lists each household's persons today, or on its first day if it has not moved in. */
async function listPersons(
  database: Database,
  now: Date,
  associationId: string,
  householdIds: string[],
): Promise<EntryRow[]> {
  const { today } = await database
    .selectFrom('associations')
    .select(selectLocalDate(now).as('today'))
    .where('id', '=', associationId)
    .executeTakeFirstOrThrow();
  return selectEntries(database, associationId)
    .innerJoin('households', 'households.id', 'entries.householdId')
    .where('householdId', '=', matchAnyId(householdIds))
    .where('entryDate', '<=', sql<string>`greatest(${today}::date, households.starts_on)`)
    .where((builder) => builder('exitDate', 'is', null).or('exitDate', '>', today))
    .orderBy('relation')
    .orderBy('name')
    .execute();
}

function listHouseholdIds(notices: AddressedNotice[]): string[] {
  return notices.flatMap(({ addressees }) => addressees.householdIds);
}

/** Loads the members and persons of every household that `notices` address. */
export async function loadContactIndex(
  database: Database,
  now: Date,
  notices: AddressedNotice[],
): Promise<ContactIndex> {
  const members = await database
    .selectFrom(selectActiveMemberships(database, now))
    .select(['membershipId', 'householdId'])
    .where('membershipId', 'in', (builder) =>
      builder
        .selectFrom('memberships')
        .select('id')
        .where('memberships.householdId', '=', matchAnyId(listHouseholdIds(notices))),
    )
    .execute();

  const persons: EntryRow[] = [];
  for (const [associationId, group] of Map.groupBy(notices, (notice) => notice.associationId)) {
    persons.push(...(await listPersons(database, now, associationId, listHouseholdIds(group))));
  }
  return {
    membersByHouseholdId: Map.groupBy(members, ({ householdId }) => householdId),
    personsByHouseholdId: Map.groupBy(persons, ({ householdId }) => householdId),
  };
}

/** For the owner of several apartments, prefers the household in which they use the app. */
function keepOnePerPerson(deliveries: PlannedDelivery[]): PlannedDelivery[] {
  const groups = Map.groupBy(deliveries, ({ personId, householdId }) => personId ?? householdId);
  return [...groups.values()].flatMap(
    (group) => group.find(({ membershipIds }) => membershipIds.length > 0) ?? group.slice(0, 1),
  );
}

export function planDeliveries(
  index: ContactIndex,
  { addressees }: AddressedNotice,
): PlannedDelivery[] {
  const deliveries = addressees.householdIds.flatMap((householdId) => {
    const members = index.membersByHouseholdId.get(householdId) ?? [];
    const contacts = {
      membershipIds: members.map(({ membershipId }) => membershipId),
      persons: index.personsByHouseholdId.get(householdId) ?? [],
    };
    return chooseChannels(contacts, addressees).map((choice) => ({ ...choice, householdId }));
  });
  return addressees.formal ? keepOnePerPerson(deliveries) : deliveries;
}
