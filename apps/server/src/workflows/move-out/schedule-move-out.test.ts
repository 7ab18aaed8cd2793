import { randomUUID } from 'node:crypto';
import { getApartmentEndpoint, redeemInviteEndpoint } from '@brf/contract/core/households';
import { issueFeeInvoicesEndpoint } from '@brf/contract/modules/fees';
import { previewMoveOutEndpoint, undoMoveOutEndpoint } from '@brf/contract/workflows/move-out';
import { expect, test } from 'vitest';
import {
  listMails,
  runJobs,
  runScheduledJob,
  setServerTime,
} from '../../../test/clients/control-client.ts';
import { connectTestSocket } from '../../../test/clients/socket-client.ts';
import { listTestInvoices } from '../../../test/factories/billing.ts';
import { createTestBooking, createTestResource } from '../../../test/factories/bookings.ts';
import {
  createTestFeeInvoice,
  createTestFeePayer,
  setTestFee,
} from '../../../test/factories/fees.ts';
import {
  createTestAssociation,
  createTestInvite,
  createTestResident,
  createTestResidentAdmin,
  createTestUser,
  getTestMembership,
  type TestResident,
} from '../../../test/factories/members.ts';
import { scheduleTestMoveOut, sellTestApartment } from '../../../test/factories/move-out.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { completeMoveOutsJob } from './jobs.ts';

await setUpTestServer();

const MOVE_OUT_DATE = '2027-02-15';
const MOVE_OUT_TIME = '2027-02-14T23:00:00Z';

function undoMoveOut({ association, apartment }: TestResident) {
  return association.admin.apiClient.callEndpoint(undoMoveOutEndpoint, {
    apartmentId: apartment.id,
  });
}

test('the preview counts the records after the move-out date', async () => {
  const { resident, admin } = await createTestFeeInvoice();
  const resource = await createTestResource(resident.association);
  await createTestBooking(resident, resource, '2027-02-14T10:00:00Z');
  await createTestBooking(resident, resource, '2027-02-15T10:00:00Z');

  const preview = await admin.apiClient.callEndpoint(previewMoveOutEndpoint, {
    apartmentId: resident.apartment.id,
    moveOutDate: MOVE_OUT_DATE,
  });

  expect(preview).toEqual({
    memberNames: [resident.name],
    bookingCount: 1,
    listingCount: 0,
    orderCount: 0,
    tradeCount: 0,
    openFeeCount: 1,
    paidFeeCount: 0,
  });
});

test.each([
  { date: MOVE_OUT_DATE, expectedText: '15 February 2027' },
  { date: '2027-01-20', expectedText: '20 January 2027' },
])(
  'the household is notified immediately by e-mail of a move-out on $date',
  async ({ date, expectedText }) => {
    const seller = await createTestResident();

    await scheduleTestMoveOut(seller, date);
    await runJobs();

    expect((await listMails(seller.email)).at(-1)?.text).toContain(expectedText);
  },
);

test.each([
  { time: '2027-02-14T22:59:00Z', expectedRoles: ['resident', undefined] },
  { time: MOVE_OUT_TIME, expectedRoles: ['former_resident', 'resident'] },
])(
  'access passes to the buyer at local midnight without the job: $time',
  async ({ time, expectedRoles }) => {
    const seller = await createTestResident();
    const buyer = await sellTestApartment(seller, MOVE_OUT_DATE);

    await setServerTime(time);

    expect([
      (await getTestMembership(seller))?.role,
      (await getTestMembership(buyer))?.role,
    ]).toEqual(expectedRoles);
  },
);

test('an admin who moves out loses the role without the job', async () => {
  const seller = await createTestResidentAdmin(await createTestAssociation());
  await scheduleTestMoveOut(seller, MOVE_OUT_DATE);

  await setServerTime(MOVE_OUT_TIME);

  expect(await getTestMembership(seller)).toMatchObject({ role: 'former_resident' });
});

test.each([
  { moment: 'before', runJob: async () => {} },
  { moment: 'after', runJob: () => runScheduledJob(completeMoveOutsJob) },
])('the last admin keeps the role without a household, $moment the job', async ({ runJob }) => {
  const association = await createTestAssociation();
  const invite = await createTestInvite(association);
  await association.admin.apiClient.callEndpoint(redeemInviteEndpoint, invite);
  await scheduleTestMoveOut({ association, apartment: invite.apartment }, MOVE_OUT_DATE);

  await setServerTime(MOVE_OUT_TIME);
  await runJob();

  expect(await getTestMembership(association.admin)).toMatchObject({
    role: 'admin',
    householdId: null,
  });
});

test("the job closes the seller's socket", async () => {
  const seller = await createTestResident();
  await scheduleTestMoveOut(seller, MOVE_OUT_DATE);
  const { socket } = await connectTestSocket(seller);
  await setServerTime(MOVE_OUT_TIME);

  await runScheduledJob(completeMoveOutsJob);

  await expect.poll(() => socket.connected).toBe(false);
});

test('a repeated request does not move the next household out', async () => {
  const seller = await createTestResident();
  const id = randomUUID();
  await scheduleTestMoveOut(seller, '2027-02-01', id);

  await scheduleTestMoveOut(seller, '2027-02-01', id);

  const apartment = await seller.association.admin.apiClient.callEndpoint(getApartmentEndpoint, {
    apartmentId: seller.apartment.id,
  });
  expect(apartment.household.invites).toMatchObject([{ id }]);
});

test('refuses a date before the move-in date', async () => {
  await expect(scheduleTestMoveOut(await createTestResident(), '2019-12-31')).rejects.toMatchObject(
    { code: 'MOVE_OUT_DATE_INVALID' },
  );
});

test('refuses a second move-out while one is scheduled', async () => {
  const seller = await createTestResident();
  await scheduleTestMoveOut(seller, MOVE_OUT_DATE);

  await expect(scheduleTestMoveOut(seller, '2027-03-01')).rejects.toMatchObject({
    code: 'MOVE_OUT_ALREADY_SCHEDULED',
  });
});

test('after an undo, the seller keeps the household and the buyer gets none', async () => {
  const seller = await createTestResident();
  const buyer = await sellTestApartment(seller, MOVE_OUT_DATE);

  await undoMoveOut(seller);
  await setServerTime(MOVE_OUT_TIME);
  await runScheduledJob(completeMoveOutsJob);

  expect(await getTestMembership(seller)).toMatchObject({ householdId: seller.householdId });
  expect(await getTestMembership(buyer)).toMatchObject({ householdId: null });
});

test("an undo revokes the next household's invite", async () => {
  const seller = await createTestResident();
  const invite = await scheduleTestMoveOut(seller, MOVE_OUT_DATE);

  await undoMoveOut(seller);

  await expect(
    (await createTestUser()).apiClient.callEndpoint(redeemInviteEndpoint, invite),
  ).rejects.toMatchObject({ code: 'INVITE_INVALID' });
});

test("an undo returns the next household's fee to the seller", async () => {
  const seller = await createTestFeePayer();
  await setTestFee(seller);
  await scheduleTestMoveOut(seller, MOVE_OUT_DATE);
  await seller.association.admin.apiClient.callEndpoint(issueFeeInvoicesEndpoint, {});

  await undoMoveOut(seller);

  expect(await listTestInvoices(seller)).toMatchObject([{ month: '2027-03', status: 'open' }]);
});

test('a move-out cannot be undone on its date', async () => {
  const seller = await createTestResident();
  await scheduleTestMoveOut(seller, MOVE_OUT_DATE);
  await setServerTime(MOVE_OUT_TIME);

  await expect(undoMoveOut(seller)).rejects.toMatchObject({ code: 'MOVE_OUT_NOT_SCHEDULED' });
});
