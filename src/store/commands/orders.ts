import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Day } from '@/books/calendar/day';
import { ValidationError } from '@/books/errors';
import { totalOf, type Thousandths } from '@/books/numbers/money';
import { orderTitle, restOf, saleOf, stateOf, type Order } from '@/books/promises/order';
import { deliveryId, orderEntryId } from '@/books/promises/orderIds';
import { check, zeroOrMore } from '@/books/records/fields';
import type { NewRecord } from '@/books/records/tables';
import { linkTo, type TagLink } from '@/books/records/tag';
import { clipped } from '@/books/text';
import type { Writer } from '../database/writer';
import { refundsOf } from '../queries/entries';
import { getOrder, type WholeOrder } from '../queries/orders';
import { getTag } from '../queries/tags';
import { firstCategoryId, presetCategoryId, type PresetCategory } from './categories';
import { dropLot, keepLotInStep, stockLot } from './orderLots';
import { keepReceiptNumber } from './receiptNumbers';
import { recordTransaction } from './transactions';
import { recordTransfer } from './transfers';

async function existing({ db }: Writer, id: string): Promise<WholeOrder> {
  const order = await getOrder(db, id);
  if (!order) throw new ValidationError('gone');
  return order;
}

/** What its deposits' account and its lot are called. The number keeps two orders apart. */
function longName(order: WholeOrder): string {
  const number = ` (${order.number})`;
  return clipped(`${order.customer.name} – ${orderTitle(order)}`, 60 - number.length) + number;
}

async function tagOf(
  writer: Writer,
  { lot, tagId }: Pick<WholeOrder, 'lot' | 'tagId'>,
): Promise<TagLink | null> {
  const tag = lot ?? (tagId === null ? null : await getTag(writer.db, tagId));
  return tag && linkTo(tag);
}

export interface Paid {
  amount: Thousandths;
  walletId: string;
  date: Day;
}

export interface Delivery extends Paid {
  /** When any part that is left on credit is to be paid. */
  dueDate: Day | null;
}

async function recordSale(
  writer: Writer,
  order: Order,
  { sale, lot }: WholeOrder,
  paid: Delivery,
): Promise<void> {
  const items = await writer.find(
    'items',
    order.lines.map(({ itemId }) => itemId),
  );
  const { amount, walletId, date, dueDate } = paid;
  await recordTransaction(writer, {
    ...saleOf(order, (itemId) => items.some(({ id }) => id === itemId)),
    date,
    dueDate,
    digits: order.digits,
    accountId: order.customerId,
    categoryId: sale?.categoryId ?? (await firstCategoryId(writer, 'sale')),
    payments: amount === 0 ? [] : [{ walletId, amount }],
    tag: await tagOf(writer, { ...order, lot }),
  });
  await stockLot(writer, order, lot && { date, items });
}

/** What was collected on delivery. */
export function deliveryOf({
  date,
  dueDate,
  payments,
}: NonNullable<WholeOrder['sale']>): Omit<Delivery, 'walletId'> & { walletId?: string } {
  return { date, dueDate, amount: totalOf(payments), walletId: payments[0]?.walletId };
}

export type OrderDraft = Omit<NewRecord<'orders'>, 'number' | 'placedOn' | 'cancelledOn'> & {
  isLot: boolean;
};

/** Adds or edits an order. The sale of one that is delivered follows, and keeps what was paid. */
export async function saveOrder(writer: Writer, { isLot, ...draft }: OrderDraft): Promise<void> {
  const { db, today } = writer;
  const before = await getOrder(db, draft.id);
  const [[last = 0] = []] = await db.values<[number]>(sql`select coalesce(max(number), 0) from orders`);
  const { number = last + 1, placedOn = today, cancelledOn = null } = before ?? {};
  await writer.put('orders', [{ ...draft, number, placedOn, cancelledOn }]);
  if ((await writer.get('accounts', draft.customerId)).kind !== 'customer')
    throw new ValidationError('wrongAccount', 'customerId');
  const order = await writer.get('orders', draft.id);
  const { id, price } = order;
  if (before && !before.delivered && price < before.deposited && price !== before.price)
    throw new ValidationError('belowDeposit', 'price', { amount: before.deposited });

  const name = longName({
    ...(await existing(writer, id)),
    customer: await writer.get('accounts', order.customerId),
  });
  if ((await writer.find('accounts', [id])).length > 0) await writer.update('accounts', id, { name });
  const [tag] = await writer.find('tags', [id]);
  if (isLot) await writer.put('tags', [{ ...tag, id, kind: 'lot', name }]);
  if (before?.sale) {
    const now = await existing(writer, id);
    const paid = { walletId: '', ...deliveryOf(before.sale) } as Delivery;
    if (paid.amount > price) throw new ValidationError('belowDeposit', 'price', { amount: paid.amount });
    await recordSale(writer, order, { ...now, lot: isLot ? now.lot : null }, paid);
  }
  const kept = (before?.entries ?? []).filter(({ kind }) => kind === 'otherIncome');
  if (!isLot && before?.tagId !== order.tagId)
    for (const entry of kept)
      await writer.update('entries', entry.id, { tag: await tagOf(writer, { ...order, lot: null }) });
  if (tag && !isLot && !(await dropLot(writer, id))) throw new ValidationError('orderHasCosts');
  await keepLotInStep(writer, id);
}

/** Takes a deposit or hands one back, or corrects either. `entryId` is one of the order's: see `orderEntryId`. */
export async function recordDeposit(
  writer: Writer,
  id: string,
  { entryId, handedBack = false, amount, walletId, date }: Paid & { entryId: string; handedBack?: boolean },
): Promise<void> {
  const order = await existing(writer, id);
  const before = order.entries.find((entry) => entry.id === entryId);
  if (!before && !handedBack && stateOf(order) !== 'open') throw new ValidationError('orderClosed');
  if ((await writer.find('accounts', [id])).length === 0)
    await writer.put('accounts', [{ id, kind: 'deposits', name: longName(order) }]);
  const [accountId, toAccountId] = handedBack ? [walletId, id] : [id, walletId];
  await recordTransfer(writer, { id: entryId, date, amount, accountId, toAccountId, note: before?.note });
  const earlier = before?.kind === 'transfer' ? before.amount : 0;
  if (!handedBack && amount - earlier > restOf(order))
    throw new ValidationError('aboveRest', 'amount', { amount: restOf(order) + earlier });
}

/** Makes the sale, uses the deposits and collects `amount`, or corrects all that. The customer owes any rest. */
export async function deliverOrder(writer: Writer, id: string, paid: Delivery): Promise<void> {
  const order = await existing(writer, id);
  if (stateOf(order) === 'cancelled') throw new ValidationError('orderClosed');
  const { amount } = check(z.object({ amount: zeroOrMore }), paid);
  const most = Math.max(restOf(order), order.sale ? deliveryOf(order.sale).amount : 0);
  if (amount > most) throw new ValidationError('aboveRest', 'amount', { amount: restOf(order) });
  await recordSale(writer, order, order, { ...paid, dueDate: amount < restOf(order) ? paid.dueDate : null });
  await keepLotInStep(writer, id);
}

/** Cancels an order. `amount` of its deposits is handed back, and the rest is kept as income in the category. */
export async function cancelOrder(
  writer: Writer,
  id: string,
  { unique, category, ...paid }: Paid & { unique: string; category: PresetCategory },
): Promise<void> {
  const order = await existing(writer, id);
  if (order.delivered) throw new ValidationError('orderClosed');
  const { amount } = check(z.object({ amount: zeroOrMore }), paid);
  if (amount > order.deposited) throw new ValidationError('aboveRest', 'amount', { amount: order.deposited });
  await writer.update('orders', id, { cancelledOn: order.cancelledOn ?? paid.date });
  if (amount > 0)
    await recordDeposit(writer, id, { ...paid, entryId: orderEntryId(id, unique), handedBack: true });
  if (amount < order.deposited) {
    const entryId = orderEntryId(id, `${unique}-kept`);
    await writer.put('entries', [
      {
        id: entryId,
        kind: 'otherIncome',
        date: paid.date,
        accountId: id,
        categoryId: await presetCategoryId(writer, category),
        lines: [{ id: entryId, amount: order.deposited - amount }],
        tag: await tagOf(writer, order),
      },
    ]);
  }
  await keepLotInStep(writer, id);
}

/** The customer wants it after all. What was kept is a deposit again, and what was handed back stays so. */
export async function reopenOrder(writer: Writer, id: string): Promise<void> {
  const { entries } = await existing(writer, id);
  await writer.remove(
    'entries',
    entries.flatMap((entry) => (entry.kind === 'otherIncome' ? entry.id : [])),
  );
  await writer.update('orders', id, { cancelledOn: null });
  await keepLotInStep(writer, id);
}

/** Deletes an order with its deposits, its sale and that sale's refunds. What was spent on its lot stays. */
export async function deleteOrder(writer: Writer, id: string): Promise<void> {
  const { entries, lot } = await existing(writer, id);
  const ids = entries.map((entry) => entry.id);
  const refunds = await refundsOf(writer.db, ids);
  await writer.remove('entries', [...ids, ...refunds.map((refund) => refund.id)]);
  await keepReceiptNumber(writer, deliveryId(id));
  await writer.remove('orders', [id]);
  await writer.remove('accounts', [id]);
  // With no order left to deliver, a lot that has costs is charged with them.
  if (!(await dropLot(writer, id)))
    await writer.update('tags', id, { closedOn: lot?.closedOn ?? writer.today });
}
