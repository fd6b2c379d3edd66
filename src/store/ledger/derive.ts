import { between, sql, type SQL } from 'drizzle-orm';
import type { Progress } from '@/books/bytes';
import { FIRST_DAY } from '@/books/calendar/day';
import { isRefund, type Entry } from '@/books/entries/entry';
import { ValidationError } from '@/books/errors';
import { Tally } from '@/books/figures/totals';
import { inParts, inSteps } from '@/books/steps';
import { stockChangesOf, type StockChange } from '@/books/stock/changes';
import { pausing } from '@/platform/pausing';
import { yieldToUi } from '@/platform/yieldToUi';
import type { Db } from '../database/book';
import { seqWindows, WINDOW } from '../database/paging';
import {
  balances,
  dayNotes,
  dues,
  dueTotals,
  entries,
  entryItems,
  items,
  movements,
  orders,
  postings,
  repeats,
  stockLevels,
  totals,
  unpaidRepeats,
} from '../database/schema';
import { insertRows, isOneOf } from '../database/sql';
import type { Changes } from '../database/tables';
import type { Writer } from '../database/writer';
import { entriesWhere, originalsOf, refundsOf, type Originals } from '../queries/entries';
import { Touched, updateDerivedParts } from './derivedParts';
import { updateDues } from './dues';
import { addPostings, linkItems, removePostings, unlinkItems } from './postings';
import { reachBack, refoldStock, type Refolds } from './stock';
import { askAboutStock, checkEquipmentDates } from './stockQuestions';
import { storeTally } from './tally';

// All that is worked out from the records: postings, stock movements, running totals and the search index.

interface EntryChanges {
  /** As they were, and as they are. A refund is among both if only its original has changed. */
  before: Entry[];
  after: Entry[];
  originalBefore: Originals;
  originalAfter: Originals;
}

async function entryChanges({ db, changes: { entries: changed } }: Writer): Promise<EntryChanges> {
  const all = [...changed.values()];
  const edited = all.filter(({ before, after }) => before && after).map(({ id }) => id);
  const following = (await refundsOf(db, edited)).filter(({ id }) => !changed.has(id));
  const [before, after] = (['before', 'after'] as const).map((side) =>
    all
      .map((change) => change[side])
      .filter((entry) => entry !== null)
      .concat(following),
  ) as [Entry[], Entry[]];
  const originalAfter = await originalsOf(db, [...before, ...after]);
  const originalBefore: Originals = (entry) =>
    (isRefund(entry) && changed.get(entry.originalId)?.before) || originalAfter(entry);
  return { before, after, originalBefore, originalAfter };
}

/** The items whose stock an action changed, each with the first place in entry order that it touched. */
async function refoldsFor(
  db: Db,
  { before, after, originalBefore, originalAfter }: EntryChanges,
  changedItems: Changes['items'],
): Promise<Refolds> {
  const [refolds, purchases]: [Refolds, Refolds] = [new Map(), new Map()];
  const touch = (changes: readonly StockChange[]): void => {
    for (const { kind, itemId, seq } of changes)
      for (const places of kind === 'purchase' ? [refolds, purchases] : [refolds])
        places.set(itemId, Math.min(seq, places.get(itemId) ?? seq));
  };
  const [old, pause] = [new Map<number, StockChange[]>(), pausing()];
  await inSteps(before, pause, (entry) => old.set(entry.seq, stockChangesOf(entry, originalBefore(entry))));
  await inSteps(after, pause, (entry) => {
    const [was, is] = [old.get(entry.seq), stockChangesOf(entry, originalAfter(entry))];
    if (was && JSON.stringify(was) === JSON.stringify(is)) old.delete(entry.seq);
    else touch(is);
  });
  await inSteps([...old.values()], pause, touch);
  for (const { id, before: was, after: is } of changedItems.values()) {
    // A new item has no entries but those of this action; Infinity only gives it a stock level.
    if (!was) refolds.set(id, refolds.get(id) ?? Infinity);
    else if (was.kind !== is?.kind || was.unitCost !== is.unitCost) refolds.set(id, 1);
  }
  await reachBack(db, refolds, purchases);
  return refolds;
}

async function storeOpenings(
  db: Db,
  changes: Changes['accounts'],
  tally: Tally,
  touched: Touched,
): Promise<void> {
  const rows = [...changes.values()].flatMap(({ id, before, after }) => {
    if (before && after && before.kind !== after.kind) throw new ValidationError('invalid', 'kind');
    const [was, is] = [before?.opening ?? 0, after?.opening ?? 0];
    tally.turnover += Math.abs(is) - Math.abs(was);
    if (after && is !== was) touched.account(id, { seq: 0, date: FIRST_DAY });
    if (after?.kind === 'wallet' && is !== was) touched.wallets.add(id, { seq: 0, date: FIRST_DAY });
    return after ? [{ accountId: id, kind: after.kind, balance: is - was }] : [];
  });
  await insertRows(db, balances, rows, 'on conflict do update set balance = balance + excluded.balance');
  const gone = [...changes.values()].flatMap(({ id, after }) => (after ? [] : id));
  for (const id of gone) touched.goneAccounts.add(id);
  if (gone.length > 0) await db.delete(balances).where(isOneOf(balances.accountId, gone));
}

async function storeNotes(db: Db, days: SQL): Promise<void> {
  await db.delete(dayNotes).where(days);
  await db.run(sql`insert into dayNotes (date, search)
    select date, group_concat(distinct search) from entries where ${days} and search <> '' group by date`);
}

/** Brings all that is derived up to date with one action. Gives what it added to the totals. */
export async function derive(writer: Writer, onProgress?: Progress): Promise<Tally> {
  const { db, changes, lastSeq } = writer;
  const [tally, touched] = [new Tally(), new Touched()];
  const changed = await entryChanges(writer);
  const { before, after, originalBefore, originalAfter } = changed;

  await storeOpenings(db, changes.accounts, tally, touched);
  for (const part of inParts(before, WINDOW)) {
    touched.add(
      await removePostings(
        db,
        part.map(({ seq }) => seq),
        tally,
      ),
    );
    await unlinkItems(db, part, originalBefore);
    if (before.length > WINDOW) await storeTally(db, tally);
  }
  for (const part of inParts(after, WINDOW)) {
    touched.add(await addPostings(db, part, originalAfter, tally));
    await linkItems(db, part, originalAfter);
    if (after.length > WINDOW) await storeTally(db, tally);
  }
  touched.addEntries([...before, ...after]);
  for (const id of changes.orders.keys()) touched.orders.add(id);
  for (const id of changes.repeats.keys()) touched.repeats.add(id);
  await updateDerivedParts(db, touched, lastSeq, tally, writer);

  const notedDays = new Set([...before, ...after].filter(({ note }) => note !== '').map(({ date }) => date));
  if (notedDays.size > 0) await storeNotes(db, isOneOf(sql`date`, notedDays));
  const refolded = await refoldStock(
    db,
    await refoldsFor(db, changed, changes.items),
    lastSeq,
    tally,
    onProgress,
  );
  await checkEquipmentDates(db, [...before, ...after]);
  await askAboutStock(writer, refolded);
  await storeTally(db, tally);
  await updateDues(db, touched);
  return tally;
}

/** The share of a rebuild that goes to the postings. */
const POSTING = 0.5;

/** Works out all that is derived again, from the records alone. */
export async function rebuild(db: Db, lastSeq: number, onProgress?: Progress): Promise<Tally> {
  const [tally, touched] = [new Tally(), new Touched()];
  for (const table of [
    totals,
    balances,
    postings,
    entryItems,
    movements,
    stockLevels,
    dues,
    dueTotals,
    unpaidRepeats,
  ])
    await db.delete(table);
  for (const { id } of await db.select({ id: orders.id }).from(orders)) touched.orders.add(id);
  for (const { id } of await db.select({ id: repeats.id }).from(repeats)) touched.repeats.add(id);
  await db.run(sql`insert into balances (accountId, kind, balance) select id, kind, opening from accounts`);
  await storeNotes(db, sql`true`);
  const [[opened = 0] = []] = await db.values<[number]>(sql`select total(abs(opening)) from accounts`);
  tally.turnover = opened;

  for (const [first, last] of seqWindows(1, lastSeq)) {
    const posted = await entriesWhere(db, between(entries.seq, first, last));
    const originalOf = await originalsOf(db, posted);
    touched.add(await addPostings(db, posted, originalOf, tally));
    await linkItems(db, posted, originalOf);
    await storeTally(db, tally);
    onProgress?.((POSTING * last) / lastSeq);
    await yieldToUi();
  }
  await updateDerivedParts(db, touched, lastSeq, tally);

  const everyItem: Refolds = new Map(
    (await db.select({ id: items.id }).from(items)).map(({ id }) => [id, 1]),
  );
  await refoldStock(db, everyItem, lastSeq, tally, (done) => onProgress?.(POSTING + (1 - POSTING) * done));
  await storeTally(db, tally);
  await updateDues(db, touched);
  return tally;
}
