import type { homeFaultsSchema } from '@brf/contract/faults';
import type { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

export async function getHomeFaults(
  _dependencies: Dependencies,
  _actor: MemberActor,
): Promise<z.input<typeof homeFaultsSchema>> {
  return null;
}
