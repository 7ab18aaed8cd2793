import * as fees from '@brf/contract/modules/fees';
import { createTestFeeExtra, createTestOneOffInvoice } from '../../factories/fees.ts';
import { defineCase } from '../authorisation-case.ts';

const feesAdmin = { access: 'admin', module: 'fees' } as const;

export const cases = [
  defineCase(fees.getFeeScheduleEndpoint, feesAdmin),
  defineCase(fees.listApartmentFeesEndpoint, feesAdmin),
  defineCase(fees.importFeesEndpoint, feesAdmin),
  defineCase(fees.adjustFeesEndpoint, feesAdmin),
  defineCase(fees.issueFeeInvoicesEndpoint, feesAdmin),
  defineCase(fees.getApartmentFeesEndpoint, {
    ...feesAdmin,
    createInput: async ({ apartment }) => ({ apartmentId: apartment.id }),
  }),
  defineCase(fees.setApartmentFeeEndpoint, {
    ...feesAdmin,
    createInput: async ({ apartment }) => ({
      apartmentId: apartment.id,
      amountOre: 420_000,
      startMonth: '2027-03',
    }),
  }),
  defineCase(fees.createFeeExtraEndpoint, { ...feesAdmin, createInput: createTestFeeExtra }),
  defineCase(fees.deleteFeeExtraEndpoint, {
    ...feesAdmin,
    createInput: async (owner) => ({ extraId: (await createTestFeeExtra(owner)).id }),
  }),
  defineCase(fees.createOneOffInvoiceEndpoint, {
    ...feesAdmin,
    createInput: createTestOneOffInvoice,
  }),
];
