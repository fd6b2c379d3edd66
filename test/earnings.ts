import { monthRange } from '@/books/calendar/day';
import { earningsOver } from '@/store/queries/earnings';

export const [JANUARY, FEBRUARY, MARCH] = ['2026-01', '2026-02', '2026-03'].map(monthRange);

/** The same figures as plain decimals. */
export const plain = (figures) =>
  Object.fromEntries(
    Object.entries(figures).map(([name, value]) => [name, typeof value === 'number' ? value / 1000 : value]),
  );

export const earnedIn = async (shop, range = MARCH) => plain(await shop.read(earningsOver, range));
