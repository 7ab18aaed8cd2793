import { setGymPriceEndpoint, startGymSubscriptionEndpoint } from '@brf/contract/modules/gym';
import { createTestAssociation, createTestResident, type TestResident } from './members.ts';

const priceOre = 15_000;

/** Creates a resident of a new association whose gym costs 150 kr a month. */
export async function createTestGymResident(name?: string) {
  const association = await createTestAssociation({ modules: ['gym'] });
  await association.admin.apiClient.callEndpoint(setGymPriceEndpoint, { priceOre });
  return createTestResident(association, { name });
}

export async function startTestGymSubscription(resident: TestResident) {
  await resident.apiClient.callEndpoint(startGymSubscriptionEndpoint, { priceOre });
}
