import { and, eq, lt, sql } from 'drizzle-orm';
import { monthOf, monthRange, type Day } from '@/books/calendar/day';
import type { Result } from '@/books/figures/totals';
import type { Thousandths } from '@/books/numbers/money';
import type { Db } from '../database/book';
import { prepared, statement } from '../database/prepared';
import { balances } from '../database/schema';
import { accountsWhere, IS_LOW, type AccountWithBalance } from './lookups';
import { resultOver } from './totals';

export interface HomeFigures {
  cash: Thousandths;
  owedToMe: Thousandths;
  /** To suppliers, to customers who paid in advance, and to savings groups that paid out ahead. Loans are shown apart. */
  iOwe: Thousandths;
  loans: Thousandths;
  /** Someone owes, is owed, or ever bought or sold on credit. */
  hasDebts: boolean;
  month: Result;
  lowStock: number;
  hasEntries: boolean;
  /** Of the latest entry; empty if there is none. */
  lastDay: Day;
  /** The wallets that are below zero. */
  overdrawn: AccountWithBalance[];
}

type Eight = [number, number, number, number, number, number, number, number];

const BALANCES = sql`select coalesce(sum(balance), 0) from balances`;

const overdrawnWallets = prepared((db) =>
  accountsWhere(db, and(eq(balances.kind, 'wallet'), lt(balances.balance, 0))),
);

const balancesNow = statement(
  () => sql`select (select coalesce(sum(balance), 0) from balances where kind = 'wallet'),
    (${BALANCES} where kind in ('customer', 'supplier') and balance > 0), (${BALANCES} where kind in ('customer', 'supplier', 'savings') and balance < 0),
     (select coalesce(-sum(balance), 0) from balances where kind = 'loan' and balance < 0),
    (select count(*) from items join stockLevels on itemId = id where ${IS_LOW}), exists (select 1 from postings),
    exists (select 1 from balances where kind = 'wallet' and balance < 0),
    exists (select 1 from totals where measure = 'flow' and grain = 'year' and (key like '%customer%' or key like '%supplier%')),
    coalesce((select max(date) from entries), '')`,
);

export async function homeFigures(db: Db, today: Day): Promise<HomeFigures> {
  const [
    [
      cash = 0,
      owedToMe = 0,
      owed = 0,
      loans = 0,
      lowStock = 0,
      any = 0,
      below = 0,
      credit = 0,
      lastDay = '',
    ] = [],
  ] = await balancesNow<[...Eight, Day]>(db);
  const month = await resultOver(db, monthRange(monthOf(today)));
  return {
    cash,
    owedToMe,
    iOwe: Math.abs(owed),
    loans,
    hasDebts: credit === 1 || owedToMe !== owed,
    month,
    lowStock,
    hasEntries: any === 1,
    lastDay,
    overdrawn: below === 1 ? await overdrawnWallets(db) : [],
  };
}
