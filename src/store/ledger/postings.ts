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
import { statement, type Param } from '../database/prepared';
import { accounts, entries, entryItems, items, postings, tags } from '../database/schema';
import { finder } from '../database/selected';
import { each, insertRows, isOneOf } from '../database/sql';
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

/** Every account that the postings of these entries may name. */
function accountsOf(some: readonly (Entry | undefined)[]): Set<string> {
  const ids = new Set<string>([BUILT_IN.writtenOff, BUILT_IN.letOff, BUILT_IN.owner]);
  for (const entry of some) {
    if (!entry) continue;
    if ('accountId' in entry && entry.accountId !== null) ids.add(entry.accountId);
    if ('payments' in entry) for (const { walletId } of entry.payments) ids.add(walletId);
    if (entry.kind === 'sale') ids.add(orderDeliveredBy(entry.id) ?? entry.accountId);
    if (entry.kind === 'transfer') ids.add(entry.toAccountId);
    if (entry.kind === 'dayTotal' && entry.shortfall?.cause === 'moved') ids.add(entry.shortfall.accountId);
    if (entry.kind === 'dispose' && entry.sale) ids.add(entry.sale.accountId);
  }
  return ids;
}

/** The postings of these entries. `derived` has the amounts that follow from other entries. */
export async function postingsFor(
  db: Db,
  posted: readonly Entry[],
  originalOf: Originals,
  derived?: ReadonlyMap<number, Thousandths>,
): Promise<EntryPosting[]> {
  const named = [...posted, ...posted.map(originalOf)];
  const [[kinds, types, itemKinds, tagKinds, forEquipment = '[]'] = []] = await kindsAndTypes<string[]>(
    db,
    accountsOf(named),
    named.flatMap((entry) => (entry?.kind === 'purchase' ? itemsOf(entry) : [])),
    posted.flatMap(({ tag }) => tag?.tagId ?? []),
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
  const all: EntryPosting[] = [];
  for (const entry of posted) {
    context.original = originalOf(entry);
    context.derived = derived?.get(entry.seq);
    all.push(...postingsOf(entry, context));
  }
  if (all.some(({ categoryId, kind }) => categoryId !== null && typeOf(categoryId) !== kind))
    throw new ValidationError('wrongCategory', 'categoryId');
  return all;
}

/** Stores the postings of entries, and adds them to the tally. */
export async function addPostings(
  db: Db,
  posted: readonly Entry[],
  originalOf: Originals,
  tally: Tally,
  derived?: ReadonlyMap<number, Thousandths>,
): Promise<EntryPosting[]> {
  if (posted.length === 0) return [];
  const added = await postingsFor(db, posted, originalOf, derived);
  for (const each of added) tally.addPosting(each, 1);
  await insertRows(db, postings, added);
  return added;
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
    added.push(...(await addPostings(db, posted, await originalsOf(db, posted), tally, derived)));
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
  return insertRows(db, entryItems, linksOf(linked, originalOf));
}

export async function unlinkItems(db: Db, linked: readonly Entry[], originalOf: Originals): Promise<void> {
  const links = linksOf(linked, originalOf);
  if (links.length > 0)
    await db.run(
      sql`delete from entryItems where (itemId, seq) in (select value->>'itemId', value->>'seq' from ${each(links)})`,
    );
}
