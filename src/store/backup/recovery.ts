import { stage, type Progress, type Source } from '@/books/bytes';
import { ValidationError } from '@/books/errors';
import { FORMAT } from '@/books/records/currentFormat';
import type { Replay } from '@/books/safety/changeLog';
import { NO_BASE, type Copy, type Version } from '@/books/safety/copies';
import { BadFile } from '@/files/backup/fault';
import { inspectBackup, type Inspected } from '@/files/backup/inspect';
import { vault } from '@/platform/files/vault';
import { DamagedBook, type Book } from '../database/book';
import { perform } from '../database/perform';
import { rebuild } from '../ledger/derive';
import { readLog, withLog } from './changeLog';
import { noteRestored, openCopy, withCopies } from './copies';
import { knownVersions, listCopies } from './copyList';
import { checkIntegrity } from './integrity';
import { putBackWhatFits } from './putBack';
import { restoreBackup } from './restore';
import { checkSnapshot, isAsWritten, putBackSnapshot, type CheckedSnapshot } from './snapshots';
import { skipTo } from './startUp';
import { summaryOf } from './summary';

export interface Recovered {
  /** How many changes could not be brought back. */
  missing: number;
}

/** Brings a book up to the end of the log. Call it within `withLog`. */
async function replay(book: Book, { records, revision, missing }: Replay): Promise<Recovered> {
  const refused = await putBackWhatFits(book, records);
  await skipTo(book, revision);
  return { missing: missing + refused };
}

/**
 * A write-ahead log that lost its end after it was copied into the database lays old pages over new ones. The file may
 * then be sound and still hold parts of two versions, so nothing that is derived can be trusted.
 */
function deriveAfresh(book: Book, onProgress?: Progress): Promise<void> {
  return book.transact(async (db, noteBulk) => {
    noteBulk();
    const [[lastSeq] = []] = await db.rows(
      'select max(lastSeq, coalesce((select max(seq) from entries), 0)) from state',
    );
    const { turnover } = await rebuild(db, Number(lastSeq), onProgress);
    await db.rows('update state set lastSeq = ?, turnover = ?', [lastSeq, turnover]);
    await db.rows('delete from actions where id > (select revision from state)');
  });
}

/** Brings back what a book lacks of its own log, as when the end of its write-ahead log was lost. */
export function catchUp(book: Book, known: Version, onProgress?: Progress): Promise<Recovered> {
  return withLog(async () => {
    const now = await book.read(summaryOf);
    const log = await readLog(now, known.revision);
    const [newest] = await listCopies();
    await checkIntegrity(book);
    // Where the log cannot take it all the way, a later copy is the better start.
    if (
      known.base !== now.base ||
      (log.missing > 0 && newest?.base === now.base && newest.revision > now.revision)
    )
      throw new DamagedBook('The database is behind its copies');
    await deriveAfresh(book, onProgress).catch((error: unknown) => {
      throw error instanceof ValidationError ? new DamagedBook('Its records do not fit together') : error;
    });
    const recovered = await replay(book, log);
    if (recovered.missing === 0 && log.last && log.last.entries !== (await book.read(summaryOf)).entries)
      throw new DamagedBook('It has lost older entries too');
    book.logged = log.revision;
    return recovered;
  });
}

export interface Offer extends Copy {
  /** The log goes on from it. Its time, entries and cash are then those at the log's end. */
  withChanges: boolean;
}

/** The copies to choose from. The last copy of books that are no longer the open ones comes with all that was done after it. */
export async function listOffers(book: Book): Promise<Offer[]> {
  const now = await book.read(summaryOf);
  const all = await listCopies();
  const copies = all.filter((copy, place) => {
    const isPresent =
      copy.base === now.base &&
      copy.revision === now.base &&
      now.revision === now.base &&
      now.currency !== null;
    return (
      (copy.base === NO_BASE || copy.revision !== all[place - 1]?.revision) && !(isPresent && all.length > 1)
    );
  });
  return Promise.all(
    copies.map(async (copy, place) => {
      const withChanges =
        copy.base !== NO_BASE &&
        copy.base !== copies[place - 1]?.base &&
        (copy.base !== now.base || now.currency === null);
      const { time, entries, cash } = (withChanges && (await readLog(copy)).last) || copy;
      return { ...copy, time, entries, cash, withChanges };
    }),
  );
}

interface CheckedFile {
  source: Source;
  file: Inspected;
}

export type CheckedCopy = { copy: Copy } & (CheckedSnapshot | CheckedFile);

async function checkFile({ name }: Copy, onProgress?: Progress): Promise<CheckedFile> {
  const source = await openCopy(name);
  const file = await inspectBackup(source, onProgress).catch((error: unknown) => {
    // Whatever the garbled text looked like, it is a copy that the app wrote and that has been damaged since.
    throw error instanceof BadFile && error.code !== 'file.newer' ? new BadFile('cutShort') : error;
  });
  return { source, file };
}

/** Checks an offer's snapshot, or else its copy. If that is damaged, an earlier one and the log give the same books. */
export async function checkOffer(offer: Offer, onProgress?: Progress): Promise<CheckedCopy> {
  const copies = (await listCopies()).filter(
    ({ name, base }) => name === offer.name || (offer.withChanges && base === offer.base),
  );
  let fault: unknown = new BadFile('cutShort');
  for (const copy of copies) {
    try {
      return { copy, ...((await checkSnapshot(copy)) ?? (await checkFile(copy, onProgress))) };
    } catch (error) {
      if (!(error instanceof BadFile)) throw error;
      if (error.code === 'file.newer') fault = error;
    }
  }
  throw fault;
}

export async function replaceBook(
  book: Book,
  source: Source,
  file: Inspected,
  onProgress: Progress,
  continues?: Version,
): Promise<void> {
  await perform(book, (writer) => restoreBackup(writer, source, file, stage(onProgress, 0, 0.5)), {
    continues,
    onProgress: stage(onProgress, 0.5, 1),
  });
}

async function dropIfDamaged(copy: Copy): Promise<void> {
  await checkFile(copy).catch(async (error: unknown) => {
    if (error instanceof BadFile) await vault.copies.remove(copy.name);
  });
}

/** Call it within `withCopies`, so that the new books' first copy finds what this notes. */
async function replaceWithCopy(
  book: Book,
  checked: CheckedCopy,
  onProgress: Progress,
  continues?: Version,
): Promise<void> {
  const { copy } = checked;
  onProgress(0);
  let sound: boolean;
  if ('snapshot' in checked && (await putBackSnapshot(book, checked.snapshot, continues))) {
    sound = await isAsWritten(copy, checked.snapshot);
    // The books go on at this copy's version, and would get no other while a damaged one stood for it.
    if (continues && !sound) await dropIfDamaged(copy).catch(() => undefined);
  } else {
    const checkedBy = 'file' in checked ? 0 : 0.3;
    const { source, file } =
      'file' in checked ? checked : await checkFile(copy, stage(onProgress, 0, checkedBy));
    await replaceBook(book, source, file, stage(onProgress, checkedBy, 1), continues);
    sound = file.format === FORMAT;
  }
  if (sound && !continues) await noteRestored(book, copy);
}

/** Replaces the book with a copy. */
export function putBackCopy(book: Book, checked: CheckedCopy, onProgress: Progress): Promise<void> {
  return withCopies(() => replaceWithCopy(book, checked, onProgress));
}

/** Replaces the book with a copy, and replays the log over it. */
export function recover(book: Book, checked: CheckedCopy, onProgress: Progress): Promise<Recovered> {
  const { copy } = checked;
  return withCopies(() =>
    withLog(async () => {
      const { known } = await knownVersions();
      const isEmpty = (await book.read(summaryOf)).currency === null;
      const log = await readLog(copy, known && (isEmpty || known.base === copy.base) ? known.revision : 0);
      // An empty book takes the copy's version. If the app is then ended, the next start finds it behind, and catches up.
      const continues = isEmpty && known?.base === copy.base ? copy : undefined;
      await replaceWithCopy(book, checked, onProgress, continues);
      // A book that stopped half way must not be added to.
      const recovered = await replay(book, log).catch((error: unknown) => {
        if (continues) book.fail(error);
        throw error;
      });
      if (continues) book.logged = log.revision;
      return recovered;
    }),
  );
}
