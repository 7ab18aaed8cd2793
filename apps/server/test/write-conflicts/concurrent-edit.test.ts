import { isPathParameter } from '@brf/contract/protocol/endpoint';
import { beforeAll, describe, expect, test } from 'vitest';
import { authorisationCases } from '../authorisation/all-cases.ts';
import { createFixture, type Fixture } from '../authorisation/case-fixture.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';
import { createChangedValue } from './changed-values.ts';

await setUpTestServer();

/** The PUT endpoints that need no `version`, by reason. */
const UNVERSIONED_PATHS = {
  singleOwner: [
    '/v1/common-faults/:faultId/follow',
    '/v1/gym/subscription',
    '/v1/session/membership',
    '/v1/session/push-token',
    '/v1/me/name',
    '/v1/me/profile',
    '/v1/me/email',
    '/v1/me/language',
    '/v1/me/notice-consent',
    '/v1/meetings/:meetingId/answer',
    '/v1/me/device-language',
    '/v1/me/visibility/:setting',
    '/v1/notification-preferences/:category',
    '/v1/posts/:postId',
    '/v1/posts/:postId/heart',
    '/v1/posts/:postId/bookmark',
    '/v1/comments/:commentId',
    '/v1/listings/:listingId',
    '/v1/listings/:listingId/closed',
  ],
  /** The request sets one value that the user chose, so it reverts no other field. */
  singleValue: [
    '/v1/message-threads/:threadId/assignee',
    '/v1/message-threads/:threadId/status',
    '/v1/events/:eventId/sign-up',
    '/v1/events/:eventId/sign-ups/:householdId',
    '/v1/faults/:faultId/assignee',
    '/v1/faults/:faultId/service-key',
    '/v1/faults/:faultId/status',
    '/v1/fees/apartments/:apartmentId/rates/:startMonth',
    '/v1/gym/price',
    '/v1/household/inspection-visits/:visitId/answer',
    '/v1/inspection-visits/:visitId/answer',
    '/v1/inspection-rounds/:roundId/finished',
    '/v1/accounting/households/:householdId/reminders-paused',
    '/v1/apartments/:apartmentId/meter-readings/:month/:kind',
    '/v1/sublets/:subletId/end',
    '/v1/applications/:applicationId/sublet-end',
    '/v1/household/noise-notice',
    '/v1/household/space-queues/:type',
    '/v1/household/space-contracts/:contractId/notice',
    '/v1/space-contracts/:contractId/end',
    '/v1/space-queues/:type/:apartmentId',
    '/v1/register-entries/:entryId/account',
    '/v1/register-entries/:entryId/notice-consent',
    '/v1/meetings/:meetingId/items/:itemId/index',
    '/v1/meetings/:meetingId/annual-report-filing',
    '/v1/meetings/:meetingId/votes/:entryId/attendance',
    '/v1/meetings/:meetingId/votes/:entryId/ruling',
    '/v1/apartments/:apartmentId/move-out/date',
    '/v1/members/:membershipId/role',
    '/v1/association/modules/:module',
    '/v1/payment-settings/bankgiro',
    '/v1/resources/:resourceId/waitlist-entry',
    '/v1/consumption/leaderboard-name',
    '/v1/posting-statuses/:membershipId',
  ],
};

/** For the endpoints whose authorisation case has no input. */
const INPUT_FIELDS: Record<string, object> = {
  'PUT /v1/association': { timeZone: 'Europe/Stockholm', version: 1 },
  'PUT /v1/application-settings': { version: 0 },
  'PUT /v1/meeting-settings': {
    maxNoticeWeeks: 6,
    minOrdinaryNoticeWeeks: 2,
    minExtraNoticeWeeks: 2,
    version: 0,
  },
  'PUT /v1/space-settings': { version: 0 },
  'PUT /v1/billing-settings': { version: 0 },
  'PUT /v1/consumption/tariffs': { version: 0 },
  'PUT /v1/accounting/account-numbers': { version: 0 },
};

const updateCases = authorisationCases.filter(({ endpoint }) => endpoint.method === 'PUT');

test('every PUT endpoint has a version or a reason for having none', () => {
  const paths = updateCases
    .filter(({ endpoint }) => !('version' in endpoint.input.shape))
    .map(({ endpoint }) => endpoint.path);

  expect(paths.toSorted()).toEqual(Object.values(UNVERSIONED_PATHS).flat().toSorted());
});

describe.each(updateCases.filter(({ endpoint }) => 'version' in endpoint.input.shape))(
  '$title',
  (testCase) => {
    const { endpoint, title } = testCase;
    const fieldNames = Object.keys(endpoint.input.shape).filter(
      (name) => name !== 'version' && !isPathParameter(endpoint, name),
    );
    let fixture: Fixture;
    beforeAll(async () => {
      fixture = await createFixture(testCase, INPUT_FIELDS[title]);
      await fixture.getResultCode();
    });

    test.each(fieldNames)('refuses an outdated version with another %s', async (name) => {
      const value = await createChangedValue(fixture, name);

      expect(await fixture.getResultCode({ [name]: value })).toBe('EDIT_CONFLICT');
    });

    test('accepts a repeat of the update that took effect', async () => {
      expect(await fixture.getResultCode()).toBe('OK');
    });
  },
);
