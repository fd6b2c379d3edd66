import { and, between, ne, sql } from 'drizzle-orm';
import type { Progress } from '@/books/bytes';
import { FIRST_DAY, LAST_DAY, type DayRange } from '@/books/calendar/day';
import { isRefund, isTransaction, type Entry } from '@/books/entries/entry';
import type { ListedPart } from '@/books/entries/listed';
import { ONE } from '@/books/numbers/money';
import { isIncome, isOutflow } from '@/books/records/kinds';
import { inParts } from '@/books/steps';
import { unitCostOf } from '@/books/stock/movement';
import { COLUMNS, type Column, type Subject } from '@/files/sheets/columns';
import type { Written } from '@/files/sheets/table';
import type { Pages } from '@/files/sheets/writeSheet';
import type { Translator } from '@/i18n/translator';
import type { Book } from '../database/book';
import { consistentReader } from '../database/paging';
import { accounts, balances, entries } from '../database/schema';
import { isOneOf, listed } from '../database/sql';
import { withAges } from '../queries/debtAges';
import { entriesWhere, originalsOf } from '../queries/entries';
import { listedParts } from '../queries/listedParts';
import { accountsWhere, getRevision, itemsWhere } from '../queries/lookups';
import { rowsOfPart } from './bookRows';

type Row = Partial<Record<Column, Written>>;

const figure = (thousandths: number | null): Written => (thousandths === null ? null : { thousandths });

function partRows({ t, nameOf }: Translator, part: ListedPart, entry: Entry): Row[] {
  const note = part.part === 0 || entry.kind === 'dayTotal' || entry.kind === 'writeOff' ? entry.note : '';
  return rowsOfPart(part).map(({ type, amount, account, toAccount, line }, place) => {
    const given = line && isTransaction(entry) ? entry.lines[place] : undefined;
    return {
      date: { day: part.date },
      type: t(`types.${type}`),
      category: line && part.category && nameOf(part.category),
      amount: figure(amount),
      note: line || part.toAccount ? note : '',
      moneyIn: figure(isIncome(type) ? amount : null),
      moneyOut: figure(isOutflow(type) ? amount : null),
      item: line?.item?.name,
      quantity: figure(line?.quantity ?? null),
      unitPrice: figure(given?.unitPrice ?? null),
      account: nameOf(account),
      accountKind: t(`money.kind.${account.kind}`),
      toAccount: toAccount && nameOf(toAccount),
      toKind: toAccount && t(`money.kind.${toAccount.kind}`),
      discount: figure((given && given.amount - amount) || null),
    };
  });
}

/** So many entries make a page, which a phone writes to a workbook without holding the screen for long. */
const PAGE = 1000;

async function* transactionRows(
  read: Book['read'],
  translator: Translator,
  { from, to }: DayRange,
  onProgress?: Progress,
): AsyncGenerator<Row[]> {
  const whole = (value?: number): Written => figure(value === undefined ? null : value * ONE);
  const refunded = await read((db) =>
    db.values<[string]>(sql`select distinct originalId from entries where originalId is not null`),
  );
  /** The number of the first row of each entry that has a refund. */
  const firstRows = new Map(refunded.map(([id]) => [id, 0]));
  let count = 0;
  const pages = inParts(
    listed<number>(
      await read((db) =>
        db.values(sql`select json_group_array(seq) from entries where ${between(entries.date, from, to)}`),
      ),
    ).sort((a, b) => a - b),
    PAGE,
  );
  for (const [page, seqs] of pages.entries()) {
    const found = await read((db) => entriesWhere(db, isOneOf(entries.seq, seqs)));
    const parts = await read((db) => listedParts(db, seqs));
    const originalOf = await read((db) => originalsOf(db, found));
    yield found.flatMap((entry, place) => {
      const rows = (parts[place] ?? []).flatMap((part) => partRows(translator, part, entry));
      const [start, original] = [count + 1, originalOf(entry)];
      if (firstRows.has(entry.id)) firstRows.set(entry.id, start);
      // A sale from before the period has no row to point to.
      const refundOf =
        isRefund(entry) && original && isTransaction(original) && firstRows.get(original.id)
          ? (firstRows.get(original.id) ?? 0) + original.lines.findIndex(({ id }) => id === entry.lineId)
          : undefined;
      return rows.map((row, at) => ({
        ...row,
        number: whole((count += 1)),
        group: whole(rows.length > 1 ? start : undefined),
        refundOf: whole(at === 0 ? refundOf : undefined),
      }));
    });
    onProgress?.((page + 1) / pages.length);
  }
}

async function itemRows(read: Book['read'], { t }: Translator): Promise<Row[]> {
  return (await read((db) => itemsWhere(db, undefined))).map((item) => ({
    name: item.name,
    kind: t(`stock.kinds.${item.kind}`),
    unit: item.unit,
    unitCost: figure(unitCostOf(item)),
    salePrice: figure(item.salePrice),
    quantity: figure(item.quantity),
    reorderLevel: figure(item.reorderLevel),
    purchaseDate: item.purchaseDate === null ? null : { day: item.purchaseDate },
    usefulLifeMonths: figure(item.usefulLifeMonths && item.usefulLifeMonths * ONE),
  }));
}

async function debtRows(read: Book['read'], { t, nameOf }: Translator): Promise<Row[]> {
  const debts = await read(async (db) =>
    withAges(
      db,
      await accountsWhere(db, and(isOneOf(accounts.kind, ['customer', 'supplier']), ne(balances.balance, 0))),
    ),
  );
  return debts.map((debt) => ({
    person: nameOf(debt),
    accountKind: t(`money.kind.${debt.kind}`),
    owes: figure(debt.kind === 'customer' ? debt.balance : -debt.balance),
    since: debt.since === null ? null : { day: debt.since },
  }));
}

const WRITTEN: Record<Subject, readonly Column[]> = {
  ...COLUMNS,
  transactions: [
    'date',
    'type',
    'category',
    'amount',
    'note',
    'moneyIn',
    'moneyOut',
    'item',
    'quantity',
    'unitPrice',
    'account',
    'accountKind',
    'toAccount',
    'toKind',
    'discount',
    'number',
    'group',
    'refundOf',
  ],
};

/** The header, then the rows, a page at a time. Items and debts are as they stand, whatever the period. */
export async function* sheetPages(
  book: Book,
  subject: Subject,
  translator: Translator,
  onProgress?: Progress,
  period: DayRange = { from: FIRST_DAY, to: LAST_DAY },
): Pages {
  const read = consistentReader(book, await book.read(getRevision));
  const columns = WRITTEN[subject];
  yield [columns.map((column) => translator.t(`sheets.columns.${column}`))];
  const pages =
    subject === 'transactions'
      ? transactionRows(read, translator, period, onProgress)
      : [await (subject === 'items' ? itemRows : debtRows)(read, translator)];
  for await (const rows of pages) yield rows.map((row) => columns.map((column) => row[column] ?? null));
}
