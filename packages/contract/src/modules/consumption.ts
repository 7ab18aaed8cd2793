import { z } from 'zod';
import {
  importResultSchema,
  MAX_SPREADSHEET_BYTES,
  spreadsheetImportInputSchema,
} from '../core/spreadsheets.ts';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { defineLink } from '../protocol/links.ts';
import { createPageSchema, cursorSchema } from '../protocol/pagination.ts';
import { versionSchema } from '../protocol/record-version.ts';
import { allowUnknown } from '../protocol/unknown-values.ts';
import { idSchema, monthSchema } from '../values/fields.ts';

export const consumptionLink = defineLink('consumption');

export const consumptionErrors = {
  CELL_READING_NEGATIVE: [400, 'A reading must not be negative'],
  CELL_MONTH_IN_FUTURE: [400, 'The month is in the future'],
  CELL_PERIOD_INVALID: [400, 'The period must be within one calendar month'],
} as const;

export const consumptionAuditActions = [
  'meter_readings_imported',
  'meter_reading_corrected',
  'tariffs_updated',
] as const;

export const POINTS_BELOW_MEDIAN = 10;
/** The median of fewer apartments would reveal a neighbour's reading. */
export const MIN_MEDIAN_APARTMENT_COUNT = 5;

export const meterKindSchema = z.enum(['water', 'electricity']);
export type MeterKind = z.infer<typeof meterKindSchema>;

/** A `water` reading is cold or undivided. The chart and the points add `hot_water` to it. */
const readingKindSchema = z.enum(['water', 'hot_water', 'electricity']);
export type ReadingKind = z.infer<typeof readingKindSchema>;

export const meterReadingsLink = defineLink('admin/readings');

export const METER_UNITS: Record<ReadingKind, string> = {
  water: 'm³',
  hot_water: 'm³',
  electricity: 'kWh',
};

/** Öre per m³ or kWh. */
export const unitPriceOreSchema = z.int().min(1).max(100_000);

const tariffsSchema = z.object({
  waterPriceOre: unitPriceOreSchema.nullable(),
  /** Null means the price of cold water. */
  hotWaterPriceOre: unitPriceOreSchema.nullable().default(null),
  electricityPriceOre: unitPriceOreSchema.nullable(),
  /** Null means the current month. The tariff replaces any that starts later. */
  startMonth: monthSchema.nullable().default(null),
  /** Use from `startMonth` goes on the monthly notice. */
  isBilled: z.boolean().default(false),
  version: versionSchema,
});
export type Tariffs = z.infer<typeof tariffsSchema>;

const yearSchema = z.coerce.number<number>().int().min(1900).max(2199);

/** Values are in the kind's unit. Null means no data. */
const consumptionMonthSchema = z.object({
  month: monthSchema,
  /** False unless the household lived there the whole month. It then has no values. */
  isVisible: z.boolean(),
  value: z.number().nullable(),
  previousYearValue: z.number().nullable(),
  median: z.number().nullable(),
  /** Too few apartments reported for the median to be shown. */
  isMedianWithheld: z.boolean(),
  estimatedCostOre: z.int().nullable(),
});
export type ConsumptionMonth = z.infer<typeof consumptionMonthSchema>;

/** Twelve months per kind, oldest first. */
const consumptionSchema = z.object({
  water: z.array(consumptionMonthSchema),
  electricity: z.array(consumptionMonthSchema),
  possibleLeakMonth: monthSchema.nullable(),
  hasEarlierReadings: z.boolean(),
});
export type Consumption = z.infer<typeof consumptionSchema>;

const pointsEntrySchema = z.object({
  month: monthSchema,
  kind: allowUnknown(meterKindSchema),
  points: z.int(),
  reason: allowUnknown(z.enum(['below_median', 'not_below_median', 'no_data'])),
});
export type PointsEntry = z.infer<typeof pointsEntrySchema>;

const leaderboardRowSchema = z.object({
  rank: z.int(),
  points: z.int(),
  /** Null for an anonymous household. */
  name: z.string().nullable(),
  isOwn: z.boolean(),
});
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

const leaderboardSchema = z.object({
  year: z.int(),
  selectableYears: z.array(z.int()),
  hasReadings: z.boolean(),
  /** The top rows and the caller's own. */
  rows: z.array(leaderboardRowSchema),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

const meterImportSchema = importResultSchema.extend({
  createdCount: z.int(),
  replacedCount: z.int(),
  /** Stored readings for which the file has an empty value. */
  removedCount: z.int(),
  unchangedCount: z.int(),
  totals: z.array(
    z.object({
      kind: allowUnknown(meterKindSchema),
      value: z.number(),
      /** The part of a water total that is hot. */
      hotValue: z.number(),
      apartmentCount: z.int(),
      firstMonth: monthSchema,
      lastMonth: monthSchema,
    }),
  ),
  /** Apartment numbers that the association does not have. */
  skippedApartments: z.array(z.string()),
  /** Apartments whose residents will not see every imported month, because of their move-in date. */
  apartmentsWithHiddenMonths: z.array(z.string()),
});
export type MeterImport = z.infer<typeof meterImportSchema>;

export const getConsumptionEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/consumption',
  access: 'owner_household',
  module: 'consumption',
  topics: ['consumption', 'tariffs'],
  input: z.object({ yearsBack: z.coerce.number<number>().int().min(0).max(100).default(0) }),
  output: consumptionSchema,
});

export const listPointsEntriesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/consumption/points',
  access: 'owner_household',
  module: 'consumption',
  topics: ['consumption'],
  input: z.object({ year: yearSchema }),
  output: z.array(pointsEntrySchema),
});

/** `year` defaults to the latest one with readings. */
export const getLeaderboardEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/consumption/leaderboard',
  access: 'owner_household',
  module: 'consumption',
  topics: ['consumption', 'leaderboard'],
  input: z.object({ year: yearSchema.optional() }),
  output: leaderboardSchema,
});

export const getLeaderboardNameEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/consumption/leaderboard-name',
  access: 'owner_household',
  module: 'consumption',
  topics: ['leaderboard'],
  input: z.object({}),
  output: z.object({ isShown: z.boolean() }),
});

export const setLeaderboardNameEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/consumption/leaderboard-name',
  access: 'owner_household',
  module: 'consumption',
  topics: ['leaderboard'],
  input: z.object({ isShown: z.boolean() }),
  output: z.void(),
});

export const getTariffsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/consumption/tariffs',
  access: 'manage_finance',
  module: 'consumption',
  topics: ['tariffs'],
  input: z.object({}),
  output: tariffsSchema,
});

export const updateTariffsEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/consumption/tariffs',
  access: 'manage_finance',
  module: 'consumption',
  topics: ['tariffs'],
  input: tariffsSchema,
  output: z.void(),
});

export const importMeterReadingsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/meter-imports',
  access: 'manage_facilities',
  module: 'consumption',
  topics: ['consumption'],
  maxUploadBytes: MAX_SPREADSHEET_BYTES,
  input: spreadsheetImportInputSchema,
  output: meterImportSchema,
});

export const readingValueSchema = z.number().min(0).max(1_000_000).nullable();

const apartmentReadingsSchema = z.object({
  id: idSchema,
  apartmentNumber: z.string(),
  water: z.number().nullable(),
  hotWater: z.number().nullable(),
  electricity: z.number().nullable(),
  /** It lacks a kind that other apartments have for the month. */
  isMissing: z.boolean(),
});
export type ApartmentReadings = z.infer<typeof apartmentReadingsSchema>;

export const listMeterReadingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/meter-readings',
  access: 'manage_facilities',
  module: 'consumption',
  topics: ['consumption'],
  input: z.object({ month: monthSchema, filter: z.enum(['all', 'missing']), cursor: cursorSchema }),
  output: createPageSchema(apartmentReadingsSchema),
});

export const setMeterReadingEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/apartments/:apartmentId/meter-readings/:month/:kind',
  access: 'manage_facilities',
  module: 'consumption',
  topics: ['consumption'],
  input: z.object({
    apartmentId: idSchema,
    month: monthSchema,
    kind: readingKindSchema,
    value: readingValueSchema,
  }),
  output: z.void(),
});
