import * as suppliers from '@brf/contract/core/suppliers';
import type { TestResident } from '../../factories/members.ts';
import { createSupplierInput, createTestService } from '../../factories/suppliers.ts';
import { defineCase } from '../authorisation-case.ts';

async function createInput(owner: TestResident) {
  const input = createSupplierInput();
  await owner.apiClient.callEndpoint(suppliers.createSupplierEndpoint, input);
  return { ...input, supplierId: input.id, version: 1 };
}

const supplierCase = { createInput } as const;
const serviceCase = {
  module: 'service-orders',
  createInput: async (owner: TestResident) =>
    createTestService(owner.association, (await createInput(owner)).id),
} as const;

export const cases = [
  defineCase(suppliers.listSuppliersEndpoint, { access: 'manage_facilities' }),
  defineCase(suppliers.getSupplierEndpoint, { ...supplierCase, access: 'manage_facilities' }),
  defineCase(suppliers.createSupplierEndpoint, { ...supplierCase, access: 'manage_facilities' }),
  defineCase(suppliers.updateSupplierEndpoint, { ...supplierCase, access: 'manage_facilities' }),
  defineCase(suppliers.removeSupplierEndpoint, { ...supplierCase, access: 'manage_facilities' }),
  defineCase(suppliers.sendSupplierOnboardingEndpoint, {
    ...supplierCase,
    access: 'manage_facilities',
  }),
  defineCase(suppliers.saveServiceEndpoint, { ...serviceCase, access: 'manage_facilities' }),
  defineCase(suppliers.deleteServiceEndpoint, { ...serviceCase, access: 'manage_facilities' }),
];
