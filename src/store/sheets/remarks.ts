import type { Thousandths } from '@/books/numbers/money';
import type { Cause } from '@/files/sheets/cells';
import type { Cell, Pause } from '@/files/sheets/table';

/** Something to say about one row of the file. */
export interface Remark<Why = Cause> {
  tab: string;
  line: number;
  cause: Why;
  text: Cell;
  /** For a row that was taken for a total or a balance, and can be brought in all the same. */
  key?: string;
  amount?: Thousandths;
}

const ROWS_AT_A_TIME = 2500;

/** Works through many things, and gives the screen a turn now and then. */
export async function inSteps<Thing>(
  things: readonly Thing[],
  pause: Pause,
  work: (thing: Thing, place: number) => void,
): Promise<void> {
  for (let from = 0; from < things.length; from += ROWS_AT_A_TIME) {
    if (from > 0) await pause(from / things.length);
    const to = Math.min(things.length, from + ROWS_AT_A_TIME);
    for (let place = from; place < to; place += 1) work(things[place] as Thing, place);
  }
}
