import { getFaultEndpoint } from '@brf/contract/modules/faults';
import { reportRemarkEndpoint } from '@brf/contract/workflows/inspection-faults';
import { expect, test } from 'vitest';
import { createTestRemark, submitInspectorAction } from '../../../test/factories/inspections.ts';
import {
  createTestAssociation,
  createTestResident,
  setTestModuleEnabled,
} from '../../../test/factories/members.ts';
import { sellTestApartment } from '../../../test/factories/move-out.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function createRemarkFixture() {
  const association = await createTestAssociation({ modules: ['inspections'] });
  const resident = await createTestResident(association);
  const { url, visitId } = await createTestRemark(resident);
  const reportRemark = () =>
    association.admin.apiClient.callEndpoint(reportRemarkEndpoint, {
      visitId,
      category: 'ventilation',
    });
  return { association, resident, url, visitId, reportRemark };
}

test("a remark becomes the household's fault report, with a photo of its own", async () => {
  const { resident, url, visitId, reportRemark } = await createRemarkFixture();

  const { faultId } = await reportRemark();
  await submitInspectorAction(url, visitId, 'done');

  const fault = await resident.apiClient.callEndpoint(getFaultEndpoint, { faultId });
  expect(fault).toMatchObject({
    description: 'Ventilation inspection: The kitchen vent is blocked',
    photos: [{ width: 4 }],
  });
});

test('concurrent requests create one fault report', async () => {
  const { reportRemark } = await createRemarkFixture();

  const [first, second] = await Promise.all([reportRemark(), reportRemark()]);

  expect(first).toEqual(second);
});

test("after a move, the buyer gets the fault report without the seller's photo", async () => {
  const { resident, reportRemark } = await createRemarkFixture();
  const buyer = await sellTestApartment(resident);

  const fault = await buyer.apiClient.callEndpoint(getFaultEndpoint, await reportRemark());

  expect(fault).toMatchObject({ photos: [] });
});

test('is refused for a visit without a remark', async () => {
  const { url, visitId, reportRemark } = await createRemarkFixture();
  await submitInspectorAction(url, visitId, 'done');

  await expect(reportRemark()).rejects.toMatchObject({ code: 'INSPECTION_VISIT_CHANGED' });
});

test('is refused while the faults module is disabled', async () => {
  const { association, reportRemark } = await createRemarkFixture();
  await setTestModuleEnabled(association.admin, 'faults', false);

  await expect(reportRemark()).rejects.toMatchObject({ code: 'MODULE_DISABLED' });
});
