import { DamagedBook, type Book } from '../database/book';

/** A book of up to so many pages, about 8,000 entries, is checked in less time than a screen takes to draw. */
const SMALL = 1500;

export async function isSmall(book: Book): Promise<boolean> {
  return Number((await book.read((db) => db.rows('PRAGMA page_count')))[0]?.[0]) <= SMALL;
}

/** SQLite notices a garbled page only if it makes no sense where it is read, so this reads them all, a table at a time. */
export async function checkIntegrity(
  book: Pick<Book, 'read' | 'fail'>,
  pause?: () => Promise<void>,
): Promise<void> {
  const tables = await book.read((db) => db.rows("select name from sqlite_schema where type = 'table'"));
  const checks = [
    // This one takes in the list of free pages.
    'PRAGMA integrity_check(sqlite_schema)',
    ...tables.map(([name]) => `PRAGMA integrity_check("${String(name)}")`),
    "select iif(exists (select 1 from entries where not json_valid(details)), 'An entry is garbled', 'ok')",
  ];
  for (const check of checks) {
    await pause?.();
    const [[verdict] = []] = await book.read((db) => db.rows(check));
    if (verdict === 'ok') continue;
    const damage = new DamagedBook(String(verdict));
    book.fail(damage);
    throw damage;
  }
}
