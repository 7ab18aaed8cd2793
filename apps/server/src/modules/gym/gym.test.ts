import {
  cancelGymSubscriptionEndpoint,
  getGymEndpoint,
  listGymSubscribersEndpoint,
  setGymPriceEndpoint,
  startGymSubscriptionEndpoint,
} from '@brf/contract/modules/gym';
import { expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import { listTestInvoices } from '../../../test/factories/billing.ts';
import { createTestGymResident, startTestGymSubscription } from '../../../test/factories/gym.ts';
import { setTestModuleEnabled } from '../../../test/factories/members.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { exhaustInvoiceNumbers } from '../../../test/scenarios/exhaust-invoice-numbers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { executeGymRun } from './gym-invoices.ts';
import { issueGymInvoicesJob } from './jobs.ts';

const { dependencies } = await setUpTestServer();

async function createSubscriber() {
  const resident = await createTestGymResident();
  await startTestGymSubscription(resident);
  return resident;
}

async function runMarchJob() {
  await setServerTime('2027-03-01T08:10:00Z');
  await runScheduledJob(issueGymInvoicesJob);
}

test('starting a subscription invoices the current month', async () => {
  const resident = await createSubscriber();

  expect(await listTestInvoices(resident)).toMatchObject([
    { kind: 'gym', month: '2027-02', amountOre: 15_000, ocr: expect.stringMatching(/^\d+$/) },
  ]);
});

test('concurrent runs invoice a new month once', async () => {
  const resident = await createSubscriber();
  await setServerTime('2027-03-01T08:10:00Z');

  await Promise.all([
    executeGymRun(dependencies, resident.association.id),
    executeGymRun(dependencies, resident.association.id),
  ]);

  expect(await listTestInvoices(resident)).toMatchObject([
    { month: '2027-02' },
    { month: '2027-03' },
  ]);
});

test('a failure in one association does not stop the run of another', async () => {
  const failingResident = await createSubscriber();
  const resident = await createSubscriber();
  await exhaustInvoiceNumbers(dependencies.database, failingResident.association.id);

  await runMarchJob();

  expect(await listTestInvoices(failingResident)).toHaveLength(1);
  expect(await listTestInvoices(resident)).toHaveLength(2);
});

test('a cancelled subscription is listed as valid until the end of the month', async () => {
  const resident = await createSubscriber();

  await resident.apiClient.callEndpoint(cancelGymSubscriptionEndpoint, {});

  const { items } = await resident.association.admin.apiClient.callEndpoint(
    listGymSubscribersEndpoint,
    {},
  );
  expect(items).toMatchObject([{ name: resident.name, validUntil: '2027-02-28' }]);
});

test('a cancelled subscription ends without another invoice', async () => {
  const resident = await createSubscriber();
  await resident.apiClient.callEndpoint(cancelGymSubscriptionEndpoint, {});

  await runMarchJob();

  expect(await listTestInvoices(resident)).toHaveLength(1);
  expect(await resident.apiClient.callEndpoint(getGymEndpoint, {})).toMatchObject({
    subscription: null,
  });
});

test('resuming in the same month issues no second invoice', async () => {
  const resident = await createSubscriber();
  await resident.apiClient.callEndpoint(cancelGymSubscriptionEndpoint, {});

  await startTestGymSubscription(resident);

  expect(await listTestInvoices(resident)).toHaveLength(1);
});

test('nothing is invoiced while the module is disabled', async () => {
  const resident = await createSubscriber();
  await setTestModuleEnabled(resident.association.admin, 'gym', false);

  await runMarchJob();

  expect(await listTestInvoices(resident)).toHaveLength(1);
});

test('refuses a start at another price than the current one', async () => {
  const resident = await createTestGymResident();

  const response = resident.apiClient.callEndpoint(startGymSubscriptionEndpoint, { priceOre: 300 });

  await expect(response).rejects.toMatchObject({ code: 'GYM_PRICE_CHANGED' });
});

test('subscribers are notified of a new price', async () => {
  const resident = await createSubscriber();

  await resident.association.admin.apiClient.callEndpoint(setGymPriceEndpoint, {
    priceOre: 20_000,
  });

  expect((await listTestNotifications(resident))[0]?.body).toMatch(/200,00\skr/);
});

test('a month without a run is invoiced afterwards', async () => {
  const resident = await createSubscriber();

  await setServerTime('2027-04-02T08:10:00Z');
  await runScheduledJob(issueGymInvoicesJob);

  expect((await listTestInvoices(resident)).map(({ month }) => month).toSorted()).toEqual([
    '2027-02',
    '2027-03',
    '2027-04',
  ]);
});

test('a month that starts while the module is disabled is not invoiced', async () => {
  const resident = await createSubscriber();
  await setTestModuleEnabled(resident.association.admin, 'gym', false);
  await runMarchJob();

  await setServerTime('2027-03-31T08:10:00Z');
  await setTestModuleEnabled(resident.association.admin, 'gym', true);
  await runScheduledJob(issueGymInvoicesJob);

  expect(await listTestInvoices(resident)).toMatchObject([{ month: '2027-02' }]);
});
