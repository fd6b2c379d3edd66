import { hooks } from '@test/expoSqlite';
import { addDays, addMonths, monthRange } from '@/books/calendar/day';
import { FEBRUARY, JANUARY, MARCH, plain } from '@test/earnings';
import { k, newBook, type TestBook } from '@test/testBook';
import { addItem } from '../commands/items';
import { earningsOver, qualifiedEarnings, worthOn } from './earnings';
import { slicesOver } from './goodsFlows';
import { latestShelfValues } from './shelfMarks';

const figureOf = async (shop, range = MARCH) => {
  const { earned, certainty } = await shop.read(qualifiedEarnings, range);
  return plain({ earned, ...certainty });
};

let shop: TestBook;
beforeEach(async () => void (shop = await newBook()));

afterEach(async () => {
  for (const day of [JANUARY.to, '2026-02-14', shop.today]) {
    const { worth, broughtIn, takenByOwner, earned, stock, estimatedStock } = await shop.read(worthOn, day);
    expect([worth, stock + estimatedStock >= 0]).toEqual([broughtIn - takenByOwner + earned, true]);
  }
});

test.each([3, 0])(
  'goods bought as one sum of 3,000 and sold by name for 4,000 earn 1,000, at a noted cost of %d',
  async (unitCost) => {
    await shop.item('soap', { unitCost });
    await shop.record('purchase', 3000, { date: '2026-03-01' });
    await shop.record('sale', 4000, { item: 'soap', quantity: 1000, allowShortfall: true });
    expect(await figureOf(shop)).toMatchObject({ earned: 1000, level: 'estimate' });
    expect(plain(await shop.read(worthOn, shop.today))).toMatchObject({ worth: 1100, broughtIn: 100 });
  },
);

test('with no goods in the books, plain sales are exact', async () => {
  await shop.record('sale', 160);
  await shop.record('expense', 60);
  expect(await figureOf(shop)).toMatchObject({ earned: 100, level: 'exact', least: 100, most: 100 });
});

test('plain sales take their cost from prices until the shelf is counted, and from the count after that', async () => {
  await shop.item('rice', { salePrice: k(2) });
  await shop.record('purchase', 50, { item: 'rice', quantity: 50 });
  await shop.record('sale', 60);
  expect(await figureOf(shop)).toMatchObject({ earned: 30, level: 'estimate', basis: 'margin' });
  await shop.event('count', 'rice', 10, { reason: 'soldUnnamed' });
  expect(await figureOf(shop)).toMatchObject({ earned: 20, level: 'exact', basis: 'counts' });
});

test.each(['soldUnnamed', null])(
  'a later count with the reason %s gives an earlier month its cost',
  async (reason) => {
    await shop.item('soda');
    await shop.record('purchase', 100, { item: 'soda', quantity: 100, date: '2026-02-01' });
    await shop.record('sale', 120, { date: '2026-02-20' });
    await shop.record('sale', 40, { date: '2026-03-20' });
    await shop.event('count', 'soda', 20, { reason });
    expect(
      await Promise.all(
        [FEBRUARY, MARCH, { from: FEBRUARY.from, to: MARCH.to }].map((range) => figureOf(shop, range)),
      ),
    ).toMatchObject([
      { earned: 60, level: 'estimate', basis: 'shelfValues' },
      { earned: 20, level: 'estimate' },
      { earned: 80, level: 'exact' },
    ]);
  },
);

test('what she says was lost, and what she took home, is no part of the cost of sales', async () => {
  await shop.item('soda');
  await shop.record('purchase', 100, { item: 'soda', quantity: 100, date: '2026-02-01' });
  await shop.record('sale', 100, { date: '2026-02-20' });
  await shop.event('takenHome', 'soda', 10);
  await shop.event('adjust', 'soda', -20, { reason: 'stolen' });
  await shop.shelfWorth(20);
  expect([(await figureOf(shop, FEBRUARY)).earned, (await figureOf(shop)).earned]).toEqual([50, -20]);
});

test.each([
  ['a cheap item', ['soap'], { basis: 'margin', level: 'estimate' }],
  ['all but a cheap item', ['rice'], { basis: 'shelfValues', level: 'estimate', earned: 130 }],
  ['everything', ['rice', 'soap'], { basis: 'counts', level: 'exact', earned: 128 }],
])('after plain sales, a count of %s', async (_, counted, figure) => {
  for (const [item, amount] of [
    ['rice', 100],
    ['soap', 10],
  ]) {
    await shop.item(item);
    await shop.record('purchase', amount, { item, quantity: 10 });
  }
  await shop.record('sale', 150);
  for (const item of counted) await shop.event('count', item, 8, { reason: 'soldUnnamed' });
  expect(await figureOf(shop)).toMatchObject(figure);
});

test('the range of a period between two answers allows for each being a little off', async () => {
  await shop.shelfWorth(0, '2026-01-01');
  await shop.record('purchase', 1000, { date: '2026-01-05' });
  await shop.record('sale', 800, { date: '2026-02-05' });
  await shop.record('purchase', 600, { date: '2026-03-05' });
  await shop.record('sale', 900, { date: '2026-03-05' });
  await shop.shelfWorth(450, MARCH.to);
  expect(await figureOf(shop, { from: JANUARY.from, to: MARCH.to })).toMatchObject({
    earned: 550,
    least: 505,
    most: 595,
  });
});

test('plain sales were services if a later count finds nothing gone', async () => {
  await shop.item('soap');
  await shop.record('purchase', 10, { item: 'soap', quantity: 10, date: '2026-02-01' });
  await shop.record('sale', 200, { date: '2026-02-20' });
  await shop.event('count', 'soap', 10);
  expect(await figureOf(shop, FEBRUARY)).toMatchObject({ earned: 200, level: 'exact' });
});

test('one plain sale and one lump leave the later months their figure, as an estimate with a narrow range', async () => {
  await shop.item('soap', { quantity: 500, unitCost: 1 });
  await shop.record('sale', 50, { date: '2026-01-10' });
  await shop.record('purchase', 14, { date: '2026-01-11' });
  for (const date of ['2026-01-20', '2026-02-20', '2026-03-20']) {
    await shop.record('purchase', 90, { item: 'soap', quantity: 90, date });
    await shop.record('sale', 200, { item: 'soap', quantity: 100, date });
  }
  expect([await figureOf(shop, FEBRUARY), await figureOf(shop)]).toMatchObject(
    Array(2).fill({ earned: 100, reasons: ['olderGoods'], basis: 'items', least: 98, most: 102 }),
  );
});

describe('a month that names everything, after months that did not', () => {
  const buy = (date, amount = 100, item = 'soap') =>
    shop.record('purchase', amount, { item, quantity: 100, date });
  const sell = (date, quantity, item = 'soap') => shop.record('sale', 2 * quantity, { item, quantity, date });
  const reasons = async () => (await figureOf(shop)).reasons;

  beforeEach(async () => {
    shop = await newBook({ startDate: '2025-06-01' });
    await shop.item('soap', { quantity: 10, unitCost: 1 });
  });

  async function buyAsSumAndCount() {
    await shop.record('purchase', 90, { date: '2025-06-02' });
    await shop.event('count', 'soap', 100, { date: '2025-06-30' });
  }

  test('is an estimate while it sells goods that came as a sum, however long ago', async () => {
    await buyAsSumAndCount();
    await buy('2025-12-01');
    await sell('2026-03-10', 50);
    expect(await reasons()).toEqual(['olderGoods']);
  });

  test('is exact once those have run out', async () => {
    await buyAsSumAndCount();
    await sell('2026-01-10', 100);
    await buy('2026-02-20', 120);
    await sell('2026-03-10', 50);
    expect(await figureOf(shop)).toMatchObject({ earned: 40, level: 'exact' });
  });

  test.each([
    [2, ['olderGoods']],
    [3, []],
  ])('or once restockings have thinned them to less than a cent: after %d', async (restockings, expected) => {
    await buyAsSumAndCount();
    await sell('2025-07-01', 90);
    for (let week = 0; week < restockings; week += 1) {
      await buy(addDays('2026-01-01', 7 * week));
      await sell(addDays('2026-01-02', 7 * week), 100);
    }
    await sell('2026-03-10', 5);
    expect(await reasons()).toEqual(expected);
  });

  test('is an estimate while it sells what was made from them', async () => {
    await buyAsSumAndCount();
    await shop.item('gift');
    await shop.event('batch', 'gift', 20, {
      date: '2025-08-01',
      inputs: [{ itemId: 'soap', quantity: k(100) }],
    });
    await sell('2026-03-10', 5, 'gift');
    expect(await reasons()).toEqual(['olderGoods']);
  });

  test.each([
    [100, []],
    [120, ['olderGoods']],
  ])('after a plain sale, depends on whether prices moved: 100 for %d', async (amount, expected) => {
    await shop.record('sale', 10, { date: '2025-06-02' });
    await buy('2025-09-01', amount);
    await sell('2026-03-10', 50);
    expect(await reasons()).toEqual(expected);
  });

  test('is exact if only later months do not', async () => {
    await buy('2026-01-05', 120);
    await sell('2026-02-10', 55);
    await shop.record('purchase', 50);
    await shop.record('sale', 30);
    expect(await figureOf(shop, FEBRUARY)).toMatchObject({ earned: 45, level: 'exact' });
  });
});

test('plain sales cost more from the day on which a purchase by item shows that prices rose', async () => {
  await shop.item('rice', { salePrice: k(1.25) });
  for (let week = 0; week < 12; week += 1) {
    const date = addDays('2026-01-04', week * 7);
    await shop.record('purchase', date < MARCH.from ? 800 : 832, { item: 'rice', quantity: 800, date });
    await shop.record('sale', 1000, { date });
  }
  expect((await figureOf(shop, FEBRUARY)).earned).toBeCloseTo(4 * 200, -1.5);
  expect((await figureOf(shop)).earned).toBeCloseTo(4 * 168, -1.5);
});

test('supplies that are bought as sums, beside sales that all name their goods, are a cost', async () => {
  await shop.item('soap');
  for (let week = 0; week < 13; week += 1) {
    const date = addDays('2026-01-01', week * 7);
    await shop.record('purchase', 100, { item: 'soap', quantity: 100, date });
    await shop.record('purchase', 20, { date });
    await shop.record('sale', 200, { item: 'soap', quantity: 100, date });
  }
  expect((await figureOf(shop, FEBRUARY)).earned).toBeCloseTo(320, -1);
});

test.each([
  ['a rise in prices stays on the shelf with its goods', 1100, 360, 660],
  ['a wider gap is a cost', 1300, 100, 600],
])('where counted goods were bought as a sum, %s', async (_, paid, earned, shelf) => {
  await shop.item('soap', { quantity: 10, unitCost: 1 });
  await shop.event('count', 'soap', 0, { date: '2026-02-28', reason: 'stolen' });
  await shop.record('purchase', paid, { date: '2026-03-01' });
  await shop.record('sale', 800, { item: 'soap', quantity: 400, allowShortfall: true });
  await shop.event('count', 'soap', 600);
  const { stock, estimatedStock } = await shop.read(worthOn, shop.today);
  expect(await figureOf(shop)).toMatchObject({ earned, level: 'estimate' });
  expect(stock + estimatedStock).toBe(k(shelf));
});

describe('the owner says what her shelf is worth', () => {
  beforeEach(async () => {
    await shop.record('purchase', 1000, { date: '2026-03-01' });
    await shop.record('sale', 800, { date: '2026-03-20' });
  });

  test('which narrows the range around the truth', async () => {
    const before = await figureOf(shop);
    expect(before).toMatchObject({ earned: 200, basis: 'margin' });
    const id = await shop.shelfWorth(600);
    const after = await figureOf(shop);
    expect(after).toMatchObject({ earned: 400, level: 'estimate', basis: 'shelfValues' });
    expect([
      before.least < 400,
      400 < before.most,
      after.most - after.least < (before.most - before.least) / 2,
    ]).toEqual([true, true, true]);
    expect((await shop.derived()).movements).toEqual([]);
    await shop.remove(id);
    expect(await figureOf(shop)).toEqual(before);
  });

  test.each([
    ['all of it', 600, { earned: 400, worth: 500, broughtIn: 100 }],
    ['a corner of it', 60, { earned: 200, worth: 300, broughtIn: 100 }],
  ])('or counts %s for the first time, which finds goods that she bought', async (_, quantity, figures) => {
    await shop.item('soap', { unitCost: 1 });
    await shop.event('count', 'soap', quantity);
    expect(plain(await shop.read(worthOn, shop.today))).toMatchObject(figures);
  });

  test('and then buys, and says it again, on the same day', async () => {
    await shop.shelfWorth(600);
    await shop.record('purchase', 500);
    expect([(await figureOf(shop)).earned, (await shop.read(worthOn, shop.today)).estimatedStock]).toEqual([
      400,
      k(1100),
    ]);
    await shop.shelfWorth(1000);
    expect([(await figureOf(shop)).earned, (await shop.read(latestShelfValues, 9)).length]).toEqual([300, 1]);
  });

  test('and more than she ever bought was there before, not earned', async () => {
    await shop.shelfWorth(5000);
    expect(plain(await shop.read(worthOn, shop.today))).toMatchObject({
      earned: 200,
      estimatedStock: 5000,
      broughtIn: 4700,
    });
  });

  test('and then lists some of it as items and counts those, which changes nothing', async () => {
    await shop.shelfWorth(600, '2026-03-25');
    const before = await shop.read(worthOn, shop.today);
    await shop.act((writer) =>
      addItem(writer, { id: 'soap', name: 'Soap', kind: 'stock', unitCost: k(1) }, k(100)),
    );
    await shop.event('count', 'soap', 100);
    expect(await shop.read(worthOn, shop.today)).toMatchObject({
      worth: before.worth,
      earned: before.earned,
      stock: k(100),
    });
  });
});

test('a shop that was trading before its books began does not earn its old stock', async () => {
  for (let week = 0; week < 12; week += 1) {
    await shop.record('sale', 1000, { date: addDays('2026-01-02', week * 7) });
    await shop.record('purchase', 600, { date: addDays('2026-01-03', week * 7) });
  }
  const earned = async () => (await figureOf(shop, { from: JANUARY.from, to: MARCH.to })).earned;
  expect(await earned()).toBeCloseTo(4800, -2);
  await shop.shelfWorth(1500);
  expect(await earned()).toBeCloseTo(4800, -2);
});

test('five years of plain books are read by the month, and their days still add up to their months', async () => {
  shop = await newBook({ startDate: '2021-04-10' });
  const entry = (kind, date, amount) => ({
    id: kind + date,
    kind,
    date,
    categoryId: kind,
    accountId: 'cash',
    lines: [{ id: kind + date, amount: k(amount) }],
  });
  const days = Array.from({ length: 1816 }, (_, day) => addDays('2021-04-10', day));
  await shop.act((writer) =>
    writer.put(
      'entries',
      days.flatMap((date, day) => [
        ...(day % 7 === 0 ? [entry('purchase', date, 490)] : []),
        entry('sale', date, 100),
      ]),
    ),
  );
  expect((await shop.read(slicesOver, { from: '2021-04-10', to: shop.today })).length).toBeLessThan(366 + 50);
  const earned = async (from, to) => (await shop.read(earningsOver, { from, to })).earned;
  expect((await earned('2022-06-01', '2022-06-13')) + (await earned('2022-06-14', '2022-06-30'))).toBe(
    await earned('2022-06-01', '2022-06-30'),
  );
  for (const month of ['2021-06', '2022-06', '2024-11', '2025-04', '2025-11'])
    expect(Math.abs((await earned(`${month}-01`, `${month}-30`)) / k(900) - 1)).toBeLessThan(0.05);
});

test('a year of books that are counted each month takes no more statements after five years than after two', async () => {
  async function statementsAfter(firstYear: number) {
    shop = await newBook({ startDate: `${firstYear}-01-01` });
    await shop.item('soap', { unitCost: 1, salePrice: k(2) });
    const entries = [];
    for (let month = `${firstYear}-01`; month < '2026-04'; month = addMonths(month, 1)) {
      const { from, to } = monthRange(month);
      const trade = (kind, amount) => ({
        id: kind + from,
        kind,
        date: from,
        categoryId: kind,
        accountId: 'cash',
        lines: [{ id: 'line', amount: k(amount) }],
      });
      entries.push(trade('purchase', 105), trade('sale', 200), {
        id: to,
        kind: 'count',
        date: to,
        itemId: 'soap',
        quantity: k(50),
      });
    }
    await shop.act((writer) => writer.put('entries', entries));
    let statements = 0;
    hooks.beforeStatement = () => (statements += 1);
    const { earned } = await figureOf(shop, { from: '2025-04-01', to: '2026-03-31' });
    hooks.beforeStatement = undefined;
    return { statements, earned };
  }
  const two = await statementsAfter(2024);
  expect([two.earned, await statementsAfter(2021)]).toEqual([12 * 95, two]);
});
