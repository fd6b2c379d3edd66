import { addDays } from '@/books/calendar/day';
import { restOf, stateOf } from '@/books/promises/order';
import { orderEntryId } from '@/books/promises/orderIds';
import { firstUnpaid, RHYTHMS } from '@/books/promises/repeat';
import {
  cancelOrder,
  deleteOrder,
  deliverOrder,
  recordDeposit,
  reopenOrder,
  saveOrder,
} from '@/store/commands/orders';
import { payRepeat, saveRepeat, skipRepeat } from '@/store/commands/repeats';
import { getOrder, orderPage } from '@/store/queries/orders';
import { listRepeats } from '@/store/queries/repeats';
import { KEPT } from './promises';

/** The simulation's actions on orders and repeating payments. Its other actions edit and delete their entries. */
export function promiseActions({ shop, below, pick, id, date, amount, people, entries, forget, tag }) {
  const allowed = (command, more = {}) => ({ command, refusals: [], ...more });
  const paid = (most: number) => ({
    amount: pick([most, Math.min(most, amount())]),
    walletId: pick(['cash', 'bank']),
    date: date(),
  });
  const dueDate = () => addDays(shop.today, below(20) - 6);

  function placeOrder() {
    const lines =
      below(2) === 0 ? [] : [{ id: id(), itemId: 'soap', name: 'soap', quantity: 2000, unitPrice: amount() }];
    const draft = {
      id: `order-${id()}`,
      customerId: pick(people()),
      description: 'Dress',
      tagId: pick([null, 'stall']),
      dueDate: dueDate(),
    };
    const [price, first] = [amount() * 2, { ...paid(5000), entryId: orderEntryId(draft.id, id()) }];
    return allowed(async (writer) => {
      await saveOrder(writer, { ...draft, lines, price, isLot: false });
      await recordDeposit(writer, draft.id, first);
    });
  }

  async function order() {
    const listed = pick((await shop.read(orderPage, { search: '' }, null)).rows);
    if (!listed || below(6) === 0) return placeOrder();
    const whole = await shop.read(getOrder, listed.id);
    const [rest, state] = [restOf(whole), stateOf(whole)];
    const remove = allowed((writer) => deleteOrder(writer, whole.id), { after: () => forget(whole.id) });
    const [delivery, cancelling] = [
      { ...paid(rest), dueDate: dueDate() },
      { ...paid(whole.deposited), unique: id(), category: KEPT },
    ];
    const deliver = allowed((writer) => deliverOrder(writer, whole.id, delivery));
    const cancel = allowed((writer) => cancelOrder(writer, whole.id, cancelling));
    if (below(10) === 0) return remove;
    if (state === 'cancelled') return pick([cancel, allowed((writer) => reopenOrder(writer, whole.id))]);
    const isRefunded = entries().some(({ originalId }) => originalId === whole.sale?.id);
    if (state === 'delivered') return isRefunded || delivery.amount > whole.price ? null : deliver;
    const more = { ...paid(rest), entryId: orderEntryId(whole.id, id()) };
    const edit = { ...whole, price: whole.deposited + amount(), dueDate: dueDate(), isLot: true };
    return pick([
      deliver,
      deliver,
      cancel,
      allowed((writer) => saveOrder(writer, edit)),
      rest > 0 ? allowed((writer) => recordDeposit(writer, whole.id, more)) : null,
    ]);
  }

  async function repeat() {
    const running = pick(await shop.read(listRepeats));
    if (running && below(4) > 0) {
      const settle = pick([payRepeat, payRepeat, skipRepeat]);
      return allowed((writer) => settle(writer, running.id, firstUnpaid(running)));
    }
    const [categoryId, toAccountId] = pick([
      ['expense', null],
      [null, 'group'],
    ]);
    const draft = {
      id: running?.id ?? `repeat-${id()}`,
      name: '',
      categoryId,
      toAccountId,
      tagId: tag()?.tagId,
      walletId: 'cash',
    };
    const days = { amount: amount(), every: pick(RHYTHMS), nextDay: date() };
    return allowed((writer) => saveRepeat(writer, { ...draft, ...days }));
  }

  return { order, orderAgain: order, repeat };
}
