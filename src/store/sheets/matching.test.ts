import fc from 'fast-check';
import { writeCsv, writeXlsx } from '@/files/sheets/writeSheet';
import { Translator } from '@/i18n/translator';
import { backupOf, gathered, restore, sample } from '@test/files';
import { livedIn } from '@test/randomBook';
import { imported, newShop, planned, rowsOf, workbook } from '@test/sheets';
import { k, newBook } from '@test/testBook';
import { sheetPages } from './export';

const csv = (lines: string) => lines.replaceAll(' / ', '\n');

/** The rows of the second file that come in after the first has. */
async function newAfter(first: string, second: string, answers = {}) {
  const shop = await newShop();
  await imported(shop, csv(first));
  return rowsOf(await planned(shop, csv(second), 'transactions', answers)).join('; ');
}

const BOOK =
  'Date,Details,Amount / 13/03/2026,Bread,10 / 13/03/2026,Bread,10 / 14/03/2026,Milk,5 / 15/03/2026,Tea,7';
const RECEIPTS = 'Date,Receipt no,Amount / 13/01/2026,1,10 / 14/01/2026,2,10 / 15/01/2026,3,10';

test.each([
  ['a date that could not be read is mended', BOOK.replace('14/03', '41/03'), BOOK, '03-14 +5 Sales'],
  ['a date that was wrong is mended', BOOK.replace('14/03', '14/02'), BOOK, ''],
  ['an amount is mended', BOOK.replace('Milk,5', 'Milk,50'), BOOK, ''],
  ['a third equal row is added', BOOK, `${BOOK} / 13/03/2026,Bread,10`, '03-13 +10 Sales'],
  ['a row is put in on top', BOOK, BOOK.replace(' / ', ' / 13/03/2026,Soap,3 / '), '03-13 +3 Sales'],
  [
    'the rows are saved another way',
    BOOK,
    'Fecha;Entrada;Salida / 2026-03-15;7,00; / 2026-03-13;10,00; / 2026-03-14;;5,00',
    '03-14 -5 Other costs',
  ],
  ['a way of paying is added', BOOK, 'Date,Amount,Payment / 13/03/2026,10,M-Pesa / 14/03/2026,5,Unpaid', ''],
  [
    'a debt is now marked paid',
    'Date,Customer,Amount,Status / 13/03/2026,Awa,25,Unpaid',
    'Date,Customer,Amount,Status /  / 13/03/2026,Awa,25,Paid',
    '',
  ],
  [
    'another wallet has the same amount',
    'Date,Amount,Payment / 13/03/2026,10,Cash',
    'Date,Amount,Payment / 13/03/2026,10,M-Pesa',
    '03-13 +10 Sales @M-Pesa',
  ],
  [
    'next month has the same amounts on the same lines',
    BOOK.replaceAll('/03/', '/02/'),
    BOOK,
    '03-13 +10 Sales; 03-13 +10 Sales; 03-14 +5 Sales; 03-15 +7 Sales',
  ],
  [
    'a statement moves on by a month',
    'Date,Details,Amount / 15/01/2026,Rent,-60 / 15/02/2026,Rent,-60',
    'Date,Details,Amount / 15/02/2026,Rent,-60 / 15/03/2026,Rent,-60',
    '03-15 -60 Rent',
  ],
  [
    'another reference has the same day and amount',
    'Date,Ref,Amount / 13/03/2026,QA1,10',
    'Date,Ref,Amount / 13/03/2026,QA2,10',
    '03-13 +10 Sales',
  ],
  [
    'a reference has another day',
    'Date,Ref,Amount / 13/03/2026,QA1,10',
    'Date,Ref,Amount /  / 14/03/2026,qa1,10',
    '',
  ],
  [
    'receipts are numbered from 1 each month',
    RECEIPTS,
    RECEIPTS.replaceAll('/01/', '/02/'),
    '02-13 +10 Sales; 02-14 +10 Sales; 02-15 +10 Sales',
  ],
  [
    'numbered rows move down',
    'No.,Date,Amount / 1,14/03/2026,10 / 2,15/03/2026,5',
    'No.,Date,Amount / 1,13/03/2026,3 / 2,14/03/2026,10 / 3,15/03/2026,5',
    '03-13 +3 Sales',
  ],
  [
    'a meter is paid each month',
    'Date,Ref,Amount / 13/01/2026,M77,-9 / 13/02/2026,M77,-9',
    'Date,Ref,Amount / 13/03/2026,M77,-9',
    '03-13 -9 Other costs',
  ],
])('when %s, only what is new comes in', async (_, first, second, expected) => {
  expect(await newAfter(first, second)).toBe(expected);
});

test('an overlapping statement adds its last row, also after an edit and a restore', async () => {
  const [shop, copy] = [await newShop(), await newBook()];
  const { plan } = await imported(shop, sample('owners/mobile-money.csv'));
  await shop.act((writer) => writer.update('entries', plan.entries[2].id, { date: '2026-03-02', note: '' }));
  await restore(copy, await backupOf(shop));
  await imported(copy, sample('owners/mobile-money-next.csv'));
  expect((await copy.home()).month).toMatchObject({ income: k(1000), outflow: k(120) });
});

test('the same file adds nothing, whatever its columns and dates are taken for', async () => {
  const shop = await newShop({ today: '2026-12-31' });
  const file = csv('Date,Amount,Other figure / 03/04/2026,10,11 / 05/04/2026,20,22');
  const { plan } = await imported(shop, file, 'transactions', { order: 'dayFirst' });
  const choosing = (columns) => ({ layouts: { [plan.layouts[0].layout.key]: { columns } } });
  for (const answers of [
    { order: 'monthFirst' },
    choosing({ 1: 'moneyOut' }),
    choosing({ 1: null, 2: 'amount' }),
  ])
    expect((await planned(shop, file, 'transactions', answers)).entries).toEqual([]);
  const more = await planned(shop, file, 'transactions', choosing({ 1: 'sales', 2: 'expenses' }));
  expect(rowsOf(more)).toEqual(['04-03 -11 Other costs', '04-05 -22 Other costs']);
});

test('a statement finds what was typed by hand: a basket, a collected debt and a wallet’s share', async () => {
  const shop = await newBook();
  await shop.account('mobile', 'wallet');
  await shop.account('awa', 'customer', 40);
  const lines = [4, 6].map((amount) => ({ id: `line${amount}`, amount: k(amount) }));
  await shop.act((writer) =>
    writer.put('entries', [
      { id: 'basket', kind: 'sale', date: shop.today, categoryId: 'sale', accountId: 'mobile', lines },
    ]),
  );
  await shop.transfer('awa', 'mobile', 25);
  await shop.record('sale', 30, { payments: [{ walletId: 'mobile', amount: k(12) }] });
  const file = `Date,Money in,Payment\n${[10, 25, 12, 4].map((amount) => `2026-03-31,${amount},mobile`).join('\n')}`;
  expect((await planned(shop, file)).entries).toHaveLength(1);
});

test('a match can be brought in all the same, by itself or with all the others', async () => {
  const shop = await newShop();
  await imported(shop, csv(BOOK));
  const { matches } = await planned(shop, csv(BOOK));
  await imported(shop, csv(BOOK), 'transactions', { again: [matches[2].key] });
  expect((await shop.home()).cash).toBe(k(137));
  await imported(shop, csv(BOOK), 'transactions', { again: 'all' });
  expect((await shop.home()).cash).toBe(k(169));
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])('the book’s own export adds nothing to it: seed %d', async (seed) => {
  const shop = await livedIn(seed);
  const translator = new Translator(['en', 'fr', 'es'][seed % 3], null, 'USD');
  const write = seed % 2 ? writeCsv : (pages) => writeXlsx(pages);
  const plan = await planned(
    shop,
    await gathered(write(sheetPages(shop.book, 'transactions', translator), translator.decimalMark)),
  );
  expect([plan.entries, plan.leftOut, plan.categories, plan.accounts]).toEqual([[], [], [], []]);
  expect(plan.matches.length).toBeGreaterThan(5);
});

test('statements that overlap anywhere end as the whole one does', async () => {
  const row = fc.tuple(fc.integer({ min: 13, max: 17 }), fc.constantFrom(5, 10, -5, -10));
  await fc.assert(
    fc.asyncProperty(
      fc.array(row, { minLength: 2, maxLength: 14 }),
      fc.nat(4),
      fc.nat(4),
      fc.boolean(),
      async (given, cut, back, asWorkbook) => {
        const rows = given.sort(([a], [b]) => a - b);
        const shop = await newShop();
        for (const part of [
          rows.filter(([day]) => day <= 13 + cut),
          rows.filter(([day]) => day > 13 + cut - back),
        ]) {
          const text = [
            'Date,Details,Money in,Money out',
            ...part.map(
              ([day, amount]) => `2026-03-${day},Stall,${amount > 0 ? `${amount},` : `,${-amount}`}`,
            ),
          ].join('\n');
          if (part.length > 0) await imported(shop, asWorkbook ? workbook({ Sheet1: text }) : text);
        }
        expect((await shop.home()).cash).toBe(k(100 + rows.reduce((total, [, amount]) => total + amount, 0)));
      },
    ),
    { seed: 19, numRuns: 40 },
  );
});
