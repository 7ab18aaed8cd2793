import {
  consumptionLink,
  meterReadingsLink,
  type ApartmentReadings,
} from '@brf/contract/modules/consumption';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { ConsumptionScreen } from './consumption-screen.tsx';
import { ImportMeterReadingsScreen } from './import-meter-readings-screen.tsx';
import { EditMeterReadingsScreen, MeterReadingsScreen } from './meter-reading-screens.tsx';
import { PointsScreen } from './points-screen.tsx';
import { TariffsScreen } from './tariffs-screen.tsx';

export type ConsumptionParamList = {
  MeterReadings: undefined;
  EditMeterReadings: { readings: ApartmentReadings; month: string };
  Consumption: undefined;
  Points: { year: number };
  ImportMeterReadings: undefined;
  Tariffs: undefined;
};

export const consumptionScreens: ScreenDefinitions<ConsumptionParamList> = {
  Consumption: {
    component: ConsumptionScreen,
    titleKey: 'consumption.title',
    path: consumptionLink.pattern,
    access: 'owner_household',
    module: 'consumption',
  },
  Points: {
    component: PointsScreen,
    titleKey: 'consumption.yourPoints',
    access: 'owner_household',
    module: 'consumption',
  },
  ImportMeterReadings: {
    component: ImportMeterReadingsScreen,
    titleKey: 'consumption.importReadings',
    path: 'admin/meter-readings',
    access: 'manage_facilities',
    module: 'consumption',
  },
  Tariffs: {
    component: TariffsScreen,
    titleKey: 'consumption.tariffs',
    path: 'admin/tariffs',
    access: 'manage_finance',
    module: 'consumption',
  },
  MeterReadings: {
    component: MeterReadingsScreen,
    titleKey: 'consumption.readings',
    path: meterReadingsLink.pattern,
    access: 'manage_facilities',
    module: 'consumption',
  },
  EditMeterReadings: {
    component: EditMeterReadingsScreen,
    titleKey: 'consumption.readings',
    access: 'manage_facilities',
    module: 'consumption',
  },
};
