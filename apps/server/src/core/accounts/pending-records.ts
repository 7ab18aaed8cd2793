import type { Database } from '../../infrastructure/database/database.ts';
import type { PendingRecords, PendingScope } from '../features/pending-records.ts';
import { selectRemainingAdmins } from './remaining-admins.ts';

export function listPendingAccountsRecords(
  database: Database,
  scope: PendingScope,
): PendingRecords[] {
  if (scope.subject !== 'user') {
    return [];
  }
  const { now, user } = scope;
  const query = database
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', user.userId)
    .where('role', '=', 'admin')
    .where('endedAt', 'is', null)
    .where((builder) =>
      builder.not(
        builder.exists(
          builder
            .selectFrom(selectRemainingAdmins(database, now))
            .select('membershipId')
            .whereRef('remainingAdmins.associationId', '=', 'memberships.associationId')
            .where('remainingAdmins.userId', '<>', user.userId),
        ),
      ),
    );
  return [{ kind: 'last_admin', query }];
}
