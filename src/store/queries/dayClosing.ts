import { sql } from 'drizzle-orm';
import { addDays, FIRST_DAY, type Day } from '@/books/calendar/day';
import type { DayTotal } from '@/books/entries/entry';
import { usualIfFarFrom } from '@/books/entries/unusualAmounts';
import { resultOf, type Result } from '@/books/figures/totals';
import type { Thousandths } from '@/books/numbers/money';
import {
  countedOn,
  recordedFor,
  type Recorded,
  type Scope,
  type WalletPosting,
} from '@/books/postings/dayClosing';
import { riseOf } from '@/books/postings/flows';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { accountOn } from './statements';
import { getAccount, walletsInUse, type AccountWithBalance } from './lookups';
import { totalsOver } from './totals';

const postingsOfWallet = statement(
  (id: Param<string>, from: Param<Day>, to: Param<Day>) =>
    sql`select (select id from entries where seq = postings.seq), seq, date, flow, amount from postings
      where accountId = ${id} and date between ${from} and ${to} and role not in ('takings', 'walletCount')`,
);

/** Those of the days that a closing spans. */
export async function walletPostings(db: Db, scope: Scope): Promise<WalletPosting[]> {
  const rows = await postingsOfWallet<[string, number, Day, string, number]>(
    db,
    scope.accountId,
    scope.date,
    countedOn(scope),
  );
  return rows.map(([entryId, seq, date, flow, amount]) => ({ entryId, seq, date, flow, amount }));
}

/** What the books say of a wallet, apart from the closings of that day. */
export async function recordedIn(db: Db, scope: Scope): Promise<Recorded> {
  const { accountId, date } = scope;
  const [before] = await totalsOver(db, 'account', { from: FIRST_DAY, to: addDays(date, -1) }, accountId);
  const opening = (await getAccount(db, accountId))?.opening ?? 0;
  return recordedFor(scope, opening + (before?.amount ?? 0), await walletPostings(db, scope));
}

const MAX_COMPARED = 30;

/** A wallet's latest takings and counts, the newest first. */
async function earlierClosings(db: Db, walletId: string): Promise<[DayTotal['basis'], Thousandths][]> {
  return db.values(sql`select details->>'basis', amount from entries indexed by entriesDayTotals
    where kind = 'dayTotal' and details->>'accountId' = ${walletId} order by date desc, seq desc limit ${MAX_COMPARED}`);
}

/** The way in which the owner last closed this wallet. */
export async function lastBasisOf(db: Db, walletId: string): Promise<'takings' | 'count'> {
  return (await earlierClosings(db, walletId))[0]?.[0] === 'count' ? 'count' : 'takings';
}

/** The usual amount, if this one looks like a slipped zero. */
export async function usualClosing(
  db: Db,
  { accountId, basis, amount }: Pick<DayTotal, 'accountId' | 'basis' | 'amount'>,
): Promise<Thousandths | null> {
  const recent = (await earlierClosings(db, accountId)).flatMap(([way, each]) =>
    (way === 'count') === (basis === 'count') && each > 0 ? each : [],
  );
  return amount === 0 ? null : usualIfFarFrom(amount, recent);
}

/** How far back missed days are looked for. */
const CATCH_UP_DAYS = 7;

/**
 * The days of the last week, before this one, that have no sale and were not closed, the earliest first. An owner who
 * has never closed a day has missed none.
 */
export async function missedDays(db: Db, day: Day): Promise<Day[]> {
  const days = Array.from({ length: CATCH_UP_DAYS }, (_, place) => addDays(day, place - CATCH_UP_DAYS));
  const rows = await db.values<[Day]>(sql`select value from json_each(${JSON.stringify(days)})
    where value > (select min(date) from entries indexed by entriesDayTotals where kind = 'dayTotal')
      and not exists (select 1 from entries where date = value and kind in ('sale', 'dayTotal'))`);
  return rows.flat();
}

export interface DaySummary extends Result {
  sales: Thousandths;
  /** Less what the owner put in. */
  takenHome: Thousandths;
  /** With their balances at the end of the day. */
  wallets: AccountWithBalance[];
}

export async function daySummary(db: Db, day: Day): Promise<DaySummary> {
  const flows = await totalsOver(db, 'flow', { from: day, to: day });
  const wallets = await Promise.all((await walletsInUse(db)).map(({ id }) => accountOn(db, id, day)));
  return {
    ...resultOf(flows),
    sales: Math.abs(riseOf(flows, 'sale')),
    takenHome: riseOf(flows, 'owner'),
    wallets: wallets.flatMap((wallet) => wallet ?? []),
  };
}
