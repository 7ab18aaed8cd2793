import type { NotNull } from 'kysely';
import { selectLocalDate } from '../../core/accounts/active-memberships.ts';
import { getHousehold } from '../../core/households/household.ts';
import { lockApartments } from '../../core/households/save-apartments.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishChange, publishDisconnect } from '../../infrastructure/realtime/publish.ts';
import { cancelHouseholdBookings } from '../../modules/bookings/cancel-booking.ts';
import { transferFees } from '../../modules/fees/end-household.ts';
import { revokeActivationCode } from '../../modules/locks/revoke-door-access.ts';
import { endMemberships } from '../memberships/end-membership.ts';

/** Ends the household's memberships, and revokes its invites and its door activation code. */
export async function closeHousehold(
  transaction: Transaction,
  dependencies: Dependencies,
  householdId: string,
): Promise<void> {
  const now = dependencies.clock.now();
  await transaction
    .updateTable('invites')
    .set({ revokedAt: now })
    .where('householdId', '=', householdId)
    .where('usedAt', 'is', null)
    .execute();
  const { members } = await getHousehold(transaction, now, householdId);
  await endMemberships(
    transaction,
    dependencies,
    members.map(({ id }) => id),
  );
  await revokeActivationCode(transaction, householdId);
}

/** Does nothing unless the household's move-out is due and pending. The caller has locked the apartments. */
export async function completeMoveOut(
  transaction: Transaction,
  dependencies: Dependencies,
  householdId: string,
  today: string,
): Promise<void> {
  const household = await transaction
    .updateTable('households')
    .set({ isMoveOutPending: false })
    .where('id', '=', householdId)
    .where('isMoveOutPending', '=', true)
    .where('endsOn', '<=', today)
    .returning(['associationId', 'apartmentId', 'endsOn'])
    .$narrowType<{ endsOn: NotNull }>()
    .executeTakeFirst();
  if (household === undefined) {
    return;
  }
  const { associationId, apartmentId, endsOn } = household;
  const nextHousehold = await transaction
    .selectFrom('households')
    .select('id')
    .where('apartmentId', '=', apartmentId)
    .where('endsOn', 'is', null)
    .executeTakeFirstOrThrow();

  await transferFees(transaction, dependencies, {
    associationId,
    today,
    fromHouseholdId: householdId,
    toHouseholdId: nextHousehold.id,
    firstDate: endsOn,
  });
  await cancelHouseholdBookings(transaction, dependencies, householdId);
  await closeHousehold(transaction, dependencies, householdId);

  const buyers = await transaction
    .selectFrom('memberships')
    .select('userId')
    .where('householdId', '=', nextHousehold.id)
    .execute();
  for (const buyer of buyers) {
    await publishDisconnect(transaction, buyer);
  }
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'apartments' });
}

/** Access ends by date, without this job. The job does the rest. */
export async function completeDueMoveOuts(dependencies: Dependencies): Promise<void> {
  const { database, clock, logger } = dependencies;
  const localDate = selectLocalDate(clock.now());
  const households = await database
    .selectFrom('households')
    .innerJoin('associations', 'associations.id', 'households.associationId')
    .select(['households.id', 'associationId', localDate.as('today')])
    .where('isMoveOutPending', 'is', true)
    .where('endsOn', '<=', localDate)
    .execute();
  for (const { id, associationId, today } of households) {
    try {
      await database.transaction().execute(async (transaction) => {
        await lockApartments(transaction, associationId);
        await completeMoveOut(transaction, dependencies, id, today);
      });
    } catch (error) {
      // One failure must not block the other households. The next run tries again.
      logger.error({ err: error, householdId: id }, 'Move-out failed');
    }
  }
}
