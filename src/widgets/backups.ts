import FileX from '@icons/file-x';
import type { Source } from '@/books/bytes';
import type { CopyReason } from '@/books/copies';
import { Problem } from '@/books/problem';
import { BadFile } from '@/files/backup/fault';
import { inspectBackup, type Inspected } from '@/files/backup/inspect';
import { encoded } from '@/files/streams';
import { currentWords } from '@/i18n/useWords';
import { pickFile, type ReadyFile } from '@/platform/files';
import { makeCopy } from '@/store/backup/copies';
import { backupText } from '@/store/backup/export';
import { restoreBackup } from '@/store/backup/restore';
import { markSent } from '@/store/backup/sent';
import { summaryOf } from '@/store/backup/summary';
import type { Book } from '@/store/book';
import { getProfile } from '@/store/lookups';
import { perform } from '@/store/write/perform';
import { ask, confirm, notify } from '@/ui/overlays';
import { giveFile } from './giveFile';
import { longJob, stage } from './longJob';
import { currentDay } from './today';
import { notifyFailure } from './useAction';

/** The practice book has no copies and no reminder, and never touches the real book's. */
const isReal = (book: Book): boolean => book.name !== 'practice';

export async function exportBackup(book: Book, way?: keyof ReadyFile): Promise<boolean> {
  const { t } = currentWords();
  const mark = await book.read(summaryOf);
  const title = `${isReal(book) ? '' : t('practice.title')} ${(await book.read(getProfile))?.name ?? ''} ${t('backup.fileName')}`;
  const left = await giveFile({
    title,
    type: 'json',
    way,
    chunks: (report) => encoded(backupText(book, report)),
  });
  if (left === null || !isReal(book)) return left !== null;
  // The share sheet ends the same whether the file was sent or not, so only the user can say.
  const action = {
    label: t('backup.itWent'),
    testID: 'it-went',
    onPress: () => noteSent(book, mark).then(() => notify(null)),
  };
  if (left === 'share') notify({ text: t('backup.didItGo'), action });
  else await noteSent(book, mark);
  return true;
}

async function noteSent(book: Book, mark: Parameters<typeof markSent>[0]): Promise<void> {
  await markSent(mark);
  await book.cache.invalidateQueries();
}

/** Copies the books before a big change. Gives false if that failed and the user would rather not go on. */
export async function copyFirst(book: Book, reason: CopyReason): Promise<boolean> {
  const { t } = currentWords();
  try {
    if (isReal(book)) await longJob(t('backup.copying'), (report) => makeCopy(book, reason, report));
    return true;
  } catch (error) {
    if (error instanceof Problem) return false;
    return confirm({
      title: t('backup.noCopyTitle'),
      message: t('backup.noCopy'),
      label: t('backup.goOn'),
      danger: true,
    });
  }
}

export async function showBadFile(problem: Problem): Promise<void> {
  const words = currentWords();
  const title = words.t(problem.code === 'file.newer' ? 'backup.updateApp' : 'backup.notRecognised');
  await ask({
    title,
    message: words.problem(problem),
    look: { shape: FileX, tint: 'out' },
    options: [],
    dismiss: words.t('common.close'),
  });
}

async function confirmRestore(book: Book, file: Inspected): Promise<boolean> {
  const { t, whole } = currentWords();
  const here = await book.read(summaryOf);
  const counts = (entries: number, items: number): string =>
    `${t('backup.entries', { count: entries, number: whole(entries) })}, ${t('backup.items', { count: items, number: whole(items) })}`;
  const lines = [
    t('backup.inFile', { name: file.profile.name, counts: counts(file.entries, file.items.length) }),
    here.currency !== null && t('backup.replaces', { counts: counts(here.entries, here.items) }),
    !!file.plain?.adjusted && t('backup.adjusted', { count: file.plain.adjusted }),
  ];
  return confirm({
    title: t('backup.restoreQuestion'),
    message: lines.filter(Boolean).join('\n\n'),
    label: t('backup.restore'),
    danger: here.entries > 0,
  });
}

/** Checks a backup, asks, copies the present books and replaces them. Gives true if it did. */
export async function restoreFrom(book: Book, source: Source): Promise<boolean> {
  const { t } = currentWords();
  try {
    const file = await longJob(t('backup.checking'), (report) => inspectBackup(source, report));
    if (!(await confirmRestore(book, file)) || !(await copyFirst(book, 'restore'))) return false;
    await longJob(t('backup.restoring'), (report) =>
      perform(book, (writer) => restoreBackup(writer, source, file, stage(report, 0, 0.5)), {
        today: currentDay(),
        onProgress: stage(report, 0.5, 1),
      }),
    );
    // By now the restored book's language may be on show.
    setTimeout(() => notify({ text: currentWords().t('backup.restored') }));
    return true;
  } catch (error) {
    if (!(error instanceof Problem) || error.code === 'stopped') notifyFailure(error);
    else
      await showBadFile(
        error instanceof BadFile ? error : new BadFile('inconsistent', currentWords().problem(error)),
      );
    return false;
  }
}

export async function pickAndRestore(book: Book): Promise<void> {
  const source = await pickFile();
  if (source && (await restoreFrom(book, source)) && isReal(book))
    await noteSent(book, await book.read(summaryOf));
}
