import fc from 'fast-check';
import { discountsFor } from '../entries/discount';
import { usualIfFarFrom } from '../entries/unusualAmounts';
import { currencyDigits, currencyOfRegion } from './currency';
import { asPiles, piecesOf } from './denominations';
import { pressKey } from './keypad';
import { amountFor, MAX_EXACT, share, sum } from './money';
import { readNumber } from './readNumber';

const SEEDED = { seed: 2026, numRuns: 500 };
const amount = (text, digits = 2, decimalMark = '.') =>
  readNumber(text, { kind: 'amount', digits, decimalMark });
const measure = (text, decimalMark) => readNumber(text, { kind: 'measure', digits: 2, decimalMark });

describe('reading a number', () => {
  test.each([
    ['4,60', 4600],
    ['4.60', 4600],
    ['4,6', 4600],
    [',5', 500],
    ['0.500', 500],
    ['2 450,75', 2450750],
    ['2\u00a0450,75', 2450750],
    ['2\u202f450,75', 2450750],
    ["2'450.75", 2450750],
    ['1.234,50', 1234500],
    ['1,23,456.50', 123456500],
    ['2.500', 2500000],
    ['2,500', 2500000],
    ['2.400.000', 2400000000],
  ])('%s is %d thousandths, whatever the language', (text, value) => {
    expect([amount(text, 2, '.'), amount(text, 2, ','), amount(text, 0, ',')]).toEqual([value, value, value]);
  });

  test.each(['12abc', '1,2,3', '-5', '1e9', '', '.', '1 2', '1.2.3,4', '0.125', '1234,567', '1,5.000,2'])(
    '"%s" is refused',
    (text) => {
      expect(amount(text)).toBeNaN();
    },
  );

  test('three digits after a mark are decimals in TND, and follow the locale in a price', () => {
    expect(amount('2,500', 3)).toBe(2500);
    expect([measure('1.459', '.'), measure('1.459', ','), measure('0.035', ',')]).toEqual([
      1459, 1459000, 35,
    ]);
  });

  test('whatever the keypad can write reads back as those digits', () => {
    const keys = fc.array(fc.constantFrom(...'0123456789', 'decimal', 'erase'), { maxLength: 20 });
    fc.assert(
      fc.property(keys, fc.constantFrom('.', ','), fc.constantFrom(0, 2, 3), (pressed, mark, digits) => {
        const text = pressed.reduce((typed, key) => pressKey(typed, key, mark, Math.max(2, digits)), '');
        fc.pre(text !== '');
        expect(amount(text, digits, mark) / 1000).toBe(Number(text.replace(',', '.')));
      }),
      SEEDED,
    );
  });
});

describe('rounding', () => {
  test.each([
    [3, 0.345, 'TND', 1.035],
    [0.5, 125, 'XOF', 63],
    [3.5, 1.15, 'USD', 4.03],
    [0.5, 2.01, 'USD', 1.01],
    [0.25, 1.3, 'USD', 0.33],
    [2000, 0.035, 'USD', 70],
    [10, 1.459, 'USD', 14.59],
    [0.5, 125, 'COP', 63],
  ])('%d × %d %s is %d', (quantity, price, currency, expected) => {
    expect(
      amountFor(Math.round(quantity * 1000), Math.round(price * 1000), currencyDigits(currency)) / 1000,
    ).toBe(expected);
  });

  test('half goes away from zero, and a result past the exact range is refused', () => {
    expect(share(-1010, 1, 2, 2)).toBe(-510);
    expect(() => amountFor(MAX_EXACT, 2000, 2)).toThrow('tooLarge');
  });

  test('a discount is spread by largest remainder', () => {
    expect(discountsFor([100000, 100000, 150000], 10000, 0)).toEqual([3000, 3000, 4000]);
    expect(() => discountsFor([5000, 5000], 10000, 2)).toThrow('discountTooLarge');
  });

  test('the parts of any discount add up to it and leave every line something', () => {
    const cents = fc.integer({ min: 1, max: 100000 }).map((value) => value * 10);
    fc.assert(
      fc.property(fc.array(cents, { minLength: 1, maxLength: 8 }), fc.nat(), (amounts, any) => {
        const discount = (any % (sum(amounts) / 10 - amounts.length + 1)) * 10;
        const parts = discountsFor(amounts, discount, 2);
        expect(sum(parts)).toBe(discount);
        expect(parts.filter((part, line) => part < 0 || part >= amounts[line] || part % 10 !== 0)).toEqual(
          [],
        );
      }),
      SEEDED,
    );
  });
});

describe('notes and coins', () => {
  const paid = (value, currency) => {
    const { piles, rest } = asPiles(value * 1000, piecesOf(currency));
    return [piles.map((pile) => `${pile.count}×${pile.value / 1000}`).join(' '), rest / 1000];
  };

  test('an amount is paid in real pieces, or in a 1-2-5 series', () => {
    expect(paid(17750, currencyOfRegion('SN'))).toEqual(['1×10000 1×5000 1×2000 1×500 1×250', 0]);
    expect(paid(30, 'CRC')).toEqual(['3×10', 0]);
    expect(paid(1003, 'NGN')).toEqual(['1×1000', 3]);
    expect(paid(87.5, 'THB')).toEqual(['1×50 1×20 1×10 1×5 1×2 1×0.5', 0]);
  });

  test('piles and what is left over always add up to the amount', () => {
    fc.assert(
      fc.property(
        fc.nat(),
        fc.constantFrom('USD', 'XOF', 'TND', 'HTG', 'COP', 'JPY', 'KWD'),
        (value, currency) => {
          const { piles, rest } = asPiles(value, piecesOf(currency));
          expect(sum(piles.map((pile) => pile.value * pile.count)) + rest).toBe(value);
        },
      ),
      SEEDED,
    );
  });
});

test('only an amount far outside a known habit is doubted', () => {
  const habit = [400, 500, 500, 600, 900];
  expect([5000, 50, 1700, 100].map((value) => usualIfFarFrom(value, habit))).toEqual([500, 500, null, null]);
  expect(usualIfFarFrom(5000, habit.slice(1))).toBeNull();
  expect(usualIfFarFrom(5000, [...habit, 4000])).toBeNull();
});
