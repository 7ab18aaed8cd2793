import { z } from 'zod';
import { MAX_SPREADSHEET_ROW_COUNT } from '../core/spreadsheets.ts';
import { MAX_ORDER_MESSAGE_LENGTH } from '../core/suppliers.ts';
import { hasDistinctSkus, MAX_CART_ITEM_COUNT, MAX_ITEM_QUANTITY } from '../modules/groceries.ts';
import { productFieldsSchema, skuSchema } from '../modules/groceries/store.ts';
import { createOptionalTextSchema, createTextSchema, idSchema } from '../values/fields.ts';
import { amountOreSchema } from '../values/money.ts';
import { grossOreSchema } from '../values/tax-deduction.ts';

const DUPLICATE_SKU_MESSAGE = 'Each sku must occur once';

/** Shown to the resident. */
const messageSchema = createOptionalTextSchema(MAX_ORDER_MESSAGE_LENGTH).default('');

const serviceUpdateBaseSchema = z.object({
  type: z.literal('service_order'),
  orderId: idSchema,
  message: messageSchema,
});

export const serviceOrderUpdateSchema = z.discriminatedUnion('status', [
  serviceUpdateBaseSchema
    .extend({
      status: z.literal('quoted'),
      grossOre: grossOreSchema,
      /** By default, the labour share in the price list. */
      labourOre: amountOreSchema.optional(),
    })
    .refine(({ grossOre, labourOre = 0 }) => labourOre <= grossOre, {
      path: ['labourOre'],
      message: 'labourOre must not exceed grossOre',
    }),
  serviceUpdateBaseSchema.extend({ status: z.enum(['confirmed', 'done', 'credited']) }),
  serviceUpdateBaseSchema.extend({
    status: z.literal('upheld'),
    message: createTextSchema(MAX_ORDER_MESSAGE_LENGTH),
  }),
  serviceUpdateBaseSchema.extend({
    status: z.literal('cancelled'),
    endsSeries: z.boolean().default(false),
  }),
]);
export type ServiceOrderUpdate = z.infer<typeof serviceOrderUpdateSchema>;

export const groceryOrderUpdateSchema = z.object({
  type: z.literal('grocery_order'),
  orderId: idSchema,
  status: z.enum(['acknowledged', 'packed', 'out', 'ready', 'completed', 'cancelled']),
  message: messageSchema,
  /** `qty` is the total that is missing, so a repeated report refunds nothing more. */
  missingItems: z
    .array(z.object({ sku: skuSchema, qty: z.int().min(0).max(MAX_ITEM_QUANTITY) }))
    .max(MAX_CART_ITEM_COUNT)
    .refine(hasDistinctSkus, DUPLICATE_SKU_MESSAGE)
    .default([]),
});
export type GroceryOrderUpdate = z.infer<typeof groceryOrderUpdateSchema>;

/** The body of a supplier's signed request. */
export const supplierUpdateSchema = z.discriminatedUnion('type', [
  serviceOrderUpdateSchema,
  groceryOrderUpdateSchema,
  z.object({
    type: z.literal('catalogue'),
    products: z
      .array(productFieldsSchema)
      .min(1)
      .max(MAX_SPREADSHEET_ROW_COUNT)
      .refine(hasDistinctSkus, DUPLICATE_SKU_MESSAGE),
  }),
]);
