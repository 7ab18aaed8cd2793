import type { MeetingSettings } from '@brf/contract/modules/meetings';
import { UNSAVED_VERSION } from '@brf/contract/protocol/record-version';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { acquireTransactionLock, type Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { assertVersion } from '../../infrastructure/write-conflicts.ts';

export const STATUTORY_SETTINGS: MeetingSettings = {
  financialYearEndMonth: 12,
  maxNoticeWeeks: 6,
  minOrdinaryNoticeWeeks: 4,
  minExtraNoticeWeeks: 2,
  motionDeadlineDays: null,
  proxyEligibility: 'statute',
  maxProxyCount: 1,
  electronicNoticeResolvedOn: null,
  version: UNSAVED_VERSION,
};

export async function getMeetingSettings(
  database: Database,
  associationId: string,
): Promise<MeetingSettings> {
  const settings = await database
    .selectFrom('meetingSettings')
    .selectAll()
    .where('associationId', '=', associationId)
    .executeTakeFirst();
  return settings ?? STATUTORY_SETTINGS;
}

export async function updateMeetingSettings(
  { database, clock }: Dependencies,
  actor: MemberActor,
  input: MeetingSettings,
): Promise<void> {
  const { associationId } = actor;
  await database.transaction().execute(async (transaction) => {
    await acquireTransactionLock(transaction, `meeting-settings:${associationId}`);
    const settings = await getMeetingSettings(transaction, associationId);
    assertVersion(settings, input);
    const values = { ...input, version: settings.version + 1 };
    await transaction
      .insertInto('meetingSettings')
      .values({ ...values, associationId })
      .onConflict((conflict) => conflict.column('associationId').doUpdateSet(values))
      .execute();
    await recordAuditEvent(transaction, clock, actor, 'meeting_settings_saved', '');
    await publishChange(transaction, { associationId, topic: 'meetings' });
  });
}
