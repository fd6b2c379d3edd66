import { eq, sql, type SQL } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import type { Due } from '@/books/promises/dues';
import type { Db } from '../database/book';
import { accounts, balances, dues } from '../database/schema';
import { isOneOf } from '../database/sql';
import { withAges, type Debt } from './debtAges';
import { accountsWhere, hasWords, type AccountWithBalance } from './lookups';

export type Side = 'owedToMe' | 'iOwe';

const PAGE = 20;

/** `dues` has the parts of it that have a day, the earliest first. */
export type DatedDebt = Debt & { dues: Due[] };

async function withDays(db: Db, people: readonly AccountWithBalance[]): Promise<DatedDebt[]> {
  const ids = people.map(({ id }) => id);
  const found = await db
    .select()
    .from(dues)
    .where(isOneOf(dues.subjectId, ids))
    .orderBy(dues.subjectId, dues.date);
  const byPerson = groupBy(found, ({ subjectId }) => subjectId);
  return (await withAges(db, people)).map((debt) => ({ ...debt, dues: byPerson.get(debt.id) ?? [] }));
}

export async function getDebt(db: Db, id: string): Promise<DatedDebt | null> {
  return (await withDays(db, await accountsWhere(db, eq(accounts.id, id))))[0] ?? null;
}

export interface DebtFilter {
  side: Side;
  search: string;
  /** Those who owe nothing as well, by name. */
  everyone: boolean;
  /** With it, those who are overdue come first. */
  today?: Day;
}
type Place = [order: string | number, id: string];
type DebtCursor = { overdue: boolean; place: Place };

/** The longest overdue first. */
function overduePlaces(db: Db, { side, search, today = '' }: DebtFilter, after?: Place): Promise<Place[]> {
  const named = hasWords(accounts.search, search);
  return db.values<Place>(sql`select date, subjectId from dues
    where kind = ${side === 'owedToMe' ? 'collect' : 'pay'} and date < ${today}
    and (date, subjectId) > (${after?.[0] ?? ''}, ${after?.[1] ?? ''})
    and not exists (select 1 from dues earlier where earlier.subjectId = dues.subjectId and earlier.date < dues.date)
    ${named ? sql`and exists (select 1 from accounts where id = subjectId and ${named})` : sql``}
    order by date, subjectId limit ${PAGE}`);
}

/** The largest debt first. A search also finds those of the side's usual kind who are settled or archived. */
function otherPlaces(
  db: Db,
  { side, search, everyone, today = '' }: DebtFilter,
  after?: Place,
): Promise<Place[]> {
  const [beyond, order] = side === 'owedToMe' ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
  const [usual, others] =
    side === 'owedToMe'
      ? (['customer', ['supplier']] as const)
      : (['supplier', ['customer', 'savings']] as const);
  const onThisSide = sql`select accountId from balances where ${isOneOf(balances.kind, others)} and 0 ${beyond} balance`;
  const inTime = (id: SQL): SQL =>
    sql`not exists (select 1 from dues where subjectId = ${id} and date < ${today})`;
  const ofKind = (
    kind: string,
  ): SQL => sql`select * from (select balance, accountId from balances where kind = ${kind} and 0 ${beyond} balance and ${inTime(sql`accountId`)}
    ${after ? sql`and (balance, accountId) ${beyond} (${after[0]}, ${after[1]})` : sql``} order by balance ${order}, accountId ${order} limit ${PAGE})`;
  return db.values<Place>(
    everyone || search.trim() !== ''
      ? sql`select search, id from accounts where (kind = ${usual} or id in (${onThisSide})) and ${hasWords(accounts.search, search) ?? sql`true`}
          and ${inTime(sql`id`)} and (search, id) > (${after?.[0] ?? ''}, ${after?.[1] ?? ''}) order by search, id limit ${PAGE}`
      : sql`${sql.join([usual, ...others].map(ofKind), sql` union all `)} order by 1 ${order}, 2 ${order} limit ${PAGE}`,
  );
}

export async function debtPage(
  db: Db,
  filter: DebtFilter,
  after: DebtCursor | null,
): Promise<{ rows: DatedDebt[]; next: DebtCursor | null }> {
  const late = after?.overdue === false ? [] : await overduePlaces(db, filter, after?.place);
  const overdue = late.length === PAGE;
  const rest = overdue ? [] : await otherPlaces(db, filter, after?.overdue ? undefined : after?.place);
  const ids = [...late, ...rest].map(([, id]) => id);
  const people = (await accountsWhere(db, isOneOf(accounts.id, ids))).sort(
    (a, b) => ids.indexOf(a.id) - ids.indexOf(b.id),
  );
  const place = (overdue ? late : rest)[PAGE - 1];
  return { rows: await withDays(db, people), next: place ? { overdue, place } : null };
}
