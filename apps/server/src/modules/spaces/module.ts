import { getAssociationDate } from '../../core/associations/read-association.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { endHouseholdSpaces } from './edit-contracts.ts';
import { registerSpacesJobs } from './jobs.ts';
import { closeOffers, selectOffers } from './offers.ts';
import { registerSpacesRoutes } from './routes.ts';
import { listSpacesBoardTasks, listSpacesHomeTasks } from './tasks.ts';

/** Nobody can answer an offer while the module is disabled. The contracts and their billing continue. */
async function withdrawAllOffers(
  transaction: Transaction,
  dependencies: Dependencies,
  associationId: string,
): Promise<void> {
  await lockLedger(transaction, associationId);
  const today = await getAssociationDate(transaction, dependencies.clock, associationId);
  const offers = await selectOffers(transaction, { associationId, today })
    .where('status', '=', 'pending')
    .execute();
  await closeOffers(transaction, dependencies, offers, 'withdrawn');
}

export const spacesModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerSpacesRoutes,
  registerJobs: registerSpacesJobs,
  listCalendarEntries: null,
  listHomeTasks: listSpacesHomeTasks,
  listPendingRecords: null,
  listBoardTasks: listSpacesBoardTasks,
  endHousehold: endHouseholdSpaces,
  endMembership: null,
  disableModule: withdrawAllOffers,
  personalDataRules: {
    selectExportedRows: (database, user) => ({
      spaceContracts: database
        .selectFrom('spaceContracts')
        .select(['id', 'spaceId', 'startsOn', 'endsOn'])
        .where('householdId', 'in', user.householdIds),
      spaceQueueEntries: database
        .selectFrom('spaceQueueEntries')
        .select(['type', 'joinedOn'])
        .where('householdId', 'in', user.householdIds),
    }),
    eraseRows: null,
    erasedTopics: [],
    deleteExpiredRows: null,
  },
};
