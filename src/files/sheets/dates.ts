import { addDays, FIRST_DAY, LAST_DAY, monthRange, type Day } from '@/books/calendar/day';
import { searchKey } from '@/books/search';
import { LANGUAGES } from '@/i18n/languages';
import { Translator } from '@/i18n/translator';
import type { Cell } from './table';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** As much of a date as a text gives. What it leaves out is 0. */
export interface DateParts {
  year: number;
  month: number;
  day: number;
}

/** Both ways of reading a cell. They differ only for digits that could be day first or month first. */
export type Readings = Record<DateOrder, DateParts | null>;

let monthStarts: Map<string, number> | undefined;

/** The month that has this name, or a name that starts so, in any of the languages; 0 if none or two do. */
export function monthNamed(word: string): number {
  if (!monthStarts) {
    const starts = (monthStarts = new Map<string, number>());
    for (const language of Object.keys(LANGUAGES)) {
      const translator = new Translator(language, null, 'USD');
      for (let month = 1; month <= 12; month += 1) {
        const name = searchKey(translator.month(`2026-${twoDigits(month)}`, 'monthName'));
        for (let length = 3; length <= name.length; length += 1)
          starts.set(
            name.slice(0, length),
            (starts.get(name.slice(0, length)) ?? month) === month ? month : 0,
          );
      }
    }
  }
  return monthStarts.get(word.replace(/^seti(?=em)/, 'septi').replace(/^set$/, 'sep')) ?? 0;
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Null if there is no such day. */
export function dayOf({ year, month, day }: DateParts): Day | null {
  const text = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  const possible =
    /^\d{4}-(0[1-9]|1[0-2])-\d\d$/.test(text) && text >= FIRST_DAY && text <= LAST_DAY && day >= 1;
  return possible && (day <= 28 || text <= monthRange(text.slice(0, 7)).to) ? text : null;
}

const A_LEAP_YEAR = 2024;

function parts(year: string, month: number | string, day: string): DateParts | null {
  const found = {
    year: Number(year.length === 2 ? `20${year}` : year),
    month: Number(month),
    day: Number(day),
  };
  return day.length <= 2 && dayOf({ ...found, year: year === '' ? A_LEAP_YEAR : found.year }) ? found : null;
}

const TIME =
  /(?:t|\b)\d{1,2}(?::\d\d|h\d\d)(?::\d\d(?:[.,]\d+)?)?\s*(?:[ap]\.? ?m\b\.?)?(?:\s*(?:z|utc|gmt)?(?:\s*[+-]\d\d:?\d\d$)?)/i;
const LONGEST = 60;

const both = (found: DateParts | null): Readings => ({ dayFirst: found, monthFirst: found });

/** A statement has another time on every row, but few days. */
export function withoutTime(cell: Cell): Cell {
  return typeof cell === 'string' && cell.length > 10 && cell.length <= LONGEST
    ? cell.replace(TIME, ' ')
    : cell;
}

export function readingsOf(cell: Cell): Readings {
  if (String(cell).length > LONGEST || !/\d/.test(String(cell))) return both(null);
  const text = searchKey(String(cell)).replace(TIME, ' ').trim();
  if (/^\d{5}([.,]\d+)?$/.test(text)) return readingsOf(addDays('1899-12-30', parseInt(text, 10)));
  const packed = /^((?:19|20)\d\d)([01]\d)(\d\d)(?:\d{6})?$|^(\d\d)(\d\d)(20\d\d)$/.exec(text);
  const numbers = packed ? packed.slice(1).filter(Boolean) : (text.match(/\d+/g) ?? []);
  const [a = '', b = '', c = ''] = numbers;
  const words = text.replace(/(\d)(?:st|nd|rd|th|er|o)\b/g, '$1').match(/[a-z]+/g) ?? [];
  // A weekday may start like a month (mar., martes), and stands before it.
  const month = words.map(monthNamed).findLast(Boolean);
  if (month && numbers.length === 2) return both(a.length === 4 ? parts(a, month, b) : parts(b, month, a));
  if (month && numbers.length === 1) return both(parts('', month, a));
  if (numbers.length === 3)
    return a.length === 4 ? both(parts(a, b, c)) : { dayFirst: parts(c, b, a), monthFirst: parts(c, a, b) };
  if (words.length > 1) return both(null);
  if (numbers.length === 2 && /\d ?[/.-] ?\d/.test(text) && typeof cell === 'string')
    return { dayFirst: parts('', b, a), monthFirst: parts('', a, b) };
  const isDay =
    numbers.length === 1 && a.length <= 2 && Number(a) >= 1 && Number(a) <= 31 && !text.startsWith('-');
  return both(
    isDay && (words.length === 0 || isWeekday(words[0] ?? '')) ? { year: 0, month: 0, day: Number(a) } : null,
  );
}

let weekdays: string[] | undefined;

export function isWeekday(word: string): boolean {
  weekdays ??= Object.keys(LANGUAGES).flatMap((language) => {
    const translator = new Translator(language, null, 'USD');
    return Array.from({ length: 7 }, (_, day) => searchKey(translator.day(`2026-06-0${day + 1}`, 'weekday')));
  });
  return word.length >= 2 && weekdays.some((name) => name.startsWith(word));
}

/** Whether a cell gives at least a day and a month, in a way that no amount is written. */
export function looksLikeDate(cell: Cell | undefined): boolean {
  if (typeof cell !== 'string' || !/\d/.test(cell) || /^-?\d+([.,]\d+)?$/.test(cell)) return false;
  const { dayFirst, monthFirst } = readingsOf(cell);
  return ((dayFirst ?? monthFirst)?.month ?? 0) > 0;
}

/** The year and month that a title, a tab or a file is named for, the first of each that it gives. */
export function periodIn(text: Cell, thisYear: number): Pick<DateParts, 'year' | 'month'> {
  const key = searchKey(String(text).slice(0, 200));
  const [, before, fullYear, after] =
    /(?:^|\D)(?:(0?[1-9]|1[0-2])[/._ -])?((?:19|20)\d\d)(?:[/._-](0[1-9]|1[0-2])(?!\d))?(?!\d)/.exec(key) ??
    [];
  const named = (key.match(/[a-z]+/g) ?? []).map(monthNamed).find(Boolean);
  // "Mar 26" is a year only if that is a recent one.
  const short = 2000 + Number(named && /[a-z][ '._-]*(\d\d)$/.exec(key)?.[1]);
  const year = fullYear ? Number(fullYear) : short <= thisYear && short >= thisYear - 3 ? short : 0;
  // In a whole date, the number beside the year may be the day.
  const whole = /\d+[/.-]\d+[/.-]\d{4}/.test(key);
  return year > thisYear + 1
    ? { year: 0, month: named ?? 0 }
    : { year, month: named ?? (whole ? 0 : Number(after ?? before ?? 0)) };
}
