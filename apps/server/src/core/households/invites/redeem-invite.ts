import { type redeemInviteEndpoint } from '@brf/contract/core/households';
import { ApiError } from '@brf/contract/errors';
import type { EndpointResult, ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Dependencies } from '../../../dependencies.ts';
import { limitFailures } from '../../../infrastructure/attempt-limits.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { InviteIssuer } from '../../../infrastructure/database/schema.generated.ts';
import type { Actor } from '../../../infrastructure/http/actor.ts';
import { hashCode } from '../../../infrastructure/secrets.ts';
import { setSessionMembership } from '../../accounts/sessions.ts';
import { lockUser } from '../../accounts/users.ts';
import { selectLocalDate } from '../../associations/local-date.ts';
import { normaliseApartmentNumber } from '../apartments/apartment-number.ts';
import { getHousehold, isInviteOpen, lockHousehold } from '../household.ts';
import { isLastMember } from '../last-member.ts';
import { hasMovedOut } from '../occupancy.ts';
import { admitMember } from './admit-member.ts';
import { createJoinRequest } from './join-requests.ts';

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
  apartmentId: string;
  personId: string | null;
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
      'invites.personId',
      'households.apartmentId',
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

/** Returns true if a member must approve the user, and throws if the user cannot join at all. */
async function checkAdmission(
  transaction: Transaction,
  { clock, secretKey }: Dependencies,
  { userId }: Actor,
  invite: OpenInvite,
): Promise<boolean> {
  const { householdId, sublessorId, issuer } = invite;
  await lockHousehold(transaction, householdId);
  const residents = await transaction
    .selectFrom('memberships')
    .innerJoin('households', 'households.id', 'memberships.householdId')
    .select(['userId', 'households.id as householdId', 'sublessorId'])
    .where('apartmentId', '=', invite.apartmentId)
    .where('endedAt', 'is', null)
    .execute();
  const ownResidencies = residents.filter((resident) => resident.userId === userId);
  if (
    ownResidencies.some((resident) => [householdId, sublessorId].includes(resident.householdId))
  ) {
    throw new ApiError('ALREADY_HOUSEHOLD_MEMBER');
  }
  if (issuer === 'household') {
    return false;
  }

  if (ownResidencies.some((resident) => resident.sublessorId === null)) {
    throw new ApiError('SELLER_CANNOT_JOIN');
  }
  if (issuer === 'admin' && residents.some((resident) => resident.householdId === sublessorId)) {
    throw new ApiError('HOUSEHOLD_HAS_MEMBERS');
  }
  const { members, isAbandoned } = await getHousehold(transaction, clock.now(), householdId);
  if (isAbandoned && !(await isLastMember(transaction, secretKey, householdId, userId))) {
    throw new ApiError('HOUSEHOLD_HAS_FORMER_MEMBER');
  }
  return members.length > 0;
}

async function joinHousehold(
  dependencies: Dependencies,
  actor: Actor,
  codeHash: Buffer,
  apartmentNumber: string,
): Promise<Redemption> {
  const now = dependencies.clock.now();
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, actor);
    const invite = await getOpenInviteForUpdate(transaction, now, codeHash, apartmentNumber);
    const needsApproval = await checkAdmission(transaction, dependencies, actor, invite);
    await transaction
      .updateTable('invites')
      .set({ usedAt: now })
      .where('id', '=', invite.id)
      .execute();

    const { associationId, householdId, personId } = invite;
    const newMember = { associationId, householdId, personId, userId: actor.userId };
    if (needsApproval) {
      await createJoinRequest(transaction, dependencies, newMember);
      return { membershipId: null, householdId };
    }
    const membershipId = await admitMember(transaction, dependencies, newMember);
    await setSessionMembership(transaction, actor, membershipId);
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
