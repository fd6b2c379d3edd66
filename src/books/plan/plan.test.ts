import fc from 'fast-check';
import { sum } from '../numbers/money';
import { cashByMonth, fillMonths, paceOf } from './forecast';
import { nextInstalment, scheduleOf, totalInterest } from './loan';
import { planNumbersSchema } from './records';
import { breakEven, fundingOf, usualMonth, whatIf } from './targets';

const k = (value) => value * 1000;
const product = (price, cost, perDay = null) => ({
  name: '',
  price: k(price),
  cost: k(cost),
  perDay: perDay && k(perDay),
});
const numbers = (...products) =>
  planNumbersSchema.parse({ products, fixedCosts: k(450000), ownerPay: k(900000), workingDays: 26 });
const loan = {
  amount: k(200000),
  months: 8,
  rate: 1500,
  method: 'flat',
  firstPayment: '2026-01-31',
  digits: 0,
};
const payments = (terms) => scheduleOf(terms).map(({ principal, interest }) => (principal + interest) / 1000);

test('break-even is 2,369 a month and 92 a day, follows the mix, and says when the price is too low', () => {
  expect(breakEven(numbers(product(700, 130)))).toEqual({ kind: 'units', perMonth: 2369, perDay: 92 });
  expect(breakEven(numbers(product(700, 100, 30), product(300, 100, 10)))).toMatchObject({ perMonth: 2700 });
  expect([product(130, 130), product(0, 0)].map((each) => breakEven(numbers(each)).kind)).toEqual([
    'belowCost',
    'belowCost',
  ]);
});

test('200,000 over 8 months at 1.5%, flat and declining', () => {
  expect([payments(loan), totalInterest(scheduleOf(loan))]).toEqual([Array(8).fill(28000), k(24000)]);
  const declining = { ...loan, method: 'declining' };
  expect([payments(declining), totalInterest(scheduleOf(declining))]).toEqual([
    [...Array(7).fill(26717), 26716],
    k(13735),
  ]);
  expect(nextInstalment(loan, k(165000))).toMatchObject({ date: '2026-02-28', principal: k(15000) });
});

test('any schedule repays exactly the loan, with no payment below zero', () => {
  const terms = fc.record({
    amount: fc.integer({ min: 1, max: 1e8 }).map((cents) => cents * 10),
    months: fc.integer({ min: 1, max: 60 }),
    rate: fc.constantFrom(0, 1, 1500, 100000),
    method: fc.constantFrom('flat', 'declining'),
    digits: fc.constantFrom(0, 2),
  });
  fc.assert(
    fc.property(terms, (given) => {
      const schedule = scheduleOf({ ...loan, ...given });
      expect(sum(schedule.map(({ principal }) => principal))).toBe(given.amount);
      expect(schedule.filter(({ principal, interest }) => !(principal >= 0 && interest >= 0))).toEqual([]);
    }),
    { seed: 2026, numRuns: 300 },
  );
});

test('nothing that can be typed gives NaN or Infinity', () => {
  const typed = fc.oneof(fc.constantFrom(null, NaN, 0, 1, 1e14, 1e22), fc.nat(1e7));
  const any = fc.record({
    products: fc.array(fc.record({ price: typed, cost: typed, perDay: typed }), { maxLength: 3 }),
    fixedCosts: typed,
    ownerPay: typed,
    ownSavings: typed,
    workingDays: fc.constantFrom(null, NaN, 0, 0.5, 26),
  });
  fc.assert(
    fc.property(any, fc.integer({ min: -95, max: 200 }), (given, percent) => {
      const tried = whatIf({ ...numbers(), ...given }, { price: percent, cost: 0, perDay: percent });
      const figures = [
        breakEven(tried),
        usualMonth(tried, 2),
        fundingOf(tried, [{ amount: 5000 }], 2),
      ].flatMap((answer) => Object.values(answer ?? {}));
      expect(figures.filter((figure) => typeof figure === 'number' && !Number.isFinite(figure))).toEqual([]);
    }),
    { seed: 2026, numRuns: 1000 },
  );
});

test('progress rounds down, and there is none without a goal', () => {
  const days = { startDate: '2026-01-01', today: '2026-04-11' };
  expect(paceOf(k(300), 0, { ...days, startDate: days.today }, 2).ahead).toBe(0);
  expect(paceOf(k(300), k(107), days, 2)).toEqual({ percent: 35, ahead: k(7), neededPerDay: 9650 });
  expect([paceOf(0, k(5), days, 2), paceOf(undefined, 0, days, 2)]).toEqual([null, null]);
});

test('seasons move sales and goods but not fixed costs, and cash follows month by month', () => {
  const months = fillMonths(
    ['2026-03', '2026-04', '2026-05'],
    { income: k(100), goods: k(50), costs: k(80) },
    { goodMonths: [4], slowMonths: [5] },
    2,
  );
  expect(months.map((row) => [row.expectedIncome / 1000, row.expectedCosts / 1000])).toEqual([
    [100, 80],
    [130, 95],
    [70, 65],
  ]);
  const outlook = {
    cash: k(10),
    today: '2026-03-20',
    result: { income: k(60), outflow: k(90) },
    takenHome: k(5),
    ownerPay: k(30),
    instalments: [{ date: '2026-04-02', principal: k(25), interest: k(1) }],
  };
  expect(cashByMonth(months, outlook).map(({ cash }) => cash / 1000)).toEqual([25, 4, -21]);
  expect(cashByMonth([], outlook)).toEqual([]);
});
