import { stage, type Progress } from '@/books/bytes';
import { ValidationError } from '@/books/errors';
import { currentTranslator, setLanguage } from '@/i18n/useTranslator';
import { vault } from '@/platform/files/vault';
import { preferences } from '@/platform/preferences';
import { holdStorage, prepareDatabases, restartApp } from '@/platform/storage';
import { takeUpdate } from '@/platform/updates';
import { checkAgainstLog } from '@/store/backup/startUp';
import { openBook, type Book } from '@/store/database/book';
import { getProfile } from '@/store/queries/lookups';
import { notify } from '@/ui/overlays/overlays';
import type { BookName } from './bookName';
import { copyNow, recoveryNotice } from './safekeeping';

const SET_ASIDE_KEY = 'setAside';

/** A damaged practice book is worth nothing, but it is moved like the real one, so that no file is ever deleted. */
async function prepare(): Promise<void> {
  await takeUpdate();
  if (!(await holdStorage())) throw new ValidationError('otherTab');
  const damaged = await preferences.get(SET_ASIDE_KEY);
  if (damaged !== null) await vault.setAside(`${damaged}.db`);
  await preferences.remove(SET_ASIDE_KEY);
  await prepareDatabases();
}

const connected: Book[] = [];

/** The shares of an upgrade at which the copy before it ends, and the copy after it begins. */
const [COPIED, MIGRATED] = [0.2, 0.9];

async function openNamed(name: BookName, onProgress: Progress): Promise<Book> {
  let upgraded = false;
  async function beforeMigration(old: Book): Promise<void> {
    const profile = await old.read(getProfile);
    if (profile) setLanguage(profile.language, profile.currency);
    upgraded = true;
    onProgress(0);
    if (name === 'book')
      await (
        await import('@/store/backup/copies')
      ).makeCopy(old, 'upgrade', { onProgress: stage(onProgress, 0, COPIED) });
  }
  const book = await openBook(name, { beforeMigration, onProgress: stage(onProgress, COPIED, MIGRATED) });
  connected.push(book);
  if (name !== 'book') return book;
  if (upgraded) await copyNow(book, { onProgress: stage(onProgress, MIGRATED, 1) });
  const recovered = await checkAgainstLog(book, onProgress);
  if (recovered) notify(recoveryNotice(recovered, currentTranslator().t('recovery.caughtUp')));
  return book;
}

let prepared: Promise<void> | undefined;
// Each book is opened once and stays open: on Android, opening a file twice can close it for good.
const opened = new Map<BookName, Promise<Book>>();

export function open(name: BookName, onProgress: Progress = () => undefined): Promise<Book> {
  const opening = opened.get(name) ?? (prepared ??= prepare()).then(() => openNamed(name, onProgress));
  opened.set(name, opening);
  return opening;
}

/** Android would keep the books open, with any transaction that is under way, after the JavaScript has reloaded. */
export async function restart(): Promise<void> {
  await Promise.allSettled(connected.splice(0).map((book) => book.close()));
  opened.clear();
  prepared = undefined;
  await restartApp();
}

/** An open database cannot be moved, so it is done at the next start. */
export async function setAsideAndRestart(name: BookName): Promise<void> {
  await preferences.set(SET_ASIDE_KEY, name);
  await restart();
}

export const LANGUAGE_KEY = 'language';
