import { searchKey } from '@/books/search';
import { LANGUAGES } from '@/i18n/languages';
import { translate } from '@/i18n/translate';
import type { Cell } from './table';

/** Without case, accents, marks, or what stands in brackets. */
export function wordKey(cell: Cell): string {
  return searchKey(
    String(cell)
      .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
      .replace(/\(.*?\)|\[.*?\]/g, ' ')
      .replace(/[_.:*#°º'’/$€-]/g, ' '),
  );
}

/** Gives a reader of the words for some values in every language: each one's label, its own name and its `sheets.also` list. */
export function vocabulary<Value extends string>(
  values: readonly Value[],
  labelKey: (value: Value) => string,
): (cell: Cell) => Value | undefined {
  const known = new Map<string, Value>();
  for (const value of [...values].reverse()) {
    for (const language of Object.keys(LANGUAGES)) {
      for (const word of translate(language, `sheets.also.${value}`, undefined, value).split(','))
        known.set(wordKey(word), value);
    }
  }
  for (const value of values)
    for (const language of Object.keys(LANGUAGES))
      known.set(wordKey(translate(language, labelKey(value))), value);
  for (const value of values) known.set(wordKey(value), value);
  const seen = new Map<Cell, Value | undefined>();
  return (cell) => {
    if (!seen.has(cell))
      seen.set(cell, known.get(wordKey(cell)) ?? known.get(wordKey(cell).replace(/s$| [a-z]{3}$/, '')));
    return seen.get(cell);
  };
}
