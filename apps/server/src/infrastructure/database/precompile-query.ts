import { sql, type Compilable, type CompiledQuery, type Expression, type RawBuilder } from 'kysely';
import type { Database } from './database.ts';

/** A plain value, or a parameter of a precompiled query. */
export type QueryValue<Value> = Value | Expression<Value>;

export type GetParameter<Values> = <Name extends keyof Values & string>(
  name: Name,
) => RawBuilder<Values[Name]>;

export interface PrecompiledQuery<Values, Row> {
  execute: (database: Database, values: Values) => Promise<Row[]>;
  executeTakeFirstOrThrow: (
    database: Database,
    values: Values,
    createError?: () => Error,
  ) => Promise<Row>;
}

/**
 * Builds and compiles a query once, which otherwise takes more CPU time than executing it. It is for
 * the most frequent requests only. `buildQuery` must read every variable through `getParameter`.
 */
export function precompileQuery<Values, Row>(
  buildQuery: (database: Database, getParameter: GetParameter<Values>) => Compilable<Row>,
): PrecompiledQuery<Values, Row> {
  const namesByPlaceholder = new Map<unknown, keyof Values>();
  let compiledQuery: CompiledQuery<Row> | undefined;

  const getParameter: GetParameter<Values> = (name) => {
    const placeholder = { name };
    namesByPlaceholder.set(placeholder, name);
    return sql`${placeholder}`;
  };

  async function executeQuery(database: Database, values: Values): Promise<Row[]> {
    compiledQuery ??= buildQuery(database, getParameter).compile();
    const parameters = compiledQuery.parameters.map((parameter) => {
      const name = namesByPlaceholder.get(parameter);
      return name === undefined ? parameter : values[name];
    });
    const { rows } = await database.executeQuery<Row>({ ...compiledQuery, parameters });
    return rows;
  }

  return {
    execute: executeQuery,
    async executeTakeFirstOrThrow(
      database,
      values,
      createError = () => new Error('The query returned no row'),
    ) {
      const [row] = await executeQuery(database, values);
      if (row === undefined) {
        throw createError();
      }
      return row;
    },
  };
}
