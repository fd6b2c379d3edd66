import { LAYOUTS, NOT_ENTRIES, PAYING, STATEMENTS } from '@test/ownerSheets';
import { sample } from '@test/files';
import { imported, newShop, planned, rowsOf, workbook } from '@test/sheets';
import { k } from '@test/testBook';
import { itemsWhere, listAccounts } from '../queries/lookups';

const owners = (name: string) => sample(`owners/${name}`);

function remarkOf({ checks, layouts }) {
  const [differing] = checks.filter(({ sheet, ours }) => sheet !== ours);
  const unused = layouts.flatMap((used) => (used.missing ? [] : used.unused));
  if (differing) return `differs by ${Math.abs(differing.sheet - differing.ours) / 1000}`;
  return unused.length > 0 ? `unused ${unused}` : checks.length > 0 ? 'agrees' : '';
}

let empty;
beforeAll(async () => void (empty = await newShop()));

test.each([...LAYOUTS, ...NOT_ENTRIES, ...STATEMENTS, ...PAYING].map(([kind, ...rest]) => [kind, rest]))(
  '%s',
  async (_, [lines, rows, remark = '']) => {
    const plan = await planned(empty, lines.replaceAll(' / ', '\n'));
    const isOpen = (plan.dateDoubt && !plan.order) || (plan.numberDoubt && !plan.mark);
    expect([rowsOf(plan).join('; '), remarkOf(plan), !!isOpen]).toEqual([rows, remark, false]);
  },
);

test.each([
  ['day-book.csv', 450, 215, ''],
  ['in-and-out.csv', 350, 47.5, ''],
  ['cash-book.csv', 200, 70, 'agrees'],
  ['cash-book.ods', 95.5, 6, ''],
  ['debe-haber.csv', 410, 45, 'agrees'],
  ['credit-sales.csv', 90, 0, ''],
  ['price-only.csv', 54, 0, ''],
  ['date-once.csv', 200, 30, ''],
  ['side-tables.csv', 400, 68, ''],
  ['mobile-money.csv', 750, 120, 'agrees'],
  ['dates-1904.xlsx', 75, 20, ''],
  ['unlabelled-total.xlsx', 150, 0, 'agrees'],
])('%s comes in as %d in and %d out, and only once', async (name, income, outflow, remark) => {
  const shop = await newShop();
  const { plan } = await imported(shop, owners(name));
  expect([remarkOf(plan), plan.dateDoubt, plan.numberDoubt, plan.year]).toEqual([
    remark,
    undefined,
    undefined,
    undefined,
  ]);
  expect((await shop.home()).month).toMatchObject({ income: k(income), outflow: k(outflow) });
  const again = await planned(shop, owners(name));
  expect([again.entries, again.matches.length]).toEqual([[], plan.entries.length]);
});

test.each([
  ['cash-book.csv', '03-02 +120 Sales; 03-13 -70 Rent; 03-14 +80 Sales'],
  ['dates-1904.xlsx', '03-13 +75 Sales; 03-14 -20 Other costs'],
  ['date-once.csv', '03-13 +100 Sales; 03-13 +60 Sales; 03-13 -30 Transport; 03-14 +40 Sales'],
])('%s has its days and categories', async (name, rows) => {
  expect(rowsOf(await planned(empty, owners(name))).join('; ')).toBe(rows);
});

test('credit and a wallet reach their balances', async () => {
  const shop = await newShop();
  await imported(shop, owners('credit-sales.csv'));
  const balances = (await shop.read(listAccounts, ['wallet', 'customer'])).map(
    ({ name, balance }) => `${name} ${balance / 1000}`,
  );
  expect(balances).toEqual(['Cash 110', 'Corner cafe 40', 'M-Pesa 40', 'Unnamed customer 0']);
});

test.each([
  [
    'items-till.csv',
    owners('items-till.csv'),
    ['Candle 0 0 0.5', 'Rice 20 30 0', 'Soap 40 32 1.2'],
    ['noPrice', 'belowZero'],
  ],
  ['items-spanish.csv', owners('items-spanish.csv'), ['Arroz 20 30 2', 'Jabón 40 32 1.2'], []],
  [
    'a list with a title, a type and a total',
    "Stock au 31 mars\nCode;Désignation;Type;Prix d'achat (FCFA);Prix de vente (FCFA);Qté en stock\n1;Savon;Hygiène;200;250;4 pcs\n;Total;;;;4",
    ['Savon 4 800 250'],
    [],
  ],
  ['a list with a minus behind', 'Name,Stock\nCandle,3-', ['Candle 0 0 0'], ['belowZero']],
  [
    'the list among other tabs',
    workbook({
      Sales: 'Date,Item,Qty,Price\n2026-03-13,Tea,1,2',
      Stock: 'Product,Buying price,Selling price,Stock Main shop\nSoap,1,2,5',
    }),
    ['Soap 5 5 2'],
    [],
  ],
])('the items of %s come in', async (_, content, expected, changes) => {
  const shop = await newShop();
  const { plan } = await imported(shop, content, 'items');
  const items = await shop.read(itemsWhere, undefined);
  expect(
    items.map(
      ({ name, quantity, value, salePrice }) =>
        `${name} ${quantity / 1000} ${value / 1000} ${salePrice / 1000}`,
    ),
  ).toEqual(expected);
  expect(plan.changed.map(({ cause }) => cause)).toEqual(changes);
});

describe.each(['xlsx', 'xls', 'ods'] as const)('the tabs of an .%s', (type) => {
  const rows = async (tabs, answers = {}) =>
    rowsOf(await planned(empty, workbook(tabs, type), 'transactions', answers)).join('; ');

  test('a tab for each month comes in one go, without the summary and the stock', async () => {
    const tabs = {
      Summary: 'Month,Sales,Expenses\nDec,100,5\nJan,80,0',
      Dec: 'Day,Sales,Expenses\n30,100,5\nTotal,100,5',
      Jan: 'Day,Sales,Expenses\n2,80,',
      Stock: 'Date,Item,Qty,Price\n2026-01-02,Soap,4,2',
    };
    expect(await rows(tabs)).toBe('2025-12-30 +100 Sales; 2025-12-30 -5 Other costs; 01-02 +80 Sales');
    expect(await rows(tabs, { tabs: { Dec: false } })).toBe('01-02 +80 Sales');
    expect(await rows(tabs, { year: 2024 })).toMatch(/^2024-12-30.*2025-01-02/);
  });

  test('a tab says what its rows are', async () => {
    expect(await rows({ Ventas: 'Fecha,Valor\n13/03/2026,100', Gastos: 'Fecha,Valor\n02/03/2026,7' })).toBe(
      '03-02 -7 Other costs; 03-13 +100 Sales',
    );
  });

  test('a tab that repeats the others stays out', async () => {
    const tabs = {
      Feb: 'Date,Sales\n13/02/2026,10\n13/02/2026,5',
      Mar: 'Date,Sales\n13/03/2026,7',
      Days: 'Date,Sales\n13/02/2026,15\n13/03/2026,7',
    };
    expect(await rows(tabs)).toBe('02-13 +10 Sales; 02-13 +5 Sales; 03-13 +7 Sales');
  });
});

test('what was spent on a till’s lines is sales, if the file is called so', async () => {
  const lines = 'Date,Item,Quantity,Price per unit,Total spent\n2026-03-02,Tea,2,1.50,3';
  const read = async (name) => rowsOf(await planned(empty, lines, 'transactions', { name }));
  expect([await read('cafe_sales.csv'), await read('march.csv')]).toEqual([
    ['03-02 +3 Sales'],
    ['03-02 -3 Other costs'],
  ]);
});
