import type { Thousandths } from '@/books/numbers/money';
import type { Figure, Line } from './lines';

/** One of the sheet's own figures, beside what the rows that come in give for it. */
export interface Check {
  line: number;
  of: 'total' | 'balance';
  sheet: Thousandths;
  ours: Thousandths;
}

/** A row that is a total. */
export interface Found {
  line: Line;
  /** How many rows it adds up; 0 if it does not fit them. */
  rows: number;
  checks: Check[];
}

/** A column's figures down to some row. `lost` is in `all` but does not come in, and `carried` is in no other. */
interface Sums {
  all: Thousandths;
  in: Thousandths;
  out: Thousandths;
  carried: Thousandths;
  lost: Thousandths;
}
const NOTHING: Sums = { all: 0, in: 0, out: 0, carried: 0, lost: 0 };

/** The sums of every column at a row from which a total may count. Those of all columns together are under `EVERY`. */
export interface Mark {
  rows: number;
  sums: Map<number, Sums>;
}
const EVERY = -1;

/** What a total may stand for. A cash book's takes in its opening balance, and a list with types has one for each way. */
function sumsSince(now: Mark, from: Mark, place: number, labelled: boolean): Thousandths[] {
  const since = (column: number, key: keyof Sums): Thousandths =>
    (now.sums.get(column) ?? NOTHING)[key] - (from.sums.get(column) ?? NOTHING)[key];
  const [all, carried] = [since(place, 'all'), since(place, 'carried')];
  const net = since(place, 'in') - since(place, 'out');
  const more = labelled
    ? [since(place, 'in'), since(place, 'out'), net + carried, since(EVERY, 'in') - since(EVERY, 'out')]
    : [];
  return [all, all + carried, net, ...more].map(Math.abs);
}

/** Adds up a table's columns on the way down, and sets a row beside those sums. */
export class ColumnSums {
  private readonly now: Mark = { rows: 0, sums: new Map() };

  get rows(): number {
    return this.now.rows;
  }

  add({ figures, leftOut }: Line): void {
    if (figures.length > 0) this.now.rows += 1;
    for (const figure of leftOut?.cause === 'failed' ? [] : figures) {
      const sums = this.sumsOf(figure.place);
      const size = Math.abs(figure.amount);
      sums.all += figure.amount;
      if (leftOut ?? figure.leftOut) sums.lost += size;
      if (figure.way === 0) continue;
      sums[figure.way > 0 ? 'in' : 'out'] += size;
      this.sumsOf(EVERY)[figure.way > 0 ? 'in' : 'out'] += size;
    }
  }

  carry({ figures }: Line): void {
    if (figures.length > 0) this.now.rows += 1;
    for (const { place, amount } of figures) this.sumsOf(place).carried += amount;
  }

  mark(): Mark {
    return {
      rows: this.now.rows,
      sums: new Map([...this.now.sums].map(([place, sums]) => [place, { ...sums }])),
    };
  }

  private sumsOf(place: number): Sums {
    const sums = this.now.sums.get(place) ?? { ...NOTHING };
    this.now.sums.set(place, sums);
    return sums;
  }

  private lostSince(from: Mark, { place }: Figure): Thousandths {
    return (this.now.sums.get(place)?.lost ?? 0) - (from.sums.get(place)?.lost ?? 0);
  }

  /** The row as the total of those since one of the marks, if it is that. */
  fitting(line: Line, marks: readonly Mark[], leastRows: number): Found | undefined {
    const figures = line.figures.filter(({ leftOut }) => !leftOut);
    const from = marks.find(
      (mark) =>
        this.now.rows - mark.rows >= leastRows &&
        figures.every(({ place, amount }) =>
          sumsSince(this.now, mark, place, !!line.label).includes(Math.abs(amount)),
        ),
    );
    if (!from || figures.length === 0) return undefined;
    const checks = figures.map((figure): Check => {
      const sheet = Math.abs(figure.amount);
      return {
        line: line.row.line,
        of: 'total',
        sheet,
        ours: Math.abs(sheet - this.lostSince(from, figure)),
      };
    });
    return { line, rows: this.now.rows - from.rows, checks };
  }

  /** A total that does not fit is set beside the sum that is nearest to it. */
  differing(line: Line, marks: readonly Mark[]): Found {
    const checks = line.figures.flatMap((figure): Check[] => {
      const sheet = Math.abs(figure.amount);
      const sums = marks.flatMap((mark) =>
        sumsSince(this.now, mark, figure.place, true)
          .slice(0, 5)
          .map((sum) => Math.abs(sum - this.lostSince(mark, figure))),
      );
      const ours = sums
        .filter(Boolean)
        .reduce(
          (best, next) => (Math.abs(next - sheet) < Math.abs(best - sheet) ? next : best),
          sums[0] ?? 0,
        );
      return figure.leftOut ? [] : [{ line: line.row.line, of: 'total', sheet, ours }];
    });
    return { line, rows: 0, checks };
  }
}
