import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Thousandths } from '@/books/numbers/money';
import type { Account } from '@/books/records/account';
import type { Category } from '@/books/records/category';
import { BUILT_IN, type AccountKind, type ItemKind } from '@/books/records/kinds';
import type { Profile } from '@/books/records/profile';
import { searchKey } from '@/books/search';
import type { ItemWithStock } from '@/books/stock/movement';
import type { Db } from '../database/book';
import { statement, type Param, type Run } from '../database/prepared';
import {
  accounts,
  ADJUSTS_BALANCE,
  balances,
  categories,
  entries,
  items,
  memos,
  profiles,
  stockLevels,
  STOCKS_SHELF,
} from '../database/schema';
import { finder, limitOf, selected, whether } from '../database/selected';
import { isOneOf } from '../database/sql';

// The small queries that many screens share.

export type AccountWithBalance = Account & {
  balance: Thousandths;
  /** A savings group that has had its closing payout, and nothing since. */
  ended: boolean;
};

const allProfiles = finder(getTableColumns(profiles), () => sql`from profiles`);

export async function getProfile(db: Db): Promise<Profile | null> {
  return (await allProfiles(db))[0] ?? null;
}

const revisionNow = statement(() => sql`select revision from state`);

/** Rises with every change to the book. */
export async function getRevision(db: Db): Promise<number> {
  return (await revisionNow<[number]>(db))[0]?.[0] ?? 0;
}

export async function getMemo(db: Db, id: string): Promise<string | null> {
  return (await db.select().from(memos).where(eq(memos.id, id)).get())?.value ?? null;
}

/** Archived ones included. */
export const listCategories: (db: Db) => Promise<Category[]> = finder(
  getTableColumns(categories),
  () => sql`from categories order by "order", id`,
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

const ACCOUNT_WITH_BALANCE = {
  ...getTableColumns(accounts),
  balance: balances.balance,
  ended: whether(ENDED),
};

function fromAccounts(condition: SQL = sql`true`): SQL {
  return sql`from accounts join balances on balances.accountId = accounts.id where ${condition}
    order by accounts.id <> ${BUILT_IN.wallet}, accounts.search`;
}

export function accountsWhere(db: Db, condition: SQL | undefined, limit = -1): Promise<AccountWithBalance[]> {
  return selected(db, ACCOUNT_WITH_BALANCE, sql`${fromAccounts(condition)} ${limitOf(limit)}`);
}

/** The same for an everyday query, whose statement is put together once. */
export function accountFinder<Places extends Param<unknown>[]>(
  condition: (...given: Places) => SQL,
): Run<Places, AccountWithBalance[]> {
  return finder(ACCOUNT_WITH_BALANCE, (...given: Places) => fromAccounts(condition(...given)));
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

export const getAccounts = accountFinder((ids: Param<Iterable<string>>) => isOneOf(accounts.id, ids));

export const walletsInUse = accountFinder(() => sql`accounts.kind = 'wallet' and not accounts.archived`);

export async function getAccount(db: Db, id: string): Promise<AccountWithBalance | null> {
  return (await getAccounts(db, [id]))[0] ?? null;
}

export const IS_LOW: SQL = sql`(items.kind = 'stock' and not items.archived and stockLevels.quantity <= items.reorderLevel)`;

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
  counted: whether(IS_COUNTED),
  low: whether(IS_LOW),
};

function fromItems(condition: SQL = sql`true`): SQL {
  return sql`from items join stockLevels on stockLevels.itemId = items.id where ${condition} order by items.search, items.id`;
}

export function itemsWhere(db: Db, condition: SQL | undefined, limit = -1): Promise<ItemWithStock[]> {
  return selected(db, ITEM_WITH_STOCK, sql`${fromItems(condition)} ${limitOf(limit)}`);
}

/** The same for an everyday query, whose statement is put together once. */
export function itemFinder<Places extends Param<unknown>[]>(
  condition: (...given: Places) => SQL,
): Run<Places, ItemWithStock[]> {
  return finder(ITEM_WITH_STOCK, (...given: Places) => fromItems(condition(...given)));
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

export const getItems = itemFinder((ids: Param<Iterable<string>>) => isOneOf(items.id, ids));

export async function getItem(db: Db, id: string): Promise<ItemWithStock | null> {
  return (await getItems(db, [id]))[0] ?? null;
}
