import { searchKey } from '@/books/search';
import { LANGUAGES } from '@/i18n/languages';
import { translate } from '@/i18n/translate';
import type { Cell } from './table';

/** No word that the app knows is further into a text than this. */
const READ = 200;
const LONGEST_PHRASE = 6;

/** The words of a text, without case, accents, marks or the s of a plural. */
export function wordsOf(cell: Cell): string[] {
  const words = searchKey(
    String(cell)
      .slice(0, READ)
      .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
      .replace(/[°º]/g, ''),
  );
  return (words.match(/[a-z\u00df-\u1fff]+|\d+|[#%]/g) ?? []).map((word) =>
    word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word,
  );
}

export interface Meaning<Value> {
  value: Value;
  /** The place of the phrase in its list, where the likeliest come first. */
  rank: number;
}

/** For each language, the phrases under these keys of its file. */
export function inEveryLanguage(...keys: string[]): string[][] {
  return Object.keys(LANGUAGES).map((language) =>
    keys.flatMap((key) => translate(language, key, undefined, '-').split(',')),
  );
}

/** The phrases that stand for some values. */
export class Vocabulary<Value extends string> {
  private phrases: Map<string, Meaning<Value>[]> | undefined;

  constructor(
    private readonly values: readonly Value[],
    private readonly listsOf: (value: Value) => string[][],
  ) {}

  /** What these words mean as a whole. */
  meanings(words: readonly string[]): Meaning<Value>[] {
    return (this.phrases ??= this.load()).get(words.join(' ')) ?? [];
  }

  exactly(cell: Cell): Value | undefined {
    return this.meanings(wordsOf(cell))[0]?.value;
  }

  /** The values that some of the words stand for, taking the longest phrases, and the words that are left. */
  within(
    words: readonly string[],
    passOver?: (place: number) => boolean,
  ): { found: Value[]; rest: string[] } {
    const [found, rest]: [Value[], string[]] = [[], []];
    for (let start = 0; start < words.length;) {
      let length = Math.min(LONGEST_PHRASE, words.length - start);
      while (length > 0 && this.meanings(words.slice(start, start + length)).length === 0) length -= 1;
      if (length === 1 && passOver?.(start)) length = 0;
      if (length === 0) rest.push(words[start] ?? '');
      else for (const { value } of this.meanings(words.slice(start, start + length))) found.push(value);
      start += length || 1;
    }
    return { found, rest };
  }

  private load(): Map<string, Meaning<Value>[]> {
    const phrases = new Map<string, Meaning<Value>[]>();
    for (const value of this.values) {
      for (const listed of this.listsOf(value)) {
        listed.forEach((phrase, rank) => {
          const key = wordsOf(phrase).join(' ');
          const known = phrases.get(key) ?? [];
          if (key !== '' && !known.some((each) => each.value === value))
            phrases.set(key, [...known, { value, rank }]);
        });
      }
    }
    return phrases;
  }
}
