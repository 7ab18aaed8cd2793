import type { homeInvoicesSchema } from '@brf/contract/billing';
import type { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

export async function getHomeInvoices(
  _dependencies: Dependencies,
  _actor: MemberActor,
): Promise<z.input<typeof homeInvoicesSchema>> {
  return null;
}
