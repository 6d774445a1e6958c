export function computeSum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns 0 for an empty list. */
export function computeQuantile(values: number[], fraction: number): number {
  const index = Math.min(values.length - 1, Math.floor(values.length * fraction));
  return values.toSorted((first, second) => first - second)[index] ?? 0;
}

export function computeMedian(values: number[]): number {
  return computeQuantile(values, 0.5);
}

/** The fraction of `values` that satisfy `predicate`; 0 for an empty list. */
export function computeShare<Value>(values: Value[], predicate: (value: Value) => boolean): number {
  return values.filter(predicate).length / Math.max(values.length, 1);
}

/** The first value with the lowest finite cost. */
export function findMinimum<Value>(values: Value[], getCost: (value: Value) => number): Value | undefined {
  let bestValue: Value | undefined;
  let bestCost = Infinity;
  for (const value of values) {
    const cost = getCost(value);
    if (cost < bestCost) [bestValue, bestCost] = [value, cost];
  }
  return bestValue;
}
