import { getTargetState, type CommandResult, type LockAction } from '@brf/contract/modules/locks';
import type { Expression, SqlBool } from 'kysely';
import type { Database } from '../../../infrastructure/database/database.ts';
import { selectCommandResult } from './lock-events.ts';

export interface LockState {
  state: 'locked' | 'unlocked' | 'unknown';
  confirmedAt: Date | null;
  latestResult: CommandResult | null;
}

export interface LockWithState extends LockState {
  id: string;
  name: string;
  connectionId: string | null;
  hasKeypad: boolean;
  batteryPercent: number | null;
}

interface StateSources {
  action: LockAction | null;
  latestResult: CommandResult | null;
  commandedAt: Date | null;
  confirmedAt: Date | null;
  isReportedLocked: boolean | null;
  stateReportedAt: Date | null;
}

/** The later of the household's latest command and the vendor's latest report determines the state. */
function getLockState(sources: StateSources): LockState {
  const { action, latestResult, commandedAt, confirmedAt, stateReportedAt } = sources;
  const isReportLater =
    stateReportedAt !== null && (commandedAt === null || stateReportedAt > commandedAt);
  if (isReportLater && latestResult !== 'pending') {
    const state = sources.isReportedLocked === true ? 'locked' : 'unlocked';
    return { state, confirmedAt: stateReportedAt, latestResult: null };
  }
  const state = action !== null && latestResult === 'ok' ? getTargetState(action) : 'unknown';
  return { state, confirmedAt, latestResult };
}

/** Returns the `locks` rows that match `condition`, in the state that `householdId` sees. */
export async function listLocksWithState(
  database: Database,
  now: Date,
  householdId: string,
  condition: Expression<SqlBool>,
): Promise<LockWithState[]> {
  const latestCommands = database
    .selectFrom('lockEvents')
    .distinctOn('lockId')
    .select(['lockId', 'action', 'createdAt', selectCommandResult(now).as('result')])
    .where('householdId', '=', householdId)
    .where('method', 'is', null)
    .orderBy('lockId')
    .orderBy('createdAt', 'desc');
  const locks = await database
    .selectFrom('locks')
    .leftJoin(latestCommands.as('latest'), 'latest.lockId', 'locks.id')
    .leftJoin(
      latestCommands.where('result', '=', 'ok').as('confirmed'),
      'confirmed.lockId',
      'locks.id',
    )
    .select([
      'id',
      'name',
      'connectionId',
      'hasKeypad',
      'batteryPercent',
      'isReportedLocked',
      'stateReportedAt',
      'latest.action',
      'latest.result as latestResult',
      'latest.createdAt as commandedAt',
      'confirmed.createdAt as confirmedAt',
    ])
    .where(condition)
    .orderBy('name')
    .orderBy('id')
    .execute();
  return locks.map((lock) => ({ ...lock, ...getLockState(lock) }));
}
