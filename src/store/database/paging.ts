import { getRevision } from '../queries/lookups';
import type { Book } from './book';

/** The book changed while it was being read, so what was read so far holds two different books. */
export class BookChanged extends Error {}

/** Reads a page at a time, each in its own turn, so that a sale never waits for more than one. */
export function consistentReader(book: Pick<Book, 'read'>, revision: number): Book['read'] {
  return (query) =>
    book.read(async (db) => {
      if ((await getRevision(db)) !== revision) throw new BookChanged();
      return query(db);
    });
}

/** So many places in entry order are worked on at once, which bounds memory and the time between two frames. */
const WINDOW = 2500;

export function* seqWindows(
  from: number,
  to: number,
  size = WINDOW,
): Generator<[first: number, last: number]> {
  for (let first = from; first <= to; first += size) yield [first, Math.min(to, first + size - 1)];
}
