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
  // A story that withholds Earned says why in its place.
  return link.report === 'story' && !report.headline
    ? null
    : [report.headline, ...totals].map((line) => line?.amount);
}

async function follow(shop, name, range, about, seen) {
  const key = JSON.stringify([name, range, about]);
  if (seen.has(key)) return seen.get(key);
  const report = await build(shop, name, range, { about });
  seen.set(key, report);
  for (const { label, amount, link, strong } of linesOf(report)) {
    expect([key, label, !!link || strong]).toEqual([key, label, true]);
    // Wear has no records, so equipment opens its own page.
    const shown = link && !link.itemId && (await shownBy(shop, link, link.range ?? range, seen));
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
      for (const name of REPORTS.filter((each) => each !== 'weekdays'))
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
  ]);
});

test("the lender's summary withholds or marks a month whose cost is in another", async () => {
  const shop = await newBook();
  await shop.item('soda');
  await shop.record('purchase', 100, { item: 'soda', quantity: 100, date: '2026-02-01' });
  await shop.record('sale', 160, { date: '2026-02-20' });
  await shop.event('count', 'soda', 20, { reason: 'soldUnnamed' });
  const { headline, printed } = await build(shop, 'summary', MARCH, { forPaper: true });
  expect(printed.find(({ columns }) => columns).rows.map(({ cells }) => cells[4])).toEqual([
    '0.00',
    '–',
    '≈ -80.00',
    '80.00',
  ]);
  expect(headline).toMatchObject({ label: 'Really earned', amount: k(80) });
});
