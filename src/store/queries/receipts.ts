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

/** The same for an older entry that became a sale. Its memo holds a place just after the last receipt of that time. */
export const LATE_RECEIPT = 'lateReceipt:';

/** For each receipt that has a memo: its entry's place, and its own. */
const KEPT_PLACES = sql`(select cast(substr(id, instr(id, ':') + 1) as integer) as seq, cast(value as real) as place
  from memos where id glob ${`${CANCELLED_RECEIPT}*`} or id glob ${`${LATE_RECEIPT}*`})`;
const SALES = sql`entries indexed by entriesSales where kind = 'sale'`;

export async function lastReceiptPlace(db: Db): Promise<number> {
  const [[last = 0] = []] = await db.values<[number]>(
    sql`select max(coalesce((select max(seq) from ${SALES}), 0), coalesce((select max(place) from ${KEPT_PLACES}), 0))`,
  );
  return last;
}

export type Receipt = TransactionHistory & { number: number };

/** Receipts are numbered from 1, in the order in which their entries were first saved as sales. */
export async function getReceipt(db: Db, id: string): Promise<Receipt | null> {
  const history = await getHistory(db, id);
  if (!history) return null;
  const { seq } = history.entry;
  const [[number = 0] = []] = await db.values<[number]>(sql`with kept as ${KEPT_PLACES},
    own as (select coalesce((select place from kept where seq = ${seq}), ${seq}) as last)
    select (select count(*) from ${SALES} and seq <= last)
      + (select count(*) from kept where place <= last)
      - (select count(*) from kept cross join entries using (seq) where kind = 'sale' and seq <= last) from own`);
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
