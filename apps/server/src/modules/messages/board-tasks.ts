import { messageQueueLink } from '@brf/contract/modules/messages';
import { hasAccess } from '@brf/contract/protocol/access';
import {
  summariseWaitingRecords,
  type BoardTask,
  type BoardTaskContext,
} from '../../core/features/board-tasks.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { selectMessageThreads } from './read-threads.ts';
import { messagesTranslations } from './translations.ts';

/** A thread that is assigned to someone else waits for that person. */
export async function listMessagesBoardTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  if (!hasAccess('handle_messages', context)) {
    return [];
  }
  const waitingThreads = selectMessageThreads(database, context)
    .where((builder) => builder.and({ isBoardView: true, status: 'open', isWaitingForBoard: true }))
    .where((builder) =>
      builder('assigneeUserId', 'is', null).or('assigneeUserId', '=', context.userId),
    );
  return summariseWaitingRecords(database, waitingThreads, {
    kind: 'message',
    getTitle: (language) => messagesTranslations[language].waitingTask,
    path: messageQueueLink.buildPath({}),
  });
}
