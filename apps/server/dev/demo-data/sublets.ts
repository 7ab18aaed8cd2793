import { randomUUID } from 'node:crypto';
import { addDays } from '@brf/contract/values/dates';
import { updateName } from '../../src/core/accounts/users.ts';
import { redeemInvite } from '../../src/core/households/invites/redeem-invite.ts';
import { createSublet } from '../../src/workflows/sublets/record-sublets.ts';
import { createOwnSubletInvite } from '../../src/workflows/sublets/sublet-invites.ts';
import type { DemoContext } from './demo-context.ts';
import { signInDemoUser } from './households.ts';

export async function seedSublets({ dependencies, admin, neighbours }: DemoContext): Promise<void> {
  const subletId = randomUUID();
  const subtenantName = 'Tove Sand';
  await createSublet(dependencies, admin, {
    id: subletId,
    apartmentId: neighbours.lukasz.apartmentId,
    subtenantName,
    startsOn: addDays(admin.today, -30),
    endsOn: addDays(admin.today, 180),
    isWholeApartment: true,
  });
  const invite = await createOwnSubletInvite(dependencies, neighbours.lukasz, {
    id: randomUUID(),
    subletId,
  });
  const subtenant = await signInDemoUser(dependencies, 'tove@example.com', 'user');
  await updateName(dependencies, subtenant, subtenantName);
  await redeemInvite(dependencies, subtenant, invite);
}
