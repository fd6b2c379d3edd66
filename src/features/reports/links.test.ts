import { addDays, monthRange } from '@/books/calendar/day';
import { Translator } from '@/i18n/translator';
import { listTotal } from '@/store/queries/entryTotals';
import { valueMoved } from '@/store/queries/inventory';
import { accountOver } from '@/store/queries/statements';
import { JANUARY, MARCH } from '@test/earnings';
import { livedIn } from '@test/randomBook';
import { REPORTS } from '@test/reports';
import { k, newBook } from '@test/testBook';
import { workedBook } from '@test/workedBook';
import { buildReport } from './builders';

jest.mock('react-native', () => ({}));

const translator = new Translator('en', 'US', 'USD');
const build = (shop, name, range, more = {}) =>
  shop.read(buildReport, name, { translator, range, today: shop.today, ...more });
const linesOf = ({ sections }) => sections.flatMap(({ lines }) => lines);
const figuresOf = ({ lines }) => lines.map(({ label, amount }) => [label, amount / 1000]);

/** The totals on the screen that a link opens. A report's own links are followed too. */
async function shownBy(shop, link, range, seen) {
  if (link.movements) return [await shop.read(valueMoved, { ...link.movements, range })];
  if (link.accountId) {
    const { before, balance } = await shop.read(accountOver, { accountId: link.accountId, range });
    return [before, balance];
  }
  if (link.entries) {
    const { income, outflow, moved } = await shop.read(listTotal, { ...link.entries, range });
    return link.entries.types?.length === 5 ? [income - outflow] : [income + outflow + moved];
  }
  const report = await follow(shop, link.report, range, link.about, seen);
  const totals = report.sections.flatMap(({ lines }) =>
    lines.filter(({ strong }) => strong || lines.length === 1),
  );
  return [report.headline, ...totals].map((line) => line?.amount);
}

async function follow(shop, name, range, about, seen) {
  const key = JSON.stringify([name, range, about]);
  if (seen.has(key)) return seen.get(key);
  const report = await build(shop, name, range, { about });
  seen.set(key, report);
  for (const { label, amount, link, strong, workedOut } of linesOf(report)) {
    expect([key, label, !!link || strong || workedOut]).toEqual([key, label, true]);
    // Wear has no records, so equipment opens its own page or its purchase. A lot opens its whole life.
    const opensPage = link?.itemId || link?.entry || (name === 'lots' && link?.report);
    const shown = link && !opensPage && (await shownBy(shop, link, link.range ?? range, seen));
    if (shown && amount !== 0)
      expect([key, label, shown.map(Math.abs)]).toEqual([
        key,
        label,
        expect.arrayContaining([Math.abs(amount)]),
      ]);
  }
  return report;
}

test.each(['kiosk', 'bakery', 1, 2, 3, 4])(
  'in book %s, what a figure opens shows that figure',
  async (which) => {
    const shop = typeof which === 'string' ? (await workedBook(which)).shop : await livedIn(which, 120);
    const seen = new Map();
    for (const range of [
      monthRange('2025-12'),
      JANUARY,
      MARCH,
      { from: '2026-02-11', to: addDays(shop.today, 30) },
    ])
      for (const name of [...REPORTS.filter((each) => each !== 'weekdays'), 'tags'])
        await follow(shop, name, range, undefined, seen);
    expect(seen.size).toBeGreaterThan(REPORTS.length * 5);
  },
);

test('a debt that is written off has no part in why cash changed', async () => {
  const shop = await newBook();
  await shop.account('awa', 'customer', 35);
  await shop.transfer('awa', 'writtenOff', 35);
  expect(figuresOf((await build(shop, 'story', MARCH)).sections[1])).toEqual([
    ['Profit', 0],
    ['Change in cash', 0],
  ]);
});

test('an item that lost money is among the worst, however few there are', async () => {
  const shop = await newBook();
  for (const [item, amount] of [
    ['soap', 5],
    ['rice', 1],
  ]) {
    await shop.item(item, { quantity: 9, unitCost: 2 });
    await shop.record('sale', amount, { item, quantity: 1 });
  }
  expect((await build(shop, 'items', MARCH)).sections.map(figuresOf)).toEqual([
    [['soap', 3]],
    [['rice', -1]],
    [],
  ]);
});

test("the lender's summary has a figure for every month, and says how each is known", async () => {
  const shop = await newBook({ startDate: '2025-12-01' });
  await shop.item('soda');
  await shop.record('purchase', 200, { item: 'soda', quantity: 200, date: '2025-12-01' });
  await shop.record('sale', 20, { item: 'soda', quantity: 10, date: '2025-12-20' });
  for (const date of ['2026-01-20', '2026-02-05', '2026-03-05']) {
    await shop.record('sale', 80, { date });
    if (date < '2026-03')
      await shop.event('count', 'soda', date < '2026-02' ? 150 : 110, {
        date: date < '2026-02' ? '2026-01-31' : '2026-02-10',
        reason: 'soldUnnamed',
      });
  }
  const { printed, notes } = await build(shop, 'summary', MARCH, { forPaper: true });
  expect(printed.find(({ columns }) => columns).rows.map(({ cells }) => [cells[1], cells[5]])).toEqual([
    ['From the records', '10.00'],
    ['From stock counts', '40.00'],
    ['From stock counts', '40.00'],
    ['Estimate, from the usual margin', expect.stringMatching(/^≈ (39\.9|40\.0)/)],
    ['', expect.stringMatching(/^≈ (129\.9|130\.0)/)],
  ]);
  expect(printed[0].figures.map(({ label }) => label)).toEqual([
    'Income',
    'Really earned (estimate)',
    'The business is worth (estimate)',
  ]);
  expect(notes).toEqual([
    expect.stringMatching(/^Really earned is likely between \$1[12]\d.* and \$1[34]\d/),
  ]);
});

test('Best and worst items ranks what a count found sold, and what a service is said to cost', async () => {
  const shop = await newBook();
  await shop.item('soda', { quantity: 120, unitCost: 1, salePrice: k(1.5) });
  await shop.item('flour', { quantity: 10, unitCost: 2 });
  await shop.item('haircut', { kind: 'service', unitCost: 2 });
  await shop.record('sale', 177);
  await shop.record('sale', 30, { item: 'haircut', quantity: 3 });
  for (const item of ['soda', 'flour']) await shop.event('count', item, 2, { reason: 'soldUnnamed' });
  expect((await build(shop, 'items', MARCH)).sections.map(figuresOf)).toEqual([
    [
      ['soda', 59],
      ['haircut', 24],
    ],
    [],
    [['flour', 16]],
  ]);
});
