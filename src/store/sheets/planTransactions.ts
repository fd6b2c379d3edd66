import { compareDays, latestEntryDay, type Day } from '@/books/calendar/day';
import { concatenated, groupBy } from '@/books/collections';
import type { FlatRow } from '@/books/entries/rows';
import type { Thousandths } from '@/books/numbers/money';
import { isIncome, isOutflow } from '@/books/records/kinds';
import type { Pause } from '@/books/steps';
import type { FileCells, UsedTable } from '@/files/sheets/cells';
import type { Layout } from '@/files/sheets/layouts';
import type { SheetFile } from '@/files/sheets/readFile';
import { rowDays } from '@/files/sheets/rowDays';
import type { Db } from '../database/book';
import { Categories } from './categories';
import type { Answers, LayoutChoices } from './choices';
import { findMatches, type Match } from './matching';
import type { Known } from './names';
import { figureKey, idMaker } from './origin';
import { Accounts } from './paying';
import { readTransactions, type Shared, type TableRead } from './transactions';

export interface Totals {
  income: Thousandths;
  outflow: Thousandths;
  days?: { from: Day; to: Day };
}

export function totalsOf(rows: readonly FlatRow[]): Totals {
  let [income, outflow, from, to] = [0, 0, rows[0]?.date ?? '', ''];
  for (const { type, amount, date } of rows) {
    if (isIncome(type)) income += amount;
    else if (isOutflow(type)) outflow += amount;
    if (date < from) from = date;
    if (date > to) to = date;
  }
  return { income, outflow, days: rows.length > 0 ? { from, to } : undefined };
}

export interface ListedMatch extends Match {
  /** Shared by the rows of one entry. */
  key: string;
  /** The user wants it in all the same. */
  again: boolean;
}

export interface TransactionsPlan {
  entries: FlatRow[];
  matches: ListedMatch[];
  tables: (TableRead & { table: UsedTable })[];
  /** A tab that is left out because it has the totals of all the others together. */
  repeatedTab?: string;
  assumedYear?: number;
  openCategories: Shared['openCategories'];
}

/** A tab that has the same days and totals as all the others together is their summary, or their copy. */
function repeatedTabOf(tables: TransactionsPlan['tables'], said: Answers['tabs']): string | undefined {
  const tabs = [...groupBy(tables, ({ table }) => table.tab)].map(([name, own]) => ({ name, own }));
  if (tabs.length < 2) return undefined;
  const totals = tabs.map(({ name, own }) => {
    const rows = concatenated(own.map((each) => each.rows));
    return { name, count: rows.length, ...totalsOf(rows) };
  });
  const repeats = totals.filter(({ name, income, outflow, days }) => {
    const others = totals.filter((other) => other.name !== name && other.days);
    const all = (key: 'income' | 'outflow'): Thousandths =>
      others.reduce((total, other) => total + other[key], 0);
    const ends = others.flatMap((other) => [other.days?.from ?? '', other.days?.to ?? '']).sort();
    return (
      days &&
      income === all('income') &&
      outflow === all('outflow') &&
      days.from === ends[0] &&
      days.to === ends.pop()
    );
  });
  const fewest = repeats.sort((a, b) => b.count - a.count).pop();
  return repeats.concat(fewest ?? []).some(({ name }) => said?.[name] !== undefined)
    ? undefined
    : fewest?.name;
}

/** Only the days are sorted, as they are far fewer. */
function byDate(rows: readonly FlatRow[]): FlatRow[] {
  const days = [...groupBy(rows, ({ date }) => date)].sort(([a], [b]) => compareDays(a, b));
  return concatenated(days.map(([, own]) => own));
}

interface Context {
  file: SheetFile;
  cells: FileCells;
  known: Known;
  choices: Map<Layout, LayoutChoices>;
  answers: Answers;
  today: Day;
}

export async function planTransactions(
  db: Db,
  used: readonly UsedTable[],
  context: Context,
  pause: Pause,
): Promise<TransactionsPlan> {
  const { file, cells, known, choices, answers, today } = context;
  const shared: Shared = {
    known,
    categories: new Categories(known),
    accounts: new Accounts(known),
    idOf: idMaker(file.checksum),
    entriesAfterAll: new Set(answers.entriesAfterAll),
    openCategories: new Map(),
    people: new Map(),
    figures: 0,
  };
  const { days, assumedYear } = await rowDays(used, cells, {
    pause: () => pause(0),
    fileName: file.name,
    latest: latestEntryDay(today),
    year: answers.year,
  });
  let tables: TransactionsPlan['tables'] = [];
  for (const [place, table] of used.entries()) {
    const { plainType, walletId } = choices.get(table.layout) ?? {};
    const own = {
      plainType,
      walletId: known.wallets.find(({ id }) => id === walletId)?.id,
      categoryTypes: answers.categoryTypes ?? {},
    };
    const report: Pause = (done) => pause((0.6 * (place + done)) / used.length);
    await report(0);
    tables.push({
      table,
      ...(await readTransactions(cells.of(table), days[place] ?? [], shared, own, report)),
    });
  }
  const repeatedTab = repeatedTabOf(tables, answers.tabs);
  tables = tables.filter(({ table }) => table.tab !== repeatedTab);

  const rows = concatenated(tables.map((each) => each.rows));
  const found = await findMatches(
    db,
    rows,
    ({ id }) => shared.people.get(id),
    (done) => pause(0.6 + 0.4 * done),
  );
  const again = new Set(answers.again === 'all' ? [] : answers.again);
  const matches = found.map(({ row, held }): ListedMatch => {
    const key = figureKey(row.groupId ?? row.id);
    return { row, held, key, again: answers.again === 'all' || again.has(key) };
  });
  const inBooks = new Set(matches.flatMap((match) => (match.again ? [] : match.row.id)));
  const entries = inBooks.size === 0 ? rows : rows.filter(({ id }) => !inBooks.has(id));
  // Its sale is in the books, under another id, so it comes in as plain money.
  for (const row of entries) if (row.refundOf !== null && inBooks.has(row.refundOf)) row.refundOf = null;
  await pause(1);
  // Our own export is in entry order. Any other file is taken to have happened in date order.
  const isOwn = used.some(({ columns }) => columns.includes('refundOf'));
  return {
    entries: isOwn ? entries : byDate(entries),
    matches,
    tables,
    repeatedTab,
    assumedYear,
    openCategories: shared.openCategories,
  };
}
