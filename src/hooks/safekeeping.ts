import { AppState } from 'react-native';
import { create } from 'zustand';
import { ValidationError } from '@/books/errors';
import { isCopyDue } from '@/books/safety/copies';
import { currentTranslator } from '@/i18n/useTranslator';
import { logChanges } from '@/store/backup/changeLog';
import type { Copying } from '@/store/backup/copies';
import { listCopies } from '@/store/backup/copyList';
import { checkIntegrity, isSmall } from '@/store/backup/integrity';
import type { Recovered } from '@/store/backup/recovery';
import { dropSnapshots, takeSnapshot, tidySnapshots } from '@/store/backup/snapshots';
import { summaryOf } from '@/store/backup/summary';
import type { Book } from '@/store/database/book';
import { BookChanged } from '@/store/database/paging';
import type { Notice } from '@/ui/overlays/overlays';
import { untilUserIdle } from '@/ui/userIdle';

const useSafekeeping = create(() => ({ logFailed: false, copyFailed: false }));

/** Whether the last try to copy the books, or to log a change, has failed. */
export function useCopyFailed(): boolean {
  return useSafekeeping(({ logFailed, copyFailed }) => logFailed || copyFailed);
}

/** A copy that is due waits this long, so that it never falls in the first moments of a start or between two sales. */
const COPY_DELAY_MS = 45_000;
const RETRY_MS = 5000;

/** Copies the book, takes its snapshot, drops the copies that are no longer needed, and updates the outside folder. */
export async function copyNow(book: Book, options: Copying = {}): Promise<void> {
  try {
    const { makeCopy, thinCopies, copyToFolder } = await import('@/store/backup/copies');
    const made = await makeCopy(book, 'auto', options);
    useSafekeeping.setState({ copyFailed: false });
    if (!made) return;
    void takeSnapshot(book).then(tidySnapshots);
    // The folder's own switch shows when that has failed.
    void copyToFolder(book).catch(() => undefined);
    void thinCopies({ pause: untilUserIdle }).catch(() => useSafekeeping.setState({ copyFailed: true }));
  } catch (error) {
    // A copy that a sale overtakes, or that the user stops, is simply made the next time.
    if (!(error instanceof BookChanged || error instanceof ValidationError))
      useSafekeeping.setState({ copyFailed: true });
  }
}

/** Logs every action, and copies the book when that is due or the user leaves the app. Gives the function that stops it. */
export function keepSafe(book: Book): () => void {
  let copyTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** The base and the revision that the newest copy must reach, for it and the log to hold the whole book. */
  let covered = -1;
  let gapUntil = 0;

  async function copyIfDue(): Promise<void> {
    copyTimer = undefined;
    const [now, [newest]] = [await book.read(summaryOf), await listCopies()];
    if (newest && !isCopyDue(now, newest, Date.now())) return;
    await checkIntegrity(book, untilUserIdle);
    await copyNow(book, { pause: untilUserIdle });
  }

  /** Until a copy stands under the log, nothing else holds the book, so that one does not wait. */
  async function coverLog(): Promise<void> {
    const { base, currency } = await book.read(summaryOf);
    if (currency === null || (covered === base && gapUntil === 0)) return;
    const [newest] = await listCopies();
    if (newest?.base === base && newest.revision >= gapUntil) [covered, gapUntil] = [base, 0];
    else await copyNow(book);
  }

  async function afterChange(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      if (!(await logChanges(book))) gapUntil = book.logged;
      useSafekeeping.setState({ logFailed: false });
      await coverLog();
      copyTimer ??= setTimeout(() => void copyIfDue().catch(() => undefined), COPY_DELAY_MS);
    } catch {
      useSafekeeping.setState({ logFailed: true });
      void dropSnapshots();
      retryTimer = setTimeout(() => void afterChange(), RETRY_MS);
    }
  }

  book.makeRoom = dropSnapshots;
  // A large book is checked only before a copy. Damage shows through `book.failed`.
  void afterChange()
    .then(tidySnapshots)
    .then(async () => (await isSmall(book)) && checkIntegrity(book))
    .catch(() => undefined);
  const unsubscribe = book.subscribe(() => void afterChange());
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'background' && void copyNow(book, { pause: untilUserIdle }),
  );
  return () => {
    for (const timer of [copyTimer, retryTimer]) clearTimeout(timer);
    unsubscribe();
    subscription.remove();
  };
}

/** Says what came back from the log. A notice of missing changes stays until it is closed. */
export function recoveryNotice({ missing }: Recovered, text: string): Notice {
  const { t, whole } = currentTranslator();
  if (missing === 0) return { text };
  return { failed: true, text: t('recovery.someMissing', { count: missing, number: whole(missing) }) };
}
