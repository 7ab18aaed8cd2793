import { blockMemberWrites } from '../../core/accounts/member-writes.ts';
import { selectLocalDate } from '../../core/associations/local-date.ts';
import { lockApartments } from '../../core/households/apartments/save-apartments.ts';
import {
  markMoveOutCompleted,
  type EndedHousehold,
} from '../../core/households/household-succession.ts';
import { getHousehold } from '../../core/households/household.ts';
import { markSubletEnded, selectOpenSublets } from '../../core/households/sublets.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { processSequentially } from '../../infrastructure/jobs/process-sequentially.ts';
import { publishChange, publishDisconnect } from '../../infrastructure/realtime/publish.ts';
import { features } from '../features.ts';
import { endMembership } from '../memberships/end-membership.ts';

/** Ends everything that depends on the household, including its sublets and memberships. */
export async function endHousehold(
  transaction: Transaction,
  dependencies: Dependencies,
  household: EndedHousehold,
): Promise<void> {
  const sublets = await selectOpenSublets(transaction, household.associationId)
    .where('sublessorId', '=', household.id)
    .execute();
  for (const sublet of sublets) {
    await endHousehold(
      transaction,
      dependencies,
      await markSubletEnded(transaction, sublet, household.today),
    );
  }
  for (const feature of features) {
    await feature.endHousehold?.(transaction, dependencies, household);
  }
  const { members } = await getHousehold(transaction, dependencies.clock.now(), household.id);
  // If the household has all the admins, the first one to end keeps the role: the newest member.
  for (const member of members.toReversed()) {
    await endMembership(transaction, dependencies, member.id);
  }
}

/** Does nothing unless the household's move-out is due and pending. The caller has locked the apartments. */
export async function completeMoveOut(
  transaction: Transaction,
  dependencies: Dependencies,
  householdId: string,
  today: string,
): Promise<void> {
  const household = await markMoveOutCompleted(transaction, householdId, today);
  if (household === undefined) {
    return;
  }
  const { associationId, successorId } = household;
  await endHousehold(transaction, dependencies, household);

  const buyers = await transaction
    .selectFrom('memberships')
    .select('userId')
    .where('householdId', '=', successorId)
    .execute();
  for (const buyer of buyers) {
    await publishDisconnect(transaction, buyer);
  }
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'apartments' });
}

/** Runs `completeMoveOut` for every due household. Access ends by date, also without this job. */
export async function completeDueMoveOuts(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const localDate = selectLocalDate(clock.now());
  const households = await database
    .selectFrom('households')
    .innerJoin('associations', 'associations.id', 'households.associationId')
    .select(['households.id', 'associationId', localDate.as('today')])
    .where('isMoveOutPending', 'is', true)
    .where('endsOn', '<=', localDate)
    .execute();
  await processSequentially(households, ({ id, associationId, today }) =>
    database.transaction().execute(async (transaction) => {
      await blockMemberWrites(transaction, associationId);
      await lockApartments(transaction, associationId);
      await completeMoveOut(transaction, dependencies, id, today);
    }),
  );
}
