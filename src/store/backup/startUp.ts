import type { Progress } from '@/books/bytes';
import type { Book } from '../database/book';
import { knownVersions } from './copyList';
import type { Recovered } from './recovery';
import { summaryOf } from './summary';

/** Makes sure that the book's next revision is above this one. */
export async function skipTo(book: Book, revision: number): Promise<void> {
  await book.read((db) => db.rows('update state set revision = max(revision, ?)', [revision]));
}

/**
 * Compares a book that has just been opened with what is known of it outside the database, and starts its change log.
 * Gives what was brought back, if it was behind.
 */
export async function checkAgainstLog(book: Book, onProgress?: Progress): Promise<Recovered | null> {
  const { known, held } = await knownVersions();
  const { base, revision, currency } = await book.read(summaryOf);
  book.logged = held?.base === base ? Math.min(held.revision, revision) : base;
  if (!known || known.revision <= revision) return null;
  // New books go on from the old ones' revision, so that their copies are the newer.
  if (currency === null) return skipTo(book, known.revision).then(() => null);
  return (await import('./recovery')).catchUp(book, known, onProgress);
}
