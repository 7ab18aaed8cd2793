import { requestSignInCodeEndpoint } from '@brf/contract/core/accounts';
import { setWaitlistEntryEndpoint } from '@brf/contract/modules/bookings';
import { expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import {
  createSlotInput,
  createTestBooking,
  createTestResource,
} from '../../../test/factories/bookings.ts';
import { createAuthorAndReader, reportTestContent } from '../../../test/factories/moderation.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { deleteExpiredDataJob } from './jobs.ts';

const { database } = (await setUpTestServer()).dependencies;

async function createExpiringRows() {
  const { author, reader, post } = await createAuthorAndReader();
  const resource = await createTestResource(author.association);
  await createTestBooking(author, resource);
  await reader.apiClient.callEndpoint(setWaitlistEntryEndpoint, {
    ...createSlotInput(resource),
    isWaitlisted: true,
  });
  await reader.apiClient.callEndpoint(requestSignInCodeEndpoint, {
    email: reader.email,
    language: 'en',
  });
  await reportTestContent(reader, 'post', post.id);
}

async function runJobAt(time: string) {
  await setServerTime(time);
  await runScheduledJob(deleteExpiredDataJob);
}

test.each([
  ['signInCodes', '2027-02-01T08:59:00Z', '2027-02-01T09:01:00Z'],
  ['attempts', '2027-02-01T08:59:00Z', '2027-02-01T09:01:00Z'],
  ['waitlistEntries', '2027-02-01T17:59:00Z', '2027-02-01T18:01:00Z'],
  ['sessions', '2027-07-31T07:59:00Z', '2027-07-31T08:01:00Z'],
  ['contentReports', '2028-02-01T07:59:00Z', '2028-02-01T08:01:00Z'],
] as const)('keeps %s at %s and deletes them at %s', async (table, validTime, expiredTime) => {
  await createExpiringRows();
  const query = database.selectFrom(table).selectAll();

  await runJobAt(validTime);
  expect(await query.execute()).not.toEqual([]);

  await runJobAt(expiredTime);
  expect(await query.execute()).toEqual([]);
});

test("deletes expired invites except the association's latest", async () => {
  const { reader } = await createAuthorAndReader();

  await runJobAt('2028-02-01T08:00:00Z');

  const invites = await database
    .selectFrom('invites')
    .select('id')
    .where('associationId', '=', reader.association.id)
    .execute();
  expect(invites).toHaveLength(1);
});
