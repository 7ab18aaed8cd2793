import type { mergePersonsEndpoint } from '@brf/contract/core/registers';
import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { updateMembership } from '../accounts/memberships.ts';
import { changeRegister } from './change-register.ts';
import { selectEntries } from './read-entries.ts';

export function mergePersons(
  dependencies: Dependencies,
  actor: MemberActor,
  { personId, duplicateId }: ParsedInput<typeof mergePersonsEndpoint>,
): Promise<void> {
  return changeRegister(dependencies, actor, 'persons_merged', async (transaction) => {
    const entries = await selectEntries(transaction, actor.associationId)
      .where('personId', 'in', [personId, duplicateId])
      .execute();
    const ownEntries = entries.filter((entry) => entry.personId === personId);
    const duplicateEntries = entries.filter((entry) => entry.personId !== personId);
    const [person] = ownEntries;
    const [duplicate] = duplicateEntries;
    if (person === undefined || duplicate === undefined) {
      throw new ApiError('NOT_FOUND', { personId, duplicateId });
    }
    if (
      ownEntries.some(({ householdId }) =>
        duplicateEntries.some((entry) => entry.householdId === householdId),
      )
    ) {
      throw new ApiError('PERSONS_SHARE_HOUSEHOLD');
    }

    await transaction
      .updateTable('persons')
      .set({
        postalAddress: person.postalAddress || duplicate.postalAddress,
        email: person.email || duplicate.email,
        phone: person.phone || duplicate.phone,
        prefersPaper: person.prefersPaper || duplicate.prefersPaper,
        isProtected: person.isProtected || duplicate.isProtected,
        noticeConsentOn: person.noticeConsentOn ?? duplicate.noticeConsentOn,
        version: person.version + 1,
      })
      .where('id', '=', personId)
      .execute();
    await transaction
      .updateTable('householdPersons')
      .set({ personId })
      .where('personId', '=', duplicateId)
      .execute();
    for (const { membershipId } of duplicateEntries) {
      if (membershipId !== null) {
        await updateMembership(transaction, membershipId, { personId });
      }
    }
    await transaction.deleteFrom('persons').where('id', '=', duplicateId).execute();
    return entries.map(({ apartmentNumber }) => apartmentNumber).join(', ');
  });
}
