import { ApiError } from '@brf/contract/errors';
import type { Page } from '@brf/contract/protocol/pagination';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { DatabaseError } from 'pg';
import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 20;
const DATA_EXCEPTION_CLASS = '22';
const cursorValuesSchema = z.array(z.union([z.string(), z.number(), z.boolean()]));

interface PageOptions<Column> {
  /** Non-null columns that together are unique. Their values are readable in the cursor. */
  orderBy: readonly Column[];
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

type PageRow<Row> = Row & { sortKey: string };

/** Adds the order and the limit of a first page to `query`. Pass its rows to `createPage`. */
export function selectFirstPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  {
    orderBy,
    direction,
    pageSize = DEFAULT_PAGE_SIZE,
  }: Omit<PageOptions<StringReference<Tables, Table>>, 'cursor'>,
): SelectQueryBuilder<Tables, Table, PageRow<Row>> {
  const columns = orderBy.map((column) => sql.ref(column));
  let pageQuery = query
    .select(sql<string>`json_build_array(${sql.join(columns)})::text`.as('sortKey'))
    .$castTo<PageRow<Row>>()
    // With a parameter as the limit, PostgreSQL plans the statement again on every execution.
    .limit(sql.lit(pageSize + 1));
  for (const column of columns) {
    pageQuery = pageQuery.orderBy(column, direction);
  }
  return pageQuery;
}

export function createPage<Row>(rows: PageRow<Row>[], pageSize = DEFAULT_PAGE_SIZE): Page<Row> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize),
    nextCursor: lastRow === undefined ? null : Buffer.from(lastRow.sortKey).toString('base64url'),
  };
}

/** Executes `query` with keyset pagination. */
export async function fetchPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  options: PageOptions<StringReference<Tables, Table>>,
): Promise<Page<Row>> {
  const { orderBy, direction, cursor, pageSize } = options;
  const firstPageQuery = selectFirstPage(query, options);
  if (cursor === undefined) {
    return createPage<Row>(await firstPageQuery.execute(), pageSize);
  }

  const columns = sql.join(orderBy.map((column) => sql.ref(column)));
  const values = sql.join(decodeCursor(cursor, orderBy.length));
  const pageQuery = firstPageQuery.where(
    sql`(${columns})`,
    direction === 'asc' ? '>' : '<',
    sql`(${values})`,
  );
  try {
    return createPage<Row>(await pageQuery.execute(), pageSize);
  } catch (cause) {
    const hasWrongValueType =
      cause instanceof DatabaseError && cause.code?.startsWith(DATA_EXCEPTION_CLASS) === true;
    throw hasWrongValueType ? new ApiError('INVALID_INPUT', { cursor }, { cause }) : cause;
  }
}
