import type { Day } from '@/books/calendar/day';
import { MAX_EXACT, type Thousandths } from '@/books/numbers/money';
import { isBlank, type Column, type Sheet } from './columns';
import { dateColumn, type DateColumn, type DateOrder } from './dates';
import { decimalMarkOf, numberColumn, type DecimalMark, type NumberColumn } from './numbers';
import type { Cell } from './table';
import { wordKey } from './vocabulary';

export type Cause =
  | 'date'
  | 'future'
  | 'amount'
  | 'type'
  | 'sign'
  | 'costCameIn'
  | 'bothWays'
  | 'tooLong'
  | 'cells'
  | 'name'
  | 'account'
  | 'refund'
  | 'total'
  | 'known';

/** A row that is left out, and why. `line` counts from 1, as a spreadsheet does. */
export class LeftOut {
  line = 0;
  constructor(
    readonly cause: Cause,
    readonly text: Cell = '',
  ) {}
}

export interface SheetAnswers {
  order?: DateOrder;
  mark?: DecimalMark;
}

const DATES: readonly Column[] = ['date', 'purchaseDate', 'since'];
const AMOUNTS: readonly Column[] = ['amount', 'moneyIn', 'moneyOut', 'discount', 'owes'];
const MEASURES: readonly Column[] = [
  'quantity',
  'unitPrice',
  'unitCost',
  'salePrice',
  'reorderLevel',
  'usefulLifeMonths',
];
const TOTAL = /^(grand |sub ?|sous )?tota(l|les|ux|ls)\b|^(solde|saldo|balance|sum|suma|somme)\b/;

/** Reads the cells of a sheet's rows, each column in the one way that its cells, or the user, settle. */
export class Rows {
  readonly leftOut: LeftOut[] = [];
  readonly dates = new Map<Column, DateColumn>();
  readonly numbers = new Map<Column, NumberColumn>();
  private readonly places: Partial<Record<Column, number>> = {};
  private row: Cell[] = [];

  constructor(
    private readonly sheet: Sheet,
    readonly digits: number,
    answers: SheetAnswers,
  ) {
    sheet.columns.forEach((column, place) => column && (this.places[column] = place));
    const used = (columns: readonly Column[]): Column[] => columns.filter((column) => this.has(column));
    const fileMark = decimalMarkOf(used([...AMOUNTS, ...MEASURES]).flatMap((column) => this.cells(column)));
    for (const column of used(DATES)) this.dates.set(column, dateColumn(this.cells(column), answers.order));
    for (const column of used([...AMOUNTS, ...MEASURES])) {
      const style = {
        kind: AMOUNTS.includes(column) ? 'amount' : 'measure',
        digits,
        decimalMark: '.',
      } as const;
      this.numbers.set(
        column,
        numberColumn(
          this.cells(column),
          style,
          decimalMarkOf(this.cells(column)) ?? fileMark ?? answers.mark,
        ),
      );
    }
  }

  has(column: Column): boolean {
    return this.places[column] !== undefined;
  }

  cells(column: Column): Cell[] {
    return this.sheet.table.slice(this.sheet.header + 1).map((row) => row[this.places[column] ?? -1] ?? '');
  }

  /** Reads the rows from one place to another. A row for which `read` throws a LeftOut is noted, never dropped unseen. */
  each(read: () => void, from = 0, to = Infinity): void {
    const { table, header } = this.sheet;
    const width = table[header]?.length ?? Infinity;
    const headerText = table[header]?.join();
    for (let place = Math.max(from, header + 1); place < Math.min(to, table.length); place += 1) {
      this.row = table[place] ?? [];
      if (this.row.every(isBlank) || this.row.join() === headerText) continue;
      try {
        if (!this.row.slice(width).every(isBlank)) throw new LeftOut('cells');
        read();
      } catch (fault) {
        if (!(fault instanceof LeftOut)) throw fault;
        const isTotal = fault.cause === 'date' && this.row.some((cell) => TOTAL.test(wordKey(cell)));
        this.leftOut.push(Object.assign(isTotal ? new LeftOut('total') : fault, { line: place + 1 }));
      }
    }
  }

  text(column: Column, most = Infinity): string {
    const text = String(this.row[this.places[column] ?? -1] ?? '').trim();
    if (text.length > most) throw new LeftOut('tooLong', `${text.slice(0, 20)}…`);
    return text;
  }

  /** The name of an item or person, which a row of totals does not have. */
  name(column: Column): string {
    const name = this.text(column, 60);
    if (name === '' || /^(grand |sub|sous )?tota(l|les|ux|ls)$/.test(wordKey(name)))
      throw new LeftOut(name === '' ? 'name' : 'total');
    return name;
  }

  day(column: Column, latest: Day): Day | null {
    const cell = this.row[this.places[column] ?? -1] ?? '';
    const day = isBlank(cell) ? null : this.dates.get(column)?.read(cell);
    if (!isBlank(cell) && !day) throw new LeftOut('date', cell);
    if (day && day > latest) throw new LeftOut('future', cell);
    return day ?? null;
  }

  /** Null for an empty cell, or the dash that accountants write for nothing. */
  number(column: Column, signed = false): Thousandths | null {
    const cell = this.row[this.places[column] ?? -1] ?? '';
    if (isBlank(cell) || /^\s*[-–]\s*$/.test(String(cell))) return null;
    const value = this.numbers.get(column)?.read(cell) ?? NaN;
    if (!(Math.abs(value) <= MAX_EXACT) || (value < 0 && !signed)) throw new LeftOut('amount', cell);
    return value;
  }
}
