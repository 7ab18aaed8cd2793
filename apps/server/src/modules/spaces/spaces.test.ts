import { markLettersDeliveredEndpoint } from '@brf/contract/core/delivery';
import { importFeesEndpoint } from '@brf/contract/modules/fees';
import {
  answerOwnOfferEndpoint,
  getSpaceEndpoint,
  importSpaceQueueEndpoint,
  importSpacesEndpoint,
  recordOfferAnswerEndpoint,
  setContractEndEndpoint,
  setOwnNoticeEndpoint,
  setQueueEntryEndpoint,
  updateSpaceEndpoint,
  updateSpaceSettingsEndpoint,
} from '@brf/contract/modules/spaces';
import { describe, expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import { createTestHousehold, createTestLetterBatch } from '../../../test/factories/delivery.ts';
import {
  createTestFeeExtra,
  createTestFeePayer,
  issueTestNotice,
  setTestFee,
} from '../../../test/factories/fees.ts';
import {
  createTestApartment,
  createTestResident,
  setTestModuleEnabled,
  type TestResident,
} from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import {
  assignTestSpace,
  createTestOffer,
  createTestSpace,
  getTestSpaces,
  joinTestQueue,
} from '../../../test/factories/spaces.ts';
import { countResults } from '../../../test/results.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { advanceOffersJob } from './jobs.ts';
import { isExtraForSpace } from './space-words.ts';

await setUpTestServer();

async function createResident() {
  const resident = await createTestFeePayer();
  await setTestModuleEnabled(resident.association.admin, 'spaces', true);
  await setTestFee(resident);
  return resident;
}

/** Returns the lines after the fee on the notice that is issued on the 1st of `month`. */
async function billMonth(resident: TestResident, month: string) {
  await setServerTime(`${month}-01T08:00:00Z`);
  const { lines } = await issueTestNotice(resident);
  return lines.slice(1).map(({ description, amountOre }) => [description, amountOre]);
}

async function runOfferJobAt(time: string) {
  await setServerTime(time);
  await runScheduledJob(advanceOffersJob);
}

function importFile({ association }: TestResident, rows: string[]) {
  const content = ['Plats;Typ;Hyra;Lägenhet', ...rows].join('\n');
  return association.admin.apiClient.uploadFile(importSpacesEndpoint, { mode: 'save' }, content);
}

describe('a contract', () => {
  test('cannot overlap another', async () => {
    const resident = await createResident();
    const space = await createTestSpace(resident.association);
    await assignTestSpace(resident, space);

    const request = assignTestSpace(await createTestResident(resident.association), space);

    await expect(request).rejects.toMatchObject({ code: 'SPACE_TAKEN' });
  });

  test('that starts in an invoiced month has that month on the next notice', async () => {
    const resident = await createResident();
    await billMonth(resident, '2027-02');

    await assignTestSpace(resident, await createTestSpace(resident.association), {
      startsOn: '2027-02-15',
    });

    expect(await billMonth(resident, '2027-03')).toEqual([
      ['P-plats 14', 65_000],
      ['P-plats 14, mars 2027', 65_000],
    ]);
  });

  test('replaces a fee extra without billing a month twice', async () => {
    const resident = await createResident();
    const extra = await createTestFeeExtra(resident);
    await billMonth(resident, '2027-02');

    await assignTestSpace(resident, await createTestSpace(resident.association), {
      startsOn: '2027-02-01',
      replacedItemId: extra.id,
    });

    expect(await billMonth(resident, '2027-03')).toEqual([['P-plats 14', 65_000]]);
  });

  test('that is cancelled credits its invoiced months', async () => {
    const resident = await createResident();
    const { contractId, startsOn } = await assignTestSpace(
      resident,
      await createTestSpace(resident.association),
    );
    await billMonth(resident, '2027-02');

    await resident.association.admin.apiClient.callEndpoint(setContractEndEndpoint, {
      contractId,
      endsOn: startsOn,
    });

    expect(await billMonth(resident, '2027-03')).toEqual([['P-plats 14, mars 2027', -65_000]]);
  });

  test('gets a new price from the first notice that is not issued', async () => {
    const resident = await createResident();
    const space = await createTestSpace(resident.association);
    await assignTestSpace(resident, space);
    await billMonth(resident, '2027-02');

    await resident.association.admin.apiClient.callEndpoint(updateSpaceEndpoint, {
      ...space,
      monthlyPriceOre: 70_000,
    });

    expect(await billMonth(resident, '2027-03')).toEqual([['P-plats 14', 70_000]]);
  });

  test('is billed through the three months after the notice', async () => {
    const resident = await createResident();
    const { contractId } = await assignTestSpace(
      resident,
      await createTestSpace(resident.association),
    );

    await resident.apiClient.callEndpoint(setOwnNoticeEndpoint, {
      contractId,
      hasGivenNotice: true,
    });

    expect((await getTestSpaces(resident)).contracts).toMatchObject([{ endsOn: '2027-06-01' }]);
    await billMonth(resident, '2027-02');
    await billMonth(resident, '2027-03');
    expect([await billMonth(resident, '2027-04'), await billMonth(resident, '2027-05')]).toEqual([
      [['P-plats 14', 65_000]],
      [],
    ]);
  });

  test('continues, and its offer ends, when the notice is withdrawn', async () => {
    const resident = await createResident();
    const neighbour = await createTestResident(resident.association);
    await resident.association.admin.apiClient.callEndpoint(updateSpaceSettingsEndpoint, {
      offerDayCount: 7,
      noticeMonthCount: 0,
      version: 0,
    });
    const { contractId } = await assignTestSpace(
      resident,
      await createTestSpace(resident.association),
    );
    await joinTestQueue(neighbour);
    await resident.apiClient.callEndpoint(setOwnNoticeEndpoint, {
      contractId,
      hasGivenNotice: true,
    });
    const { offers } = await getTestSpaces(neighbour);

    await resident.apiClient.callEndpoint(setOwnNoticeEndpoint, {
      contractId,
      hasGivenNotice: false,
    });

    expect([offers, (await getTestSpaces(neighbour)).offers]).toMatchObject([
      [{ startsOn: '2027-03-01' }],
      [],
    ]);
    expect(await billMonth(resident, '2027-02')).toEqual([['P-plats 14', 65_000]]);
  });
});

describe('an offer', () => {
  async function createQueue() {
    const first = await createResident();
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

  test('on paper starts its time when the letter is delivered', async () => {
    const { association } = await createResident();
    const { apiClient } = association.admin;
    const { apartment } = await createTestHousehold(association, [{ name: 'Greta Holm' }]);
    const space = await createTestSpace(association);
    await apiClient.callEndpoint(setQueueEntryEndpoint, {
      type: 'outdoor',
      apartmentId: apartment.id,
      joinedOn: '2020-01-01',
    });
    await runOfferJobAt('2027-02-20T08:00:00Z');

    await apiClient.callEndpoint(
      markLettersDeliveredEndpoint,
      await createTestLetterBatch(association),
    );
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

  test('passes on when its household moves out, which also leaves the queue', async () => {
    const { first, second } = await createQueue();

    await scheduleTestMoveOut(first);
    await runScheduledJob(advanceOffersJob);

    expect(await getTestSpaces(second)).toMatchObject({
      offers: [{}],
      queues: [{ position: 1, waitingCount: 1 }],
    });
  });
});

describe('an import', () => {
  test("converts the holder's extra, and lists another household's extra for the same space", async () => {
    const resident = await createResident();
    const neighbour = await createTestResident(resident.association);
    await createTestFeeExtra(resident);
    await createTestFeeExtra(neighbour);

    const result = await importFile(resident, [
      `14;P-plats;650;${resident.apartment.apartmentNumber}`,
    ]);

    expect(result.remainingExtras).toMatchObject([
      { apartmentNumber: neighbour.apartment.apartmentNumber },
    ]);
    expect(await billMonth(resident, '2027-02')).toEqual([['P-plats 14', 65_000]]);
  });

  test('changes nothing when it is repeated', async () => {
    const resident = await createResident();
    const rows = [`14;Garage;650;${resident.apartment.apartmentNumber}`, '15;Garage;650;'];
    await importFile(resident, rows);

    expect(await importFile(resident, rows)).toMatchObject({ changeCount: 0 });
  });

  test('never replaces a holder', async () => {
    const resident = await createResident();
    const { apartmentNumber } = await createTestApartment(resident.association);
    await assignTestSpace(resident, await createTestSpace(resident.association));

    const request = importFile(resident, [`14;P-plats;650;${apartmentNumber}`]);

    await expect(request).rejects.toMatchObject({
      code: 'ROW_SPACE_TAKEN',
      details: { rowNumber: 2 },
    });
  });

  test('of a queue keeps the original dates', async () => {
    const resident = await createResident();
    const { apartmentNumber } = await createTestApartment(resident.association);
    await createTestSpace(resident.association, { isOffered: false });
    await joinTestQueue(resident);

    await resident.association.admin.apiClient.uploadFile(
      importSpaceQueueEndpoint,
      { mode: 'save' },
      `Lägenhet;Typ;Ködatum\n${apartmentNumber};Parkering;2019-05-14`,
    );

    expect((await getTestSpaces(resident)).queues).toEqual([
      { type: 'outdoor', position: 2, waitingCount: 2, minPriceOre: 65_000 },
    ]);
  });

  test('of fees refuses parking that a contract already bills', async () => {
    const resident = await createResident();
    await assignTestSpace(resident, await createTestSpace(resident.association));

    const request = resident.association.admin.apiClient.uploadFile(
      importFeesEndpoint,
      { mode: 'save' },
      `Lägenhet;Avgift;Parkering\n${resident.apartment.apartmentNumber};4200;650`,
    );

    await expect(request).rejects.toMatchObject({ code: 'FEE_EXTRA_HAS_CONTRACT' });
  });
});

test.each([
  ['P-plats 14', 'outdoor', true],
  ['P-plats 141', 'outdoor', false],
  ['Parkering', 'garage', true],
  ['Parkering', 'storage', false],
  ['Garage nr 14', 'outdoor', false],
  ['Bredband', 'outdoor', false],
] as const)('the extra %s is for %s 14: %s', (description, type, expected) => {
  expect(isExtraForSpace(description, { type, spaceNumber: '14' })).toBe(expected);
});
