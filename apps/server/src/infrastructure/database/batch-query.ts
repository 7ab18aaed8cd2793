import DataLoader from 'dataloader';
import { sql, type ColumnDataType, type Expression } from 'kysely';
import type { Database } from './database.ts';
import { precompileQuery, type GetParameter } from './precompile-query.ts';

// A larger batch would keep one connection busy while the others are idle.
const MAX_BATCH_SIZE = 8;

/**
 * Evaluates a read-only expression for all calls of one event loop iteration in one statement,
 * because a round trip costs more than the query. Nothing is cached. It is for the most frequent
 * requests only.
 */
export function createBatchQuery<Values, Result>(
  parameterTypes: NoInfer<Record<keyof Values & string, ColumnDataType>>,
  buildExpression: (database: Database, getParameter: GetParameter<Values>) => Expression<Result>,
): (database: Database, values: Values) => Promise<Result> {
  const columns = Object.entries<string>(parameterTypes).map(([name, type]) => `"${name}" ${type}`);
  const getColumn: GetParameter<Values> = (name) => sql.raw(`calls."${name}"`);
  const statement = precompileQuery(
    (database, getParameter: GetParameter<{ callsJson: string }>) => ({
      compile: () =>
        sql<{ result: Result }>`
          select ${buildExpression(database, getColumn)} as result
          from rows from (json_to_recordset(${getParameter('callsJson')}) as (${sql.raw(columns.join())}))
            with ordinality calls
          order by ordinality`.compile(database),
    }),
  );

  function createLoader(database: Database): DataLoader<Values, Result> {
    return new DataLoader(
      async (calls) => {
        const rows = await statement.execute(database, { callsJson: JSON.stringify(calls) });
        return rows.map(({ result }) => result);
      },
      { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate },
    );
  }

  const loadersByDatabase = new WeakMap<Database, DataLoader<Values, Result>>();
  return (database, values) => {
    const loader = loadersByDatabase.get(database) ?? createLoader(database);
    loadersByDatabase.set(database, loader);
    return loader.load(values);
  };
}
