import { sql } from 'drizzle-orm';
import { localDay, monthOf, type Day, type Month } from '@/books/calendar/day';
import { resultOf, type Result } from '@/books/figures/totals';
import type { Thousandths } from '@/books/numbers/money';
import { flowsOfType } from '@/books/postings/flows';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { isOneOf } from '../database/sql';
import { accountFinder, IS_LOW, type AccountWithBalance } from './lookups';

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

const overdrawnWallets = accountFinder(() => sql`balances.kind = 'wallet' and balances.balance < 0`);

const figuresNow = statement(
  (today: Param<Day>, month: Param<Month>) => sql`select json_object(
    'cash', (${BALANCES} where kind = 'wallet'),
    'todaySales', (select coalesce(sum(amount), 0) from totals
      where measure = 'flow' and grain = 'day' and period = ${today} and ${isOneOf(sql`totals.key`, flowsOfType('sale'))}),
    'owedToMe', (${BALANCES} where kind in ('customer', 'supplier') and balance > 0),
    'iOwe', -(${BALANCES} where kind in ('customer', 'supplier', 'savings') and balance < 0),
    'loans', -(${BALANCES} where kind = 'loan' and balance < 0),
    'lowStock', (select count(*) from items join stockLevels on itemId = id where ${IS_LOW}),
    'lastDay', coalesce((select max(date) from entries), ''),
    'closed', json((select json_object('day', date, 'savedAt', updatedAt) from entries
      where seq = (select max(seq) from entries) and kind = 'dayTotal'))),
    exists (select 1 from postings),
    exists (select 1 from balances where kind = 'wallet' and balance < 0),
    exists (select 1 from totals where measure = 'flow' and grain = 'year' and (key like '%customer%' or key like '%supplier%')),
    (select json_group_array(json_object('key', key, 'amount', amount)) from totals where measure = 'flow' and grain = 'month' and period = ${month})`,
);

export async function homeFigures(db: Db, today: Day): Promise<HomeFigures> {
  const [[json = '{}', any, below, credit, flows = '[]'] = []] = await figuresNow<
    [string, number, number, number, string]
  >(db, today, monthOf(today));
  const { closed, ...figures } = JSON.parse(json) as Omit<
    HomeFigures,
    'hasDebts' | 'month' | 'hasEntries' | 'overdrawn'
  >;
  return {
    ...figures,
    closed: closed && localDay(new Date(closed.savedAt)) === today ? closed : null,
    hasDebts: credit === 1 || figures.owedToMe > 0 || figures.iOwe > 0,
    month: resultOf(JSON.parse(flows) as Parameters<typeof resultOf>[0]),
    hasEntries: any === 1,
    overdrawn: below === 1 ? await overdrawnWallets(db) : [],
  };
}
