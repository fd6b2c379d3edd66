import FileX from '@icons/file-x';
import { stage, type Source } from '@/books/bytes';
import { ValidationError } from '@/books/errors';
import type { CopyReason } from '@/books/safety/copies';
import { BadFile } from '@/files/backup/fault';
import { inspectBackup, type Inspected } from '@/files/backup/inspect';
import { encoded } from '@/files/streams';
import { currentTranslator } from '@/i18n/useTranslator';
import { pickFile, type ReadyFile } from '@/platform/files/files';
import { listCopies, makeCopy, openCopy } from '@/store/backup/copies';
import { backupText } from '@/store/backup/export';
import { restoreBackup } from '@/store/backup/restore';
import { lastSent, markSent, type Revision } from '@/store/backup/sent';
import { summaryOf } from '@/store/backup/summary';
import type { Book } from '@/store/database/book';
import { perform } from '@/store/database/perform';
import { getProfile } from '@/store/queries/lookups';
import { ask, confirm, notify, type Notice } from '@/ui/overlays/overlays';
import { giveFile } from './giveFile';
import { longJob } from './longJob';
import { currentDay } from './today';
import { notifyFailure } from './useAction';

/** The practice book has no copies and no reminder, and never touches the real book's. */
const isReal = (book: Book): boolean => book.name !== 'practice';

export async function exportBackup(book: Book, way?: keyof ReadyFile): Promise<boolean> {
  const { t } = currentTranslator();
  const revision = await book.read(summaryOf);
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
    onPress: () => noteSent(book, revision).then(() => notify(null)),
  };
  if (left === 'share') notify({ text: t('backup.didItGo'), action });
  else await noteSent(book, revision);
  return true;
}

async function noteSent(book: Book, revision: Revision): Promise<void> {
  await markSent(revision);
  await book.cache.invalidateQueries();
}

/** Copies the books before a big change. Gives false if that failed and the user would rather not go on. */
export async function copyFirst(book: Book, reason: CopyReason): Promise<boolean> {
  const { t } = currentTranslator();
  try {
    if (isReal(book)) await longJob(t('backup.copying'), (report) => makeCopy(book, reason, report));
    return true;
  } catch (error) {
    if (error instanceof ValidationError) return false;
    return confirm({
      title: t('backup.noCopyTitle'),
      message: t('backup.noCopy'),
      label: t('backup.goOn'),
      danger: true,
    });
  }
}

export async function showBadFile(problem: ValidationError): Promise<void> {
  const translator = currentTranslator();
  const title = translator.t(problem.code === 'file.newer' ? 'backup.updateApp' : 'backup.notRecognised');
  await ask({
    title,
    message: translator.problem(problem),
    look: { shape: FileX, tint: 'out' },
    options: [],
    dismiss: translator.t('common.close'),
  });
}

async function confirmRestore(book: Book, file: Inspected): Promise<boolean> {
  const { t, whole } = currentTranslator();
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

const inspect = (source: Source): Promise<Inspected> =>
  longJob(currentTranslator().t('backup.checking'), (report) => inspectBackup(source, report));

async function replaceBook(book: Book, source: Source, file: Inspected): Promise<void> {
  await longJob(currentTranslator().t('backup.restoring'), (report) =>
    perform(book, (writer) => restoreBackup(writer, source, file, stage(report, 0, 0.5)), {
      today: currentDay(),
      onProgress: stage(report, 0.5, 1),
    }),
  );
}

/** Waits a turn, by when the restored book's language is on show. */
function notifyRestored(key: 'backup.restored' | 'common.undone', undo?: () => unknown): void {
  setTimeout(() => {
    const { t } = currentTranslator();
    const action: Notice['action'] = undo && { label: t('common.undo'), testID: 'undo', onPress: undo };
    notify({ text: t(key), action });
  });
}

/** Gives what brings the book back as it is now, if the newest copy holds that. */
async function wayBack(book: Book): Promise<(() => Promise<void>) | undefined> {
  const { revision, currency } = await book.read(summaryOf);
  const [copy] = isReal(book) && currency !== null ? await listCopies().catch(() => []) : [];
  if (copy?.revision !== revision) return undefined;
  const sent = await lastSent();
  return async () => {
    notify(null);
    try {
      const source = await openCopy(copy.name);
      await replaceBook(book, source, await inspect(source));
      await noteSent(book, sent);
      notifyRestored('common.undone');
    } catch (error) {
      notifyFailure(error);
    }
  };
}

/** Checks a backup, asks, copies the present books and replaces them. Gives true if it did. */
export async function restoreFrom(book: Book, source: Source): Promise<boolean> {
  try {
    const file = await inspect(source);
    if (!(await confirmRestore(book, file)) || !(await copyFirst(book, 'restore'))) return false;
    const undo = await wayBack(book);
    await replaceBook(book, source, file);
    notifyRestored('backup.restored', undo);
    return true;
  } catch (error) {
    if (!(error instanceof ValidationError) || error.code === 'stopped') notifyFailure(error);
    else
      await showBadFile(
        error instanceof BadFile ? error : new BadFile('inconsistent', currentTranslator().problem(error)),
      );
    return false;
  }
}

export async function pickAndRestore(book: Book): Promise<void> {
  const source = await pickFile();
  if (source && (await restoreFrom(book, source)) && isReal(book))
    await noteSent(book, await book.read(summaryOf));
}
