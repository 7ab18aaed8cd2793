import * as fees from '@brf/contract/modules/fees';
import { createTestFeeExtra, createTestOneOffInvoice } from '../../factories/fees.ts';
import { defineCase } from '../authorisation-case.ts';

const feesAdmin = { module: 'fees' } as const;

export const cases = [
  defineCase(fees.getFeeScheduleEndpoint, { ...feesAdmin, access: 'read_finance' }),
  defineCase(fees.listApartmentFeesEndpoint, { ...feesAdmin, access: 'read_finance' }),
  defineCase(fees.importFeesEndpoint, { ...feesAdmin, access: 'manage_finance' }),
  defineCase(fees.adjustFeesEndpoint, { ...feesAdmin, access: 'manage_finance' }),
  defineCase(fees.issueFeeInvoicesEndpoint, { ...feesAdmin, access: 'manage_finance' }),
  defineCase(fees.getApartmentFeesEndpoint, {
    ...feesAdmin,
    access: 'read_finance',
    createInput: async ({ apartment }) => ({ apartmentId: apartment.id }),
  }),
  defineCase(fees.setApartmentFeeEndpoint, {
    ...feesAdmin,
    access: 'manage_finance',
    createInput: async ({ apartment }) => ({
      apartmentId: apartment.id,
      amountOre: 420_000,
      startMonth: '2027-03',
    }),
  }),
  defineCase(fees.createFeeExtraEndpoint, {
    ...feesAdmin,
    access: 'manage_finance',
    createInput: createTestFeeExtra,
  }),
  defineCase(fees.deleteFeeExtraEndpoint, {
    ...feesAdmin,
    access: 'manage_finance',
    createInput: async (owner) => ({ extraId: (await createTestFeeExtra(owner)).id }),
  }),
  defineCase(fees.createOneOffInvoiceEndpoint, {
    ...feesAdmin,
    access: 'manage_finance',
    createInput: createTestOneOffInvoice,
  }),
  defineCase(fees.previewFeeRunEndpoint, { access: 'read_finance', module: 'fees' }),
  defineCase(fees.distributeFeesEndpoint, { access: 'manage_finance', module: 'fees' }),
  defineCase(fees.deleteApartmentFeeEndpoint, {
    access: 'manage_finance',
    module: 'fees',
    createInput: async ({ apartment }) => ({ apartmentId: apartment.id, startMonth: '2027-06' }),
  }),
];
