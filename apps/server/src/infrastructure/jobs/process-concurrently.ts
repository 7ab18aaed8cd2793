import PQueue from 'p-queue';

const CONCURRENCY = 8;

/** For a job that makes one external call per item, so that a call that hangs delays no other item. */
export async function processConcurrently<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  await new PQueue({ concurrency: CONCURRENCY }).addAll(
    items.map((item) => () => processItem(item)),
  );
}
