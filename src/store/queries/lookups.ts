import { and, asc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Thousandths } from '@/books/numbers/money';
import type { Account } from '@/books/records/account';
import type { Category } from '@/books/records/category';
import { BUILT_IN, type AccountKind, type ItemKind } from '@/books/records/kinds';
import type { Profile } from '@/books/records/profile';
import { searchKey } from '@/books/search';
import type { ItemWithStock } from '@/books/stock/movement';
import type { Db } from '../database/book';
import { prepared, type Param, type Preparable } from '../database/prepared';
import {
  accounts,
  ADJUSTS_BALANCE,
  balances,
  categories,
  entries,
  items,
  memos,
  profiles,
  state,
  stockLevels,
  STOCKS_SHELF,
} from '../database/schema';
import { isOneOf } from '../database/sql';

// The small queries that many screens share.

type Selection<Row> = Promise<Row[]> & Preparable<Row[]>;
export type AccountWithBalance = Account & {
  balance: Thousandths;
  /** A savings group that has had its closing payout, and nothing since. */
  ended: boolean;
};

const allProfiles = prepared((db) => db.select().from(profiles));

export async function getProfile(db: Db): Promise<Profile | null> {
  return (await allProfiles(db))[0] ?? null;
}

/** Rises with every change to the book. */
export async function getRevision(db: Db): Promise<number> {
  return (await db.select({ revision: state.revision }).from(state).get())?.revision ?? 0;
}

export async function getMemo(db: Db, id: string): Promise<string | null> {
  return (await db.select().from(memos).where(eq(memos.id, id)).get())?.value ?? null;
}

/** Archived ones included. */
export const listCategories: (db: Db) => Promise<Category[]> = prepared((db) =>
  db.select().from(categories).orderBy(asc(categories.order), asc(categories.id)),
);

/** Holds where a `search` column has every word of the search. */
export function hasWords(
  column: typeof items.search | typeof accounts.search | typeof entries.search,
  search = '',
): SQL | undefined {
  const terms = searchKey(search).split(' ').filter(Boolean);
  return and(...terms.map((word) => sql`instr(${column}, ${word})`));
}

const ENDED = sql`(accounts.kind = 'savings' and balances.balance = 0
  and exists (select 1 from postings indexed by postingsAdjusted where postings.accountId = accounts.id and ${ADJUSTS_BALANCE}))`;

export function accountsWhere(db: Db, condition: SQL | undefined, limit = -1): Selection<AccountWithBalance> {
  return db
    .select({ ...getTableColumns(accounts), balance: balances.balance, ended: ENDED.mapWith(Boolean) })
    .from(accounts)
    .innerJoin(balances, eq(balances.accountId, accounts.id))
    .where(condition)
    .orderBy(sql`${accounts.id} <> ${BUILT_IN.wallet}`, asc(accounts.search))
    .limit(limit);
}

/** The accounts of these kinds that are neither archived nor ended, by name. */
export function listAccounts(
  db: Db,
  kinds: readonly AccountKind[],
  search?: string,
  limit?: number,
): Promise<AccountWithBalance[]> {
  return accountsWhere(
    db,
    and(
      isOneOf(accounts.kind, kinds),
      eq(accounts.archived, false),
      sql`not ${ENDED}`,
      hasWords(accounts.search, search),
    ),
    limit,
  );
}

export const getAccounts = prepared((db, ids: Param<Iterable<string>>) =>
  accountsWhere(db, isOneOf(accounts.id, ids)),
);

export const walletsInUse = prepared((db) =>
  accountsWhere(db, and(eq(accounts.kind, 'wallet'), eq(accounts.archived, false))),
);

export async function getAccount(db: Db, id: string): Promise<AccountWithBalance | null> {
  return (await getAccounts(db, [id]))[0] ?? null;
}

export const IS_LOW: SQL = sql`(${items.kind} = 'stock' and not ${items.archived} and ${stockLevels.quantity} <= ${items.reorderLevel})`;

/** False for an item whose stock was never given. Sales alone say nothing of what is left. */
export const IS_COUNTED: SQL = sql`exists (select 1 from movements indexed by movementsStocking where itemId = items.id and ${STOCKS_SHELF})`;

const { quantity, value, costValue, costQuantity } = stockLevels;
/** For a query that joins items to their stockLevels. */
const ITEM_WITH_STOCK = {
  ...getTableColumns(items),
  quantity,
  value,
  costValue,
  costQuantity,
  counted: sql`${IS_COUNTED}`.mapWith(Boolean),
  low: sql`coalesce(${IS_LOW}, 0)`.mapWith(Boolean),
};

export function itemsWhere(
  db: Db,
  condition: SQL | undefined,
  limit: number | Param<number> = -1,
): Selection<ItemWithStock> {
  return db
    .select(ITEM_WITH_STOCK)
    .from(items)
    .innerJoin(stockLevels, eq(stockLevels.itemId, items.id))
    .where(condition)
    .orderBy(asc(items.search), asc(items.id))
    .limit(limit);
}

/** The items of these kinds that are not archived, by name. */
export function listItems(
  db: Db,
  kinds: readonly ItemKind[],
  search?: string,
  limit?: number,
): Promise<ItemWithStock[]> {
  return itemsWhere(
    db,
    and(isOneOf(items.kind, kinds), eq(items.archived, false), hasWords(items.search, search)),
    limit,
  );
}

export const getItems = prepared((db, ids: Param<Iterable<string>>) =>
  itemsWhere(db, isOneOf(items.id, ids)),
);

export async function getItem(db: Db, id: string): Promise<ItemWithStock | null> {
  return (await getItems(db, [id]))[0] ?? null;
}
