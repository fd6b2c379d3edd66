import { ValidationError } from '@/books/errors';
import { remembered } from './remembered';

/** Only a workbook knows that a cell is a number. Its dates come as `YYYY-MM-DD`. */
export type Cell = string | number;

/** A row that holds something, up to its last such cell. */
export interface Row {
  /** Counts from 1, as a spreadsheet does. */
  line: number;
  cells: Cell[];
  /** How many cells a line of text has, empty ones included. Zero in a workbook, where no cell can slip sideways. */
  width: number;
}

/** One sheet of a workbook, or all of a text file. */
export interface Tab {
  name: string;
  rows: Row[];
}

/** A cell to write. An amount or quantity is thousandths. */
export type Written = string | { day: string } | { thousandths: number } | null;

// With these, the largest import stays within a heap of 256 MB.
export const MAX_FILE_BYTES = 15_000_000;
export const MAX_ROWS = 110_000;
export const MAX_COLUMNS = 100;
export const MAX_CELLS = 2_000_000;
const MAX_TEXTS = 450_000;
/** The items and people that one file may add. */
export const MAX_NAMES = 10_000;
export const MAX_CATEGORIES = 500;
export const MAX_TABS = 400;

export function badSheet(
  cause: 'unreadable' | 'tooBig' | 'tooManyNames' | 'tooBigAtOnce' | 'locked' | 'empty' | 'quotes',
  line = 0,
): ValidationError {
  return new ValidationError(`sheet.${cause}`, undefined, { line });
}

export function isBlank(cell: Cell | undefined): boolean {
  return cell === undefined || cell === '';
}

/** Gathers a file's rows, and refuses it as soon as it passes a limit. */
export class TabCollector {
  private readonly byName = new Map<string, Row[]>();
  private rows = 0;
  private cells = 0;
  private texts = 0;
  /** Equal texts that come near each other are kept once. */
  private readonly shared = remembered((text: string) => {
    if ((this.texts += 1) > MAX_TEXTS) throw badSheet('tooBig');
    return text;
  });

  /** The cells have no spaces around them. */
  add(tab: string, line: number, cells: readonly Cell[], width = 0): void {
    let used = cells.length;
    while (used > 0 && isBlank(cells[used - 1])) used -= 1;
    if (used === 0) return;
    const rows = this.byName.get(tab) ?? [];
    if (rows.length === 0) this.byName.set(tab, rows);
    this.rows += 1;
    this.cells += used;
    if (used > MAX_COLUMNS || this.rows > MAX_ROWS || this.cells > MAX_CELLS || this.byName.size > MAX_TABS)
      throw badSheet('tooBig');
    const kept = cells.slice(0, used);
    for (let place = 0; place < used; place += 1) {
      const cell = kept[place];
      if (cell && typeof cell === 'string') kept[place] = this.shared(cell);
    }
    rows.push({
      line: Math.max(line, (rows[rows.length - 1]?.line ?? 0) + 1),
      cells: kept,
      width,
    });
  }

  /** Those of the named tabs that hold anything. */
  tabs(names: readonly string[]): Tab[] {
    return names.flatMap((name) => {
      const rows = this.byName.get(name);
      return rows ? { name, rows } : [];
    });
  }
}
