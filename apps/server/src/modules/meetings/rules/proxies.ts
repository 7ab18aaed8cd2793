import type { MeetingSettings } from '@brf/contract/modules/meetings';
import { proxyRelationSchema, type ProxyRelation } from '@brf/contract/modules/meetings/attendance';
import { Temporal } from 'temporal-polyfill';
import type { Voter } from './votes.ts';

export interface ProxyHolder {
  /** Null unless the holder was chosen among the members. */
  personId: string | null;
  name: string;
}

export interface ProxyRequest {
  holder: ProxyHolder;
  relation: ProxyRelation;
  signedOn: string;
  /** The owners who share the vote. */
  owners: Pick<Voter, 'personId' | 'isLegalPerson'>[];
  /** The holder of each authorisation for another vote. */
  otherHolders: ProxyHolder[];
  meetingDate: string;
  today: string;
}

type ProxyRefusal =
  'PROXY_IS_OWNER' | 'PROXY_DATE_INVALID' | 'PROXY_NOT_ELIGIBLE' | 'PROXY_LIMIT_REACHED';

const ELIGIBLE_RELATIONS: Record<MeetingSettings['proxyEligibility'], ProxyRelation[]> = {
  statute: ['member', 'partner'],
  relatives: ['member', 'partner', 'relative'],
  anyone: proxyRelationSchema.options,
};

function normaliseName(name: string): string {
  return name.toLowerCase().replace(/\s+/g, ' ');
}

/** A holder who is not a member has no id, so the name identifies them. */
function isSameHolder(first: ProxyHolder, second: ProxyHolder): boolean {
  return first.personId !== null && second.personId !== null
    ? first.personId === second.personId
    : normaliseName(first.name) === normaliseName(second.name);
}

/** Returns the rule that the authorisation violates (BRL 9:14, EFL 6:4), or null. */
export function findProxyRefusal(
  { holder, relation, signedOn, owners, otherHolders, meetingDate, today }: ProxyRequest,
  { proxyEligibility, maxProxyCount }: Pick<MeetingSettings, 'proxyEligibility' | 'maxProxyCount'>,
): ProxyRefusal | null {
  if (owners.some(({ personId }) => personId === holder.personId)) {
    return 'PROXY_IS_OWNER';
  }
  const earliestSignedOn = Temporal.PlainDate.from(meetingDate).subtract({ years: 1 }).toString();
  if (signedOn < earliestSignedOn || signedOn > today || signedOn > meetingDate) {
    return 'PROXY_DATE_INVALID';
  }
  const canSendAnyone = owners.every(({ isLegalPerson }) => isLegalPerson);
  if (!canSendAnyone && !ELIGIBLE_RELATIONS[proxyEligibility].includes(relation)) {
    return 'PROXY_NOT_ELIGIBLE';
  }
  const heldCount = otherHolders.filter((other) => isSameHolder(other, holder)).length;
  return heldCount >= maxProxyCount ? 'PROXY_LIMIT_REACHED' : null;
}
