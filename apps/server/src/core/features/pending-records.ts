import type { OpenRecordKind } from '@brf/contract/workflows/module-settings';
import type { DeletionBlocker } from '@brf/contract/workflows/personal-data';
import type { Expression } from 'kysely';
import type { DataSubject } from './personal-data-rules.ts';

/** A household that would move out on `endsOn`, a user whose account would be deleted, or an association that would disable a module. */
export type PendingScope =
  | { subject: 'household'; now: Date; householdId: string; endsOn: string; timeZone: string }
  | { subject: 'user'; now: Date; user: DataSubject }
  | { subject: 'association'; now: Date; associationId: string };

export type PendingRecordKind =
  DeletionBlocker | OpenRecordKind | 'listing' | 'paid_sale' | 'open_fee' | 'paid_fee';

export interface PendingRecords {
  kind: PendingRecordKind;
  /** A query with one row per record. */
  query: Expression<unknown>;
}
