import { listInvoices } from '../../src/core/billing/read-invoices.ts';
import { setGymPrice } from '../../src/modules/gym/set-gym-price.ts';
import { startGymSubscription } from '../../src/modules/gym/subscriptions.ts';
import { payDemoInvoice } from './billing.ts';
import type { DemoContext } from './demo-context.ts';

const PRICE_ORE = 15_000;

export async function seedGym(context: DemoContext): Promise<void> {
  const { dependencies, admin, neighbours } = context;
  await setGymPrice(dependencies, admin, PRICE_ORE);
  for (const member of [neighbours.samira, neighbours.lukasz]) {
    await startGymSubscription(dependencies, member, PRICE_ORE);
    const invoices = await listInvoices(dependencies, member, { filter: 'open' });
    for (const { id } of invoices.items.filter(({ kind }) => kind === 'gym')) {
      await payDemoInvoice(context, member, id);
    }
  }
}
