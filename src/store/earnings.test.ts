import { execFileSync } from 'node:child_process';
import { FIRST_DAY, monthRange } from '@/books/day';
import { equipmentValue } from '@/books/equipment';
import { Words } from '@/i18n/words';
import { gathered } from '@test/files';
import { livedIn } from '@test/randomBook';
import { k, newBook } from '@test/testBook';
import { workedBook } from '@test/workedBook';
import { earningsOver, stockOn, unnamedSales, worthOn } from './earnings';
import { addItem, disposeOf, editItem } from './items';
import { journalText } from './journal';
import { getItem, getProfile } from './lookups';

const MARCH = monthRange('2026-03');
const plain = (figures) =>
  Object.fromEntries(
    Object.entries(figures).map(([name, value]) => [name, typeof value === 'number' ? value / 1000 : value]),
  );
const earnedIn = async (shop, range = MARCH) => plain(await shop.read(earningsOver, range));

test.each(['kiosk', 'bakery'])('every figure of the worked %s matches', async (name) => {
  const { shop, expected } = await workedBook(name);
  for (const [month, figures] of Object.entries(expected)) {
    const range = monthRange(month);
    const { accounts, stock, equipment, worth } = await shop.read(worthOn, range.to);
    const cash = accounts.reduce((total, { kind, balance }) => total + (kind === 'wallet' ? balance : 0), 0);
    expect({
      ...(await earnedIn(shop, range)),
      ...plain({ cash, stockValue: stock, equipment, worth }),
      balances: plain(Object.fromEntries(accounts.map(({ id, balance }) => [id, balance]))),
      quantities: plain(
        Object.fromEntries((await shop.read(stockOn, range.to)).map(({ id, quantity }) => [id, quantity])),
      ),
    }).toMatchObject(figures);
  }
});

test('goods that come back return at the cost of their own sale, and the refund goes with the sale', async () => {
  const shop = await newBook();
  await shop.item('soap', { quantity: 10, unitCost: 1 });
  const sale = await shop.record('sale', 20, { item: 'soap', quantity: 4 });
  await shop.record('purchase', 18, { item: 'soap', quantity: 6 });
  const refund = (id, amount, quantity) =>
    shop.act((writer) =>
      writer.put('entries', [
        {
          id,
          type: 'otherOutflow',
          origin: 'refund',
          date: shop.today,
          amount: k(amount),
          quantity: k(quantity),
          accountId: 'cash',
          categoryId: 'otherOutflow',
          itemId: 'soap',
          refundOf: sale,
        },
      ]),
    );
  await refund('first', 5, 1);
  expect(await shop.shelf('soap')).toEqual({ quantity: 13, value: 25 });
  expect(await earnedIn(shop)).toMatchObject({ profit: -3, costOfGoodsSold: 3, earned: 12 });
  await expect(refund('second', 15.01, 1)).rejects.toThrow('refundTooLarge');
  await expect(refund('second', 1, 3.5)).rejects.toThrow('returnTooLarge');
  await shop.remove(sale);
  expect([await shop.shelf('soap'), (await shop.home()).cash]).toEqual([{ quantity: 16, value: 28 }, k(82)]);
});

test('a new cost corrects the opening until something is bought; after that it is not earnings', async () => {
  const shop = await newBook();
  await shop.item('soap', { quantity: 10, unitCost: 1 });
  const setCost = (cost) =>
    shop.act(async (writer) =>
      editItem(
        writer,
        { ...(await getItem(writer.db, 'soap')), unitCost: k(cost) },
        (await getItem(writer.db, 'soap')).quantity,
      ),
    );
  await shop.record('sale', 20, { item: 'soap', quantity: 4 });
  await setCost(2);
  expect([await shop.shelf('soap'), (await earnedIn(shop)).earned]).toEqual([{ quantity: 6, value: 12 }, 12]);
  await shop.record('purchase', 8, { item: 'soap', quantity: 4 });
  await setCost(3);
  expect([await shop.shelf('soap'), (await earnedIn(shop)).earned]).toEqual([
    { quantity: 10, value: 30 },
    12,
  ]);
});

test('equipment of 1200 over 12 months, bought on 15 January, wears by whole months', () => {
  const asset = { unitCost: k(1200), purchaseDate: '2026-01-15', usefulLifeMonths: 12, digits: 2 };
  expect(
    ['2026-02-14', '2026-02-15', '2027-01-15'].map((day) => equipmentValue(asset, k(1), day) / 1000),
  ).toEqual([1200, 1100, 0]);
});

test('of two chairs that were bought, one is sold and one scrapped', async () => {
  const shop = await newBook({ openingCash: 500 });
  const chairs = {
    id: 'chairs',
    name: 'Chairs',
    kind: 'asset',
    unitCost: k(120),
    purchaseDate: '2026-01-15',
    usefulLifeMonths: 12,
  };
  await shop.act((writer) => addItem(writer, chairs, k(2), { walletId: 'cash' }));
  expect(await earnedIn(shop, monthRange('2026-01'))).toMatchObject({
    profit: -240,
    earned: 0,
    thingsBroughtIn: 0,
  });
  const category = { type: 'otherIncome', preset: 'equipmentSold', label: 'Sold' };
  const dispose = (id, date, amount) =>
    shop.act((writer) =>
      disposeOf(writer, { id, itemId: 'chairs', date, quantity: k(1), amount, accountId: 'cash', category }),
    );
  await dispose('sold', '2026-03-01', k(80));
  await dispose('scrapped', '2026-03-20', null);
  expect(await earnedIn(shop)).toMatchObject({
    income: 80,
    depreciation: 10,
    equipmentGone: 210,
    earned: -140,
  });
  await expect(dispose('third', '2026-03-21', null)).rejects.toThrow('moreThanHad');
  await shop.remove('sold');
  expect((await shop.read(worthOn, '2026-03-31')).equipment).toBe(k(100));
});

test('Earned waits for a count where stock is bought by item and sold as plain amounts', async () => {
  const shop = await newBook();
  await shop.item('rice');
  await shop.record('purchase', 50, { item: 'rice', quantity: 50 });
  await shop.record('sale', 60);
  const verdict = async () => shop.read(unnamedSales, MARCH, await shop.read(earningsOver, MARCH));
  expect(await verdict()).toBe('count');
  await shop.event('count', 'rice', 10, { reason: 'soldUnnamed' });
  expect([await verdict(), await earnedIn(shop)]).toMatchObject([
    null,
    { costOfGoodsSold: 40, stockLost: 0, earned: 20 },
  ]);
});

test.each([
  ['a cheap item', ['soap'], 'count'],
  ['all but a cheap item', ['rice'], 'estimate'],
  ['everything', ['rice', 'soap'], null],
])('after plain sales, a count of %s', async (_, counted, verdict) => {
  const shop = await newBook();
  for (const [item, amount] of [
    ['rice', 100],
    ['soap', 10],
  ]) {
    await shop.item(item);
    await shop.record('purchase', amount, { item, quantity: 10 });
  }
  await shop.record('sale', 150);
  for (const item of counted) await shop.event('count', item, 8, { reason: 'soldUnnamed' });
  expect(await shop.read(unnamedSales, MARCH, await shop.read(earningsOver, MARCH))).toBe(verdict);
});

test.each(['kiosk', 'bakery', 1, 2, 3, 4, 5, 6])(
  'hledger reads the journal of %s and gives the same figures',
  async (which) => {
    const shop = typeof which === 'string' ? (await workedBook(which)).shop : await livedIn(which, 120);
    await shop.act((writer) =>
      writer.put(
        'accounts',
        [1, 2].map((number) => ({
          id: `twin${number}`,
          kind: 'customer',
          name: '(Zoé):  a; b',
          opening: k(number),
        })),
      ),
    );
    const { currency } = await shop.read(getProfile);
    const input = await gathered(journalText(shop.book, new Words('fr', 'SN', currency), shop.today));
    const total = (...accounts) => {
      const csv = execFileSync('hledger', ['-f-', 'balance', '-Ocsv', ...accounts], {
        input,
        encoding: 'utf8',
        env: { ...process.env, LC_ALL: 'C.UTF-8' },
      });
      return k(parseFloat(/"total","([^"]+)"/i.exec(csv)[1])) + 0;
    };
    const { accounts, worth, stock, equipment } = await shop.read(worthOn, shop.today);
    const { earned } = await shop.read(earningsOver, { from: FIRST_DAY, to: shop.today });
    expect([
      total('^assets', '^liabilities'),
      0 - total('^income', '^expenses'),
      total('^assets:stock'),
      total('^assets:equipment'),
    ]).toEqual([worth, earned, stock, equipment]);
    for (const { id, name, balance } of accounts.filter((account) => account.name === account.id))
      expect([id, total(`^(assets|liabilities):.*:${name}$`)]).toEqual([id, balance]);
    expect([total('Espèces'), total('Zoé.* 2$')]).toEqual([
      accounts.find(({ id }) => id === 'cash').balance,
      k(2),
    ]);
  },
);
