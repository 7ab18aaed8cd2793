import type {
  getApartmentRegisterEndpoint,
  getRegisterEntryEndpoint,
  RegisterEntryFields,
} from '@brf/contract/core/registers';
import { ApiError } from '@brf/contract/errors';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB, HouseholdRelation } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { getApartmentRow } from '../households/apartments/apartments.ts';
import { getHousehold } from '../households/household.ts';
import { hasNotMovedOutBy } from '../households/occupancy.ts';
import { computeEffectiveShare } from './ownership-shares.ts';
import { selectPledges } from './pledges.ts';

export interface EntryRow extends Omit<RegisterEntryFields, 'relation'> {
  id: string;
  personId: string;
  householdId: string;
  apartmentId: string;
  apartmentNumber: string;
  relation: HouseholdRelation;
  version: number;
  entryDate: string;
  exitDate: string | null;
  membershipId: string | null;
  noticeConsentOn: string | null;
}

type EntriesQuery = SelectQueryBuilder<DB & { entries: EntryRow }, 'entries', EntryRow>;

/** Selects the association's register entries, with protected identities unmasked. */
export function selectEntries(database: Database, associationId: string): EntriesQuery {
  const entries = database
    .selectFrom('householdPersons')
    .innerJoin('persons', (join) =>
      join
        .onRef('persons.id', '=', 'householdPersons.personId')
        .on('persons.associationId', '=', associationId),
    )
    .innerJoin('households', (join) =>
      join
        .onRef('households.id', '=', 'householdPersons.householdId')
        .on('households.associationId', '=', associationId),
    )
    .innerJoin('apartments', (join) =>
      join
        .onRef('apartments.id', '=', 'households.apartmentId')
        .on('apartments.associationId', '=', associationId),
    )
    .select(['householdPersons.id', 'personId', 'householdId', 'apartmentId', 'apartmentNumber'])
    .select([
      'kind',
      'name',
      'postalAddress',
      'email',
      'phone',
      'prefersPaper',
      'isProtected',
      'noticeConsentOn',
      'persons.version',
    ])
    .select(['relation', 'ownershipShare', 'householdPersons.startsOn', 'householdPersons.endsOn'])
    .select((builder) => [
      sql<string>`coalesce(household_persons.starts_on, households.starts_on)`.as('entryDate'),
      sql<string | null>`least(household_persons.ends_on, households.ends_on)`.as('exitDate'),
      builder
        .selectFrom('memberships')
        .select('memberships.id')
        .whereRef('memberships.personId', '=', 'persons.id')
        .whereRef('memberships.householdId', '=', 'households.id')
        .where('endedAt', 'is', null)
        .limit(1)
        .as('membershipId'),
    ])
    .where('householdPersons.associationId', '=', associationId)
    .where('households.isCancelled', '=', false);
  return database.selectFrom(entries.$castTo<EntryRow>().as('entries')).selectAll('entries');
}

/** True if the enclosing query's register entry lasts beyond `date`. */
export function hasNotExitedBy(date: string): RawBuilder<boolean> {
  return sql`(exit_date is null or exit_date > ${date})`;
}

/** Selects the owners on `date` and those who take over later. */
export function selectCurrentAndFutureOwners(
  database: Database,
  associationId: string,
  date: string,
): EntriesQuery {
  return selectEntries(database, associationId)
    .where('relation', '=', 'owner')
    .where(hasNotExitedBy(date));
}

/** Selects the owners on `date`, one row per apartment that they own. */
export function selectOwners(
  database: Database,
  associationId: string,
  date: string,
): EntriesQuery {
  return selectCurrentAndFutureOwners(database, associationId, date).where('entryDate', '<=', date);
}

/** Like `selectOwners`, without the association itself. */
export function selectLegalMembers(
  database: Database,
  associationId: string,
  date: string,
): EntriesQuery {
  return selectOwners(database, associationId, date).where('kind', '<>', 'association');
}

/** A subtenant's entry follows its sublet, and is not edited. */
export function getEditableEntry(
  database: Database,
  associationId: string,
  entryId: string,
): Promise<EntryRow> {
  return selectEntries(database, associationId)
    .where('id', '=', entryId)
    .where('relation', '<>', 'subtenant')
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { entryId }));
}

export async function getRegisterEntry(
  { database, clock }: Dependencies,
  actor: MemberActor,
  entryId: string,
): Promise<EndpointResult<typeof getRegisterEntryEndpoint>> {
  const entry = await getEditableEntry(database, actor.associationId, entryId);
  const entries = await selectEntries(database, actor.associationId)
    .where('householdId', '=', entry.householdId)
    .execute();
  const { members } = await getHousehold(database, clock.now(), entry.householdId);
  return { ...entry, members, effectiveShare: computeEffectiveShare(entry, entries, actor.today) };
}

export async function getApartmentRegister(
  { database }: Dependencies,
  actor: MemberActor,
  apartmentId: string,
): Promise<EndpointResult<typeof getApartmentRegisterEndpoint>> {
  const { associationId, today } = actor;
  await getApartmentRow(database, actor, apartmentId);
  const entries = await selectEntries(database, associationId)
    .where('apartmentId', '=', apartmentId)
    .orderBy('entryDate', 'desc')
    .orderBy('name')
    .execute();
  return {
    households: await database
      .selectFrom('households')
      .select(['id', 'startsOn'])
      .where('apartmentId', '=', apartmentId)
      .where(hasNotMovedOutBy(today))
      .orderBy('startsOn')
      .execute(),
    entries: entries.map((entry) => ({
      ...entry,
      effectiveShare: computeEffectiveShare(entry, entries, today),
    })),
    pledges: await selectPledges(database, associationId)
      .where('apartmentId', '=', apartmentId)
      .execute(),
  };
}

/** Returns the register entry of the actor's linked person, if that person owns the actor's apartment today. */
export async function findOwnEntry(
  database: Database,
  { associationId, membershipId, today }: MemberActor,
): Promise<EntryRow | undefined> {
  return selectOwners(database, associationId, today)
    .where('personId', '=', (builder) =>
      builder
        .selectFrom('memberships')
        .select('memberships.personId')
        .where('memberships.id', '=', membershipId),
    )
    .where('membershipId', '=', membershipId)
    .executeTakeFirst();
}

export async function getOwnEntry(database: Database, actor: MemberActor): Promise<EntryRow> {
  const entry = await findOwnEntry(database, actor);
  if (entry === undefined) {
    throw new ApiError('NOT_REGISTERED_OWNER');
  }
  return entry;
}
