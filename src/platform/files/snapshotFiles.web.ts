import { backupDatabaseAsync, deserializeDatabaseAsync } from 'expo-sqlite';
import { connectionTo, using, type Connection } from '../database';
import { fileIn, moveInto } from './opfs';
import type { snapshotFiles as phone } from './snapshotFiles';
import { folderNamed, vault } from './vault.web';

// A browser's SQLite has a fixed pool of files and cannot let go of one, so a snapshot goes in and out through memory.

const PATH = 'snapshots';
const folder = folderNamed(PATH);

/** Two bytes of a database's header, which are 2 with a write-ahead log. In memory it cannot have one. */
const JOURNAL_BYTES = 18;

function connect(name: string): Promise<Connection> {
  return connectionTo(name, async () => {
    const file = await (await fileIn(PATH, name)).getFile();
    const bytes = new Uint8Array(await file.arrayBuffer());
    bytes.set([1, 1], JOURNAL_BYTES);
    return deserializeDatabaseAsync(bytes);
  });
}

export const snapshotFiles: typeof phone = {
  ...folder,
  connect,
  take: async ({ inTurn }, name) =>
    folder.write(name, [await inTurn((source) => source.database().serializeAsync())]),
  rename: async (name, to) => moveInto(PATH, await fileIn(PATH, name), to),
  async putBack(name, target, prepare) {
    // It is written twice: to the write-ahead log, in one transaction, and from there to the database.
    if ((await vault.freeBytes()) < 2 * (await folder.open(name)).size) throw new Error('No room');
    await using(connect(name), async (snapshot) => {
      await prepare(snapshot);
      await backupDatabaseAsync({ sourceDatabase: snapshot.database(), destDatabase: target.database() });
    });
  },
};
