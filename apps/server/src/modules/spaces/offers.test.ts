import {
  answerOwnOfferEndpoint,
  getSpaceEndpoint,
  recordOfferAnswerEndpoint,
  setQueueEntryEndpoint,
} from '@brf/contract/modules/spaces';
import { describe, expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import { createTestHousehold, deliverTestLetters } from '../../../test/factories/delivery.ts';
import { createTestResident } from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import {
  assignTestSpace,
  createTestOffer,
  createTestSpace,
  createTestSpaceResident,
  getTestSpaces,
  joinTestQueue,
} from '../../../test/factories/spaces.ts';
import { countResults } from '../../../test/results.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { advanceOffersJob } from './jobs.ts';

await setUpTestServer();

async function runOfferJobAt(time: string) {
  await setServerTime(time);
  await runScheduledJob(advanceOffersJob);
}

describe('an offer', () => {
  async function createQueue() {
    const first = await createTestSpaceResident();
    const second = await createTestResident(first.association);
    const offer = await createTestOffer(first);
    await joinTestQueue(second);
    return { first, second, offer };
  }

  test('stays open through its last day', async () => {
    const { first } = await createQueue();

    await runOfferJobAt('2027-02-08T22:00:00Z');

    expect((await getTestSpaces(first)).offers).toMatchObject([{ expiresOn: '2027-02-08' }]);
  });

  test('goes to the next in the queue when it is not answered', async () => {
    const { first, second } = await createQueue();

    await runOfferJobAt('2027-02-09T08:00:00Z');

    expect(await getTestSpaces(first)).toMatchObject({ offers: [], queues: [{ position: 1 }] });
    expect((await getTestSpaces(second)).offers).toMatchObject([{ expiresOn: '2027-02-16' }]);
  });

  test('cannot be accepted after its last day, also before the job has run', async () => {
    const { first, offer } = await createQueue();
    await setServerTime('2027-02-09T08:00:00Z');

    const request = first.apiClient.callEndpoint(answerOwnOfferEndpoint, offer);

    await expect(request).rejects.toMatchObject({ code: 'SPACE_OFFER_CLOSED' });
  });

  test('goes to the next in the queue when it is declined', async () => {
    const { first, second, offer } = await createQueue();

    await first.apiClient.callEndpoint(answerOwnOfferEndpoint, { ...offer, isAccepted: false });

    expect((await getTestSpaces(second)).offers).toHaveLength(1);
  });

  test('gives one contract for two concurrent acceptances', async () => {
    const { first, offer } = await createQueue();

    await Promise.all([
      first.apiClient.callEndpoint(answerOwnOfferEndpoint, offer),
      first.association.admin.apiClient.callEndpoint(recordOfferAnswerEndpoint, offer),
    ]);

    expect(await getTestSpaces(first)).toMatchObject({
      contracts: [{}],
      queues: [{ position: null }],
    });
  });

  test("gives one contract when its acceptance races the board's assignment", async () => {
    const { first, second, offer } = await createQueue();

    const counts = await countResults([
      first.apiClient.callEndpoint(answerOwnOfferEndpoint, offer),
      assignTestSpace(second, offer, { reason: 'Disability permit' }),
    ]);

    expect(counts.OK).toBe(1);
  });

  test('on paper counts its expiry from the delivery of the letter', async () => {
    const { association } = await createTestSpaceResident();
    const { apiClient } = association.admin;
    const { apartment } = await createTestHousehold(association, [{ name: 'Greta Holm' }]);
    const space = await createTestSpace(association);
    await apiClient.callEndpoint(setQueueEntryEndpoint, {
      type: 'outdoor',
      apartmentId: apartment.id,
      joinedOn: '2020-01-01',
    });
    await runOfferJobAt('2027-02-20T08:00:00Z');

    await deliverTestLetters(association);
    await runOfferJobAt('2027-02-20T09:00:00Z');

    expect(await apiClient.callEndpoint(getSpaceEndpoint, space)).toMatchObject({
      offer: { expiresOn: '2027-02-27' },
    });
  });

  test('can be bypassed only with a reason', async () => {
    const { second, offer } = await createQueue();

    await expect(assignTestSpace(second, offer)).rejects.toMatchObject({
      code: 'SPACE_REASON_REQUIRED',
    });
  });

  test('goes to the next in the queue when a move-out removes its household', async () => {
    const { first, second } = await createQueue();

    await scheduleTestMoveOut(first);
    await runScheduledJob(advanceOffersJob);

    expect(await getTestSpaces(second)).toMatchObject({
      offers: [{}],
      queues: [{ position: 1, waitingCount: 1 }],
    });
  });
});
