import type { Day } from '@/books/calendar/day';
import { MAX_EXACT, type Thousandths } from '@/books/numbers/money';
import type { NumberStyle } from '@/books/numbers/readNumber';
import { inSteps, type Pause } from '@/books/steps';
import { clipped } from '@/books/text';
import { DATES, holdsNumbers, MEASURES, type Column, type Columns } from './columns';
import { periodIn, withoutTime, type DateOrder } from './dates';
import { dateEvidence, DayReader, type DateDoubt } from './days';
import type { Table } from './layouts';
import {
  columnReader,
  isDash,
  marksIn,
  withoutUnit,
  type DecimalMark,
  type Marks,
  type NumberDoubt,
} from './numbers';
import { remembered } from './remembered';
import type { Cell, Row } from './table';

/** The causes that the owner should look into. */
export const FAULTS = [
  'date',
  'noDate',
  'future',
  'amount',
  'type',
  'sign',
  'costCameIn',
  'cells',
  'name',
  'account',
  'refund',
] as const;
/** A `sum` or a `balance` was told from its figure or its words, so it may be an entry after all. */
export type Cause =
  (typeof FAULTS)[number] | 'total' | 'sum' | 'balance' | 'failed' | 'noAmount' | 'inTotalAbove' | 'known';

/** Why a row, or one figure of it, does not come in. */
export class LeftOut {
  constructor(
    readonly cause: Cause,
    readonly text: Cell = '',
  ) {}
}

/** A table that is being imported, with what its columns are now taken for. */
export interface UsedTable extends Table {
  /** Its place among the file's tables. */
  index: number;
  columns: Columns;
}

export interface Spelling {
  order?: DateOrder;
  mark?: DecimalMark;
  /** That of the first date which has none. */
  year?: number;
}

/** What the file leaves open, with the answer that is in use, if there is one. */
export interface Doubts extends Spelling {
  dateDoubt?: DateDoubt;
  numberDoubt?: NumberDoubt;
}

/** Reads the cells of a table's rows. */
export class TableCells {
  private readonly places: Partial<Record<Column, number>> = {};

  constructor(
    readonly table: UsedTable,
    readonly digits: number,
    private readonly numbers: readonly (((cell: Cell) => Thousandths) | undefined)[],
  ) {
    table.columns.forEach((column, place) => column && (this.places[column] ??= place));
  }

  /** −1 if the table has no such column. */
  placeOf(column: Column): number {
    return this.places[column] ?? -1;
  }

  has(column: Column): boolean {
    return this.places[column] !== undefined;
  }

  placesOf(wanted: (column: Column) => boolean): number[] {
    return this.table.columns.flatMap((column, place) => (column && wanted(column) ? place : []));
  }

  cell({ cells }: Row, column: Column): Cell {
    const place = this.places[column];
    return place === undefined ? '' : (cells[place] ?? '');
  }

  text(row: Row, column: Column, most = Infinity): string {
    const place = this.places[column];
    const cell = place === undefined ? '' : (row.cells[place] ?? '');
    if (typeof cell === 'number') return String(cell);
    return cell === '' || (cell.length < 4 && isDash(cell))
      ? ''
      : cell.length > most
        ? shortened(cell, most)
        : cell;
  }

  /** Null for an empty cell or a dash, and NaN for one that is no number. */
  numberAt({ cells }: Row, place: number): Thousandths | null {
    const cell = cells[place];
    if (cell === undefined || cell === '') return null;
    const value = this.numbers[place]?.(cell) ?? NaN;
    return Math.abs(value) <= MAX_EXACT ? value : isDash(cell) ? null : NaN;
  }

  number(row: Row, column: Column): Thousandths | null {
    const place = this.places[column];
    return place === undefined ? null : this.numberAt(row, place);
  }

  /** A separator inside a cell that has no quotation marks pushes the rest of its line one column on. */
  slipped({ cells }: Row): boolean {
    return this.table.width > 0 && cells.length > this.table.width;
  }
}

/** A long text must not cost its row its place in the books. */
export function shortened(text: string, most: number): string {
  return text.length <= most ? text : `${clipped(text, most - 1)}…`;
}

/** Settles for a whole file how its dates and numbers are written. */
export class FileCells {
  readonly doubts: Doubts = { dateDoubt: undefined, numberDoubt: undefined };
  private order: DateOrder | undefined;
  private readonly distinct = new Map<UsedTable, Set<Cell>[]>();
  private readonly marks = new Map<Set<Cell>, DecimalMark | undefined>();

  constructor(
    private readonly digits: number,
    private readonly latest: Day,
  ) {}

  async settle(tables: readonly UsedTable[], answers: Spelling, pause: Pause): Promise<void> {
    const { latest } = this;
    const [dates, numbers]: [{ cells: Set<Cell>; month: number }[], (Marks & { cells: Set<Cell> })[]] = [
      [],
      [],
    ];
    for (const table of tables) {
      const months = [table.tab, ...table.titles].map(
        (title) => periodIn(title, Number(latest.slice(0, 4))).month,
      );
      const columns = table.columns.map(() => new Set<Cell>());
      for (const [place, cells] of columns.entries()) {
        const column = table.columns[place];
        if (!column || !(DATES.includes(column) || holdsNumbers(column))) continue;
        const isDate = DATES.includes(column);
        await inSteps(table.rows, pause, ({ cells: own }) =>
          cells.add(isDate ? withoutTime(own[place] ?? '') : (own[place] ?? '')),
        );
        if (isDate) dates.push({ cells, month: months.findLast(Boolean) ?? 0 });
        else numbers.push({ cells, ...(await marksIn(cells, this.styleOf(column), pause)) });
      }
      if (!table.columns.includes('date'))
        dates.push({ cells: new Set([table.tab, ...table.titles]), month: 0 });
      this.distinct.set(table, columns);
    }

    const { proven, doubt, likely } = dateEvidence(dates, latest);
    this.order = proven ?? answers.order ?? likely;
    if (doubt) Object.assign(this.doubts, { dateDoubt: doubt, order: this.order });
    const only = (marks: Set<DecimalMark>): DecimalMark | undefined =>
      marks.size === 1 ? [...marks][0] : undefined;
    const fileMark = only(new Set(numbers.flatMap(({ marks }) => [...marks])));
    const answer = answers.mark ?? numbers.find((column) => column.likely)?.likely;
    for (const { cells, marks, doubt: numberDoubt } of numbers) {
      const mark = only(marks) ?? fileMark;
      this.marks.set(cells, mark ?? answer);
      if (!mark && numberDoubt && !this.doubts.numberDoubt)
        Object.assign(this.doubts, { numberDoubt, mark: answer });
    }
  }

  of(table: UsedTable): TableCells {
    const numbers = table.columns.map((column, place) => {
      if (!column || !holdsNumbers(column)) return undefined;
      const cells = this.cellsOf(table, place);
      const read = columnReader(cells, this.styleOf(column), this.marks.get(cells));
      return remembered((cell: Cell) => read(column === 'quantity' ? withoutUnit(cell) : cell));
    });
    return new TableCells(table, this.digits, numbers);
  }

  /** The different cells of a column of dates or numbers. */
  cellsOf(table: UsedTable, place: number): Set<Cell> {
    return this.distinct.get(table)?.[place] ?? new Set();
  }

  dayReader(year: number): DayReader {
    return new DayReader(this.order, year, this.latest);
  }

  private styleOf(column: Column): NumberStyle {
    return { kind: MEASURES.includes(column) ? 'measure' : 'amount', digits: this.digits, decimalMark: '.' };
  }
}
