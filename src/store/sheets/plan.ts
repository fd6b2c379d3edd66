import { latestEntryDay, type Day, type DayRange } from '@/books/calendar/day';
import type { FlatRow } from '@/books/entries/rows';
import type { Account } from '@/books/records/account';
import type { TransactionType } from '@/books/records/kinds';
import type { NewRecord } from '@/books/records/tables';
import type { Pause } from '@/books/steps';
import { FileCells, shortened, type Doubts, type UsedTable } from '@/files/sheets/cells';
import { completeTables, usualTabs } from '@/files/sheets/chooseTables';
import { missingColumn, type Column, type Columns, type Subject } from '@/files/sheets/columns';
import type { Check } from '@/files/sheets/columnSums';
import type { Layout } from '@/files/sheets/layouts';
import type { SheetFile } from '@/files/sheets/readFile';
import type { Db } from '../database/book';
import type { OpenCategory } from './categories';
import { choiceMemos, choicesFor, columnsWith, type Answers } from './choices';
import { ListReader, peopleOfThePast, type ListRead } from './lists';
import { knownIn, type Known, type PresetNames } from './names';
import { setUpDay, withoutPastStock } from './past';
import { planTransactions, totalsOf, type ListedMatch } from './planTransactions';
import type { Remark } from './remarks';
import type { ImportSummary } from './summary';

export interface Setting {
  subject: Subject;
  today: Day;
  digits: number;
  presetNames: PresetNames;
}

/** A layout of the tabs that come in, and how it is read. */
export interface LayoutInUse {
  layout: Layout;
  /** The tab or the title of its first table. */
  name: string;
  columns: Columns;
  /** A column that it needs. Without it, none of its rows comes in. */
  missing?: Column;
  /** The places of columns of amounts that are not used. */
  unused: number[];
  /** Given if some rows took these because the file does not say. */
  plainType?: TransactionType;
  walletUnsaid: boolean;
  walletId?: string;
}

/** What an import would do. Nothing has been written. */
export interface ImportPlan extends Doubts, ListRead {
  entries: FlatRow[];
  accounts: NewRecord<'accounts'>[];
  categories: (NewRecord<'categories'> & { open?: OpenCategory })[];
  items: NewRecord<'items'>[];
  memos: NewRecord<'memos'>[];
  summary: ImportSummary;
  days?: DayRange;
  setUpDay: Day;
  keepToday: boolean;
  matches: ListedMatch[];
  /** The rows that look like totals or balances but could be entries. Those that stay out are in `leftOut` too. */
  doubtful: Remark[];
  checks: (Check & { tab: string })[];
  layouts: LayoutInUse[];
  tabs: { name: string; used: boolean; rows: number }[];
  wallets: Account[];
  /** The book's things and the new ones, by id. */
  known: Known;
}

/** Rows that are left out, or are in the books already, bring in none of the names that they have. */
function namedBy(entries: readonly FlatRow[]): (thing: { id: string }) => boolean {
  const ids = new Set<string | null>();
  for (const { accountId, toAccountId, categoryId, itemId } of entries)
    ids.add(accountId).add(toAccountId).add(categoryId).add(itemId);
  return ({ id }) => ids.has(id);
}

export async function planImport(
  db: Db,
  file: SheetFile,
  setting: Setting,
  answers: Answers,
  pause: Pause,
): Promise<ImportPlan> {
  const { subject, today, digits } = setting;
  const [known, before] = [await knownIn(db, setting.presetNames), await setUpDay(db)];
  const choices = await choicesFor(db, new Set(file.tables.map(({ layout }) => layout)), answers);
  const columnsOf = (layout: Layout): Columns => columnsWith(layout, subject, choices.get(layout));
  const usual = usualTabs(file.tables, subject, columnsOf);
  const isChosen = (tab: string): boolean => answers.tabs?.[tab] ?? usual.has(tab);
  const chosen = file.tables
    .map((table, index): UsedTable => ({ ...table, index, columns: columnsOf(table.layout) }))
    .filter(({ tab }) => isChosen(tab));
  const used = completeTables(chosen, subject, columnsOf);

  const { order, mark } = (used[0] && choices.get(used[0].layout)) ?? {};
  const cells = new FileCells(digits, latestEntryDay(today));
  await cells.settle(used, { order, mark }, () => pause(0));
  const list: ListRead = { quantities: new Map(), debts: [], leftOut: [], changed: [] };
  const money =
    subject === 'transactions'
      ? await planTransactions(db, used, { file, cells, known, choices, answers, today }, pause)
      : undefined;
  for (const table of money ? [] : used) {
    const reader = new ListReader(
      cells.of(table),
      cells.dayReader(Number(today.slice(0, 4))),
      known,
      today,
      list,
    );
    await (subject === 'items'
      ? reader.items(pause)
      : reader.people(await peopleOfThePast(db, before), pause));
  }

  const { entries = [], tables = [], matches = [], repeatedTab } = money ?? {};
  await pause(1);
  const { days, income, outflow } = totalsOf(entries);
  const keepToday = answers.keepToday ?? true;
  if (keepToday && days && days.from < before)
    await withoutPastStock(entries, before, known.items, () => pause(1));
  await pause(1);
  const isWanted = money ? namedBy(entries) : (): boolean => true;
  const [accounts, items] = [known.accounts.added.filter(isWanted), known.items.added.filter(isWanted)];
  const count = {
    transactions: entries.length,
    items: items.length,
    customers: accounts.length + list.debts.length,
  }[subject];

  const firsts = chosen.filter(
    (table, place) =>
      table.tab !== repeatedTab &&
      !chosen.slice(0, place).some(({ layout, tab }) => layout === table.layout && tab !== repeatedTab),
  );
  const layouts = firsts.map(({ layout, columns, tab, titles }): LayoutInUse => {
    const own = tables.filter(({ table }) => table.layout === layout);
    return {
      layout,
      columns,
      name: shortened((chosen.every((table) => table.tab === tab) && titles[titles.length - 1]) || tab, 30),
      missing: used.some((table) => table.layout === layout)
        ? undefined
        : (missingColumn(subject, columns, false) ?? 'date'),
      unused: layout.amounts.filter(
        (place) => !columns[place] && choices.get(layout)?.columns?.[place] !== null,
      ),
      plainType: own.find(({ plainTypeUsed }) => plainTypeUsed)?.plainTypeUsed,
      walletUnsaid: own.some(({ walletUnsaid }) => walletUnsaid),
      walletId: known.wallets.find(({ id }) => id === choices.get(layout)?.walletId)?.id,
    };
  });
  return {
    ...cells.doubts,
    ...list,
    year: money?.assumedYear,
    entries,
    accounts,
    items,
    categories: known.categories.added
      .filter(isWanted)
      .map((each) => ({ ...each, open: money?.openCategories.get(each.id) })),
    memos: choiceMemos([...choices].filter(([layout]) => used.some((table) => table.layout === layout))),
    summary: { file: shortened(file.name, 100), subject, count, income, outflow },
    days,
    setUpDay: before,
    keepToday,
    matches,
    doubtful: tables.flatMap(({ doubtful }) => doubtful),
    leftOut: money ? tables.flatMap(({ leftOut }) => leftOut) : list.leftOut,
    checks: tables.flatMap(({ table, checks }) => checks.map((check) => ({ ...check, tab: table.tab }))),
    layouts,
    tabs: [...new Set(file.tables.map(({ tab }) => tab))].map((name) => ({
      name,
      used: isChosen(name) && name !== repeatedTab,
      rows: file.tables.reduce((total, { tab, rows }) => total + (tab === name ? rows.length : 0), 0),
    })),
    wallets: known.wallets.filter(({ archived }) => !archived),
    known,
  };
}
