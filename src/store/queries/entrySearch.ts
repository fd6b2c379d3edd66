import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Thousandths } from '@/books/numbers/money';
import { searchKey } from '@/books/search';
import type { Db } from '../database/book';
import { accounts, entries, items } from '../database/schema';
import { isOneOf } from '../database/sql';
import {
  FIRST_LINE,
  linesWhere,
  pageOf,
  SHOWN_AMOUNT,
  type EntryCursor,
  type EntryFilter,
  type EntryPage,
} from './entryList';
import { hasWords } from './lookups';

export interface EntrySearch extends Omit<EntryFilter, 'itemId'> {
  search: string;
  /** The categories whose label, as the user sees it, has the words. */
  categoryIds?: readonly string[];
  /** What the search reads as, if it is a number. */
  amount?: Thousandths;
}

/** GLOB is many times faster than `instr` on a long text. Brackets make its special characters plain. */
function dayHasWords(search: string): SQL | undefined {
  const patterns = searchKey(search)
    .split(' ')
    .map((word) => `*${word.replace(/[*?[]/g, '[$&]')}*`);
  return and(...patterns.map((pattern) => sql`dayNotes.search glob ${pattern}`));
}

/** A page of the entries whose note, item, person, category or amount is what was searched for. */
export async function searchEntries(
  db: Db,
  { search, categoryIds = [], amount, ...filter }: EntrySearch,
  after: EntryCursor | null,
): Promise<EntryPage> {
  const named = await db.values<
    [string, string]
  >(sql`select 'item', id from ${items} where ${hasWords(items.search, search) ?? sql`false`}
    union all select 'account', id from ${accounts} where preset is null and ${hasWords(accounts.search, search) ?? sql`false`}`);
  const idsOf = (wanted: string): string[] => named.flatMap(([table, id]) => (table === wanted ? id : []));
  const [itemIds, accountIds] = [idsOf('item'), idsOf('account')];

  const ways = [
    accountIds.length > 0 && isOneOf(entries.accountId, accountIds),
    accountIds.length > 0 && isOneOf(entries.toAccountId, accountIds),
    categoryIds.length > 0 && isOneOf(entries.categoryId, categoryIds),
    amount !== undefined && eq(SHOWN_AMOUNT, amount),
    itemIds.length > 0 &&
      sql`entries.seq in (select coalesce((select min(seq) from entries line where line.groupId = sold.groupId and line.type = sold.type), sold.seq)
        from entries sold where ${isOneOf(sql`sold.itemId`, itemIds)})`,
  ];
  const found = ways.flatMap((way) => (way ? [linesWhere(db, filter, after, and(way, FIRST_LINE))] : []));
  const noted = linesWhere(db, filter, after, and(hasWords(entries.search, search), FIRST_LINE), {
    onDay: dayHasWords(search),
  });
  return pageOf(db, await Promise.all([noted, ...found]));
}
