import { addDays, type Day } from '@/books/calendar/day';
import type { NewEntry } from '@/books/entries/entry';
import { ONE, type Thousandths } from '@/books/numbers/money';
import { orderEntryId, orderId } from '@/books/promises/orderIds';
import { repeatId } from '@/books/promises/repeat';
import { BUILT_IN } from '@/books/records/kinds';
import type { Translator } from '@/i18n/translator';
import type { Writer } from '@/store/database/writer';

/** Two orders and two repeating payments. The practice book's entries must be in already. */
export async function addPracticePromises(
  writer: Writer,
  { t }: Translator,
  money: (units: number) => Thousandths,
): Promise<void> {
  const day = (days: number): Day => addDays(writer.today, days);
  const [cake, bread] = [orderId('cake'), orderId('bread')];
  await writer.put('orders', [
    {
      id: cake,
      number: 1,
      customerId: 'awa',
      description: t('practice.cake'),
      note: t('practice.cakeNote'),
      price: money(60),
      placedOn: day(-3),
      dueDate: day(2),
    },
    {
      id: bread,
      number: 2,
      customerId: 'grace',
      lines: [
        {
          id: 'orderedBread',
          itemId: 'bread',
          name: t('goods.bread'),
          quantity: 10 * ONE,
          unitPrice: money(1.5),
        },
      ],
      price: 10 * money(1.5),
      placedOn: day(-1),
      dueDate: day(10),
    },
  ]);
  const { name } = await writer.get('accounts', 'awa');
  await writer.put('accounts', [{ id: cake, kind: 'deposits', name: `${name} – ${t('practice.cake')} (1)` }]);
  await writer.put('entries', [
    {
      id: orderEntryId(cake, 'deposit'),
      kind: 'transfer',
      date: day(-3),
      accountId: cake,
      toAccountId: BUILT_IN.wallet,
      amount: money(20),
    },
  ]);
  const walletId = BUILT_IN.wallet;
  await writer.put('repeats', [
    {
      id: repeatId('rent'),
      categoryId: 'rent',
      amount: money(60),
      walletId,
      every: 'month',
      firstDay: day(22),
    },
    {
      id: repeatId('savings'),
      toAccountId: 'savings',
      amount: money(5),
      walletId,
      every: 'week',
      firstDay: day(0),
    },
  ]);
}

/** Gives a day to the last credit sale of one customer, which is then overdue, and to the last credit purchase. */
export function withDueDays(entries: readonly NewEntry[], today: Day): NewEntry[] {
  const lastOf = (accountId: string, before: Day): NewEntry | undefined =>
    entries.filter((entry) => 'lines' in entry && entry.accountId === accountId && entry.date < before).pop();
  const days = new Map([
    [lastOf('carlos', addDays(today, -2)), addDays(today, -2)],
    [lastOf('wholesaler', today), addDays(today, 5)],
  ]);
  return entries.map((entry) => (days.has(entry) ? { ...entry, dueDate: days.get(entry) } : entry));
}
