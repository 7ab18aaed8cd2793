import type { DeliveryReport } from '@brf/contract/core/delivery';
import { sql } from 'kysely';
import type { DatabaseDependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type {
  DeliveryChannel,
  DeliveryStatus,
  LetterReason,
} from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { hasMovedOut } from '../households/occupancy.ts';
import { loadContactIndex, planDeliveries, type AddressedNotice } from './plan-deliveries.ts';

interface DeliveryState {
  householdId: string;
  channel: DeliveryChannel;
  status: DeliveryStatus;
  letterReason: LetterReason | null;
  hasMovedOut: boolean;
}

/** From the least advanced, except that the app is named before another channel that also arrived. */
const OUTCOMES = [
  'letterWaiting',
  'mailPending',
  'app',
  'mailSent',
  'letterDelivered',
  'movedOut',
] as const;
type Outcome = (typeof OUTCOMES)[number];

function getOutcome(delivery: DeliveryState): Outcome {
  const isPending = delivery.status === 'pending';
  switch (delivery.channel) {
    case 'app':
      return 'app';
    case 'mail':
      return isPending ? 'mailPending' : 'mailSent';
    case 'letter':
      if (!isPending) {
        return 'letterDelivered';
      }
      return delivery.hasMovedOut ? 'movedOut' : 'letterWaiting';
  }
}

function countHouseholds(
  deliveries: DeliveryState[],
  openedHouseholdIds: Set<string | null>,
): DeliveryReport {
  const deliveriesByHouseholdId = Map.groupBy(deliveries, ({ householdId }) => householdId);
  const households = [...deliveriesByHouseholdId].map(([householdId, group]) => ({
    outcome: OUTCOMES.find((outcome) => group.map(getOutcome).includes(outcome)),
    hasOpened: openedHouseholdIds.has(householdId),
    hasRefusedMail: group.some(({ letterReason }) => letterReason === 'mail_refused'),
  }));
  const listHouseholds = (outcome: Outcome): typeof households =>
    households.filter((household) => household.outcome === outcome);

  return {
    householdCount: households.length,
    appCount: listHouseholds('app').length,
    mailSentCount: listHouseholds('mailSent').length,
    mailPendingCount: listHouseholds('mailPending').length,
    letterWaitingCount: listHouseholds('letterWaiting').length,
    letterDeliveredCount: listHouseholds('letterDelivered').length,
    movedOutCount: listHouseholds('movedOut').length,
    openedCount: listHouseholds('app').filter(({ hasOpened }) => hasOpened).length,
    mailRefusedCount: listHouseholds('letterWaiting').filter(({ hasRefusedMail }) => hasRefusedMail)
      .length,
  };
}

/** Returns the report that `deliverNotices` would start with, without sending anything. */
export async function previewDelivery(
  { database, clock }: DatabaseDependencies,
  notice: AddressedNotice,
): Promise<DeliveryReport> {
  const contactIndex = await loadContactIndex(database, clock.now(), [notice]);
  const deliveries = planDeliveries(contactIndex, notice);
  return countHouseholds(
    deliveries.map((delivery) => ({ ...delivery, status: 'pending', hasMovedOut: false })),
    new Set(),
  );
}

/** Counts what is recorded for the source. The caller has checked the actor's access to it. */
export async function getDeliveryReport(
  database: Database,
  { associationId, today }: MemberActor,
  sourceId: string,
): Promise<DeliveryReport> {
  const deliveries = await database
    .selectFrom('deliveries')
    .select(['householdId', 'channel', 'status', 'letterReason'])
    .select(hasMovedOut(sql.ref('deliveries.householdId'), today).as('hasMovedOut'))
    .where((builder) => builder.and({ associationId, sourceId }))
    .where('status', '<>', 'refused')
    .execute();
  const readers = await database
    .selectFrom('notifications')
    .innerJoin('memberships', 'memberships.id', 'notifications.membershipId')
    .select('householdId')
    .where('sourceId', '=', sourceId)
    .where('isOpened', '=', true)
    .execute();
  return countHouseholds(deliveries, new Set(readers.map(({ householdId }) => householdId)));
}
