import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import type { Progress } from '@/books/bytes';
import { connect, type Connection, type OpenDatabase } from '@/platform/database';
import { LOCKING_MODE } from '@/platform/locking';
import { formatOf, migrate, MIGRATIONS, NEW_DATABASE, type Migration } from './migrations/migrate';
import { statementQueue, type StatementQueue } from './statementQueue';

export type Db = SqliteRemoteDatabase & Pick<StatementQueue, 'rows' | 'send'>;

export interface Book {
  readonly name: string;
  readonly file: OpenDatabase;
  /** The results of this book's live queries. */
  readonly cache: QueryClient;
  /** Gives the error, if the book can no longer be used: SQLite found the file damaged, or `fail` was called. */
  readonly failed: Promise<unknown>;
  fail(error: unknown): void;
  /** The revision up to which its change log goes. The undo log keeps the later actions for it. */
  logged: number;
  /** Asked when an action finds the storage full. If it gives true, the action runs again. */
  makeRoom(): Promise<boolean>;
  /** Tells the listener of every action, once the screens show it. Gives the function that stops that. */
  subscribe(listener: () => void): () => void;
  /** Runs a query in its turn, so that it never sees half of an action. */
  read<Result>(query: (db: Db) => Promise<Result>): Promise<Result>;
  /**
   * One SQL transaction, after which the live queries refresh. Actions use it through `perform`.
   * Work that writes much calls `noteBulk`, and the log is then emptied after it.
   */
  transact<Result>(work: (db: Db, noteBulk: () => void) => Promise<Result>): Promise<Result>;
  /**
   * Work that puts another database behind the connection, whole or not at all, after which the live queries refresh.
   * Gives false if the work failed and the book is as it was.
   */
  replace(work: (db: Db, connection: Connection) => Promise<void>): Promise<boolean>;
  close(): Promise<void>;
}

// By default a new result reaches its screen on a timer, which leaves the old figure on show for a frame.
notifyManager.setScheduler(queueMicrotask);

const SETTINGS = `PRAGMA locking_mode = ${LOCKING_MODE}; PRAGMA synchronous = FULL; 
  PRAGMA temp_store = MEMORY; PRAGMA cache_size = -8000; PRAGMA journal_size_limit = 4194304`;
const FOREIGN_KEYS = 'PRAGMA foreign_keys = ON';

export async function inTransaction<Result>(
  connection: Connection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one that says why.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** A bulk write leaves a log as large as the book, which each start would read and the next action copy again. */
export function emptyLog(db: Db): Promise<unknown> {
  return db.rows('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** The database can be read, but is not the book that it should be. */
export class DamagedBook extends Error {}

function says(error: unknown, words: RegExp): boolean {
  return error instanceof Error && words.test(`${error.message} ${String(error.cause)}`);
}

export function isDamage(error: unknown): boolean {
  return error instanceof DamagedBook || says(error, /malformed|not a database/i);
}

/** A full storage that is met while growing the log's index, or while syncing, is an I/O error to SQLite. */
const mayBeFull = (error: unknown): boolean => says(error, /disk is full|disk I\/O error|quota/i);

/** The name of a book that has no file. */
export const IN_MEMORY = ':memory:';

interface Opening {
  /** Given the book as an older version left it. */
  beforeMigration?: (book: Book) => Promise<void>;
  /** Told how far a migration has come. */
  onProgress?: Progress;
  migrations?: readonly Migration[];
}

export async function openBook(
  name: string,
  { beforeMigration, onProgress = () => undefined, migrations = MIGRATIONS }: Opening = {},
): Promise<Book> {
  const connection = await connect(name === IN_MEMORY ? name : `${name}.db`);
  const book = bookOn(name, connection);
  try {
    await connection.exec(SETTINGS);
    const format = await book.read((db) => formatOf(db, migrations.length + 1));
    if (format === 0) {
      await connection.exec('PRAGMA journal_mode = WAL');
      await inTransaction(connection, () => connection.exec(NEW_DATABASE));
    } else if (format <= migrations.length) {
      await beforeMigration?.(book);
      await connection.exec('PRAGMA foreign_keys = OFF');
      await book.transact((db, noteBulk) => {
        noteBulk();
        return migrate(db, format, migrations, onProgress);
      });
    }
    await connection.exec(FOREIGN_KEYS);
    return book;
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }
}

/** An action does not wait for a minor query, which is read once the action's result is on show. */
const isMinor = (query: Query): boolean => query.meta?.minor === true;
const MINOR_DELAY_MS = 150;

export function dbOn(
  rows: Db['rows'],
  send: Db['send'] = async (source, values) => void (await rows(source, values)),
): Db {
  const records = drizzle(async (source, values, method) => {
    const found = await rows(source, values);
    return { rows: method === 'get' ? (found[0] as unknown[]) : found };
  });
  return Object.assign(records, { rows, send });
}

function bookOn(name: string, connection: Connection): Book {
  const queue = pLimit(1);
  let minorTimer: ReturnType<typeof setTimeout> | undefined;
  let fail: Book['fail'] = () => undefined;
  const failed = new Promise((resolve) => (fail = resolve));
  const listeners = new Set<() => void>();
  const { rows, send, settle } = statementQueue((source, values) =>
    connection.rows(source, values).catch((error: unknown) => {
      if (isDamage(error)) fail(error);
      throw error;
    }),
  );
  const db = dbOn(rows, send);
  const cache = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false } },
  });

  async function showChange(): Promise<void> {
    // What no screen is showing is forgotten, so that no screen opens on an old figure.
    cache.removeQueries({
      predicate: (query) => query.getObserversCount() === 0 && query.meta?.tab !== true,
    });
    await cache.invalidateQueries({ predicate: (query) => !isMinor(query) });
    clearTimeout(minorTimer);
    minorTimer = setTimeout(() => void cache.invalidateQueries({ predicate: isMinor }), MINOR_DELAY_MS);
    for (const listener of listeners) listener();
  }

  const book: Book = {
    name,
    file: { fileName: connection.fileName, inTurn: (work) => queue(() => work(connection)) },
    cache,
    failed,
    fail,
    logged: Infinity,
    makeRoom: async () => false,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    read: (query) => queue(() => query(db)),
    async transact(work) {
      const result = await queue(async () => {
        let bulk = false;
        const attempt = (): ReturnType<typeof work> =>
          inTransaction(connection, () => work(db, () => (bulk = true)).finally(settle));
        const done = await attempt().catch(async (error: unknown) => {
          if (mayBeFull(error) && (await book.makeRoom())) return attempt();
          throw error;
        });
        // The work is saved, whatever becomes of this.
        if (bulk) await emptyLog(db).catch(() => undefined);
        return done;
      });
      await showChange();
      return result;
    },
    async replace(work) {
      const replaced = await queue(async () => {
        const done = await work(db, connection).then(
          () => true,
          () => false,
        );
        // The file may have been opened anew, or have been left closed.
        await connection.exec(`${SETTINGS}; ${FOREIGN_KEYS}`).catch((error: unknown) => {
          fail(error);
          throw error;
        });
        await emptyLog(db).catch(() => undefined);
        return done;
      });
      if (replaced) await showChange();
      return replaced;
    },
    close() {
      clearTimeout(minorTimer);
      cache.clear();
      return queue(() => connection.close());
    },
  };
  return book;
}
