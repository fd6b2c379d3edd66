import { daysBetween, FIRST_DAY, localDay, type Day } from '../calendar/day';
import { groupBy } from '../collections';
import { sum, type Thousandths } from '../numbers/money';

export type CopyReason = 'auto' | 'restore' | 'import' | 'upgrade';

/** A moment in the life of a book. Revisions only ever rise, whatever the clock does. */
export interface Version {
  revision: number;
  /** The revision at which the whole book was last replaced. The change log never reaches across one. */
  base: number;
}

/** An automatic copy of the books. All but its size is in its file's name. */
export interface Copy extends Version {
  name: string;
  size: number;
  time: number;
  reason: CopyReason;
  /** Rises by one on each day that has a copy, so a jump of the clock is one day. */
  dayNumber: number;
  entries: number;
  cash: Thousandths;
  currency: string;
}

/** The base of a copy that format 1 made. No log follows it, and its revision says nothing of the others'. */
export const NO_BASE = -1;

export function copyName({
  time,
  reason,
  base,
  dayNumber,
  revision,
  entries,
  cash,
  currency,
}: Omit<Copy, 'name' | 'size'>): string {
  return `${[time, reason, `${base}+${dayNumber}`, revision, entries, cash, currency].join('_')}.json.gz`;
}

const dayOf = (time: number): Day => localDay(new Date(time));

export function dayNumberAt(time: number, newest?: Copy): number {
  if (!newest) return daysBetween(FIRST_DAY, dayOf(time));
  return newest.dayNumber + Number(dayOf(newest.time) !== dayOf(time));
}

/** The newest first. A file that was never finished is not a copy. */
export function copiesAmong(files: readonly { name: string; size: number }[]): Copy[] {
  const order = ({ base, revision }: Copy): number => (base === NO_BASE ? -1 : revision);
  return files
    .flatMap(({ name, size }): Copy[] => {
      const [, time, reason, base, dayNumber, revision, entries, cash, currency] =
        /^(\d+)_([a-z]+)_(?:(\d+)\+(\d+)_)?(\d+)_(\d+)_(-?\d+)_([A-Z]{3})\.json\.gz$/.exec(name) ?? [];
      if (!currency || size === 0) return [];
      return [
        {
          name,
          size,
          currency,
          reason: reason as CopyReason,
          time: Number(time),
          base: Number(base ?? NO_BASE),
          dayNumber: dayNumber === undefined ? dayNumberAt(Number(time)) : Number(dayNumber),
          revision: Number(revision),
          entries: Number(entries),
          cash: Number(cash),
        },
      ];
    })
    .sort(
      (a, b) =>
        order(b) - order(a) || Number(a.reason === 'auto') - Number(b.reason === 'auto') || b.time - a.time,
    );
}

/** So many changes make a log that is still quick to read. */
const MAX_CHANGES_BEHIND = 200;

/** Whether the change log has grown long, or the day has no copy yet. */
export function isCopyDue({ revision }: Version, newest: Copy, time: number): boolean {
  const behind = revision - newest.revision;
  return behind >= MAX_CHANGES_BEHIND || (behind > 0 && dayOf(newest.time) !== dayOf(time));
}

const SHARE_OF_STORAGE = 0.02;
const MAX_BYTES = 200_000_000;

/**
 * Which copies to keep. The newest two stay whatever room they take, as do the last one before a big change and those
 * that reach back a week and a month. While there is room, so do four of the last day, 14 days and 12 months.
 */
export function copiesToKeep(all: readonly Copy[], storageBytes: number): Copy[] {
  const copies = all.filter(
    (copy, place) => copy.base === NO_BASE || copy.revision !== all[place - 1]?.revision,
  );
  const periods = (days: number, count: number): Copy[][] =>
    [...groupBy(copies, ({ dayNumber }) => Math.floor(dayNumber / days)).values()].slice(0, count);
  // The first copy of this period is kept so that it can become the one of the period before.
  const firstOfEach = (days: number, count: number): Copy[] =>
    periods(days, count).flatMap((period) => period.slice(-1));
  const beforeChanges = copies.filter(
    ({ reason, base }, place) => reason !== 'auto' || (place > 0 && base !== copies[place - 1]?.base),
  );

  const kept = new Set([
    ...copies.slice(0, 2),
    ...beforeChanges.slice(0, 1),
    ...firstOfEach(7, 2),
    ...firstOfEach(30, 2),
  ]);
  let room = Math.min(MAX_BYTES, storageBytes * SHARE_OF_STORAGE) - sum([...kept].map(({ size }) => size));
  const days = periods(1, 15);
  for (const copy of [
    ...beforeChanges.slice(0, 3),
    ...days.flatMap((day) => day.slice(0, 1)),
    ...firstOfEach(30, 13),
    ...(days[0] ?? []).slice(0, 4),
  ]) {
    if (kept.has(copy) || copy.size > room) continue;
    kept.add(copy);
    room -= copy.size;
  }
  return copies.filter((copy) => kept.has(copy));
}
