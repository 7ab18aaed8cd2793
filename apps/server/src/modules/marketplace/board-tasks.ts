import { saleDisputesLink } from '@brf/contract/modules/marketplace/sales';
import { hasAccess } from '@brf/contract/protocol/access';
import {
  summariseWaitingRecords,
  type BoardTask,
  type BoardTaskContext,
} from '../../core/features/board-tasks.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { involvesOfficer } from './sales/disputes.ts';
import { disputesTaskTitles } from './translations.ts';

/** Omits the disputes that the officer may not decide. */
export async function listMarketplaceBoardTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  if (!hasAccess('moderate_content', context)) {
    return [];
  }
  const disputes = database
    .selectFrom('sales')
    .select('disputedAt as waitingSince')
    .where('associationId', '=', context.associationId)
    .where('status', '=', 'disputed')
    .where((builder) => builder.not(involvesOfficer(context)));
  return summariseWaitingRecords(database, disputes, {
    kind: 'moderation',
    getTitle: (language) => disputesTaskTitles[language],
    path: saleDisputesLink.buildPath({}),
  });
}
