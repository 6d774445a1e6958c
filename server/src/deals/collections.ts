/** `Map.groupBy`, which Node 20 lacks. Groups keep the order of `values`. */
export function groupBy<Value, Key>(values: Value[], getKey: (value: Value) => Key): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key) ?? [];
    group.push(value);
    groups.set(key, group);
  }
  return groups;
}

export function sortByDistance<Value extends { store: { chordMeters: number } }>(values: Value[]): Value[] {
  return values.toSorted((first, second) => first.store.chordMeters - second.store.chordMeters);
}
