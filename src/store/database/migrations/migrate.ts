import { stage, type Progress } from '@/books/bytes';
import { ValidationError } from '@/books/errors';
import { FORMAT } from '@/books/records/currentFormat';
import type { Db } from '../book';
import format2 from './format2.generated.json';

/** Takes the records of a database from one format to the next. All that is derived is rebuilt afterwards. */
export type Migration = (db: Db, onProgress: Progress) => Promise<void>;

/** The first takes format 1 to format 2. A released one never changes. Each is loaded only when it is needed. */
export const MIGRATIONS: readonly Migration[] = [
  async (db, onProgress) => (await import('./toFormat2')).toFormat2(db, onProgress),
];

/** 0 for a new file. One from a newer version is refused before anything is written to it. */
export async function formatOf(db: Db, newest: number = FORMAT): Promise<number> {
  const format = Number((await db.rows('PRAGMA user_version'))[0]?.[0]);
  if (format > newest) throw new ValidationError('newerDatabase');
  return format;
}

/** What makes a new database. */
export const NEW_DATABASE = [
  ...format2,
  'INSERT INTO state (id, lastSeq, revision, turnover) VALUES (1, 0, 0, 0)',
  `PRAGMA user_version = ${FORMAT}`,
].join(';');

/** The share of the time that goes to the migrations, before the rebuild. */
const MIGRATING = 0.4;

/** Call it in a transaction, with foreign keys off so that a table which others refer to can be replaced. */
export async function migrate(
  db: Db,
  from: number,
  migrations: readonly Migration[],
  onProgress: Progress,
): Promise<void> {
  const due = migrations.slice(from - 1);
  for (const [place, migration] of due.entries())
    await migration(
      db,
      stage(onProgress, (MIGRATING * place) / due.length, (MIGRATING * (place + 1)) / due.length),
    );
  const { rebuild } = await import('@/store/ledger/derive');
  const [[lastSeq] = []] = await db.rows('select lastSeq from state');
  const { turnover } = await rebuild(db, Number(lastSeq), stage(onProgress, MIGRATING, 1));
  await db.rows('update state set turnover = ?, revision = revision + 1, base = revision + 1', [turnover]);
  const [broken] = await db.rows('PRAGMA foreign_key_check');
  if (broken) throw new Error(`The migration left a broken link in ${String(broken[0])}`);
  await db.rows(`PRAGMA user_version = ${migrations.length + 1}`);
}
