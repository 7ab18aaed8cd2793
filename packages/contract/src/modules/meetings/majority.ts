import type { Majority } from '../meetings.ts';

export interface VoteCounts {
  yesCount: number;
  noCount: number;
  /** The votes of all members, present or not. */
  totalCount: number;
}

/** The chair's vote decides a `tie`, or lots in an election. */
type MajorityResult = 'reached' | 'not_reached' | 'tie';

/** An abstention is not a vote cast, so it has no effect. */
export function getMajorityResult(
  majority: Majority,
  { yesCount, noCount, totalCount }: VoteCounts,
): MajorityResult {
  if (yesCount === 0) {
    return 'not_reached';
  }
  if (majority === 'simple' && yesCount === noCount) {
    return 'tie';
  }
  const castCount = yesCount + noCount;
  const isReachedByMajority: Record<Majority, boolean> = {
    simple: yesCount > noCount,
    two_thirds: yesCount * 3 >= castCount * 2,
    three_quarters: yesCount * 4 >= castCount * 3,
    all_voters: noCount === 0,
    all_members: yesCount >= totalCount,
  };
  return isReachedByMajority[majority] ? 'reached' : 'not_reached';
}
