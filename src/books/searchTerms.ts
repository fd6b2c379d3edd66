import type { Thousandths } from './numbers/money';
import { readNumber, type NumberStyle } from './numbers/readNumber';
import { searchKey } from './search';

/** How amounts are shown, so that one which is typed that way can be read. */
export interface MoneyStyle extends NumberStyle {
  /** The currency's sign and its code. */
  signs: readonly string[];
}

export interface Term {
  word: string;
  /** What the word reads as, if it is a number. */
  amount?: Thousandths;
}

/** Digits that spaces group in threes are one word. */
const WORD = /\d{1,3}(?: \d{3})+(?:[.,]\d+)?(?= |$)|\S+/g;

function withoutSigns(text: string, signs: readonly string[]): string {
  const keys = signs.map(searchKey).flatMap((sign) => [sign, ...sign.split(' '), sign.replace(/ /g, '')]);
  const any = [...keys, '$']
    .filter(Boolean)
    .sort((a, b) => b.length - a.length)
    .map((key) => key.replace(/[^\w ]/g, (mark) => `[\\${mark}]`))
    .join('|');
  return text
    .replace(new RegExp(`(^| )[+−-]?(?:(?:${any}) ?)?[+−-]?(?=\\d)`, 'g'), '$1')
    .replace(new RegExp(`(\\d) ?(?:${any})(?= |$)`, 'g'), '$1');
}

/** The words of a search, all of which an entry must have. An amount loses its currency and its plus or minus. */
export function searchTerms(search: string, money?: MoneyStyle): Term[] {
  const key = searchKey(search);
  if (!money) return key.split(' ').flatMap((word) => (word === '' ? [] : { word }));
  return (withoutSigns(key, money.signs).match(WORD) ?? []).map((word) => {
    const amount = readNumber(word, money);
    return amount > 0 ? { word, amount } : { word };
  });
}
