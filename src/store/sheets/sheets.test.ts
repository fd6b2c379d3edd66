import fc from 'fast-check';
import { ValidationError } from '@/books/errors';
import { writeCsv, writeXlsx } from '@/files/sheets/writeSheet';
import { Translator } from '@/i18n/translator';
import { gathered, sample } from '@test/files';
import { livedIn } from '@test/randomBook';
import { imported, planned } from '@test/sheets';
import { k, newBook } from '@test/testBook';
import { undo } from '../commands/undo';
import { getProfile, listAccounts } from '../queries/lookups';
import { moneyAccounts } from '../queries/wallets';
import { sheetPages } from './export';

const clean = sample('clean.csv').toString();
const rowsOf = ({ entries }) =>
  entries.map(({ date, type, amount }) => `${date.slice(8)} ${(type === 'sale' ? amount : -amount) / 1000}`);
const CLEAN = ['05 12.5', '05 12.5', '14 -1200', '25 1480.75', '26 -3'];
const dated = (spell) => clean.replace(/2026-03-(\d\d)/g, (_, day) => spell(day));

test.each([
  ...['clean.csv', 'french-excel.csv', 'spanish-unicode.txt', 'us-dates.csv', 'libreoffice.xlsx'].map(
    (name) => [name, sample(name)],
  ),
  ['Windows-1252', Buffer.from(clean, 'latin1')],
  [
    'capitals, a title and old Mac line ends',
    `My shop, March\n\n${clean.toUpperCase()}`.replaceAll('\n', '\r'),
  ],
  ['a sep= line', `sep=,\n${clean}`],
  ['spaces after commas', clean.replace(/,(?! )/g, ', ')],
  ['dotted dates with a time', dated((day) => `${day}.03.26 14:05`)],
  ['French month names', dated((day) => `jeudi ${Number(day)} mars 2026`)],
  ['English month names', dated((day) => `"Mar ${day}, 2026"`)],
  ['serial dates', dated((day) => 46081 + Number(day))],
  ['the scientific format', clean.replaceAll('12.50', '1.250E+01').replace('1480.75', '1.48075E+03')],
  ['currency codes', clean.replace(/,(\d+\.\d\d),/g, ',$1 USD,')],
])('%s gives the five transactions', async (_, content) => {
  const shop = await newBook();
  const { plan, actionId } = await imported(shop, content);
  expect(rowsOf(plan)).toEqual(CLEAN);
  expect([plan.dateDoubt, plan.numberDoubt, plan.leftOut.filter(({ cause }) => cause !== 'total')]).toEqual([
    undefined,
    undefined,
    [],
  ]);
  expect(plan.entries.map(({ note }) => note).join()).toMatch(/Café/i);
  expect((await shop.home()).month).toMatchObject({ income: k(1505.75), outflow: k(1203) });
  await shop.act((writer) => undo(writer, actionId));
  expect(await shop.home()).toMatchObject({ cash: k(100), hasEntries: false });
});

test('what could be read two ways is asked about', async () => {
  const shop = await newBook({ today: '2026-06-01' });
  expect((await planned(shop, sample('ambiguous-dates.csv'))).dateDoubt).toEqual({
    text: '03/04/2026',
    dayFirst: '2026-04-03',
    monthFirst: '2026-03-04',
  });
  expect(
    (await planned(shop, sample('ambiguous-dates.csv'), 'transactions', { order: 'monthFirst' })).entries[1]
      .date,
  ).toBe('2026-05-04');
  const file = 'date;amount\n2026-03-01;2.500\n';
  expect((await planned(shop, file)).numberDoubt).toEqual({ text: '2.500', '.': k(2.5), ',': k(2500) });
  expect(await planned(shop, `${file}2026-03-02;3,5`)).toMatchObject({
    numberDoubt: undefined,
    entries: [{ amount: k(2500) }, { amount: k(3.5) }],
  });
  expect(await planned(await newBook({ currency: 'XOF' }), file)).toMatchObject({
    numberDoubt: undefined,
    entries: [{ amount: k(2500) }],
  });
});

test('every bad row is named with its line and cause', async () => {
  const { entries, leftOut } = await planned(
    await newBook(),
    `${sample('bad-rows.csv')}27/03/2026,Bread,1,50\n28/03/2026,Bread,12abc\n28/03/2027,Bread,1`,
  );
  expect([entries.length, ...leftOut.map(({ line, cause }) => `${line} ${cause}`)]).toEqual([
    1,
    '3 date',
    '4 amount',
    '5 cells',
    '6 amount',
    '7 future',
  ]);
});

test.each([
  [true, 100 + 1480.75 - 3],
  [false, 100 + 1505.75 - 1203],
])('rows before the start date move it; keeping the cash %s gives %d', async (keepCash, cash) => {
  const shop = await newBook({ startDate: '2026-03-20' });
  const { actionId } = await imported(shop, clean, 'transactions', { keepToday: keepCash });
  expect([(await shop.read(getProfile)).startDate, (await shop.home()).cash]).toEqual([
    '2026-03-05',
    k(cash),
  ]);
  await shop.act((writer) => writer.update('profiles', 'profile', { name: 'Renamed' }));
  await shop.act((writer) => undo(writer, actionId));
  expect([await shop.read(getProfile), await shop.home()]).toMatchObject([
    { name: 'Renamed', startDate: '2026-03-20' },
    { cash: k(100) },
  ]);
});

test.each([1, 2, 3, 4, 5, 6])('what is exported imports back unchanged: seed %d', async (seed) => {
  const shop = await livedIn(seed);
  const { currency } = await shop.read(getProfile);
  const translator = new Translator(['en', 'fr', 'es'][seed % 3], null, currency);
  // A record's number and the age of a debt belong to the book it is in.
  const table = async (book, subject) => {
    const rows = [];
    for await (const page of sheetPages(book.book, subject, translator))
      rows.push(
        ...page.map((row) => (subject === 'transactions' ? [...row.slice(0, -3), row.at(-1) !== null] : row)),
      );
    return rows;
  };
  for (const subject of ['transactions', 'items', 'customers']) {
    for (const write of [writeCsv, (pages) => writeXlsx(pages)]) {
      const copy = await newBook({ currency, today: shop.today });
      // A write-off covers what is owed, which takes in the debts from before the books.
      const opened = await shop.read(listAccounts, ['customer', 'supplier', 'savings']);
      const ended = (await shop.read(moneyAccounts)).filter((account) => account.ended);
      if (subject === 'transactions')
        await copy.act((writer) => writer.put('accounts', [...opened, ...ended]));
      const { plan } = await imported(
        copy,
        await gathered(write(sheetPages(shop.book, subject, translator), translator.decimalMark)),
        subject,
      );
      expect([plan.leftOut, plan.dateDoubt, plan.numberDoubt]).toEqual([[], undefined, undefined]);
      const [ours, theirs] = [await table(shop, subject), await table(copy, subject)];
      // Opening stock is rounded to the currency, which can move the last decimals of its unit cost.
      const withoutCost = (rows) =>
        subject === 'items' ? rows.map((row) => row.filter((_, place) => place !== 3)) : rows;
      expect(withoutCost(theirs)).toEqual(withoutCost(ours));
    }
  }
});

test('text never becomes a formula', async () => {
  const shop = await newBook();
  await shop.record('sale', 1, { note: '=1+1' });
  expect(
    (
      await gathered(writeCsv(sheetPages(shop.book, 'transactions', new Translator('en', null, 'USD')), '.'))
    ).toString(),
  ).toContain(",'=1+1,");
});

test('no damaged file crashes the reader or changes the book', async () => {
  const shop = await livedIn(2, 10);
  const before = await shop.contents();
  const xlsx = await gathered(
    writeXlsx(sheetPages(shop.book, 'transactions', new Translator('en', null, 'USD'))),
  );
  const files = fc.constantFrom(
    xlsx,
    ...['clean.csv', 'french-excel.csv', 'spanish-unicode.txt'].map(sample),
  );
  await fc.assert(
    fc.asyncProperty(
      files,
      fc.nat(),
      fc.nat(40),
      fc.uint8Array({ maxLength: 6 }),
      async (whole, any, length, put) => {
        const at = any % whole.length;
        const outcome = await planned(
          shop,
          Buffer.concat([whole.subarray(0, at), put, whole.subarray(at + length)]),
        ).catch((error) => error);
        expect(
          outcome instanceof ValidationError ||
            outcome.entries?.every(({ amount }) => Number.isSafeInteger(amount) && amount > 0) ||
            outcome,
        ).toBe(true);
      },
    ),
    { seed: 2026, numRuns: 300 },
  );
  expect(await shop.contents()).toEqual(before);
});
