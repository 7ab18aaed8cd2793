import type { DocumentFile } from '@brf/contract/core/files';
import { ApiError } from '@brf/contract/errors';
import type {
  AgendaItem,
  downloadMeetingFileEndpoint,
  Meeting,
  MeetingDeadlines,
} from '@brf/contract/modules/meetings';
import { hasAccess } from '@brf/contract/protocol/access';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { openFile } from '../../core/files/files.ts';
import { findOwnEntry } from '../../core/registers/read-entries.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';
import { computeDeadlines } from './rules/deadlines.ts';
import { getMeetingSettings } from './settings.ts';
import { meetingsTranslations } from './translations.ts';

export type MeetingRow = Omit<Selectable<DB['meetings']>, 'finalVotingList'>;
type Reader = Pick<MemberActor, 'associationId' | 'role' | 'householdId'>;

/** Selects no meeting for a subtenant. */
export function selectMeetings(
  database: Database,
  reader: Reader,
): SelectQueryBuilder<DB, 'meetings', MeetingRow> {
  const canRead = hasAccess('owner_household', reader) || hasAccess('read_registers', reader);
  return database
    .selectFrom('meetings')
    .select(['id', 'associationId', 'kind', 'status', 'date', 'startTime', 'location'])
    .select(['changesBylaws', 'minutesDocumentId', 'isAnnualReportFiled', 'version'])
    .where('associationId', '=', reader.associationId)
    .where(sql.lit(canRead));
}

export function getMeetingRow(
  database: Database,
  reader: Reader,
  meetingId: string,
): Promise<MeetingRow> {
  return selectMeetings(database, reader)
    .where('id', '=', meetingId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { meetingId }));
}

export function listMeetings(
  database: Database,
  actor: MemberActor,
  cursor: string | undefined,
): Promise<Page<MeetingRow>> {
  return fetchPage(selectMeetings(database, actor), {
    orderBy: ['date', 'id'],
    direction: 'desc',
    cursor,
    pageSize: 20,
  });
}

export async function getMeetingDeadlines(
  database: Database,
  meeting: MeetingRow,
): Promise<MeetingDeadlines> {
  return computeDeadlines(meeting, await getMeetingSettings(database, meeting.associationId));
}

export interface ItemRow extends Known<Omit<AgendaItem, 'isOwn' | 'isTextFixed'>> {
  proposerMembershipId: string | null;
}

/** Also masks a proposer whose identity became protected after the motion was submitted. */
export function listAgendaItems(database: Database, meetingId: string): Promise<ItemRow[]> {
  return database
    .selectFrom('meetingItems')
    .leftJoin('memberships', 'memberships.id', 'meetingItems.proposerMembershipId')
    .leftJoin('persons', 'persons.id', 'memberships.personId')
    .select([
      'meetingItems.id',
      'meetingItems.version',
      'title',
      'description',
      'reply',
      'proposerMembershipId',
    ])
    .select((builder) => [
      sql<ItemRow['decision']>`decision`.as('decision'),
      builder
        .case()
        .when('isProtected', '=', true)
        .then(meetingsTranslations.sv.protectedIdentity)
        .else(builder.ref('proposerName'))
        .end()
        .as('proposerName'),
      jsonArrayFrom(
        builder
          .selectFrom('meetingDocuments')
          .innerJoin('files', 'files.id', 'meetingDocuments.fileId')
          .select(['files.id', 'files.name', 'contentType', 'sizeBytes'])
          .whereRef('itemId', '=', 'meetingItems.id')
          .orderBy('files.createdAt'),
      ).as('documents'),
    ])
    .where('meetingId', '=', meetingId)
    .orderBy('position')
    .execute();
}

export async function getAgendaItem(
  database: Database,
  meetingId: string,
  itemId: string,
): Promise<ItemRow> {
  const item = (await listAgendaItems(database, meetingId)).find(({ id }) => id === itemId);
  if (item === undefined) {
    throw new ApiError('NOT_FOUND', { itemId });
  }
  return item;
}

/** The agenda is a draft until the notice, and the decisions are until the minutes are signed. */
async function listVisibleItems(
  database: Database,
  actor: MemberActor,
  meeting: MeetingRow,
): Promise<Known<AgendaItem>[]> {
  const isOfficer = hasAccess('read_registers', actor);
  const isPublished = meeting.status === 'notice_sent' || meeting.status === 'finished';
  const items = await listAgendaItems(database, meeting.id);
  return items
    .map((item) => ({
      ...item,
      isOwn: item.proposerMembershipId === actor.membershipId,
      isTextFixed: item.proposerMembershipId !== null,
      decision: isOfficer ? item.decision : null,
    }))
    .filter(({ isOwn }) => isOfficer || isPublished || isOwn);
}

export async function findMinutesFile(
  database: Database,
  { minutesDocumentId }: MeetingRow,
): Promise<DocumentFile | undefined> {
  return database
    .selectFrom('documents')
    .innerJoin('files', 'files.id', 'documents.fileId')
    .select(['files.id', 'files.name', 'contentType', 'sizeBytes'])
    .where('documents.id', '=', minutesDocumentId)
    .executeTakeFirst();
}

export async function getMeeting(
  database: Database,
  actor: MemberActor,
  meetingId: string,
): Promise<Known<Meeting>> {
  const meeting = await getMeetingRow(database, actor, meetingId);
  const answers = await database
    .selectFrom('meetingAnswers')
    .select(['membershipId', 'isComing'])
    .where('meetingId', '=', meetingId)
    .execute();
  return {
    ...meeting,
    deadlines: await getMeetingDeadlines(database, meeting),
    items: await listVisibleItems(database, actor, meeting),
    minutes: (await findMinutesFile(database, meeting)) ?? null,
    isOwner: (await findOwnEntry(database, actor)) !== undefined,
    isComing:
      answers.find(({ membershipId }) => membershipId === actor.membershipId)?.isComing ?? null,
    comingCount: answers.filter(({ isComing }) => isComing).length,
  };
}

export async function downloadMeetingFile(
  dependencies: Dependencies,
  actor: MemberActor,
  { meetingId, fileId }: ParsedInput<typeof downloadMeetingFileEndpoint>,
): Promise<FileResponse> {
  const { items, minutes } = await getMeeting(dependencies.database, actor, meetingId);
  const files = [minutes, ...items.flatMap(({ documents }) => documents)];
  if (!files.some((file) => file?.id === fileId)) {
    throw new ApiError('NOT_FOUND', { fileId });
  }
  return openFile(dependencies, fileId, 'full');
}
