import { ApiError } from '@brf/contract/errors';
import type { OwnVisit, RoundVisit } from '@brf/contract/modules/inspections';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { hasAccessOn } from '../../core/households/occupancy.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import { publishChangeToAudiences } from '../../infrastructure/realtime/publish.ts';
import { lockRound } from './rounds.ts';

/** A visit, with the answer that counts for it now. */
export interface VisitRow extends Known<RoundVisit>, Known<OwnVisit> {
  associationId: string;
  roundId: string;
  windowId: string;
  apartmentId: string;
  nationalApartmentNumber: string;
  floor: number | null;
  resultHouseholdId: string | null;
  isResultSent: boolean;
  isInspected: boolean;
  isMissed: boolean;
  isInRevisit: boolean;
  /** Null until the household has been asked. */
  requestId: string | null;
  notifiedOn: string | null;
  isReminded: boolean;
  /** Sorts the visits of an entrance from the top floor down. */
  walkingKey: string;
}

export type VisitQuery = SelectQueryBuilder<{ visits: VisitRow }, 'visits', VisitRow>;

export const WALKING_ORDER = ['date', 'startTime', 'streetAddress', 'walkingKey', 'id'] as const;

/**
 * The one place that decides whose answer counts. It derives the household from the dates on every
 * read, so a move or a sublet ends a consent without waiting for a job.
 */
export function selectVisits(
  database: Database,
  { associationId, today }: AssociationDay,
): VisitQuery {
  const visits = sql<VisitRow>`(
    select
      visit.id, visit.association_id, visit.round_id, visit.window_id, visit.apartment_id,
      visit.result, visit.result_on, visit.result_household_id, visit.is_result_sent,
      visit.remark, visit.fault_id,
      (select json_build_object('id', id, 'width', width, 'height', height) from files where id = visit.photo_id) as photo,
      round.title, round.instructions, round.status as round_status,
      period.date, period.start_time, period.end_time,
      apartment.apartment_number, apartment.national_apartment_number, apartment.street_address, apartment.floor,
      ${selectWalkingKey()} as walking_key,
      household.id as household_id, household.has_usable_lock is true as has_usable_lock,
      request.id as request_id, request.notified_on, request.is_reminded is true as is_reminded,
      case when request.answer <> 'phone_unlock' or household.has_usable_lock then request.answer end as answer,
      coalesce(request.note, '') as note,
      request.is_recorded_by_board is true as is_recorded_by_board,
      request.membership_id is not null as has_answered_in_app,
      state.is_inspected,
      state.is_expected and not state.is_inspected as can_answer,
      not state.is_inspected and round.status <> 'cancelled' and (
        not state.is_expected or visit.result is not null or (request.answer = 'unavailable') is true
      ) as is_missed,
      exists (
        select from inspection_rounds revisit
        join inspection_visits later_visit on later_visit.round_id = revisit.id
        where revisit.previous_round_id = round.id and revisit.status <> 'cancelled'
          and later_visit.apartment_id = visit.apartment_id
      ) as is_in_revisit
    from inspection_visits visit
    join inspection_rounds round on round.id = visit.round_id
    join inspection_windows period on period.id = visit.window_id
    join apartments apartment on apartment.id = visit.apartment_id
    cross join lateral (
      select (visit.result in ('done', 'remark')) is true as is_inspected,
        round.status = 'open' and period.date >= ${today} as is_expected
    ) state
    left join lateral ${selectOccupant(sql.ref('visit.apartmentId'), sql.ref('period.date'))} household on true
    left join inspection_requests request on request.visit_id = visit.id and request.household_id = household.id
    where visit.association_id = ${associationId} and round.association_id = ${associationId}
  )`;
  return database.withTables<{ visits: VisitRow }>().selectFrom(visits.as('visits')).selectAll();
}

/** Without a floor in the register, the national number gives it: 1001 is on the ground floor. */
function selectWalkingKey(): RawBuilder<string> {
  return sql`(
    lpad((500 - coalesce(
      apartment.floor, substring(apartment.national_apartment_number from '^[0-9]{2}')::integer - 10, 0
    ))::text, 4, '0') || lpad(apartment.national_apartment_number, 4, '0') || lpad(apartment.normalised_number, 20, '0')
  )`;
}

/** The subtenant if the whole apartment is sublet on `date`, and otherwise the owner's household. */
function selectOccupant(
  apartmentId: Expression<string>,
  date: Expression<string>,
): RawBuilder<unknown> {
  return sql`(
    select households.id,
      'locks' = any(associations.enabled_modules)
        and exists (select from locks where locks.apartment_id = households.apartment_id)
        and exists (select from approved_devices where household_id = households.id) as has_usable_lock
    from households
    join associations on associations.id = households.association_id
    left join sublets on sublets.household_id = households.id
    where households.apartment_id = ${apartmentId} and ${hasAccessOn(date)}
      and (households.sublessor_id is null or sublets.is_whole_apartment)
    order by households.sublessor_id nulls last
    limit 1
  )`;
}

export function sortInWalkingOrder(query: VisitQuery): VisitQuery {
  return WALKING_ORDER.reduce((sortedQuery, column) => sortedQuery.orderBy(column), query);
}

export function getVisit(query: VisitQuery, visitId: string): Promise<VisitRow> {
  return query
    .where('id', '=', visitId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { visitId }));
}

/** Locks the visit's round, and then reads the visit. */
export async function lockVisit(
  transaction: Transaction,
  query: VisitQuery,
  visitId: string,
): Promise<VisitRow> {
  const visit = await getVisit(query, visitId);
  await lockRound(transaction, visit.associationId, visit.roundId);
  return getVisit(query, visitId);
}

export function publishVisitChange(transaction: Transaction, visit: VisitRow): Promise<void> {
  const householdIds = [visit.householdId, visit.resultHouseholdId].filter((id) => id !== null);
  return publishChangeToAudiences(
    transaction,
    [
      { staffOfAssociationId: visit.associationId },
      ...householdIds.map((householdId) => ({ householdId })),
    ],
    { topic: 'inspections', recordId: visit.id },
  );
}

export async function saveVisitFault(
  transaction: Transaction,
  visit: VisitRow,
  faultId: string,
): Promise<void> {
  await transaction
    .updateTable('inspectionVisits')
    .set({ faultId })
    .where('id', '=', visit.id)
    .execute();
  await publishVisitChange(transaction, visit);
}
