import { imported, planned } from '@test/sheets';
import { k, newBook } from '@test/testBook';
import { saveBusiness } from '../commands/setUp';
import { undo } from '../commands/undo';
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
