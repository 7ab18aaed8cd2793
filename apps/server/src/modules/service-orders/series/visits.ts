import { randomUUID } from 'node:crypto';
import { addDays } from '@brf/contract/values/dates';
import { selectActiveMemberships } from '../../../core/accounts/active-memberships.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { getInstant, getLocalDate } from '../../../infrastructure/calendar.ts';
import type { Clock } from '../../../infrastructure/clock.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { processSequentially } from '../../../infrastructure/jobs/process-sequentially.ts';
import { getRequiredPrice, repriceOrder } from '../billing/pricing.ts';
import { notifyResident } from '../notifications.ts';
import { lockServiceOrder, publishServiceOrderChange, type ServiceOrderRow } from '../orders.ts';
import { enqueueSupplierMessage } from '../supplier/supplier-messages.ts';
import { endSeries, findSeries, type SeriesRow } from './series.ts';

const VISIT_LEAD_DAYS = 14;

/** Visits up to this date have an order. */
function getPlanningHorizon(clock: Clock): string {
  return addDays(getLocalDate(clock.now(), 'UTC'), VISIT_LEAD_DAYS);
}

/** The resident must live in the apartment on `date`, and the association must still offer the supplier. */
async function canOrderVisit(
  transaction: Transaction,
  firstOrder: ServiceOrderRow,
  date: string,
): Promise<boolean> {
  const visitTime = getInstant(date, '12:00', firstOrder.timeZone);
  const membership = await transaction
    .selectFrom(selectActiveMemberships(transaction, visitTime))
    .innerJoin(
      'associationSuppliers',
      'associationSuppliers.associationId',
      'activeMemberships.associationId',
    )
    .select('enabledModules')
    .where('membershipId', '=', firstOrder.membershipId)
    .where('householdId', '=', firstOrder.householdId)
    .where('supplierId', '=', firstOrder.supplierId)
    .executeTakeFirst();
  return membership?.enabledModules.includes('service-orders') ?? false;
}

async function insertVisit(
  transaction: Transaction,
  dependencies: Dependencies,
  firstOrder: ServiceOrderRow,
  { nextVisitDate: date, acceptedPayOre }: SeriesRow,
): Promise<void> {
  const id = randomUUID();
  const { payOre, ...amounts } = await repriceOrder(transaction, dependencies, firstOrder, date);
  const status = payOre > acceptedPayOre ? 'quoted' : 'accepted';
  await transaction
    .insertInto('serviceOrders')
    .values({
      ...amounts,
      id,
      status,
      associationId: firstOrder.associationId,
      membershipId: firstOrder.membershipId,
      householdId: firstOrder.householdId,
      supplierId: firstOrder.supplierId,
      serviceName: firstOrder.serviceName,
      labourPercent: firstOrder.labourPercent,
      deductionType: firstOrder.deductionType,
      description: firstOrder.description,
      personalIdHash: firstOrder.personalIdHash,
      isOwnershipConfirmed: firstOrder.isOwnershipConfirmed,
      intervalWeeks: firstOrder.intervalWeeks,
      firstOrderId: firstOrder.id,
      preferredDate: date,
      deductionDate: date,
      isSent: true,
      createdAt: dependencies.clock.now(),
    })
    .execute();
  const visit = { ...firstOrder, id, preferredDate: date };
  if (status === 'accepted') {
    await enqueueSupplierMessage(transaction, dependencies, visit, status);
  } else {
    await notifyResident(transaction, dependencies, visit, 'priceChanged');
  }
  await publishServiceOrderChange(transaction, firstOrder);
}

async function orderDueVisits(
  transaction: Transaction,
  dependencies: Dependencies,
  firstOrder: ServiceOrderRow,
): Promise<void> {
  const today = getLocalDate(dependencies.clock.now(), firstOrder.timeZone);
  let series = await findSeries(transaction, firstOrder);
  while (series !== undefined && series.nextVisitDate <= getPlanningHorizon(dependencies.clock)) {
    if (!(await canOrderVisit(transaction, firstOrder, series.nextVisitDate))) {
      await endSeries(transaction, dependencies, firstOrder, 'association');
      return;
    }
    if (series.nextVisitDate >= today) {
      await insertVisit(transaction, dependencies, firstOrder, series);
    }
    series = await transaction
      .updateTable('serviceSeries')
      .set({ nextVisitDate: addDays(series.nextVisitDate, series.intervalDays) })
      .where('firstOrderId', '=', firstOrder.id)
      .returningAll()
      .executeTakeFirst();
  }
}

/** Has no effect on a single order. */
export async function startSeries(
  transaction: Transaction,
  dependencies: Dependencies,
  order: ServiceOrderRow,
): Promise<void> {
  if (order.intervalWeeks === null) {
    return;
  }
  const intervalDays = order.intervalWeeks * 7;
  await transaction
    .insertInto('serviceSeries')
    .values({
      firstOrderId: order.id,
      associationId: order.associationId,
      intervalDays,
      nextVisitDate: addDays(order.preferredDate, intervalDays),
      acceptedPayOre: getRequiredPrice(order).payOre,
    })
    .execute();
  await orderDueVisits(transaction, dependencies, order);
}

export async function orderAllDueVisits(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const firstOrders = await database
    .selectFrom('serviceSeries')
    .innerJoin('serviceOrders', 'serviceOrders.id', 'serviceSeries.firstOrderId')
    .select(['id', 'supplierId'])
    .where('nextVisitDate', '<=', getPlanningHorizon(clock))
    .execute();
  await processSequentially(firstOrders, ({ id, supplierId }) =>
    database.transaction().execute(async (transaction) => {
      const firstOrder = await lockServiceOrder(transaction, { supplierId }, id);
      await orderDueVisits(transaction, dependencies, firstOrder);
    }),
  );
}
