/** Folds case, accents and ligatures, so that `cafe` finds Café and `oeuf` finds Œufs. */
export function searchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Keeps the things whose text holds every word searched for. */
export function matching<T>(
  things: readonly T[],
  search: string,
  textOf: (thing: T) => string,
): readonly T[] {
  const wanted = searchKey(search);
  if (wanted === '') return things;
  const terms = wanted.split(' ');
  return things.filter((thing) => {
    const key = searchKey(textOf(thing));
    return terms.every((word) => key.includes(word));
  });
}
