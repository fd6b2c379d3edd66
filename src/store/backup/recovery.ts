import { stage, type Progress, type Source } from '@/books/bytes';
import { ValidationError } from '@/books/errors';
import type { Replay } from '@/books/safety/changeLog';
import { NO_BASE, type Copy, type Version } from '@/books/safety/copies';
import { BadFile } from '@/files/backup/fault';
import { inspectBackup, type Inspected } from '@/files/backup/inspect';
import { DamagedBook, type Book } from '../database/book';
import { perform } from '../database/perform';
import { rebuild } from '../ledger/derive';
import { readLog, withLog } from './changeLog';
import { openCopy } from './copies';
import { knownVersions, listCopies } from './copyList';
import { checkIntegrity } from './integrity';
import { putBackWhatFits } from './putBack';
import { restoreBackup } from './restore';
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

export interface CheckedCopy {
  copy: Copy;
  source: Source;
  file: Inspected;
}

/** Checks an offer's copy. If that is damaged, an earlier one and the log give the same books. */
export async function checkOffer(offer: Offer, onProgress?: Progress): Promise<CheckedCopy> {
  const copies = (await listCopies()).filter(
    ({ name, base }) => name === offer.name || (offer.withChanges && base === offer.base),
  );
  let fault: unknown = new BadFile('cutShort');
  for (const copy of copies) {
    try {
      const source = await openCopy(copy.name);
      return { copy, source, file: await inspectBackup(source, onProgress) };
    } catch (error) {
      if (!(error instanceof BadFile)) throw error;
      // Whatever the garbled text looked like, it is a copy that the app wrote and that has been damaged since.
      fault = error.code === 'file.newer' ? error : fault;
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

/** Replaces the book with a copy, and replays the log over it. */
export function recover(
  book: Book,
  { copy, source, file }: CheckedCopy,
  onProgress: Progress,
): Promise<Recovered> {
  return withLog(async () => {
    const { known } = await knownVersions();
    const isEmpty = (await book.read(summaryOf)).currency === null;
    const log = await readLog(copy, known && (isEmpty || known.base === copy.base) ? known.revision : 0);
    // An empty book takes the copy's version. If the app is then ended, the next start finds it behind, and catches up.
    const continues = isEmpty && known?.base === copy.base ? copy : undefined;
    await replaceBook(book, source, file, onProgress, continues);
    // A book that stopped half way must not be added to.
    const recovered = await replay(book, log).catch((error: unknown) => {
      if (continues) book.fail(error);
      throw error;
    });
    if (continues) book.logged = log.revision;
    return recovered;
  });
}
