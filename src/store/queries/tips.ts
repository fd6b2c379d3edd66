import { and, eq, sql } from 'drizzle-orm';
import {
  addDays,
  addMonths,
  daysBetween,
  monthOf,
  monthRange,
  type Day,
  type DayRange,
} from '@/books/calendar/day';
import type { Thousandths } from '@/books/numbers/money';
import type { Db } from '../database/book';
import { items } from '../database/schema';
import { debtPage } from './debts';
import { qualifiedEarnings } from './earnings';
import { getMemo, getProfile, itemsWhere } from './lookups';

export interface Tip {
  /** The memo that dismisses it, for this month. */
  id: string;
  kind: 'tookTooMuch' | 'tookInLoss' | 'oldDebt' | 'belowCost' | 'idleStock';
  /** The account or item that it is about. */
  about?: { id: string; name: string; preset?: string | null };
  amount: Thousandths;
  days?: number;
  /** For money taken home: the month, what it lost, and whether that is an estimate. */
  range?: DayRange;
  lost?: Thousandths;
  estimate?: boolean;
}

const OLD_DAYS = 30;
const IDLE_DAYS = 60;
const FEW = 10;

async function* tips(db: Db, today: Day): AsyncGenerator<Omit<Tip, 'id'>> {
  const range = monthRange(addMonths(monthOf(today), -1));
  const { earned, takenByOwner: taken, certainty } = await qualifiedEarnings(db, range);
  const month = { range, estimate: certainty.level !== 'exact' };
  if (earned < 0 && taken > 0) yield { kind: 'tookInLoss', amount: taken, lost: -earned, ...month };
  else if (earned >= 0 && taken > earned) yield { kind: 'tookTooMuch', amount: taken - earned, ...month };
  for (const debt of (await debtPage(db, { side: 'owedToMe', search: '', everyone: false }, null)).rows) {
    const days = daysBetween(debt.since ?? today, today);
    if (debt.kind === 'customer' && days >= OLD_DAYS)
      yield { kind: 'oldDebt', about: debt, amount: debt.balance, days };
  }
  if (!(await getProfile(db))?.modules.inventory) return;
  const inStock = and(eq(items.kind, 'stock'), eq(items.archived, false));
  const lost = sql`(select cost - amount from totals where measure = 'item' and grain = 'month' and period = ${monthOf(today)} and key = items.id and count > 0)`;
  for (const item of await itemsWhere(db, and(inStock, sql`${lost} > 0`), FEW))
    yield { kind: 'belowCost', about: item, amount: 0 };
  const since = addDays(today, -IDLE_DAYS);
  const idle = sql`stockLevels.value > 0 and (select max(date) from movements where itemId = items.id) < ${since}`;
  for (const item of await itemsWhere(db, and(inStock, idle), FEW))
    yield { kind: 'idleStock', about: item, amount: item.value, days: IDLE_DAYS };
}

/** The first rule of thumb that the books break and that the user has not dismissed this month. */
export async function tipFor(db: Db, today: Day): Promise<Tip | null> {
  for await (const tip of tips(db, today)) {
    const id = `tip ${tip.kind} ${tip.about?.id ?? ''}`.slice(0, 100);
    if ((await getMemo(db, id)) !== monthOf(today)) return { ...tip, id };
  }
  return null;
}
