import type { Selectable } from 'kysely';
import { sumAmounts } from '../../../core/billing/amounts.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';

/** What identifies a transaction across files. */
export type TransactionReport = Pick<
  Selectable<DB['bankTransactions']>,
  'format' | 'bookedOn' | 'amountOre' | 'depositOre' | 'payerName' | 'ocrs' | 'bankReference'
>;

/** The same money in two files. One side has several reports if the other is a lump sum. */
export interface ReportMatch<Stored, New> {
  storedReports: Stored[];
  newReports: New[];
}

function areDifferent(first: string, second: string): boolean {
  return first !== '' && second !== '' && first !== second;
}

function canBeSame(first: TransactionReport, second: TransactionReport): boolean {
  return (
    !areDifferent(first.ocrs, second.ocrs) &&
    (first.format !== second.format ||
      !(
        areDifferent(first.bankReference, second.bankReference) ||
        areDifferent(first.payerName, second.payerName)
      ))
  );
}

/** True if the reports have a reference or a payer in common, and no conflicting reference. */
export function haveSamePayer(first: TransactionReport, second: TransactionReport): boolean {
  return (
    !areDifferent(first.ocrs, second.ocrs) &&
    (['ocrs', 'bankReference', 'payerName'] as const).some(
      (name) => first[name] !== '' && first[name] === second[name],
    )
  );
}

/** Removes the matched reports from both sets. */
function takePairs<Stored extends TransactionReport, New extends TransactionReport>(
  storedReports: Set<Stored>,
  newReports: Set<New>,
  isMatch: (first: Stored, second: New) => boolean,
): ReportMatch<Stored, New>[] {
  const storedByAmount = Map.groupBy(storedReports, ({ amountOre }) => amountOre);
  return [...newReports].flatMap((report) => {
    const stored = storedByAmount
      .get(report.amountOre)
      ?.find((candidate) => storedReports.has(candidate) && isMatch(candidate, report));
    if (stored === undefined) {
      return [];
    }
    storedReports.delete(stored);
    newReports.delete(report);
    return [{ storedReports: [stored], newReports: [report] }];
  });
}

/** A lump sum has no reference, and equals one deposit or the whole day in `details`. Removes the matched reports from both sets. */
function takeLumpSums<Sum extends TransactionReport, Detail extends TransactionReport>(
  sums: Set<Sum>,
  details: Set<Detail>,
): { sum: Sum; parts: Detail[] }[] {
  const deposits = Map.groupBy(details, ({ depositOre }) => depositOre);
  const days = Map.groupBy(details, ({ format }) => format);
  return [...sums]
    .filter(({ ocrs }) => ocrs === '')
    .flatMap((sum) => {
      const groups = [deposits.get(sum.amountOre) ?? [], ...days.values()];
      const parts = groups
        .map((group) => group.filter((part) => details.has(part)))
        .find((group) => group.length > 1 && sumAmounts(group) === sum.amountOre);
      if (parts === undefined) {
        return [];
      }
      sums.delete(sum);
      for (const part of parts) {
        details.delete(part);
      }
      return [{ sum, parts }];
    });
}

/** Finds the new reports whose money is stored. Banks give one payment different ids in different kinds of file. */
export function matchReports<Stored extends TransactionReport, New extends TransactionReport>(
  storedReports: Stored[],
  newReports: New[],
): ReportMatch<Stored, New>[] {
  const newByDate = Map.groupBy(newReports, ({ bookedOn }) => bookedOn);
  return [...Map.groupBy(storedReports, ({ bookedOn }) => bookedOn)].flatMap(([date, reports]) => {
    const storedSet = new Set(reports);
    const newSet = new Set(newByDate.get(date));
    return [
      ...takePairs(
        storedSet,
        newSet,
        (first, second) => canBeSame(first, second) && haveSamePayer(first, second),
      ),
      ...takeLumpSums(newSet, storedSet).map(({ sum, parts }) => ({
        storedReports: parts,
        newReports: [sum],
      })),
      ...takeLumpSums(storedSet, newSet).map(({ sum, parts }) => ({
        storedReports: [sum],
        newReports: parts,
      })),
      ...takePairs(storedSet, newSet, canBeSame),
    ];
  });
}
