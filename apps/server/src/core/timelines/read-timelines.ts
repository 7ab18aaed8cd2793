import type { FileVariant } from '@brf/contract/core/files';
import type { TimelineContent, TimelineEntry } from '@brf/contract/core/timelines';
import { ApiError } from '@brf/contract/errors';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Known } from '@brf/contract/protocol/unknown-values';
import {
  expressionBuilder,
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
} from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';
import { openFile } from '../files/files.ts';
import { selectParticipantName } from './participant-name.ts';

const PAGE_SIZE = 50;
const PREVIEW_LENGTH = 200;

/** The feature that owns the timeline has checked that the actor may read it. */
export interface TimelineAccess {
  timelineId: string;
  /** True for the board's side, which also writes as the board. */
  includesNotes: boolean;
}

/** `membershipId` is null for a reader without an account. */
type TimelineReader = { membershipId: string | null };

export type TimelineEntryRow = Omit<Known<TimelineEntry>, 'createdAt'> & { createdAt: Date };

/** Every read of an entry or of its files starts here, so that one filter hides the notes. */
export function selectTimelineEntries(
  database: Database,
  reader: TimelineReader,
  { timelineId, includesNotes }: TimelineAccess,
): SelectQueryBuilder<DB, 'timelineEntries', TimelineEntryRow> {
  const files = expressionBuilder<DB, 'timelineEntries'>()
    .selectFrom('timelineFiles')
    .innerJoin('files', 'files.id', 'timelineFiles.fileId')
    .whereRef('timelineFiles.entryId', '=', 'timelineEntries.id')
    .orderBy('sortIndex');
  const authorName = selectParticipantName('timelineEntries.authorMembershipId');
  const subjectName = selectParticipantName('timelineEntries.subjectMembershipId');

  return database
    .selectFrom('timelineEntries')
    .select([
      'id',
      'kind',
      'isFromBoard',
      'body',
      'isRemoved',
      'eventType',
      'createdAt',
      sql<string | null>`coalesce(event_value, ${subjectName})`.as('eventValue'),
      sql<string | null>`coalesce(external_author_name, ${authorName})`.as('authorName'),
      sql<boolean>`coalesce(author_membership_id = ${reader.membershipId}, false)`.as('isOwn'),
      jsonArrayFrom(
        files.select(['files.id', 'width', 'height']).where('files.kind', '=', 'photo'),
      ).as('photos'),
      jsonArrayFrom(
        files
          .select(['files.id', 'name', 'contentType', 'sizeBytes'])
          .where('files.kind', '=', 'document'),
      ).as('attachments'),
    ])
    .where('timelineId', '=', timelineId)
    .$if(!includesNotes, (entries) => entries.where('kind', '<>', 'note'));
}

/** The start of the timeline's latest message, or an empty string. It is the same for every reader. */
export function selectTimelinePreview(timelineId: Expression<string>): RawBuilder<string> {
  return sql`coalesce((
    select left(body, ${sql.lit(PREVIEW_LENGTH)}) from timeline_entries
    where timeline_entries.timeline_id = ${timelineId} and kind = 'message' and not is_removed
    order by sequence_number desc
    limit 1
  ), '')`;
}

/** Returns the content in the form in which a request gives it. */
export function getTimelineContent({
  body,
  photos,
  attachments,
}: TimelineEntryRow): TimelineContent {
  return {
    body,
    photoIds: photos.map(({ id }) => id),
    attachmentIds: attachments.map(({ id }) => id),
  };
}

export function getFirstTimelineEntry(
  database: Database,
  actor: MemberActor,
  access: TimelineAccess,
): Promise<TimelineEntryRow> {
  return selectTimelineEntries(database, actor, access)
    .orderBy('sequenceNumber')
    .limit(1)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND'));
}

/** Newest first. */
export function listTimelineEntries(
  database: Database,
  reader: TimelineReader,
  access: TimelineAccess,
  cursor: string | undefined,
): Promise<Page<TimelineEntryRow>> {
  return fetchPage(selectTimelineEntries(database, reader, access), {
    orderBy: ['sequenceNumber'],
    direction: 'desc',
    cursor,
    pageSize: PAGE_SIZE,
  });
}

export async function openTimelineFile(
  dependencies: Dependencies,
  reader: TimelineReader,
  access: TimelineAccess,
  { fileId, variant }: { fileId: string; variant: FileVariant },
): Promise<FileResponse> {
  const { database } = dependencies;
  await selectTimelineEntries(database, reader, access)
    .where(
      'id',
      '=',
      database.selectFrom('timelineFiles').select('entryId').where('fileId', '=', fileId),
    )
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { fileId }));
  return openFile(dependencies, fileId, variant);
}
