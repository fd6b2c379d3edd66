import { AppState } from 'react-native';
import { stage, type Progress } from '@/books/bytes';
import { ValidationError } from '@/books/errors';
import type { BookName } from '@/hooks/bookName';
import { setLanguage } from '@/i18n/useTranslator';
import { preferences } from '@/platform/preferences';
import { holdStorage, restartApp } from '@/platform/storage';
import { takeUpdate } from '@/platform/updates';
import { openBook, type Book } from '@/store/database/book';
import { getProfile } from '@/store/queries/lookups';
import { untilUserIdle } from '@/ui/userIdle';

const SET_ASIDE_KEY = 'setAside';

const copies = (): Promise<typeof import('@/store/backup/copies')> => import('@/store/backup/copies');

async function prepare(): Promise<void> {
  await takeUpdate();
  if (!(await holdStorage())) throw new ValidationError('otherTab');
  const damaged = await preferences.get(SET_ASIDE_KEY);
  if (damaged === null) return;
  await (await import('@/platform/files/vault')).vault.setAside(`${damaged}.db`);
  await preferences.remove(SET_ASIDE_KEY);
}

/** The share of an upgrade that goes to the copy before it. */
const COPYING = 0.25;

let prepared: Promise<void> | undefined;
// Each book is opened once and stays open: on Android, opening a file twice can close it for good.
const opened = new Map<BookName, Promise<Book>>();

export function open(name: BookName, onProgress: Progress = () => undefined): Promise<Book> {
  async function beforeMigration(book: Book): Promise<void> {
    const profile = await book.read(getProfile);
    if (profile) setLanguage(profile.language, profile.currency);
    onProgress(0);
    if (name === 'book') await (await copies()).makeCopy(book, 'upgrade', stage(onProgress, 0, COPYING));
  }
  const opening =
    opened.get(name) ??
    (prepared ??= prepare()).then(() =>
      openBook(name, { beforeMigration, onProgress: stage(onProgress, COPYING, 1) }),
    );
  opened.set(name, opening);
  return opening;
}

/** An open database cannot be moved, so it is done at the next start. */
export async function setAsideAndRestart(name: BookName): Promise<void> {
  await preferences.set(SET_ASIDE_KEY, name);
  await restartApp();
}

/** Each page of a copy waits for a pause, so that it never slows a key press. */
function readingWhenIdle(book: Book): Book {
  return { ...book, read: (query) => untilUserIdle().then(() => book.read(query)) };
}

/** A copy that leaving the app cut short is made up for, once the app has been open this long. */
const CATCH_UP_MS = 45_000;

/** Copies the book whenever the user leaves the app after changes. Gives the function that stops it. */
export function keepCopying(book: Book): () => void {
  // A copy that fails, or that a new sale overtakes, is simply made the next time.
  const copy = (): void =>
    void copies()
      .then(({ makeCopy }) => makeCopy(readingWhenIdle(book), 'auto'))
      .catch(() => undefined);
  const timer = setTimeout(copy, CATCH_UP_MS);
  const subscription = AppState.addEventListener('change', (state) => state === 'background' && copy());
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
