import type { Thousandths } from '@/books/numbers/money';

export interface Movement {
  /** By how much the row should change the balance. */
  net: Thousandths;
  /** A further amount that may have gone either way. */
  loose: Thousandths;
  balance: Thousandths | null;
}

/** The rows that lead from one balance to the next, the last of them with the new balance. */
export interface Step<Row> extends Pick<Movement, 'net' | 'loose'> {
  rows: Row[];
  change: Thousandths;
  /** The first balance is just its own row, so the one before it was probably nothing. */
  assumed: boolean;
}

/** Whether a step's figures make its change, whichever way they went. */
export function fits({ net, loose, change }: Step<unknown>): boolean {
  return loose === 0 ? Math.abs(net) === Math.abs(change) : Math.abs(change - net) === Math.abs(loose);
}

/** Follows a balance through rows in one direction. */
class Walk<Row extends Movement> {
  readonly steps: Step<Row>[] = [];
  /** How many steps are sure and fit. */
  score = 0;
  private rows: Row[] = [];
  private net = 0;
  private loose = 0;
  private last: Thousandths | null = null;

  add(row: Row): void {
    if (row.net !== 0 || row.loose !== 0 || row.balance !== null) this.rows.push(row);
    this.net += row.net;
    this.loose += row.loose;
    if (row.balance === null) return;
    const { rows, net, loose, last } = this;
    const step = { rows, net, loose, change: row.balance - (last ?? 0), assumed: last === null };
    if ((net || loose || step.change) && (!step.assumed || (row.balance > 0 && fits(step)))) {
      this.steps.push(step);
      if (!step.assumed && fits(step)) this.score += 1;
    }
    this.rows = [];
    this.net = this.loose = 0;
    this.last = row.balance;
  }
}

/** Statements come with the oldest or the newest row on top, so their balance is followed both ways. */
export class RunningBalance<Row extends Movement> {
  private readonly down = new Walk<Row>();
  private readonly up = new Walk<Row>();

  constructor(private readonly rows: readonly Row[]) {}

  /** Call it for every row, in order. */
  readonly follow = (row: Row, place: number): void => {
    this.down.add(row);
    this.up.add(this.rows[this.rows.length - 1 - place] as Row);
  };

  /** The earliest first. `newestFirst` decides where the figures fit either way. */
  steps(newestFirst: boolean): Step<Row>[] {
    const [likely, other] = newestFirst ? [this.up, this.down] : [this.down, this.up];
    return (other.score > likely.score ? other : likely).steps;
  }
}
