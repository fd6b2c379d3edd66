import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import { stage, type Progress } from '@/books/bytes';
import { FIRST_DAY } from '@/books/calendar/day';
import { isRefund, type Entry } from '@/books/entries/entry';
import { ValidationError } from '@/books/errors';
import { Tally } from '@/books/figures/totals';
import type { EntryPosting } from '@/books/postings/posting';
import { inParts, inSteps } from '@/books/steps';
import { stockChangesOf, type StockChange } from '@/books/stock/changes';
import { pausing } from '@/platform/pausing';
import type { Db } from '../database/book';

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
import {
  addPostings,
  linkItems,
  preparePostings,
  postingsFor,
  removePostings,
  unlinkItems,
} from './postings';
import { reachBack, StockRefold, type Refolds } from './stock';
import { askAboutStock, checkEquipmentDates } from './stockQuestions';
import { storeTally } from './tally';
import { inWindows } from './windows';

// All that is worked out from the records: postings, stock movements, running totals and the search index.

interface EntryChanges {
  /** As they were, and as they are. A refund is among both if only its original has changed. */
  before: Entry[];
  after: Entry[];
  originalBefore: Originals;
  originalAfter: Originals;
}

async function entryChanges({ db, changes: { entries: changed } }: Writer): Promise<EntryChanges> {
  const [before, after, edited]: [Entry[], Entry[], string[]] = [[], [], []];
  await inSteps([...changed.values()], pausing(), (change) => {
    if (change.before) before.push(change.before);
    if (change.after) after.push(change.after);
    if (change.before && change.after) edited.push(change.id);
  });
  for (const refund of await refundsOf(db, edited))
    if (!changed.has(refund.id)) for (const side of [before, after]) side.push(refund);
  const originalAfter = await originalsOf(db, before.concat(after));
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
    for (const { kind, itemId, seq } of changes) {
      if (seq < (refolds.get(itemId) ?? Infinity)) refolds.set(itemId, seq);
      if (kind === 'purchase' && seq < (purchases.get(itemId) ?? Infinity)) purchases.set(itemId, seq);
    }
  };
  const [old, pause] = [new Map<number, StockChange[]>(), pausing()];
  await inSteps(before, pause, (entry) => old.set(entry.seq, stockChangesOf(entry, originalBefore(entry))));
  await inSteps(after, pause, (entry) => {
    const was = old.get(entry.seq);
    const is = stockChangesOf(entry, originalAfter(entry));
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

/** A first purchase can stand in for an opening cost, so purchases are posted before any stock is folded. */
const isPurchase = ({ kind }: Entry): boolean => kind === 'purchase';

const withoutPurchases = (some: readonly Entry[]): Entry[] => some.filter((entry) => !isPurchase(entry));

const POSTED_AT_ONCE = 500;

/** What one action, or a rebuild, has worked out so far. */
class Derivation {
  readonly tally = new Tally();
  readonly touched = new Touched();

  constructor(private readonly db: Db) {}

  private store(added: readonly EntryPosting[]): Promise<void> {
    this.touched.add(added);
    return addPostings(this.db, added, this.tally);
  }

  async post(some: readonly Entry[], originalOf: Originals): Promise<void> {
    await this.store(await postingsFor(this.db, some, originalOf));
    await linkItems(this.db, some, originalOf);
  }

  async unpost(some: readonly Entry[], originalOf: Originals): Promise<void> {
    this.touched.add(
      await removePostings(
        this.db,
        some.map(({ seq }) => seq),
        this.tally,
      ),
    );
    await unlinkItems(this.db, some, originalOf);
  }

  inParts(
    all: readonly Entry[],
    onProgress: Progress,
    work: (part: Entry[]) => Promise<void>,
  ): Promise<void> {
    return inWindows(this.db, this.tally, [1, all.length], onProgress, (first, last) =>
      work(all.slice(first - 1, last)),
    );
  }

  /** Posts and folds the entries at the end of the book in one pass, so that each day's totals are written once. */
  async append(
    places: [number, number],
    entriesIn: (first: number, last: number) => Promise<Entry[]> | Entry[],
    stock: StockRefold,
    onProgress: Progress,
  ): Promise<void> {
    await inWindows(this.db, this.tally, places, onProgress, async (first, last) => {
      const some = await entriesIn(first, last);
      const originalOf = await originalsOf(this.db, some);
      // A read waits for every write, so these come first. Each write then runs while the next is worked out.
      const foldTo = await stock.load(some, originalOf, last);
      const postingsOf = await preparePostings(this.db, some, originalOf);
      for (const part of inParts(some, POSTED_AT_ONCE)) {
        await this.store(postingsOf(withoutPurchases(part)));
        await foldTo(part.at(-1)?.seq ?? last);
      }
      await linkItems(this.db, withoutPurchases(some), originalOf);
    });
    await stock.finish();
  }
}

const IGNORED: Progress = () => undefined;

/** Brings all that is derived up to date with one action. Gives what it added to the totals. */
export async function derive(writer: Writer, onProgress = IGNORED): Promise<Tally> {
  const { db, changes, firstNewSeq, lastSeq } = writer;
  const work = new Derivation(db);
  const { tally, touched } = work;
  const changed = await entryChanges(writer);
  const { before, after, originalBefore, originalAfter } = changed;
  const both = before.concat(after);

  await storeOpenings(db, changes.accounts, tally, touched);
  const early = after.filter((entry) => entry.seq < firstNewSeq || isPurchase(entry));
  // Each stage has a share of the progress by how many entries it may go through.
  const whole = before.length + early.length + lastSeq;
  const [unposted, posted, refolded] = [
    before.length / whole,
    (before.length + early.length) / whole,
    1 - (lastSeq - firstNewSeq + 1) / whole,
  ];
  await work.inParts(before, stage(onProgress, 0, unposted), (part) => work.unpost(part, originalBefore));
  await work.inParts(early, stage(onProgress, unposted, posted), (part) => work.post(part, originalAfter));
  const stock = new StockRefold(db, await refoldsFor(db, changed, changes.items), tally);
  await stock.upTo(firstNewSeq - 1, stage(onProgress, posted, refolded));
  const added: Entry[] = [];
  for (const entry of after) if (entry.seq >= firstNewSeq) added[entry.seq - firstNewSeq] = entry;
  await work.append(
    [firstNewSeq, lastSeq],
    (first, last) => added.slice(first - firstNewSeq, last - firstNewSeq + 1).filter(Boolean),
    stock,
    stage(onProgress, refolded, 1),
  );

  await inSteps(both, pausing(), (entry) => touched.addEntry(entry));
  for (const id of changes.orders.keys()) touched.orders.add(id);
  for (const id of changes.repeats.keys()) touched.repeats.add(id);
  await updateDerivedParts(db, touched, lastSeq, tally, writer);

  const notedDays = new Set(both.filter(({ note }) => note !== '').map(({ date }) => date));
  if (notedDays.size > 0) await storeNotes(db, isOneOf(sql`date`, notedDays));
  await checkEquipmentDates(db, both);
  await askAboutStock(writer, stock);
  await storeTally(db, tally);
  await updateDues(db, touched);
  return tally;
}

/** The share of a rebuild that goes to the purchases. */
const PURCHASES = 0.1;

/** Works out all that is derived again, from the records alone. */
export async function rebuild(db: Db, lastSeq: number, onProgress = IGNORED): Promise<Tally> {
  const work = new Derivation(db);
  const { tally, touched } = work;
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

  await inWindows(db, tally, [1, lastSeq], stage(onProgress, 0, PURCHASES), async (first, last) => {
    const purchases = await entriesWhere(
      db,
      and(between(entries.seq, first, last), eq(entries.kind, 'purchase')),
    );
    await work.post(purchases, () => undefined);
  });
  onProgress(PURCHASES);
  const everyItem: Refolds = new Map(
    (await db.select({ id: items.id }).from(items)).map(({ id }) => [id, 1]),
  );
  const stock = new StockRefold(db, everyItem, tally);
  await stock.upTo(0, IGNORED);
  await work.append(
    [1, lastSeq],
    (first, last) => entriesWhere(db, between(entries.seq, first, last)),
    stock,
    stage(onProgress, PURCHASES, 1),
  );
  await updateDerivedParts(db, touched, lastSeq, tally);
  await storeTally(db, tally);
  await updateDues(db, touched);
  return tally;
}
