import { and, between, ne, sql } from 'drizzle-orm';
import type { Progress } from '@/books/bytes';
import { isRefund, isTransaction, type Entry } from '@/books/entries/entry';
import type { ListedAccount, ListedPart } from '@/books/entries/listed';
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
import { withAges } from '../queries/debtAges';
import { entriesWhere, originalsOf } from '../queries/entries';
import { listedParts } from '../queries/listedParts';
import { accountsWhere, itemsWhere } from '../queries/lookups';

type Row = Partial<Record<Column, Written>>;

const figure = (thousandths: number | null): Written => (thousandths === null ? null : { thousandths });

/** A row for each line of a part. Where wallets shared it, the first takes all and hands the others their share. */
function partRows({ t, nameOf }: Translator, part: ListedPart, entry: Entry): Row[] {
  const { date, type, category, account, toAccount, otherWallets, accounts: changes } = part;
  const between = (from: ListedAccount, to?: ListedAccount): Row => ({
    date: { day: date },
    type: t(`types.${to ? 'transfer' : type}`),
    account: nameOf(from),
    accountKind: t(`money.kind.${from.kind}`),
    toAccount: to && nameOf(to),
    toKind: to && t(`money.kind.${to.kind}`),
  });
  const note = part.part === 0 || entry.kind === 'dayTotal' || entry.kind === 'writeOff' ? entry.note : '';
  if (toAccount) return [{ ...between(account, toAccount), amount: figure(part.amount), note }];
  const lines = part.lines.map(({ amount, item, quantity }, place): Row => {
    const given = isTransaction(entry) ? entry.lines[place] : undefined;
    return {
      ...between(account),
      note,
      category: category && nameOf(category),
      amount: figure(amount),
      item: item?.name,
      quantity: figure(quantity),
      unitPrice: figure(given?.unitPrice ?? null),
      discount: figure((given && given.amount - amount) || null),
    };
  });
  const shares = otherWallets.map((wallet, place): Row => {
    const change = changes[place + 1]?.change ?? 0;
    return {
      ...(change > 0 ? between(account, wallet) : between(wallet, account)),
      amount: figure(Math.abs(change)),
    };
  });
  return [...lines, ...shares];
}

async function* transactionRows(
  read: Book['read'],
  translator: Translator,
  lastSeq: number,
  onProgress?: Progress,
): AsyncGenerator<Row[]> {
  const whole = (value?: number): Written => figure(value === undefined ? null : value * ONE);
  const refunded = await read((db) =>
    db.values<[string]>(sql`select distinct originalId from entries where originalId is not null`),
  );
  /** The number of the first row of each entry that has a refund. */
  const firstRows = new Map(refunded.map(([id]) => [id, 0]));
  let count = 0;
  for (const [first, last] of seqWindows(1, lastSeq)) {
    const found = await read((db) => entriesWhere(db, between(entries.seq, first, last)));
    const parts = await read((db) =>
      listedParts(
        db,
        found.map(({ seq }) => seq),
      ),
    );
    const originalOf = await read((db) => originalsOf(db, found));
    yield found.flatMap((entry, place) => {
      const rows = (parts[place] ?? []).flatMap((part) =>
        part.amount === 0 ? [] : partRows(translator, part, entry),
      );
      const [start, original] = [count + 1, originalOf(entry)];
      if (firstRows.has(entry.id)) firstRows.set(entry.id, start);
      const refundOf =
        isRefund(entry) && original && isTransaction(original)
          ? (firstRows.get(original.id) ?? 0) + original.lines.findIndex(({ id }) => id === entry.lineId)
          : undefined;
      return rows.map((row, at) => ({
        ...row,
        number: whole((count += 1)),
        group: whole(rows.length > 1 ? start : undefined),
        refundOf: whole(at === 0 ? refundOf : undefined),
      }));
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
