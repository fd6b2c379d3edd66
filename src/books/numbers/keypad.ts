/** Twelve digits before the decimal mark keep a value in the exact range. */
const MAX_WHOLE_DIGITS = 12;

export type Key = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | '000' | 'decimal' | 'erase';

/** The text after a key. It never holds a group mark or a decimal too many, so it reads only one way. */
export function pressKey(text: string, key: Key, decimalMark: string, decimals: number): string {
  if (key === 'erase') return text.slice(0, -1);
  if (key === '000') return [...key].reduce((typed) => pressKey(typed, '0', decimalMark, decimals), text);
  const [whole = '', fraction] = text.split(decimalMark);
  if (key === 'decimal') return fraction === undefined ? `${whole || '0'}${decimalMark}` : text;
  if (fraction !== undefined) return fraction.length < decimals ? text + key : text;
  return whole === '0' ? key : whole.length < MAX_WHOLE_DIGITS ? whole + key : text;
}
