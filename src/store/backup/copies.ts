import pLimit from 'p-limit';
import type { Progress, Source } from '@/books/bytes';
import { localDay } from '@/books/calendar/day';
import { copiesAmong, copiesToKeep, copyName, type Copy, type CopyReason } from '@/books/safety/copies';
import { encoded, gunzipped, gzipped } from '@/files/streams';
import { forgetFiles } from '@/platform/files/files';
import { outsideFolder } from '@/platform/files/folder';
import { vault } from '@/platform/files/vault';
import { preferences } from '@/platform/preferences';
import type { Book } from '../database/book';
import { backupText } from './export';
import { markSent } from './sent';
import { summaryOf } from './summary';

export const FOLDER_KEY = 'folder';
/** Set while the last copy to the outside folder has failed, as it does when the card is taken out. */
export const FOLDER_FAILED_KEY = 'folderFailed';

const oneAtATime = pLimit(1);

export async function listCopies(): Promise<Copy[]> {
  return copiesAmong(await vault.list());
}

export async function openCopy(name: string): Promise<Source> {
  const file = await vault.open(name);
  return { ...file, chunks: () => gunzipped(file.chunks()), size: file.size * 8 };
}

async function thin(): Promise<void> {
  const files = await vault.list();
  const kept = copiesToKeep(copiesAmong(files), localDay(), await vault.storageBytes());
  for (const { name } of files) if (!kept.some((copy) => copy.name === name)) await vault.remove(name);
}

/** Copies the book, unless it is empty or an automatic copy would be the same as the newest one. */
export function makeCopy(book: Book, reason: CopyReason, onProgress?: Progress): Promise<void> {
  return oneAtATime(async () => {
    const { currency, ...summary } = await book.read(summaryOf);
    const [newest] = await listCopies();
    if (currency === null || (reason === 'auto' && newest?.revision === summary.revision)) return;
    // A clock that has fallen back must not make the newest copy look the oldest.
    const time = Math.max(Date.now(), (newest?.time ?? 0) + 1);
    const name = copyName({ ...summary, currency, reason, time });
    await vault.write(name, gzipped(encoded(backupText(book, onProgress))));
    // The copy that is about to be restored may be the one that thinning would take.
    if (reason !== 'auto') return;
    await thin();
    await copyToFolder(book);
  });
}

export async function copyToFolder(book: Book): Promise<void> {
  const folder = await preferences.get(FOLDER_KEY);
  if (folder === null) return;
  const revision = await book.read(summaryOf);
  await preferences.set(FOLDER_FAILED_KEY, 'yes');
  await outsideFolder.write(folder, encoded(backupText(book)));
  await preferences.remove(FOLDER_FAILED_KEY);
  await markSent(revision);
}

/** What has been saved outside the app is the user's own, and stays. */
export function removeCopies(): Promise<void> {
  return oneAtATime(async () => {
    await vault.clear();
    await forgetFiles();
    for (const key of [FOLDER_KEY, FOLDER_FAILED_KEY]) await preferences.remove(key);
  });
}
