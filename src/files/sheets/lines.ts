import type { Day } from '@/books/calendar/day';
import { amountFor, fitsExactly, type Thousandths } from '@/books/numbers/money';
import { inSteps, type Pause } from '@/books/steps';
import { LeftOut, type TableCells } from './cells';
import { holdsEntries, wayOfColumn, type Column } from './columns';
import type { RowDay } from './rowDays';
import { fits, RunningBalance, type Movement, type Step } from './runningBalance';
import type { Cell, Row } from './table';
import { remembered } from './remembered';
import { labelIn, paymentIn, type Label } from './words';

/** An amount of a row, which is one entry unless the row is a total. */
export interface Figure {
  place: number;
  /** With the sign that it is written with. */
  amount: Thousandths;
  /** 1 for money in and −1 for money out, once that is known. */
  way: 1 | -1 | 0;
  /** On credit, so that a running balance may not follow it. */
  unpaid: boolean;
  leftOut: LeftOut | undefined;
}

/** A row of a table of transactions, as far as it can be read without the books. */
export interface Line {
  row: Row;
  day: Day | null;
  /** It has a date of its own, and some words. */
  dated: boolean;
  worded: boolean;
  label: Label | undefined;
  /** The text that gave the label. */
  labelText: Cell;
  figures: Figure[];
  balance: Thousandths | null;
  /** Why none of its figures comes in. */
  leftOut: LeftOut | undefined;
}

const FAILED = new LeftOut('failed');
const IN_TOTAL_ABOVE = new LeftOut('inTotalAbove');
const NO_AMOUNT = new LeftOut('noAmount');

/** Columns of names, in which "Total" is a petrol station unless the row has no date. */
const NAMES: readonly (Column | null | undefined)[] = [
  'customer',
  'supplier',
  'payment',
  'status',
  'account',
];

function figuresReader(cells: TableCells): (row: Row) => Figure[] | LeftOut {
  const { columns } = cells.table;
  const directed = cells.placesOf(
    (column) => holdsEntries(column) && column !== 'amount' && column !== 'fee',
  );
  const [amounts, fees] = [
    cells.placesOf((column) => column === 'amount'),
    cells.placesOf((column) => column === 'fee'),
  ];
  const price = cells.placeOf('unitPrice');
  const ways = columns.map(wayOfColumn);

  function add(figures: Figure[], row: Row, places: readonly number[]): void {
    for (const place of places) {
      const amount = cells.numberAt(row, place);
      if (amount === null || amount === 0) continue;
      const leftOut = Number.isNaN(amount) ? new LeftOut('amount', row.cells[place]) : undefined;
      figures.push({ place, amount: amount || 0, way: ways[place] ?? 0, unpaid: false, leftOut });
    }
  }
  /** A price with no quantity beside it is the amount. */
  function addWorked(figures: Figure[], row: Row): LeftOut | undefined {
    add(figures, row, [price]);
    const [figure, quantity] = [figures[0], cells.number(row, 'quantity') ?? 1000];
    if (!figure || figure.leftOut) return undefined;
    if (!fitsExactly(quantity, figure.amount)) return new LeftOut('amount', cells.cell(row, 'quantity'));
    const [whole, discount] = [
      amountFor(quantity, figure.amount, cells.has('quantity') ? cells.digits : Math.max(2, cells.digits)),
      cells.number(row, 'discount') ?? 0,
    ];
    if (whole !== 0 && !(Math.abs(discount) <= Math.abs(whole)))
      return new LeftOut('amount', cells.cell(row, 'discount'));
    figure.amount = whole - Math.sign(whole) * Math.abs(discount);
    if (!figure.amount) figures.pop();
    return undefined;
  }
  // A till may write a receipt's total on its first row, and only quantities and prices on the others.
  const receipt = cells.has('reference') ? cells.placeOf('reference') : columns[0] === 'date' ? -1 : 0;
  let totalled: { row: Row; amount: Thousandths } | undefined;
  function isInTotalAbove(row: Row): boolean {
    if (!totalled || !row.cells[receipt] || row.cells[receipt] !== totalled.row.cells[receipt]) return false;
    const own: Figure[] = [];
    addWorked(own, totalled.row);
    return !!own[0] && totalled.amount > own[0].amount;
  }
  return (row) => {
    const figures: Figure[] = [];
    add(figures, row, directed);
    // Beside columns that give the direction, an amount only repeats them.
    if (figures.length === 0) add(figures, row, amounts);
    const unpriced =
      figures.length === 0 && price >= 0 && amounts.every((place) => cells.numberAt(row, place) === null);
    if (figures[0]) totalled = { row, amount: figures[0].amount };
    if (unpriced && isInTotalAbove(row)) return IN_TOTAL_ABOVE;
    const fault = unpriced ? addWorked(figures, row) : undefined;
    add(figures, row, fees);
    return fault ?? figures;
  };
}

/** Gives the function that reads a row. Null is a row with nothing to say, such as a day with no trade. */
export function lineReader(cells: TableCells): (row: Row, day: RowDay) => Line | null {
  const { columns, layout } = cells.table;
  const figuresOf = figuresReader(cells);
  const [date, isOwnExport] = [cells.placeOf('date'), cells.has('refundOf')];
  const places = layout.sharedDate === undefined ? layout.places : [layout.sharedDate, ...layout.places];
  // A row with a date has its label, if any, near its start or in a column that is used.
  const near = places.filter((place, order) => columns[place] || order < 5);
  const labelOf = remembered((cell: string) =>
    /[a-z\u00c0-\u1fff]{2}/i.test(cell) ? (labelIn(cell) ?? 'words') : undefined,
  );
  // In a statement, what is pending has not happened. In an owner's own sheet it has not been paid.
  const isStatement = cells.has('balance') && !cells.has('customer') && !cells.has('supplier');
  const hasFailed = remembered(
    (cell: Cell) => paymentIn(cell) === 'failed' || (isStatement && paymentIn(cell) === 'pending'),
  );
  const states = cells.placesOf((column) => column === 'status' || column === 'payment' || column === 'type');

  return (row, { day, own }) => {
    const figures = figuresOf(row);
    const dated = own && !(day instanceof LeftOut && day.cause === 'date');
    const balance = cells.number(row, 'balance');
    const line: Line = {
      row,
      day: day instanceof LeftOut ? null : day,
      dated,
      worded: isOwnExport && dated,
      label: undefined,
      labelText: '',
      figures: figures instanceof LeftOut ? [] : figures,
      balance: Number.isNaN(balance) ? null : balance,
      leftOut: undefined,
    };
    for (const place of line.worded ? [] : dated ? near : places) {
      const cell = row.cells[place];
      if (typeof cell !== 'string' || cell === '' || (place === date && dated) || cells.numberAt(row, place))
        continue;
      const label = labelOf(cell);
      line.worded ||= label !== undefined;
      if (label === undefined || label === 'words' || (dated && NAMES.includes(columns[place]))) continue;
      if (!line.label || line.label === 'maybeTotal') [line.label, line.labelText] = [label, cell];
    }
    if (cells.slipped(row)) line.leftOut = new LeftOut('cells');
    else if (states.some((place) => hasFailed(row.cells[place] ?? ''))) line.leftOut = FAILED;
    else if (figures instanceof LeftOut) line.leftOut = figures;
    else if (figures.length > 0) line.leftOut = day instanceof LeftOut ? day : undefined;
    else if (line.balance !== null || (line.worded && row.cells.filter((cell) => cell !== '').length > 1))
      line.leftOut = NO_AMOUNT;
    else return null;
    return line;
  };
}

/** The steps of the running balance of the lines that `movementOf` gives something for. */
export async function balanceSteps<Moved extends Movement>(
  lines: readonly Line[],
  pause: Pause,
  movementOf: (line: Line) => Moved | undefined,
): Promise<{ rows: Moved[]; steps: Step<Moved>[] }> {
  const rows: Moved[] = [];
  await inSteps(lines, pause, (line) => {
    const movement = movementOf(line);
    if (movement) rows.push(movement);
  });
  const running = new RunningBalance(rows);
  await inSteps(rows, pause, running.follow);
  const newestFirst =
    (lines.find(({ day }) => day)?.day ?? '') > (lines.findLast(({ day }) => day)?.day ?? '');
  return { rows, steps: running.steps(newestFirst) };
}

/** Where the running balance moves by just one figure, it tells which way that went. Gives the figures that it told of. */
export async function directByBalance(lines: readonly Line[], pause: Pause): Promise<Map<Figure, 1 | -1>> {
  const { steps } = await balanceSteps(lines, pause, (line) => {
    if (line.label === 'total' || line.label === 'profit') return undefined;
    const [figure, ...others] = line.label === 'balance' || line.leftOut === FAILED ? [] : line.figures;
    const net = others.reduce((total, { amount, way }) => total + way * Math.abs(amount), 0);
    return { figure, net, loose: figure?.amount ?? 0, balance: line.balance };
  });
  const fitting = steps.filter(fits);
  const ways = new Map<Figure, 1 | -1>();
  if (fitting.length * 2 < steps.length || fitting.every(({ assumed }) => assumed)) return ways;
  await inSteps(fitting, pause, ({ rows: [row, other], change, net }) => {
    if (row?.figure && !other) ways.set(row.figure, change > net ? 1 : -1);
  });
  return ways;
}
