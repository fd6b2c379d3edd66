import { and, between, ne } from 'drizzle-orm';
import type { Progress } from '@/books/bytes';
import { ONE } from '@/books/numbers/money';
import { unitCostOf } from '@/books/stock/movement';
import { COLUMNS, type Column, type Subject } from '@/files/sheets/columns';
import type { Written } from '@/files/sheets/table';
import type { Pages } from '@/files/sheets/writeSheet';
import type { Translator } from '@/i18n/translator';
import { summaryOf } from '../backup/summary';
import type { Book } from '../database/book';
import { consistentReader, seqWindows } from '../database/paging';
import { accounts, balances, entries } from '../database/schema';
import { isOneOf } from '../database/sql';
import { withAges } from '../queries/debts';
import { withNames, type ListedAccount } from '../queries/entryList';
import { accountsWhere, itemsWhere } from '../queries/lookups';

type Row = Partial<Record<Column, Written>>;

const figure = (thousandths: number | null): Written => (thousandths === null ? null : { thousandths });

async function* transactionRows(
  read: Book['read'],
  { t, nameOf }: Translator,
  lastSeq: number,
  onProgress?: Progress,
): AsyncGenerator<Row[]> {
  const kindOf = (account?: ListedAccount): Written => (account ? t(`money.kind.${account.kind}`) : null);
  const groups = new Map<string, number>();
  for (const [first, last] of seqWindows(1, lastSeq)) {
    const found = await read((db) =>
      db
        .select()
        .from(entries)
        .where(between(entries.seq, first, last)),
    );
    const named = await read((db) => withNames(db, found));
    const sales = await read((db) =>
      db
        .select()
        .from(entries)
        .where(
          isOneOf(
            entries.id,
            found.flatMap(({ refundOf }) => refundOf ?? []),
          ),
        ),
    );
    yield named.map((entry) => {
      const { seq, date, type, category, amount, quantity, item, account, toAccount } = entry;
      const { note, groupId, unitPrice, discount, refundOf } = entry;
      if (groupId !== null && !groups.has(groupId)) groups.set(groupId, seq);
      const number = (value?: number): Written => figure(value === undefined ? null : value * ONE);
      return {
        date: { day: date },
        type: t(`types.${type}`),
        category: category ? nameOf(category) : null,
        amount: figure(amount),
        note,
        item: item?.name ?? null,
        quantity: figure(quantity),
        unitPrice: figure(unitPrice),
        account: nameOf(account),
        accountKind: kindOf(account),
        toAccount: toAccount ? nameOf(toAccount) : null,
        toKind: kindOf(toAccount),
        discount: figure(discount || null),
        number: number(seq),
        group: number(groups.get(groupId ?? '')),
        refundOf: number(sales.find(({ id }) => id === refundOf)?.seq),
      };
    });
    onProgress?.(last / lastSeq);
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

const NOT_WRITTEN: readonly Column[] = ['moneyIn', 'moneyOut', 'payment'];

/** The header, then the rows, a page at a time. */
export async function* sheetPages(
  book: Book,
  subject: Subject,
  translator: Translator,
  onProgress?: Progress,
): Pages {
  const { revision, lastSeq } = await book.read(summaryOf);
  const read = consistentReader(book, revision);
  const columns = COLUMNS[subject].filter((column) => !NOT_WRITTEN.includes(column));
  yield [columns.map((column) => translator.t(`sheets.columns.${column}`))];
  const pages =
    subject === 'transactions'
      ? transactionRows(read, translator, lastSeq, onProgress)
      : [await (subject === 'items' ? itemRows : debtRows)(read, translator)];
  for await (const rows of pages) yield rows.map((row) => columns.map((column) => row[column] ?? null));
}
