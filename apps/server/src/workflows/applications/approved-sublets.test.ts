import { randomUUID } from 'node:crypto';
import {
  reopenApplicationEndpoint,
  shortenSubletEndpoint,
} from '@brf/contract/modules/applications';
import {
  createOwnSubletInviteEndpoint,
  listOwnSubletsEndpoint,
} from '@brf/contract/workflows/sublets';
import { describe, expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import { runCli } from '../../../test/clients/run-cli.ts';
import {
  approveTestApplication,
  createTestApplicant,
  createTestApplication,
  decideTestApplication,
  setTestApplicationSettings,
} from '../../../test/factories/applications.ts';
import { setTestFee } from '../../../test/factories/fees.ts';
import {
  createTestUser,
  redeemTestInvite,
  type TestResident,
} from '../../../test/factories/members.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { billTestMonth } from '../../../test/factories/spaces.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { reviewSubletsJob } from '../../modules/applications/jobs.ts';

await setUpTestServer();

describe('an approved sublet', () => {
  async function createFeePayer() {
    const resident = await createTestApplicant();
    await setTestFee(resident);
    await setTestApplicationSettings(resident.association, { subletFeePercent: 10 });
    return resident;
  }

  /** Issues the notice on the 1st of each month, and returns the sublet lines' amounts per notice. */
  async function billMonths(resident: TestResident, months: string[]) {
    const amounts = [];
    for (const month of months) {
      const lines = await billTestMonth(resident, month);
      amounts.push(lines.map(([, amountOre]) => amountOre));
    }
    return amounts;
  }

  test('lets the owner invite the subtenant for the approved period', async () => {
    const resident = await createTestApplicant();
    const application = await createTestApplication(resident);

    await decideTestApplication(resident.association, application, { lastDay: '2027-05-31' });

    expect(await resident.apiClient.callEndpoint(listOwnSubletsEndpoint, {})).toMatchObject([
      { subtenantName: 'Tove Sand', startsOn: '2027-03-15', endsOn: '2027-06-01' },
    ]);
  });

  test('has no fee by default', async () => {
    const resident = await createTestApplicant();
    await setTestFee(resident);

    await approveTestApplication(resident);

    expect(await billMonths(resident, ['2027-02'])).toEqual([[]]);
  });

  test('is billed per calendar month, below a twelfth of the cap of 5,960 kr', async () => {
    const resident = await createFeePayer();

    await approveTestApplication(resident, { lastDay: '2027-04-02' });

    expect(await billMonths(resident, ['2027-02', '2027-03', '2027-04'])).toEqual([
      [49_600],
      [49_600],
      [],
    ]);
  });

  test('that ends early is credited for the invoiced month after its end', async () => {
    const resident = await createFeePayer();
    const { applicationId } = await approveTestApplication(resident);
    await billMonths(resident, ['2027-02', '2027-03']);

    await resident.apiClient.callEndpoint(shortenSubletEndpoint, {
      applicationId,
      lastDay: '2027-03-31',
    });

    expect(await billMonths(resident, ['2027-04'])).toEqual([[-49_600]]);
  });

  test('cannot be extended without a new application', async () => {
    const resident = await createTestApplicant();
    const { applicationId } = await approveTestApplication(resident);

    const request = resident.apiClient.callEndpoint(shortenSubletEndpoint, {
      applicationId,
      lastDay: '2027-06-11',
    });

    await expect(request).rejects.toMatchObject({ code: 'APPLICATION_PERIOD_INVALID' });
  });

  test('is continued by its extension, and their shared month is billed once', async () => {
    const resident = await createFeePayer();
    await approveTestApplication(resident, { lastDay: '2027-03-20' });

    await approveTestApplication(resident, { firstDay: '2027-03-21', lastDay: '2027-04-30' });

    expect(await resident.apiClient.callEndpoint(listOwnSubletsEndpoint, {})).toMatchObject([
      { endsOn: '2027-05-01' },
    ]);
    expect(await billMonths(resident, ['2027-02', '2027-03'])).toEqual([[49_600], [49_600]]);
  });

  test('follows a price base amount that the operator adds', async () => {
    const resident = await createFeePayer();
    await setServerTime('2027-12-01T06:00:00Z');
    const owner = { ...resident, ...(await createTestUser(resident)) };
    const association = {
      ...resident.association,
      admin: await createTestUser(resident.association.admin),
    };
    await approveTestApplication(
      { ...owner, association },
      { firstDay: '2028-01-01', lastDay: '2028-01-31' },
    );

    await runCli(['set-price-base-amount', '--year', '2028', '--kronor', '60000']);
    await runScheduledJob(reviewSubletsJob);

    expect(await billMonths({ ...owner, association }, ['2027-12'])).toEqual([[50_000]]);
  });

  test('ends with its fee when the decision is revoked', async () => {
    const resident = await createFeePayer();
    const application = await approveTestApplication(resident);

    await resident.association.admin.apiClient.callEndpoint(reopenApplicationEndpoint, application);

    expect(await resident.apiClient.callEndpoint(listOwnSubletsEndpoint, {})).toEqual([]);
    expect(await billMonths(resident, ['2027-02'])).toEqual([[]]);
  });

  test('reminds the owner and the subtenant once before its end', async () => {
    const resident = await createTestApplicant();
    await approveTestApplication(resident, { firstDay: '2027-02-01', lastDay: '2027-02-20' });
    const [{ id: subletId }] = await resident.apiClient.callEndpoint(listOwnSubletsEndpoint, {});
    const subtenant = await createTestUser();
    await redeemTestInvite(
      subtenant,
      await resident.apiClient.callEndpoint(createOwnSubletInviteEndpoint, {
        id: randomUUID(),
        subletId,
      }),
    );

    await runScheduledJob(reviewSubletsJob);
    await runScheduledJob(reviewSubletsJob);

    const inboxes = await Promise.all([resident, subtenant].map(listTestNotifications));
    expect(
      inboxes.map((inbox) => inbox.filter(({ title }) => title === 'The sublet ends soon').length),
    ).toEqual([1, 1]);
  });
});
