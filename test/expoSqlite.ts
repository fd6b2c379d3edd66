// Stands in for expo-sqlite's native module under Jest, with the real SQLite of sql.js behind it.
import initSqlJs from 'sql.js';

const engine = initSqlJs({ useOldExtensionFunctions: false });

/** The "files": a database lasts from one opening to the next. */
export const databases = new Map();

/** Android closes none of these when the JavaScript reloads (expo/expo#46813). */
export const connections = new Set<{ name: string; exclusive: boolean }>();

let exports = 0;

/** A database's file as it is now. To give it, sql.js opens the database anew and frees its statements. */
export function fileOf(name: string): Uint8Array {
  const database = databases.get(`${name}.db`);
  const file = database.export();
  database.exec('PRAGMA foreign_keys = ON');
  exports += 1;
  return file;
}

/** Called before every statement; a test makes it throw to fail one. */
export const hooks: { beforeStatement?: (source: string) => void } = {};

export async function openDatabaseAsync(name: string) {
  if (!databases.has(name) || name === ':memory:') databases.set(name, new (await engine).Database());
  const database = databases.get(name);
  const connection = { name, exclusive: false };
  const held = [...connections].some((other) => other.name === name && other.exclusive);
  connections.add(connection);
  return {
    async execAsync(source: string) {
      hooks.beforeStatement?.(source);
      if (held) throw new Error('database is locked');
      connection.exclusive ||= /locking_mode = exclusive/i.test(source);
      database.exec(source);
    },
    async prepareAsync(source: string) {
      let [statement, preparedAt] = [database.prepare(source), exports];
      return {
        async executeForRawResultAsync(values: unknown[]) {
          hooks.beforeStatement?.(source);
          if (values.some((value) => typeof value === 'bigint'))
            throw new Error('A phone cannot bind a BigInt');
          if (preparedAt < exports) [statement, preparedAt] = [database.prepare(source), exports];
          statement.bind(values.map((value) => value ?? null));
          const rows: unknown[][] = [];
          while (statement.step()) rows.push(statement.get());
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => statement.free(),
      };
    },
    closeAsync: async () => void connections.delete(connection),
  };
}

export async function deleteDatabaseAsync(name: string) {
  databases.get(name)?.close();
  databases.delete(name);
}

export const defaultDatabaseDirectory = '/document/SQLite';
