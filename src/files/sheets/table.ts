import { ValidationError } from '@/books/errors';

/** Only an .xlsx knows that a cell is a number. Its dates come as `YYYY-MM-DD`. */
export type Cell = string | number;
export type Table = Cell[][];

/** A cell to write. An amount or quantity is thousandths. */
export type Written = string | { day: string } | { thousandths: number } | null;

export const MAX_SHEET_BYTES = 40_000_000;
export const MAX_UNPACKED_BYTES = 200_000_000;
export const MAX_ROWS = 200_000;
export const MAX_COLUMNS = 100;

export function badSheet(
  cause: 'unreadable' | 'tooBig' | 'oldExcel' | 'empty' | 'quotes',
  line = 0,
): ValidationError {
  return new ValidationError(`sheet.${cause}`, undefined, { line });
}
