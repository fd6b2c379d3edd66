import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { EntryRow } from '@/books/entries/listed';
import { searchKey } from '@/books/search';
import { searchTerms, type MoneyStyle, type Term } from '@/books/searchTerms';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { postings } from '../database/schema';
import { isOneOf, listed } from '../database/sql';
import {
  hasPosting,
  isUnfiltered,
  notedOn,
  pageOf,
  selectRows,
  type EntryCursor,
  type EntryFilter,
  type EntryPage,
} from './entryList';
import { postedTotal, type ListTotal } from './entryTotals';

export interface EntrySearch extends Omit<EntryFilter, 'itemId'> {
  search: string;
  /** The categories' labels as the user sees them, by id. */
  labels?: Readonly<Record<string, string>>;
  /** Without it, no word is read as an amount. */
  money?: MoneyStyle;
}

/** A term, and all that has it in its name. */
interface Named extends Term {
  itemIds: string[];
  accountIds: string[];
  categoryIds: string[];
}

const namesWith = statement(
  (word: Param<string>) => sql`select 'item', id from items where instr(search, ${word})
    union all select 'account', id from accounts where instr(search, ${word}) and preset is null`,
);

async function namedTerms(db: Db, { search, labels = {}, money }: EntrySearch): Promise<Named[]> {
  const named: Named[] = [];
  for (const term of searchTerms(search, money)) {
    const found = await namesWith<[string, string]>(db, term.word);
    const idsOf = (wanted: string): string[] => found.flatMap(([table, id]) => (table === wanted ? id : []));
    const categoryIds = Object.entries(labels).flatMap(([id, label]) =>
      searchKey(label).includes(term.word) ? id : [],
    );
    named.push({ ...term, itemIds: idsOf('item'), accountIds: idsOf('account'), categoryIds });
  }
  return named;
}

type Word = string | Param<string>;

const inNote = (word: Word): SQL => sql`instr(entries.search, ${word})`;

/** Brackets make GLOB's special characters plain. */
const asPattern = (word: string): string => word.replace(/[*?[]/g, '[$&]');

/** GLOB is many times faster than `instr` on a long text. A whole pattern that is bound would be prepared on every run. */
const inDayNotes = (pattern: Word): SQL => sql`dayNotes.search glob '*' || ${pattern} || '*'`;

/** Each key of a first word asks this, so it is put together once. */
const newestWithNote = statement((word: Param<string>, pattern: Param<string>) =>
  selectRows({}, null, inNote(word), { onDay: inDayNotes(pattern) }),
);

/** Alone, an amount is the one that a row shows. Beside other words it may be a line's, as in "sugar 300". */
function hasAmount(amount: number, alone: boolean): SQL {
  const posted = hasPosting(eq(postings.amount, amount));
  return alone
    ? sql`(entries.amount = ${amount} or entries.kind in ('dayTotal', 'writeOff', 'transfer') and ${posted})`
    : sql`(entries.amount = ${amount} or ${hasPosting(sql`abs(postings.amount) = ${amount}`)})`;
}

/** The ways, other than its note, in which an entry can have a term. With `indexed`, SQLite starts from the names. */
function otherWays(
  { itemIds, accountIds, categoryIds, amount }: Named,
  alone: boolean,
  indexed: boolean,
): SQL[] {
  const named = (ids: string[], table: string, column: string): SQL | false => {
    if (ids.length === 0) return false;
    const isNamed = isOneOf(sql.raw(column), ids);
    return indexed
      ? sql`entries.seq in (select seq from ${sql.raw(table)} where ${isNamed})`
      : hasPosting(isNamed);
  };
  return [
    named(accountIds, 'postings', 'accountId'),
    named(itemIds, 'entryItems', 'itemId'),
    categoryIds.length > 0 && hasPosting(isOneOf(postings.categoryId, categoryIds)),
    amount !== undefined && hasAmount(amount, alone),
  ].flatMap((way) => way || []);
}

interface Way {
  condition: SQL | undefined;
  /** Narrows it to the days whose notes have the words. */
  onDay?: SQL;
}

/** Notes and names have an index. A category or an amount has to be tried on every entry. */
function costOf({ itemIds, accountIds, categoryIds, amount }: Named): number {
  return categoryIds.length > 0 || amount !== undefined ? Infinity : itemIds.length + accountIds.length;
}

/** A word that more names have is in so many entries that reading the newest ones fills a page sooner. */
const FEW_NAMES = 20;

/** The cheapest term, which a search starts from, and the others, which it checks. */
type Terms = [first: Named, ...rest: Named[]];

async function termsOf(db: Db, search: EntrySearch): Promise<Terms | null> {
  const terms = (await namedTerms(db, search)).sort((a, b) => costOf(a) - costOf(b) || 0);
  return terms.length > 0 ? (terms as Terms) : null;
}

function hasAll(terms: readonly Named[]): SQL | undefined {
  return and(...terms.map((term) => or(inNote(term.word), ...otherWays(term, false, false))));
}

/** Finds the entries that have every term, and the first of them in their note. */
function byNote([first, ...rest]: Terms): Way {
  const onlyInNotes = rest.filter((term) => costOf(term) === 0);
  return {
    condition: and(inNote(first.word), hasAll(rest)),
    onDay: and(...[first, ...onlyInNotes].map(({ word }) => inDayNotes(asPattern(word)))),
  };
}

/** Between them, these find the entries that have the first term in any other way. */
function byOtherWays([first, ...rest]: Terms): Way[] {
  const alone = rest.length === 0;
  return otherWays(first, alone, alone || costOf(first) <= FEW_NAMES).map((way) => ({
    condition: and(way, hasAll(rest)),
  }));
}

/** A page of the entries that have every word, in their note, items, people, category or amount. */
export async function searchEntries(
  db: Db,
  search: EntrySearch,
  after: EntryCursor | null,
): Promise<EntryPage> {
  const terms = await termsOf(db, search);
  if (!terms) return { rows: [], next: null };
  const [{ word }] = terms;
  const select = ({ condition, onDay }: Way): Promise<[string][]> =>
    db.values(selectRows(search, after, condition, { onDay }));
  const isPlain = terms.length === 1 && !after && isUnfiltered(search);
  const found = [
    listed<EntryRow>(
      await (isPlain ? newestWithNote<[string]>(db, word, asPattern(word)) : select(byNote(terms))),
    ),
  ];
  for (const way of byOtherWays(terms)) found.push(listed(await select(way)));
  return pageOf(db, found, search);
}

/** What all that a search finds adds up to. It reads every match, so ask for it after the first page. */
export async function searchTotal(db: Db, search: EntrySearch): Promise<ListTotal> {
  const terms = await termsOf(db, search);
  const found = (terms ? [byNote(terms), ...byOtherWays(terms)] : []).map(({ condition, onDay }) =>
    onDay
      ? sql`select seq from ${notedOn(onDay)} where ${condition}`
      : sql`select seq from entries where ${condition}`,
  );
  return postedTotal(
    db,
    search,
    found.length === 0 ? sql`false` : sql`entries.seq in (${sql.join(found, sql` union `)})`,
  );
}
