import { daysBetween, localDay, monthOf, type Day } from '../calendar/day';
import type { Thousandths } from '../numbers/money';

export type CopyReason = 'auto' | 'restore' | 'import' | 'upgrade';

/** An automatic copy of the books. All but its size is in its file's name, so listing copies opens none. */
export interface Copy {
  name: string;
  size: number;
  time: number;
  reason: CopyReason;
  revision: number;
  entries: number;
  cash: Thousandths;
  currency: string;
}

export function copyName({
  time,
  reason,
  revision,
  entries,
  cash,
  currency,
}: Omit<Copy, 'name' | 'size'>): string {
  return `${[time, reason, revision, entries, cash, currency].join('_')}.json.gz`;
}

/** The newest first. A file that was never finished is not a copy. */
export function copiesAmong(files: readonly { name: string; size: number }[]): Copy[] {
  return files
    .flatMap(({ name, size }): Copy[] => {
      const [, time, reason, revision, entries, cash, currency] =
        /^(\d+)_(\w+?)_(\d+)_(\d+)_(-?\d+)_([A-Z]{3})\.json\.gz$/.exec(name) ?? [];
      if (!currency || size === 0) return [];
      return [
        {
          name,
          size,
          currency,
          reason: reason as CopyReason,
          time: Number(time),
          revision: Number(revision),
          entries: Number(entries),
          cash: Number(cash),
        },
      ];
    })
    .sort((a, b) => b.time - a.time);
}

const FROM_TODAY = 4;
const DAILY_FOR = 14;
const MONTHLY_FOR = 366;
const BEFORE_CHANGES = 3;
/** These stay whatever room they take. */
const ALWAYS = 2;
const SHARE_OF_STORAGE = 0.02;
const MAX_BYTES = 200_000_000;

/** Which copies to keep: a few from today, one a day, one a month, and the last ones made before a big change. */
export function copiesToKeep(copies: readonly Copy[], today: Day, storageBytes: number): Copy[] {
  const taken = new Map<string, number>();
  let room = Math.min(MAX_BYTES, storageBytes * SHARE_OF_STORAGE);
  return copies.filter((copy, place) => {
    const day = localDay(new Date(copy.time));
    const age = daysBetween(day, today);
    const [slot, most] =
      copy.reason !== 'auto'
        ? ['before', BEFORE_CHANGES]
        : age <= 0
          ? ['today', FROM_TODAY]
          : [age <= DAILY_FOR ? day : monthOf(day), 1];
    const wanted = (taken.get(slot) ?? 0) < most && age <= MONTHLY_FOR && copy.size <= room;
    if (!wanted && place >= ALWAYS) return false;
    taken.set(slot, (taken.get(slot) ?? 0) + 1);
    room -= copy.size;
    return true;
  });
}
