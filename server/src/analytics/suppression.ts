export const MIN_GROUP_SIZE = 10;

export function suppressSmallCount(count: number): number | null {
  return count < MIN_GROUP_SIZE ? null : count;
}

/** The total is published, so the hidden counts follow from it when there is only one or when all are at the maximum. */
function isDerivable(hiddenCounts: number[]): boolean {
  return (
    hiddenCounts.length === 1 ||
    (hiddenCounts.length > 1 && hiddenCounts.every((count) => count === MIN_GROUP_SIZE - 1))
  );
}

/** Replaces each count under the minimum with null, and the smallest other count too if subtraction would reveal it. */
export function suppressSmallGroups(counts: number[]): (number | null)[] {
  const visibleCounts = counts.map(suppressSmallCount);
  if (!isDerivable(counts.filter((count) => count < MIN_GROUP_SIZE))) return visibleCounts;
  const smallestIndex = counts.indexOf(Math.min(...counts.filter((count) => count >= MIN_GROUP_SIZE)));
  return visibleCounts.map((count, index) => (index === smallestIndex ? null : count));
}
