import type { getMeetingNoticesEndpoint } from '@brf/contract/modules/meetings/notices';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import type { EntryRow } from '../../../core/registers/read-entries.ts';
import { splitIntoBatches } from '../../../infrastructure/database/batches.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import { matchAnyId } from '../../../infrastructure/database/match-any-id.ts';

export async function insertRecipients(
  transaction: Transaction,
  associationId: string,
  noticeId: string,
  owners: EntryRow[],
): Promise<void> {
  const entriesByPersonId = Map.groupBy(owners, ({ personId }): string | null => personId);
  const deliveries = await transaction
    .selectFrom('deliveries')
    .innerJoin('persons', 'persons.id', 'deliveries.personId')
    .select(['deliveries.id', 'channel', 'deliveredAt', 'personId', 'name', 'isProtected'])
    .where('sourceId', '=', noticeId)
    .execute();
  const rows = deliveries.map(({ personId, name, isProtected, ...delivery }) => ({
    ...delivery,
    associationId,
    noticeId,
    name: isProtected ? '' : name,
    apartmentNumbers: (entriesByPersonId.get(personId) ?? []).map(
      ({ apartmentNumber }) => apartmentNumber,
    ),
  }));
  for (const batch of splitIntoBatches(rows)) {
    await transaction.insertInto('meetingNoticeRecipients').values(batch).execute();
  }
}

/** Copies the current state of each unfinished delivery, so that the record outlasts the delivery's row. */
export async function copyDeliveryStates(database: Database, noticeId?: string): Promise<void> {
  await database
    .updateTable('meetingNoticeRecipients as recipients')
    .from('deliveries')
    .set((builder) => ({
      channel: builder.ref('deliveries.channel'),
      deliveredAt: builder.ref('deliveries.deliveredAt'),
    }))
    .whereRef('deliveries.id', '=', 'recipients.id')
    .where('recipients.deliveredAt', 'is', null)
    .where((builder) => builder.and({ 'recipients.noticeId': noticeId }))
    .execute();
}

type SentNoticeRow = EndpointResult<typeof getMeetingNoticesEndpoint>['notices'][number];

export async function listSentNotices(
  database: Database,
  meetingId: string,
): Promise<SentNoticeRow[]> {
  const notices = await database
    .selectFrom('meetingNotices')
    .select(['id', 'sentAt', 'withdrawnAt'])
    .where('meetingId', '=', meetingId)
    .orderBy('sentAt', 'desc')
    .orderBy('withdrawnAt', 'desc')
    .execute();
  const recipients = await database
    .selectFrom('meetingNoticeRecipients as recipients')
    .leftJoin('deliveries', 'deliveries.id', 'recipients.id')
    .select(['recipients.id', 'noticeId', 'name', 'apartmentNumbers'])
    .select(({ fn }) => [
      fn.coalesce('deliveries.channel', 'recipients.channel').as('channel'),
      fn.coalesce('deliveries.deliveredAt', 'recipients.deliveredAt').as('deliveredAt'),
    ])
    .where('noticeId', '=', matchAnyId(notices.map(({ id }) => id)))
    .orderBy('apartmentNumbers')
    .orderBy('name')
    .execute();
  return notices.map((notice) => ({
    ...notice,
    recipients: recipients.filter(({ noticeId }) => noticeId === notice.id),
  }));
}

export async function hasSentNotice(database: Database, meetingId: string): Promise<boolean> {
  const notice = await database
    .selectFrom('meetingNotices')
    .select('id')
    .where('meetingId', '=', meetingId)
    .executeTakeFirst();
  return notice !== undefined;
}
