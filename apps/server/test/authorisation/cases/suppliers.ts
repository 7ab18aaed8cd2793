import * as suppliers from '@brf/contract/core/suppliers';
import type { TestResident } from '../../factories/members.ts';
import { createSupplierInput, createTestService } from '../../factories/suppliers.ts';
import { defineCase } from '../authorisation-case.ts';

async function createInput(owner: TestResident) {
  const input = createSupplierInput();
  await owner.apiClient.callEndpoint(suppliers.createSupplierEndpoint, input);
  return { ...input, supplierId: input.id, version: 1 };
}

const supplierCase = { access: 'manage_facilities', createInput } as const;
const serviceCase = {
  access: 'manage_facilities',
  module: 'service-orders',
  createInput: async (owner: TestResident) =>
    createTestService(owner.association, (await createInput(owner)).id),
} as const;

export const cases = [
  defineCase(suppliers.listSuppliersEndpoint, { access: 'manage_facilities' }),
  defineCase(suppliers.getSupplierEndpoint, supplierCase),
  defineCase(suppliers.createSupplierEndpoint, supplierCase),
  defineCase(suppliers.updateSupplierEndpoint, supplierCase),
  defineCase(suppliers.removeSupplierEndpoint, supplierCase),
  defineCase(suppliers.sendSupplierOnboardingEndpoint, supplierCase),
  defineCase(suppliers.saveServiceEndpoint, serviceCase),
  defineCase(suppliers.deleteServiceEndpoint, serviceCase),
];
