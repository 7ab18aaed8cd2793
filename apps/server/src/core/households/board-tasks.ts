import { apartmentLink } from '@brf/contract/core/households';
import { hasAccess } from '@brf/contract/protocol/access';
import { addDays } from '@brf/contract/values/dates';
import type { SelectQueryBuilder } from 'kysely';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { createBoardTask, type BoardTask, type BoardTaskContext } from '../features/board-tasks.ts';
import { selectMemberCount } from './household.ts';
import { hasMovedOut } from './occupancy.ts';
import { householdsTranslations } from './translations.ts';

/** The household may have stayed without the app, which the board cannot record, so the task ends by itself. */
const ABANDONED_TASK_DURATION_MS = 30 * DAY_MS;

interface HouseholdSummary {
  apartmentId: string;
  apartmentNumber: string;
  sublessorId: string | null;
  endsOn: string | null;
}

function selectHouseholds(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'households' | 'apartments', HouseholdSummary> {
  return database
    .selectFrom('households')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select(['apartmentId', 'apartmentNumber', 'sublessorId', 'endsOn'])
    .where('households.associationId', '=', associationId)
    .where('isCancelled', '=', false);
}

async function listAbandonedHouseholdTasks(
  database: Database,
  { associationId, now }: BoardTaskContext,
): Promise<BoardTask[]> {
  const households = await selectHouseholds(database, associationId)
    .innerJoin('memberships as endedMemberships', 'endedMemberships.householdId', 'households.id')
    .select((builder) => builder.fn.max('endedMemberships.endedAt').as('waitingSince'))
    .where('endedMemberships.associationId', '=', associationId)
    .where('endedMemberships.endedAt', '>', addMilliseconds(now, -ABANDONED_TASK_DURATION_MS))
    .where('endsOn', 'is', null)
    .groupBy(['households.id', 'apartments.id'])
    .having(selectMemberCount(), '=', 0)
    .execute();
  return households.map(({ apartmentId, apartmentNumber, waitingSince }) =>
    createBoardTask({
      kind: 'household',
      getTitle: (language) => householdsTranslations[language].formatAbandonedTask(apartmentNumber),
      waitingSince,
      path: apartmentLink.buildPath({ apartmentId }),
    }),
  );
}

/** A takeover is dated by the buyer's first day, and a sublet by its last day. */
async function listHouseholdEndTasks(
  database: Database,
  { associationId, today }: BoardTaskContext,
): Promise<BoardTask[]> {
  const households = await selectHouseholds(database, associationId)
    .where('endsOn', '>', today)
    .whereRef('endsOn', '>', 'startsOn')
    .where((builder) => builder.not(hasMovedOut(builder.ref('households.sublessorId'), today)))
    .$narrowType<{ endsOn: string }>()
    .execute();
  return households.map(({ apartmentId, apartmentNumber, sublessorId, endsOn }) => {
    const isTakeover = sublessorId === null;
    const titleKey = isTakeover ? 'formatTakeoverTask' : 'formatSubletEndTask';
    return createBoardTask({
      kind: 'household',
      getTitle: (language) => householdsTranslations[language][titleKey](apartmentNumber),
      dueOn: isTakeover ? endsOn : addDays(endsOn, -1),
      path: apartmentLink.buildPath({ apartmentId }),
    });
  });
}

export async function listHouseholdsBoardTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  if (!hasAccess('manage_registers', context)) {
    return [];
  }
  return [
    ...(await listAbandonedHouseholdTasks(database, context)),
    ...(await listHouseholdEndTasks(database, context)),
  ];
}
