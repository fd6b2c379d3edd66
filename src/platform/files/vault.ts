import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Directory, File, Paths } from 'expo-file-system';
import type { Chunks, Source } from '@/books/bytes';
import { sourceOf, writeTo } from './disk';

function directory(...path: string[]): Directory {
  const found = new Directory(Paths.document, ...path);
  found.create({ intermediates: true, idempotent: true });
  return found;
}

export interface Folder {
  list(): Promise<{ name: string; size: number }[]>;
  /** The file has its name only once it is whole. */
  write(name: string, chunks: Chunks): Promise<void>;
  append(name: string, bytes: Uint8Array): Promise<void>;
  open(name: string): Promise<Source>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

function folder(path: string): Folder {
  const file = (name: string): File => new File(directory(path), name);
  return {
    list: async () =>
      directory(path)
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
    remove: async (name) => file(name).delete(),
    clear: async () => directory(path).delete(),
  };
}

/** What the app keeps beside its database. */
export const vault = {
  copies: folder('copies'),
  changes: folder('changes'),
  damaged: folder('damaged'),
  overview: folder('overview'),
  storageBytes: async (): Promise<number> => Paths.totalDiskSpace,
  /** Moves a database to `damaged`. Call it before the database is opened. */
  async setAside(fileName: string): Promise<void> {
    const target = directory('damaged', String(Date.now()));
    for (const suffix of ['-shm', '-wal', '-journal', '']) {
      const file = new File(`file://${String(defaultDatabaseDirectory)}`, fileName + suffix);
      if (file.exists) await file.move(target);
    }
  },
};
