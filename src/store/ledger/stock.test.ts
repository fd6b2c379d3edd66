import { k, newBook, type TestBook } from '@test/testBook';
import { undo } from '../commands/undo';
import { totalsOver } from '../queries/totals';

const ANYWAY = { allowShortfall: true };
let shop: TestBook;
const sell = (quantity, more = {}) => shop.record('sale', 10, { item: 'soap', quantity, ...more });
const buy = (quantity, amount, more = {}) =>
  shop.record('purchase', amount, { item: 'soap', quantity, ...more });
const left = async () => (await shop.shelf('soap')).quantity;
const valueOf = async (effect) =>
  ((await shop.read(totalsOver, 'stock', { from: '2026-01-01', to: '2026-12-31' }, effect))[0]?.shelfValue ??
    0) / 1000;

async function start(quantity) {
  shop = await newBook();
  await shop.item('soap', { quantity, unitCost: 1 });
}

afterEach(async () => {
  const { kept, rebuilt } = await shop.keptAndRebuilt();
  expect(kept).toEqual(rebuilt);
});

describe('2 in stock; sell 5', () => {
  let sale;
  beforeEach(async () => {
    await start(2);
    await expect(sell(5)).rejects.toMatchObject({ topic: { kind: 'shortfall', left: k(2), direct: true } });
    expect(await left()).toBe(2);
    sale = await sell(5, { date: '2026-03-20', ...ANYWAY });
    expect(await left()).toBe(0);
  });

  test('deleting the sale gives 2', async () => {
    await shop.remove(sale);
    expect(await left()).toBe(2);
  });

  test('editing it to 1 gives 1, and a smaller shortfall asks nothing', async () => {
    await sell(4, { id: sale });
    await sell(1, { id: sale });
    expect(await left()).toBe(1);
  });

  test('10 that came after the sale give 10', async () => {
    await buy(10, 20);
    expect(await left()).toBe(10);
  });

  test('10 that came before it give 7, and their real cost replaces the estimate', async () => {
    const purchase = await buy(10, 20, { date: '2026-03-10' });
    expect(await shop.shelf('soap')).toEqual({ quantity: 7, value: 14 });
    expect([await valueOf('sold'), await valueOf('shortfall')]).toEqual([-8, 0]);
    await expect(shop.remove(purchase)).rejects.toMatchObject({ topic: { missing: k(3), direct: false } });
  });

  test.each([
    [true, 7],
    [false, 10],
  ])('10 of the same day ask once; covering %s gives %d', async (coversSameDay, quantity) => {
    await expect(buy(10, 20, { date: '2026-03-20' })).rejects.toMatchObject({ topic: { kind: 'sameDay' } });
    const id = await buy(10, 20, { date: '2026-03-20', coversSameDay });
    await buy(10, 30, { date: '2026-03-20', id });
    expect(await left()).toBe(quantity);
  });
});

test('two sales entered the wrong way round, and then the purchase between them, end at the true shelf', async () => {
  await start(2);
  await sell(5, { date: '2026-03-20', ...ANYWAY });
  await expect(sell(2, { date: '2026-03-01' })).rejects.toMatchObject({ topic: { left: 0, missing: k(2) } });
  await sell(2, { date: '2026-03-01', ...ANYWAY });
  await buy(10, 20, { date: '2026-03-10' });
  expect([await left(), await valueOf('shortfall')]).toEqual([5, 0]);
});

test('goods that were missing before a late purchase are not covered by it', async () => {
  await start(2);
  await sell(2, { date: '2026-03-20' });
  await sell(5, { date: '2026-03-01', ...ANYWAY });
  await buy(10, 20, { date: '2026-03-10' });
  expect([await left(), await valueOf('shortfall')]).toEqual([8, 3]);
});

test('the first count of an item that was only ever sold is its opening stock, not earnings', async () => {
  await start(0);
  await sell(1, ANYWAY);
  await shop.event('count', 'soap', 49);
  expect([await valueOf('broughtIn'), await valueOf('lost')]).toEqual([49, 0]);
  await shop.event('count', 'soap', 50);
  expect(await valueOf('lost')).toBe(1);
});

test('10 in stock; sell 8; sell 5; deleting the 8 gives 5, and undoing that gives 0', async () => {
  await start(10);
  const sale = await sell(8);
  await sell(5, ANYWAY);
  const before = await shop.contents();
  const { actionId } = await shop.remove(sale);
  expect(await left()).toBe(5);
  await shop.act((writer) => undo(writer, actionId), { answers: ANYWAY });
  expect(await shop.contents()).toEqual(before);
});

test('0 in stock; buy 10 today; selling 5 dated last week gives 5 with no warning', async () => {
  await start(0);
  await buy(10, 20);
  await sell(5, { date: '2026-03-24' });
  expect(await left()).toBe(5);
});

test('0 in stock; buy 10; sell 8; deleting the purchase warns and gives 0', async () => {
  await start(0);
  const purchase = await buy(10, 20);
  await sell(8);
  await expect(shop.remove(purchase)).rejects.toMatchObject({ topic: { kind: 'shortfall', missing: k(8) } });
  await shop.remove(purchase, ANYWAY);
  expect(await left()).toBe(0);
});

test('41 in stock; count 39; a forgotten sale of 2 leaves 39 and undoes the loss', async () => {
  await start(41);
  await shop.event('count', 'soap', 39);
  expect(await valueOf('lost')).toBe(-2);
  await sell(2, { date: '2026-03-24' });
  expect([await left(), await valueOf('lost'), await valueOf('sold')]).toEqual([39, 0, -2]);
});

test('a forgotten purchase undoes the gain of a count, and brings its real cost', async () => {
  await start(10);
  await shop.event('count', 'soap', 20);
  await buy(10, 20, { date: '2026-03-24' });
  expect([await shop.shelf('soap'), await valueOf('lost')]).toEqual([{ quantity: 20, value: 30 }, 0]);
});

test('10 at 1; buy 10 for 20; selling 5 costs 7.50 and leaves 15 worth 22.50', async () => {
  await start(10);
  await buy(10, 20);
  await sell(5);
  expect([await shop.shelf('soap'), await valueOf('sold')]).toEqual([{ quantity: 15, value: 22.5 }, -7.5]);
});

test('0.3 kg less 0.1 and 0.2 is exactly 0, with no warning', async () => {
  await start(0.3);
  await sell(0.1);
  await sell(0.2);
  expect(await shop.shelf('soap')).toEqual({ quantity: 0, value: 0 });
});

test('10; adjust −4 on the 10th; a purchase of 5 dated the 5th gives 11', async () => {
  await start(10);
  await shop.event('adjust', 'soap', -4, { date: '2026-03-10' });
  await buy(5, 5, { date: '2026-03-05' });
  expect(await left()).toBe(11);
});

test('swapping the item of a sale moves both, and deleting it puts both back', async () => {
  await start(10);
  await shop.item('candles', { quantity: 20 });
  const both = async () => [await left(), (await shop.shelf('candles')).quantity];
  const id = await sell(8);
  await sell(8, { id, item: 'candles' });
  expect(await both()).toEqual([10, 12]);
  await shop.remove(id);
  expect(await both()).toEqual([10, 20]);
});

test('editing a purchase reaches what was made from it', async () => {
  await start(0);
  await shop.item('gift');
  const id = await buy(10, 20);
  await shop.event('batch', 'gift', 2, { inputs: [{ itemId: 'soap', quantity: k(4) }] });
  await shop.record('sale', 9, { item: 'gift', quantity: 1 });
  await buy(10, 30, { id });
  expect(await shop.shelf('gift')).toEqual({ quantity: 1, value: 6 });
});
