import { householdLink, type redeemInviteEndpoint } from '@brf/contract/core/households';
import { ApiError } from '@brf/contract/errors';
import type { EndpointResult, ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Dependencies } from '../../dependencies.ts';
import { limitFailures } from '../../infrastructure/attempt-limits.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { InviteIssuer } from '../../infrastructure/database/schema.generated.ts';
import type { Actor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { hashCode } from '../../infrastructure/secrets.ts';
import { addHouseholdMember } from '../accounts/memberships.ts';
import { setSessionMembership } from '../accounts/sessions.ts';
import { selectLocalDate } from '../associations/local-date.ts';
import { sendNotifications } from '../notifications/send-notifications.ts';
import { normaliseApartmentNumber } from './apartment-number.ts';
import { isInviteOpen, lockHousehold } from './household.ts';
import { hasMovedOut } from './occupancy.ts';
import { householdsTranslations } from './translations.ts';

const FAILURES_PER_USER = { name: 'invite-failures-per-user', maxCountPerHour: 10 };
// Accounts are free to create, so guesses of the apartment number are also limited per code.
const FAILURES_PER_CODE = { name: 'invite-failures-per-code', maxCountPerHour: 10 };

type RedemptionInput = ParsedInput<typeof redeemInviteEndpoint>;
type Redemption = EndpointResult<typeof redeemInviteEndpoint>;

interface OpenInvite {
  id: string;
  associationId: string;
  householdId: string;
  sublessorId: string | null;
  issuer: InviteIssuer;
}

async function getOpenInviteForUpdate(
  transaction: Transaction,
  now: Date,
  codeHash: Buffer,
  apartmentNumber: string,
): Promise<OpenInvite> {
  const invite = await transaction
    .selectFrom('invites')
    .innerJoin('associations', 'associations.id', 'invites.associationId')
    .innerJoin('households', 'households.id', 'invites.householdId')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select([
      'invites.id',
      'invites.associationId',
      'invites.householdId',
      'invites.issuer',
      'households.sublessorId',
      'apartments.apartmentNumber',
      'apartments.nationalApartmentNumber',
    ])
    .where('invites.codeHash', '=', codeHash)
    .where(isInviteOpen(now))
    .where((builder) =>
      builder.not(hasMovedOut(builder.ref('invites.householdId'), selectLocalDate(now))),
    )
    .forUpdate('invites')
    .executeTakeFirstOrThrow(() => new ApiError('INVITE_INVALID'));
  const acceptedNumbers = [invite.apartmentNumber, invite.nationalApartmentNumber].map(
    normaliseApartmentNumber,
  );
  if (!acceptedNumbers.includes(normaliseApartmentNumber(apartmentNumber))) {
    throw new ApiError('INVITE_INVALID');
  }
  return invite;
}

async function assertCanJoin(
  transaction: Transaction,
  actor: Actor,
  invite: OpenInvite,
): Promise<void> {
  await lockHousehold(transaction, invite.householdId);
  const members = await transaction
    .selectFrom('memberships')
    .select(['userId', 'householdId'])
    .where('householdId', 'in', [invite.householdId, invite.sublessorId])
    .where('endedAt', 'is', null)
    .execute();
  if (members.some(({ userId }) => userId === actor.userId)) {
    throw new ApiError('ALREADY_HOUSEHOLD_MEMBER');
  }
  // The board's invite to a sublet also ends once the owner's household has a member.
  const hasMembers = members.some(
    ({ householdId }) => invite.issuer === 'admin' || householdId === invite.householdId,
  );
  if (invite.issuer !== 'household' && hasMembers) {
    throw new ApiError('HOUSEHOLD_HAS_MEMBERS');
  }
}

async function announceNewMember(
  transaction: Transaction,
  dependencies: Dependencies,
  { associationId, householdId }: OpenInvite,
  membershipId: string,
): Promise<void> {
  const { userId, name, email } = await transaction
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'name', 'email'])
    .where('memberships.id', '=', membershipId)
    .executeTakeFirstOrThrow();
  await sendNotifications(transaction, dependencies, [
    {
      associationId,
      recipients: { householdId },
      excludedUserId: userId,
      category: 'account',
      path: householdLink.buildPath({}),
      subjectMembershipId: membershipId,
      sendsMail: true,
      getText: (language) => ({
        title: householdsTranslations[language].newMemberTitle,
        body: householdsTranslations[language].formatNewMember(name, email),
      }),
    },
  ]);
}

async function joinHousehold(
  dependencies: Dependencies,
  actor: Actor,
  codeHash: Buffer,
  apartmentNumber: string,
): Promise<Redemption> {
  const now = dependencies.clock.now();
  return dependencies.database.transaction().execute(async (transaction) => {
    const invite = await getOpenInviteForUpdate(transaction, now, codeHash, apartmentNumber);
    await assertCanJoin(transaction, actor, invite);

    const { associationId, householdId } = invite;
    const membershipId = await addHouseholdMember(transaction, now, actor, invite);
    await transaction
      .updateTable('invites')
      .set({ usedAt: now })
      .where('id', '=', invite.id)
      .execute();
    await setSessionMembership(transaction, actor, membershipId);
    await announceNewMember(transaction, dependencies, invite, membershipId);
    await publishChange(transaction, { householdId, topic: 'members' });
    await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'members' });
    return { membershipId, householdId };
  });
}

export async function redeemInvite(
  dependencies: Dependencies,
  actor: Actor,
  { code, apartmentNumber }: RedemptionInput,
): Promise<Redemption> {
  const codeHash = hashCode(dependencies.secretKey, code);
  return limitFailures(dependencies, FAILURES_PER_USER, actor.userId, () =>
    limitFailures(dependencies, FAILURES_PER_CODE, codeHash.toString('hex'), () =>
      joinHousehold(dependencies, actor, codeHash, apartmentNumber),
    ),
  );
}
