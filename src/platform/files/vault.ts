import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import type { Chunks, Source } from '@/books/bytes';
import { databaseFile, SIDE_FILES } from './databaseFiles';
import { sourceOf, writeTo } from './disk';

export function directoryIn(root: Directory, ...path: string[]): Directory {
  const found = new Directory(root, ...path);
  found.create({ intermediates: true, idempotent: true });
  return found;
}

export interface Folder {
  list(): Promise<{ name: string; size: number }[]>;
  /** The file has its name only once it is whole. */
  write(name: string, chunks: Chunks): Promise<void>;
  append(name: string, bytes: Uint8Array): Promise<void>;
  open(name: string): Promise<Source>;
  /** The device works it out, off the JavaScript thread. */
  checksum(name: string): Promise<string>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

export function folderIn(root: Directory, path: string): Folder {
  const file = (name: string): File => new File(directoryIn(root, path), name);
  return {
    list: async () =>
      directoryIn(root, path)
        .list()
        .map(({ name, size }) => ({ name, size: size ?? 0 })),
    async write(name, chunks) {
      const unfinished = file('unfinished');
      unfinished.create({ overwrite: true });
      await writeTo(unfinished, chunks);
      unfinished.rename(name);
    },
    async append(name, bytes) {
      const target = file(name);
      if (!target.exists) target.create();
      target.write(bytes, { append: true });
    },
    open: async (name) => sourceOf(file(name)),
    async checksum(name) {
      // A File's own `md5` is worked out on the JavaScript thread.
      const info = await getInfoAsync(file(name).uri, { md5: true });
      if (!info.exists || !info.md5) throw new Error(`Could not read ${name}`);
      return info.md5;
    },
    remove: async (name) => file(name).delete(),
    clear: async () => directoryIn(root, path).delete(),
  };
}

const folder = (path: string): Folder => folderIn(Paths.document, path);

/** What the app keeps beside its database. */
export const vault = {
  copies: folder('copies'),
  changes: folder('changes'),
  damaged: folder('damaged'),
  overview: folder('overview'),
  storageBytes: async (): Promise<number> => Paths.totalDiskSpace,
  freeBytes: async (): Promise<number> => Paths.availableDiskSpace,
  /** Moves a database to `damaged`. Call it before the database is opened. */
  async setAside(fileName: string): Promise<void> {
    const target = directoryIn(Paths.document, 'damaged', String(Date.now()));
    for (const suffix of [...SIDE_FILES, '']) {
      const file = databaseFile(fileName + suffix);
      if (file.exists) await file.move(target);
    }
  },
};
