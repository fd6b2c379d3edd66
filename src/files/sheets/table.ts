import { Problem } from '@/books/problem';

/** Only an .xlsx knows that a cell is a number. Its dates come as `YYYY-MM-DD`. */
export type Cell = string | number;
export type Table = Cell[][];

/** A cell to write. An amount or quantity is thousandths. */
export type Written = string | { day: string } | { thousandths: number } | null;

export const MOST_SHEET_BYTES = 40_000_000;
export const MOST_UNPACKED_BYTES = 200_000_000;
export const MOST_ROWS = 200_000;
export const MOST_COLUMNS = 100;

export function badSheet(
  cause: 'unreadable' | 'tooBig' | 'oldExcel' | 'empty' | 'quotes',
  line = 0,
): Problem {
  return new Problem(`sheet.${cause}`, undefined, { line });
}
