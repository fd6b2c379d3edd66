import { FEBRUARY } from '@test/earnings';
import { k, newBook } from '@test/testBook';
import { addItem } from '../commands/items';
import { stockOn } from './earnings';
import { shoppingList } from './shopping';

test('a new item lasts as long as its own days of sales say', async () => {
  const shop = await newBook({ today: '2026-03-20' });
  await shop.item('tea');
  await shop.record('purchase', 30, { item: 'tea', quantity: 40, date: '2026-03-18' });
  for (const day of [18, 19, 20])
    await shop.record('sale', 16, { item: 'tea', quantity: 8, date: `2026-03-${day}` });
  expect(await shop.read(shoppingList, shop.today)).toMatchObject([{ id: 'tea', daysLeft: 2, toBuy: k(40) }]);
});

test('opening stock counts from the day that it is given for', async () => {
  const shop = await newBook();
  const soap = { id: 'soap', name: 'Soap', kind: 'stock', unitCost: k(1) };
  await shop.act((writer) => addItem(writer, soap, k(20), { had: true, since: '2026-01-01' }));
  await shop.record('sale', 10, { item: 'soap', quantity: 5, date: '2026-01-10' });
  expect(await shop.read(stockOn, FEBRUARY.to)).toEqual([{ id: 'soap', quantity: k(15), value: k(15) }]);
});

test('what a count found sold counts towards the shopping list', async () => {
  const shop = await newBook({ startDate: '2026-03-22' });
  await shop.item('soda', { quantity: 120, unitCost: 1 });
  await shop.event('count', 'soda', 2, { reason: 'soldUnnamed' });
  expect(await shop.read(shoppingList, shop.today)).toMatchObject([
    { id: 'soda', daysLeft: 0, toBuy: k(120) },
  ]);
});

test('the list advises no more than she has got at once: one baking, and three crates after one busy day', async () => {
  const shop = await newBook();
  await shop.item('soda', { pack: { name: 'crate', size: k(24) } });
  await shop.record('purchase', 50, { item: 'soda', quantity: 72 });
  await shop.record('sale', 54, { item: 'soda', quantity: 54 });
  await shop.item('bread');
  for (const date of ['2026-03-29', '2026-03-30']) {
    await shop.event('batch', 'bread', 40, { inputs: [], date });
    await shop.record('sale', 39, { item: 'bread', quantity: 39, date });
  }
  expect(await shop.read(shoppingList, shop.today)).toMatchObject([
    { id: 'bread', toBuy: k(40) },
    { id: 'soda', toBuy: k(72) },
  ]);
});
