import { OPEN_SERVICE_STATUSES } from '@brf/contract/modules/service-orders';
import type { Selectable } from 'kysely';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import { getLocalDate } from '../../../infrastructure/calendar.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import { notifyResident } from '../notifications.ts';
import { cancelLockedOrder } from '../order-status.ts';
import {
  canResidentCancel,
  publishServiceOrderChange,
  selectServiceOrders,
  type ServiceOrderRow,
} from '../orders.ts';
import { enqueueSupplierMessage } from '../supplier/supplier-messages.ts';

type SeriesInitiator = 'resident' | 'supplier' | 'association';

export type SeriesRow = Selectable<DB['serviceSeries']>;

/** Returns undefined for a single order, and for a series that has ended. */
export function findSeries(
  database: Database,
  visit: ServiceOrderRow,
): Promise<SeriesRow | undefined> {
  return database
    .selectFrom('serviceSeries')
    .selectAll()
    .where('firstOrderId', '=', visit.firstOrderId)
    .executeTakeFirst();
}

/** Stops further visits and keeps those that are ordered. Notifies each party except `initiator`. It is idempotent. */
export async function endSeries(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  visit: ServiceOrderRow,
  initiator: SeriesInitiator,
): Promise<void> {
  const series = await transaction
    .deleteFrom('serviceSeries')
    .where('firstOrderId', '=', visit.firstOrderId)
    .returning('firstOrderId')
    .executeTakeFirst();
  if (series === undefined) {
    return;
  }
  if (initiator !== 'supplier') {
    const firstOrder = { id: series.firstOrderId, supplierId: visit.supplierId };
    await enqueueSupplierMessage(transaction, dependencies, firstOrder, null, 'seriesEnded');
  }
  if (initiator !== 'resident') {
    await notifyResident(transaction, dependencies, visit, 'seriesEnded');
  }
  await publishServiceOrderChange(transaction, visit);
}

/** Also cancels the visits that the resident can cancel. The others may have taken place, so the supplier can still invoice them. */
export async function cancelSeries(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  visit: ServiceOrderRow,
  initiator: SeriesInitiator,
): Promise<void> {
  const today = getLocalDate(dependencies.clock.now(), visit.timeZone);
  const openVisits = await selectServiceOrders(transaction)
    .where('firstOrderId', '=', visit.firstOrderId)
    .where('status', 'in', OPEN_SERVICE_STATUSES)
    .execute();
  for (const openVisit of openVisits.filter((order) => canResidentCancel(order, today))) {
    await cancelLockedOrder(transaction, dependencies, openVisit, 'series_ended');
  }
  await endSeries(transaction, dependencies, visit, initiator);
}
