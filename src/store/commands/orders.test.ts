import { monthRange } from '@/books/calendar/day';
import { stateOf } from '@/books/promises/order';
import { deliveryId } from '@/books/promises/orderIds';
import { buildReport } from '@/features/reports/builders';
import { toHtml, toText } from '@/files/document';
import { orderSlip } from '@/files/orderSlip';
import { Translator } from '@/i18n/translator';
import { backupOf, gathered, restore } from '@test/files';
import { brokenStatements, differingFigures } from '@test/ledgerChecks';
import { cancel, deliver, deposit, DRESS, order, repeat, upcoming } from '@test/promises';
import { k, newBook } from '@test/testBook';
import { summaryOf } from '../backup/summary';
import { getReceipt } from '../queries/receipts';
import { getDebt } from '../queries/debts';
import { recentlyDeleted } from '../queries/deleted';
import { worthOn } from '../queries/earnings';
import { getOrder, openOrdersOf, orderPage } from '../queries/orders';
import { journalText } from '../sheets/journal';
import { deleteAccount, mergePeople } from './accounts';
import { deleteOrder, reopenOrder } from './orders';
import { payRepeat } from './repeats';
import { undo } from './undo';

jest.mock('react-native', () => ({}));

const translator = new Translator('en', 'US', 'USD');
const SALE = deliveryId(DRESS);
const LOT = { tagId: DRESS, kind: 'lot' };

/** An order of 60 with a deposit of 20, in a book that had no cash. */
async function tailor(more = {}) {
  const shop = await newBook({ openingCash: 0 });
  await shop.account('awa', 'customer');
  await order(shop, 60, more);
  return { shop, first: await deposit(shop, 20) };
}

async function figures(shop) {
  const [{ cash, month }, whole] = [await shop.home(), await shop.read(getOrder, DRESS)];
  const { accounts } = await shop.read(worthOn, shop.today);
  const held = -(accounts.find(({ kind }) => kind === 'deposits')?.balance ?? 0) / 1000 + 0;
  return {
    state: whole && stateOf(whole),
    cash: cash / 1000,
    income: month.income / 1000,
    held,
    owes: await shop.balance('awa'),
  };
}

const report = (shop, name) =>
  shop.read(buildReport, name, { translator, range: monthRange('2026-03'), today: shop.today });
const linesOf = ({ lines }) => lines.map(({ label, amount }) => `${label} ${amount / 1000}`);
const worth = async (shop) => (await shop.read(worthOn, shop.today)).worth / 1000;

test('a deposit is cash and a liability, and the delivery makes the sale', async () => {
  const { shop } = await tailor();
  expect(await figures(shop)).toEqual({ state: 'open', cash: 20, income: 0, held: 20, owes: 0 });
  expect([await worth(shop), await upcoming(shop)]).toEqual([0, ['2026-03-31 order 40']]);
  expect(linesOf((await report(shop, 'worth')).sections[1])).toEqual(['Deposits on orders 20', 'Total 20']);
  expect(String(await gathered(journalText(shop.book, translator, shop.today)))).toMatch(
    /liabilities:deposits:awa – Dress \(1\) +-20/,
  );

  await deliver(shop, 40);
  expect(await figures(shop)).toEqual({ state: 'delivered', cash: 60, income: 60, held: 0, owes: 0 });
  expect([await worth(shop), await upcoming(shop)]).toEqual([60, []]);
  expect(linesOf((await report(shop, 'story')).sections[1]).map((line) => line.split(' ').pop())).toEqual([
    '60',
    '60',
  ]);
  expect([await brokenStatements(shop), await differingFigures(shop)]).toEqual([[], []]);
});

test('a delivery that is paid leaves an older debt as old as it was', async () => {
  const { shop } = await tailor();
  await shop.record('sale', 9, { account: 'awa', date: '2026-01-05' });
  await deliver(shop, 40);
  expect(await shop.read(getDebt, 'awa')).toMatchObject({ balance: k(9), since: '2026-01-05' });
});

test('what is left on credit has its day', async () => {
  const { shop } = await tailor();
  await deliver(shop, 15, { dueDate: '2026-04-07' });
  expect([(await figures(shop)).owes, await upcoming(shop)]).toEqual([25, ['2026-04-07 collect 25']]);
  await deposit(shop, 30);
  expect(await upcoming(shop)).toEqual(['2026-04-07 collect 15']);
});

test('a correction after the delivery leaves what was collected, and the customer has the difference', async () => {
  const { shop, first } = await tailor();
  await deliver(shop, 40);
  await deposit(shop, 25);
  expect(await figures(shop)).toEqual({ state: 'delivered', cash: 65, income: 60, held: 0, owes: -5 });
  const noDeposit = await shop.remove(first);
  expect(await figures(shop)).toEqual({ state: 'delivered', cash: 40, income: 60, held: 0, owes: 20 });
  const noSale = await shop.remove(SALE);
  expect(await figures(shop)).toEqual({ state: 'open', cash: 0, income: 0, held: 0, owes: 0 });
  await shop.act((writer) => undo(writer, noDeposit.actionId));
  expect(await figures(shop)).toEqual({ state: 'open', cash: 25, income: 0, held: 25, owes: 0 });
  await shop.act((writer) => undo(writer, noSale.actionId));
  await order(shop, 70);
  expect(await figures(shop)).toEqual({ state: 'delivered', cash: 65, income: 70, held: 0, owes: 5 });
});

test('a second tap delivers nothing more, and a sale that is moved to a wallet does not count the deposit twice', async () => {
  const { shop } = await tailor();
  await deliver(shop, 40);
  expect((await deliver(shop, 40)).actionId).toBeNull();
  await shop.record('sale', 60, { id: SALE, sameMoney: false });
  expect(await figures(shop)).toEqual({ state: 'delivered', cash: 60, income: 60, held: 0, owes: 0 });
});

test.each([
  [20, { cash: 0, income: 0 }],
  [0, { cash: 20, income: 20 }],
  [15, { cash: 5, income: 5 }],
])('cancelling hands back %d of the deposit, and the rest is income', async (handedBack, wanted) => {
  const { shop, first } = await tailor();
  await cancel(shop, handedBack);
  expect(await figures(shop)).toEqual({ ...wanted, state: 'cancelled', held: 0, owes: 0 });
  await expect(shop.remove(first)).rejects.toMatchObject({ code: 'aboveDeposit' });
  await expect(deliver(shop, 0)).rejects.toMatchObject({ code: 'orderClosed' });
  await deposit(shop, 26);
  expect(await upcoming(shop)).toEqual(['2026-03-31 handBack 6']);
  await shop.act((writer) => reopenOrder(writer, DRESS));
  expect(await figures(shop)).toMatchObject({ state: 'open', income: 0, held: 26 - handedBack });
});

test('figures that cannot be right are refused at their field', async () => {
  const { shop } = await tailor();
  await expect(deposit(shop, 41, { name: 'more' })).rejects.toMatchObject({
    code: 'aboveRest',
    details: { amount: k(40) },
  });
  await expect(deliver(shop, 41)).rejects.toMatchObject({ code: 'aboveRest', field: 'amount' });
  await expect(deliver(shop, NaN)).rejects.toMatchObject({ code: 'notANumber', field: 'amount' });
  await expect(cancel(shop, 21)).rejects.toMatchObject({ code: 'aboveRest', field: 'amount' });
  await expect(order(shop, 19)).rejects.toMatchObject({ code: 'belowDeposit', field: 'price' });
  await expect(order(shop, 60, { description: ' ' })).rejects.toMatchObject({
    code: 'required',
    field: 'description',
  });
  await expect(order(shop, 60, { customerId: 'cash' })).rejects.toMatchObject({ field: 'customerId' });
});

test('deleting an order takes its money with it, and it comes back whole', async () => {
  const { shop } = await tailor({ isLot: true });
  await deliver(shop, 40);
  await shop.refund(SALE, 10, { account: 'cash' });
  const before = await shop.contents();
  const { actionId } = await shop.act((writer) => deleteOrder(writer, DRESS), { keep: 'deleted' });
  expect(await figures(shop)).toEqual({ state: null, cash: 0, income: 0, held: 0, owes: 0 });
  expect(await shop.read(recentlyDeleted, shop.today)).toMatchObject([{ name: 'Dress', amount: k(60) }]);
  await shop.act((writer) => undo(writer, actionId));
  expect(await shop.contents()).toEqual(before);
});

test('a lot holds its costs until the delivery, and then shows even a loss', async () => {
  const { shop } = await tailor({ isLot: true });
  await shop.record('purchase', 75, { tag: LOT });
  expect(await worth(shop)).toBe(0);
  await deliver(shop, 40);
  expect([await worth(shop), (await shop.read(getOrder, DRESS)).lot]).toMatchObject([
    -15,
    { cost: k(75), brought: k(60) },
  ]);
  await shop.remove(SALE);
  expect(await worth(shop)).toBe(0);
  await expect(order(shop, 60)).rejects.toMatchObject({ code: 'orderHasCosts' });
  await cancel(shop, 0);
  expect(await worth(shop)).toBe(-55);
});

test.each([false, true])('goods leave the shelf once, at delivery (as a lot: %s)', async (isLot) => {
  const shop = await newBook();
  await shop.account('awa', 'customer');
  await shop.item('cloth', { quantity: 10, unitCost: 2 });
  const lines = [{ id: 'line', itemId: 'cloth', name: 'cloth', quantity: k(4), unitPrice: k(8) }];
  await order(shop, 30, { lines, isLot });
  await shop.record('purchase', 2, { item: 'cloth', quantity: 1, tag: isLot ? LOT : null });
  await deliver(shop, 30);
  await deliver(shop, 29);
  expect([await shop.shelf('cloth'), (await shop.read(worthOn, shop.today)).earned]).toEqual([
    { quantity: 7, value: 14 },
    k(22),
  ]);
  await order(shop, 29, { lines: [{ ...lines[0], quantity: k(6) }], isLot });
  expect([(await shop.shelf('cloth')).quantity, (await shop.home()).month.income]).toEqual([5, k(29)]);
  await shop.remove(SALE);
  expect((await shop.shelf('cloth')).quantity).toBe(isLot ? 10 : 11);
});

test("an order's sale and its kept deposit are for its activity, and follow a change of it", async () => {
  const { shop } = await tailor();
  const tag = await shop.tag('sewing', 'activity');
  const tagsOf = async (kind) =>
    (await shop.read(getOrder, DRESS)).entries
      .filter((entry) => entry.kind === kind)
      .map((entry) => entry.tag);
  await cancel(shop, 0);
  await order(shop, 60, { tagId: 'sewing' });
  expect(await tagsOf('otherIncome')).toEqual([tag]);
  await shop.act((writer) => reopenOrder(writer, DRESS));
  await deliver(shop, 40);
  expect(await tagsOf('sale')).toEqual([tag]);
  await order(shop, 60);
  expect(await tagsOf('sale')).toEqual([null]);
});

test('what a batch made for an order is not taken from the shelf again', async () => {
  const shop = await newBook();
  await shop.account('awa', 'customer');
  await shop.item('cloth', { quantity: 10, unitCost: 2 });
  await shop.item('shirt', { quantity: 5, unitCost: 6 });
  const lines = [{ id: 'line', itemId: 'shirt', name: 'shirt', quantity: k(4), unitPrice: k(10) }];
  await order(shop, 40, { lines, isLot: true });
  await shop.event('batch', 'shirt', 3, { tag: LOT, inputs: [{ itemId: 'cloth', quantity: k(6) }] });
  await deliver(shop, 40);
  expect([(await shop.shelf('shirt')).quantity, (await shop.read(getOrder, DRESS)).lot.cost]).toEqual([
    4,
    k(18),
  ]);
});

test("a customer's open orders are those that are neither delivered nor cancelled", async () => {
  const { shop } = await tailor();
  const open = async (id = 'awa') => (await shop.read(openOrdersOf, id)).map((each) => each.id);
  expect([await open(), await open('cash')]).toEqual([[DRESS], []]);
  await cancel(shop, 20);
  expect(await open()).toEqual([]);
  await shop.act((writer) => reopenOrder(writer, DRESS));
  await deliver(shop, 60);
  expect(await open()).toEqual([]);
});

test('a delivered order can become a lot, and stop being one', async () => {
  const { shop } = await tailor();
  await deliver(shop, 40);
  const before = await shop.derived();
  await order(shop, 60, { isLot: true });
  expect((await shop.read(getOrder, DRESS)).lot).toMatchObject({ brought: k(60), closedOn: shop.today });
  await order(shop, 60);
  expect(await shop.derived()).toEqual(before);
});

test('a customer with an order is not deleted, and a merge takes the order along', async () => {
  const { shop } = await tailor();
  await shop.account('ben', 'customer');
  await expect(shop.act((writer) => deleteAccount(writer, 'awa'))).rejects.toMatchObject({ code: 'inUse' });
  await shop.act((writer) => mergePeople(writer, 'awa', 'ben'));
  await deliver(shop, 0);
  expect(await shop.balance('ben')).toBe(40);
});

test('the list has the waiting orders by day, then the others, across pages and in a search', async () => {
  const { shop } = await tailor();
  for (let place = 2; place <= 45; place += 1) {
    const id = `order-${place}`;
    await order(shop, 5, {
      id,
      description: place % 11 ? 'Shirt' : 'Bébé',
      dueDate: `${2100 - place}-01-01`,
    });
    if (place % 2 === 0) await deliver(shop, 5, { id });
  }
  async function numbers(search) {
    const rows = [];
    for (let after = null, more = true; more; more = after !== null) {
      const page = await shop.read(orderPage, { search }, after);
      rows.push(...page.rows.map(({ number }) => number));
      after = page.next;
    }
    return rows;
  }
  const down = (first) => Array.from({ length: 22 }, (_, place) => first - 2 * place);
  expect(await numbers('')).toEqual([1, ...down(45), ...down(44)]);
  expect(await numbers('AWA bebe')).toEqual([33, 11, 44, 22]);
});

test('the slip adds up, and a note stays text', async () => {
  const { shop } = await tailor({ note: 'Waist 80\n<b>Hem</b>', dueDate: '2026-04-07' });
  const slip = orderSlip(translator, 'Shop', await shop.read(getOrder, DRESS));
  expect(toText(slip)).toBe(
    'Shop\nOrder no. 1\nMar 31, 2026 · awa\n\nReady by: Apr 7, 2026\n\nDress · $60.00\nTotal · $60.00\nDeposit · Mar 31 · $20.00\nLeft to pay · $40.00\n\nWaist 80\n<b>Hem</b>\n\nThank you!',
  );
  expect(toHtml(slip, translator)).not.toContain('<b>Hem');
  await deliver(shop, 10);
  await shop.transfer('awa', 'cash', 25);
  expect(toText(orderSlip(translator, 'Shop', await shop.read(getOrder, DRESS)))).toContain(
    'Paid on delivery · Mar 31 · $10.00\nPaid or taken off since · $25.00\nLeft to pay · $5.00',
  );
});

test('orders and repeating payments come through a backup, in plain decimals', async () => {
  const { shop } = await tailor({ isLot: true });
  await order(shop, 12.5, { id: 'order-shirt' });
  await deliver(shop, 0, { id: 'order-shirt' });
  await repeat(shop, 'rent', 30.25, 'month', '2026-01-31');
  await shop.act((writer) => payRepeat(writer, 'repeat-rent', '2026-02-28'));
  const [backup, copy] = [await backupOf(shop), await newBook()];
  expect(JSON.parse(String(backup))).toMatchObject({
    orders: [{ price: 60 }, { price: 12.5 }],
    repeats: [{ amount: 30.25 }],
  });
  await restore(copy, backup);
  expect(await copy.contents()).toEqual(await shop.contents());
  expect(await upcoming(copy)).toEqual(['2026-01-31 repeat 60.5', '2026-03-31 order 40']);
});

test('a delivery counts as one entry, and deleting its order leaves later receipts their numbers', async () => {
  const { shop } = await tailor();
  await deliver(shop, 40);
  expect((await shop.read(summaryOf)).entries).toBe(2);
  const later = await shop.record('sale', 5);
  await shop.act((writer) => deleteOrder(writer, DRESS));
  expect((await shop.read(getReceipt, later)).number).toBe(2);
});
