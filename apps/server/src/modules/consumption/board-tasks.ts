import { meterReadingsLink } from '@brf/contract/modules/consumption';
import { hasAccess } from '@brf/contract/protocol/access';
import { addMonths } from '@brf/contract/values/dates';
import { sql } from 'kysely';
import {
  summariseWaitingRecords,
  type BoardTask,
  type BoardTaskContext,
} from '../../core/features/board-tasks.ts';
import { formatMonth } from '../../infrastructure/calendar.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { selectApartmentReadings } from './edit-readings.ts';
import { findTariff, listTariffs } from './tariffs.ts';
import { consumptionTranslations } from './translations.ts';

export async function listMissingReadingTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  const month = addMonths(context.today.slice(0, 7), -1);
  if (
    !hasAccess('manage_finance', context) ||
    !findTariff(await listTariffs(database, context.associationId), month)?.isBilled
  ) {
    return [];
  }
  const missing = selectApartmentReadings(database, context.associationId, month)
    .clearSelect()
    .select(sql<null>`null::timestamptz`.as('waitingSince'))
    .where('isMissing', '=', true);
  return summariseWaitingRecords(database, missing, {
    kind: 'finance',
    path: meterReadingsLink.buildPath({}),
    getTitle: (language) =>
      consumptionTranslations[language].formatMissingReadings(formatMonth(month, language)),
  });
}
