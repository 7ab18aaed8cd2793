import type { MeetingSettings } from '@brf/contract/modules/meetings';
import { expect, test } from 'vitest';
import { STATUTORY_SETTINGS } from '../settings.ts';
import { findProxyRefusal, type ProxyRequest } from './proxies.ts';

const OUTSIDER = { personId: null, name: 'Bo Ek' };
const REQUEST: ProxyRequest = {
  holder: { personId: 'bo', name: 'Bo Ek' },
  relation: 'member',
  signedOn: '2027-05-01',
  owners: [{ personId: 'greta', isLegalPerson: false }],
  otherHolders: [],
  meetingDate: '2027-05-18',
  today: '2027-05-18',
};

test.each<[string, Partial<ProxyRequest>, Partial<MeetingSettings>, string | null]>([
  ['a member', {}, {}, null],
  ['a partner', { relation: 'partner', holder: OUTSIDER }, {}, null],
  ['a relative', { relation: 'relative', holder: OUTSIDER }, {}, 'PROXY_NOT_ELIGIBLE'],
  [
    'a relative whom the bylaws allow',
    { relation: 'relative', holder: OUTSIDER },
    { proxyEligibility: 'relatives' },
    null,
  ],
  [
    'an outsider where relatives are allowed',
    { relation: 'other', holder: OUTSIDER },
    { proxyEligibility: 'relatives' },
    'PROXY_NOT_ELIGIBLE',
  ],
  [
    'an outsider where anyone is allowed',
    { relation: 'other', holder: OUTSIDER },
    { proxyEligibility: 'anyone' },
    null,
  ],
  [
    'an outsider for a company',
    { relation: 'other', holder: OUTSIDER, owners: [{ personId: 'ab', isLegalPerson: true }] },
    {},
    null,
  ],
  [
    'a joint owner of the vote',
    { owners: [{ personId: 'bo', isLegalPerson: false }] },
    {},
    'PROXY_IS_OWNER',
  ],
  ['a second authorisation', { otherHolders: [REQUEST.holder] }, {}, 'PROXY_LIMIT_REACHED'],
  [
    'a second authorisation by name',
    { otherHolders: [{ personId: null, name: 'bo  ek' }] },
    {},
    'PROXY_LIMIT_REACHED',
  ],
  [
    'a second authorisation that the bylaws allow',
    { otherHolders: [REQUEST.holder] },
    { maxProxyCount: 2 },
    null,
  ],
  [
    'a member with the same name as a holder',
    { otherHolders: [{ personId: 'other', name: 'Bo Ek' }] },
    {},
    null,
  ],
  ['an authorisation of exactly one year', { signedOn: '2026-05-18' }, {}, null],
  ['an older authorisation', { signedOn: '2026-05-17' }, {}, 'PROXY_DATE_INVALID'],
  ['a postdated authorisation', { today: '2027-04-30' }, {}, 'PROXY_DATE_INVALID'],
])('checks %s', (_title, request, settings, expected) => {
  expect(findProxyRefusal({ ...REQUEST, ...request }, { ...STATUTORY_SETTINGS, ...settings })).toBe(
    expected,
  );
});
