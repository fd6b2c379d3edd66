import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Thousandths } from '@/books/numbers/money';
import { searchKey } from '@/books/search';
import type { Db } from '../database/book';
import { accounts, entries, entryItems, items, postings } from '../database/schema';
import { isOneOf } from '../database/sql';
import { pageOf, placesWhere, type EntryCursor, type EntryFilter, type EntryPage } from './entryList';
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

  const posted = (condition: SQL): SQL =>
    sql`exists (select 1 from postings where postings.seq = entries.seq and ${condition})`;
  const ways = [
    accountIds.length > 0 &&
      sql`entries.seq in (select seq from postings where ${isOneOf(postings.accountId, accountIds)})`,
    categoryIds.length > 0 && posted(isOneOf(postings.categoryId, categoryIds)),
    amount !== undefined &&
      sql`(entries.amount = ${amount} or entries.kind in ('dayTotal', 'writeOff', 'transfer') and ${posted(eq(postings.amount, amount))})`,
    itemIds.length > 0 &&
      sql`entries.seq in (select seq from entryItems where ${isOneOf(entryItems.itemId, itemIds)})`,
  ];
  const found = ways.flatMap((way) => (way ? [placesWhere(db, filter, after, way)] : []));
  const noted = placesWhere(db, filter, after, hasWords(entries.search, search), {
    onDay: dayHasWords(search),
  });
  return pageOf(db, await Promise.all([noted, ...found]), filter);
}
