import { stage, type Progress } from '@/books/bytes';
import { ValidationError } from '@/books/errors';
import { BadFile } from '@/files/backup/fault';
import { inspectBackup, type Inspected } from '@/files/backup/inspect';
import { typeOfFile } from '@/files/programme/fileType';
import { currentTranslator } from '@/i18n/useTranslator';
import { pausing } from '@/platform/pausing';
import { listCopies } from '@/store/backup/copyList';
import {
  checkOffer,
  putBackCopy,
  recover,
  replaceBook,
  type Offer,
  type Recovered,
} from '@/store/backup/recovery';
import { lastSent } from '@/store/backup/sent';
import { summaryOf } from '@/store/backup/summary';
import type { Book } from '@/store/database/book';
import { confirm, notify } from '@/ui/overlays/overlays';
import { untilUserIdle } from '@/ui/userIdle';
import { copyFirst, noteSent, showBadFile } from './backups';
import { longJob } from './longJob';
import { openAside } from './aside';
import { copyNow, recoveryNotice } from './safekeeping';
import { takeFile } from './takeFile';
import { notifyFailure } from './useAction';

interface Contents {
  name: string;
  time: number;
  entries: number;
  items?: number;
  adjusted?: number;
}

async function confirmRestore(
  book: Book,
  { name, time, entries, items, adjusted }: Contents,
): Promise<boolean> {
  const { t, whole, moment } = currentTranslator();
  const here = await book.read(summaryOf);
  const counted = (kind: 'entries' | 'items', count?: number): string[] =>
    count === undefined ? [] : [t(`backup.${kind}`, { count, number: whole(count) })];
  const counts = (ofEntries: number, ofItems?: number): string =>
    [...counted('entries', ofEntries), ...counted('items', ofItems)].join(', ');
  const lines = [
    t('backup.inFile', { name, counts: counts(entries, items) }),
    !Number.isNaN(time) && t('backup.madeOn', { when: moment(time) }),
    here.currency !== null && t('backup.replaces', { counts: counts(here.entries, here.items) }),
    !!adjusted && t('backup.adjusted', { count: adjusted }),
  ];
  return confirm({
    title: t('backup.restoreQuestion'),
    message: lines.filter(Boolean).join('\n\n'),
    label: t('backup.restore'),
    danger: here.entries > 0,
  });
}

function checking<Result>(work: (report: Progress) => Promise<Result>): Promise<Result> {
  return longJob(currentTranslator().t('backup.checking'), work);
}

/**
 * The restore is not done until the new books have a copy, which is what the change log builds on. Books that came back
 * whole from their own copy and log still have those.
 */
function restoring(book: Book, work: Checked['restore']): Promise<Recovered | void> {
  return longJob(currentTranslator().t('backup.restoring'), async (report) => {
    const recovered = await work(stage(report, 0, 0.9));
    const [[newest], { base }] = [await listCopies().catch(() => []), await book.read(summaryOf)];
    if (recovered?.missing === 0 && newest?.base === base) void copyNow(book, { pause: untilUserIdle });
    else await copyNow(book, { onProgress: stage(report, 0.9, 1) });
    return recovered;
  });
}

/** Waits a turn, by when the restored book's language is on show. */
function notifyRestored(
  key: 'backup.restored' | 'common.undone',
  undo?: () => unknown,
  recovered: Recovered = { missing: 0 },
): void {
  setTimeout(() => {
    const { t } = currentTranslator();
    notify({
      ...recoveryNotice(recovered, t(key)),
      action: undo && { label: t('common.undo'), testID: 'undo', onPress: undo },
    });
  });
}

/** Gives what brings the book back as it is now, if the newest copy holds that. */
async function wayBack(book: Book): Promise<(() => Promise<void>) | undefined> {
  const { revision, currency } = await book.read(summaryOf);
  const [copy] = currency === null ? [] : await listCopies().catch(() => []);
  if (copy?.revision !== revision) return undefined;
  const sent = await lastSent();
  return async () => {
    notify(null);
    try {
      const found = await checking((report) => checkOffer({ ...copy, withChanges: false }, report));
      await restoring(book, (report) => putBackCopy(book, found, report));
      await noteSent(book, sent);
      notifyRestored('common.undone');
    } catch (error) {
      notifyFailure(error);
    }
  };
}

interface Checked {
  contents: Contents;
  restore(report: Progress): Promise<Recovered | void>;
}

/** Checks a backup, asks, copies the present books and replaces them. Gives true if it did. */
async function restore(book: Book, check: (report: Progress) => Promise<Checked>): Promise<boolean> {
  try {
    const checked = await checking(check);
    if (!(await confirmRestore(book, checked.contents)) || !(await copyFirst(book, 'restore'))) return false;
    const undo = await wayBack(book);
    notifyRestored('backup.restored', undo, (await restoring(book, checked.restore)) ?? undefined);
    return true;
  } catch (error) {
    if (!(error instanceof ValidationError) || error.code === 'stopped') notifyFailure(error);
    else
      await showBadFile(
        error instanceof BadFile
          ? error
          : new BadFile('inconsistent', '', currentTranslator().problem(error)),
      );
    return false;
  }
}

function contentsOf({ profile, exportedAt, entries, items, plain }: Inspected): Contents {
  return {
    name: profile.name,
    time: Date.parse(exportedAt),
    entries,
    items: items.length,
    adjusted: plain?.adjusted,
  };
}

/** At set-up it also takes a starter file. */
export async function pickAndRestore(book: Book): Promise<void> {
  const source = await takeFile();
  if (!source) return;
  // A file that cannot be read is dealt with below.
  const type = await typeOfFile(source).catch(() => null);
  if (type === 'summary') return showBadFile(new ValidationError('summaryNotBackup'));
  if (type === 'starter')
    return (await book.read(summaryOf)).currency === null
      ? openAside({ screen: 'starter', source })
      : showBadFile(new ValidationError('starterNotBackup'));
  const done = await restore(book, async (checked) => {
    const file = await inspectBackup(source, checked, pausing(checked));
    return { contents: contentsOf(file), restore: (report) => replaceBook(book, source, file, report) };
  });
  if (done) await noteSent(book, await book.read(summaryOf));
}

export function restoreCopy(book: Book, offer: Offer): Promise<boolean> {
  return restore(book, async (checked) => {
    const found = await checkOffer(offer, checked);
    const { time, entries, withChanges } = offer;
    const held = 'file' in found ? contentsOf(found.file) : { name: found.business, items: found.items };
    return withChanges
      ? { contents: { name: held.name, time, entries }, restore: (report) => recover(book, found, report) }
      : { contents: { ...held, time, entries }, restore: (report) => putBackCopy(book, found, report) };
  });
}
