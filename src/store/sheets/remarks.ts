import type { Thousandths } from '@/books/numbers/money';
import type { Cause } from '@/files/sheets/cells';
import type { Cell } from '@/files/sheets/table';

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
