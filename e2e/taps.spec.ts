import { expect, test } from './support/test';

/** The tap table, from Home in the practice book, with what the notice says afterwards. */
const JOBS = {
  'sell a favourite item': [2, (app) => app.tap('tile-bread', 'save'), 'Sale of $1.50 saved'],
  'sell a plain amount': [
    2,
    async (app) => [await app.tap('add-sale'), await app.keys('12.5'), await app.tap('save')],
    'Sale of $12.50 saved',
  ],
  'an expense': [
    3,
    async (app) => [
      await app.tap('add-expense', 'category-rent'),
      await app.keys('60'),
      await app.tap('save'),
    ],
    'Expense of $60.00 saved',
  ],
  'money taken home': [
    3,
    async (app) => [await app.tap('took-for-home'), await app.keys('20'), await app.tap('save')],
    'Took for home: $20.00',
  ],
  'collect a debt': [3, (app) => app.tap('owed-to-me', 'settle', 'save'), /^Paid me: \$\d+/],
  'a basket of three favourites': [
    4,
    (app) => app.tap('tile-bread', 'tile-eggs', 'tile-rice', 'save'),
    'Sale of $6.50 saved',
  ],
  'a credit sale to a known customer': [
    4,
    (app) => app.tap('tile-rice', 'pay-credit', 'option-awa', 'save'),
    'Sale of $4.00 saved',
  ],
};

for (const [job, [most, steps, notice]] of Object.entries(JOBS)) {
  test(`${job} takes at most ${most} taps or scrolls, and one more undoes it`, async ({ app }) => {
    await app.practise();
    const figures = async () =>
      Promise.all(
        ['cash-balance', 'month-profit', 'owed-to-me'].map((id) => app.page.getByTestId(id).textContent()),
      );
    for (const id of ['cash-balance', 'month-profit', 'owed-to-me'])
      await expect(app.id(id)).toBeInViewport();
    const before = await figures();
    app.countsScrolls = true;
    await steps(app);
    await app.shows({ notice });
    expect(app.taps).toBeLessThanOrEqual(most);
    expect(await figures()).not.toEqual(before);
    await app.tap('undo');
    await expect.poll(figures).toEqual(before);
  });
}

test('first run to first sale needs only the name, and works by keyboard alone', async ({ app, page }) => {
  const tabTo = async (testId) => {
    await app.id(testId).waitFor();
    for (
      let presses = 0;
      !(await app.id(testId).evaluate((element) => element === document.activeElement));
      presses += 1
    ) {
      expect(presses).toBeLessThan(80);
      await page.keyboard.press('Tab');
    }
  };
  await app.open();
  await tabTo('name');
  await page.keyboard.type('Kiosk\n');
  await tabTo('add-sale');
  await page.keyboard.press('Enter');
  await tabTo('amount');
  await page.keyboard.type('75000');
  await tabTo('pay-credit');
  await page.keyboard.press('Space');
  await app.id('picker-search').waitFor();
  await page.keyboard.press('Escape');
  await tabTo('save');
  await page.keyboard.press('Enter');
  await app.shows({ 'owed-to-me': '$75,000.00' });
  await tabTo('tab-settings');
  await page.keyboard.press('Enter');
  await tabTo('module-plan');
  await page.keyboard.press('Space');
  await app.counts('tab-plan', 0);
});

test('the Tab key still reaches a button after the sheet that it opened has closed', async ({ app }) => {
  await app.setUp();
  app.byKeyboard = true;
  await app.tap('add-sale', 'type', 'type-expense', 'type', 'type-purchase');
  await app.shows({ type: 'Purchase' });
});

test('the Tab key goes down a long list row by row', async ({ app, page }) => {
  await app.practise();
  await app.tap('tab-accounting', 'month-previous');
  await app.sees('Saturday, February 28');
  await app.id('entry').first().focus();
  const places = [];
  for (let presses = 0; presses < 80; presses += 1) {
    await page.keyboard.press('Tab');
    places.push(
      await page.evaluate(async () => {
        await new Promise((drawn) => setTimeout(drawn, 30));
        let list = document.activeElement;
        while (list.scrollHeight <= list.clientHeight + 200) list = list.parentElement;
        return document.activeElement.getBoundingClientRect().top + list.scrollTop;
      }),
    );
  }
  const steps = places.slice(1).map((place, at) => place - places[at]);
  expect(steps.filter((step) => step <= 0 || step > 200)).toEqual([]);
});
