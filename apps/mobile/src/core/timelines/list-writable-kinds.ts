import type { TimelineTextKind } from '@brf/contract/core/timelines';

/** For a record between one household and the board. */
export function listWritableKinds({
  isBoardView,
  hasHouseholdEnded,
}: {
  isBoardView: boolean;
  hasHouseholdEnded: boolean;
}): TimelineTextKind[] {
  if (!isBoardView) {
    return ['message'];
  }
  return hasHouseholdEnded ? ['note'] : ['message', 'note'];
}
