import { importFeesEndpoint } from '@brf/contract/modules/fees';
import { importSpaceQueueEndpoint, importSpacesEndpoint } from '@brf/contract/modules/spaces';
import { describe, expect, test } from 'vitest';
import { createTestFeeExtra } from '../../../test/factories/fees.ts';
import {
  createTestApartment,
  createTestResident,
  type TestResident,
} from '../../../test/factories/members.ts';
import {
  assignTestSpace,
  billTestMonth,
  createTestSpace,
  createTestSpaceResident,
  getTestSpaces,
  joinTestQueue,
} from '../../../test/factories/spaces.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

function importFile({ association }: TestResident, rows: string[]) {
  const content = ['Plats;Typ;Hyra;Lägenhet', ...rows].join('\n');
  return association.admin.apiClient.uploadFile(importSpacesEndpoint, { mode: 'save' }, content);
}

describe('an import', () => {
  test("converts the holder's extra, and lists another household's extra for the same space", async () => {
    const resident = await createTestSpaceResident();
    const neighbour = await createTestResident(resident.association);
    await createTestFeeExtra(resident);
    await createTestFeeExtra(neighbour);

    const result = await importFile(resident, [
      `14;P-plats;650;${resident.apartment.apartmentNumber}`,
    ]);

    expect(result.remainingExtras).toMatchObject([
      { apartmentNumber: neighbour.apartment.apartmentNumber },
    ]);
    expect(await billTestMonth(resident, '2027-02')).toEqual([['P-plats 14', 65_000]]);
  });

  test('changes nothing when it is repeated', async () => {
    const resident = await createTestSpaceResident();
    const rows = [`14;Garage;650;${resident.apartment.apartmentNumber}`, '15;Garage;650;'];
    await importFile(resident, rows);

    expect(await importFile(resident, rows)).toMatchObject({ changeCount: 0 });
  });

  test('never replaces a holder', async () => {
    const resident = await createTestSpaceResident();
    const { apartmentNumber } = await createTestApartment(resident.association);
    await assignTestSpace(resident, await createTestSpace(resident.association));

    const request = importFile(resident, [`14;P-plats;650;${apartmentNumber}`]);

    await expect(request).rejects.toMatchObject({
      code: 'ROW_SPACE_TAKEN',
      details: { rowNumber: 2 },
    });
  });

  test('of a queue keeps the original dates', async () => {
    const resident = await createTestSpaceResident();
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
    const resident = await createTestSpaceResident();
    await assignTestSpace(resident, await createTestSpace(resident.association));

    const request = resident.association.admin.apiClient.uploadFile(
      importFeesEndpoint,
      { mode: 'save' },
      `Lägenhet;Avgift;Parkering\n${resident.apartment.apartmentNumber};4200;650`,
    );

    await expect(request).rejects.toMatchObject({ code: 'FEE_EXTRA_HAS_CONTRACT' });
  });
});
