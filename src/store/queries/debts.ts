import { eq, sql, type SQL } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import type { Db } from '../database/book';
import { accounts, balances } from '../database/schema';
import { each, isOneOf } from '../database/sql';
import { accountsWhere, getProfile, hasWords, type AccountWithBalance } from './lookups';

export type Side = 'owedToMe' | 'iOwe';
export type Debt = AccountWithBalance & { since: Day | null };

const PAGE = 20;

/**
 * Payments clear the oldest debt first, so what is still owed is the newest. This gives the day of the oldest
 * debt in it, for each account, by stepping back through its debts only as far as its balance reaches.
 */
export async function withAges(db: Db, people: readonly AccountWithBalance[]): Promise<Debt[]> {
  const found = await db.values<[string, Day]>(sql`with recursive walk (id, sign, owed, date, seq, part) as (
      select value->>0, sign(value->>1), abs(value->>1), '9999', 0, 0 from ${each(people.map(({ id, balance }) => [id, balance]))}
      union all
      select id, sign, owed - abs(debt.amount), debt.date, debt.seq, debt.part from walk cross join postings debt
        on (debt.seq, debt.part, debt.leg) = (select seq, part, leg from postings earlier indexed by postingsByAccount
          where accountId = walk.id and (earlier.date, earlier.seq, earlier.part) < (walk.date, walk.seq, walk.part)
            and sign(amount) = walk.sign and role <> 'recovery' order by date desc, seq desc, part desc limit 1)
      where owed > 0)
    select id, date from walk where owed <= 0 and seq > 0`);
  const since = new Map(found);
  const startDate = (await getProfile(db))?.startDate ?? null;
  return people.map((person) => ({
    ...person,
    since: person.balance === 0 ? null : (since.get(person.id) ?? person.openingDate ?? startDate),
  }));
}

export async function getDebt(db: Db, id: string): Promise<Debt | null> {
  return (await withAges(db, await accountsWhere(db, eq(accounts.id, id))))[0] ?? null;
}

export interface DebtFilter {
  side: Side;
  search: string;
  /** Those who owe nothing as well, by name. */
  everyone: boolean;
}
type DebtCursor = [order: string | number, id: string];

/** The largest debt first. A search also finds those of the side's usual kind who are settled or archived. */
export async function debtPage(
  db: Db,
  { side, search, everyone }: DebtFilter,
  after: DebtCursor | null,
): Promise<{ rows: Debt[]; next: DebtCursor | null }> {
  const [beyond, order] = side === 'owedToMe' ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
  const [usual, others] =
    side === 'owedToMe'
      ? (['customer', ['supplier']] as const)
      : (['supplier', ['customer', 'savings']] as const);
  const onThisSide = sql`select accountId from balances where ${isOneOf(balances.kind, others)} and 0 ${beyond} balance`;
  const ofKind = (
    kind: string,
  ): SQL => sql`select * from (select balance, accountId from balances where kind = ${kind} and 0 ${beyond} balance
    ${after ? sql`and (balance, accountId) ${beyond} (${after[0]}, ${after[1]})` : sql``} order by balance ${order}, accountId ${order} limit ${PAGE})`;
  const places = await db.values<DebtCursor>(
    everyone || search.trim() !== ''
      ? sql`select search, id from accounts where (kind = ${usual} or id in (${onThisSide})) and ${hasWords(accounts.search, search) ?? sql`true`}
          and (search, id) > (${after?.[0] ?? ''}, ${after?.[1] ?? ''}) order by search, id limit ${PAGE}`
      : sql`${sql.join([usual, ...others].map(ofKind), sql` union all `)} order by 1 ${order}, 2 ${order} limit ${PAGE}`,
  );
  const ids = places.map(([, id]) => id);
  const people = (await accountsWhere(db, isOneOf(accounts.id, ids))).sort(
    (a, b) => ids.indexOf(a.id) - ids.indexOf(b.id),
  );
  return { rows: await withAges(db, people), next: places[PAGE - 1] ?? null };
}
