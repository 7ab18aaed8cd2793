export const BATCH_SIZE = 1000;

/** Splits rows for bulk statements, which PostgreSQL limits to 65,535 parameters. */
export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, (_value, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
