import fc from 'fast-check';
import { sum } from '../numbers/money';
import { addedUp, amountOf, scheduleOf } from './loan';
import { bestOffers, checkOffer, costOf } from './offer';
import { instalmentsLeft, paymentDue } from './repayment';

const k = (value) => Math.round(value * 1000);
const offer = (amount, quote, digits = 2) =>
  checkOffer(k(amount), { rate: 0, method: 'flat', ...quote }, '2026-01-01', digits);
const payments = (instalments) => instalments.map((due) => amountOf(due) / 1000);

test('200,000 over 8 months at 1.5%, flat and declining', () => {
  const [flat, declining] = ['flat', 'declining'].map((method) =>
    costOf(offer(200000, { months: 8, rate: 1500, method }, 0)),
  );
  expect([payments(flat.schedule), flat.cost]).toEqual([Array(8).fill(28000), k(24000)]);
  expect([payments(declining.schedule), declining.cost]).toEqual([
    [...Array(7).fill(26717), 26716],
    k(13735),
  ]);
  expect([declining.yearlyRate, bestOffers([flat, declining])]).toEqual([
    18,
    { leastCost: 1, lowestRate: 1 },
  ]);
});

// The rates were worked out apart, with exact fractions, by Newton's method on each offer's payments.
test.each([
  ['2% a month', { months: 10, rate: 2000 }, { payment: 120, cost: 200, yearlyRate: 41.5 }],
  ['24% a year', { months: 10, yearlyRate: 24000 }, { payment: 120, cost: 200, yearlyRate: 41.5 }],
  [
    '26% a year by the week',
    { months: 20, every: 'week', yearlyRate: 26000 },
    { payment: 55, cost: 100, yearlyRate: 48.1 },
  ],
  ['60 a week', { months: 20, every: 'week', payment: k(60) }, { payment: 60, cost: 200, yearlyRate: 93.8 }],
  ['a fee', { months: 10, rate: 2000, fee: k(50) }, { payment: 120, cost: 250, yearlyRate: 53.9 }],
  [
    'savings',
    { months: 10, rate: 2000, deposit: k(100), savings: k(10) },
    { payment: 130, cost: 200, yearlyRate: 54.0 },
  ],
  [
    'grace with interest',
    { months: 10, rate: 2000, grace: 2 },
    { payment: 120, cost: 240, yearlyRate: 36.5 },
  ],
  [
    'grace with nothing',
    { months: 10, rate: 2000, grace: 2, graceInterest: 'later' },
    { payment: 124, cost: 240, yearlyRate: 35.5 },
  ],
  ['no interest', { months: 10 }, { payment: 100, cost: 0, yearlyRate: 0 }],
])('1,000 with %s', (_, quote, { payment, cost, yearlyRate }) => {
  expect(costOf(offer(1000, quote))).toMatchObject({ payment: k(payment), cost: k(cost), yearlyRate });
});

test('weekly payments are a week apart, and a month holds 52 in 12 of them', () => {
  const { schedule, perMonth } = costOf(offer(1000, { months: 20, every: 'week', payment: k(60), grace: 2 }));
  expect([schedule[0].date, schedule[1].date, perMonth]).toEqual(['2026-01-22', '2026-01-29', k(260)]);
});

test.each([
  [{ months: 10, payment: k(99) }, 'payment', 'belowLoan'],
  [{ months: 10, fee: k(1000) }, 'fee', 'nothingReceived'],
  [{ months: 10, fee: k(500), deposit: k(500) }, 'deposit', 'nothingReceived'],
  [{ months: 10, yearlyRate: k(5000) }, 'yearlyRate', 'tooLarge'],
  [{ months: 10, savings: NaN }, 'savings', 'notANumber'],
  [{ months: 10, grace: 0.5 }, 'grace', 'wholeNumber'],
])('%p is refused at its field', (quote, field, code) => {
  expect(() => offer(1000, quote)).toThrow(expect.objectContaining({ field, code }));
});

const anyTerms = fc
  .record({
    amount: fc.integer({ min: 100, max: 1e8 }).map((cents) => cents * 10),
    months: fc.integer({ min: 1, max: 60 }),
    every: fc.constantFrom('week', 'month'),
    rate: fc.constantFrom(0, 1, 1500, 100000),
    yearlyRate: fc.constantFrom(null, null, 150000),
    byPayment: fc.boolean(),
    method: fc.constantFrom('flat', 'declining'),
    grace: fc.nat(3),
    graceInterest: fc.constantFrom('paid', 'later'),
    digits: fc.constantFrom(0, 2),
  })
  .map(({ amount, digits, byPayment, ...quote }) =>
    offer(
      amount / 1000,
      { ...quote, payment: byPayment ? 10 * Math.ceil((0.12 * amount) / quote.months) : null },
      digits,
    ),
  );

test('any schedule repays exactly the loan, with no payment below zero', () => {
  fc.assert(
    fc.property(anyTerms, (terms) => {
      const { schedule, yearlyRate } = costOf(terms);
      expect(addedUp(schedule).principal).toBe(terms.amount);
      expect(schedule.filter(({ principal, interest }) => !(principal >= 0 && interest >= 0))).toEqual([]);
      expect(schedule.filter((due) => amountOf(due) !== (terms.payment ?? amountOf(due)))).toEqual([]);
      expect(yearlyRate >= 0 && yearlyRate < Infinity).toBe(true);
    }),
    { seed: 2026, numRuns: 300 },
  );
});

const leftAfter = (terms, repayments) =>
  instalmentsLeft(terms, {
    owed: terms.amount - sum(repayments.map(({ principal }) => principal)),
    repayments,
    saved: 0,
  });

test('paying what is asked, in any parts, pays the schedule and no more', () => {
  fc.assert(
    fc.property(anyTerms, fc.array(fc.nat(100), { minLength: 1, maxLength: 8 }), (terms, parts) => {
      const paid = [];
      for (const percent of parts) {
        const [due] = leftAfter(terms, paid);
        if (!due) break;
        const part = Math.ceil((amountOf(due) * (percent > 60 ? 100 : percent)) / 100);
        const interest = Math.min(due.interest, part);
        paid.push({ date: due.date, principal: part - interest, interest, savings: 0 });
      }
      const left = leftAfter(terms, paid);
      if (left.length > 0) expect(addedUp([...paid, ...left])).toEqual(addedUp(scheduleOf(terms)));
      else expect(addedUp(paid).principal).toBe(terms.amount);
    }),
    { seed: 2026, numRuns: 300 },
  );
});

describe('1,200 over 12 months at 2%, which is 124 a month', () => {
  const terms = offer(1200, { months: 12, rate: 2000 });
  const next = (...paid) => {
    const repayments = paid.map(([principal, interest]) => ({
      date: '2026-02-01',
      principal: k(principal),
      interest: k(interest),
    }));
    const [{ date, principal, interest }] = leftAfter(terms, repayments);
    return [date, principal / 1000, interest / 1000];
  };

  test('interest that is paid is not asked again', () => {
    expect(next([60, 24])).toEqual(['2026-02-01', 40, 0]);
    expect(next([0, 24])).toEqual(['2026-02-01', 100, 0]);
    expect(next([60, 24], [40, 0])).toEqual(['2026-03-01', 100, 24]);
  });

  test('a payment counts whole however it was split, and a penalty does not count', () => {
    expect(next([124, 0])).toEqual(['2026-03-01', 76, 48]);
    expect(next([100, 0])).toEqual(['2026-02-01', 0, 24]);
    expect(next([100, 34])).toEqual(['2026-03-01', 100, 24]);
  });

  test('what was repaid before the books was paid with its interest, and all that is late is due', () => {
    const left = instalmentsLeft(terms, { owed: k(950), repayments: [], saved: 0 });
    expect(paymentDue(left, '2026-03-15')).toMatchObject({
      date: '2026-04-01',
      principal: k(50),
      interest: k(24),
    });
    expect(paymentDue(left, '2026-05-02')).toMatchObject({
      date: '2026-04-01',
      principal: k(150),
      interest: k(48),
    });
  });
});
