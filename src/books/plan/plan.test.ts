import fc from 'fast-check';
import { expectedIn } from './forecast';
import { fundingOf } from './funding';
import { asGoals, paceOf } from './pace';
import { planNumbersSchema } from './records';
import { breakEven, leftOut, triedAt, usualMonth } from './targets';

const k = (value) => Math.round(value * 1000);
const product = (price, cost, perDay = null, name = '') => ({
  name,
  price: k(price),
  cost: k(cost),
  perDay: perDay && k(perDay),
});
const numbers = (...products) =>
  planNumbersSchema.parse({ products, fixedCosts: k(450000), ownerPay: k(900000), workingDays: 26 });
const setting = { startDate: '2026-01-01', today: '2026-04-11', digits: 2 };

test('break-even is 2,369 a month and 92 a day, follows the mix, and says when the price is too low', () => {
  expect(breakEven(numbers(product(700, 130)))).toMatchObject({ perMonth: 2369, per: 'day', units: 92 });
  expect(breakEven(numbers(product(700, 100, 30), product(300, 100, 10)))).toMatchObject({
    perMonth: 2700,
    units: 104,
    mix: [{ units: 78 }, { units: 26 }],
  });
  expect([product(130, 130), product(0, 0)].map((each) => breakEven(numbers(each)).kind)).toEqual([
    'belowCost',
    'belowCost',
  ]);
});

test('a workshop is told a month’s sales, and can count by the month', () => {
  const workshop = numbers(product(300000, 130000, 10));
  expect(breakEven(workshop)).toMatchObject({ per: 'month', units: 8 });
  expect(usualMonth({ ...workshop, soldPer: 'month' }, 0)).toMatchObject({
    income: k(3000000),
    leftAfterPay: k(350000),
  });
});

test('a product that the sums go without is named, and what cannot be read is not 0', () => {
  const [bread, cake, empty] = [
    product(700, 100, 30),
    product(900, 100, null, 'Cake'),
    { ...product(0, 0), price: null, cost: null },
  ];
  expect(leftOut(numbers(bread, cake, empty))).toEqual([cake]);
  for (const wrong of [
    { fixedCosts: NaN },
    { ownerPay: -1000 },
    { workingDays: null },
    { products: [{ ...bread, cost: NaN }] },
  ]) {
    const typed = { ...numbers(bread), ...wrong };
    expect([breakEven(typed).kind, usualMonth(typed, 2)]).toEqual(['unreadable', null]);
  }
});

test('nothing that can be typed gives NaN or Infinity', () => {
  const typed = fc.oneof(fc.constantFrom(null, NaN, 0, 1, 1e14, 1e22), fc.nat(1e7));
  const any = fc.record({
    products: fc.array(fc.record({ price: typed, cost: typed, perDay: typed }), { maxLength: 3 }),
    fixedCosts: typed,
    ownerPay: typed,
    soldPer: fc.constantFrom('day', 'month'),
    workingDays: fc.constantFrom(null, NaN, 0, 0.5, 26, 26, 26),
  });
  fc.assert(
    fc.property(any, fc.integer({ min: -95, max: 200 }), (given, percent) => {
      const products = given.products.map((each) => ({
        ...each,
        price: triedAt(each.price, 'price', percent, 2),
      }));
      const tried = { ...numbers(), ...given, products };
      const month = usualMonth(tried, 2);
      const figures = [
        breakEven(tried),
        month,
        month && expectedIn('2026-05', month, { goodMonths: [5], slowMonths: [] }, setting),
        fundingOf(tried, [{ amount: 5000 }], { cashAfterStart: 0, left: month?.leftAfterPay ?? null }),
      ].flatMap((answer) => Object.values(answer ?? {}));
      expect(figures.filter((figure) => typeof figure === 'number' && !Number.isFinite(figure))).toEqual([]);
    }),
    { seed: 2026, numRuns: 1000 },
  );
});

test('progress rounds down, and there is none without a goal', () => {
  expect(paceOf(k(300), 0, { ...setting, startDate: setting.today }).ahead).toBe(0);
  expect(paceOf(k(300), k(107), setting)).toEqual({ percent: 35, ahead: k(7), neededPerDay: 9650 });
  expect([paceOf(0, k(5), setting), paceOf(undefined, 0, setting)]).toEqual([null, null]);
});

test('seasons move sales and goods but not fixed costs', () => {
  const months = ['2026-03', '2026-04', '2026-05'].map((month) =>
    expectedIn(
      month,
      { income: k(100), goods: k(50), costs: k(80) },
      { goodMonths: [4], slowMonths: [5] },
      setting,
    ),
  );
  expect(months.map((row) => [row.expectedIncome / 1000, row.expectedCosts / 1000])).toEqual([
    [100, 80],
    [130, 95],
    [70, 65],
  ]);
});

test('a first month that was typed as a whole one counts only its open days', () => {
  const goal = (...incomes) =>
    asGoals(
      incomes.map((income, place) => ({
        month: `2026-0${3 + place}`,
        expectedIncome: k(income),
        expectedCosts: 0,
      })),
      { filled: [] },
      { ...setting, startDate: '2026-03-25' },
    )[0].expectedIncome / 1000;
  expect([goal(3100, 3100), goal(700, 3100), goal(500)]).toEqual([700, 700, 500]);
});
