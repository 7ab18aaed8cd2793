import { printQueueLink } from '@brf/contract/core/delivery';
import { hasAccess } from '@brf/contract/protocol/access';
import type { Database } from '../../infrastructure/database/database.ts';
import { createBoardTask, type BoardTask, type BoardTaskContext } from '../features/board-tasks.ts';
import { countWaitingLetters } from './print-queue.ts';
import { deliveryTranslations } from './translations.ts';

export async function listLetterTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  if (!hasAccess('manage_content', context)) {
    return [];
  }
  const { letterCount, waitingSince } = await countWaitingLetters(database, context);
  const task = createBoardTask({
    kind: 'letter',
    getTitle: (language) => deliveryTranslations[language].waitingLetters,
    count: letterCount,
    waitingSince,
    path: printQueueLink.buildPath({}),
  });
  return letterCount === 0 ? [] : [task];
}
