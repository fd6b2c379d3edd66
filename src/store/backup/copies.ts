import pLimit from 'p-limit';
import type { Progress, Source } from '@/books/bytes';
import type { Profile } from '@/books/records/profile';
import {
  copiesAmong,
  copiesToKeep,
  copyName,
  dayNumberAt,
  type Copy,
  type CopyReason,
} from '@/books/safety/copies';
import { BadFile } from '@/files/backup/fault';
import { inspectBackup } from '@/files/backup/inspect';
import { encoded, gunzipped, gzipped } from '@/files/streams';
import { outsideFolder } from '@/platform/files/folder';
import { vault } from '@/platform/files/vault';
import { preferences } from '@/platform/preferences';
import type { Book } from '../database/book';
import { thinLog } from './changeLog';
import { listCopies } from './copyList';
import { backupText } from './export';
import { markSent } from './sent';
import { summaryOf } from './summary';

export const FOLDER_KEY = 'folder';
/** Set while the last copy to the outside folder has failed, as it does when the card is taken out. */
export const FOLDER_FAILED_KEY = 'folderFailed';

/** One copy is made or removed at a time. */
export const withCopies = pLimit(1);
const withFolder = pLimit(1);

/** About how many times larger a copy's text is than its file. */
const PACKED = 8;

export async function openCopy(name: string): Promise<Source> {
  const file = await vault.copies.open(name);
  return { ...file, chunks: () => gunzipped(file.chunks()), size: file.size * PACKED };
}

/** The name of the business, from the first line of a copy; empty if that cannot be read. */
export async function businessIn({ name }: Copy): Promise<string> {
  try {
    for await (const chunk of (await openCopy(name)).chunks()) {
      const [head = ''] = new TextDecoder().decode(chunk).split(',\n', 1);
      return (JSON.parse(`${head}}`) as { profile: Profile }).profile.name;
    }
  } catch {
    // Restoring it says what is wrong with it.
  }
  return '';
}

export interface Copying {
  onProgress?: Progress;
  /** Awaited before each part of the work. */
  pause?: () => Promise<void>;
}

async function checkCopy(name: string, pause: Copying['pause']): Promise<void> {
  const source = await openCopy(name);
  async function* chunks(): AsyncGenerator<Uint8Array> {
    for await (const chunk of source.chunks()) {
      await pause?.();
      yield chunk;
    }
  }
  await inspectBackup({ ...source, chunks });
}

/** Drops the copies and the part of the log that are no longer needed, but only once the newest copy has been read back. */
export function thinCopies({ pause }: Copying = {}): Promise<void> {
  return withCopies(async () => {
    const files = await vault.copies.list();
    const copies = copiesAmong(files);
    const kept = copiesToKeep(copies, await vault.storageBytes());
    const [newest] = kept;
    if (!newest || copies.length < 2) return;
    await checkCopy(newest.name, pause).catch(async (error: unknown) => {
      if (error instanceof BadFile) await vault.copies.remove(newest.name);
      throw error;
    });
    for (const { name } of files)
      if (!kept.some((copy) => copy.name === name)) await vault.copies.remove(name);
    await thinLog(kept, newest.base);
  });
}

/** Copies the book, unless it is empty or the newest copy is the same. Says whether it did. */
export function makeCopy(
  book: Book,
  reason: CopyReason,
  { onProgress, pause }: Copying = {},
): Promise<boolean> {
  return withCopies(async () => {
    const { currency, ...summary } = await book.read(summaryOf);
    const [newest] = await listCopies();
    const same = newest?.revision === summary.revision && newest.base === summary.base;
    if (currency === null || (same && (reason === 'auto' || reason === newest.reason))) return false;
    const time = Date.now();
    const name = copyName({ ...summary, currency, reason, time, dayNumber: dayNumberAt(time, newest) });
    const read: Book['read'] = async (query) => {
      await pause?.();
      return book.read(query);
    };
    await vault.copies.write(
      name,
      gzipped(encoded(backupText({ read }, onProgress, { only: summary.revision, forRestoring: true }))),
    );
    return true;
  });
}

export async function copyToFolder(book: Book): Promise<void> {
  const folder = await preferences.get(FOLDER_KEY);
  if (folder === null) return;
  const revision = await book.read(summaryOf);
  await preferences.set(FOLDER_FAILED_KEY, 'yes');
  await withFolder(() => outsideFolder.write(folder, encoded(backupText(book))));
  await preferences.remove(FOLDER_FAILED_KEY);
  await markSent(revision);
}
