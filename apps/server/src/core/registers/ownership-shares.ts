import { ApiError } from '@brf/contract/errors';
import { addDays } from '@brf/contract/values/dates';
import type { HouseholdRelation } from '../../infrastructure/database/schema.generated.ts';

/** Three shares of 33.3 percent count as the whole. */
export const SHARE_TOLERANCE = 0.11;

interface Holding {
  householdId: string;
  relation: HouseholdRelation;
  ownershipShare: number | null;
  entryDate: string;
  exitDate: string | null;
}

function listOwnersOn(holdings: Holding[], householdId: string, date: string): Holding[] {
  return holdings.filter(
    (holding) =>
      holding.householdId === householdId &&
      holding.relation === 'owner' &&
      holding.entryDate <= date &&
      (holding.exitDate === null || holding.exitDate > date),
  );
}

export function sumShares(owners: { ownershipShare: number | null }[]): number {
  return owners.reduce((total, { ownershipShare }) => total + (ownershipShare ?? 0), 0);
}

/** Returns the owner's percentage on the day of their period that is nearest to `date`. */
export function computeEffectiveShare(
  holding: Holding,
  holdings: Holding[],
  date: string,
): number | null {
  const { householdId, relation, ownershipShare, entryDate, exitDate } = holding;
  if (relation !== 'owner') {
    return null;
  }
  if (ownershipShare !== null) {
    return ownershipShare;
  }
  const latestDate = exitDate !== null && exitDate <= date ? addDays(exitDate, -1) : date;
  const owners = listOwnersOn(
    holdings,
    householdId,
    entryDate > latestDate ? entryDate : latestDate,
  );
  const equalOwnerCount = owners.filter((owner) => owner.ownershipShare === null).length;
  return Math.max(0, 100 - sumShares(owners)) / Math.max(1, equalOwnerCount);
}

/** A total can increase only on an entry date, so those are the days to check. */
export function assertValidShareTotals(holdings: Holding[]): void {
  for (const { householdId, entryDate } of holdings) {
    if (sumShares(listOwnersOn(holdings, householdId, entryDate)) > 100 + SHARE_TOLERANCE) {
      throw new ApiError('SHARES_EXCEED_WHOLE', { date: entryDate });
    }
  }
}
