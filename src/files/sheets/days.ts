import type { Day } from '@/books/calendar/day';
import {
  dayOf,
  isWeekday,
  looksLikeDate,
  periodIn,
  readingsOf,
  withoutTime,
  type DateOrder,
  type DateParts,
} from './dates';
import type { Cell } from './table';
import { remembered } from './remembered';

/** A cell that can be read both ways. */
export type DateDoubt = { text: string; yearless?: true } & Record<DateOrder, Day>;

const ORDERS = ['dayFirst', 'monthFirst'] as const;

export interface DateEvidence {
  /** What some cell proves. */
  proven?: DateOrder;
  doubt?: DateDoubt;
  /** Where nothing is proven: the only reading that fits the titles' months, or that has no day still to come. */
  likely?: DateOrder;
}

/** What the date cells of a whole file say of their order. Each column comes with the month of its title, or 0. */
export function dateEvidence(
  columns: readonly { cells: Set<Cell>; month: number }[],
  latest: Day,
): DateEvidence {
  const [proven, offMonth, inFuture] = [new Set<DateOrder>(), new Set<DateOrder>(), new Set<DateOrder>()];
  let doubt: DateDoubt | undefined;
  for (const { cells, month } of columns) {
    for (const cell of cells) {
      const readings = readingsOf(cell);
      const { dayFirst, monthFirst } = readings;
      if (!dayFirst !== !monthFirst) proven.add(dayFirst ? 'dayFirst' : 'monthFirst');
      if (!dayFirst || !monthFirst || dayFirst.month === monthFirst.month) continue;
      const [first, second] = [dayFirst, monthFirst].map(
        (read) => dayOf({ ...read, year: read.year || Number(latest.slice(0, 4)) }) ?? latest,
      ) as [Day, Day];
      doubt ??= {
        text: String(cell),
        dayFirst: first,
        monthFirst: second,
        ...(dayFirst.year === 0 && { yearless: true }),
      };
      for (const order of ORDERS) {
        if (month > 0 && readings[order]?.month !== month) offMonth.add(order);
        if (dayFirst.year > 0 && (order === 'dayFirst' ? first : second) > latest) inFuture.add(order);
      }
    }
  }
  if (proven.size === 1) return { proven: [...proven][0] };
  const other = (wrong: Set<DateOrder>): DateOrder | undefined =>
    wrong.size === 1 ? ORDERS.find((order) => !wrong.has(order)) : undefined;
  return { doubt, likely: proven.size === 0 ? (other(offMonth) ?? other(inFuture)) : undefined };
}

/** Months so far apart are on two sides of a new year. */
const NEW_YEAR = 10;
/** So are these, where nothing gives the year. */
const HALF_YEAR = 6;

/** Reads a file's dates in their order, and fills in what each leaves out from the titles and dates before it. */
export class DayReader {
  /** Some date took the year that this reader was started with, as nothing had given one. */
  assumedYear = false;
  private month = 0;
  private yearGiven = false;
  private readonly partsOf: (cell: Cell) => DateParts | null;
  private readonly whole = remembered((parts: DateParts) => dayOf(parts));
  /** In a column of "lun. 5" and "mar. 6", the second is no day of March. */
  private weekdaysOnly = false;

  constructor(
    order: DateOrder | undefined,
    private year: number,
    private readonly latest: Day,
  ) {
    this.partsOf = remembered((cell) => {
      const readings = readingsOf(cell);
      return order ? readings[order] : (readings.dayFirst ?? readings.monthFirst);
    });
  }

  /** Takes the year and month that a title or heading names. */
  enter(title: Cell): void {
    const { year, month } = periodIn(title, Number(this.latest.slice(0, 4)));
    this.enterPeriod(year, month);
  }

  /** Either may be 0. */
  enterPeriod(year: number, month: number): void {
    if (year > 0)
      [this.year, this.month, this.yearGiven] = [year, month || (year === this.year ? this.month : 0), true];
    else if (month > 0) this.moveTo(month, 1);
  }

  /** Where the reader is, so that a table beside this one can start from there too. */
  bookmark(): () => void {
    const { year, month, yearGiven } = this;
    return () => Object.assign(this, { year, month, yearGiven });
  }

  startColumn(cells: Iterable<Cell>): void {
    this.weekdaysOnly = [...cells].some(
      (cell) => this.partsOf(cell)?.month === 0 && /^[a-z]/i.test(String(cell)),
    );
  }

  read(cell: Cell): Day | null {
    const parts = this.partsOf(withoutTime(cell));
    if (!parts) return null;
    if (parts.year > 0) {
      this.year = parts.year;
      this.month = parts.month;
      this.yearGiven = true;
      return this.whole(parts);
    }
    const isDayAlone =
      parts.month === 0 ||
      (this.weekdaysOnly && isWeekday(/^[a-z]+(?=\.? ?\d+$)/.exec(String(cell).toLowerCase())?.[0] ?? ''));
    if (!isDayAlone) this.moveTo(parts.month, parts.day);
    this.assumedYear ||= !this.yearGiven && this.month > 0;
    return dayOf({ year: this.year, month: this.month, day: parts.day });
  }

  /** The day that a title or heading gives, as in "Sales of 13 March". */
  dayIn(title: Cell): Day | null {
    return looksLikeDate(title) ? this.read(title) : null;
  }

  private moveTo(month: number, day: number): void {
    const hasCome = (year: number): boolean => (dayOf({ year, month, day }) ?? '') <= this.latest;
    if (
      this.month > 0 &&
      this.month - month >= (this.yearGiven ? NEW_YEAR : HALF_YEAR) &&
      hasCome(this.year + 1)
    )
      this.year += 1;
    else if (
      this.month > 0 &&
      month - this.month >= NEW_YEAR &&
      (!hasCome(this.year) || month - this.month > NEW_YEAR)
    )
      this.year -= 1;
    this.month = month;
  }
}
