import { sum, type Thousandths } from '@/books/numbers/money';
import { inSteps, type Pause } from '@/books/steps';
import { LeftOut, type TableCells } from './cells';
import type { Check } from './columnSums';
import { balanceSteps, type Line } from './lines';
import { fits } from './runningBalance';
import { findTotals } from './totals';
import { speaksOfStart } from './words';

const [TOTAL, SUM, BALANCE] = (['total', 'sum', 'balance'] as const).map((cause) => new LeftOut(cause));

/** A row with no known label whose only figure is the balance that the table starts with, or that was there already. */
function isCarried(lines: readonly Line[], place: number): boolean {
  const { row, figures, balance, worded } = lines[place] as Line;
  if (place === 0 && figures.length === 1 && figures[0]?.way === 1 && row.cells.some(speaksOfStart))
    return true;
  if (balance === null || figures.some(({ amount }) => Math.abs(amount) !== Math.abs(balance))) return false;
  if (figures.length === 0) return !worded || place === 0;
  if (place > 0) return lines[place - 1]?.balance === balance && !worded;
  return !worded && lines.length > 1 && lines.every((line, at) => at === 0 || line.worded || !line.dated);
}

function netOf({ figures, leftOut }: Line, paidOnly: boolean): Thousandths {
  return leftOut
    ? 0
    : sum(
        figures.map((figure) =>
          figure.leftOut || (paidOnly && figure.unpaid) ? 0 : figure.way * Math.abs(figure.amount),
        ),
      );
}

/** One check for the whole column: its last balance beside ours, and the line at which the two first part. */
async function checkBalance(lines: readonly Line[], cells: TableCells, pause: Pause): Promise<Check[]> {
  // With no such column, an opening and a closing row check the rows between them.
  const byRows = !cells.has('balance');
  if (byRows && lines[0]?.leftOut !== BALANCE) return [];
  const { rows, steps: all } = await balanceSteps(lines, pause, (line) => {
    if (line.leftOut === TOTAL || line.leftOut === SUM) return undefined;
    const written = line.leftOut === BALANCE ? line.figures[0]?.amount : undefined;
    // A balance that is carried down may be taken out of the column, to bring it to nothing.
    const balance = written && (byRows || line.balance === 0) ? written : line.balance;
    return { line, net: netOf(line, false), loose: 0, balance };
  });
  const filled = rows.filter(({ net, balance }) => net !== 0 && balance !== null);
  const steps = all.filter(({ assumed, net, change }) => !assumed || net === change);
  // "Balance" may also be each day's own net, or what a customer still owes.
  const follows = steps.filter(fits).length * 2 > steps.length;
  if (
    !follows &&
    (cells.has('paid') ||
      cells.has('customer') ||
      (filled.length > 0 && filled.every(({ net, balance }) => net === balance)))
  )
    return [];
  await pause(0);
  const wrong = steps.filter(
    ({ rows: own, net, change }) =>
      change !== net && change !== sum(own.map(({ line }) => netOf(line, true))),
  );
  const sheet = steps[steps.length - 1]?.rows.findLast(Boolean)?.balance;
  if (sheet === undefined || sheet === null) return [];
  const line = (wrong[0] ?? steps[0])?.rows.findLast(Boolean)?.line.row.line ?? 0;
  return [{ line, of: 'balance', sheet, ours: sheet + sum(wrong.map(({ net, change }) => net - change)) }];
}

/**
 * Leaves out the rows of a table that are balances and totals, but for those that the user has said are entries.
 * Gives the sheet's own sums beside ours.
 */
export async function checkSums(
  lines: readonly Line[],
  cells: TableCells,
  isEntry: (line: Line) => boolean,
  pause: Pause,
): Promise<Check[]> {
  await inSteps(lines, pause, (line, place) => {
    if (!line.label && line.leftOut?.cause !== 'failed' && isCarried(lines, place)) line.label = 'balance';
  });
  const totals = await findTotals(lines, isEntry, pause);
  await pause(0);
  for (const line of lines) if (line.label === 'balance' && !isEntry(line)) line.leftOut = BALANCE;
  for (const { line } of totals) line.leftOut = line.label ? TOTAL : SUM;
  return [...totals.flatMap(({ checks }) => checks), ...(await checkBalance(lines, cells, pause))];
}
