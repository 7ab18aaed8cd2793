import { ApiError } from '@brf/contract/errors';
import type {
  getApartmentFeesEndpoint,
  listApartmentFeesEndpoint,
} from '@brf/contract/modules/fees';
import type { EndpointResult, ParsedInput } from '@brf/contract/protocol/endpoint';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isItemDue } from '../../core/billing/items/billing-items.ts';
import { hasNotMovedOutBy } from '../../core/households/occupancy.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { matchSearch } from '../../infrastructure/database/search.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { computeFirstUninvoicedMonth, selectLastInvoicedMonth } from './fee-schedule.ts';

const SHOWN_RATE_COUNT = 12;

export interface FeeApartment {
  id: string;
  apartmentNumber: string;
  normalisedNumber: string;
  participationShare: number | null;
  lastInvoicedMonth: string | null;
  /** Newest first. */
  rates: { startMonth: string; amountOre: number }[];
}

export function selectFeeApartments(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'apartments', FeeApartment> {
  return database
    .selectFrom('apartments')
    .select((builder) => [
      'id',
      'apartmentNumber',
      'normalisedNumber',
      'participationShare',
      selectLastInvoicedMonth().as('lastInvoicedMonth'),
      jsonArrayFrom(
        builder
          .selectFrom('feeRates')
          .select(['startMonth', 'amountOre'])
          .whereRef('apartmentId', '=', 'apartments.id')
          .orderBy('startMonth', 'desc'),
      ).as('rates'),
    ])
    .where('associationId', '=', associationId);
}

export function getFeeApartment(
  database: Database,
  actor: MemberActor,
  apartmentId: string,
): Promise<FeeApartment> {
  return selectFeeApartments(database, actor.associationId)
    .where('id', '=', apartmentId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { apartmentId }));
}

/** Selects the household that occupies the apartment on `date`, followed by later ones. */
export function selectHouseholdsFrom(
  database: Database,
  apartmentId: string,
  date: string,
): SelectQueryBuilder<DB, 'households', { id: string }> {
  return database
    .selectFrom('households')
    .select('id')
    .where('apartmentId', '=', apartmentId)
    .where(hasNotMovedOutBy(date))
    .orderBy('startsOn');
}

export async function listApartmentFees(
  { database }: Dependencies,
  actor: MemberActor,
  { search, cursor }: ParsedInput<typeof listApartmentFeesEndpoint>,
): Promise<EndpointResult<typeof listApartmentFeesEndpoint>> {
  const query = selectFeeApartments(database, actor.associationId).where((builder) =>
    matchSearch(builder, ['apartmentNumber', 'streetAddress'], search),
  );
  const { items, nextCursor } = await fetchPage(query, {
    orderBy: ['normalisedNumber'],
    direction: 'asc',
    cursor,
  });
  return {
    items: items.map((apartment) => ({ ...apartment, latestRate: apartment.rates[0] ?? null })),
    nextCursor,
  };
}

export async function getApartmentFees(
  { database }: Dependencies,
  actor: MemberActor,
  apartmentId: string,
): Promise<EndpointResult<typeof getApartmentFeesEndpoint>> {
  const apartment = await getFeeApartment(database, actor, apartmentId);
  const firstUninvoicedMonth = computeFirstUninvoicedMonth(
    apartment.lastInvoicedMonth,
    actor.today,
  );
  const extras = await database
    .selectFrom('billingItems')
    .selectAll()
    .select(sql<boolean>`source is not null`.as('isComputed'))
    .where(isItemDue(sql<string>`greatest(start_month, ${firstUninvoicedMonth})`))
    .where('householdId', 'in', selectHouseholdsFrom(database, apartmentId, actor.today))
    .orderBy('description')
    .execute();
  return {
    apartmentNumber: apartment.apartmentNumber,
    rates: apartment.rates.slice(0, SHOWN_RATE_COUNT),
    extras,
    firstUninvoicedMonth,
  };
}
