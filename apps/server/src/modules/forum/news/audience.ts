import { ApiError } from '@brf/contract/errors';
import type { previewAudienceEndpoint } from '@brf/contract/modules/forum/news-delivery';
import type { AudienceType, NewsAudience } from '@brf/contract/modules/forum/news-fields';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { sql } from 'kysely';
import { selectLocalDate } from '../../../core/associations/local-date.ts';
import { previewDelivery } from '../../../core/delivery/delivery-report.ts';
import type { Addressees } from '../../../core/delivery/notice.ts';
import { selectEntranceApartments } from '../../../core/households/apartments/entrances.ts';
import { hasAccessOn } from '../../../core/households/occupancy.ts';
import { selectOwners } from '../../../core/registers/read-entries.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { matchAnyId } from '../../../infrastructure/database/match-any-id.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { isInAudience } from '../post-visibility.ts';

export interface StoredAudience {
  audienceType: AudienceType;
  audienceIds: string[];
  audienceApartmentIds: string[];
}

/** Lists the apartments that the audience names, each with the id and the name of what the author chose. */
export function listChosenApartments(
  database: Database,
  associationId: string,
  { type, ids }: NewsAudience,
): Promise<{ apartmentId: string; choiceId: string; choiceName: string }[]> {
  const query = selectEntranceApartments(database, associationId)
    .select('apartments.id as apartmentId')
    .orderBy('normalisedNumber');
  return type === 'entrances'
    ? query
        .select(['entrances.id as choiceId', 'entrances.streetAddress as choiceName'])
        .where('entrances.id', '=', matchAnyId(ids))
        .execute()
    : query
        .select(['apartments.id as choiceId', 'apartmentNumber as choiceName'])
        .where('apartments.id', '=', matchAnyId(ids))
        .execute();
}

/** Throws `NOT_FOUND` unless every id is one of the association's entrances or apartments. */
export async function resolveAudience(
  database: Database,
  associationId: string,
  audience: NewsAudience,
): Promise<StoredAudience> {
  const apartments = await listChosenApartments(database, associationId, audience);
  const foundIds = new Set(apartments.map(({ choiceId }) => choiceId));
  if (!audience.ids.every((id) => foundIds.has(id))) {
    throw new ApiError('NOT_FOUND', { ids: audience.ids });
  }
  return {
    audienceType: audience.type,
    audienceIds: audience.ids,
    audienceApartmentIds: apartments.map(({ apartmentId }) => apartmentId),
  };
}

/** Lists the households, sublets included, that are in the audience of news that is published at `publishedAt`. */
export function listAudienceHouseholds(
  database: Database,
  now: Date,
  news: StoredAudience & { associationId: string; publishedAt: Date },
): Promise<{ id: string; apartmentNumber: string }[]> {
  const audience = {
    type: news.audienceType,
    apartmentIds: news.audienceApartmentIds,
    publishedAt: news.publishedAt,
  };
  return database
    .selectFrom('households')
    .innerJoin('associations', 'associations.id', 'households.associationId')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select(['households.id', 'apartmentNumber'])
    .where('households.associationId', '=', news.associationId)
    .where('apartments.associationId', '=', news.associationId)
    .where(hasAccessOn(selectLocalDate(now)))
    .where(isInAudience(audience, sql.ref('households.id')))
    .orderBy('normalisedNumber')
    .execute();
}

export function getAddressees(type: AudienceType, households: { id: string }[]): Addressees {
  return {
    householdIds: households.map(({ id }) => id),
    to: type === 'owners' ? 'owners' : 'residents',
  };
}

export async function previewAudience(
  dependencies: Dependencies,
  { associationId, today }: MemberActor,
  audience: NewsAudience,
): Promise<EndpointResult<typeof previewAudienceEndpoint>> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const storedAudience = await resolveAudience(database, associationId, audience);
  const households = await listAudienceHouseholds(database, now, {
    ...storedAudience,
    associationId,
    publishedAt: now,
  });
  const addressees = getAddressees(audience.type, households);
  const report = await previewDelivery(dependencies, { associationId, addressees });
  if (audience.type !== 'owners') {
    return { report, apartmentNumbersWithoutOwner: [] };
  }

  const owners = await selectOwners(database, associationId, today).execute();
  const ownedHouseholdIds = new Set(owners.map(({ householdId }) => householdId));
  const apartmentNumbersWithoutOwner = households
    .filter(({ id }) => !ownedHouseholdIds.has(id))
    .map(({ apartmentNumber }) => apartmentNumber);
  return { report, apartmentNumbersWithoutOwner };
}
