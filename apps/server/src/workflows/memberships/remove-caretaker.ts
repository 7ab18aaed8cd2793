import { blockMemberWrites } from '../../core/accounts/member-writes.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { getCaretaker } from '../../modules/faults/caretakers.ts';
import { endMembership } from './end-membership.ts';

export async function removeCaretaker(
  dependencies: Dependencies,
  actor: MemberActor,
  membershipId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    await blockMemberWrites(transaction, actor.associationId);
    const { name } = await getCaretaker(transaction, actor, membershipId);
    await endMembership(transaction, dependencies, membershipId);
    await recordAuditEvent(transaction, clock, actor, 'caretaker_removed', { membershipId, name });
  });
}
