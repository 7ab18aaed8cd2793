/**
 * For a job that changes each of `items` in its own transaction. An item that fails does not stop the
 * others, which can belong to other associations. The errors are thrown at the end, so the job is retried.
 */
export async function processSequentially<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    await processItem(item).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 1) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${items.length} items failed: ${String(errors[0])}`,
    );
  }
  if (errors.length === 1) {
    throw errors[0];
  }
}
