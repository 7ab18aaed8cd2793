import type { SpaceSettings } from '@brf/contract/modules/spaces';
import { UNSAVED_VERSION } from '@brf/contract/protocol/record-version';
import { addMonths } from '@brf/contract/values/dates';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { acquireTransactionLock, type Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { assertVersion } from '../../infrastructure/write-conflicts.ts';

const DEFAULT_SETTINGS: SpaceSettings = {
  offerDayCount: 7,
  noticeMonthCount: 3,
  version: UNSAVED_VERSION,
};

export async function getSpaceSettings(
  database: Database,
  { associationId }: AssociationDay,
): Promise<SpaceSettings> {
  const settings = await database
    .selectFrom('spaceSettings')
    .selectAll()
    .where('associationId', '=', associationId)
    .executeTakeFirst();
  return settings ?? DEFAULT_SETTINGS;
}

/** Returns the first day without the space, for a notice that is given today. */
export async function getNoticeEndDate(database: Database, day: AssociationDay): Promise<string> {
  const { noticeMonthCount } = await getSpaceSettings(database, day);
  return `${addMonths(day.today.slice(0, 7), noticeMonthCount + 1)}-01`;
}

export async function updateSpaceSettings(
  { database, clock }: Dependencies,
  actor: MemberActor,
  input: SpaceSettings,
): Promise<void> {
  const { associationId } = actor;
  await database.transaction().execute(async (transaction) => {
    await acquireTransactionLock(transaction, `space-settings:${associationId}`);
    const settings = await getSpaceSettings(transaction, actor);
    assertVersion(settings, input);
    const values = { ...input, version: settings.version + 1 };
    await transaction
      .insertInto('spaceSettings')
      .values({ ...values, associationId })
      .onConflict((conflict) => conflict.column('associationId').doUpdateSet(values))
      .execute();
    await recordAuditEvent(transaction, clock, actor, 'space_settings_saved', '');
    await publishChange(transaction, { associationId, topic: 'spaces' });
  });
}
