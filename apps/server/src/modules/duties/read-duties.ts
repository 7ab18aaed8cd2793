import { ApiError } from '@brf/contract/errors';
import type { Duty } from '@brf/contract/modules/duties';
import type { Page } from '@brf/contract/protocol/pagination';
import type { SelectQueryBuilder } from 'kysely';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import {
  deduplicateHandlers,
  selectHandlers,
  type CaseHandler,
} from '../../core/timelines/case-handlers.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

export function selectDuties(
  database: Database,
  day: AssociationDay,
): SelectQueryBuilder<DB, 'duties', Duty> {
  const responsible = selectHandlers(database, day, 'manage_facilities').as('responsible');
  return database
    .selectFrom('duties')
    .leftJoin(responsible, 'responsible.id', 'duties.responsibleId')
    .select([
      'duties.id',
      'title',
      'note',
      'intervalMonthCount',
      'hasFixedDate',
      'lastDoneOn',
      'dueOn',
      'version',
      'responsible.id as responsibleId',
      'responsible.name as responsibleName',
    ])
    .where('duties.associationId', '=', day.associationId);
}

export function listDuties(
  database: Database,
  actor: MemberActor,
  cursor: string | undefined,
): Promise<Page<Duty>> {
  return fetchPage(selectDuties(database, actor), {
    orderBy: ['dueOn', 'duties.id'],
    direction: 'asc',
    cursor,
  });
}

export function getDuty(database: Database, actor: MemberActor, dutyId: string): Promise<Duty> {
  return selectDuties(database, actor)
    .where('duties.id', '=', dutyId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { dutyId }));
}

export function lockDuty(
  transaction: Transaction,
  actor: MemberActor,
  dutyId: string,
): Promise<Duty> {
  return selectDuties(transaction, actor)
    .where('duties.id', '=', dutyId)
    .forUpdate('duties')
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { dutyId }));
}

export async function listDutyHandlers(
  database: Database,
  actor: MemberActor,
): Promise<CaseHandler[]> {
  const handlers = await selectHandlers(database, actor, 'manage_facilities')
    .orderBy('users.name')
    .orderBy('memberships.createdAt')
    .execute();
  return deduplicateHandlers(handlers);
}
