import type { Door } from '@brf/contract/modules/locks';

/** Names the locks of the scope `connectionId`. Null if the phone is approved for one scope only. */
export function getScopeLabel(
  scopes: Door['approvedScopes'],
  connectionId: string | null,
): string | null {
  const scope = scopes.find((candidate) => candidate.connectionId === connectionId);
  return scope !== undefined && scopes.length > 1 ? scope.lockNames.join(', ') : null;
}
