import { endOfWeek, parseDate, startOfWeek } from '@internationalized/date';
import { addDays, addMonthsToDay, monthOf, monthRange, type Day, type DayRange } from './day';

export const PERIODS = ['day', 'week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

/** The day, week, month or year so many before or after the one that holds a day. The locale says when a week starts. */
export function periodAround(day: Day, period: Period, steps: number, locale: string): DayRange {
  if (period === 'month') return monthRange(monthOf(addMonthsToDay(day, steps)));
  const year = Number(day.slice(0, 4)) + steps;
  if (period === 'year') return { from: `${year}-01-01`, to: `${year}-12-31` };
  if (period === 'day') return { from: addDays(day, steps), to: addDays(day, steps) };
  const inWeek = parseDate(addDays(day, steps * 7));
  return { from: startOfWeek(inWeek, locale).toString(), to: endOfWeek(inWeek, locale).toString() };
}
