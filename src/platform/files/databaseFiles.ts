import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { connect, using, type Connection } from '../database';

// A database as files on a phone.

export const databaseFile = (name: string): File =>
  new File(`file://${String(defaultDatabaseDirectory)}`, name);

/** What SQLite adds to a database's name for the files that it keeps beside it. */
export const SIDE_FILES = ['-shm', '-wal', '-journal'];

/** A replacement while it is got ready. Taking its second name is the one step at which it becomes the database. */
const [STAGED, NEXT] = ['.staged', '.next'];

function remove(name: string, suffixes: readonly string[]): void {
  for (const file of suffixes.map((suffix) => databaseFile(name + suffix))) if (file.exists) file.delete();
}

/** Completes a replacement that has taken place, and clears away one that has not. The database must be closed. */
export async function settleReplacement(name: string): Promise<void> {
  remove(name + STAGED, [...SIDE_FILES, '']);
  const next = databaseFile(name + NEXT);
  if (!next.exists) return;
  remove(name, SIDE_FILES);
  await next.move(databaseFile(name), { overwrite: true });
}

/** SQLite removes the write-ahead log once all of it is in the file and the last connection has closed. */
const isWholeAndClosed = (name: string): boolean => !databaseFile(`${name}-wal`).exists;

/**
 * Makes a file the database behind a connection, once `prepare` has changed it. The file is moved, which takes no time
 * and no room. If this throws, the connection either has the database as it was, or is closed until the next start.
 */
export async function replaceDatabase(
  connection: Connection,
  file: File,
  prepare: (replacement: Connection) => Promise<void>,
): Promise<void> {
  const { fileName } = connection;
  const staged = fileName + STAGED;
  let replaced = false;
  try {
    remove(staged, SIDE_FILES);
    await file.move(databaseFile(staged), { overwrite: true });
    await using(connect(staged), prepare);
    await connection.whileClosed(async () => {
      if (isWholeAndClosed(staged) && isWholeAndClosed(fileName))
        await databaseFile(staged)
          .move(databaseFile(fileName + NEXT))
          .catch(() => undefined);
      replaced = databaseFile(fileName + NEXT).exists;
      if (replaced) await settleReplacement(fileName);
    });
  } finally {
    if (!replaced) remove(staged, [...SIDE_FILES, '']);
  }
  if (!replaced) throw new Error('The database could not be replaced');
}
