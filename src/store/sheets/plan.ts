import type { Progress } from '@/books/bytes';
import { compareDays, latestEntryDay, type Day } from '@/books/calendar/day';
import type { FlatRow } from '@/books/entries/rows';
import { ONE, type Thousandths } from '@/books/numbers/money';
import type { Account } from '@/books/records/account';
import type { Category } from '@/books/records/category';
import { newId } from '@/books/records/id';
import type { Item } from '@/books/records/item';
import { ACCOUNT_KINDS, isPerson, ITEM_KINDS, type TransactionType } from '@/books/records/kinds';
import type { NewRecord } from '@/books/records/tables';
import type { Sheet, Subject } from '@/files/sheets/columns';
import type { DateColumn } from '@/files/sheets/dates';
import type { NumberColumn } from '@/files/sheets/numbers';
import { LeftOut, Rows, type SheetAnswers } from '@/files/sheets/rows';
import { vocabulary } from '@/files/sheets/vocabulary';
import { yieldToUi } from '@/platform/yieldToUi';
import type { Db } from '../database/book';
import { accountsWhere, itemsWhere, listCategories } from '../queries/lookups';
import { NameIndex } from './names';
import { transactionReader } from './transactions';

export interface Known {
  accounts: NameIndex<Account, NewRecord<'accounts'>>;
  categories: NameIndex<Category, NewRecord<'categories'>>;
  items: NameIndex<Item, NewRecord<'items'>>;
  firstCategories: Map<TransactionType, string>;
}

export interface Choices extends SheetAnswers {
  subject: Subject;
  today: Day;
  digits: number;
  /** What a row is when nothing in the file says so. */
  plainType: TransactionType;
  /** Every name that a built-in account or category goes by. */
  presetNames: (preset: string) => string[];
}

/** What an import would do. Nothing has been written. */
export interface ImportPlan {
  entries: FlatRow[];
  accounts: NewRecord<'accounts'>[];
  categories: NewRecord<'categories'>[];
  items: NewRecord<'items'>[];
  quantities: Map<string, Thousandths>;
  leftOut: LeftOut[];
  /** Some row took `plainType`. */
  untyped: boolean;
  dateDoubt?: DateColumn['doubt'];
  numberDoubt?: NumberColumn['doubt'];
}

async function knownIn(db: Db, { presetNames }: Choices): Promise<Known> {
  const known: Known = {
    accounts: new NameIndex(),
    categories: new NameIndex(),
    items: new NameIndex(),
    firstCategories: new Map(),
  };
  const namesOf = (own: string, preset: string | null): string[] => [
    own,
    ...(preset ? presetNames(preset) : []),
  ];
  for (const account of await accountsWhere(db, undefined))
    known.accounts.know(account.kind, namesOf(account.name, account.preset), account);
  for (const item of await itemsWhere(db, undefined)) known.items.know('', [item.name], item);
  for (const category of await listCategories(db)) {
    known.categories.know(category.type, namesOf(category.label, category.preset), category);
    if (!category.archived && !known.firstCategories.has(category.type))
      known.firstCategories.set(category.type, category.id);
  }
  return known;
}

function itemReader(rows: Rows, { items }: Known, plan: ImportPlan, today: Day): () => void {
  const kindOf = vocabulary(ITEM_KINDS, (kind) => `stock.kinds.${kind}`);
  return () => {
    const name = rows.name('name');
    const kind = rows.text('kind') === '' ? 'stock' : kindOf(rows.text('kind'));
    const life = rows.number('usefulLifeMonths');
    if (items.find('', name)) throw new LeftOut('known', name);
    if (!kind) throw new LeftOut('type', rows.text('kind'));
    if (life !== null && (life % ONE !== 0 || life === 0 || life > 1200 * ONE))
      throw new LeftOut('amount', rows.text('usefulLifeMonths'));
    const figures = {
      unitCost: rows.number('unitCost') ?? 0,
      salePrice: rows.number('salePrice'),
      reorderLevel: rows.number('reorderLevel'),
    };
    const item = {
      name,
      kind,
      ...figures,
      unit: rows.text('unit', 30),
      purchaseDate: rows.day('purchaseDate', today),
      usefulLifeMonths: life && life / ONE,
    };
    const quantity = rows.number('quantity') ?? (kind === 'asset' ? ONE : 0);
    plan.quantities.set(
      items.idOf('', name, (id) => ({ ...item, id })),
      quantity,
    );
  };
}

function personReader(rows: Rows, { accounts }: Known, today: Day): () => void {
  const kindOf = vocabulary(ACCOUNT_KINDS, (kind) => `money.kind.${kind}`);
  return () => {
    const name = rows.name('person');
    const kind = rows.text('accountKind') === '' ? 'customer' : kindOf(rows.text('accountKind'));
    if (!isPerson(kind)) throw new LeftOut('type', rows.text('accountKind'));
    if (accounts.find(kind, name)) throw new LeftOut('known', name);
    const person = {
      name,
      kind,
      opening: (kind === 'customer' ? 1 : -1) * (rows.number('owes', true) ?? 0) || 0,
      openingDate: rows.day('since', today),
    };
    accounts.idOf(kind, name, (id) => ({ ...person, id }));
  };
}

const ROWS_AT_A_TIME = 5000;

export async function planImport(
  db: Db,
  sheet: Sheet,
  choices: Choices,
  onProgress?: Progress,
): Promise<ImportPlan> {
  const { subject, today } = choices;
  const known = await knownIn(db, choices);
  const rows = new Rows(sheet, choices.digits, choices);
  const plan: ImportPlan = {
    entries: [],
    accounts: known.accounts.added,
    categories: known.categories.added,
    items: known.items.added,
    quantities: new Map(),
    leftOut: rows.leftOut,
    untyped: false,
    dateDoubt: [...rows.dates.values()].find(({ doubt }) => doubt)?.doubt,
    numberDoubt: [...rows.numbers.values()].find(({ doubt }) => doubt)?.doubt,
  };
  const read =
    subject === 'transactions'
      ? transactionReader(rows, known, plan, choices.plainType, latestEntryDay(today), newId())
      : subject === 'items'
        ? itemReader(rows, known, plan, today)
        : personReader(rows, known, today);
  for (let from = 0; from < sheet.table.length; from += ROWS_AT_A_TIME) {
    rows.each(read, from, from + ROWS_AT_A_TIME);
    onProgress?.(from / sheet.table.length);
    await yieldToUi();
  }
  // Our own export is in entry order. Any other file is taken to have happened in date order.
  if (!rows.has('refundOf')) plan.entries.sort((a, b) => compareDays(a.date, b.date));
  return plan;
}
