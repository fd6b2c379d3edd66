import { and, eq, lt, sql } from 'drizzle-orm';
import { localDay, monthOf, monthRange, type Day } from '@/books/calendar/day';
import type { Result } from '@/books/figures/totals';
import type { Thousandths } from '@/books/numbers/money';
import { flowsOfType } from '@/books/postings/flows';
import type { Db } from '../database/book';
import { prepared, statement, type Param } from '../database/prepared';
import { balances, totals } from '../database/schema';
import { isOneOf } from '../database/sql';
import { accountsWhere, IS_LOW, type AccountWithBalance } from './lookups';
import { resultOver } from './totals';

export interface HomeFigures {
  cash: Thousandths;
  /** On credit too. */
  todaySales: Thousandths;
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
  /** The day that the newest entry closed, if it was saved today. */
  closed: { day: Day; savedAt: string } | null;
  /** The wallets that are below zero. */
  overdrawn: AccountWithBalance[];
}

const BALANCES = sql`select coalesce(sum(balance), 0) from balances`;

const overdrawnWallets = prepared((db) =>
  accountsWhere(db, and(eq(balances.kind, 'wallet'), lt(balances.balance, 0))),
);

const figuresNow = statement(
  (today: Param<Day>) => sql`select json_object(
    'cash', (${BALANCES} where kind = 'wallet'),
    'todaySales', (select coalesce(sum(amount), 0) from totals
      where measure = 'flow' and grain = 'day' and period = ${today} and ${isOneOf(totals.key, flowsOfType('sale'))}),
    'owedToMe', (${BALANCES} where kind in ('customer', 'supplier') and balance > 0),
    'iOwe', -(${BALANCES} where kind in ('customer', 'supplier', 'savings') and balance < 0),
    'loans', -(${BALANCES} where kind = 'loan' and balance < 0),
    'lowStock', (select count(*) from items join stockLevels on itemId = id where ${IS_LOW}),
    'lastDay', coalesce((select max(date) from entries), ''),
    'closed', json((select json_object('day', date, 'savedAt', updatedAt) from entries
      where seq = (select max(seq) from entries) and kind = 'dayTotal'))),
    exists (select 1 from postings),
    exists (select 1 from balances where kind = 'wallet' and balance < 0),
    exists (select 1 from totals where measure = 'flow' and grain = 'year' and (key like '%customer%' or key like '%supplier%'))`,
);

export async function homeFigures(db: Db, today: Day): Promise<HomeFigures> {
  const [[json = '{}', any, below, credit] = []] = await figuresNow<[string, number, number, number]>(
    db,
    today,
  );
  const { closed, ...figures } = JSON.parse(json) as Omit<
    HomeFigures,
    'hasDebts' | 'month' | 'hasEntries' | 'overdrawn'
  >;
  return {
    ...figures,
    closed: closed && localDay(new Date(closed.savedAt)) === today ? closed : null,
    hasDebts: credit === 1 || figures.owedToMe > 0 || figures.iOwe > 0,
    month: await resultOver(db, monthRange(monthOf(today))),
    hasEntries: any === 1,
    overdrawn: below === 1 ? await overdrawnWallets(db) : [],
  };
}
