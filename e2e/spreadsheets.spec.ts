import { readSheet } from 'read-excel-file/node';
import { utils, write } from '@e965/xlsx';
import { sample, type App } from './support/app';
import { expect, test } from './support/test';
import { tour } from './support/tour';

const owners = (app: App, name: string, subject = 'transactions') =>
  app.giveFile(`import-${subject}`, sample(`owners/${name}`), name);

function workbook(tabs: Record<string, unknown[][]>) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(tabs))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return write(book, { type: 'buffer', bookType: 'xlsx' });
}

async function inSettings(app: App) {
  await app.setUp({ startDate: '2026-01-01' });
  await app.tap('tab-settings');
}

test('an owner’s sheets come in with one tap each, never twice, and one is taken out again', async ({
  app,
}) => {
  await inSettings(app);
  await owners(app, 'cash-book.csv');
  await app.shows({
    'import-count': '3',
    'import-in': '$200.00',
    'import-out': '$70.00',
    'totals-agree': /agree/,
  });
  await expect(app.id('import-row')).toHaveText([/^Sales.*\+\$120/, /^Rent.*Loyer.*−\$70/, /^Sales.*\+\$80/]);
  await app.save('confirm');
  for (const [name, income] of [
    ['cash-book.ods', '$95.50'],
    ['dates-1904.xlsx', '$75.00'],
    ['mobile-money.csv', '$750.00'],
  ]) {
    await owners(app, name);
    await app.shows({ 'import-in': income });
    await app.save('confirm');
  }
  await owners(app, 'mobile-money-next.csv');
  await app.shows({ 'import-count': '1', 'import-matched': '2' });
  await app.tap('match');
  await app.shows({ 'import-count': '2', 'import-out': '$120.00' });
  await app.tap('match');
  await app.shows({ 'import-count': '1' });
  await app.save('confirm');

  await app.tap('export-sheet', 'export-period-month');
  const exported = await app.takeFile('export-transactions');
  const [header, ...rows] = await readSheet(exported);
  const total = (column: string) => rows.reduce((sum, row) => sum + Number(row[header.indexOf(column)]), 0);
  expect([total('Money in'), total('Money out')]).toEqual([1370.5, 216]);
  await app.giveFile('import-transactions', exported);
  await app.counts('nothing-new', 1);
  await app.counts('confirm', 0);

  await app.tap('back', 'open-deleted');
  await app.shows({ 'imported-file': /^mobile-money-next.csv1 row.*Income: \$250.00$/ });
  await app.tap('bring-back', 'cancel', 'bring-back', 'confirm');
  await app.shows({ 'imported-file': /^mobile-money.csv3 rows/ });
  await app.tap('back', 'tab-home');
  await app.shows({ 'month-income': '$1,120.50' });
});

test('a column that was chosen by hand is remembered', async ({ app }) => {
  await inSettings(app);
  await app.giveFile('import-transactions', 'Date,Sales,Chama\n13/03/2026,100,20');
  await app.tap('unused-2', 'option-otherOutflow');
  await app.shows({ 'import-out': '$20.00' });
  await app.save('confirm');
  await app.giveFile('import-transactions', 'Date,Sales,Chama\n20/03/2026,80,30');
  await app.shows({ 'import-out': '$30.00' });
  await app.counts('unused-columns', 0);
});

test('a long workbook shows its progress and can be stopped, and one past the limits is refused', async ({
  app,
  page,
}) => {
  await inSettings(app);
  const rows = Array.from({ length: 20_000 }, (_, row) => ['2026-03-13', `Note ${row}`, 'Sale', 5]);
  const slowed = await page.context().newCDPSession(page);
  await slowed.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await app.giveFile(
    'import-transactions',
    workbook({ March: [['Date', 'Note', 'Type', 'Amount'], ...rows] }),
  );
  await expect(app.id('job-progress')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await app.counts('reading-file', 1);
  await app.tap('cancel');
  await slowed.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await app.counts('reading-file', 0);
  await app.giveFile('import-transactions', `${','.repeat(100)}x`);
  await app.sees('too large for a phone');
});

tour('spreadsheets', async (app, stop) => {
  await app.restoreInOwnLanguage();
  await app.tap('tab-settings');
  await owners(app, 'cash-book.csv');
  await stop('import-agrees', 'totals-agree');
  await app.save('confirm');
  const march = [
    ['Date', 'Details', 'Category', 'In', 'Out', 'Chama'],
    ['02/03', 'Ventes', '', 120, '', 20],
    ['15/03', 'Glace', 'Ice', '', 4, 35],
    ['41/03', 'Bus', '', '', 2],
    ['31/03', 'Total', '', 130, 6],
  ];
  await app.giveFile(
    'import-transactions',
    workbook({ Dec: [march[0], ['28/12', 'Pain', '', 50]], Mar: march, Stock: [['Name'], ['Soap']] }),
  );
  await stop('import-differs', 'totals-differ');
  await app.tap('new-categories');
  await stop('import-category', 'option-purchase');
  await app.tap('option-purchase', 'match');
  await stop('import-matches', 'match');
  await app.tap('back');
  await owners(app, 'items-till.csv', 'items');
  await stop('import-items', 'item-changed');
  await app.tap('back', 'export-sheet', 'export-period-month');
  await stop('export-period', 'export-range');
  await app.tap('close-sheet', 'open-deleted', 'bring-back');
  await stop('import-undo', 'confirm');
});
