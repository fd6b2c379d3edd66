import { FEBRUARY } from '@test/earnings';
import { k, newBook } from '@test/testBook';
import { addItem } from '../commands/items';
import { stockOn } from './earnings';
import { shoppingList } from './inventory';

test('a new item lasts as long as its own days of sales say', async () => {
  const shop = await newBook({ today: '2026-03-20' });
  await shop.item('tea');
  await shop.record('purchase', 30, { item: 'tea', quantity: 40, date: '2026-03-18' });
  for (const day of [18, 19, 20])
    await shop.record('sale', 16, { item: 'tea', quantity: 8, date: `2026-03-${day}` });
  expect(await shop.read(shoppingList, shop.today)).toMatchObject([{ id: 'tea', daysLeft: 2, toBuy: k(96) }]);
});

test('opening stock counts from the day that it is given for', async () => {
  const shop = await newBook();
  const soap = { id: 'soap', name: 'Soap', kind: 'stock', unitCost: k(1) };
  await shop.act((writer) => addItem(writer, soap, k(20), { had: true, since: '2026-01-01' }));
  await shop.record('sale', 10, { item: 'soap', quantity: 5, date: '2026-01-10' });
  expect(await shop.read(stockOn, FEBRUARY.to)).toEqual([{ id: 'soap', quantity: k(15), value: k(15) }]);
});
