import { monthRange } from '@/books/calendar/day';
import { quantityRefundedBy } from '@/books/entries/refunds';
import { receiptOf } from '@/files/receipt';
import { customerTitle } from '@/files/statement';
import { Translator } from '@/i18n/translator';
import { earnedIn, FEBRUARY } from '@test/earnings';
import { k, newBook, type TestBook } from '@test/testBook';
import { mergePeople } from '../commands/accounts';
import { debtPage } from '../queries/debts';
import { entryPage } from '../queries/entryList';
import { getHistory, getRefundable } from '../queries/receipts';
import { statementPage } from '../queries/statements';

const MARCH = monthRange('2026-03');
let shop: TestBook;

beforeEach(async () => {
  shop = await newBook();
  for (const name of ['awa', 'ben']) await shop.account(name, 'customer');
  await shop.account('mill', 'supplier');
  await shop.item('soap', { quantity: 20, unitCost: 2 });
});

const balances = (...ids: string[]) => Promise.all(ids.map((id) => shop.balance(id)));
const statement = async (accountId: string) =>
  (await shop.read(statementPage, { accountId }, null)).rows.reverse().map(({ change }) => change / 1000);
const question = (action: Promise<unknown>) =>
  action.then(
    () => null,
    (error) => error.topic ?? Promise.reject(error),
  );
const sell = (amount: number, more = {}) => shop.record('sale', amount, { account: 'awa', ...more });
const writeOff = (amount: number, more = {}) => shop.transfer('awa', 'writtenOff', amount, more);

describe('a write-off', () => {
  test('that is collected after all is one payment, everywhere', async () => {
    await sell(30);
    await writeOff(30);
    await shop.transfer('awa', 'cash', 30);
    expect([await statement('cash'), await statement('awa')]).toEqual([[30], [30, -30, -30, 30]]);
    for (const filter of [{}, { types: ['transfer'] }])
      expect((await shop.read(entryPage, filter, null)).rows[0]).toMatchObject({
        role: 'transfer',
        amount: k(30),
      });
    expect(await earnedIn(shop)).toMatchObject({ writtenOff: 0, estimated: -22.5, earned: 7.5 });
  });

  test.each([
    ['the sale is deleted', (sale) => shop.remove(sale), 0],
    ['the sale is corrected down', (id) => sell(20, { id }), 20],
    ['the sale is corrected up', (id) => sell(50, { id }), 50],
    ['the sale turns out to be cash', (id) => sell(30, { id, account: 'cash' }), 0],
    ['the goods are refunded', (sale) => shop.refund(sale, 30), 0],
    ['an earlier payment is remembered', () => shop.transfer('awa', 'cash', 10, { date: '2026-02-20' }), 20],
    [
      'the sale is deleted and typed again',
      async (sale) => (await shop.remove(sale), sell(30, { date: '2026-02-10' })),
      30,
    ],
  ])('of the whole debt leaves nothing owed either way when %s', async (_, correct, lost) => {
    const sale = await sell(30, { date: '2026-02-10' });
    await writeOff(30);
    await correct(sale);
    expect([...(await balances('awa', 'writtenOff')), (await earnedIn(shop, FEBRUARY)).writtenOff]).toEqual([
      0,
      lost,
      0,
    ]);
  });

  test('covers no more than the debt, no later sale, and in part only what was said', async () => {
    await sell(30);
    await writeOff(300);
    const later = await sell(50);
    expect(await balances('awa', 'writtenOff')).toEqual([50, 30]);
    await writeOff(10);
    await sell(80, { id: later });
    expect(await balances('awa', 'writtenOff')).toEqual([70, 40]);
    await expect(shop.transfer('ben', 'writtenOff', 1)).rejects.toThrow('nothingOwed');
  });

  test('is reversed by a refund of its goods, which pays nothing towards a newer debt', async () => {
    const sale = await sell(15);
    await writeOff(15);
    await sell(20);
    await shop.refund(sale, 15);
    expect(await balances('awa', 'writtenOff')).toEqual([20, 0]);
  });

  test('does not spread to the debt of someone merged in', async () => {
    await sell(20, { account: 'ben' });
    await sell(30);
    await writeOff(30);
    await shop.act((writer) => mergePeople(writer, 'ben', 'awa'));
    expect(await balances('awa', 'writtenOff')).toEqual([20, 30]);
  });
});

test('a refund off the debt follows its sale to another customer', async () => {
  const id = await sell(20);
  await shop.refund(id, 5);
  await sell(20, { id, account: 'ben' });
  expect(await balances('ben', 'awa')).toEqual([15, 0]);
});

describe.each([
  ['sale', 'awa', (amount) => shop.transfer('awa', 'cash', amount), 1],
  ['purchase', 'mill', (amount) => shop.transfer('cash', 'mill', amount), -1],
])('a %s on credit that was paid, and is changed to cash', (type, account, pay, sign) => {
  test.each([
    ['later', true, 30, 0],
    ['later', false, 60, -30],
    ['in advance', true, 30, 0],
  ])('paid %s, the same money: %s', async (when, sameMoney, cash, owed) => {
    if (when === 'in advance') await pay(30);
    const id = await shop.record(type, 30, { account });
    if (when === 'later') await pay(30);
    expect(await question(shop.record(type, 30, { id }))).toMatchObject({ kind: 'sameMoney', amount: k(30) });
    await shop.record(type, 30, { id, sameMoney });
    expect(await balances('cash', account)).toEqual([100 + sign * cash, sign * owed + 0]);
  });

  test('takes from a payment only what went to it, and asks nothing of one that is unpaid', async () => {
    const ids = [];
    for (const amount of [10, 30, 5]) ids.push(await shop.record(type, amount, { account }));
    await pay(25);
    await shop.record(type, 5, { id: ids[2] });
    await shop.record(type, 30, { id: ids[1], sameMoney: true });
    expect(await balances('cash', account)).toEqual([100 + sign * 45, 0]);
  });
});

test('a payment far above the debt is queried, but not a deposit, a rounded one or one for a debt written off', async () => {
  await sell(50);
  expect(await question(shop.transfer('awa', 'cash', 5000))).toMatchObject({
    kind: 'overpaidDebt',
    owed: k(50),
    excess: k(4950),
  });
  await writeOff(45);
  const id = await shop.transfer('awa', 'cash', 60);
  await shop.transfer('awa', 'cash', 70, { id });
  await shop.transfer('ben', 'cash', 5000);
  expect(await balances('awa', 'ben')).toEqual([-20, -5000]);
});

test('"I owe" lists the same people in its search and under Everyone', async () => {
  await shop.account('group', 'savings');
  await shop.transfer('cash', 'group', 20);
  await shop.transfer('group', 'cash', 200);
  await shop.transfer('awa', 'cash', 7);
  const listed = async (filter) =>
    (await shop.read(debtPage, { side: 'iOwe', search: '', everyone: false, ...filter }, null)).rows.map(
      ({ id }) => id,
    );
  expect((await shop.home()).iOwe).toBe(k(187));
  expect([await listed({}), await listed({ search: 'aw' }), await listed({ everyone: true })]).toEqual([
    ['group', 'awa'],
    ['awa'],
    ['awa', 'group', 'mill', 'unnamedSupplier'],
  ]);
});

describe('a supplier', () => {
  test('takes goods back at what they cost, whatever else is on the shelf', async () => {
    await shop.item('oil');
    const oil = await shop.record('purchase', 60, { account: 'mill', item: 'oil', quantity: 10 });
    await shop.refund(oil, 18, { quantity: 3 });
    expect([await shop.shelf('oil'), await shop.balance('mill')]).toEqual([{ quantity: 7, value: 42 }, -42]);
    await shop.refund(await shop.record('purchase', 60, { item: 'soap', quantity: 10 }), 18, { quantity: 3 });
    expect([await shop.shelf('soap'), await earnedIn(shop)]).toMatchObject([
      { quantity: 27, value: 82 },
      { earned: 0 },
    ]);
    await expect(shop.refund(oil, 6, { quantity: 8 })).rejects.toThrow('returnTooLarge');
  });

  test('lets off part of a debt, which is earned but no income, and is reversed if it is paid after all', async () => {
    await shop.record('purchase', 60, { account: 'mill', item: 'soap', quantity: 10 });
    await shop.transfer('letOff', 'mill', 10);
    expect([await shop.balance('mill'), await earnedIn(shop)]).toMatchObject([
      -50,
      { income: 0, letOff: 10, earned: 10 },
    ]);
    await shop.transfer('cash', 'mill', 60);
    expect([await shop.balance('mill'), await earnedIn(shop)]).toMatchObject([0, { letOff: 0, earned: 0 }]);
  });
});

describe('the papers of a customer', () => {
  const translator = new Translator('en', 'US', 'USD');
  const receipt = async (id: string) =>
    receiptOf(translator, '', await shop.read(getHistory, id)).blocks[0].rows.map(({ cells }) =>
      cells.join(' '),
    );

  test('a receipt follows what is collected, oldest debt first, and shows a refund', async () => {
    const first = await sell(10);
    const id = await sell(30, { item: 'soap', quantity: 6, payments: [{ walletId: 'cash', amount: k(4) }] });
    await shop.transfer('awa', 'cash', 16);
    await shop.refund(id, 5, { quantity: 1 });
    expect(await receipt(first)).toEqual(['sale $10.00', 'Total $10.00', 'Paid $10.00']);
    expect(await receipt(id)).toEqual([
      '6 × soap $30.00',
      'Total $30.00',
      'Refund: 1 × soap · Mar 31 −$5.00',
      'Paid $10.00',
      'On credit $15.00',
    ]);
    expect((await shop.read(getRefundable, first)).unpaid).toBe(0);
    await writeOff(15);
    expect((await receipt(id)).slice(3)).toEqual(['Paid $10.00', 'Adjustment −$15.00']);
    await shop.transfer('awa', 'cash', 15);
    expect((await receipt(id)).slice(3)).toEqual(['Paid $25.00']);
  });

  test('a statement gives quantities, and tells money handed back from a payment', async () => {
    await sell(10, { item: 'soap', quantity: 2 });
    await shop.transfer('awa', 'cash', 15);
    await shop.transfer('cash', 'awa', 5);
    const { rows } = await shop.read(statementPage, { accountId: 'awa', range: MARCH }, null);
    expect(rows.map((row) => customerTitle(translator, row))).toEqual([
      'Money handed back',
      'Payment',
      '2 × soap',
    ]);
  });
});

test.each([
  [5, 50, 10, 1],
  [7, 50, 10, 1],
  [4, 50, 10, null],
  [50, 50, 10, 10],
  [3.33, 10, 3, 1],
  [1, 4, 2.5, 0.625],
])('%d back on a line of %d for %d returns %s', (amount, total, quantity, back) => {
  expect(quantityRefundedBy(k(amount), { amount: k(total), quantity: k(quantity) }, 2)).toBe(back && k(back));
});
