import { Directory, File, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import type { Chunks, Source } from '@/books/bytes';
import { sourceOf, writeTo } from './disk';

function folder(...path: string[]): Directory {
  const directory = new Directory(Paths.document, ...path);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** Where the app keeps its automatic copies, and any damaged database. */
export const vault = {
  async list(): Promise<{ name: string; size: number }[]> {
    return folder('copies')
      .list()
      .map(({ name, size }) => ({ name, size: size ?? 0 }));
  },
  /** The file has its name only once it is whole. */
  async write(name: string, chunks: Chunks): Promise<void> {
    const file = new File(folder('copies'), 'unfinished');
    file.create({ overwrite: true });
    await writeTo(file, chunks);
    file.rename(name);
  },
  open: async (name: string): Promise<Source> => sourceOf(new File(folder('copies'), name)),
  remove: async (name: string): Promise<void> => new File(folder('copies'), name).delete(),
  storageBytes: async (): Promise<number> => Paths.totalDiskSpace,
  /** Call it before the database is opened. */
  async setAside(fileName: string): Promise<void> {
    const target = folder('damaged', String(Date.now()));
    for (const suffix of ['-wal', '-journal', '']) {
      const file = new File(`file://${String(defaultDatabaseDirectory)}`, fileName + suffix);
      if (file.exists) await file.move(target);
    }
  },
  async clear(): Promise<void> {
    for (const name of ['copies', 'damaged']) folder(name).delete();
  },
};
