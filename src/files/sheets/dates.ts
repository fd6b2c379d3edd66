import { FIRST_DAY, LAST_DAY, monthRange, type Day } from '@/books/calendar/day';
import { searchKey } from '@/books/search';
import { LANGUAGES } from '@/i18n/languages';
import { Translator } from '@/i18n/translator';
import { dayOfSerial } from './readXlsx';
import type { Cell } from './table';

export type DateOrder = 'dayFirst' | 'monthFirst';

let monthNames: string[][] | undefined;

/** A name or its start, in any of the languages. */
function monthNamed(word: string): number {
  monthNames ??= Array.from({ length: 12 }, (_, month) =>
    Object.keys(LANGUAGES).map((language) =>
      searchKey(
        new Translator(language, null, 'USD').month(
          `2026-${String(month + 1).padStart(2, '0')}`,
          'monthName',
        ),
      ),
    ),
  );
  const fitting = monthNames.flatMap((names, month) =>
    word.length >= 3 &&
    names.some((name) => name.startsWith(word.replace(/^set/, 'sep').replace('sepiem', 'septiem')))
      ? month + 1
      : [],
  );
  return fitting.length === 1 ? (fitting[0] ?? 0) : 0;
}

function dayOf(year: string, month: number | string, day: string): Day | null {
  const text = `${year.length === 2 ? '20' : ''}${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  const possible =
    /^\d{4}-(0[1-9]|1[0-2])-\d\d$/.test(text) && text >= FIRST_DAY && text <= LAST_DAY && Number(day) >= 1;
  return possible && text <= monthRange(text.slice(0, 7)).to ? text : null;
}

/** Both ways of reading a cell. They differ only for digits that could be day first or month first. */
function readings(cell: Cell): Record<DateOrder, Day | null> {
  const both = (day: Day | null): Record<DateOrder, Day | null> => ({ dayFirst: day, monthFirst: day });
  const text = searchKey(String(cell)).replace(/[t ,]+\d{1,2}[:h]\d\d.*$/, '');
  if (/^\d{5}([.,]\d+)?$/.test(text)) return both(dayOfSerial(parseInt(text, 10)));
  const numbers = /^\d{8}$/.test(text)
    ? [text.slice(0, 4), text.slice(4, 6), text.slice(6)]
    : (text.match(/\d+/g) ?? []);
  const [a = '', b = '', c = ''] = numbers;
  // A weekday may start like a month (mar., martes), and stands before it.
  const month = (text.match(/[a-z]+/g) ?? []).map(monthNamed).findLast(Boolean);
  if (numbers.length === 2 && month) return both(a.length === 4 ? dayOf(a, month, b) : dayOf(b, month, a));
  if (numbers.length !== 3) return both(null);
  return a.length === 4 ? both(dayOf(a, b, c)) : { dayFirst: dayOf(c, b, a), monthFirst: dayOf(c, a, b) };
}

export interface DateColumn {
  read: (cell: Cell) => Day | null;
  /** A cell that can be read both ways, if nothing in the column settles it and the user has not. */
  doubt?: { text: string } & Record<DateOrder, Day>;
}

export function dateColumn(cells: readonly Cell[], answer?: DateOrder): DateColumn {
  const known = new Map([...new Set(cells)].map((cell) => [cell, readings(cell)]));
  const all = [...known.values()];
  const [dayOnly, monthOnly] = [
    all.some((each) => each.dayFirst && !each.monthFirst),
    all.some((each) => each.monthFirst && !each.dayFirst),
  ];
  const order = answer ?? (dayOnly === monthOnly ? undefined : dayOnly ? 'dayFirst' : 'monthFirst');
  const [text, twoWays] =
    [...known].find(([, { dayFirst, monthFirst }]) => dayFirst && monthFirst && dayFirst !== monthFirst) ??
    [];
  return {
    read: (cell) =>
      (order ? known.get(cell)?.[order] : (known.get(cell)?.dayFirst ?? known.get(cell)?.monthFirst)) ?? null,
    doubt: !order && twoWays ? { text: String(text), ...(twoWays as Record<DateOrder, Day>) } : undefined,
  };
}
