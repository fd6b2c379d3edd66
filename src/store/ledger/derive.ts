import { between, sql, type SQL } from 'drizzle-orm';
import type { Progress } from '@/books/bytes';
import { ValidationError } from '@/books/errors';
import { Tally } from '@/books/figures/totals';
import type { AccountKind } from '@/books/records/kinds';
import { entrySteps, eventSteps, type StockChange } from '@/books/stock/changes';
import { yieldToUi } from '@/platform/yieldToUi';
import type { Db } from '../database/book';
import { seqWindows } from '../database/paging';
import {
  accounts,
  balances,
  dayNotes,
  entries,
  items,
  movements,
  stockLevels,
  totals,
} from '../database/schema';
import { insertRows, isOneOf } from '../database/sql';
import { sidesOf, type Changes } from '../database/tables';
import type { Writer } from '../database/writer';
import { refold, type Refolds } from './refold';
import { askAboutStock } from './stockQuestions';
import { storeTally } from './tally';

function kindsOf(known: readonly { id: string; kind: AccountKind }[]): (id: string) => AccountKind {
  const kinds = new Map(known.map(({ id, kind }) => [id, kind]));
  return (id) => {
    const kind = kinds.get(id);
    if (!kind) throw new ValidationError('brokenLink');
    return kind;
  };
}

/** The items whose stock an action changed, each with the first place in entry order that it touched. */
function refoldsFor(changes: Changes): Refolds {
  const refolds: Refolds = new Map();
  function compare(before: StockChange[], after: StockChange[]): void {
    if (before.length === after.length && JSON.stringify(before) === JSON.stringify(after)) return;
    for (const { itemId, seq } of [...before, ...after])
      refolds.set(itemId, Math.min(seq, refolds.get(itemId) ?? seq));
  }
  for (const { before, after } of changes.entries.values()) {
    compare(before ? entrySteps(before, null) : [], after ? entrySteps(after, null) : []);
  }
  for (const { before, after } of changes.stockEvents.values()) {
    compare(before ? eventSteps(before) : [], after ? eventSteps(after) : []);
  }
  for (const { id, before, after } of changes.items.values()) {
    // A new item has no records but those of this action; Infinity only gives it a shelf.
    if (!before) refolds.set(id, refolds.get(id) ?? Infinity);
    else if (before.kind !== after?.kind || before.unitCost !== after.unitCost) refolds.set(id, 1);
  }
  return refolds;
}

async function storeOpenings(db: Db, changes: Changes['accounts']): Promise<void> {
  const rows = [...changes.values()].flatMap(({ id, before, after }) => {
    if (before && after && before.kind !== after.kind) throw new ValidationError('invalid', 'kind');
    return after
      ? [{ accountId: id, kind: after.kind, balance: after.opening - (before?.opening ?? 0) }]
      : [];
  });
  await insertRows(db, balances, rows, 'on conflict do update set balance = balance + excluded.balance');
  const gone = [...changes.values()].flatMap(({ id, after }) => (after ? [] : id));
  if (gone.length > 0) await db.delete(balances).where(isOneOf(balances.accountId, gone));
}

async function storeNotes(db: Db, days: SQL): Promise<void> {
  await db.delete(dayNotes).where(days);
  await db.run(sql`insert into dayNotes (date, search)
    select date, group_concat(distinct search) from entries where ${days} and search <> '' group by date`);
}

/** Brings all that is derived up to date with one action. Gives the change in turnover. */
export async function derive(writer: Writer, onProgress?: Progress): Promise<number> {
  const { db, changes } = writer;
  const entrySides = [...changes.entries.values()].flatMap(sidesOf);
  const accountSides = [...changes.accounts.values()].flatMap(sidesOf);
  const accountIds = new Set(
    entrySides.flatMap(([entry]) => [entry.accountId, entry.toAccountId ?? entry.accountId]),
  );
  const kindOf = kindsOf([
    ...accountSides.map(([account]) => account),
    ...(await writer.find('accounts', [...accountIds])),
  ]);

  const tally = new Tally();
  let turnover = 0;
  for (const [account, sign] of accountSides) turnover += sign * Math.abs(account.opening);
  for (const [entry, sign] of entrySides) {
    tally.addEntry(entry, sign, kindOf);
    turnover += sign * entry.amount;
  }
  await storeOpenings(db, changes.accounts);
  const notedDays = new Set(entrySides.flatMap(([{ note, date }]) => (note === '' ? [] : date)));
  if (notedDays.size > 0) await storeNotes(db, isOneOf(sql`date`, notedDays));
  await askAboutStock(writer, await refold(db, refoldsFor(changes), writer.lastSeq, tally, onProgress));
  await storeTally(db, tally);
  return turnover;
}

/** Works out all that is derived again, from the records alone. Gives the turnover. */
export async function rebuild(db: Db, lastSeq: number, onProgress?: Progress): Promise<number> {
  for (const table of [totals, balances, movements, stockLevels]) await db.delete(table);
  await db.run(sql`insert into balances (accountId, kind, balance) select id, kind, opening from accounts`);
  await storeNotes(db, sql`true`);
  const known = await db
    .select({ id: accounts.id, kind: accounts.kind, opening: accounts.opening })
    .from(accounts);
  const kindOf = kindsOf(known);
  let turnover = known.reduce((total, { opening }) => total + Math.abs(opening), 0);

  const tally = new Tally();
  const { type, date, amount, accountId, toAccountId, categoryId, itemId, quantity, refundOf } = entries;
  const tallied = { type, date, amount, accountId, toAccountId, categoryId, itemId, quantity, refundOf };
  for (const [first, last] of seqWindows(1, lastSeq)) {
    for (const entry of await db
      .select(tallied)
      .from(entries)
      .where(between(entries.seq, first, last))) {
      tally.addEntry(entry, 1, kindOf);
      turnover += entry.amount;
    }
    await storeTally(db, tally);
    onProgress?.((0.4 * last) / lastSeq);
    await yieldToUi();
  }
  const everyItem: Refolds = new Map(
    (await db.select({ id: items.id }).from(items)).map(({ id }) => [id, 1]),
  );
  await refold(db, everyItem, lastSeq, tally, (done) => onProgress?.(0.4 + 0.6 * done));
  await storeTally(db, tally);
  return turnover;
}
