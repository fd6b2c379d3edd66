import fc from 'fast-check';
import { addDays, addMonths } from '@/books/calendar/day';
import { checkLoan, householdNeed } from '@/books/plan/affordability';
import { paceOf } from '@/books/plan/pace';
import { project } from '@/books/plan/projection';
import { adjustmentAfter } from '@/books/plan/review';
import {
  bakery,
  borrow,
  BREAD,
  buy,
  cashAhead,
  fund,
  outlookOf,
  payDue,
  quoteWith,
  toBuy,
  trade,
} from '@test/bakery';
import { k, newBook } from '@test/testBook';
import { getPlan, saveForecast } from '../commands/plan';
import { receiveGrant } from '../commands/startupCosts';
import { goalOf } from './goal';
import { standingOf } from './loans';
import { tipFor } from './tips';
import { tradeIn } from './trade';

test('a loan of 5,000,000 is repaid in the plan, with or without terms, and cash does not last', async () => {
  const shop = await bakery();
  await toBuy(shop, 'Factory', 5_000_000);
  await fund(shop, { loan: k(5_000_000) });
  const assumed = project(await outlookOf(shop));
  expect(assumed).toMatchObject({ lasts: false, shortage: { when: 'month', month: '2026-04' } });
  expect(assumed.months[0]).toMatchObject({ cash: k(556), debts: k(5_000_000) });

  // Not even where the payments begin after the plan has ended.
  await fund(shop, { loanQuote: quoteWith({ months: 24, rate: 1000, grace: 12, graceInterest: 'later' }) });
  expect(project(await outlookOf(shop))).toMatchObject({
    lasts: false,
    shortage: { when: 'after', month: '2027-04' },
  });
});

test('cash is not said to last on assumed terms, or where the start-up costs cannot be paid', async () => {
  const shop = await bakery();
  await toBuy(shop, 'Oven', 500);
  expect(project(await outlookOf(shop)).shortage).toEqual({
    when: 'start',
    month: '2026-03',
    amount: k(500),
  });
  await fund(shop, { loan: k(500) });
  expect(project(await outlookOf(shop))).toMatchObject({ lasts: false, shortage: null });
  await fund(shop, { loanQuote: quoteWith({ months: 10, rate: 2000 }) });
  const { lasts, months } = project(await outlookOf(shop));
  expect([lasts, months[1], months[11].debts]).toMatchObject([
    true,
    { result: k(1146), cash: k(1052), debts: k(450) },
    0,
  ]);
});

test('the bakery ends its first month at 556 at every stage', async () => {
  const shop = await bakery({ openingCash: 1000 });
  const stages = [
    async () => {
      await toBuy(shop, 'Oven', 1200);
      await toBuy(shop, 'Flour', 300);
      await fund(shop, { ownSavings: k(1000), loan: k(500) });
    },
    () => borrow(shop, 500, quoteWith({ months: 10, rate: 2000 })),
    () => buy(shop, 'Oven', 1200, true),
    () => buy(shop, 'Flour', 300),
    () => trade(shop, '2026-03', 2600, 1144, 300, 600),
  ];
  for (const stage of stages) {
    await stage();
    expect((await cashAhead(shop))[0]).toBe(556);
  }
});

test('days without their sales are not made up, and debts to suppliers are paid', async () => {
  const shop = await bakery({ today: '2026-04-01' });
  await shop.record('sale', 100);
  await shop.record('purchase', 44, { account: 'unnamedSupplier' });
  shop.today = '2026-04-16';
  // Half of April is left: 1,300 of sales and their goods, with all of the fixed costs and the pay.
  const april = 100 + 1300 - 572 - 300 - 600;
  expect((await cashAhead(shop)).slice(0, 2)).toEqual([april, april + 556 - 44]);
});

const anyPlan = fc.record({
  day: fc.constantFrom('01', '09', '25', '31'),
  openingCash: fc.constantFrom(0, 400, 5000),
  perDay: fc.integer({ min: 5, max: 90 }),
  goodMonths: fc.subarray([3, 4, 5]),
  ownSavings: fc.constantFrom(0, 300, 1000),
  savingsInCash: fc.boolean(),
  grant: fc.constantFrom(0, 250),
  loan: fc.integer({ min: 500, max: 4000 }),
  quote: fc.record({
    months: fc.integer({ min: 2, max: 20 }),
    every: fc.constantFrom('week', 'month'),
    rate: fc.constantFrom(1000, 3500),
    method: fc.constantFrom('flat', 'declining'),
    fee: fc.constantFrom(0, k(15)),
    deposit: fc.constantFrom(0, k(50)),
    savings: fc.constantFrom(0, k(5)),
    grace: fc.nat(2),
    graceInterest: fc.constantFrom('paid', 'later'),
  }),
  oven: fc.integer({ min: 100, max: 3000 }),
  flour: fc.integer({ min: 10, max: 900 }),
  /** Some things are entered in Accounting, and not from the plan. */
  outsidePlan: fc.boolean(),
  order: fc.shuffledSubarray(['savings', 'grant', 'loan', 'oven', 'flour'], { minLength: 5 }),
});

/** Writes the plan, and gives its steps in the order in which they are done. */
async function planned({
  day,
  openingCash,
  perDay,
  goodMonths,
  ownSavings,
  savingsInCash,
  grant,
  loan,
  ...plan
}) {
  const numbers = { products: [{ ...BREAD, perDay: k(perDay) }] };
  const shop = await bakery({
    openingCash,
    today: `2026-03-${day}`,
    numbers,
    seasons: { goodMonths, slowMonths: [] },
  });
  const loanQuote = quoteWith(plan.quote);
  await toBuy(shop, 'Oven', plan.oven);
  await toBuy(shop, 'Flour', plan.flour);
  await fund(shop, { ownSavings: k(ownSavings), savingsInCash, grant: k(grant), loan: k(loan), loanQuote });
  const atHome = Math.max(0, ownSavings - (savingsInCash ? openingCash : 0));
  const steps = {
    savings: () => atHome > 0 && shop.transfer('owner', 'cash', atHome),
    grant: () =>
      grant > 0 &&
      (plan.outsidePlan
        ? shop.record('otherIncome', grant)
        : shop.act((writer) => receiveGrant(writer, { amount: k(grant), walletId: 'cash', note: '' }))),
    loan: () => borrow(shop, loan, loanQuote, { planned: !plan.outsidePlan }),
    oven: () => buy(shop, 'Oven', plan.oven, true),
    flour: () => buy(shop, 'Flour', plan.flour),
  };
  return { shop, steps: plan.order.map((name) => steps[name]) };
}

const balancesAhead = async (shop) =>
  project(await outlookOf(shop)).months.map(({ month, cash, debts }) => [month, cash, debts]);

test('doing a planned thing as planned changes no month', async () => {
  await fc.assert(
    fc.asyncProperty(anyPlan, async (plan) => {
      const { shop, steps } = await planned(plan);
      const [before, { months }] = [await balancesAhead(shop), project(await outlookOf(shop))];
      expect(before).toHaveLength(12);
      for (const step of steps) {
        await step();
        expect(await balancesAhead(shop)).toEqual(before);
        expect(project(await outlookOf(shop)).months.slice(1)).toEqual(months.slice(1));
      }
    }),
    { seed: 2026, numRuns: 25 },
  );
});

test('an owner who trades exactly on plan ends each month as projected, and is never offered a change', async () => {
  await fc.assert(
    fc.asyncProperty(anyPlan, async (plan) => {
      const { shop, steps } = await planned(plan);
      const [projected, { months }] = [project(await outlookOf(shop)).months, await shop.read(getPlan)];
      for (const step of steps) await step();
      for (const [place, row] of months.slice(0, 3).entries()) {
        await trade(
          shop,
          row.month,
          row.expectedIncome / 1000,
          row.expectedCosts / 1000,
          0,
          projected[place].pay / 1000,
        );
        while ((await shop.read(standingOf, 'loan')).left[0]?.date <= shop.today) await payDue(shop);
        const { cash, loans } = await shop.home();
        expect([cash, loans]).toEqual([projected[place].cash, projected[place].debts]);

        shop.today = addDays(shop.today, 1);
        const outlook = await outlookOf(shop);
        expect(adjustmentAfter(row, await shop.read(tradeIn, row.month), outlook)).toBeNull();
        expect(project(outlook).months).toEqual(projected.slice(place + 1));
      }
    }),
    { seed: 2026, numRuns: 20 },
  );
});

test('a month off plan is offered a change, which an oven does not swell', async () => {
  const shop = await bakery();
  await buy(shop, 'Oven', 1200, true);
  await trade(shop, '2026-03', 2080, 1144);
  const [row] = (await shop.read(getPlan)).months;
  expect(adjustmentAfter(row, await shop.read(tradeIn, '2026-03'), await outlookOf(shop))).toEqual({
    income: 80,
    costs: 100,
  });
});

test('costs that were not recorded are not cut', async () => {
  const shop = await bakery();
  await trade(shop, '2026-03', 1560, 0, 0);
  const [row] = (await shop.read(getPlan)).months;
  expect(adjustmentAfter(row, await shop.read(tradeIn, '2026-03'), await outlookOf(shop))).toEqual({
    income: 60,
    costs: 100,
  });
});

test.each([true, false])(
  'a business begun on the 25th has a goal for its 7 days; filled in by the app: %p',
  async (filled) => {
    const shop = await bakery({ today: '2026-03-25' });
    const [march] = (await shop.read(getPlan)).months;
    if (!filled) await shop.act((writer) => saveForecast(writer, { ...march, expectedIncome: k(2600) }));
    await shop.record('sale', 83.87);
    shop.today = '2026-03-26';
    const [{ expectedIncome }, outlook] = [await shop.read(goalOf, shop.today), await outlookOf(shop)];
    expect([expectedIncome, paceOf(expectedIncome, k(83.87), outlook)]).toMatchObject([
      k(587.1),
      { ahead: 0, neededPerDay: k(83.88) },
    ]);
    expect(adjustmentAfter(march, await shop.read(tradeIn, '2026-03'), outlook)).toBeNull();
  },
);

describe('the loan check', () => {
  /** 361.67 a month. */
  const LOAN = { amount: k(3500), quote: quoteWith({ months: 12, rate: 2000 }) };
  const SMALL = { amount: k(1000), quote: quoteWith({ months: 10 }) };

  async function after(sales: number[], numbers = {}, eachMonth = async (shop) => shop) {
    const shop = await bakery({ today: '2026-01-01', openingCash: 3000, numbers });
    for (const [place, amount] of sales.entries()) {
      await trade(shop, addMonths('2026-01', place), amount, 0.44 * amount);
      await shop.shelfWorth(0);
      await eachMonth(shop);
    }
    shop.today = addDays(shop.today, 1);
    return shop;
  }
  async function checked(shop, loan, household?) {
    const outlook = await outlookOf(shop);
    return checkLoan(outlook, loan, household === undefined ? householdNeed(outlook) : k(household), true);
  }

  test('counts a loan that has no schedule', async () => {
    const shop = await after([2600, 2600, 2600], {}, async (book) => {
      await book.account('uncle', 'loan', -9000);
      return book.transfer('cash', 'uncle', 900);
    });
    expect(await checked(shop, LOAN, 0)).toMatchObject({
      verdict: 'tooMuch',
      room: { earned: k(1156), usual: k(-105.67) },
      others: [{ perMonth: k(900) }],
    });
  });

  test('counts an old debt to a supplier that is being paid off', async () => {
    const shop = await after([2600, 2600, 2600], {}, async (book) => {
      await book.account('mill', 'supplier', -9000);
      return book.transfer('cash', 'mill', 500);
    });
    expect(await checked(shop, SMALL)).toMatchObject({ verdict: 'tooMuch', room: { usual: k(-44) } });
  });

  test('does not count goods twice where they are bought on credit and paid the month after', async () => {
    const shop = await bakery({ today: '2026-01-01' });
    for (const [month, bought, paid] of [
      ['01', 1200, 0],
      ['02', 1400, 1200],
      ['03', 832, 1400],
    ] as const) {
      await trade(shop, `2026-${month}`, 2600, 0);
      await shop.record('purchase', bought, { account: 'unnamedSupplier' });
      if (paid > 0) await shop.transfer('cash', 'unnamedSupplier', paid);
      await shop.shelfWorth(0);
    }
    shop.today = '2026-04-01';
    expect(await checked(shop, SMALL)).toMatchObject({ others: [], room: { usual: k(456) } });
  });

  test('takes the plan’s pay or what she takes home, whichever is more', async () => {
    const shop = await after([2600], { ownerPay: k(1000) });
    expect(await checked(shop, LOAN)).toMatchObject({ verdict: 'tooMuch', room: { usual: k(-205.67) } });
    await shop.transfer('cash', 'owner', 1100, { date: '2026-01-20' });
    await shop.transfer('owner', 'cash', 2000, { date: '2026-01-02' });
    expect(householdNeed(await outlookOf(shop))).toBe(k(1100));
  });

  test.each(['from the plan', 'in Accounting'])('a first stock bought %s is no loss', async (where) => {
    const shop = await bakery({ today: '2026-01-01' });
    await (where === 'from the plan' ? buy(shop, 'Stock', 3000) : shop.record('purchase', 3000));
    await trade(shop, '2026-01', 2600, 1144);
    shop.today = '2026-02-01';
    expect(await checked(shop, SMALL)).toMatchObject({ verdict: 'unsure', room: { earned: k(1156) } });
  });

  test('says what is left in a usual month, in the worst, and with a fifth less sold', async () => {
    expect(await checked(await after([2600, 2600, 2600]), SMALL)).toMatchObject({
      verdict: 'easy',
      room: { usual: k(456), worst: { left: k(456) }, lowerSales: k(164.8) },
    });
    expect(await checked(await after([1000, 2600, 2600, 2600]), SMALL)).toMatchObject({
      verdict: 'tight',
      risks: ['worstMonth'],
      room: { usual: k(456), worst: { month: '2026-01', left: k(-440) } },
    });
    expect((await checked(await after([2600, 2600, 2600]), LOAN)).risks).toEqual(['lowerSales']);
  });

  test('is never affordable on too little, and says what is missing', async () => {
    const missing = async (shop) => {
      const check = await checked(shop, SMALL);
      return [check.verdict, ...check.missing.map(({ kind, count }) => count ?? kind)];
    };
    expect(await missing(await newBook())).toEqual(['unsure', 3, 'household']);
    expect(await missing(await bakery())).toEqual(['unsure', 3]);
    expect(await missing(await after([2600, 2600]))).toEqual(['unsure', 1]);
    expect(await missing(await after([2600, 2600, 2600], { ownerPay: null }))).toEqual([
      'unsure',
      'household',
    ]);
    const shop = await after([2600, 2600, 2600]);
    await shop.account('uncle', 'loan', -120);
    expect(await missing(shop)).toEqual(['unsure', 'terms']);
    const salesOnly = await bakery({ today: '2026-01-01' });
    for (const month of ['2026-01', '2026-02', '2026-03']) await trade(salesOnly, month, 2600, 0, 0);
    salesOnly.today = '2026-04-01';
    expect(await missing(salesOnly)).toEqual(['unsure', 'costs']);
  });
});

test('the tip gives a loss and what was taken home apart, for last month', async () => {
  const shop = await newBook({ today: '2026-03-10', openingCash: 1000 });
  await shop.record('expense', 500, { date: '2026-02-03' });
  await shop.transfer('cash', 'owner', 20, { date: '2026-02-04' });
  const range = { from: '2026-02-01', to: '2026-02-28' };
  expect(await shop.read(tipFor, shop.today)).toMatchObject({
    kind: 'tookInLoss',
    amount: k(20),
    lost: k(500),
    range,
  });
  await shop.record('otherIncome', 505, { date: '2026-02-05' });
  expect(await shop.read(tipFor, shop.today)).toMatchObject({ kind: 'tookTooMuch', amount: k(15), range });
});
