import { backupOf, restore } from '@test/files';
import { randomBook } from '@test/randomBook';
import { k, newBook, type TestBook } from '@test/testBook';
import { guardBook } from '../database/guard';
import { entriesWhere } from '../queries/entries';
import { getItem, getRevision } from '../queries/lookups';
import { lastOfShift, shiftSummary, shiftTotal } from '../queries/shifts';
import { accountOver } from '../queries/statements';
import { learnPrices } from './prices';
import { shiftGuard, startShift } from './shifts';
import { recordTransaction } from './transactions';
import { undo } from './undo';

jest.mock('react-native', () => ({}));

let shop: TestBook;
let takeBack: () => void;
let deletion: number;

async function lend(id = 'shift') {
  await shop.act((writer) => startShift(writer, id));
  takeBack = guardBook(shop.book, shiftGuard(id));
}

async function undoLastAction() {
  const actionId = await shop.read(getRevision);
  await shop.act((writer) => undo(writer, actionId));
}

async function figuresOf(book: TestBook, id = 'shift') {
  const { shift, rows, wallets } = await book.read(shiftSummary, id);
  return {
    ...Object.fromEntries(
      (['sold', 'discounted', 'onCredit', 'collected'] as const).map((name) => [
        name,
        shiftTotal(rows, name) / 1000,
      ]),
    ),
    undone: shift.undone.map(({ kind, amount, names }) => [kind, amount / 1000, names]),
    wallets: wallets.map(({ wallet, before, taken }) => [wallet.id, before / 1000, taken / 1000]),
  };
}

const sale = (id: string, line: object, more = {}) =>
  shop.act(async (writer) => {
    const lines = [{ id, amount: 0, ...line }];
    await recordTransaction(writer, {
      id,
      kind: 'sale',
      date: shop.today,
      categoryId: 'sale',
      accountId: 'cash',
      lines,
      ...more,
    });
    await learnPrices(writer, id);
  });

beforeEach(async () => {
  shop = await newBook();
  await shop.account('mobile', 'wallet', 10);
  await shop.account('awa', 'customer', 30);
  await shop.account('depot', 'supplier');
  await shop.item('soap', { quantity: 50, unitCost: 1, salePrice: k(2) });
  await shop.item('rice', { quantity: 50, unitCost: 1 });
  ({ actionId: deletion } = await shop.remove(await shop.record('sale', 3)));
  await shop.record('expense', 7, { date: '2026-04-01' });
  await shop.record('sale', 20, { id: 'hers' });
});

test.each<[string, () => Promise<unknown>]>([
  ['an expense', () => shop.record('expense', 5)],
  ['a purchase', () => shop.record('purchase', 5)],
  ['other income', () => shop.record('otherIncome', 5)],
  ["a day's total", () => shop.dayTotal(500)],
  ['a refund', () => shop.refund('hers', 5)],
  ['a change to her sale', () => shop.record('sale', 2, { id: 'hers' })],
  ['the deletion of her last sale', () => shop.remove('hers')],
  ['money for home', () => shop.transfer('cash', 'owner', 5)],
  ['money for a supplier', () => shop.transfer('cash', 'depot', 5, { allowAdvance: true })],
  ['money for a customer', () => shop.transfer('cash', 'awa', 5)],
  ['a move between wallets', () => shop.transfer('mobile', 'cash', 5)],
  ['a collection with a fee', () => shop.transfer('awa', 'cash', 5, { cost: 1 })],
  ['a write-off', () => shop.transfer('awa', 'writtenOff', 5)],
  ['a count', () => shop.event('count', 'soap', 5)],
  ['a new price', () => shop.editItem('soap', { salePrice: k(1) })],
  ['a first price', () => shop.editItem('rice', { salePrice: k(1) })],
  ['a new item', () => shop.item('salt')],
  ['a new wallet', () => shop.account('bank', 'wallet')],
  ['a customer with an old debt', () => shop.account('eva', 'customer', 5)],
  ['a credit limit', () => shop.act((writer) => writer.update('accounts', 'awa', { creditLimit: k(999) }))],
  ['a setting', () => shop.act((writer) => writer.update('profiles', 'profile', { name: 'Mine' }))],
  ['a memo', () => shop.act((writer) => writer.put('memos', [{ id: 'reminder.payTo', value: '1' }]))],
  ['a change to the shift', () => shop.act((writer) => writer.update('shifts', 'shift', { afterSeq: 0 }))],
  ['the undo of the lending', undoLastAction],
  ['bringing back a deleted sale', () => shop.act((writer) => undo(writer, deletion))],
  ['a restore', async () => restore(shop, await backupOf(await newBook()))],
])('a lent till refuses %s', async (_, attempt) => {
  await lend();
  const before = await shop.contents();
  await expect(attempt()).rejects.toThrow('tillIsLent');
  expect(await shop.contents()).toEqual(before);
});

test.each(['2026-03-30', '2026-04-01'])('a lent till refuses a sale on %s', async (date) => {
  await lend();
  await expect(shop.record('sale', 5, { date })).rejects.toThrow('onlyToday');
});

test('only the last entry can be undone, once, and none can be changed', async () => {
  await lend();
  const [first, second] = [await shop.record('sale', 5), await shop.record('sale', 6)];
  await expect(shop.remove(first)).rejects.toThrow('tillIsLent');
  await expect(shop.record('sale', 1, { id: second })).rejects.toThrow('tillIsLent');
  expect((await shop.read(lastOfShift, 'shift')).id).toBe(second);
  await undoLastAction();
  await expect(undoLastAction()).rejects.toThrow('tillIsLent');
  await expect(shop.remove(first)).rejects.toThrow('tillIsLent');
  expect(await shop.read(lastOfShift, 'shift')).toBeNull();
  expect(await figuresOf(shop)).toMatchObject({ sold: 5, undone: [['sale', 6, '']] });
});

test("a sale sets no price, and comes on top of her day's total and her count with no question", async () => {
  await shop.dayTotal(100);
  await shop.event('count', 'rice', 48);
  await lend();
  await sale('rice', { itemId: 'rice', quantity: k(2), amount: k(6) });
  expect(await shop.read(getItem, 'rice')).toMatchObject({ salePrice: null, quantity: k(46) });
  expect((await shop.home()).month.income).toBe(k(106));
});

test('a new customer can be added and taken back', async () => {
  await lend();
  await shop.account('eva', 'customer');
  await undoLastAction();
  await expect(shop.balance('eva')).rejects.toThrow();
});

test('she sees what was done and what each wallet should hold, also later and from a backup', async () => {
  await lend();
  await sale('full', { itemId: 'soap', quantity: k(5), amount: k(10) }, { discount: k(1) });
  await sale('cheap', { itemId: 'soap', quantity: k(2), amount: k(3) }, { accountId: 'mobile' });
  await sale('weighed', { itemId: 'soap', quantity: k(0.503), amount: k(1) });
  await shop.record('sale', 12, { account: 'awa', payments: [{ walletId: 'cash', amount: k(4) }] });
  await shop.transfer('awa', 'mobile', 20);
  await shop.transfer('awa', 'cash', 2);
  await undoLastAction();
  await shop.remove(await shop.record('sale', 4, { account: 'awa', item: 'soap', quantity: 2 }));
  const figures = {
    sold: 25,
    discounted: 2,
    onCredit: 8,
    collected: 20,
    undone: [
      ['collection', 2, 'awa'],
      ['sale', 4, 'soap, awa'],
    ],
    wallets: [
      ['cash', 120, 14],
      ['mobile', 10, 23],
    ],
  };
  expect(await figuresOf(shop)).toEqual(figures);

  takeBack();
  const copy = await newBook();
  await restore(copy, await backupOf(shop));
  expect(await copy.contents()).toEqual(await shop.contents());
  for (const book of [shop, copy]) {
    await book.record('sale', 50);
    await book.editItem('soap', { salePrice: k(9) });
    expect(await figuresOf(book)).toEqual(figures);
  }

  await lend('next');
  await shop.record('sale', 1);
  expect([await figuresOf(shop), await figuresOf(shop, 'next')]).toMatchObject([
    figures,
    {
      sold: 1,
      undone: [],
      wallets: [
        ['cash', 184, 1],
        ['mobile', 33, 0],
      ],
    },
  ]);
  const { kept, rebuilt } = await shop.keptAndRebuilt();
  expect(kept).toEqual(rebuilt);
});

test('whatever the simulation tries on a lent till, her entries stay, and each wallet holds what it should', async () => {
  const tried = { saved: 0, refused: 0 };
  for (let seed = 0; seed < 3; seed += 1) {
    const simulation = await randomBook(seed);
    shop = simulation.shop;
    for (let step = 0; step < 25; step += 1) await simulation.step();
    const [hers, { items }] = [await shop.read(entriesWhere, undefined), await shop.contents()];
    await lend();
    simulation.forgetHistory();
    for (let step = 0; step < 250; step += 1)
      await simulation.step().then(
        (changed) => (tried.saved += Number(changed)),
        (error) => {
          if (!['tillIsLent', 'onlyToday'].includes(error.cause?.code)) throw error;
          tried.refused += 1;
        },
      );
    const all = await shop.read(entriesWhere, undefined);
    const { rows, wallets, shift } = await shop.read(shiftSummary, 'shift');
    expect([all.slice(0, hers.length), (await shop.contents()).items]).toEqual([hers, items]);
    expect(rows.map(({ row }) => row.id).reverse()).toEqual(all.slice(hers.length).map(({ id }) => id));
    expect(rows.filter(({ row, sold }) => sold === 0 && row.account.kind !== 'customer')).toEqual([]);
    for (const { wallet, before, taken } of wallets) {
      const range = { from: '2026-01-01', to: shift.lastDay };
      expect(before + taken).toBe((await shop.read(accountOver, { accountId: wallet.id, range })).balance);
    }
  }
  expect([tried.saved > 10, tried.refused > 200]).toEqual([true, true]);
});
