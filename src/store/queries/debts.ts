import { eq, sql } from 'drizzle-orm';
import { FIRST_DAY, type Day, type DayRange } from '@/books/calendar/day';
import { changeInBalance } from '@/books/figures/totals';
import type { Thousandths } from '@/books/numbers/money';
import type { Entry } from '@/books/records/records';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { accounts, entries } from '../database/schema';
import { each, isOneOf } from '../database/sql';
import { openingBy } from './earnings';
import { entryPage, type EntryCursor, type ListedEntry } from './entryList';
import { accountsWhere, getAccount, getProfile, hasWords, type AccountWithBalance } from './lookups';
import { totalsOver } from './totals';

export type Side = 'owedToMe' | 'iOwe';
export type Debt = AccountWithBalance & { since: Day | null };

const PAGE = 20;

/**
 * Payments clear the oldest debt first, so what is still owed is the newest. This gives the day of the oldest
 * debt in it, for each account, by stepping back through its debts only as far as its balance reaches.
 */
export async function withAges(db: Db, people: readonly AccountWithBalance[]): Promise<Debt[]> {
  const raises = sql`(iif(entry.type in ('sale', 'otherIncome'), 1, -1) = sign)`;
  const before = (
    side: ReturnType<typeof sql>,
  ): ReturnType<typeof sql> => sql`(select entry.seq from entries entry where ${side}
    and (entry.date, entry.seq) < (walk.date, walk.seq) order by entry.date desc, entry.seq desc limit 1)`;
  const own = before(sql`entry.accountId = walk.id and ${raises}`);
  // Few people have ever been paid into, and for the others one index gives the order with no sorting.
  const found = await db.values<
    [string, Day]
  >(sql`with recursive walk (id, sign, paidInto, owed, date, seq) as (
      select value->>0, sign(value->>1), value->>1 > 0 and exists (select 1 from entries where toAccountId = value->>0), abs(value->>1), '9999', 0
      from ${each(people.map(({ id, balance }) => [id, balance]))}
      union all
      select walk.id, sign, paidInto, owed - debt.amount, debt.date, debt.seq from walk join entries debt on debt.seq = iif(paidInto,
        (select seq from entries where seq in (${own}, ${before(sql`entry.toAccountId = walk.id`)}) order by date desc, seq desc limit 1), ${own})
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

/** The largest debt first. A search finds anyone, settled or archived. */
export async function debtPage(
  db: Db,
  { side, search, everyone }: DebtFilter,
  after: DebtCursor | null,
): Promise<{ rows: Debt[]; next: DebtCursor | null }> {
  const [beyond, order] = side === 'owedToMe' ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
  const ofKind = (
    kind: string,
  ): ReturnType<
    typeof sql
  > => sql`select * from (select balance, accountId from balances where kind = ${kind} and 0 ${beyond} balance
    ${after ? sql`and (balance, accountId) ${beyond} (${after[0]}, ${after[1]})` : sql``} order by balance ${order}, accountId ${order} limit ${PAGE})`;
  const places = await db.values<DebtCursor>(
    everyone || search.trim() !== ''
      ? sql`select search, id from accounts where kind = ${side === 'owedToMe' ? 'customer' : 'supplier'} and ${hasWords(accounts.search, search) ?? sql`true`}
          and (search, id) > (${after?.[0] ?? ''}, ${after?.[1] ?? ''}) order by search, id limit ${PAGE}`
      : sql`${ofKind('customer')} union all ${ofKind('supplier')} order by 1 ${order}, 2 ${order} limit ${PAGE}`,
  );
  const ids = places.map(([, id]) => id);
  const people = (await accountsWhere(db, isOneOf(accounts.id, ids))).sort(
    (a, b) => ids.indexOf(a.id) - ids.indexOf(b.id),
  );
  return { rows: await withAges(db, people), next: places[PAGE - 1] ?? null };
}

/** Wallets, loans and savings groups, archived ones included. */
export function moneyAccounts(db: Db): Promise<AccountWithBalance[]> {
  return accountsWhere(db, isOneOf(accounts.kind, ['wallet', 'loan', 'savings', 'owner']));
}

export type StatementLine = ListedEntry & { change: Thousandths; balance: Thousandths };
export type StatementCursor = EntryCursor & { balance: Thousandths };

const openingOf = statement(
  (id: Param<string>, day: Param<Day>) => sql`select ${openingBy(day)} from accounts where id = ${id}`,
);

/** An account with its balance at the end of a day. */
export async function accountOn(db: Db, accountId: string, day: Day): Promise<AccountWithBalance | null> {
  const [total] = await totalsOver(db, 'account', { from: FIRST_DAY, to: day }, accountId);
  const account = await getAccount(db, accountId);
  const [[opening = 0] = []] = await openingOf<number[]>(db, accountId, day);
  return account && { ...account, balance: opening + (total?.amount ?? 0) };
}

/** The same at the end of a range, with its balance before the range's entries. */
export async function accountOver(
  db: Db,
  { accountId, range }: { accountId: string; range: DayRange },
): Promise<(AccountWithBalance & { before: Thousandths }) | null> {
  const account = await accountOn(db, accountId, range.to);
  const [change] = await totalsOver(db, 'account', range, accountId);
  return account && { ...account, before: account.balance - (change?.amount ?? 0) };
}

/** An account's entries, the newest first, each with the balance after it. */
export async function statementPage(
  db: Db,
  filter: { accountId: string; range?: DayRange },
  after: StatementCursor | null,
  size?: number,
): Promise<{ rows: StatementLine[]; next: StatementCursor | null }> {
  const { accountId, range } = filter;
  let balance =
    after?.balance ??
    (await (range ? accountOn(db, accountId, range.to) : getAccount(db, accountId)))?.balance ??
    0;
  const page = await entryPage(db, filter, after, size);
  const rows = page.rows.map((entry) => {
    const line = { ...entry, change: changeInBalance(entry, accountId), balance };
    balance -= line.change;
    return line;
  });
  return { rows, next: page.next && { ...page.next, balance } };
}

export function refundsOf(db: Db, saleIds: readonly string[]): Promise<Entry[]> {
  return db.select().from(entries).where(isOneOf(entries.refundOf, saleIds));
}
