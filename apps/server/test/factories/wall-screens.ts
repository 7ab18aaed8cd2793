import { createWallScreenEndpoint } from '@brf/contract/modules/bookings/wall-screens';
import type { TestAssociation } from './members.ts';

/** Returns the pairing code of a screen that is not paired yet. */
export function createTestWallScreen({ admin }: TestAssociation, resources: { id: string }[]) {
  return admin.apiClient.callEndpoint(createWallScreenEndpoint, {
    name: 'Basement',
    resourceIds: resources.map(({ id }) => id),
  });
}
