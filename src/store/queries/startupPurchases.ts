import { sql } from 'drizzle-orm';
import { addDays, type Day } from '@/books/calendar/day';
import type { Thousandths } from '@/books/numbers/money';
import type { Db } from '../database/book';

export interface EarlierPurchase {
  id: string;
  date: Day;
  amount: Thousandths;
}

const DAYS_BACK = 92;
const FEW = 3;

/** Recent spending within a quarter of this amount, the nearest first: what a start-up cost may have been paid by. */
export async function purchasesLike(db: Db, amount: Thousandths, today: Day): Promise<EarlierPurchase[]> {
  if (amount === 0) return [];
  const rows = await db.values<[string, Day, Thousandths]>(
    sql`select id, date, amount from entries where kind in ('purchase', 'expense', 'otherOutflow')
      and date >= ${addDays(today, -DAYS_BACK)} and amount between ${0.75 * amount} and ${1.25 * amount}
      and id not in (select entryId from startupCosts where entryId is not null)
      order by abs(amount - ${amount}), date desc limit ${FEW}`,
  );
  return rows.map(([id, date, paid]) => ({ id, date, amount: paid }));
}
