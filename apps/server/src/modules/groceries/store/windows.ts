import type { GroceryMode, WindowRule } from '@brf/contract/modules/groceries/store';
import { addDays, getWeekday } from '@brf/contract/values/dates';
import { getInstant } from '../../../infrastructure/calendar.ts';
import { addMilliseconds, HOUR_MS } from '../../../infrastructure/clock.ts';
import {
  acquireTransactionLock,
  type Database,
  type Transaction,
} from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { getStoreSettings } from './store.ts';

const OFFERED_DAY_COUNT = 8;

interface OfferedWindow {
  windowStart: Date;
  windowEnd: Date;
  orderDeadline: Date;
  capacity: number;
}

/** Serialises the transactions that take capacity at a store. */
export async function lockWindows(transaction: Transaction, supplierId: string): Promise<void> {
  await acquireTransactionLock(transaction, `grocery-windows:${supplierId}`);
}

function expandRule(rule: WindowRule, { today, timeZone }: MemberActor): OfferedWindow[] {
  return Array.from({ length: OFFERED_DAY_COUNT }, (_value, index) => addDays(today, index))
    .filter((date) => rule.weekdays.includes(getWeekday(date)))
    .map((date) => {
      const windowStart = getInstant(date, rule.startTime, timeZone);
      return {
        windowStart,
        windowEnd: getInstant(date, rule.endTime, timeZone),
        orderDeadline: addMilliseconds(windowStart, -rule.deadlineHours * HOUR_MS),
        capacity: rule.capacity,
      };
    });
}

/** Lists the windows that accept another order at `now`, earliest first. */
export async function listOpenWindows(
  database: Database,
  actor: MemberActor,
  { supplierId, mode }: { supplierId: string; mode: GroceryMode },
  now: Date,
): Promise<OfferedWindow[]> {
  const { windowRules } = await getStoreSettings(database, supplierId);
  const usedWindows = await database
    .selectFrom('groceryOrders')
    .select((builder) => ['windowStart', builder.fn.countAll<number>().as('orderCount')])
    .where('supplierId', '=', supplierId)
    .where('mode', '=', mode)
    .where('windowStart', '>', now)
    .where('status', '<>', 'cancelled')
    .where((builder) => builder('status', '<>', 'unpaid').or('holdExpiresAt', '>', now))
    .groupBy('windowStart')
    .execute();
  const orderCounts = new Map(
    usedWindows.map((row) => [row.windowStart.getTime(), row.orderCount]),
  );
  return windowRules
    .filter((rule) => rule.mode === mode)
    .flatMap((rule) => expandRule(rule, actor))
    .filter((window) => window.orderDeadline > now)
    .filter((window) => (orderCounts.get(window.windowStart.getTime()) ?? 0) < window.capacity)
    .toSorted((first, second) => first.windowStart.getTime() - second.windowStart.getTime());
}
