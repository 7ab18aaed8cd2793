import type { Database } from '../../infrastructure/database/database.ts';
import type { PendingRecords, PendingScope } from '../features/pending-records.ts';
import { selectRemainingAdmins } from './roles/read-roles.ts';

export function listPendingAccountsRecords(
  database: Database,
  scope: PendingScope,
): PendingRecords[] {
  if (scope.subject !== 'user') {
    return [];
  }
  const { now, user } = scope;
  const query = database
    .selectFrom('roleAssignments')
    .select('associationId')
    .where('userId', '=', user.userId)
    .where('role', '=', 'admin')

    .where((builder) =>
      builder.not(
        builder.exists(
          builder
            .selectFrom(selectRemainingAdmins(database, now))
            .select('remainingAdmins.userId')
            .whereRef('remainingAdmins.associationId', '=', 'roleAssignments.associationId')
            .where('remainingAdmins.userId', '<>', user.userId),
        ),
      ),
    );
  return [{ kind: 'last_admin', query }];
}
