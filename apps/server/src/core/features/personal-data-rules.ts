import type { Topic } from '@brf/contract/protocol/changes';
import type { Expression, SelectQueryBuilder } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';

/** A user, with subqueries over all of their memberships, including ended ones. */
export interface DataSubject {
  userId: string;
  membershipIds: SelectQueryBuilder<DB, 'memberships', { id: string }>;
  associationIds: SelectQueryBuilder<DB, 'memberships', { associationId: string }>;
  householdIds: SelectQueryBuilder<DB, 'memberships', { householdId: string | null }>;
}

export interface PersonalDataRules {
  /** Returns a query per table. It must select no secret and no private data of another person. */
  selectExportedRows: (
    database: Database,
    user: DataSubject,
  ) => Partial<Record<keyof DB, Expression<object>>>;
  /** Runs in the account deletion's transaction, after the user's memberships have ended. */
  eraseRows:
    | ((transaction: Transaction, user: DataSubject, dependencies: Dependencies) => Promise<void>)
    | null;
  /** The topics under which other members see the rows that `eraseRows` changes. */
  erasedTopics: Topic[];
  /** Runs every hour, and deletes the rows whose retention period has ended. */
  deleteExpiredRows: ((database: Database, now: Date) => Promise<void>) | null;
}

export function createDataSubject(database: Database, userId: string): DataSubject {
  const memberships = database.selectFrom('memberships').where('memberships.userId', '=', userId);
  return {
    userId,
    membershipIds: memberships.select('memberships.id'),
    associationIds: memberships.select('memberships.associationId'),
    householdIds: memberships.select('memberships.householdId'),
  };
}
