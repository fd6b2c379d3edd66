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
  type Version,
} from '@/books/safety/copies';
import { isSameVersion } from '@/books/safety/snapshots';
import { BadFile } from '@/files/backup/fault';
import { inspectBackup } from '@/files/backup/inspect';
import { encoded, gunzipped, gzipped } from '@/files/streams';
import { outsideFolder } from '@/platform/files/folder';
import { vault } from '@/platform/files/vault';
import { paced } from '@/platform/pausing';
import { preferences } from '@/platform/preferences';
import type { Book } from '../database/book';
import { thinLog } from './changeLog';
import { listCopies } from './copyList';
import { backupText } from './export';
import { markSent } from './sent';
import { isAsWritten, tidySnapshots } from './snapshots';
import { summaryOf } from './summary';

export const FOLDER_KEY = 'folder';
/** Set while the last copy to the outside folder has failed, as it does when the card is taken out. */
export const FOLDER_FAILED_KEY = 'folderFailed';

/** One copy is made or removed at a time. */
export const withCopies = pLimit(1);
const withFolder = pLimit(1);
const withThinning = pLimit(1);

/** About how many times larger a copy's text is than its file. */
const COMPRESSION = 4;

export async function openCopy(name: string): Promise<Source> {
  const file = await vault.copies.open(name);
  return { ...file, chunks: () => paced(gunzipped(file.chunks())), size: file.size * COMPRESSION };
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
  return withThinning(async () => {
    const [checked, older] = await listCopies();
    if (!checked || !older) return;
    // Reading it back takes long, and a restore must not wait for that.
    const faults = await checkCopy(checked.name, pause).then(
      () => [],
      (error: unknown) => [error],
    );
    await withCopies(async () => {
      const files = await vault.copies.list();
      const kept = copiesToKeep(copiesAmong(files), await vault.storageBytes());
      const isThere = files.some(({ name }) => name === checked.name);
      if (isThere && faults.length > 0) {
        if (faults[0] instanceof BadFile) await vault.copies.remove(checked.name);
        throw faults[0];
      }
      if (kept[0]?.name !== checked.name) return;
      for (const { name } of files)
        if (!kept.some((copy) => copy.name === name)) await vault.copies.remove(name);
      await thinLog(kept, checked.base);
    });
  });
}

const restoredFrom = new WeakMap<Book, { version: Version; copy: Copy }>();

/** Notes that a book is now just what a sound copy holds, so that its next copy need not be written afresh. */
export async function noteRestored(book: Book, copy: Copy): Promise<void> {
  const { base } = await book.read(summaryOf);
  restoredFrom.set(book, { version: { base, revision: base }, copy });
}

/** A sound copy of the book as it is, if one is known. */
async function twinOf(book: Book, now: Version, copies: readonly Copy[]): Promise<Copy | undefined> {
  const restored = restoredFrom.get(book);
  restoredFrom.delete(book);
  if (restored && isSameVersion(restored.version, now))
    return copies.find(({ name }) => name === restored.copy.name);
  const [newest] = copies;
  return newest && isSameVersion(newest, now) && (await isAsWritten(newest)) ? newest : undefined;
}

/** Copies the book, unless it is empty or the newest copy is the same. Says whether it did. */
export function makeCopy(
  book: Book,
  reason: CopyReason,
  { onProgress, pause }: Copying = {},
): Promise<boolean> {
  return withCopies(async () => {
    const { currency, ...summary } = await book.read(summaryOf);
    const copies = await listCopies();
    const [newest] = copies;
    const same = newest && isSameVersion(newest, summary);
    if (currency === null || (same && (reason === 'auto' || reason === newest.reason))) return false;
    await tidySnapshots();
    const time = Date.now();
    const name = copyName({ ...summary, currency, reason, time, dayNumber: dayNumberAt(time, newest) });
    const read: Book['read'] = async (query) => {
      await pause?.();
      return book.read(query);
    };
    const twin = await twinOf(book, summary, copies);
    await vault.copies.write(
      name,
      twin
        ? (await vault.copies.open(twin.name)).chunks()
        : paced(
            gzipped(
              encoded(backupText({ read }, onProgress, { only: summary.revision, forRestoring: true })),
            ),
          ),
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
