import { orderEntryId } from '@/books/promises/orderIds';
import { cancelOrder, deliverOrder, recordDeposit, saveOrder } from '@/store/commands/orders';
import { saveRepeat } from '@/store/commands/repeats';
import { recordTransaction } from '@/store/commands/transactions';
import { comingUp, upcomingPage } from '@/store/queries/comingUp';
import { k, preset, type TestBook } from './testBook';

// Shorthand for orders, repeating payments and debts with a day, in plain decimals.

export const DRESS = 'order-dress';
export const KEPT = preset('otherIncome', 'depositsKept');

export function order(shop: TestBook, price: number, { id = DRESS, ...rest } = {} as Record<string, any>) {
  const draft = { id, customerId: 'awa', description: 'Dress', dueDate: shop.today, isLot: false, ...rest };
  return shop.act((writer) => saveOrder(writer, { ...draft, price: k(price) }));
}

/** Takes a deposit, or corrects the one of that name. Gives its id. */
export async function deposit(
  shop: TestBook,
  amount: number,
  { id = DRESS, name = 'first', ...rest } = {} as Record<string, any>,
) {
  const paid = {
    entryId: orderEntryId(id, name),
    amount: k(amount),
    walletId: 'cash',
    date: shop.today,
    ...rest,
  };
  await shop.act((writer) => recordDeposit(writer, id, paid));
  return paid.entryId;
}

export function deliver(shop: TestBook, amount: number, { id = DRESS, ...rest } = {} as Record<string, any>) {
  const paid = { amount: k(amount), walletId: 'cash', date: shop.today, dueDate: null, ...rest };
  return shop.act((writer) => deliverOrder(writer, id, paid));
}

export function cancel(shop: TestBook, handedBack: number, id = DRESS) {
  const paid = { amount: k(handedBack), walletId: 'cash', date: shop.today };
  return shop.act((writer) => cancelOrder(writer, id, { ...paid, unique: 'back', category: KEPT }));
}

export function repeat(shop: TestBook, name: string, amount: number, every, nextDay: string, rest = {}) {
  const draft = {
    id: `repeat-${name}`,
    name,
    categoryId: 'expense',
    toAccountId: null,
    walletId: 'cash',
    ...rest,
  };
  return shop.act((writer) => saveRepeat(writer, { ...draft, amount: k(amount), every, nextDay }));
}

export async function onCredit(
  shop: TestBook,
  kind,
  accountId: string,
  amount: number,
  dueDate: string | null,
  date = shop.today,
) {
  const id = `${accountId}-${amount}-${date}`;
  const lines = [{ id, amount: k(amount) }];
  await shop.act((writer) =>
    recordTransaction(writer, { id, kind, date, dueDate, accountId, categoryId: kind, lines }),
  );
  return id;
}

export async function allUpcoming(shop: TestBook) {
  const rows = [];
  for (let after = null, more = true; more; more = after !== null) {
    const page = await shop.read(upcomingPage, { today: shop.today }, after);
    rows.push(...page.rows);
    after = page.next;
  }
  return rows;
}

export async function upcoming(shop: TestBook) {
  return (await allUpcoming(shop)).map(({ date, kind, amount }) => `${date} ${kind} ${amount / 1000}`);
}

export const weekAhead = (shop: TestBook) => shop.read(comingUp, shop.today);
