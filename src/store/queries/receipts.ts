import { sql } from 'drizzle-orm';
import { isTransaction, type Line, type Refund, type Transaction } from '@/books/entries/entry';
import { asOneRow, type ListedPart } from '@/books/entries/listed';
import { linesLeft } from '@/books/entries/refunds';
import type { TransactionHistory } from '@/books/figures/settlement';
import { totalOf, type Thousandths } from '@/books/numbers/money';
import { itemsOf } from '@/books/stock/changes';
import type { ItemWithStock } from '@/books/stock/movement';
import type { Db } from '../database/book';
import { getSettlement } from './debtChanges';
import { getEntry, refundsOf } from './entries';
import { listedParts } from './listedParts';
import { getItems } from './lookups';

/** A sale or purchase, with all that has happened to it since. */
export async function getHistory(db: Db, id: string): Promise<TransactionHistory | null> {
  const entry = await getEntry(db, id);
  if (!entry || !isTransaction(entry)) return null;
  const refunds = await refundsOf(db, [id]);
  const [own = [], ...refunded] = await listedParts(
    db,
    [entry, ...refunds].map(({ seq }) => seq),
  );
  return {
    entry,
    listed: own[0] as ListedPart,
    refunds: refunded.flatMap(asOneRow),
    settlement: await getSettlement(db, entry),
  };
}

/** Starts the id of the memo that holds the place in entry order of a sale that is gone. */
export const CANCELLED_RECEIPT = 'cancelledReceipt:';

export type Receipt = TransactionHistory & { number: number };

/** Receipts are numbered from 1, in the order in which their sales were saved. */
export async function getReceipt(db: Db, id: string): Promise<Receipt | null> {
  const history = await getHistory(db, id);
  if (!history) return null;
  const { seq } = history.entry;
  const [[number = 0] = []] = await db.values<[number]>(sql`select
    (select count(*) from entries indexed by entriesSales where kind = 'sale' and seq <= ${seq})
    + (select count(*) from memos where id glob ${`${CANCELLED_RECEIPT}*`} and cast(value as integer) < ${seq}
      and not exists (select 1 from entries where seq = cast(memos.value as integer) and kind = 'sale'))`);
  return { ...history, number };
}

export type RefundableLine = Line & { item?: ItemWithStock };

export interface Refundable {
  original: Transaction;
  /** Each less what other refunds have taken of it. */
  lines: RefundableLine[];
  /** How much of it has not been paid, and so can come off the debt; null if it was not on credit. */
  unpaid: Thousandths | null;
}

/** What can still be refunded of a sale or purchase. The refund that is being edited does not count. */
export async function getRefundable(db: Db, id: string, edited?: Refund): Promise<Refundable | null> {
  const original = await getEntry(db, id);
  if (!original || !isTransaction(original)) return null;
  const others = (await refundsOf(db, [id])).filter((refund) => refund.id !== edited?.id);
  const items = await getItems(db, itemsOf(original));
  const settlement = await getSettlement(db, original);
  const own =
    edited?.accountId === null
      ? Math.min(edited.amount - totalOf(edited.payments), settlement?.refunded ?? 0)
      : 0;
  return {
    original,
    lines: linesLeft(original, others).map((line) => ({
      ...line,
      item: items.find((item) => item.id === line.itemId),
    })),
    unpaid: settlement && settlement.owed + settlement.writtenOff + own,
  };
}
