import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Entry } from '@/books/entries/entry';
import { ValidationError } from '@/books/errors';
import type { Tally } from '@/books/figures/totals';
import type { Thousandths } from '@/books/numbers/money';
import { postingsOf, type PostingContext } from '@/books/postings/ofEntry';
import type { EntryPosting } from '@/books/postings/posting';
import { orderDeliveredBy } from '@/books/promises/orderIds';
import { BUILT_IN, type AccountKind, type ItemKind, type TransactionType } from '@/books/records/kinds';
import type { TagKind } from '@/books/records/tag';
import { inParts } from '@/books/steps';
import { itemsOf } from '@/books/stock/changes';
import type { Db } from '../database/book';
import { insertEntryItems, insertPostings } from '../database/inserts';
import { statement, type Param } from '../database/prepared';
import { accounts, entries, items, postings, tags } from '../database/schema';
import { finder } from '../database/selected';
import { each, isOneOf } from '../database/sql';
import { entriesWhere, originalsOf, type Originals } from '../queries/entries';

const kindsAndTypes = statement(
  (
    accountIds: Param<Iterable<string>>,
    itemIds: Param<string[]>,
    tagIds: Param<string[]>,
  ) => sql`select (select json_group_object(id, kind) from accounts where ${isOneOf(accounts.id, accountIds)}),
    (select json_group_object(id, type) from categories),
    (select json_group_object(id, kind) from items where ${isOneOf(items.id, itemIds)}),
    (select json_group_object(id, kind) from tags where ${isOneOf(tags.id, tagIds)}),
    (select json_group_array(id) from categories where coalesce(purpose, preset) = 'equipment')`,
);

function lookUp<Value>(json = '{}'): (id: string) => Value {
  const known = new Map(Object.entries(JSON.parse(json) as Record<string, Value>));
  return (id) => {
    const value = known.get(id);
    if (!value) throw new ValidationError('brokenLink');
    return value;
  };
}

/** All that the postings of these entries may name, but for categories. */
function namedBy(
  some: readonly Entry[],
  originalOf: Originals,
): { accountIds: Set<string>; boughtIds: string[]; tagIds: string[] } {
  const accountIds = new Set<string>([BUILT_IN.writtenOff, BUILT_IN.letOff, BUILT_IN.owner]);
  const [boughtIds, tagIds]: [string[], string[]] = [[], []];
  for (const entry of [...some, ...some.map(originalOf)]) {
    if (!entry) continue;
    if ('accountId' in entry && entry.accountId !== null) accountIds.add(entry.accountId);
    if ('payments' in entry) for (const { walletId } of entry.payments) accountIds.add(walletId);
    if (entry.tag) tagIds.push(entry.tag.tagId);
    const { kind } = entry;
    if (kind === 'sale') accountIds.add(orderDeliveredBy(entry.id) ?? entry.accountId);
    else if (kind === 'purchase') boughtIds.push(...itemsOf(entry));
    else if (kind === 'transfer') accountIds.add(entry.toAccountId);
    else if (kind === 'dayTotal' && entry.shortfall?.cause === 'moved')
      accountIds.add(entry.shortfall.accountId);
    else if (kind === 'dispose' && entry.sale) accountIds.add(entry.sale.accountId);
  }
  return { accountIds, boughtIds, tagIds };
}

/** Gives the postings of some of the entries that it was made for. */
type PostingsOfSome = (some: readonly Entry[]) => EntryPosting[];

/** Reads what the postings of these entries depend on. `derived` has the amounts that follow from other entries. */
export async function preparePostings(
  db: Db,
  posted: readonly Entry[],
  originalOf: Originals,
  derived?: ReadonlyMap<number, Thousandths>,
): Promise<PostingsOfSome> {
  if (posted.length === 0) return () => [];
  const { accountIds, boughtIds, tagIds } = namedBy(posted, originalOf);
  const [[kinds, types, itemKinds, tagKinds, forEquipment = '[]'] = []] = await kindsAndTypes<string[]>(
    db,
    accountIds,
    boughtIds,
    tagIds,
  );
  const [typeOf, tagKindOf] = [lookUp<TransactionType>(types), lookUp<TagKind>(tagKinds)];
  const equipmentCategories = JSON.parse(forEquipment) as string[];
  const context: PostingContext = {
    kindOf: lookUp<AccountKind>(kinds),
    itemKindOf: lookUp<ItemKind>(itemKinds),
    isForEquipment: (id: string) => equipmentCategories.includes(id),
  };
  if (posted.some(({ tag }) => tag && tagKindOf(tag.tagId) !== tag.kind))
    throw new ValidationError('brokenLink');
  return (some) => {
    const all: EntryPosting[] = [];
    for (const entry of some) {
      context.original = originalOf(entry);
      context.derived = derived?.get(entry.seq);
      all.push(...postingsOf(entry, context));
    }
    if (all.some(({ categoryId, kind }) => categoryId !== null && typeOf(categoryId) !== kind))
      throw new ValidationError('wrongCategory', 'categoryId');
    return all;
  };
}

export async function postingsFor(
  db: Db,
  posted: readonly Entry[],
  originalOf: Originals,
  derived?: ReadonlyMap<number, Thousandths>,
): Promise<EntryPosting[]> {
  return (await preparePostings(db, posted, originalOf, derived))(posted);
}

/** Stores postings, and adds them to the tally. */
export function addPostings(db: Db, added: readonly EntryPosting[], tally: Tally): Promise<void> {
  for (const each of added) tally.addPosting(each, 1);
  return insertPostings(db, added);
}

const fromPostings = (seqs: Param<readonly number[]>): SQL =>
  sql`from postings where ${isOneOf(postings.seq, seqs)}`;
const findPostings = finder(getTableColumns(postings), fromPostings);
const deletePostings = statement((seqs: Param<readonly number[]>) => sql`delete ${fromPostings(seqs)}`);

export async function removePostings(db: Db, seqs: readonly number[], tally: Tally): Promise<EntryPosting[]> {
  if (seqs.length === 0) return [];
  const removed = await findPostings(db, seqs);
  await deletePostings(db, seqs);
  for (const each of removed) tally.addPosting(each, -1);
  return removed;
}

/** Posts entries again, with new amounts for their derived parts. Gives the new postings. */
export async function repost(
  db: Db,
  derived: ReadonlyMap<number, Thousandths>,
  tally: Tally,
): Promise<EntryPosting[]> {
  const added: EntryPosting[] = [];
  for (const seqs of inParts([...derived.keys()])) {
    const posted = await entriesWhere(db, isOneOf(entries.seq, seqs));
    await removePostings(db, seqs, tally);
    const again = await postingsFor(db, posted, await originalsOf(db, posted), derived);
    await addPostings(db, again, tally);
    added.push(...again);
  }
  return added;
}

function linksOf(linked: readonly Entry[], originalOf: Originals): { itemId: string; seq: number }[] {
  const links = [];
  for (const entry of linked)
    for (const itemId of itemsOf(entry, originalOf(entry))) links.push({ itemId, seq: entry.seq });
  return links;
}

/** Notes which items these entries name, so that an item's entries can be found. */
export function linkItems(db: Db, linked: readonly Entry[], originalOf: Originals): Promise<void> {
  return insertEntryItems(db, linksOf(linked, originalOf));
}

export async function unlinkItems(db: Db, linked: readonly Entry[], originalOf: Originals): Promise<void> {
  const links = linksOf(linked, originalOf);
  if (links.length > 0)
    await db.run(
      sql`delete from entryItems where (itemId, seq) in (select value->>'itemId', value->>'seq' from ${each(links)})`,
    );
}
