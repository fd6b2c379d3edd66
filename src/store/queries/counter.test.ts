import { k, newBook } from '@test/testBook';
import { newDraft } from '@/books/entries/draft';
import { usualPrice } from '@/books/entries/draftLine';
import { resumeDraft } from '@/features/transaction/loadDraft';
import { deleteEntry } from '../commands/entries';
import { checkShelfPlace, pinItem } from '../commands/items';
import { learnPrices } from '../commands/prices';
import { recordTransaction } from '../commands/transactions';
import { undo } from '../commands/undo';
import { keepDraft, keptDrafts } from '../drafts';
import { itemGroups, shelfItems } from './counter';
import { recentlyDeleted } from './deleted';
import { getItem } from './lookups';
import { getReceipt } from './receipts';

test('the shelf has its pins first, in the order that they were made, and one spelling of each group', async () => {
  const shop = await newBook();
  for (const [id, groupName] of [
    ['a', 'Food'],
    ['b', 'Drinks'],
    ['c', 'food'],
    ['d', null],
  ]) {
    await shop.item(id, { groupName });
    await shop.act((writer) => checkShelfPlace(writer, id));
  }
  await shop.item('cut', { kind: 'service' });
  await shop.item('old', { archived: true, groupName: 'Gone' });
  for (const id of ['d', 'c']) await shop.act((writer) => pinItem(writer, id, true));
  const shelf = async (type, group) => (await shop.read(shelfItems, type, group, 60)).map(({ id }) => id);
  expect(await shelf('sale', null)).toEqual(['d', 'c', 'a', 'b', 'cut']);
  expect(await shelf('purchase', null)).toEqual(['d', 'c', 'a', 'b']);
  expect(await shelf('sale', 'Food')).toEqual(['c', 'a']);
  expect(await shop.read(itemGroups)).toEqual(['Drinks', 'Food']);
});

test('a code belongs to one item', async () => {
  const shop = await newBook();
  for (const id of ['a', 'b']) await shop.item(id, { code: '123' });
  await expect(shop.act((writer) => checkShelfPlace(writer, 'b'))).rejects.toThrow('codeTaken');
});

test('a purchase starts from the last price, not the average or that of a late entry', async () => {
  const shop = await newBook();
  await shop.item('rice', { pack: { name: 'Sack', size: k(50) } });
  await shop.record('purchase', 100, { item: 'rice', quantity: 50 });
  await shop.record('purchase', 260, { item: 'rice', quantity: 100 });
  await shop.record('purchase', 70, { item: 'rice', quantity: 50, date: '2026-02-01' });
  const [rice] = await shop.read(shelfItems, 'purchase', null, 60);
  expect([true, false].map((inPacks) => usualPrice(rice, 'purchase', inPacks))).toEqual([k(130), k(2.6)]);
});

test('an item whose stock was never given raises no warning and can still be low, until it is counted', async () => {
  const shop = await newBook();
  await shop.item('tea', { reorderLevel: k(2) });
  await shop.record('sale', 5, { item: 'tea', quantity: 3 });
  expect(await shop.read(getItem, 'tea')).toMatchObject({ counted: false, low: true, quantity: 0 });
  await shop.event('count', 'tea', 0);
  await expect(shop.record('sale', 5, { item: 'tea', quantity: 1 })).rejects.toMatchObject({
    topic: { kind: 'shortfall', left: 0 },
  });
});

describe('a price that was learnt from a sale', () => {
  async function teaShop(fields = {}) {
    const shop = await newBook();
    await shop.item('tea', fields);
    const sell = (id: string, amount: number) =>
      shop.act(async (writer) => {
        const lines = [{ id, itemId: 'tea', quantity: k(1), amount: k(amount) }];
        await recordTransaction(writer, {
          id,
          kind: 'sale',
          date: shop.today,
          categoryId: 'sale',
          accountId: 'cash',
          lines,
        });
        await learnPrices(writer, id);
      });
    return { shop, sell, price: async () => (await shop.read(getItem, 'tea')).salePrice };
  }

  test('goes with that sale, and comes back with it, leaving later edits alone', async () => {
    const { shop, sell, price } = await teaShop();
    await sell('first', 5000);
    const { actionId } = await shop.act((writer) => deleteEntry(writer, 'first'), { keep: 'deleted' });
    expect(await price()).toBeNull();
    expect(await shop.read(recentlyDeleted, shop.today)).toMatchObject([{ entry: { id: 'first' } }]);
    await shop.editItem('tea', { name: 'Black tea' });
    await shop.act((writer) => undo(writer, actionId));
    expect(await shop.read(getItem, 'tea')).toMatchObject({ name: 'Black tea', salePrice: k(5000) });
  });

  test('passes to the sales that are left', async () => {
    const { shop, sell, price } = await teaShop();
    for (const [id, amount] of Object.entries({ first: 5000, second: 5000, third: 50 }))
      await sell(id, amount);
    await shop.remove('first');
    expect(await price()).toBe(k(5000));
    await shop.remove('second');
    expect(await price()).toBe(k(50));
    await sell('third', 55);
    expect(await price()).toBe(k(55));
  });

  test("never takes the owner's own price away", async () => {
    const { shop, sell, price } = await teaShop({ salePrice: k(30) });
    await sell('first', 30);
    await shop.remove('first');
    expect(await price()).toBe(k(30));
  });
});

test('receipts count sales from 1, and no number changes or is given twice', async () => {
  const shop = await newBook();
  await shop.item('tea', { quantity: 5 });
  await shop.record('expense', 1);
  for (const id of ['a', 'b', 'c', 'd']) await shop.record('sale', 1, { id });
  const numbers = (...ids) => Promise.all(ids.map(async (id) => (await shop.read(getReceipt, id)).number));
  expect(await numbers('a', 'b', 'c', 'd')).toEqual([1, 2, 3, 4]);
  await shop.record('otherIncome', 1, { id: 'b' });
  const { actionId } = await shop.remove('d');
  await shop.record('sale', 1, { id: 'e' });
  expect(await numbers('a', 'c', 'e')).toEqual([1, 3, 5]);
  await shop.act((writer) => undo(writer, actionId));
  await shop.record('sale', 1, { id: 'b' });
  expect(await numbers('b', 'd', 'e')).toEqual([2, 4, 5]);
});

test('an older entry that becomes a sale takes the next number, and keeps it', async () => {
  const shop = await newBook();
  for (const id of ['x', 'y']) await shop.record('otherIncome', 1, { id });
  for (const id of ['a', 'b']) await shop.record('sale', 1, { id });
  await shop.record('otherIncome', 1, { id: 'z' });
  for (const id of ['y', 'x', 'z', 'c']) await shop.record('sale', 1, { id });
  const numbers = (...ids) => Promise.all(ids.map(async (id) => (await shop.read(getReceipt, id)).number));
  expect(await numbers('a', 'b', 'y', 'x', 'z', 'c')).toEqual([1, 2, 3, 4, 5, 6]);
  await shop.remove('y');
  await shop.record('otherIncome', 1, { id: 'x' });
  expect(await numbers('a', 'b', 'z', 'c')).toEqual([1, 2, 5, 6]);
  await shop.record('sale', 1, { id: 'x' });
  expect(await numbers('x', 'c')).toEqual([4, 6]);
});

test('a kept draft loses what has left the book, and does not come back once it is saved', async () => {
  const shop = await newBook();
  const blank = newDraft('sale', shop.today, 'goneWallet');
  const lines = [{ ...blank.lines[0], item: { id: 'goneItem' }, amount: k(7) }];
  await keepDraft(shop.book.name, { ...blank, lines, personId: 'gonePerson', parts: { goneWallet: k(2) } });
  const [kept] = await shop.read(keptDrafts, shop.book.name);
  const draft = await shop.read(resumeDraft, kept);
  expect(draft).toMatchObject({
    walletId: 'cash',
    personId: 'unnamedCustomer',
    lines: [{ item: null, amount: k(7) }],
  });
  expect(draft.parts).toEqual({});
  await shop.record('sale', 7, { id: blank.id });
  expect(await shop.read(keptDrafts, shop.book.name)).toEqual([]);
});
