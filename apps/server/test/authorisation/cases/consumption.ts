import * as consumption from '@brf/contract/modules/consumption';
import { defineCase } from '../authorisation-case.ts';

const household = { access: 'owner_household', module: 'consumption' } as const;
const admin = { module: 'consumption' } as const;

export const cases = [
  defineCase(consumption.getConsumptionEndpoint, household),
  defineCase(consumption.listPointsEntriesEndpoint, household),
  defineCase(consumption.getLeaderboardEndpoint, household),
  defineCase(consumption.getLeaderboardNameEndpoint, household),
  defineCase(consumption.setLeaderboardNameEndpoint, household),
  defineCase(consumption.getTariffsEndpoint, { ...admin, access: 'manage_finance' }),
  defineCase(consumption.updateTariffsEndpoint, { ...admin, access: 'manage_finance' }),
  defineCase(consumption.importMeterReadingsEndpoint, { ...admin, access: 'manage_facilities' }),
  defineCase(consumption.listMeterReadingsEndpoint, {
    access: 'manage_facilities',
    module: 'consumption',
  }),
  defineCase(consumption.setMeterReadingEndpoint, {
    access: 'manage_facilities',
    module: 'consumption',
    createInput: async ({ apartment }) => ({
      apartmentId: apartment.id,
      month: '2027-01',
      kind: 'water' as const,
      value: 4,
    }),
  }),
];
