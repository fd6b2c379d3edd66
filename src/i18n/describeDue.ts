import { addDays, daysBetween, type Day } from '@/books/calendar/day';
import type { Schedule } from '@/books/promises/repeat';
import type { Translator } from './translator';

/** When something is due, or by how many days it is late. */
export function dueWords({ t, day }: Translator, date: Day, today: Day): string {
  if (date < today) return t('comingUp.late', { count: daysBetween(date, today) });
  if (date === today) return t('comingUp.dueToday');
  if (date === addDays(today, 1)) return t('comingUp.dueTomorrow');
  return t('comingUp.dueOn', { day: day(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium') });
}

const SHORTEST_MONTH = 28;

export function rhythmWords({ t, day }: Translator, { every, firstDay }: Schedule): string {
  if (every === 'day') return t('repeats.every.day');
  if (every === 'week') return t('repeats.onWeekday', { weekday: day(firstDay, 'weekday') });
  const number = Number(firstDay.slice(8));
  if (number === 31) return t('repeats.onLastDay');
  return t(number > SHORTEST_MONTH ? 'repeats.onDayOrLast' : 'repeats.onDay', { number });
}
