import type { FlatRow } from '@/books/entries/rows';
import { BUILT_IN, type TransactionType } from '@/books/records/kinds';
import { inSteps, type Pause } from '@/books/steps';
import { LeftOut, type TableCells } from '@/files/sheets/cells';
import { checkSums } from '@/files/sheets/checks';
import { wayOf } from '@/files/sheets/columns';
import type { Check } from '@/files/sheets/columnSums';
import { directByBalance, lineReader, type Figure, type Line } from '@/files/sheets/lines';
import type { RowDay } from '@/files/sheets/rowDays';
import { badSheet, MAX_ROWS, type Row } from '@/files/sheets/table';
import type { Categories, Filed, OpenCategory } from './categories';
import { Filing, type FilingChoices, type Moved } from './filing';
import { habitsOf } from './habits';
import { rowKey } from './origin';
import { Paying } from './paying';
import type { Remark } from './remarks';
import { joined, RowMaker, type Names } from './rowMaker';

/** What the tables of one file share. */
export interface Shared extends Names {
  categories: Categories;
  /** The rows that the user has said are entries, though they look like totals. */
  entriesAfterAll: ReadonlySet<string>;
  /** By category id. */
  openCategories: Map<string, OpenCategory>;
  /** How many have been read so far. */
  figures: number;
}

export interface TableRead {
  rows: FlatRow[];
  leftOut: Remark[];
  doubtful: Remark[];
  checks: Check[];
  plainTypeUsed?: TransactionType;
  /** Some row did not say how it was paid. */
  walletUnsaid: boolean;
}

function noteReader(cells: TableCells): (row: Row) => string {
  const places = cells.placesOf((column) => column === 'note');
  return (row) => places.reduce((note, place) => joined(note, String(row.cells[place] ?? '')), '');
}

/** For a row that was taken for a total or a balance, and has all that an entry needs. */
function doubtAbout(
  { table }: TableCells,
  { row, day, figures, label, labelText }: Line,
): Remark | undefined {
  const cause = label === 'balance' ? 'balance' : label ? 'total' : 'sum';
  const [key, amount] = [rowKey(table.index, row.line), Math.abs(figures[0]?.amount ?? 0)];
  return day && amount ? { tab: table.tab, line: row.line, cause, text: labelText, key, amount } : undefined;
}

/** Reads a table's lines, files their figures, sets its totals aside, and makes rows of the rest. */
export async function readTransactions(
  cells: TableCells,
  days: readonly RowDay[],
  shared: Shared,
  choices: FilingChoices & { walletId?: string },
  pause: Pause,
): Promise<TableRead> {
  const { rows, tab, index } = cells.table;
  const third =
    (part: number): Pause =>
    (done) =>
      pause((part + done) / 3);
  const lineOf = lineReader(cells);
  const lines: Line[] = [];
  await inSteps(rows, third(0), (row, place) => {
    const line = lineOf(row, days[place] as RowDay);
    if (line) lines.push(line);
    // Each figure of a day book is an entry.
    if ((shared.figures += line?.figures.length ?? 0) > MAX_ROWS) throw badSheet('tooBig');
  });

  await third(1)(0);
  const [paying, noteOf] = [new Paying(cells, shared.accounts), noteReader(cells)];
  const textOf = (row: Row): string =>
    joined(cells.text(row, 'item'), noteOf(row)) || paying.personIn(row, 'supplier');
  await third(1)(0);
  const byBalance = cells.has('balance')
    ? await directByBalance(lines, () => third(1)(0))
    : new Map<Figure, never>();
  const habits = await habitsOf(cells, lines, shared.categories, textOf, () => third(1)(0));
  const filing = new Filing(cells, lines, shared.categories, textOf, habits, choices, byBalance);
  await third(1)(0);
  const followsBalance = cells.has('balance') || lines[0]?.label === 'balance';
  const filed: (Filed | Moved | undefined)[][] = [];
  await inSteps(lines, third(1), (line, place) => {
    filed[place] = line.figures.map((figure) => {
      const found = figure.leftOut ?? filing.file(line, figure);
      if (found instanceof LeftOut) return void (figure.leftOut = found);
      figure.way =
        found.type === 'transfer' ? 0 : found.type === 'debtPayment' ? found.way : wayOf(found.type);
      figure.unpaid = followsBalance && !!paying.wayOf(line.row, figure.place).onCredit;
      return found;
    });
  });
  const { entriesAfterAll } = shared;
  const isEntry = ({ row }: Line): boolean =>
    entriesAfterAll.size > 0 && entriesAfterAll.has(rowKey(index, row.line));
  const checks = await checkSums(lines, cells, isEntry, () => third(2)(0));

  await third(2)(0);
  const maker = new RowMaker(cells, shared, paying, noteOf, choices.walletId ?? BUILT_IN.wallet);
  const [leftOut, doubtful]: [Remark[], Remark[]] = [[], []];
  const remark = ({ row }: Line, { cause, text }: LeftOut): Remark => ({ tab, line: row.line, cause, text });
  await inSteps(lines, third(2), (line, place) => {
    const cause = line.leftOut?.cause;
    const doubt =
      (cause === 'total' || cause === 'sum' || cause === 'balance' || isEntry(line)) &&
      doubtAbout(cells, line);
    if (doubt) doubtful.push(doubt);
    if (line.leftOut) return void leftOut.push(doubt || remark(line, line.leftOut));
    line.figures.forEach((figure, order) => {
      const found = filed[place]?.[order];
      const fault = found ? maker.add(line, figure, found) : figure.leftOut;
      if (fault) leftOut.push(remark(line, fault));
      else if (found && 'open' in found && found.open)
        shared.openCategories.set(found.categoryId(), found.open);
    });
  });
  return {
    rows: maker.rows,
    leftOut,
    doubtful,
    checks,
    plainTypeUsed: filing.plainTypeUsed,
    walletUnsaid: maker.walletUnsaid,
  };
}
