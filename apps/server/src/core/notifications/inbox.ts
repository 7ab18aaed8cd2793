import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

export async function countUnreadNotifications(
  _dependencies: Dependencies,
  _actor: MemberActor,
): Promise<number> {
  return 0;
}
