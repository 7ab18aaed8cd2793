import { randomUUID } from 'node:crypto';
import {
  billingSettingsSchema,
  getBillingSettingsEndpoint,
  updateBillingSettingsEndpoint,
  type BillingSettings,
} from '@brf/contract/core/billing-settings';
import {
  createFeeExtraEndpoint,
  createOneOffInvoiceEndpoint,
  getFeeScheduleEndpoint,
  issueFeeInvoicesEndpoint,
  setApartmentFeeEndpoint,
} from '@brf/contract/modules/fees';
import { addMonths } from '@brf/contract/values/dates';
import {
  applyTestPayeeChange,
  getTestInvoice,
  listTestInvoices,
  onboardTestAssociation,
} from './billing.ts';
import {
  createTestAssociation,
  createTestResident,
  type TestResident,
  type TestUser,
} from './members.ts';

type ApartmentOwner = Pick<TestResident, 'association' | 'apartment'>;

/** Creates a resident of a new association that has the fees module. */
export async function createTestFeePayer(fields?: Parameters<typeof createTestResident>[1]) {
  const association = await createTestAssociation({ modules: ['fees'] });
  await setTestBankgiro(association.admin);
  return createTestResident(association, fields);
}

export async function setTestBankgiro(admin: TestUser, bankgiro = '5555-5551') {
  await applyTestPayeeChange(admin, 'bankgiro', bankgiro);
}

export async function setTestBillingSettings(
  { apiClient }: TestUser,
  fields: Partial<BillingSettings>,
) {
  const settings = billingSettingsSchema.parse(
    await apiClient.callEndpoint(getBillingSettingsEndpoint, {}),
  );
  await apiClient.callEndpoint(updateBillingSettingsEndpoint, { ...settings, ...fields });
}

export async function setTestFee(
  { association, apartment }: ApartmentOwner,
  { amountOre = 420_000, startMonth = '2020-01' } = {},
) {
  await association.admin.apiClient.callEndpoint(setApartmentFeeEndpoint, {
    apartmentId: apartment.id,
    amountOre,
    startMonth,
  });
}

export async function createTestFeeExtra({ association, apartment }: ApartmentOwner) {
  const extra = {
    id: randomUUID(),
    apartmentId: apartment.id,
    description: 'Parking',
    amountOre: 45_000,
    startMonth: '2020-01',
  };
  await association.admin.apiClient.callEndpoint(createFeeExtraEndpoint, extra);
  return extra;
}

/** Issues next month's fee of 4,200 kr, payable in the app unless `isOnboarded` is false. */
export async function createTestFeeInvoice(
  existingResident?: TestResident,
  { isOnboarded = true } = {},
) {
  const resident = existingResident ?? (await createTestFeePayer());
  const { admin } = resident.association;
  if (isOnboarded) {
    await onboardTestAssociation(resident.association);
  } else {
    await setTestBankgiro(admin);
  }
  await setTestFee(resident);
  await admin.apiClient.callEndpoint(issueFeeInvoicesEndpoint, {});
  const [invoice] = await listTestInvoices(resident);
  if (invoice === undefined) {
    throw new Error(`Apartment ${resident.apartment.id} got no fee invoice`);
  }
  return { resident, admin, invoiceId: invoice.id, ocr: String(invoice.ocr) };
}

export async function createTestOneOffInvoice(
  resident: TestResident,
  { description = 'Extra key', amountOre = 25_000 } = {},
) {
  const { apiClient } = resident.association.admin;
  const { nextMonth } = await apiClient.callEndpoint(getFeeScheduleEndpoint, {});
  const input = {
    id: randomUUID(),
    apartmentId: resident.apartment.id,
    description,
    amountOre,
    dueDate: `${addMonths(nextMonth, 1)}-15`,
  };
  await apiClient.callEndpoint(createOneOffInvoiceEndpoint, input);
  const { ocr } = await getTestInvoice(resident, input.id);
  return { ...input, ocr: String(ocr) };
}

/** Issues the pending notices, and returns the resident's latest open invoice. */
export async function issueTestNotice(resident: TestResident) {
  await resident.association.admin.apiClient.callEndpoint(issueFeeInvoicesEndpoint, {});
  return (await listTestInvoices(resident)).slice(-1)[0];
}
