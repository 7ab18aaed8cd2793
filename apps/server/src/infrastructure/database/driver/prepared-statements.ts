import { DatabaseError } from 'pg';

const MAX_STATEMENT_COUNT = 1000;
const MAX_PARAMETER_COUNT = 24;

interface PreparedStatement {
  name: string;
  /** Such a statement fails after another process's migration adds a column. */
  selectsAllColumns: boolean;
}

const statementsByText = new Map<string, PreparedStatement>();
let nameCount = 0;

/**
 * Names a statement, so that each connection parses and plans it once. Returns undefined if it is
 * not worth preparing.
 */
export function getPreparedStatement(
  text: string,
  parameterCount: number,
): PreparedStatement | undefined {
  // Bulk statements differ by row count, so they would only fill the cache.
  if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) {
    return undefined;
  }
  let statement = statementsByText.get(text);
  if (statement === undefined && statementsByText.size < MAX_STATEMENT_COUNT) {
    nameCount += 1;
    statement = {
      name: `statement_${nameCount}`,
      selectsAllColumns: /(select |returning |, |\.)\*/.test(text),
    };
    statementsByText.set(text, statement);
  }
  return statement;
}

/** Matches "cached plan must not change result type". */
export function isOutdatedStatementError(error: unknown): boolean {
  return error instanceof DatabaseError && error.routine === 'RevalidateCachedQuery';
}

/** The statement gets a new name on its next use, so every connection prepares it again. */
export function discardPreparedStatement(text: string): void {
  statementsByText.delete(text);
}
