import { ApiError } from '@brf/contract/errors';
import type {
  deleteProxyEndpoint,
  recordProxyEndpoint,
} from '@brf/contract/modules/meetings/attendance';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { recordAuditEvent } from '../../../core/audit-log/record-audit-event.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { matchAnyId } from '../../../infrastructure/database/match-any-id.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { formatPersonName } from '../describe-meeting.ts';
import { findProxyRefusal, type ProxyHolder } from '../rules/proxies.ts';
import type { VotingRight } from '../rules/votes.ts';
import { getMeetingSettings } from '../settings.ts';
import { meetingsTranslations } from '../translations.ts';
import { changeVote, loadVote, type VoteContext } from './change-vote.ts';
import { assertOwnersAbsent, endProxy } from './check-in.ts';
import { getVoter } from './voting-list.ts';

type ProxyInput = ParsedInput<typeof recordProxyEndpoint>;

function getHolder(
  rights: VotingRight[],
  { relation, holderEntryId, holderName }: ProxyInput,
): ProxyHolder {
  if (relation === 'member' && holderEntryId !== null) {
    return getVoter(rights, holderEntryId).voter;
  }
  if (relation !== 'member' && holderName !== '') {
    return { personId: null, name: holderName };
  }
  throw new ApiError('PROXY_HOLDER_MISSING');
}

/** Omits the authorisations of persons who are not owners on the meeting day. */
async function listOtherHolders({
  transaction,
  meeting,
  rights,
  right,
}: VoteContext): Promise<ProxyHolder[]> {
  const otherEntryIds = rights
    .filter((other) => other !== right)
    .flatMap(({ entryIds }) => entryIds);
  return transaction
    .selectFrom('meetingProxies')
    .leftJoin('householdPersons', 'householdPersons.id', 'meetingProxies.holderEntryId')
    .select(['personId', 'holderName as name'])
    .where('meetingId', '=', meeting.id)
    .where('entryId', '=', matchAnyId(otherEntryIds))
    .execute();
}

export function recordProxy(
  dependencies: Dependencies,
  actor: MemberActor,
  input: ProxyInput,
): Promise<void> {
  const { relation, signedOn } = input;
  return changeVote(dependencies, actor, input, async (context) => {
    const { transaction, meeting, rights, right, key, now } = context;
    const vote = await loadVote(context);
    assertOwnersAbsent(vote);
    const holder = getHolder(rights, input);
    const settings = await getMeetingSettings(transaction, actor.associationId);
    const refusal = findProxyRefusal(
      {
        holder,
        relation,
        signedOn,
        owners: right.owners,
        otherHolders: await listOtherHolders(context),
        meetingDate: meeting.date,
        today: actor.today,
      },
      settings,
    );
    if (refusal !== null) {
      const name = formatPersonName(holder.name, actor.language);
      const rule = meetingsTranslations[actor.language].proxyRules[settings.proxyEligibility];
      throw new ApiError(refusal, { name, rule, maxProxyCount: settings.maxProxyCount });
    }
    if (
      vote.proxy?.name === holder.name &&
      vote.proxy.signedOn === signedOn &&
      vote.proxy.isPresent
    ) {
      return;
    }

    await endProxy(context);
    await transaction
      .insertInto('meetingProxies')
      .values({
        ...key,
        relation,
        holderEntryId: relation === 'member' ? input.holderEntryId : null,
        holderName: holder.name,
        signedOn,
        seenAt: now,
      })
      .execute();
    await recordAuditEvent(
      transaction,
      dependencies.clock,
      actor,
      'meeting_proxy_seen',
      right.apartmentNumbers.join(', '),
    );
  });
}

export function deleteProxy(
  dependencies: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof deleteProxyEndpoint>,
): Promise<void> {
  return changeVote(dependencies, actor, input, endProxy);
}
