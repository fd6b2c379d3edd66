import { CalendarDate, endOfMonth, parseDate } from '@internationalized/date';

/** A calendar day, `YYYY-MM-DD`, with no time zone. Days compare as text. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const FIRST_DAY: Day = '1900-01-01';
export const LAST_DAY: Day = '2999-12-31';

/** The day that the device's clock shows at a moment. */
export function localDay(moment: Date = new Date()): Day {
  return new CalendarDate(moment.getFullYear(), moment.getMonth() + 1, moment.getDate()).toString();
}

export function addDays(day: Day, days: number): Day {
  return parseDate(day).add({ days }).toString();
}

export function daysBetween(from: Day, to: Day): number {
  return parseDate(to).compare(parseDate(from));
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, months: number): Month {
  return monthOf(addMonthsToDay(`${month}-01`, months));
}

/** A day past the end of a shorter month becomes its last day. */
export function addMonthsToDay(day: Day, months: number): Day {
  return parseDate(day).add({ months }).toString();
}

export function monthRange(month: Month): DayRange {
  const from = `${month}-01`;
  return { from, to: endOfMonth(parseDate(from)).toString() };
}

/** The 15th to the next 14th is 0, 31 January to 28 February is 1, and it is never below 0. */
export function wholeMonthsBetween(from: Day, to: Day): number {
  const [start, end] = [parseDate(from), parseDate(to)];
  const months = (end.year - start.year) * 12 + end.month - start.month;
  const isShort = end.day < start.day && end.day < end.calendar.getDaysInMonth(end);
  return Math.max(0, isShort ? months - 1 : months);
}

/** The latest day that a record may have. */
export function latestEntryDay(today: Day): Day {
  return addDays(today, 1);
}

/** For sorting days, months or moments, the earliest first. */
export function compareDays(a: string, b: string): number {
  return a === b ? 0 : a < b ? -1 : 1;
}
