import { writeFileSync } from 'node:fs';
import { MAX_EXACT } from '@/books/numbers/money';
import { checkLoan } from '@/books/plan/affordability';
import { project } from '@/books/plan/projection';
import { adjusted } from '@/books/plan/review';
import { toHtml, toText } from '@/files/document';
import { Translator } from '@/i18n/translator';
import { fillFromUsual } from '@/store/commands/forecasts';
import { changePlan, getPlan, saveForecast } from '@/store/commands/plan';
import { getProfile } from '@/store/queries/lookups';
import {
  bakery,
  borrow,
  BREAD,
  buy,
  fund,
  NO_SEASONS,
  outlookOf,
  payDue,
  quoteWith,
  toBuy,
  trade,
} from '@test/bakery';
import { k } from '@test/testBook';
import { planDocument } from './planDocument';

async function printed(shop, language = 'en', region = 'US') {
  const { currency } = await shop.read(getProfile);
  const [translator, outlook] = [new Translator(language, region, currency), await outlookOf(shop)];
  const document = planDocument(translator, 'Business', outlook.whole, outlook, outlook);
  return { text: toText(document), html: toHtml(document, translator), translator };
}

const BUSINESSES = {
  async bakery() {
    const shop = await bakery({ openingCash: 1000 });
    await toBuy(shop, 'Oven', 1200);
    await toBuy(shop, 'Flour', 300);
    await fund(shop, { ownSavings: k(1000), loan: k(500), loanQuote: quoteWith({ months: 10, rate: 2000 }) });
    await shop.act((writer) =>
      changePlan(writer, { product: 'Bread', customers: 'Neighbours', place: 'The square' }),
    );
    return shop;
  },
  async workshop() {
    const table = { name: 'Table', price: k(1_300_000), cost: k(700_000), perDay: k(10) };
    const numbers = { products: [table], soldPer: 'month', fixedCosts: k(1_500_000), ownerPay: k(3_000_000) };
    const shop = await bakery({
      currency: 'XOF',
      today: '2026-03-25',
      numbers,
      seasons: { goodMonths: [12], slowMonths: [5] },
    });
    await toBuy(shop, 'Saw', 25_000_000);
    const extras = { fee: k(400_000), deposit: k(1_000_000), savings: k(20_000), grace: 4 };
    const loanQuote = quoteWith({
      months: 78,
      every: 'week',
      yearlyRate: k(30),
      method: 'declining',
      ...extras,
    });
    await fund(shop, { ownSavings: k(4_400_000), grant: k(2_000_000), loan: k(20_000_000), loanQuote });
    return shop;
  },
  async shop() {
    const cake = { name: 'Cake', price: k(4), cost: k(3), perDay: k(10) };
    const empty = { name: '', price: null, cost: null, perDay: null };
    const shop = await bakery({ today: '2026-01-01', numbers: { products: [BREAD, cake, empty] } });
    await borrow(shop, 1200, quoteWith({ months: 24, rate: 2000 }));
    await buy(shop, 'Fridge', 900, true);
    await trade(shop, '2026-01', 3300, 1800, 300, 600);
    await trade(shop, '2026-02', 3700, 1900, 300, 700);
    await payDue(shop);
    shop.today = '2026-03-16';
    await shop.record('sale', 1700);
    await shop.record('purchase', 800, { account: 'unnamedSupplier' });
    return shop;
  },
};

const PLACES = [
  ['en', 'US'],
  ['fr', 'SN'],
  ['es', 'CO'],
];

test.each(Object.keys(BUSINESSES))('the plan of a %s shows the projection in each language', async (name) => {
  const shop = await BUSINESSES[name]();
  const { months } = project(await outlookOf(shop));
  for (const [language, region] of PLACES) {
    const { text, html, translator } = await printed(shop, language, region);
    if (process.env.PICTURES) writeFileSync(`${process.env.PICTURES}/plan-${name}-${language}.html`, html);
    for (const { cash, debts } of months)
      expect(text).toContain(`${translator.amount(cash)} · ${translator.amount(debts)}\n`);
    expect(text).not.toMatch(/{{|NaN|undefined|· –/);
  }
});

test('a lender is not told that cash lasts on a loan that cannot be repaid', async () => {
  const shop = await bakery();
  await toBuy(shop, 'Factory', 5_000_000);
  await fund(shop, { loan: k(5_000_000) });
  const { text } = await printed(shop);
  expect(text).toContain('Cash runs out in April 2026: you would be $415,554.67 short.');
  expect(text).toContain('Planned loan: no terms are given');
  expect(text).not.toContain('lasts');
});

test('what a month leaves is what the cash does, or the page says why not', async () => {
  const shop = await bakery();
  await fund(shop, { products: [{ ...BREAD, price: k(1.8) }] });
  const { text } = await printed(shop);
  expect(text).toContain('Left a month, after my pay: -$172.00');
  expect(text).toContain('Cash runs out in March 2026: you would be $172.00 short.');
  await shop.act((writer) => fillFromUsual(writer, { income: k(1000), costs: k(180), goods: 0 }, NO_SEASONS));
  expect((await printed(shop)).text).toContain(
    'lasts through every month. But by its price and cost, a month leaves only -$172.00.',
  );
  expect((await printed(shop)).text).toContain(
    '12 months of the forecast do not come from price and cost. The forecast leaves $220.00',
  );
});

test('the largest figures that can be typed break no sum', async () => {
  const most = MAX_EXACT - 9;
  const shop = await bakery({ today: '2026-03-31' });
  for (const row of (await shop.read(getPlan)).months)
    await shop.act((writer) => saveForecast(writer, { ...row, expectedIncome: most, expectedCosts: most }));
  await toBuy(shop, 'Everything', most / 1000);
  await fund(shop, { ownerPay: most, ownSavings: most, grant: most, loan: most });
  const outlook = await outlookOf(shop);
  const quote = quoteWith({
    months: 360,
    every: 'week',
    rate: k(100),
    method: 'declining',
    grace: 52,
    graceInterest: 'later',
  });
  expect(checkLoan(outlook, { amount: k(999_999_999), quote }, most, false).verdict).toBe('tooMuch');
  expect(adjusted(outlook.ahead[1], { income: 150, costs: 150 }, 2).expectedIncome).toBe(most);
  expect((await printed(shop)).text).not.toMatch(/NaN|∞/);
});

test('only months that are over are added up, and each product is named', async () => {
  const { text } = await printed(await BUSINESSES.shop());
  expect(text).toContain('Total, 2 months · 7,280.00 · 7,000.00');
  expect(text).toContain(
    'Sell 27 a day to cover your costs and your pay. Bread: 21, Cake: 6. A month of 26 working days needs 682.',
  );
  expect(text).not.toContain('Product 3');
  expect(text).toContain('The start-up costs are covered. $900.00 of them comes out of the cash balance.');
});
