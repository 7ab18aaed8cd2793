import { sql, type RawBuilder } from 'kysely';
import { selectLocalDate } from '../../core/associations/local-date.ts';
import type { PendingRecords, PendingScope } from '../../core/features/pending-records.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { selectServiceOrders } from './orders.ts';

/** The SQL form of `canResidentCancel`. */
function isCancellableOn(date: string | RawBuilder<string>): RawBuilder<boolean> {
  return sql`(status in ('requested', 'quoted') or status = 'accepted' and preferred_date > ${date})`;
}

/** From its date, accepted work may have been carried out, and the supplier has yet to invoice it. */
function isInProgressOn(date: RawBuilder<string>): RawBuilder<boolean> {
  return sql`(status = 'accepted' and preferred_date <= ${date})`;
}

export function listPendingServiceOrdersRecords(
  database: Database,
  scope: PendingScope,
): PendingRecords[] {
  const today = selectLocalDate(scope.now);
  const orders = selectServiceOrders(database).where('isSent', '=', true);
  switch (scope.subject) {
    case 'user': {
      const query = orders.where('userId', '=', scope.user.userId).where(isInProgressOn(today));
      return [{ kind: 'open_trade', query }];
    }
    case 'household': {
      const query = orders
        .where('memberships.householdId', '=', scope.householdId)
        .where(isCancellableOn(scope.endsOn));
      return [{ kind: 'service_order', query }];
    }
    case 'association': {
      const { associationId } = scope;
      const ownOrders = orders.where('serviceOrders.associationId', '=', associationId);
      const series = database
        .selectFrom('serviceSeries')
        .select('firstOrderId')
        .where('associationId', '=', associationId);
      return [
        { kind: 'service_order', query: ownOrders.where(isCancellableOn(today)) },
        {
          kind: 'service_order_in_progress',
          query: ownOrders.where(sql<boolean>`(${isInProgressOn(today)} or status = 'disputed')`),
        },
        { kind: 'service_series', query: series },
      ];
    }
  }
}
