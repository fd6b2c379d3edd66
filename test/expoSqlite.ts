// Stands in for expo-sqlite's native module under Jest, with the real SQLite of sql.js behind it.
import initSqlJs from 'sql.js';
import { disk, storage } from './expoFileSystem';

const engine = initSqlJs({ useOldExtensionFunctions: false });

/** The "files": a database lasts from one opening to the next. */
export const databases = new Map();

/** Android closes none of these when the JavaScript reloads (expo/expo#46813). */
export const connections = new Set<{ name: string; exclusive: boolean }>();

let exports = 0;

/** To give its file, sql.js opens the database anew and frees its statements. */
function bytesOf(database): Uint8Array {
  const file = database.export();
  database.exec('PRAGMA foreign_keys = ON');
  exports += 1;
  return file;
}

/** A database's file as it is now. */
export const fileOf = (name: string) => bytesOf(databases.get(`${name}.db`));

let Database;

/** SQLite's folder, as the file system sees it. A connection keeps its file, even if that is moved or removed. */
export const databaseFiles = {
  // The write-ahead log is there until the last connection closes.
  has: (name: string) => databases.has(name) || [...connections].some((open) => `${open.name}-wal` === name),
  get: (name: string) => Buffer.from(bytesOf(databases.get(name))),
  set: (name: string, bytes: Uint8Array) => databases.set(name, new Database(new Uint8Array(bytes))),
  delete: (name: string) => databases.delete(name),
};

/** Called before every statement; a test makes it throw to fail one. */
export const hooks: { beforeStatement?: (source: string) => void } = {};

/** One in another directory is read from the disk, and only a backup writes to it. */
export async function openDatabaseAsync(name: string, _options?: object, directory?: string) {
  ({ Database } = await engine);
  const uri = directory && `${directory}/${name}`;
  if (uri && !disk.has(uri)) disk.set(uri, Buffer.alloc(0));
  if (!uri && (!databases.has(name) || name === ':memory:')) databases.set(name, new Database());
  const database = uri ? new Database(new Uint8Array(disk.get(uri))) : databases.get(name);
  const connection = { name: uri ?? name, exclusive: false };
  function mustBeOpen() {
    if (!connections.has(connection)) throw new Error('Access to closed resource');
  }
  const held = [...connections].some((other) => other.name === name && other.exclusive);
  connections.add(connection);
  return {
    database,
    uri,
    async execAsync(source: string) {
      mustBeOpen();
      hooks.beforeStatement?.(source);
      if (held) throw new Error('database is locked');
      connection.exclusive ||= /locking_mode = exclusive/i.test(source);
      database.exec(source);
    },
    async prepareAsync(source: string) {
      mustBeOpen();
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
    async closeAsync() {
      connections.delete(connection);
      if (uri) database.close();
    },
  };
}

function isInTransaction(database) {
  try {
    database.exec('BEGIN; ROLLBACK');
    return false;
  } catch {
    return true;
  }
}

export async function backupDatabaseAsync({ sourceDatabase, destDatabase }) {
  hooks.beforeStatement?.('BACKUP');
  // Connections share one database here, where a real one would read past what is not yet committed.
  while (isInTransaction(sourceDatabase.database)) await new Promise(setImmediate);
  const bytes = Buffer.from(bytesOf(sourceDatabase.database));
  if (bytes.length > storage.free) throw new Error('database or disk is full');
  disk.set(destDatabase.uri, bytes);
}

export async function deleteDatabaseAsync(name: string) {
  databases.get(name)?.close();
  databases.delete(name);
}

export const defaultDatabaseDirectory = '/document/SQLite';
