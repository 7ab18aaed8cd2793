import type { setVisibilityEndpoint, Visibility } from '@brf/contract/modules/contacts';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { updateMembership } from '../../core/accounts/memberships.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';

export async function getVisibility(
  { database }: Dependencies,
  actor: MemberActor,
): Promise<Visibility> {
  return database
    .selectFrom('memberships')
    .select(['isListed', 'showsEmail', 'showsPhone'])
    .where('id', '=', actor.membershipId)
    .executeTakeFirstOrThrow();
}

export async function setVisibility(
  { database }: Dependencies,
  { associationId, membershipId }: MemberActor,
  { setting, isEnabled }: ParsedInput<typeof setVisibilityEndpoint>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await updateMembership(transaction, membershipId, { [setting]: isEnabled });
    await publishChange(transaction, { associationId, topic: 'contacts' });
  });
}
