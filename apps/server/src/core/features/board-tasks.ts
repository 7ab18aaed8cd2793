import type { TaskKind } from '@brf/contract/core/tasks';
import type { LinkPath } from '@brf/contract/protocol/links';
import type { Language } from '@brf/contract/values/fields';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

/** The officer whose tasks are listed. It has no session, so a job can create it. Pass it to `hasAccess`. */
export type BoardTaskContext = Omit<MemberActor, 'sessionId' | 'language'> & { now: Date };

export interface BoardTask {
  kind: TaskKind;
  /** For the Board tab and the weekly e-mail, which add the count, the amount and the dates. */
  getTitle: (language: Language) => string;
  /** Null if the task is one record, which the title names. */
  count: number | null;
  amountOre: number | null;
  /** When the oldest record started to wait. */
  waitingSince: Date | null;
  /** A task with a date is listed under "Coming up" until that date has passed. */
  dueOn: string | null;
  isUrgent: boolean;
  path: LinkPath;
}

type TaskFields = Pick<BoardTask, 'kind' | 'getTitle' | 'path'> & Partial<BoardTask>;

export function createBoardTask(fields: TaskFields): BoardTask {
  return {
    count: null,
    amountOre: null,
    waitingSince: null,
    dueOn: null,
    isUrgent: false,
    ...fields,
  };
}

/** Returns one task that counts the rows of `query`, or no task if it has none. */
export async function summariseWaitingRecords(
  database: Database,
  query: Expression<{ waitingSince: Date | null }>,
  fields: TaskFields,
): Promise<BoardTask[]> {
  const { rows } = await sql<Pick<BoardTask, 'count' | 'waitingSince'>>`
    select count(*) as count, min(waiting_since) as waiting_since
    from ${query} as records
    having count(*) > 0
  `.execute(database);
  return rows.map((row) => createBoardTask({ ...fields, ...row }));
}
