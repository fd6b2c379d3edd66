import { asc, between, sql } from 'drizzle-orm';
import type { Progress } from '@/books/bytes';
import { groupBy } from '@/books/collections';
import { transactionTotal } from '@/books/entries/amounts';
import { entrySchema, type Entry, type NewEntry, type Transaction } from '@/books/entries/entry';
import { check } from '@/books/records/fields';
import { yieldToUi } from '@/platform/yieldToUi';
import { rowConverter } from '../commands/flatRows';
import { builtInAccounts } from '../commands/setUp';
import type { Db } from '../database/book';
import { seqWindows } from '../database/paging';
import type { Writer } from '../database/writer';
import { Format1DayTotals } from './dayTotals';
import { detachLateLines, evenClosings, findPurposes } from './prepare';
import { FORMAT1_WORK, withWorkTables } from './tables';

const { entries: rows, stockEvents: events } = FORMAT1_WORK;
type Row = typeof rows.$inferSelect;
type Converted = [entry: NewEntry, deletedBy: number | null];

/** Drizzle fills in these wide rows slowly, so fewer are read at once than elsewhere. */
const WINDOW = 500;

const REFUNDED = sql`select refundOf from format1Rows where refundOf is not null`;
const IS_DAY_TOTAL = sql`origin = 'dayTotal' and type = 'sale' and itemId is null and id not in (${REFUNDED})`;

/** Equipment that was sold was a stock event and a row.  */
function fromEvent(event: typeof events.$inferSelect, sales: Map<string, Row>): Converted {
  if (event.kind !== 'dispose') return [event as NewEntry, event.deletedBy];
  const row = sales.get(event.groupId ?? '');
  const sale = row && { amount: row.amount, accountId: row.accountId, categoryId: row.categoryId ?? '' };
  return [{ ...event, kind: 'dispose', id: row?.id ?? event.id, sale }, event.deletedBy];
}

async function disposalSales(db: Db): Promise<Map<string, Row>> {
  const found = await db
    .select()
    .from(rows)
    .where(
      sql`origin = 'disposal' and exists (select 1 from format1Events gone
      where gone.groupId = format1Rows.id and gone.date = format1Rows.date and gone.deletedBy is format1Rows.deletedBy)`,
    );
  return new Map(found.map((row) => [row.id, row]));
}

/** The groups whose first row lies in a window of entry order, each whole. */
async function groupsIn(db: Db, first: number, last: number): Promise<Row[][]> {
  const window = between(rows.seq, first, last);
  const found = await db
    .select()
    .from(rows)
    .where(
      sql`seq in (select seq from ${rows} where ${window} union select seq from ${rows} where groupId in (select groupId from ${rows} where ${window}))`,
    )
    .orderBy(asc(rows.seq));
  const groups = groupBy(found, ({ groupId, seq, deletedBy }) =>
    groupId === null ? seq : `${deletedBy} ${groupId}`,
  );
  return [...groups.values()].filter(([head]) => head && head.seq >= first);
}

async function convertAll(writer: Writer, onProgress: Progress): Promise<Map<number, Entry[]>> {
  const { db } = writer;
  await detachLateLines(db);
  await findPurposes(db);
  const closings = await evenClosings(db);
  const sales = await disposalSales(db);
  const totals = await db.select().from(rows).where(IS_DAY_TOTAL).orderBy(asc(rows.seq));
  const dayTotals = new Format1DayTotals(totals);
  const takenElsewhere = new Set([...sales.keys(), ...totals.map(({ id }) => id)]);
  const converter = await rowConverter(writer, (await db.values<[string]>(REFUNDED)).flat());
  const deleted: [Entry, number][] = [];

  function fromGroup(group: Row[]): Converted[] {
    const deletedBy = group[0]?.deletedBy ?? null;
    return converter.convert(group.filter(({ id }) => !takenElsewhere.has(id))).map((entry) => {
      if (entry.kind === 'transfer' && closings.has(entry.id))
        entry.closing = { categoryId: converter.gainCategoryId() };
      if (entry.kind === 'sale')
        entry.outsideTotals = dayTotals.addSale(
          entry as Transaction,
          deletedBy === null ? transactionTotal(entry as Transaction) : 0,
        );
      return [entry, deletedBy];
    });
  }

  async function store(converted: readonly Converted[]): Promise<void> {
    await writer.put(
      'entries',
      converted.flatMap(([entry, deletedBy]) => (deletedBy === null ? [entry] : [])),
    );
    for (const [entry, deletedBy] of converted)
      if (deletedBy !== null) deleted.push([check(entrySchema, entry), deletedBy]);
  }

  const [[lastSeq = 0] = []] = await db.values<[number]>(
    sql`select max(coalesce((select max(seq) from ${rows}), 0), coalesce((select max(seq) from ${events}), 0))`,
  );
  for (const [first, last] of seqWindows(1, lastSeq, WINDOW)) {
    const happened = await db
      .select()
      .from(events)
      .where(between(events.seq, first, last));
    await store([
      ...(await groupsIn(db, first, last)).flatMap(fromGroup),
      ...happened.map((event) => fromEvent(event, sales)),
    ]);
    onProgress(last / lastSeq);
    await yieldToUi();
  }
  await store(dayTotals.entries());
  await converter.finish();
  // That a group has ended now follows from its closing payout.
  await db.run(sql`update accounts set archived = false where kind = 'savings' and archived
    and id in (select details->>'accountId' from entries where kind = 'transfer' and details->>'closing' is not null)`);
  await writer.put(
    'accounts',
    builtInAccounts(0).filter(({ kind }) => kind === 'letOff'),
  );
  return new Map(
    [...groupBy(deleted, ([, actionId]) => actionId)].map(([actionId, own]) => [
      actionId,
      own.map(([entry]) => entry),
    ]),
  );
}

/**
 * Turns format 1's rows and stock events, which `load` puts in the work tables, into the book's entries. Its other
 * records must be there already. Gives the entries that belong in Recently deleted, by the action that deleted them.
 */
export function upgradeFormat1(
  writer: Writer,
  onProgress: Progress,
  load: () => Promise<void>,
): Promise<Map<number, Entry[]>> {
  return withWorkTables(writer.db, async () => {
    await load();
    return convertAll(writer, onProgress);
  });
}
