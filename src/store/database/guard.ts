import type { Answers } from '@/books/errors';
import type { Book } from './book';
import type { Writer } from './writer';

/** Stands between every action on a book and its saving. */
export interface Guard {
  /** Questions that are settled, and so are never put to the user. */
  answers: Answers;
  /** Runs after the command, in its transaction. Throwing refuses the action. */
  check(writer: Writer): Promise<void>;
}

const guards = new WeakMap<Book, Guard>();

/** Gives the function that lifts it. */
export function guardBook(book: Book, guard: Guard): () => void {
  guards.set(book, guard);
  return () => void guards.delete(book);
}

export function guardOf(book: Book): Guard | undefined {
  return guards.get(book);
}
