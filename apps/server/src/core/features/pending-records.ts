import type { DeletionBlocker } from '@brf/contract/workflows/personal-data';
import type { Expression } from 'kysely';
import type { DataSubject } from './personal-data-rules.ts';

/** A household that would move out on `endsOn`, or a user whose account would be deleted. */
export type PendingScope =
  | { subject: 'household'; now: Date; householdId: string; endsOn: string; timeZone: string }
  | { subject: 'user'; now: Date; user: DataSubject };

export type PendingRecordKind = DeletionBlocker | 'booking' | 'listing' | 'open_fee' | 'paid_fee';

export interface PendingRecords {
  kind: PendingRecordKind;
  /** A query with one row per record. */
  query: Expression<unknown>;
}
