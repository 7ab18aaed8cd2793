import {
  sql,
  type Expression,
  type ExpressionBuilder,
  type SqlBool,
  type StringReference,
} from 'kysely';

/** Matches rows in which each word of `search` occurs in one of `columns`. Empty text matches every row. */
export function matchSearch<Tables, Table extends keyof Tables>(
  builder: ExpressionBuilder<Tables, Table>,
  columns: StringReference<Tables, Table>[],
  search: string | undefined,
): Expression<SqlBool> {
  const words = search?.match(/\S+/g) ?? [];
  return builder.and(
    words.map((word) => {
      const pattern = `%${word.replace(/[\\%_]/g, String.raw`\$&`)}%`;
      // The explicit collation folds Å, Ä and Ö in a database of any locale.
      return builder.or(
        columns.map((column) => sql<SqlBool>`${sql.ref(column)} ilike ${pattern} collate swedish`),
      );
    }),
  );
}
