import type { Thousandths } from '@/books/numbers/money';
import { looksLikeDate, readingsOf, withoutTime } from './dates';
import { isDash, roughNumber, withoutUnit } from './numbers';
import { isBlank, type Cell, type Row } from './table';
import { remembered } from './remembered';
import { labelIn } from './words';

const SAMPLED_CELLS = 80;
const SAMPLED_ROWS = 200;

/** What the cells of a table's columns look like, from a sample of each. */
export class Profile {
  /** The first rows that are not labelled as totals. */
  readonly rows: Row[];
  /** A column's first cells that hold something. */
  readonly cells: (place: number) => Cell[];
  private readonly number = remembered(roughNumber);

  constructor(rows: readonly Row[]) {
    const isEntry = ({ cells }: Row): boolean =>
      !cells.some((cell) => typeof cell === 'string' && /^(total|profit)$/.test(labelIn(cell) ?? ''));
    const first = rows.slice(0, SAMPLED_ROWS);
    // Where every row is a day's total, those are the entries.
    this.rows = first.some(isEntry) ? first.filter(isEntry) : first;
    this.cells = remembered((place) => {
      const found: Cell[] = [];
      for (let row = 0; row < rows.length && found.length < SAMPLED_CELLS; row += 1) {
        const cell = rows[row]?.cells[place];
        if (cell !== undefined && !isBlank(cell) && !isDash(cell)) found.push(cell);
      }
      return found;
    });
  }

  /** The share of a column's cells that pass a test; `empty` if it has none. */
  share(place: number, test: (cell: Cell) => unknown, empty = 0): number {
    const cells = this.cells(place);
    return cells.length === 0 ? empty : cells.filter(test).length / cells.length;
  }

  numbers(place: number, empty = 0): number {
    return this.share(
      place,
      (cell) => !Number.isNaN(this.number(withoutUnit(cell))) && !looksLikeDate(cell),
      empty,
    );
  }

  /** Cells that could be dates, if the header says so: a serial number or a day alone is one too. */
  possibleDates(place: number): number {
    return this.share(place, (cell) => readingsOf(cell).dayFirst ?? readingsOf(cell).monthFirst, 1);
  }

  /** Whether a column holds sums of money, and not codes, telephone numbers or the numbers of its rows. */
  holdsAmounts(place: number): boolean {
    const values = this.cells(place).map(this.number);
    const isCode =
      this.share(place, (cell) => /^(\+?\d{9,}|0\d+)$/.test(String(cell).replace(/ /g, ''))) > 0.5;
    return (
      this.share(place, (cell) => !Number.isNaN(this.number(cell))) >= 0.5 &&
      values.some(Boolean) &&
      !isCode &&
      !this.countsUp(place)
    );
  }

  countsUp(place: number): boolean {
    const values = this.cells(place)
      .map(this.number)
      .filter((value) => !Number.isNaN(value));
    return (
      values.length > (values[0] === 1000 ? 1 : 3) &&
      values.every((value, row) => row === 0 || value - (values[row - 1] ?? 0) === 1000)
    );
  }

  /** Null for a cell that holds no number. */
  value({ cells }: Row, place: number): Thousandths | null {
    const value = isBlank(cells[place]) ? NaN : this.number(withoutUnit(cells[place] ?? ''));
    return Number.isNaN(value) ? null : value;
  }

  /** Whether nearly every figure of a column is what its row's other cells give. */
  follows(place: number, expected: (row: Row) => Thousandths): boolean {
    const rows = this.rows.filter((row) => this.value(row, place));
    const close = rows.filter(
      (row) => Math.abs(Math.abs(this.value(row, place) ?? 0) - Math.abs(expected(row))) <= 10,
    );
    return rows.length > 0 && close.length >= 0.75 * rows.length;
  }

  recursOnOtherDays(place: number, date: number): boolean {
    const rows = this.rows.filter(({ cells }) => !isBlank(cells[place]) && !isBlank(cells[date]));
    const values = new Set(rows.map(({ cells }) => cells[place]));
    const pairs = new Set(rows.map(({ cells }) => `${cells[place]} ${withoutTime(cells[date] ?? '')}`));
    return pairs.size > 1.2 * values.size;
  }

  /** Whether the dates of a column go down the page from the newest. */
  newestFirst(place: number): boolean {
    const [first = 0, ...others] = this.cells(place).flatMap((cell) => {
      const parts = readingsOf(cell).dayFirst ?? readingsOf(cell).monthFirst;
      return parts ? parts.year * 10_000 + parts.month * 100 + parts.day : [];
    });
    return first > (others.pop() ?? first);
  }
}
