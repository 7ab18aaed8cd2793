import { z } from 'zod';

export const cursorSchema = z.base64url().max(2000).optional();

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export type PageSchema<ItemSchema extends z.ZodType> = z.ZodType<
  Page<z.output<ItemSchema>>,
  Page<z.input<ItemSchema>>
>;

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): PageSchema<ItemSchema> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
