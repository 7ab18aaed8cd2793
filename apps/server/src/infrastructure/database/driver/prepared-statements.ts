import { DatabaseError, type PoolClient } from 'pg';

/** Per connection. It bounds the memory of PostgreSQL's plans, and the pool replaces a connection every hour. */
const MAX_STATEMENT_COUNT = 500;
const MAX_PARAMETER_COUNT = 50;

let namesByClient = new WeakMap<PoolClient, Map<string, string>>();
let nameCount = 0;

/**
 * Names a statement, so that `client` parses and plans it once. Returns undefined if it is not worth
 * preparing.
 */
export function getStatementName(
  client: PoolClient,
  text: string,
  parameterCount: number,
): string | undefined {
  // Bulk statements differ by row count, so they would only fill the cache.
  if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) {
    return undefined;
  }
  const namesByText = namesByClient.get(client) ?? new Map<string, string>();
  namesByClient.set(client, namesByText);
  let name = namesByText.get(text);
  if (name === undefined && namesByText.size < MAX_STATEMENT_COUNT) {
    nameCount += 1;
    name = `statement_${nameCount}`;
    namesByText.set(text, name);
  }
  return name;
}

/** A prepared `select *` fails with this error after another process's migration adds a column. */
export function isOutdatedStatementError(error: unknown): boolean {
  return error instanceof DatabaseError && error.routine === 'RevalidateCachedQuery';
}

/** Every statement gets a new name on its next use, so every connection prepares it again. */
export function discardStatementNames(): void {
  namesByClient = new WeakMap();
}
