import { eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database/book';
import { accounts, balances } from '../database/schema';
import { isOneOf } from '../database/sql';
import { withAges, type Debt } from './debtAges';
import { accountsWhere, hasWords } from './lookups';

export type Side = 'owedToMe' | 'iOwe';

const PAGE = 20;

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
