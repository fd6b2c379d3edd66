import { readSheet } from 'read-excel-file/node';
import { addDays } from '@/books/calendar/day';
import { writeXlsx } from '@/files/sheets/writeSheet';
import { Translator } from '@/i18n/translator';
import { gathered, sample } from '@test/files';
import { livedIn } from '@test/randomBook';
import { imported, planned } from '@test/sheets';
import { k, newBook } from '@test/testBook';
import { homeFigures } from '../queries/home';
import { sheetPages } from './export';

const ENGLISH = new Translator('en', null, 'USD');
const workbookOf = (shop, period?) =>
  gathered(writeXlsx(sheetPages(shop.book, 'transactions', ENGLISH, undefined, period)));

/** By a reader that shares no code with the library that writes it. */
async function rowsIn(workbook: Buffer) {
  const [header, ...rows] = await readSheet(workbook);
  return rows.map((row) => Object.fromEntries(header.map((name, place) => [name, row[place]])));
}

test.each([1, 2, 3, 4])(
  'Money in and Money out of a period add up to its income and outflow: seed %d',
  async (seed) => {
    const shop = await livedIn(seed);
    const month = addDays(shop.today, -12).slice(0, 7);
    const file = await workbookOf(shop, { from: `${month}-01`, to: `${month}-31` });
    const rows = await rowsIn(file);
    const total = (column) => rows.reduce((sum, row) => sum + k(row[column] ?? 0), 0);
    expect((await shop.read(homeFigures, `${month}-15`)).month).toMatchObject({
      income: total('Money in'),
      outflow: total('Money out'),
    });
    expect(new Set(rows.map((row) => row.Date.toISOString().slice(0, 7)))).toEqual(new Set([month]));
    expect((await planned(await newBook({ today: shop.today }), file)).leftOut).toEqual([]);
  },
);

test('a workbook of several pages has every row, and any note', async () => {
  const shop = await newBook();
  await imported(
    shop,
    `Date,Type,Amount\n${Array.from({ length: 2100 }, (_, row) => `2026-03-13,Sale,${row + 1}`).join('\n')}`,
  );
  const notes = [
    '=1+1',
    'Café <b> & "moulu" 🍞',
    'two\nlines',
    'odd \uffff\ufffe end',
    '007',
    'Tom &amp; Co',
  ];
  for (const note of notes) await shop.record('expense', 1.5, { note });
  // It has formats of its own, which must not get into the next workbook.
  await planned(shop, sample('libreoffice.xlsx'));
  const file = await workbookOf(shop);
  const rows = await rowsIn(file);
  const kept = notes.map((note) => note.replace(/[\ufffe\uffff]/g, '\ufffd'));
  expect(rows.slice(0, 2100).map((row) => row['Money in'])).toEqual(
    Array.from({ length: 2100 }, (_, row) => row + 1),
  );
  expect(rows.slice(2100).map((row) => [row.Date, row.Note, row['Money out']])).toEqual(
    kept.map((note) => [new Date('2026-03-31'), note, 1.5]),
  );
  expect((await planned(await newBook(), file)).entries.slice(2100).map(({ note }) => note)).toEqual(kept);
});
