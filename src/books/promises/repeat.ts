import { z } from 'zod';
import { addDays, addMonthsToDay, daysBetween, wholeMonthsBetween, type Day } from '../calendar/day';
import * as field from '../records/fields';

// A repeating payment books nothing by itself. Each of its days is due until it has an entry or is skipped.

export const RHYTHMS = ['day', 'week', 'month'] as const;
export type Rhythm = (typeof RHYTHMS)[number];

const link = field.id.nullable().default(null);

export const repeatSchema = z
  .object({
    id: field.id.regex(/^repeat-\w{1,30}$/, 'invalid'),
    /** Empty if its category or savings group names it. */
    name: field.text(60).default(''),
    /** It is a cost in this category, or else goes to the savings group. */
    categoryId: link,
    toAccountId: link,
    amount: field.aboveZero,
    walletId: field.id,
    every: z.enum(RHYTHMS),
    firstDay: field.day,
    skipped: z.array(field.day).default([]),
    /** Its payments are for this lot or activity, for as long as that is open. */
    tagId: link,
  })
  .refine(({ categoryId, toAccountId }) => (categoryId === null) !== (toAccountId === null), {
    path: ['categoryId'],
    error: 'required',
  });
export type Repeat = z.output<typeof repeatSchema>;

export function repeatId(unique: string): string {
  return `repeat-${unique}`;
}

/** A day has one id, so it cannot be paid twice. */
export function paymentId(id: string, day: Day): string {
  return `${id}.${day}`;
}

export function repeatOfEntry(entryId: string): string | undefined {
  return /^(repeat-\w{1,30})\./.exec(entryId)?.[1];
}

export type Schedule = Pick<Repeat, 'every' | 'firstDay'>;

/** The day of the payment that has so many before it. Months are counted from the first, so the 31st comes back. */
export function dayAt({ every, firstDay }: Schedule, place: number): Day {
  if (every === 'month') return addMonthsToDay(firstDay, place);
  return addDays(firstDay, every === 'week' ? 7 * place : place);
}

/** How many payments fall on or before a day. */
export function timesUpTo({ every, firstDay }: Schedule, day: Day): number {
  if (day < firstDay) return 0;
  if (every === 'month') return wholeMonthsBetween(firstDay, day) + 1;
  return Math.floor(daysBetween(firstDay, day) / (every === 'week' ? 7 : 1)) + 1;
}

/** The places of the payments that are neither recorded nor skipped: those in `missed`, and all from `next` on. */
export interface Unpaid {
  missed: number[];
  next: number;
}

/** A day from an earlier schedule settles nothing, unless this one has it too. */
export function unpaidAfter(schedule: Schedule, settled: readonly Day[]): Unpaid {
  const places = new Set(
    settled.flatMap((day) => {
      const place = timesUpTo(schedule, day) - 1;
      return place >= 0 && dayAt(schedule, place) === day ? place : [];
    }),
  );
  const next = [...places].reduce((last, place) => Math.max(last, place + 1), 0);
  return {
    next,
    missed: Array.from({ length: next }, (_, place) => place).filter((each) => !places.has(each)),
  };
}

export type Running = Schedule & Unpaid;

export function firstUnpaid(running: Running): Day {
  return dayAt(running, running.missed[0] ?? running.next);
}

/** The same payments with the first unpaid one on another day. Those after it that were settled stay so. */
export function startingOn(
  { every, missed, next }: Running,
  firstDay: Day,
): Pick<Repeat, 'firstDay' | 'skipped'> {
  const first = missed[0] ?? next;
  const settled = Array.from({ length: next - first }, (_, place) => place).filter(
    (place) => !missed.includes(first + place),
  );
  return { firstDay, skipped: settled.map((place) => dayAt({ every, firstDay }, place)) };
}

export function timesDue(running: Running, until: Day): number {
  const times = timesUpTo(running, until);
  return running.missed.filter((place) => place < times).length + Math.max(0, times - running.next);
}

export function daysDue(running: Running, until: Day): Day[] {
  const { missed, next } = running;
  return Array.from({ length: timesDue(running, until) }, (_, count) =>
    dayAt(running, missed[count] ?? next + count - missed.length),
  );
}
