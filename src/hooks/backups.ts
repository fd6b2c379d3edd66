import FileX from '@icons/file-x';
import { ValidationError } from '@/books/errors';
import type { CopyReason } from '@/books/safety/copies';
import { encoded } from '@/files/streams';
import { currentTranslator } from '@/i18n/useTranslator';
import type { ReadyFile } from '@/platform/files/files';
import { makeCopy } from '@/store/backup/copies';
import { backupText } from '@/store/backup/export';
import { salvage } from '@/store/backup/salvage';
import { markSent, type Revision } from '@/store/backup/sent';
import { takeSnapshot } from '@/store/backup/snapshots';
import { summaryOf } from '@/store/backup/summary';
import type { Book } from '@/store/database/book';
import { getProfile } from '@/store/queries/lookups';
import { ask, confirm, notify } from '@/ui/overlays/overlays';
import { giveFile } from './giveFile';
import { longJob } from './longJob';

/** The practice book has no copies and no reminder, and never touches the real book's. */
const isReal = (book: Book): boolean => book.name === 'book';

export async function exportBackup(book: Book, way?: keyof ReadyFile): Promise<boolean> {
  const { t } = currentTranslator();
  const revision = await book.read(summaryOf);
  const title = `${book.name === 'practice' ? t('practice.title') : ''} ${(await book.read(getProfile))?.name ?? ''} ${t('backup.fileName')}`;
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

export async function noteSent(book: Book, revision: Revision): Promise<void> {
  await markSent(revision);
  await book.cache.invalidateQueries();
}

/** Saves a backup of all that can be read of a damaged book, and says how much that is. */
export async function exportDamaged(damaged: Book): Promise<void> {
  const { t, whole } = currentTranslator();
  const book = await longJob(t('backup.checking'), (report) => salvage(damaged, report));
  try {
    const { entries, currency } = await book.read(summaryOf);
    if (currency === null) notify({ failed: true, text: t('recovery.nothingRead') });
    else if (await exportBackup(book))
      notify({ text: t('recovery.salvaged', { count: entries, number: whole(entries) }) });
  } finally {
    await book.close();
  }
}

/** Copies the books before a big change. Gives false if that failed and the user would rather not go on. */
export async function copyFirst(book: Book, reason: CopyReason): Promise<boolean> {
  const { t } = currentTranslator();
  try {
    if (isReal(book))
      await longJob(t('backup.copying'), async (report) => {
        await makeCopy(book, reason, { onProgress: report });
        await takeSnapshot(book);
      });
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
