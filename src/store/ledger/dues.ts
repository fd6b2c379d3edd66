import { sql } from 'drizzle-orm';
import { FIRST_DAY, LAST_DAY, type Day } from '@/books/calendar/day';
import { sum, type Thousandths } from '@/books/numbers/money';
import { asDebt } from '@/books/postings/debts';
import { dueOfOrder, unpaidParts, type Due } from '@/books/promises/dues';
import { paymentId, unpaidAfter } from '@/books/promises/repeat';
import type { AccountKind } from '@/books/records/kinds';
import { inParts } from '@/books/steps';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { dues, HAS_DUE_DATE, orders, repeats, unpaidRepeats } from '../database/schema';
import { each, insertRows, isOneOf } from '../database/sql';
import { debtChanges } from '../queries/debtChanges';
import { idStartsWith, ordersWhere } from '../queries/orders';
import type { Touched } from './derivedParts';

// What falls due on which day. It is kept up to date by each action, so that Home need not look at every debt.

const DATED = sql`entries indexed by entriesWithDueDate where ${HAS_DUE_DATE}`;

/** Of these accounts, those that have ever had a debt with a day. For any other, saving a sale stops here. */
const withDays = statement(
  (ids: Param<Iterable<string>>) => sql`select accountId, kind, balance
    from ${each(ids)} cross join balances on accountId = value
    where exists (select 1 from ${DATED} and details->>'accountId' = +accountId)
      or exists (select 1 from dues where subjectId = accountId)`,
);
const dayOfPosting = statement(
  (id: Param<string>, back: Param<number>) =>
    sql`select date from postings indexed by postingsByAccount where accountId = ${id} order by date desc limit 1 offset ${back}`,
);
const dueDates = statement(
  (seqs: Param<Iterable<number>>) =>
    sql`select seq, details->>'dueDate' from entries where ${isOneOf(sql`seq`, seqs)} and ${HAS_DUE_DATE}`,
);

const FIRST_LOOK = 32;

/** Reads a person's postings back from the latest, no further than the debt reaches. */
async function unpaidBy(db: Db, id: string, owed: Thousandths): Promise<Map<number, Thousandths>> {
  for (let back = FIRST_LOOK; ; back *= 4) {
    const [[from = FIRST_DAY] = []] = await dayOfPosting<[Day]>(db, id, back);
    const unpaid = unpaidParts(owed, await debtChanges(db, sql`accountId = ${id} and date >= ${from}`));
    if (from === FIRST_DAY || sum([...unpaid.values()]) === owed) return unpaid;
  }
}

async function duesOfPerson(db: Db, subjectId: string, kind: AccountKind, balance: number): Promise<Due[]> {
  const owed = asDebt(kind, balance);
  if (owed <= 0 || (kind !== 'customer' && kind !== 'supplier')) return [];
  const unpaid = await unpaidBy(db, subjectId, owed);
  const byDay = new Map<Day, Thousandths>();
  for (const [seq, day] of await dueDates<[number, Day]>(db, unpaid.keys()))
    byDay.set(day, (byDay.get(day) ?? 0) + (unpaid.get(seq) ?? 0));
  return [...byDay].map(([date, amount]) => ({
    kind: kind === 'customer' ? 'collect' : 'pay',
    ...{ subjectId, date, amount, deposited: 0 },
  }));
}

const COMES_IN = sql`kind in ('order', 'collect')`;

async function storeDues(db: Db, subjectIds: readonly string[], found: readonly Due[]): Promise<void> {
  const gone = await db.delete(dues).where(isOneOf(dues.subjectId, subjectIds)).returning();
  await insertRows(db, dues, found);
  const keyOf = ({ date, subjectId, kind, amount }: Due): string => [date, subjectId, kind, amount].join();
  const [before, after] = [new Set(gone.map(keyOf)), new Set(found.map(keyOf))];
  const changed = [
    ...gone.filter((due) => !after.has(keyOf(due))),
    ...found.filter((due) => !before.has(keyOf(due))),
  ];
  const [from] = changed.map(({ date }) => date).sort();
  if (from === undefined) return;
  await db.run(sql`delete from dueTotals where date >= ${from}`);
  await db.run(sql`insert into dueTotals (date, count, comingIn, goingOut)
    select date, sum(count) over days, sum(comingIn) over days, sum(goingOut) over days from (
      select * from (select date, count, comingIn, goingOut from dueTotals order by date desc limit 1)
      union all select date, count(*), sum(iif(${COMES_IN}, amount, 0)), sum(iif(${COMES_IN}, 0, amount))
        from dues where date >= ${from} group by date)
    where true window days as (order by date) on conflict do nothing`);
}

async function storeUnpaid(db: Db, ids: readonly string[]): Promise<void> {
  await db.delete(unpaidRepeats).where(isOneOf(unpaidRepeats.repeatId, ids));
  for (const repeat of await db.select().from(repeats).where(isOneOf(repeats.id, ids))) {
    const { id, skipped } = repeat;
    const paid = await db.values<[Day]>(
      sql`select day from (select date(substr(id, ${paymentId(id, '').length + 1}), '+0 days') as day
        from entries where ${idStartsWith(id)}) where day between ${FIRST_DAY} and ${LAST_DAY}`,
    );
    await insertRows(db, unpaidRepeats, [
      { repeatId: id, ...unpaidAfter(repeat, [...paid.flat(), ...skipped]) },
    ]);
  }
}

/** Works out again what is due from the people, orders and repeating payments that were touched. Balances must be stored. */
export async function updateDues(db: Db, touched: Touched): Promise<void> {
  const people =
    touched.accounts.size === 0
      ? []
      : await withDays<[string, AccountKind, number]>(db, touched.accounts.keys());
  const found: Due[] = [];
  for (const person of people) found.push(...(await duesOfPerson(db, ...person)));
  for (const ids of inParts([...touched.orders]))
    found.push(...(await ordersWhere(db, isOneOf(orders.id, ids))).flatMap((each) => dueOfOrder(each) ?? []));
  const subjects = [...people.map(([id]) => id), ...touched.orders, ...touched.goneAccounts];
  if (subjects.length > 0) await storeDues(db, subjects, found);
  if (touched.repeats.size > 0) await storeUnpaid(db, [...touched.repeats]);
}
