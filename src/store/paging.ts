import type { Book } from './book';
import { getRevision } from './lookups';

/** The book changed while it was being read, so what was read so far holds two different books. */
export class BookChanged extends Error {}

/** Reads a page at a time, each in its own turn, so that a sale never waits for more than one. */
export function steadyReader(book: Book, revision: number): Book['read'] {
  return (query) =>
    book.read(async (db) => {
      if ((await getRevision(db)) !== revision) throw new BookChanged();
      return query(db);
    });
}
