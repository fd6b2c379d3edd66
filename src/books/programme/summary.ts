import CRC32 from 'crc-32';
import { z } from 'zod';
import { monthOf, type Day } from '../calendar/day';
import type { Certainty } from '../figures/certainty';
import * as field from '../records/fields';
import { RANDOM_LENGTH } from '../records/id';
import { profileSchema, type Profile } from '../records/profile';

export const SUMMARY_MONTHS = 12;

/** How Earned is known. The first two are exact. */
const KNOWN = ['items', 'counts', 'shelfValues', 'margin', 'guessedCosts'] as const;
type Known = (typeof KNOWN)[number];

export function knownBy({ level, basis }: Certainty): Known {
  if (level === 'exact') return basis;
  return basis === 'items' || basis === 'counts' ? 'guessedCosts' : basis;
}

export function isEstimate({ known }: { known: Known }): boolean {
  return known !== 'items' && known !== 'counts';
}

/** Totals only. Whatever is added here leaves the owner's phone, so `monthFacts` must show it to her. */
const monthSchema = z
  .object({
    month: field.month,
    sales: field.zeroOrMore,
    otherIncome: field.zeroOrMore,
    costs: field.zeroOrMore,
    earned: field.signed,
    known: z.enum(KNOWN),
    takenHome: field.signed,
    owedToMe: field.zeroOrMore,
    iOwe: field.zeroOrMore,
    loans: field.zeroOrMore,
    overdue: field.zeroOrMore,
    overdueInstalments: z.number().int().min(0),
    plannedIncome: field.zeroOrMore.nullable(),
    plannedCosts: field.zeroOrMore.nullable(),
    daysRecorded: field.wholeNumber(0, 31),
    lastRecorded: field.day.nullable(),
  })
  .refine(
    ({ month, daysRecorded, lastRecorded }) =>
      lastRecorded === null ? daysRecorded === 0 : daysRecorded > 0 && monthOf(lastRecorded) === month,
    { path: ['lastRecorded'] },
  );
export type MonthSummary = z.output<typeof monthSchema>;

/** The owner's day and time, `2026-03-31T18:05:09`. These compare as text. */
export type LocalTime = string;

export function localTime(day: Day, clock: Date = new Date()): LocalTime {
  return `${day}T${clock.toTimeString().slice(0, 8)}`;
}

export function dayOf(time: LocalTime): Day {
  return time.slice(0, 10);
}

export const summarySchema = z
  .object({
    bookId: field.id,
    name: profileSchema.shape.name,
    activity: profileSchema.shape.activityType,
    currency: profileSchema.shape.currency,
    madeAt: z
      .string()
      .regex(/^.{10}T\d\d:\d\d:\d\d$/)
      .refine((time) => field.day.safeParse(dayOf(time)).success),
    months: z.array(monthSchema).min(1).max(SUMMARY_MONTHS),
  })
  .refine(
    ({ months, madeAt }) =>
      months.every(({ month }, place) => month > (months[place - 1]?.month ?? '') && month <= dayOf(madeAt)),
    { path: ['months'] },
  );
export type BookSummary = z.output<typeof summarySchema>;

/**
 * Set-up gives the profile an id with a random end, which backups of every format keep and no starter file holds.
 * The checksum tells apart the books that another program has numbered alike.
 */
export function bookIdOf({ id, createdAt }: Pick<Profile, 'id' | 'createdAt'>): string {
  return `${id.slice(-RANDOM_LENGTH)}-${(CRC32.str(id + createdAt) >>> 0).toString(36)}`;
}
