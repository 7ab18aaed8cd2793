import { setServiceKeyPermissionEndpoint } from '@brf/contract/modules/faults';
import {
  endFaultForwardingEndpoint,
  forwardFaultEndpoint,
  mergeFaultEndpoint,
} from '@brf/contract/modules/faults/handling';
import { expect, test } from 'vitest';
import {
  assignTestFault,
  createTestFault,
  createTestFaultMessage,
  getTestFault,
  listTestFaultEntries,
  setTestFaultStatus,
} from '../../../../test/factories/faults.ts';
import { uploadTestPhoto } from '../../../../test/factories/files.ts';
import {
  createTestEmail,
  createTestResident,
  setTestModuleEnabled,
} from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import {
  getSupplierPageUrl,
  listSupplierMails,
  requestSupplierPage,
} from '../../../../test/factories/suppliers.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function createForwardedFault() {
  const resident = await createTestResident();
  const { association } = resident;
  const { admin } = association;
  const photo = await uploadTestPhoto(resident);
  const fault = await createTestFault(resident, {
    allowsServiceKey: true,
    contactPhone: '0701740605',
    photoIds: [photo.id],
  });
  const contractor = { name: 'Rör AB', email: createTestEmail() };
  await admin.apiClient.callEndpoint(forwardFaultEndpoint, { faultId: fault.id, ...contractor });
  const url = await getSupplierPageUrl(contractor, '/contractor/fault/');
  return { association, admin, resident, fault, photo, contractor, url };
}

type Fixture = Awaited<ReturnType<typeof createForwardedFault>>;

test('the page has the report and its messages, but no note', async () => {
  const { admin, fault, url } = await createForwardedFault();
  await createTestFaultMessage(admin, fault, { body: 'Use the back door' });
  await createTestFaultMessage(admin, fault, { kind: 'note', body: 'They are expensive' });

  const { html } = await requestSupplierPage(url);

  expect(html).toContain('The tap drips');
  expect(html).toContain('tel:+46701740605');
  expect(html).toContain('Use the back door');
  expect(html).not.toContain('They are expensive');
});

test("the link opens the report's photo, but not a note's or another report's", async () => {
  const { admin, resident, fault, photo, url } = await createForwardedFault();
  const notePhoto = await uploadTestPhoto(admin);
  await createTestFaultMessage(admin, fault, { kind: 'note', photoIds: [notePhoto.id] });
  const otherPhoto = await uploadTestPhoto(resident);
  await createTestFault(resident, { photoIds: [otherPhoto.id] });

  const responses = await Promise.all(
    [photo, notePhoto, otherPhoto].map(({ id }) => requestSupplierPage(`${url}?file=${id}`)),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
});

test("the contractor's date reaches the household", async () => {
  const { resident, fault, url } = await createForwardedFault();

  await requestSupplierPage(url, { action: 'visit', visitDate: '2099-03-04' });

  expect((await getTestFault(resident, fault)).contractor?.visitDate).toBe('2099-03-04');
  expect(await listTestNotifications(resident)).toContainEqual(
    expect.objectContaining({
      body: expect.stringContaining('Rör AB plans to come on 4 March 2099'),
    }),
  );
});

test('a date in the past is refused', async () => {
  const { url } = await createForwardedFault();

  expect(
    await requestSupplierPage(url, { action: 'visit', visitDate: '2020-01-01' }),
  ).toMatchObject({ status: 400 });
});

test('marking the fault done twice stores one message and one event', async () => {
  const { resident, fault, url } = await createForwardedFault();

  await requestSupplierPage(url, { action: 'done', body: 'New washer' });
  await requestSupplierPage(url, { action: 'done', body: 'New washer' });

  expect(await listTestFaultEntries(resident, fault)).toMatchObject([
    { eventType: 'status', eventValue: 'resolved', authorName: 'Rör AB' },
    { kind: 'message', body: 'New washer', authorName: 'Rör AB', isOwn: false },
    { eventType: 'forwarded', eventValue: 'Rör AB' },
    { eventType: 'reported' },
  ]);
});

test('a withdrawn service key permission reaches the contractor by e-mail and on the page', async () => {
  const { resident, fault, contractor, url } = await createForwardedFault();

  await resident.apiClient.callEndpoint(setServiceKeyPermissionEndpoint, {
    faultId: fault.id,
    allowsServiceKey: false,
  });

  expect(await listSupplierMails(contractor, 'Använd inte servicenyckeln')).toHaveLength(1);
  expect((await requestSupplierPage(url)).html).toMatch(
    /Do not use the service key|Använd inte servicenyckeln/,
  );
});

test('the page of a resolved fault has no service key permission', async () => {
  const { url } = await createForwardedFault();

  const { html } = await requestSupplierPage(url, { action: 'done', body: 'New washer' });

  expect(html).toContain('New washer');
  expect(html).not.toMatch(/service key|servicenyckel/);
});

test.each<[string, (fixture: Fixture) => Promise<unknown>]>([
  ['closing', ({ association, fault }) => setTestFaultStatus(association, fault, 'closed')],
  ['reassigning', ({ association, admin, fault }) => assignTestFault(association, fault, admin)],
  ['disabling the module', ({ admin }) => setTestModuleEnabled(admin, 'faults', false)],
  [
    'taking the report back',
    ({ admin, fault }) =>
      admin.apiClient.callEndpoint(endFaultForwardingEndpoint, { faultId: fault.id }),
  ],
  [
    'forwarding to another contractor',
    ({ admin, fault }) =>
      admin.apiClient.callEndpoint(forwardFaultEndpoint, {
        faultId: fault.id,
        name: 'VVS AB',
        email: createTestEmail(),
      }),
  ],
  [
    'merging',
    async ({ admin, resident, fault }) =>
      admin.apiClient.callEndpoint(mergeFaultEndpoint, {
        faultId: fault.id,
        targetFaultId: (await createTestFault(resident)).id,
      }),
  ],
])('%s ends the link and notifies the contractor', async (_title, endForwarding) => {
  const fixture = await createForwardedFault();

  await endForwarding(fixture);

  expect(await requestSupplierPage(fixture.url)).toMatchObject({ status: 404 });
  expect(await listSupplierMails(fixture.contractor, 'avslutat ditt uppdrag')).toHaveLength(1);
});

test('the 31st update in an hour is refused, and the page keeps its text', async () => {
  const { url } = await createForwardedFault();
  for (let index = 0; index < 30; index++) {
    await requestSupplierPage(url, { action: 'message', body: '' });
  }

  expect(await requestSupplierPage(url, { action: 'message', body: 'On my way' })).toMatchObject({
    status: 429,
    html: expect.stringContaining('On my way'),
  });
});
