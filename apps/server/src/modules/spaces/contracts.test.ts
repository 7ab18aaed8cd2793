import {
  setContractEndEndpoint,
  setOwnNoticeEndpoint,
  updateSpaceEndpoint,
  updateSpaceSettingsEndpoint,
} from '@brf/contract/modules/spaces';
import { describe, expect, test } from 'vitest';
import { createTestFeeExtra } from '../../../test/factories/fees.ts';
import { createTestResident } from '../../../test/factories/members.ts';
import {
  assignTestSpace,
  billTestMonth,
  createTestSpace,
  createTestSpaceResident,
  getTestSpaces,
  joinTestQueue,
} from '../../../test/factories/spaces.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { isExtraForSpace } from './space-words.ts';

await setUpTestServer();

describe('a contract', () => {
  test('cannot overlap another', async () => {
    const resident = await createTestSpaceResident();
    const space = await createTestSpace(resident.association);
    await assignTestSpace(resident, space);

    const request = assignTestSpace(await createTestResident(resident.association), space);

    await expect(request).rejects.toMatchObject({ code: 'SPACE_TAKEN' });
  });

  test('that starts in an invoiced month has that month on the next notice', async () => {
    const resident = await createTestSpaceResident();
    await billTestMonth(resident, '2027-02');

    await assignTestSpace(resident, await createTestSpace(resident.association), {
      startsOn: '2027-02-15',
    });

    expect(await billTestMonth(resident, '2027-03')).toEqual([
      ['P-plats 14', 65_000],
      ['P-plats 14, mars 2027', 65_000],
    ]);
  });

  test('replaces a fee extra without billing a month twice', async () => {
    const resident = await createTestSpaceResident();
    const extra = await createTestFeeExtra(resident);
    await billTestMonth(resident, '2027-02');

    await assignTestSpace(resident, await createTestSpace(resident.association), {
      startsOn: '2027-02-01',
      replacedItemId: extra.id,
    });

    expect(await billTestMonth(resident, '2027-03')).toEqual([['P-plats 14', 65_000]]);
  });

  test('that is cancelled credits its invoiced months', async () => {
    const resident = await createTestSpaceResident();
    const { contractId, startsOn } = await assignTestSpace(
      resident,
      await createTestSpace(resident.association),
    );
    await billTestMonth(resident, '2027-02');

    await resident.association.admin.apiClient.callEndpoint(setContractEndEndpoint, {
      contractId,
      endsOn: startsOn,
    });

    expect(await billTestMonth(resident, '2027-03')).toEqual([['P-plats 14, mars 2027', -65_000]]);
  });

  test('gets a new price from the first notice that is not issued', async () => {
    const resident = await createTestSpaceResident();
    const space = await createTestSpace(resident.association);
    await assignTestSpace(resident, space);
    await billTestMonth(resident, '2027-02');

    await resident.association.admin.apiClient.callEndpoint(updateSpaceEndpoint, {
      ...space,
      monthlyPriceOre: 70_000,
    });

    expect(await billTestMonth(resident, '2027-03')).toEqual([['P-plats 14', 70_000]]);
  });

  test('is billed through the three months after the notice', async () => {
    const resident = await createTestSpaceResident();
    const { contractId } = await assignTestSpace(
      resident,
      await createTestSpace(resident.association),
    );

    await resident.apiClient.callEndpoint(setOwnNoticeEndpoint, {
      contractId,
      hasGivenNotice: true,
    });

    expect((await getTestSpaces(resident)).contracts).toMatchObject([{ endsOn: '2027-06-01' }]);
    await billTestMonth(resident, '2027-02');
    await billTestMonth(resident, '2027-03');
    expect([
      await billTestMonth(resident, '2027-04'),
      await billTestMonth(resident, '2027-05'),
    ]).toEqual([[['P-plats 14', 65_000]], []]);
  });

  test('continues, and its offer ends, when the notice is withdrawn', async () => {
    const resident = await createTestSpaceResident();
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
    expect(await billTestMonth(resident, '2027-02')).toEqual([['P-plats 14', 65_000]]);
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
