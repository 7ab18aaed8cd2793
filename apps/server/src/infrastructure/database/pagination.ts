import { ApiError } from '@brf/contract/errors';
import type { Page } from '@brf/contract/pagination';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { DatabaseError } from 'pg';
import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 20;
const DATA_EXCEPTION_CLASS = '22';
const cursorValuesSchema = z.array(z.union([z.string(), z.number(), z.boolean()]));

interface PageOptions<Column> {
  /** Non-null columns that together are unique. Their values are readable in the cursor. */
  orderBy: Column[];
  direction: 'asc' | 'desc';
  cursor: string | undefined;
  pageSize?: number;
}

function decodeCursor(cursor: string, columnCount: number): unknown[] {
  try {
    return cursorValuesSchema
      .length(columnCount)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch (cause) {
    throw new ApiError('INVALID_INPUT', { cursor }, { cause });
  }
}

/** Executes `query` with keyset pagination. */
export async function fetchPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  {
    orderBy,
    direction,
    cursor,
    pageSize = DEFAULT_PAGE_SIZE,
  }: PageOptions<StringReference<Tables, Table>>,
): Promise<Page<Row>> {
  const columns = sql.join(orderBy.map((column) => sql.ref(column)));
  let pageQuery = query
    .select(sql<string>`json_build_array(${columns})::text`.as('sortKey'))
    .$castTo<Row & { sortKey: string }>()
    .limit(pageSize + 1);
  for (const column of orderBy) {
    pageQuery = pageQuery.orderBy(sql.ref(column), direction);
  }
  if (cursor !== undefined) {
    const values = sql.join(decodeCursor(cursor, orderBy.length));
    pageQuery = pageQuery.where(
      sql`(${columns})`,
      direction === 'asc' ? '>' : '<',
      sql`(${values})`,
    );
  }

  const rows = await pageQuery.execute().catch((cause: unknown) => {
    const hasWrongValueType =
      cause instanceof DatabaseError && cause.code?.startsWith(DATA_EXCEPTION_CLASS) === true;
    throw cursor !== undefined && hasWrongValueType
      ? new ApiError('INVALID_INPUT', { cursor }, { cause })
      : cause;
  });
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize),
    nextCursor: lastRow === undefined ? null : Buffer.from(lastRow.sortKey).toString('base64url'),
  };
}
