import { backupDatabaseAsync } from 'expo-sqlite';
import { File, Paths, type Directory } from 'expo-file-system';
import { connect, using, type Connection, type OpenDatabase } from '../database';
import { replaceDatabase } from './databaseFiles';
import { directoryIn, folderIn } from './vault';

const PATH = 'snapshots';

/** A phone clears its caches when it runs short of room, and leaves them out of cloud backups. */
const directory = (): Directory => directoryIn(Paths.cache, PATH);

const open = (name: string): Promise<Connection> => connect(name, { directory: directory().uri });

/** Whole databases, kept as files. */
export const snapshotFiles = {
  ...folderIn(Paths.cache, PATH),
  /** It reads through a connection of its own, so no action waits for it. */
  take: ({ fileName }: OpenDatabase, name: string): Promise<void> =>
    using(connect(fileName, { own: true }), (source) =>
      using(open(name), (target) =>
        backupDatabaseAsync({ sourceDatabase: source.database(), destDatabase: target.database() }),
      ),
    ),
  connect: open,
  rename: (name: string, to: string): Promise<void> =>
    new File(directory(), name).move(new File(directory(), to)),
  /** Replaces a database with a snapshot that `prepare` has changed, whole or not at all. The snapshot may be used up. */
  putBack: (
    name: string,
    target: Connection,
    prepare: (snapshot: Connection) => Promise<void>,
  ): Promise<void> => replaceDatabase(target, new File(directory(), name), prepare),
};
