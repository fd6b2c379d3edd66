import type { Progress } from '@/books/bytes';
import type { Tally } from '@/books/figures/totals';
import { yieldToUi } from '@/platform/yieldToUi';
import type { Db } from '../database/book';
import { seqWindows } from '../database/paging';
import { storeDays } from './tally';

/** Works through some places in entry order, a window at a time. Progress is told only between two windows. */
export async function inWindows(
  db: Db,
  tally: Tally,
  [from, to]: [number, number],
  onProgress: Progress,
  work: (first: number, last: number) => Promise<void>,
): Promise<void> {
  for (const [first, last] of seqWindows(from, to)) {
    await work(first, last);
    if (last === to) return;
    await storeDays(db, tally);
    onProgress((last - from) / (to - from));
    await yieldToUi();
  }
}
