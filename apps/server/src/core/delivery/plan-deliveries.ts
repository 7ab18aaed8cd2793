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

function listHouseholdIds(notices: AddressedNotice[]): string[] {
  return notices.flatMap(({ addressees }) => addressees.householdIds);
}

function listPayerHouseholdIds(notices: AddressedNotice[]): string[] {
  return listHouseholdIds(notices.filter(({ addressees }) => addressees.to === 'payers'));
}

/** Lists each household's persons today, on its first day if it has not moved in, or on a former payer's last day. */
async function listPersons(
  database: Database,
  now: Date,
  associationId: string,
  notices: AddressedNotice[],
): Promise<EntryRow[]> {
  const { today } = await database
    .selectFrom('associations')
    .select(selectLocalDate(now).as('today'))
    .where('id', '=', associationId)
    .executeTakeFirstOrThrow();
  return selectEntries(database, associationId)
    .innerJoin('households', 'households.id', 'entries.householdId')
    .where('householdId', '=', matchAnyId(listHouseholdIds(notices)))
    .where('entryDate', '<=', sql<string>`greatest(${today}::date, households.starts_on)`)
    .where((builder) =>
      builder.or([
        builder('exitDate', 'is', null),
        builder('exitDate', '>', today),
        builder('exitDate', '=', builder.ref('households.endsOn')).and(
          'householdId',
          '=',
          matchAnyId(listPayerHouseholdIds(notices)),
        ),
      ]),
    )
    .orderBy('relation')
    .orderBy('name')
    .execute();
}

/** Lists the members who stayed until their household moved out, and still have an account. */
async function listFormerMembers(
  database: Database,
  now: Date,
  householdIds: string[],
): Promise<{ membershipId: string; householdId: string | null }[]> {
  if (householdIds.length === 0) {
    return [];
  }
  const movedOutAt = sql<Date>`ends_on::timestamp at time zone time_zone`;
  return database
    .selectFrom('memberships')
    .innerJoin('households', 'households.id', 'memberships.householdId')
    .innerJoin('associations', 'associations.id', 'memberships.associationId')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id as membershipId', 'householdId'])
    .where('householdId', '=', matchAnyId(householdIds))
    .where(movedOutAt, '<=', now)
    .where((builder) => builder('endedAt', 'is', null).or('endedAt', '>=', movedOutAt))
    .where('email', 'like', '%@%')
    .execute();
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
  const formerMembers = await listFormerMembers(database, now, listPayerHouseholdIds(notices));

  const persons: EntryRow[] = [];
  for (const [associationId, group] of Map.groupBy(notices, (notice) => notice.associationId)) {
    persons.push(...(await listPersons(database, now, associationId, group)));
  }
  return {
    membersByHouseholdId: Map.groupBy(
      [...members, ...formerMembers],
      ({ householdId }) => householdId,
    ),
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
