import { backupOf, restore } from '@test/files';
import { imported, newShop, planned, rowsOf } from '@test/sheets';
import { k, newBook } from '@test/testBook';
import { mergePeople } from '../commands/accounts';
import { saveBusiness } from '../commands/setUp';
import { undo } from '../commands/undo';
import { recentlyDeleted } from '../queries/deleted';
import { entriesWhere } from '../queries/entries';
import { getProfile } from '../queries/lookups';
import { getOpeningCash } from '../queries/wallets';

const saleOn = (date, amount) => `Date,Type,Amount\n${date},Sale,${amount}`;
const startOf = async (shop) => [
  (await shop.read(getProfile)).startDate,
  (await shop.read(getOpeningCash)) / 1000,
];

test('undoing an import takes back only what it did to the opening cash', async () => {
  const shop = await newBook({ openingCash: 1000 });
  const { actionId } = await imported(shop, saleOn('2025-12-20', 400));
  expect(await startOf(shop)).toEqual(['2025-12-20', 600]);
  await shop.act((writer) => saveBusiness(writer, {}, k(700)));
  await shop.act((writer) => undo(writer, actionId));
  expect(await startOf(shop)).toEqual(['2026-01-01', 1100]);
});

test('undoing an import leaves the start date and opening cash of a later one', async () => {
  const shop = await newBook({ openingCash: 1000 });
  const { actionId } = await imported(shop, saleOn('2025-12-20', 400));
  await imported(shop, saleOn('2025-11-20', 50));
  await shop.act((writer) => undo(writer, actionId));
  expect([...(await startOf(shop)), (await shop.home()).cash]).toEqual(['2025-11-20', 950, k(1000)]);
});

test.each([
  ['under Money in', 'Money in,Money out', ['Expense,,3', 'Purchase,,4', 'Expense,50,']],
  ['above zero where costs are below', 'Amount', ['Expense,-3', 'Purchase,-4', 'Expense,50']],
  ['below zero where costs are above', 'Amount', ['Expense,3', 'Purchase,4', 'Expense,-50']],
])('a cost %s is left out', async (_, header, rows) => {
  const file = [`Date,Type,${header}`, ...rows.map((row) => `2026-03-20,${row}`)].join('\n');
  const { entries, leftOut } = await planned(await newBook(), file);
  expect(entries.map(({ amount }) => amount)).toEqual([k(3), k(4)]);
  expect(leftOut).toMatchObject([{ line: 4, cause: 'costCameIn' }]);
});

test('a figure under Money in is income, whatever its category', async () => {
  const file = 'Date,Category,Amount,Money in\n2026-03-20,expense,,50';
  expect((await planned(await newBook(), file)).entries).toMatchObject([{ type: 'sale', amount: k(50) }]);
});

describe('the past', () => {
  const month = (name: string, sold: number) =>
    [
      'Date,Type,Item,Quantity,Customer,Payment,Amount',
      `${name}-13,Purchase,Soap,50,,Cash,35`,
      `${name}-14,Sale,Soap,${sold},,M-Pesa,250`,
      `${name}-15,Sale,,,Awa,Unpaid,25`,
      `${name}-16,Sale,,,Ben,Unpaid,9`,
    ].join('\n');
  const [NOVEMBER, DECEMBER] = [month('2025-11', 70), month('2025-12', 10)];
  async function setUp() {
    const shop = await newBook({ openingCash: 500 });
    await shop.item('Soap', { quantity: 40, unitCost: 0.8 });
    await shop.account('Awa', 'customer', 25);
    return shop;
  }
  const today = async (shop) => {
    const { cash, owedToMe } = await shop.home();
    return [cash / 1000, await shop.shelf('Soap'), owedToMe / 1000];
  };
  const AS_SET_UP = [500, { quantity: 40, value: 32 }, 25];

  test.each([
    [NOVEMBER, DECEMBER, 0],
    [NOVEMBER, DECEMBER, 1],
    [DECEMBER, NOVEMBER, 0],
    [DECEMBER, NOVEMBER, 1],
  ])('leaves today as it is, imported and undone in any order: %#', async (first, second, undoneFirst) => {
    const shop = await setUp();
    const before = await shop.derived();
    const actions = [];
    for (const file of [first, second]) {
      actions.push((await imported(shop, file)).actionId);
      expect(await today(shop)).toEqual(AS_SET_UP);
    }
    expect((await shop.read(getProfile)).startDate).toBe('2025-11-13');
    for (const actionId of undoneFirst === 0 ? actions : actions.reverse()) {
      await shop.act((writer) => undo(writer, actionId));
      expect(await today(shop)).toEqual(AS_SET_UP);
    }
    expect(await startOf(shop)).toEqual(['2026-01-01', 500]);
    const { totals, movements, postings } = await shop.derived();
    expect({ totals, movements, postings }).toEqual({
      totals: before.totals,
      movements: before.movements,
      postings: before.postings,
    });
  });

  test('ends at set-up, also in a restored book, and later rows change today', async () => {
    const [shop, copy] = [await setUp(), await newBook()];
    const { plan } = await imported(shop, NOVEMBER);
    expect(plan.entries[1]).toMatchObject({
      amount: k(250),
      itemId: 'Soap',
      quantity: null,
      note: '70 × Soap',
    });
    await restore(copy, await backupOf(shop));
    await imported(copy, `${DECEMBER}\n2026-01-01,Sale,Soap,4,Awa,Unpaid,6\n2026-01-02,Sale,,,,Cash,11`);
    expect(await today(copy)).toEqual([511, { quantity: 36, value: 28.8 }, 31]);
  });

  test('changes today if the owner says so', async () => {
    const shop = await setUp();
    await imported(shop, DECEMBER, 'transactions', { keepToday: false });
    expect(await today(shop)).toMatchObject([715, { quantity: 80 }, 59]);
  });

  test('does not keep out the list of today’s debts, which comes in once', async () => {
    const shop = await setUp();
    await imported(shop, NOVEMBER);
    const debts = 'Customer,Owes\nAwa,25\nBen,9';
    const { actionId } = await imported(shop, debts, 'customers');
    expect([(await shop.home()).owedToMe, (await planned(shop, debts, 'customers')).summary.count]).toEqual([
      k(34),
      0,
    ]);
    await shop.act((writer) => undo(writer, actionId));
    expect(await today(shop)).toEqual(AS_SET_UP);
  });

  test('is undone rightly after two people are merged, and after a refund', async () => {
    const shop = await setUp();
    const { actionId, plan } = await imported(shop, NOVEMBER);
    await shop.act((writer) => mergePeople(writer, plan.entries[3].accountId, 'Awa'));
    await shop.refund(plan.entries[1].id, 20, { account: 'cash' });
    await shop.act((writer) => undo(writer, actionId));
    expect(await today(shop)).toEqual([480, ...AS_SET_UP.slice(1)]);
    expect((await shop.read(entriesWhere, undefined)).map(({ kind }) => kind)).toEqual([
      'opening',
      'sale',
      'refund',
    ]);
  });
});

test('undoing an import keeps what has been used since, and takes the rest', async () => {
  const shop = await newBook();
  const file =
    'Date,Type,Category,Item,Quantity,Customer,Payment,Amount\n2026-03-13,Sale,Drinks,Tea,1,Awa,Unpaid,5\n2026-03-13,Sale,Buns,Bun,1,Ben,Unpaid,2\n2026-03-14,Expense,Ice,,,,Bank,3';
  const { actionId, plan } = await imported(shop, file, 'transactions', { name: 'March.csv' });
  expect(await shop.read(recentlyDeleted, shop.today)).toMatchObject([
    { imported: { file: 'March.csv', count: 3, income: k(7), outflow: k(3) } },
  ]);
  const [tea, , ice] = plan.entries;
  const own = ({ type, categoryId, accountId, itemId }, id) => ({
    id,
    kind: type,
    date: shop.today,
    categoryId,
    accountId,
    lines: [{ id, itemId, amount: k(1) }],
  });
  await shop.act((writer) => writer.put('entries', [own(tea, 'kept'), own(ice, 'deleted')]));
  const deletion = await shop.remove('deleted');
  await shop.act((writer) => undo(writer, actionId));
  await shop.act((writer) => undo(writer, deletion.actionId));
  const { categories, accounts, items, entries } = await shop.contents();
  expect(
    [categories, accounts, items]
      .flat(2)
      .filter((value) => /^(Drinks|Buns|Ice|Awa|Ben|Bank|Tea|Bun)$/.test(value))
      .sort(),
  ).toEqual(['Awa', 'Bank', 'Drinks', 'Ice', 'Tea']);
  expect(entries).toHaveLength(2);
});

test('an item that has been sold since stays with its stock', async () => {
  const shop = await newBook();
  const { actionId, plan } = await imported(shop, 'Name,Cost,Quantity\nSoap,1,10\nRice,2,5', 'items');
  await shop.record('sale', 4, { item: plan.items[0].id, quantity: 2 });
  await shop.act((writer) => undo(writer, actionId));
  expect([await shop.shelf(plan.items[0].id), (await shop.contents()).items.length]).toEqual([
    { quantity: 8, value: 8 },
    1,
  ]);
});

test('each new category can have its own type', async () => {
  const shop = await newShop();
  const file =
    'Date,Category,Amount\n2026-03-13,Haircuts,12\n2026-03-13,Razors,3\n2026-03-14,Electricity,5\n2026-03-14,Rent,9';
  const first = await planned(shop, file);
  expect(first.categories.map(({ label, type }) => `${label} ${type}`)).toEqual([
    'Haircuts sale',
    'Razors sale',
    'Electricity expense',
  ]);
  const chosen = await planned(shop, file, 'transactions', {
    categoryTypes: { [first.categories[1].open.key]: 'purchase' },
  });
  expect(chosen.entries.map(({ type }) => type)).toEqual(['sale', 'purchase', 'expense', 'expense']);
});

test('choices made by hand are remembered for that layout alone, also after an undo', async () => {
  const shop = await newShop();
  await shop.account('Bank', 'wallet');
  const file = (day: string) => `Date,Mauzo,Kodi\n${day}/02/2026,100,7`;
  const { layout, missing } = (await planned(shop, file('01'))).layouts[0];
  expect(missing).toBe('amount');
  const layouts = { [layout.key]: { columns: { 1: 'sales', 2: 'expenses' }, walletId: 'Bank' } };
  const { actionId } = await imported(shop, file('01'), 'transactions', { layouts, order: 'dayFirst' });
  await shop.act((writer) => undo(writer, actionId));
  expect(rowsOf(await planned(shop, file('03')))).toEqual([
    '02-03 +100 Sales @Bank',
    '02-03 -7 Other costs @Bank',
  ]);
  expect((await planned(shop, file('03').replace('Kodi', 'Faida'))).entries).toEqual([]);
});

test('a row that was taken for a total can be brought in', async () => {
  const shop = await newShop();
  const file = 'Date,Details,Amount\n2026-03-13,Bread,10\n2026-03-14,Milk,20\n2026-03-15,,30';
  const { doubtful, summary } = await planned(shop, file);
  const again = await planned(shop, file, 'transactions', { entriesAfterAll: [doubtful[0].key] });
  expect([summary.income, again.summary.income, again.leftOut, again.doubtful.length]).toEqual([
    k(30),
    k(60),
    [],
    1,
  ]);
});
