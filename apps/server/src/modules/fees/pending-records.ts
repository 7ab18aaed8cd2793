import type { PendingRecords, PendingScope } from '../../core/features/pending-records.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { selectLaterFees } from './end-household.ts';

export function listPendingFeesRecords(database: Database, scope: PendingScope): PendingRecords[] {
  if (scope.subject !== 'household') {
    return [];
  }
  const fees = selectLaterFees(database, scope.householdId, scope.endsOn);
  return [
    { kind: 'open_fee', query: fees.where('status', '=', 'open') },
    { kind: 'paid_fee', query: fees.where('paidOre', '>', 0) },
  ];
}
