import type { QueryClient } from '@tanstack/react-query';
import type { z } from 'zod';
import { getVisibleData } from './visible-data.ts';

type CachedRecord = Record<string, unknown> & { id: string };

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function isRecord(value: unknown): value is CachedRecord {
  return isObject(value) && typeof value.id === 'string';
}

/** Returns the outermost objects with an id in a response or in its pages. */
export function listRecords(data: unknown): CachedRecord[] {
  if (isRecord(data)) {
    return [data];
  }
  return isObject(data) ? Object.values(data).flatMap(listRecords) : [];
}

/** Replaces each record of `listRecords`. A record that maps to undefined is removed. */
export function mapRecords(
  data: unknown,
  mapRecord: (record: CachedRecord) => object | undefined,
): unknown {
  if (isRecord(data)) {
    return mapRecord(data);
  }
  if (Array.isArray(data)) {
    return data.map((item) => mapRecords(item, mapRecord)).filter((item) => item !== undefined);
  }
  return isObject(data)
    ? Object.fromEntries(
        Object.entries(data).map(([name, value]) => [name, mapRecords(value, mapRecord)]),
      )
    : data;
}

/** Returns a cached copy of the record that has every field of `schema`. */
export function findCachedRecord<Output>(
  queryClient: QueryClient,
  schema: z.ZodType<Output>,
  recordId: string,
): Output | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ meta }) => meta !== undefined })
    .flatMap(({ state }) => listRecords(getVisibleData(state)))
    .filter(({ id }) => id === recordId)
    .map((record) => schema.safeParse(record).data)
    .find((record) => record !== undefined);
}
