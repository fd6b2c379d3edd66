import { sql } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import type { Line, Transaction } from '@/books/entries/entry';
import { usualIfFarFrom, usualIfOdd } from '@/books/entries/unusualAmounts';
import { costOf } from '@/books/equipment/depreciation';
import { totalOf, type Thousandths } from '@/books/numbers/money';
import type { TransactionType } from '@/books/records/kinds';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { equipmentHistories } from './equipment';

// What a form looks up before it saves.

const MAX_COMPARED = 30;
/** A category has no index, so it is looked for among the latest entries only. */
const LOOK_BACK = 1500;
const LATEST = sql.raw(`order by seq desc limit ${MAX_COMPARED}`);

type Recent = [amount: Thousandths, quantity: Thousandths | null];

const ofCategory = statement(
  (categoryId: Param<string>) => sql`select abs(amount), quantity from postings
    where seq > (select lastSeq from state) - ${LOOK_BACK} and categoryId = ${categoryId} and itemId is null and role = 'transaction' ${LATEST}`,
);

const ofItem = statement(
  (
    kind: Param<TransactionType>,
    itemId: Param<string>,
  ) => sql`select abs(amount), quantity from entryItems cross join postings using (itemId, seq)
    where itemId = ${itemId} and seq > (select lastSeq from state) - ${LOOK_BACK * 10} and kind = ${kind} and role = 'transaction' ${LATEST}`,
);

/** The usual amount for a line's item, or else for its category, if its own looks like a slipped zero. Otherwise null. */
export async function usualForLine(
  db: Db,
  { kind, categoryId }: { kind: TransactionType; categoryId: string },
  { itemId, amount, quantity }: Line,
  digits: number,
): Promise<Thousandths | null> {
  const found = await (itemId === null
    ? ofCategory<Recent>(db, categoryId)
    : ofItem<Recent>(db, kind, itemId));
  const recent = found.map(([each, many]) => ({ amount: each, quantity: many }));
  return usualIfOdd(itemId === null ? { amount } : { amount, quantity }, recent, digits);
}

/** The same for money that goes home or into savings. Other transfers have no usual size. */
export async function usualForTransfer(
  db: Db,
  toAccountId: string,
  amount: Thousandths,
): Promise<Thousandths | null> {
  const recent = await db.values<[number]>(sql`select amount from postings where accountId = ${toAccountId}
    and accountId in (select id from accounts where id = ${toAccountId} and kind in ('owner', 'savings'))
    and role = 'transfer' and amount > 0 order by date desc limit ${MAX_COMPARED}`);
  return usualIfFarFrom(amount, recent.flat());
}

/** Whether the books have had this equipment, and whether its purchases have paid all that it cost. */
export async function equipmentStanding(db: Db, itemId: string): Promise<{ had: boolean; paid: boolean }> {
  const asset = (await equipmentHistories(db)).find(({ id }) => id === itemId);
  if (!asset) return { had: false, paid: false };
  return {
    had: asset.moves.length > 0,
    paid: asset.purchases.length > 0 && totalOf(asset.purchases) >= costOf(asset),
  };
}

export type LoosePurchase = Pick<Transaction, 'id' | 'date' | 'note'> & { amount: Thousandths };

/** The latest purchases of one line that names no item. */
export async function loosePurchases(db: Db): Promise<LoosePurchase[]> {
  const rows = await db.values<[string, Day, string, number]>(sql`select id, date, note, amount from entries
    where seq > (select lastSeq from state) - ${LOOK_BACK} and kind = 'purchase'
      and details->>'$.lines[0].itemId' is null and details->'$.lines[1]' is null ${LATEST}`);
  return rows.map(([id, date, note, amount]) => ({ id, date, note, amount }));
}
