import { earnedIn, FEBRUARY, MARCH } from '@test/earnings';
import { k, newBook } from '@test/testBook';
import { earningsOver } from './earnings';
import { totalsOver } from './totals';
import { unnamedSales } from './unnamedSales';

const verdictOf = async (shop, range = MARCH) =>
  shop.read(unnamedSales, range, await shop.read(earningsOver, range));

test('Earned waits for a count where stock is bought by item and sold as plain amounts', async () => {
  const shop = await newBook();
  await shop.item('rice');
  await shop.record('purchase', 50, { item: 'rice', quantity: 50 });
  await shop.record('sale', 60);
  expect(await verdictOf(shop)).toBe('count');
  await shop.event('count', 'rice', 10, { reason: 'soldUnnamed' });
  expect([await verdictOf(shop), await earnedIn(shop)]).toMatchObject([
    null,
    { costOfGoodsSold: 40, stockLost: 0, earned: 20 },
  ]);
});

test.each([
  ['a cheap item', ['soap'], 'count'],
  ['all but a cheap item', ['rice'], 'unnamed'],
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
  expect(await verdictOf(shop)).toBe(verdict);
});

test('a count in a later month gives the earlier one no figure, and makes its own an estimate', async () => {
  const shop = await newBook();
  await shop.item('soda');
  await shop.record('purchase', 100, { item: 'soda', quantity: 100, date: '2026-02-01' });
  await shop.record('sale', 160, { date: '2026-02-20' });
  await shop.event('count', 'soda', 20, { reason: 'soldUnnamed' });
  const both = { from: FEBRUARY.from, to: MARCH.to };
  expect(await Promise.all([FEBRUARY, MARCH, both].map((range) => verdictOf(shop, range)))).toEqual([
    'countedLater',
    'unnamed',
    null,
  ]);
  expect((await earnedIn(shop, both)).earned).toBe(80);
});

test.each([
  ['first', ['2026-02-01', '2026-03-01'], 'unnamed'],
  ['last', ['2026-01-31', '2026-02-28'], null],
])('a shelf that is counted on the %s day of each month', async (_, days, verdict) => {
  const shop = await newBook();
  await shop.item('soda');
  await shop.record('purchase', 100, { item: 'soda', quantity: 100, date: '2026-01-02' });
  for (const [month, date] of days.entries()) {
    await shop.record('sale', 60, { date: `2026-0${month + 1}-15` });
    await shop.event('count', 'soda', 70 - 30 * month, { reason: 'soldUnnamed', date });
  }
  expect([await verdictOf(shop, FEBRUARY), (await earnedIn(shop, FEBRUARY)).earned]).toEqual([verdict, 30]);
});

test('a later count that finds the shelf empty still gives the earlier month no figure', async () => {
  const shop = await newBook();
  await shop.item('soda');
  await shop.record('purchase', 100, { item: 'soda', quantity: 100, date: '2026-02-01' });
  await shop.record('sale', 200, { date: '2026-02-20' });
  await shop.event('count', 'soda', 0, { reason: 'soldUnnamed' });
  expect(await verdictOf(shop, FEBRUARY)).toBe('countedLater');
});

test('plain sales beside opening stock make an estimate, and with no stock they do not', async () => {
  const shop = await newBook();
  await shop.record('sale', 160);
  expect(await verdictOf(shop)).toBeNull();
  await shop.item('soda', { quantity: 100, unitCost: 1 });
  expect(await verdictOf(shop)).toBe('unnamed');
});

test('an item that is first bought just after a count needs no count of its own', async () => {
  const shop = await newBook();
  for (const item of ['rice', 'soap']) await shop.item(item);
  await shop.record('purchase', 50, { item: 'rice', quantity: 50 });
  await shop.record('sale', 60);
  await shop.event('count', 'rice', 10, { reason: 'soldUnnamed' });
  await shop.record('purchase', 30, { item: 'soap', quantity: 30 });
  expect(await verdictOf(shop)).toBeNull();
});

test('an item bears the cost of only those sales that name it', async () => {
  const shop = await newBook();
  await shop.item('soda');
  await shop.record('purchase', 100, { item: 'soda', quantity: 100 });
  await shop.record('sale', 10, { item: 'soda', quantity: 5 });
  await shop.record('sale', 120);
  await shop.event('count', 'soda', 35, { reason: 'soldUnnamed' });
  expect(await shop.read(totalsOver, 'item', MARCH)).toMatchObject([{ amount: k(10), cost: k(5) }]);
  expect(await earnedIn(shop)).toMatchObject({ costOfGoodsSold: 65, earned: 65 });
});

test('plain sales were services if a later count finds nothing gone', async () => {
  const shop = await newBook();
  await shop.item('soap');
  await shop.record('purchase', 10, { item: 'soap', quantity: 10, date: '2026-02-01' });
  await shop.record('sale', 200, { date: '2026-02-20' });
  await shop.event('count', 'soap', 10);
  expect([await verdictOf(shop, FEBRUARY), await verdictOf(shop)]).toEqual([null, null]);
});
