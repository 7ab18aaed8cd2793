import {
  sql,
  type Expression,
  type ExpressionBuilder,
  type SqlBool,
  type StringReference,
} from 'kysely';

export function splitSearchWords(search: string | undefined): string[] {
  return search?.match(/\S+/g) ?? [];
}

/** Matches rows in which each word of `search` occurs in one of `columns`. Empty text matches every row. */
export function matchSearch<Tables, Table extends keyof Tables>(
  builder: ExpressionBuilder<Tables, Table>,
  columns: StringReference<Tables, Table>[],
  search: string | undefined,
): Expression<SqlBool> {
  // The prefix ***= makes the word a literal. ILIKE would convert the case of every row, which is slower.
  // The explicit collation folds Å, Ä and Ö in a database of any locale.
  return builder.and(
    splitSearchWords(search).map((word) =>
      builder.or(
        columns.map(
          (column) => sql<SqlBool>`${sql.ref(column)} ~* ${`***=${word}`} collate swedish`,
        ),
      ),
    ),
  );
}
