import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

export interface Connection {
  readonly fileName: string;
  /** Runs statements that take no values. */
  exec(source: string): Promise<void>;
  /** Runs one statement and gives its rows, each as a list of columns. */
  rows(source: string, values?: readonly unknown[]): Promise<unknown[][]>;
  /** expo-sqlite's own object, for copying a whole database. */
  database(): SQLiteDatabase;
  /** Opens the file anew after some work on it, with SQLite's default settings. If the work fails, it stays closed. */
  whileClosed(work: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

/** A database that is in use. */
export interface OpenDatabase {
  readonly fileName: string;
  /** Lends its connection while no statement or transaction is under way. */
  inTurn<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result>;
}

interface Place {
  directory?: string;
  /** Without this, expo-sqlite shares a connection that is already open on the file. */
  own?: boolean;
}

export function connect(fileName: string, { directory, own = false }: Place = {}): Promise<Connection> {
  return connectionTo(fileName, () => openDatabaseAsync(fileName, { useNewConnection: own }, directory));
}

/** Closes a connection after some work. */
export async function using<Result>(
  opening: Promise<Connection>,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const connection = await opening;
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}

const KEPT_STATEMENTS = 200;

/** The caller runs one statement at a time, so a prepared statement can be used again. */
export async function connectionTo(
  fileName: string,
  open: () => Promise<SQLiteDatabase>,
): Promise<Connection> {
  let database = await open();
  const statements = new Map<string, SQLiteStatement>();

  async function forget(source: string): Promise<void> {
    const statement = statements.get(source);
    statements.delete(source);
    // Finalizing repeats the statement's last error, which its caller has already been given.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function prepare(source: string): Promise<SQLiteStatement> {
    const statement = statements.get(source) ?? (await database.prepareAsync(source));
    statements.delete(source);
    statements.set(source, statement);
    const [oldest] = statements.keys();
    if (oldest !== undefined && statements.size > KEPT_STATEMENTS) await forget(oldest);
    return statement;
  }

  async function close(): Promise<void> {
    for (const source of [...statements.keys()]) await forget(source);
    await database.closeAsync();
  }

  return {
    fileName,
    close,
    database: () => database,
    exec: (source) => database.execAsync(source),
    async rows(source, values = []) {
      const statement = await prepare(source);
      try {
        const result = await statement.executeForRawResultAsync<unknown[]>(values as SQLiteBindValue[]);
        return await result.getAllAsync();
      } catch (error) {
        await forget(source);
        throw error;
      }
    },
    async whileClosed(work) {
      await close();
      await work();
      database = await open();
    },
  };
}
