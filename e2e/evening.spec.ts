import { readFileSync } from 'node:fs';
import { expect, test } from './support/test';
import { tour } from './support/tour';

const FIGURES = ['today-sales', 'cash-balance', 'month-profit', 'owed-to-me', 'i-owe'];

/** The tap table's rows for Home and the evening, in the practice book.  */
const JOBS = {
  'money taken home': [
    3,
    async (app) => [await app.tap('took-for-home'), await app.keys('20'), await app.tap('save')],
    'Took for home: $20.00',
  ],
  'collecting a debt': [3, (app) => app.tap('owed-to-me', 'settle', 'save'), /^Paid me: \$\d+/],
};

for (const [job, [most, steps, notice]] of Object.entries(JOBS)) {
  test(`${job} takes ${most} taps or scrolls at most, and undoing it one`, async ({ app }) => {
    await app.practise();
    for (const id of FIGURES) await expect(app.id(id)).toBeInViewport({ ratio: 1 });
    const figures = () => Promise.all(FIGURES.map((id) => app.page.getByTestId(id).textContent()));
    const before = await figures();
    app.countsScrolls = true;
    await steps(app);
    await app.shows({ notice });
    expect(app.taps).toBeLessThanOrEqual(most);
    await expect.poll(figures).not.toEqual(before);
    app.taps = 0;
    await app.tap('undo');
    await expect.poll(figures).toEqual(before);
    expect(app.taps).toBe(1);
  });
}

test('a day that agrees is closed in 4 taps, and its Undo stays on Home', async ({ app }) => {
  await app.practise();
  const sold = await app.id('today-sales').textContent();
  app.countsScrolls = true;
  await app.tap('close-day', 'takings-cash');
  await app.type(/[\d.]+/.exec(await app.id('expected-cash').textContent())[0]);
  await app.shows({ 'difference-cash': 'It agrees with the books.' });
  await app.save();
  expect(app.taps).toBeLessThanOrEqual(4);
  await app.shows({ 'today-sales': sold, 'day-sales': sold });
  await expect(app.id('day-sales')).toBeInViewport();
  await app.tap('tab-accounting');
  await app.shows({ entry: /^Takings/ });
  await app.counts('undo', 0);
  await app.tap('tab-home', 'undo');
  await app.counts('day-card', 0);
});

test('two wallets add up, the day is shared, and each figure can be corrected', async ({ app }) => {
  await app.practise('2026-03-20');
  await app.tap('close-day', 'save');
  await app.shows({ 'takings-cash-error': 'Type the takings, or what is in it' });
  await app.fill({ 'takings-cash': 2000, 'takings-mobile': 2500 });
  await app.save();
  await app.shows({ 'day-sales': await app.id('today-sales').textContent() });
  const sold = async () => Number((await app.id('today-sales').textContent()).replace(/[$,]/g, ''));
  const first = await sold();
  // The practice book's day has sales on credit and a debt collected besides.
  expect(Math.abs(first - 4500)).toBeLessThan(100);
  expect(await app.shared()).toMatch(
    /^Sunrise Shop\nFriday, March 20\nSales: \$4,\d{3}[^]*Left in Mobile money: /,
  );

  await app.tap('close-day');
  await app.holds('takings-mobile', '2500.00');
  await app.fill({ 'takings-mobile': 2400 });
  await app.save();
  await expect.poll(sold).toBe(first - 100);
  await app.tap('today-sales', 'entry');
  await app.holds('takings-mobile', '2400.00');
  await app.fill({ 'takings-mobile': 2300 });
  await app.save();
  await app.tap('back');
  await expect.poll(sold).toBe(first - 200);
});

test('a count at 00:05 closes the day before, and a shortfall needs an answer', async ({ app, page }) => {
  await app.setUp({ startDate: '2026-03-01' });
  await page.clock.setSystemTime(new Date('2026-04-01T00:05:00'));
  await page.reload();
  await app.tap('close-day', 'basis-count-cash');
  await app.shows({ date: 'Yesterday' });
  await app.fill({ 'takings-cash': 70 });
  await app.tap('save');
  await app.shows({ 'difference-cash': '$30.00 short. What was it?', 'cause-error': /^Choose an answer/ });
  await app.tap('cause-unknown');
  await app.save();
  await app.shows({ 'cash-balance': '$70.00', 'month-profit': '$0.00', 'day-expenses': '$30.00' });
});

test('missed days are caught up one after the other', async ({ app }) => {
  await app.setUp({ startDate: '2026-03-01' });
  await app.tap('close-day');
  await app.fill({ 'takings-cash': 10 });
  await app.pickDay('date', '2026-03-28');
  await app.save();
  await app.tap('close-day', 'missed-2026-03-29');
  for (const [takings, next] of [
    [20, 'Yesterday'],
    [30, 'Today'],
  ] as const) {
    await app.fill({ 'takings-cash': takings });
    await app.tap('save-next');
    await app.shows({ date: next });
  }
  await app.fill({ 'takings-cash': 40 });
  await app.save();
  await app.shows({ 'today-sales': '$40.00', 'month-income': '$100.00', 'cash-balance': '$200.00' });
});

test("a format 1 book's day total opens as it was typed, and can be corrected", async ({ app }) => {
  await app.restore(readFileSync('test/format1/shop.backup.json'));
  const cash = async () => Number((await app.id('cash-balance').textContent()).replace(/[^\d.]/g, ''));
  const before = await cash();
  await app.tap('tab-accounting', 'toggle-search');
  await app.fill({ search: '260' });
  await app.tapText("Day's total");
  await app.holds('amount', '260.00');
  await app.fill({ amount: 270 });
  await app.save();
  await app.tap('tab-home');
  await expect.poll(cash).toBeCloseTo(before + 10);
});

test('a search starts from the top and gives a total, and a type keeps the category', async ({
  app,
  page,
}) => {
  await app.practise();
  await app.tap('tab-accounting', 'toggle-search');
  await app.fill({ search: 'bread' });
  await app.shows({ 'list-income': /^\$[\d,.]+$/ });
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 1500);
  await expect(app.id('list-income')).not.toBeInViewport();
  await app.fill({ search: 'rent $60.00' });
  await app.shows({ 'list-expenses': '$360.00' });
  await expect(app.id('list-expenses')).toBeInViewport();
  await app.counts('entry', 6);
  await app.tap('toggle-search', 'filter-category', 'option-rent', 'filter-expense');
  await app.shows({ 'filter-category': 'Rent' });
});

test("the practice book takes the set-up's language and currency, and leaves the form as it was", async ({
  app,
}) => {
  await app.practise();
  await app.tap('leave-practice');
  await app.fill({ name: 'Duka', 'opening-cash': 250 });
  await app.tap('language-fr', 'currency');
  await app.fill({ 'picker-search': 'ksh' });
  await app.tap('option-KES', 'open-practice');
  await app.shows({ 'cash-balance': /KES/, 'tile-bread': /^Pain/ });
  await app.tap('leave-practice');
  await app.holds('name', 'Duka');
  await app.save();
  await app.shows({ 'cash-balance': /^250,00\sKES$/ });
});

test("the practice book's banner takes the status bar's room once", async ({ app, page }) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 24 } });
  await app.practise();
  const [banner, title] = [
    await app.id('practice-banner').boundingBox(),
    await app.id('see-as-cash').boundingBox(),
  ];
  expect([banner.height, title.y]).toEqual([24 + 48, 24 + 48 + 4]);
});

tour('the evening', async (app, stop) => {
  await app.practise();
  await app.tap('close-day');
  await stop('evening', 'takings-cash');
  await app.fill({ 'takings-cash': 1, 'takings-mobile': 90000 });
  await app.tap('save');
  await stop('evening-short', 'cause-error');
  await app.tap('cause-moved-mobile');
  await app.save();
  await stop('day-card', 'day-sales');
  await app.tap('open-more');
  await stop('more', 'open-wallets');
});
