/** So many results are kept, which bounds the memory that a column of cells that all differ takes. */
const KEPT = 10_000;

/** Works something out once for each different cell. A sheet has few, in many rows. */
export function remembered<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined && !known.has(key)) {
      if (known.size === KEPT) known.clear();
      known.set(key, (value = work(key)));
    }
    return value as Value;
  };
}
