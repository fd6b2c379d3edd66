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

function stepsOf<Row extends Movement>(rows: readonly Row[]): Step<Row>[] {
  const steps: Step<Row>[] = [];
  let [since, net, loose, last]: [Row[], Thousandths, Thousandths, Thousandths | null] = [[], 0, 0, null];
  for (const row of rows) {
    if (row.net !== 0 || row.loose !== 0 || row.balance !== null) since.push(row);
    net += row.net;
    loose += row.loose;
    if (row.balance === null) continue;
    const step = { rows: since, net, loose, change: row.balance - (last ?? 0), assumed: last === null };
    if ((net || loose || step.change) && (!step.assumed || (row.balance > 0 && fits(step)))) steps.push(step);
    [since, net, loose, last] = [[], 0, 0, row.balance];
  }
  return steps;
}

/**
 * The steps of a running balance, the earliest first. Statements come with the oldest or the newest row on top, and
 * `newestFirst` decides where the figures fit either.
 */
export function balanceSteps<Row extends Movement>(rows: readonly Row[], newestFirst: boolean): Step<Row>[] {
  const [down, up] = [stepsOf(rows), stepsOf([...rows].reverse())];
  const [likely, other] = newestFirst ? [up, down] : [down, up];
  const score = (steps: Step<Row>[]): number => steps.filter((step) => !step.assumed && fits(step)).length;
  return score(other) > score(likely) ? other : likely;
}
