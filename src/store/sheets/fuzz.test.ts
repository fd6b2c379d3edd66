import fc from 'fast-check';
import { ValidationError } from '@/books/errors';
import { COLUMNS } from '@/files/sheets/columns';
import { sample } from '@test/files';
import { LAYOUTS, NOT_ENTRIES, PAYING, STATEMENTS } from '@test/ownerSheets';
import { imported, newShop, planned, workbook } from '@test/sheets';
import { k } from '@test/testBook';
import { undo } from '../commands/undo';

const RUNS = Number(process.env.FUZZ_RUNS ?? 120);

const HEADERS = [
  ['Date', 'Details', 'Money in', 'Money out', 'Balance', 'Opening balance', 'Total', 'Sales', 'Rent'],
  [
    'Jour',
    'Libellé',
    'Recettes (FCFA)',
    'Dépenses (FCFA)',
    'Solde',
    'Report',
    'Sous-total',
    'Ventes',
    'Loyer',
  ],
  ['FECHA', 'CONCEPTO', 'DEBE', 'HABER', 'SALDO', 'Saldo anterior', 'Totales', 'Venta', 'Luz'],
];

const cashBook = fc.record({
  days: fc.array(
    fc.array(fc.tuple(fc.integer({ min: 101, max: 99_999 }), fc.boolean()), { minLength: 1, maxLength: 3 }),
    { minLength: 2, maxLength: 6 },
  ),
  language: fc.nat(2),
  dateOnce: fc.boolean(),
  yearless: fc.boolean(),
  opening: fc.boolean(),
  balance: fc.boolean(),
  daily: fc.boolean(),
  total: fc.constantFrom('none', 'labelled', 'dated', 'bare'),
  comma: fc.boolean(),
  margin: fc.nat(2),
});

test('a cash book gives its own sums, however it is laid out', async () => {
  const shop = await newShop();
  await fc.assert(
    fc.asyncProperty(
      cashBook,
      async ({ days, language, dateOnce, yearless, opening, daily, total, comma, margin, ...rest }) => {
        const [date, details, into, out, balanceHeader, opened, totalWord, sale, cost] = HEADERS[language];
        // Without a balance, Debe would be money out.
        const balance = rest.balance || language === 2;
        const figure = (cents: number) =>
          cents === 0 ? '' : (cents / 100).toFixed(2).replace('.', comma ? ',' : '.');
        const dateOf = (day: number) => `${day}/03${yearless ? '' : '/2026'}`;
        const sums = (rows: [number, boolean][]) =>
          [true, false].map((way) =>
            rows.reduce((sum, [cents, isIn]) => sum + (isIn === way ? cents : 0), 0),
          );
        let left = 900_000;
        const lines = [['March 2026'], [date, details, into, out, balance ? balanceHeader : '']];
        const add = (cells: string[], shown = true) =>
          lines.push([...cells, balance && shown ? figure(left) : '']);
        if (opening) add([dateOf(13), opened, figure(left), '']);
        days.forEach((rows, day) => {
          rows.forEach(([cents, isIn], place) => {
            left += isIn ? cents : -cents;
            add([
              dateOnce && place > 0 ? '' : dateOf(14 + day),
              isIn ? sale : cost,
              ...sums([[cents, isIn]]).map(figure),
            ]);
          });
          if (daily) add(['', totalWord, ...sums(rows).map(figure)], false);
        });
        const [income, outflow] = sums(days.flat());
        if (total !== 'none')
          add(
            [
              total === 'dated' ? dateOf(31) : '',
              total === 'bare' ? '' : totalWord,
              figure(income),
              figure(outflow),
            ],
            false,
          );

        const plan = await planned(
          shop,
          lines.map((cells) => ';'.repeat(margin) + cells.join(';')).join('\n'),
        );
        expect(plan.summary).toMatchObject({
          count: days.flat().length,
          income: k(income / 100),
          outflow: k(outflow / 100),
        });
        expect([plan.days, plan.checks.filter(({ sheet, ours }) => sheet !== ours)]).toEqual([
          { from: '2026-03-14', to: `2026-03-${13 + days.length}` },
          [],
        ]);
      },
    ),
    { seed: 19, numRuns: RUNS * 2 },
  );
});

test('any jumble of cells and columns is refused clearly, or comes in as previewed, once, and is undone whole', async () => {
  const sheets = [...LAYOUTS, ...NOT_ENTRIES, ...STATEMENTS, ...PAYING].map(([, lines]) =>
    lines.split(' / ').map((line) => line.split(lines.includes(';') ? ';' : ',')),
  );
  const odd = [
    '',
    '0',
    '-5',
    '1e9',
    '2.500',
    '99999',
    '2025-12-30',
    '__proto__',
    'constructor',
    '#',
    '~',
    'x'.repeat(300),
    '🍞'.repeat(40),
    'Transfer',
    'Refund',
  ];
  const cell = fc.oneof(fc.constantFrom(...sheets.flat(2)), fc.constantFrom(...odd));
  const choices = fc.dictionary(
    fc.constantFrom('0', '1', '2', '3', '4'),
    fc.constantFrom(null, ...COLUMNS.transactions),
    { maxKeys: 2 },
  );
  const shop = await newShop();
  const before = await shop.derived();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...sheets),
      fc.array(fc.tuple(fc.nat(), fc.nat(6), cell), { maxLength: 5 }),
      choices,
      async (sheet, edits, columns) => {
        const rows = sheet.map((cells) => [...cells]);
        for (const [row, column, text] of edits) rows[row % rows.length][column] = text;
        const file = rows.map((cells) => cells.join('\t')).join('\n');
        const first = await planned(shop, file).catch((error) => error);
        if (first instanceof Error) return expect(first).toBeInstanceOf(ValidationError);
        const answers = {
          order: 'dayFirst',
          mark: '.',
          layouts: Object.fromEntries(first.layouts.map(({ layout }) => [layout.key, { columns }])),
        } as const;
        const { plan, actionId } = await imported(shop, file, 'transactions', answers);
        const [[income, outflow]] = await shop.read((db) =>
          db.rows(
            `select -total(amount) filter (where amount < 0), total(amount) filter (where amount > 0) from postings where categoryId is not null`,
          ),
        );
        expect([income + 0, outflow]).toEqual([plan.summary.income, plan.summary.outflow]);
        expect((await planned(shop, file, 'transactions', answers)).entries).toEqual([]);
        await shop.act((writer) => undo(writer, actionId));
        await shop.act((writer) =>
          writer.remove(
            'memos',
            plan.memos.map(({ id }) => id),
          ),
        );
        expect(await shop.derived()).toEqual(before);
      },
    ),
    { seed: 19, numRuns: RUNS },
  );
});

test('no damaged workbook crashes the reader', async () => {
  const shop = await newShop();
  const files = [
    sample('owners/dates-1904.xlsx'),
    sample('owners/cash-book.ods'),
    workbook({ A: 'Date,Amount\n2026-03-13,5' }, 'xls'),
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...files),
      fc.nat(),
      fc.uint8Array({ maxLength: 4 }),
      fc.constantFrom(...Object.keys(COLUMNS)),
      async (whole, at, put, subject) => {
        const damaged = Buffer.from(whole);
        damaged.set(put, at % (whole.length - 4));
        const outcome = await planned(shop, damaged, subject).catch((error) => error);
        expect(
          outcome instanceof ValidationError ||
            outcome.entries?.every(({ amount }) => Number.isSafeInteger(amount) && amount > 0) ||
            outcome,
        ).toBe(true);
      },
    ),
    { seed: 19, numRuns: RUNS },
  );
});
