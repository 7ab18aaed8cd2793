import type { HouseholdActor } from '../../src/infrastructure/http/actor.ts';
import { setGymPrice } from '../../src/modules/gym/set-gym-price.ts';
import { startGymSubscription } from '../../src/modules/gym/subscriptions.ts';
import { chargeBackDemoInvoice, payDemoInvoice } from './billing.ts';
import type { DemoContext } from './demo-context.ts';

const PRICE_ORE = 15_000;

/** Returns the id of the paid invoice. */
async function startPaidSubscription(
  context: DemoContext,
  member: HouseholdActor,
): Promise<string> {
  await startGymSubscription(context.dependencies, member, PRICE_ORE);
  const { id } = await context.dependencies.database
    .selectFrom('invoices')
    .select('id')
    .where('kind', '=', 'gym')
    .where('buyerMembershipId', '=', member.membershipId)
    .executeTakeFirstOrThrow();
  await payDemoInvoice(context, member, id);
  return id;
}

export async function seedGym(context: DemoContext): Promise<void> {
  const { dependencies, admin, neighbours } = context;
  await setGymPrice(dependencies, admin, PRICE_ORE);
  await startPaidSubscription(context, neighbours.samira);
  await chargeBackDemoInvoice(context, await startPaidSubscription(context, neighbours.lukasz));
}
