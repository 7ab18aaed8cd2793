import { sql } from 'kysely';
import {
  matchMember,
  matchParent,
  matchUser,
  restrictRows,
  type RowCondition,
  type TableRule,
} from './table-rule.ts';

const uploadedRows = matchMember('uploaderMembershipId');
const associationRows = matchParent(
  'associationId',
  'memberships',
  matchUser('userId'),
  'associationId',
);

/** What the board addressed to the user's household before the membership ended. */
const receivedDocuments: RowCondition = (
  userId,
) => sql`${associationRows(userId)} and is_from_board and exists (
  select from memberships
  where memberships.user_id = ${userId}
    and memberships.association_id = documents.association_id
    and memberships.household_id = documents.household_id
    and documents.created_at < coalesce(memberships.ended_at, 'infinity')
)`;

/** Excludes what the user uploaded to an apartment's binder as an admin, which is that household's data. */
export const ownFiles: RowCondition = (userId) => sql`id in (
  select id from files where ${uploadedRows(userId)} and status in ('uploaded', 'attached')
  except
  select file_id from documents
  where ${uploadedRows(userId)} and is_from_board and apartment_id is not null
  union
  select file_id from documents where ${receivedDocuments(userId)}
)`;

export const fileTableRules: TableRule[] = [
  {
    table: 'documents',
    rows: restrictRows(uploadedRows, sql`not is_from_board and household_id is not null`),
    onDeletion: 'deleteWithFile',
  },
  {
    table: 'documents',
    rows: restrictRows(uploadedRows, sql`not is_from_board and household_id is null`),
    onDeletion: 'keep',
  },
  { table: 'documents', rows: receivedDocuments, onDeletion: 'keep' },
  // The rule of the table that refers to an attached file decides whether it is deleted.
  {
    table: 'files',
    rows: ownFiles,
    onDeletion: { set: sql`status = case status when 'uploaded' then 'deleted' else status end` },
  },
];
