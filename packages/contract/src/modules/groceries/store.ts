import { z } from 'zod';
import {
  importResultSchema,
  MAX_SPREADSHEET_BYTES,
  spreadsheetImportInputSchema,
} from '../../core/spreadsheets.ts';
import { getSupplierEndpoint, supplierIdInputSchema } from '../../core/suppliers.ts';
import { defineEndpoint } from '../../protocol/endpoint.ts';
import { createPageSchema, cursorSchema } from '../../protocol/pagination.ts';
import { versionSchema } from '../../protocol/record-version.ts';
import { allowUnknown } from '../../protocol/unknown-values.ts';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  searchSchema,
  timeSchema,
  timestampSchema,
} from '../../values/fields.ts';
import { createIssueParams } from '../../values/issue-causes.ts';
import { amountOreSchema } from '../../values/money.ts';

export const groceryModeSchema = z.enum(['delivery', 'pickup']);
export type GroceryMode = z.infer<typeof groceryModeSchema>;

export const skuSchema = z
  .string()
  .max(40)
  .regex(/^[\w.-]+$/);

export const productFieldsSchema = z.object({
  sku: skuSchema,
  name: createTextSchema(120),
  category: createTextSchema(60),
  priceOre: amountOreSchema.min(1),
  /** The comparison price per `unit`. */
  unitPriceOre: amountOreSchema.nullable().default(null),
  unit: createOptionalTextSchema(10).default(''),
  isAvailable: z.boolean().default(true),
});
export type ProductFields = z.infer<typeof productFieldsSchema>;

const productSchema = productFieldsSchema.extend({ id: idSchema });

/** A time window that repeats every week. */
export const windowRuleSchema = z.object({
  mode: groceryModeSchema,
  /** Monday is 1. */
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
  startTime: timeSchema,
  endTime: timeSchema,
  /** The number of orders, from all associations together. */
  capacity: z.int().min(1).max(1000),
  /** Ordering closes this long before `startTime`. */
  deadlineHours: z.int().min(1).max(120),
});
export type WindowRule = z.infer<typeof windowRuleSchema>;

export const MAX_WINDOW_RULE_COUNT = 20;

function hasDistinctStarts(rules: WindowRule[]): boolean {
  const starts = rules.flatMap(({ mode, weekdays, startTime }) =>
    weekdays.map((weekday) => `${mode} ${weekday} ${startTime}`),
  );
  return new Set(starts).size === starts.length;
}

export const storeSettingsSchema = z.object({
  deliveryFeeOre: amountOreSchema,
  windowRules: z
    .array(
      windowRuleSchema.refine(({ startTime, endTime }) => startTime < endTime, {
        path: ['endTime'],
        params: createIssueParams('endsTooEarly'),
      }),
    )
    .max(MAX_WINDOW_RULE_COUNT)
    .refine(hasDistinctStarts),
});
export type StoreSettings = z.infer<typeof storeSettingsSchema>;

const storeSchema = storeSettingsSchema.extend({
  supplierId: idSchema,
  name: z.string(),
  isOnboarded: z.boolean(),
  windowRules: z.array(windowRuleSchema.extend({ mode: allowUnknown(groceryModeSchema) })),
  categories: z.array(z.string()),
  productCount: z.int(),
  version: versionSchema,
});
export type Store = z.infer<typeof storeSchema>;

const groceryWindowSchema = z.object({
  windowStart: timestampSchema,
  windowEnd: timestampSchema,
  orderDeadline: timestampSchema,
});
export type GroceryWindow = z.infer<typeof groceryWindowSchema>;

const catalogueChangesSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  removedCount: z.int(),
});
export type CatalogueChanges = z.infer<typeof catalogueChangesSchema>;

export const getStoreEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/grocery-store',
  access: 'resident',
  module: 'groceries',
  topics: ['suppliers'],
  input: z.object({}),
  output: z.object({ store: storeSchema.nullable() }),
});

/** Like `getSupplierEndpoint`, without the store's id as input. */
export const getStoreSupplierEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/grocery-store/supplier',
  access: 'manage_facilities',
  module: 'groceries',
  topics: ['suppliers'],
  input: z.object({}),
  output: getSupplierEndpoint.output,
});

export const listProductsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/grocery-store/products',
  access: 'resident',
  module: 'groceries',
  topics: ['suppliers'],
  input: z.object({
    category: productFieldsSchema.shape.category.optional(),
    search: searchSchema,
    cursor: cursorSchema,
  }),
  output: createPageSchema(productSchema),
});

/** Returns the current prices of a cart's products. An unavailable product is absent. */
export const listCartProductsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/grocery-stores/:supplierId/cart-products',
  access: 'resident',
  module: 'groceries',
  topics: ['suppliers'],
  input: supplierIdInputSchema.extend({
    /** Separated by commas. */
    skus: createOptionalTextSchema(4100),
  }),
  output: z.array(productSchema),
});

/** The windows of the coming week that have capacity and are before their deadline. */
export const listGroceryWindowsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/grocery-stores/:supplierId/windows',
  access: 'resident',
  module: 'groceries',
  topics: ['suppliers', 'grocery-windows'],
  input: supplierIdInputSchema.extend({ mode: groceryModeSchema }),
  output: z.array(groceryWindowSchema),
});

export const updateStoreSettingsEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/grocery-stores/:supplierId/settings',
  access: 'manage_facilities',
  module: 'groceries',
  topics: ['suppliers'],
  input: storeSettingsSchema.extend({ supplierId: idSchema, version: versionSchema }),
  output: z.void(),
});

/** Replaces the whole catalogue. */
export const importCatalogueEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/grocery-store/catalogue',
  access: 'manage_facilities',
  module: 'groceries',
  topics: ['suppliers'],
  maxUploadBytes: MAX_SPREADSHEET_BYTES,
  input: spreadsheetImportInputSchema,
  output: importResultSchema.extend(catalogueChangesSchema.shape),
});
