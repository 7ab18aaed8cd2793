import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { UNSAVED_VERSION } from '@brf/contract/protocol/record-version';
import { importCatalogue } from '../../src/modules/groceries/catalogue/catalogue.ts';
import { listAvailableProducts } from '../../src/modules/groceries/catalogue/products.ts';
import { createGroceryOrder } from '../../src/modules/groceries/orders/create-order.ts';
import { applyGroceryOrderUpdate } from '../../src/modules/groceries/store/apply-store-update.ts';
import { updateStoreSettings } from '../../src/modules/groceries/store/store.ts';
import { listOpenWindows } from '../../src/modules/groceries/store/windows.ts';
import { payDemoInvoice } from './billing.ts';
import type { DemoContext } from './demo-context.ts';
import { createDemoSupplier } from './suppliers.ts';

const DELIVERY_FEE_ORE = 4900;
const EVERY_DAY = { weekdays: [1, 2, 3, 4, 5, 6, 7], capacity: 8, deadlineHours: 3 };

async function seedPackedOrder(context: DemoContext, supplierId: string): Promise<void> {
  const { dependencies, resident } = context;
  const { database, clock } = dependencies;
  const selection = { supplierId, mode: 'delivery' } as const;
  const [window] = await listOpenWindows(database, resident, selection, clock.now());
  if (window === undefined) {
    throw new Error(`Demo store ${supplierId} has no open delivery window`);
  }
  const products = await listAvailableProducts(database, resident, supplierId, [
    '101',
    '201',
    '301',
  ]);
  const order = await createGroceryOrder(dependencies, resident, {
    ...selection,
    id: randomUUID(),
    items: products.map(({ sku, priceOre }) => ({ sku, priceOre, quantity: 2 })),
    windowStart: window.windowStart.toISOString(),
    deliveryFeeOre: DELIVERY_FEE_ORE,
    note: '',
  });
  await payDemoInvoice(context, resident, order.invoiceId);
  await applyGroceryOrderUpdate(dependencies, supplierId, {
    type: 'grocery_order',
    orderId: order.id,
    status: 'packed',
    message: '',
    missingItems: [{ sku: '301', qty: 1 }],
  });
}

export async function seedGroceries(context: DemoContext): Promise<void> {
  const { dependencies, admin } = context;
  const supplierId = await createDemoSupplier(context, {
    name: 'Lindens Livs',
    category: 'groceries',
    description: 'Butiken på torget',
    email: 'livs@example.com',
    phone: '+46846500413',
    hasWebhook: true,
    services: [],
  });
  const catalogue = await readFile(new URL('groceries.csv', import.meta.url));
  await importCatalogue(dependencies, admin, supplierId, { content: catalogue, mode: 'save' });
  await updateStoreSettings(dependencies, admin, {
    supplierId,
    version: UNSAVED_VERSION,
    deliveryFeeOre: DELIVERY_FEE_ORE,
    windowRules: [
      { ...EVERY_DAY, mode: 'delivery', startTime: '10:00', endTime: '12:00' },
      { ...EVERY_DAY, mode: 'delivery', startTime: '17:00', endTime: '19:00' },
      { ...EVERY_DAY, mode: 'pickup', startTime: '16:00', endTime: '20:00' },
    ],
  });
  await seedPackedOrder(context, supplierId);
}
