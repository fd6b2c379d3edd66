/** Hermes has no `Map.groupBy`. */
export function groupBy<Thing, Key>(
  things: Iterable<Thing>,
  keyOf: (thing: Thing) => Key,
): Map<Key, Thing[]> {
  const groups = new Map<Key, Thing[]>();
  for (const thing of things) {
    const key = keyOf(thing);
    const group = groups.get(key);
    if (group) group.push(thing);
    else groups.set(key, [thing]);
  }
  return groups;
}

/** `flat` and `flatMap` copy element by element, which is many times slower on a long list. */
export function concatenated<Thing>(lists: readonly (readonly Thing[])[]): Thing[] {
  return ([] as Thing[]).concat(...lists);
}
