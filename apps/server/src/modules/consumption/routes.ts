import { buffer } from 'node:stream/consumers';
import {
  getConsumptionEndpoint,
  getLeaderboardEndpoint,
  getLeaderboardNameEndpoint,
  getTariffsEndpoint,
  importMeterReadingsEndpoint,
  listMeterReadingsEndpoint,
  listPointsEntriesEndpoint,
  setLeaderboardNameEndpoint,
  setMeterReadingEndpoint,
  updateTariffsEndpoint,
} from '@brf/contract/modules/consumption';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { listMeterReadings, setMeterReading } from './edit-readings.ts';
import { getConsumption, listPointsEntries } from './household-consumption.ts';
import { importMeterReadings } from './import-meter-readings.ts';
import { getLeaderboard, getLeaderboardName, setLeaderboardName } from './leaderboard.ts';
import { getTariffs } from './tariffs.ts';
import { updateTariffs } from './update-tariffs.ts';

export function registerConsumptionRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(getConsumptionEndpoint, ({ actor, input }) =>
    getConsumption(dependencies, actor, input.yearsBack),
  );
  router.registerRoute(listMeterReadingsEndpoint, ({ actor, input }) =>
    listMeterReadings(dependencies.database, actor, input),
  );
  router.registerRoute(setMeterReadingEndpoint, ({ actor, input }) =>
    setMeterReading(dependencies, actor, input),
  );
  router.registerRoute(listPointsEntriesEndpoint, ({ actor, input }) =>
    listPointsEntries(dependencies, actor, input.year),
  );
  router.registerRoute(getLeaderboardEndpoint, ({ actor, input }) =>
    getLeaderboard(dependencies, actor, input.year),
  );
  router.registerRoute(getLeaderboardNameEndpoint, ({ actor }) =>
    getLeaderboardName(dependencies, actor),
  );
  router.registerRoute(setLeaderboardNameEndpoint, ({ actor, input }) =>
    setLeaderboardName(dependencies, actor, input.isShown),
  );

  router.registerRoute(getTariffsEndpoint, ({ actor }) => getTariffs(dependencies.database, actor));
  router.registerRoute(updateTariffsEndpoint, ({ actor, input }) =>
    updateTariffs(dependencies, actor, input),
  );
  router.registerUploadRoute(importMeterReadingsEndpoint, async ({ actor, input, upload }) =>
    importMeterReadings(dependencies, actor, { ...input, content: await buffer(upload) }),
  );
}
