import { openDatabaseAsync, type SQLiteBindValue, type SQLiteStatement } from 'expo-sqlite';

export interface Connection {
  /** Runs statements that take no values. */
  exec(source: string): Promise<void>;
  /** Runs one statement and gives its rows, each as a list of columns. */
  rows(source: string, values?: readonly unknown[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

const KEPT_STATEMENTS = 200;

/** The caller runs one statement at a time, so a prepared statement can be used again. */
export async function connect(fileName: string): Promise<Connection> {
  const database = await openDatabaseAsync(fileName);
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

  return {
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
    async close() {
      for (const source of [...statements.keys()]) await forget(source);
      await database.closeAsync();
    },
  };
}
