import { ApiError } from '@brf/contract/errors';
import type {
  listRoundVisitsEndpoint,
  Round,
  VisitFilter,
  WindowFields,
} from '@brf/contract/modules/inspections';
import { hasAccess } from '@brf/contract/protocol/access';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { selectWaitingLetters } from '../../core/delivery/print-queue.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { matchAnyId } from '../../infrastructure/database/match-any-id.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { RoundRow } from './rounds.ts';
import { selectVisits, WALKING_ORDER, type VisitRow } from './visits.ts';

type RoundSummary = RoundRow & { isRevisit: boolean; firstDate: string; lastDate: string };

export function selectRounds(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'inspectionRounds', RoundSummary> {
  return database
    .selectFrom('inspectionRounds')
    .selectAll()
    .select([
      sql<boolean>`previous_round_id is not null`.as('isRevisit'),
      sql<string>`(select min(date) from inspection_windows where round_id = inspection_rounds.id)`.as(
        'firstDate',
      ),
      sql<string>`(select max(date) from inspection_windows where round_id = inspection_rounds.id)`.as(
        'lastDate',
      ),
    ])
    .where('associationId', '=', associationId);
}

export function listRounds(
  database: Database,
  actor: MemberActor,
  cursor: string | undefined,
): Promise<Page<RoundSummary>> {
  return fetchPage(selectRounds(database, actor.associationId), {
    orderBy: ['createdAt', 'id'],
    direction: 'desc',
    cursor,
  });
}

export function getRoundSummary(
  database: Database,
  associationId: string,
  roundId: string,
): Promise<RoundSummary> {
  return selectRounds(database, associationId)
    .where('id', '=', roundId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { roundId }));
}

export type WindowRow = WindowFields & { id: string; streetAddress: string };

/** In walking order. */
export function listWindows(database: Database, roundId: string): Promise<WindowRow[]> {
  return database
    .selectFrom('inspectionWindows')
    .innerJoin('entrances', 'entrances.id', 'inspectionWindows.entranceId')
    .select(['inspectionWindows.id', 'entranceId', 'streetAddress', 'date', 'startTime', 'endTime'])
    .where('roundId', '=', roundId)
    .orderBy('date')
    .orderBy('startTime')
    .orderBy('streetAddress')
    .execute();
}

async function countRoundLetters(
  database: Database,
  actor: MemberActor,
  sourceIds: string[],
): Promise<number> {
  if (!hasAccess('manage_content', actor)) {
    return 0;
  }
  const { letterCount } = await selectWaitingLetters(database, actor, {})
    .select(({ fn }) => fn.countAll<number>().as('letterCount'))
    .where('sourceId', '=', matchAnyId(sourceIds))
    .executeTakeFirstOrThrow();
  return letterCount;
}

export async function getRound(
  database: Database,
  actor: MemberActor,
  roundId: string,
): Promise<Known<Round>> {
  const round = await getRoundSummary(database, actor.associationId, roundId);
  const windows = await listWindows(database, roundId);
  const visits = await selectVisits(database, actor)
    .clearSelect()
    .select([
      'id',
      'windowId',
      'requestId',
      'answer',
      'result',
      'isInspected',
      'isMissed',
      'isInRevisit',
    ])
    .where('roundId', '=', roundId)
    .execute();
  const missedVisits = Map.groupBy(
    visits.filter(({ isMissed, isInRevisit }) => isMissed && !isInRevisit),
    ({ windowId }) => windowId,
  );
  const sourceIds = visits.flatMap(({ id, requestId }) => [id, requestId ?? id]);
  return {
    ...round,
    windows: windows.map((window) => ({
      ...window,
      missedCount: missedVisits.get(window.id)?.length ?? 0,
    })),
    visitCount: visits.length,
    answeredCount: visits.filter(({ answer }) => answer !== null).length,
    inspectedCount: visits.filter(({ isInspected }) => isInspected).length,
    remarkCount: visits.filter(({ result }) => result === 'remark').length,
    waitingLetterCount: await countRoundLetters(database, actor, sourceIds),
  };
}

const VISIT_CONDITIONS: Record<VisitFilter, RawBuilder<boolean>> = {
  all: sql`true`,
  unanswered: sql`answer is null and not is_inspected`,
  service_key: sql`answer = 'service_key'`,
  remark: sql`result = 'remark'`,
  missed: sql`is_missed`,
};

export async function listRoundVisits(
  database: Database,
  actor: MemberActor,
  { roundId, filter, cursor }: ParsedInput<typeof listRoundVisitsEndpoint>,
): Promise<Page<VisitRow>> {
  await getRoundSummary(database, actor.associationId, roundId);
  const query = selectVisits(database, actor)
    .where('roundId', '=', roundId)
    .where(VISIT_CONDITIONS[filter]);
  return fetchPage(query, { orderBy: WALKING_ORDER, direction: 'asc', cursor });
}
