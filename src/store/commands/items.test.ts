import { earnedIn, FEBRUARY, JANUARY, MARCH, plain } from '@test/earnings';
import { backupOf, restore } from '@test/files';
import { k, newBook, preset, type TestBook } from '@test/testBook';
import { qualifiedEarnings, worthOn } from '../queries/earnings';
import { equipmentLog } from '../queries/equipment';
import { costFacts, inventoryValue } from '../queries/inventory';
import { getItem, listItems } from '../queries/lookups';
import { totalsOver } from '../queries/totals';
import { addCategory } from './categories';
import { disposeOf } from './equipment';
import { arrivalOfEquipment, asFurtherEquipment } from './equipmentPurchases';
import { giveOpeningCost } from './itemCorrections';
import { addItem, saveRecipe } from './items';
import { recordTransaction } from './transactions';
import { undo } from './undo';

let shop: TestBook;
beforeEach(async () => void (shop = await newBook({ openingCash: 5000 })));

afterEach(async () => {
  const { kept, rebuilt } = await shop.keptAndRebuilt();
  expect(kept).toEqual(rebuilt);
});

const add = (item, quantity, arrival?) =>
  shop.act((writer) => addItem(writer, { name: item.id, kind: 'stock', ...item }, k(quantity), arrival));
const standing = async () => ({
  ...plain(await shop.read(worthOn, shop.today)),
  cash: (await shop.home()).cash / 1000,
});
const level = async () => (await shop.read(qualifiedEarnings, MARCH)).certainty.level;

describe('a cost that is not known', () => {
  const buy = (amount = 20, id?) => shop.record('purchase', amount, { item: 'soap', quantity: 10, id });
  const sell = () => shop.record('sale', 30, { item: 'soap', quantity: 20 });
  beforeEach(async () => {
    await shop.item('soap');
    await shop.event('count', 'soap', 30);
  });

  test.each(['before', 'after'])(
    'takes that of the first purchase, made %s the sale, until she gives it',
    async (when) => {
      for (const step of when === 'before' ? [buy, sell] : [sell, buy]) await step();
      expect([await shop.shelf('soap'), (await earnedIn(shop)).earned, await level()]).toEqual([
        { quantity: 20, value: 40 },
        -10,
        'estimate',
      ]);
      await shop.act((writer) => giveOpeningCost(writer, 'soap', k(2)));
      expect([(await earnedIn(shop)).earned, await level()]).toEqual([-10, 'exact']);
    },
  );

  test('follows a correction of that purchase, and its deletion', async () => {
    await sell();
    const id = await buy();
    await buy(10, id);
    expect((await earnedIn(shop)).earned).toBe(10);
    await shop.remove(id);
    expect(await shop.shelf('soap')).toEqual({ quantity: 10, value: 0 });
  });

  test('takes that of the first batch', async () => {
    await shop.item('oil', { quantity: 10, unitCost: 2 });
    await shop.event('batch', 'soap', 10, { inputs: [{ itemId: 'oil', quantity: k(10) }] });
    await sell();
    expect([(await earnedIn(shop)).earned, await level()]).toEqual([-10, 'estimate']);
  });
});

describe.each(['service', 'stock'])('a %s with a recipe and no batch', (kind) => {
  const recipe = (flour) => ({ makes: k(10), inputs: [{ itemId: 'flour', quantity: k(flour) }] });
  const sell = (quantity, id?) => shop.record('sale', quantity, { item: 'bun', quantity, id });
  beforeEach(async () => {
    await shop.item('flour', { quantity: 50, unitCost: 1 });
    await shop.item('bun', { kind, recipe: recipe(3.5) });
  });

  test('uses its ingredients when it is sold, and bears their cost', async () => {
    expect(await shop.read(costFacts, 'bun')).toMatchObject({ toOrder: true, byRecipe: 350 });
    await sell(20);
    expect([await shop.shelf('flour'), (await earnedIn(shop)).earned, await level()]).toEqual([
      { quantity: 43, value: 43 },
      13,
      'exact',
    ]);
    expect(await shop.read(totalsOver, 'item', MARCH, 'bun')).toMatchObject([{ amount: k(20), cost: k(7) }]);
  });

  test('keeps the recipe that it was sold by, through an edit, a refund and a backup', async () => {
    const id = await sell(20);
    await shop.act((writer) => saveRecipe(writer, 'bun', recipe(9)));
    await sell(10, id);
    await shop.refund(id, 1, { quantity: 1 });
    const copy = await newBook();
    await restore(copy, await backupOf(shop));
    expect([(await copy.shelf('flour')).quantity, (await copy.shelf('bun')).quantity]).toEqual([46.5, 0]);
  });

  test('is sold with no question when an ingredient has run out', async () => {
    await sell(200);
    expect([(await earnedIn(shop)).earned, await level()]).toEqual([130, 'estimate']);
  });
});

describe('a machine that is added as bought for 3,600', () => {
  const PURCHASE = { id: 'machine-bought', item: 'machine', quantity: 1, date: '2026-03-10' };
  const sellIt = () =>
    shop.act((writer) =>
      disposeOf(writer, {
        id: 'gone',
        itemId: 'machine',
        date: '2026-03-20',
        quantity: k(1),
        amount: k(300),
        accountId: 'cash',
        category: preset('otherIncome', 'sold'),
      }),
    );
  beforeEach(() =>
    add(
      { id: 'machine', kind: 'asset', unitCost: k(3600), purchaseDate: '2026-03-10', usefulLifeMonths: 36 },
      1,
      { walletId: 'cash' },
    ),
  );

  test.each([
    ['purchase', () => shop.record('purchase', 360, PURCHASE)],
    ['item', () => shop.editItem('machine', { unitCost: 360 })],
  ])('is corrected to 360 through its %s', async (_, correct) => {
    await correct();
    expect(await standing()).toMatchObject({ cash: 4640, equipment: 360, worth: 5000, earned: 0 });
  });

  test.each([
    ['purchase', () => shop.record('purchase', 7200, { ...PURCHASE, quantity: 2, date: '2026-01-10' })],
    ['item', () => shop.editItem('machine', { quantity: 2, purchaseDate: '2026-01-10' })],
  ])('takes a new day and quantity through its %s', async (_, correct) => {
    await correct();
    expect([await standing(), await earnedIn(shop, JANUARY)]).toMatchObject([
      { cash: -2200, equipment: 6800, broughtIn: 5000 },
      { profit: -7200, earned: 0 },
    ]);
  });

  test('goes with its purchase, and comes back with it', async () => {
    const before = await shop.contents();
    const { actionId } = await shop.remove('machine-bought');
    expect([await standing(), await shop.read(getItem, 'machine')]).toMatchObject([
      { equipment: 0, worth: 5000 },
      null,
    ]);
    await shop.act((writer) => undo(writer, actionId));
    expect(await shop.contents()).toEqual(before);
  });

  test('cannot come after its sale, or lose its purchase', async () => {
    await sellIt();
    const changes = [
      () => shop.editItem('machine', { purchaseDate: '2026-03-25' }),
      () => shop.record('purchase', 3600, { ...PURCHASE, date: '2026-03-25' }),
      () => shop.remove('machine-bought'),
    ];
    for (const change of changes) await expect(change()).rejects.toThrow('goneBeforeItCame');
  });

  test('has its purchase, wear and sale in its history', async () => {
    await shop.editItem('machine', { purchaseDate: '2026-01-10' });
    await sellIt();
    const lines = await shop.read(equipmentLog, 'machine', shop.today);
    expect(lines.map(({ entry, amount }) => [entry?.kind ?? 'wear', amount / 1000])).toEqual([
      ['dispose', 300],
      ['wear', 200],
      ['purchase', 3600],
    ]);
  });
});

test('a second of a machine that she already had is added, at its own cost', async () => {
  await add({ id: 'machine', kind: 'asset', unitCost: k(300) }, 1);
  const purchase = {
    id: 'p',
    kind: 'purchase',
    date: shop.today,
    categoryId: 'purchase',
    accountId: 'cash',
    lines: [{ id: 'p', itemId: 'machine', quantity: k(1), amount: k(360) }],
  };
  await shop.act(async (writer) =>
    recordTransaction(writer, await asFurtherEquipment(writer, purchase, 'machine')),
  );
  expect(await standing()).toMatchObject({ cash: 4640, equipment: 660, worth: 5300, earned: 0 });
  expect((await shop.read(listItems, ['asset'])).map(({ name }) => name)).toEqual(['machine', 'machine 2']);
});

test('a purchase in the Equipment category is equipment, and is counted once when it becomes an item', async () => {
  await shop.act((writer) => addCategory(writer, { ...preset('purchase', 'equipment'), id: 'equipment' }));
  await shop.record('purchase', 360, { category: 'equipment', date: '2026-02-15' });
  const figures = { cash: 4640, equipment: 350, worth: 4990, earned: -10 };
  expect([
    await standing(),
    await earnedIn(shop, FEBRUARY),
    await shop.read(inventoryValue, shop.today),
  ]).toMatchObject([figures, { earned: 0 }, { equipment: k(350) }]);
  const machine = {
    id: 'machine',
    name: 'Machine',
    kind: 'asset',
    unitCost: k(360),
    purchaseDate: shop.today,
    usefulLifeMonths: 36,
  };
  const addIt = (answers) =>
    shop.act(
      async (writer) =>
        addItem(writer, machine, k(1), await arrivalOfEquipment(writer, machine, k(1), { had: true })),
      { answers },
    );
  await expect(addIt({})).rejects.toMatchObject({ topic: { kind: 'sameEquipment', amount: k(360) } });
  await addIt({ sameEquipment: true });
  expect(await standing()).toMatchObject(figures);
});

describe('an item that is added with 200 and edited to 20', () => {
  test('has its opening stock corrected', async () => {
    await add({ id: 'soap', unitCost: k(2) }, 200);
    await shop.editItem('soap', { quantity: 20 });
    expect(await standing()).toMatchObject({ stock: 40, earned: 0, broughtIn: 5040 });
  });

  test('has its purchase corrected, if it was bought', async () => {
    await add({ id: 'soap', unitCost: k(2) }, 200, { walletId: 'cash' });
    await shop.editItem('soap', { quantity: 20, unitCost: 3 });
    expect(await standing()).toMatchObject({ stock: 60, earned: 0, cash: 4940 });
  });

  test('has been counted, if that is days later', async () => {
    await shop.item('soap', { unitCost: 2 });
    await shop.event('opening', 'soap', 200, { createdAt: new Date(Date.now() - 2 * 864e5).toISOString() });
    await shop.editItem('soap', { quantity: 20 });
    expect((await earnedIn(shop)).stockLost).toBe(360);
  });
});

test.each([
  [true, 8],
  [false, 9],
])(
  'a new cost asks before it changes a past month; correcting it %s leaves February at %d',
  async (correctsPast, earned) => {
    await shop.item('soap', { quantity: 10, unitCost: 1 });
    await shop.record('sale', 10, { item: 'soap', quantity: 1, date: '2026-02-10' });
    await expect(shop.editItem('soap', { unitCost: 2 })).rejects.toMatchObject({
      topic: { kind: 'pastCost', since: '2026-02-10' },
    });
    await shop.editItem('soap', { unitCost: 2, answers: { correctsPast } });
    expect([(await earnedIn(shop, FEBRUARY)).earned, await shop.shelf('soap')]).toEqual([
      earned,
      { quantity: 9, value: 18 },
    ]);
  },
);

test.each([
  [74, 'purchase', true, 74],
  [74, 'purchase', false, 98],
  [26, 'sale', true, 26],
  [26, 'sale', false, 2],
])(
  'the books say 50 and she counts %d; a %s of 24 that day asks, and "before" %s leaves %d',
  async (found, kind, coversSameDay, left) => {
    await shop.item('soda', { quantity: 50, unitCost: 1 });
    await shop.event('count', 'soda', found);
    await expect(shop.record(kind, 24, { item: 'soda', quantity: 24 })).rejects.toMatchObject({
      topic: { kind: 'inCount' },
    });
    await shop.record(kind, 24, { item: 'soda', quantity: 24, coversSameDay });
    expect([(await shop.shelf('soda')).quantity, (await earnedIn(shop)).stockLost === 0]).toEqual([
      left,
      coversSameDay,
    ]);
    await shop.record('sale', 1, { item: 'soda', quantity: 1 });
  },
);
