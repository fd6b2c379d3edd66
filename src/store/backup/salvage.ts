import { sql, type SQL } from 'drizzle-orm';
import type { Progress } from '@/books/bytes';
import { FORMAT } from '@/books/records/currentFormat';
import { TABLE_NAMES, type RecordOf, type RecordState, type TableName } from '@/books/records/tables';
import { inspectBackup, type Inspected } from '@/files/backup/inspect';
import { builtInAccounts } from '../commands/setUp';
import { IN_MEMORY, openBook, type Book } from '../database/book';
import { seqWindows } from '../database/paging';
import { perform } from '../database/perform';
import { STORAGE } from '../database/tables';
import { openCopy } from './copies';
import { listCopies } from './copyList';
import { putBackWhatFits } from './putBack';
import { restoreSmallRecords } from './restore';

/** So many rows are asked for at once. A range that cannot be read is halved until single rows are left out. */
const WINDOW = 512;
/** How far to look in a table that cannot say where it ends. */
const UNKNOWN_END = 20_000;

/** A garbled page can give any number for a table's end. */
const MAX_ROWID = 5_000_000;

async function readableRecords(
  book: Book,
  name: TableName,
  onProgress: Progress,
): Promise<RecordOf<TableName>[]> {
  const { table, fromRow } = STORAGE[name];
  const number = (query: SQL): Promise<number> =>
    book.read(async (db) => (await db.values<[number | null]>(query))[0]?.[0] ?? 0);
  async function between(first: number, last: number): Promise<unknown[]> {
    try {
      const rows = await book.read((db) =>
        db
          .select()
          .from(table)
          .where(sql`rowid between ${first} and ${last}`),
      );
      return fromRow ? (rows as never[]).map(fromRow) : rows;
    } catch {
      const middle = Math.floor((first + last) / 2);
      return first === last ? [] : [...(await between(first, middle)), ...(await between(middle + 1, last))];
    }
  }
  const end = await number(sql`select max(rowid) from ${table}`)
    .catch(() => (name === 'entries' ? number(sql`select lastSeq from state`) : WINDOW * 4))
    .catch(() => UNKNOWN_END);
  const records: unknown[] = [];
  for (const [first, last] of seqWindows(1, Math.min(end, MAX_ROWID), WINDOW)) {
    records.push(...(await between(first, last)));
    onProgress(last / end);
  }
  return records as RecordOf<TableName>[];
}

/** The records that others refer to, from the newest copy that can be read. */
async function fromCopy(): Promise<Inspected | undefined> {
  for (const { name } of await listCopies()) {
    const file = await openCopy(name)
      .then((source) => inspectBackup(source))
      .catch(() => undefined);
    if (file) return file;
  }
  return undefined;
}

/** A book in memory with all that can be read of a damaged one. Close it after use. */
export async function salvage(damaged: Book, onProgress: Progress): Promise<Book> {
  const records: RecordState[] = [];
  for (const name of TABLE_NAMES)
    for (const record of await readableRecords(
      damaged,
      name,
      name === 'entries' ? onProgress : () => onProgress(0),
    ))
      records.push([name, record.id, record] as RecordState);

  const book = await openBook(IN_MEMORY);
  const file = await fromCopy();
  // An entry is worth keeping even if the page with its customer or item is gone, so those come from a copy first.
  await perform(book, async (writer) => {
    await writer.replaceAll();
    if (file)
      await restoreSmallRecords(writer, {
        ...file,
        plan: null,
        oldPlans: [],
        startupCosts: [],
        oldStartupCosts: [],
        forecasts: [],
        oldForecasts: [],
      });
    if (file?.format !== FORMAT)
      await writer.put(
        'accounts',
        builtInAccounts(0).filter(({ id }) => !file?.accounts.some((account) => account.id === id)),
      );
  });
  await putBackWhatFits(book, records);
  return book;
}
