import type {
  getOwnNoticeConsentEndpoint,
  recordNoticeConsentEndpoint,
} from '@brf/contract/core/registers';
import type { EndpointResult, ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Dependencies } from '../../dependencies.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChangeToAudiences } from '../../infrastructure/realtime/publish.ts';
import { changeRegister } from './change-register.ts';
import { findOwnEntry, getEditableEntry, getOwnEntry, type EntryRow } from './read-entries.ts';

export async function getOwnNoticeConsent(
  database: Database,
  actor: MemberActor,
): Promise<EndpointResult<typeof getOwnNoticeConsentEndpoint>> {
  const entry = await findOwnEntry(database, actor);
  return { isOwner: entry !== undefined, noticeConsentOn: entry?.noticeConsentOn ?? null };
}

async function saveNoticeConsent(
  transaction: Transaction,
  { associationId, today }: MemberActor,
  entry: EntryRow,
  hasConsented: boolean,
): Promise<void> {
  await transaction
    .updateTable('persons')
    .set({ noticeConsentOn: hasConsented ? (entry.noticeConsentOn ?? today) : null })
    .where('id', '=', entry.personId)
    .execute();
  await publishChangeToAudiences(
    transaction,
    [{ staffOfAssociationId: associationId }, { householdId: entry.householdId }],
    { topic: 'registers' },
  );
}

export function setOwnNoticeConsent(
  { database }: Dependencies,
  actor: MemberActor,
  hasConsented: boolean,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await saveNoticeConsent(
      transaction,
      actor,
      await getOwnEntry(transaction, actor),
      hasConsented,
    );
  });
}

/** For a consent or a withdrawal that the board has received on paper. */
export function recordNoticeConsent(
  dependencies: Dependencies,
  actor: MemberActor,
  { entryId, hasConsented }: ParsedInput<typeof recordNoticeConsentEndpoint>,
): Promise<void> {
  return changeRegister(dependencies, actor, 'notice_consent_recorded', async (transaction) => {
    const entry = await getEditableEntry(transaction, actor.associationId, entryId);
    await saveNoticeConsent(transaction, actor, entry, hasConsented);
    return entry.apartmentNumber;
  });
}
