import fc from 'fast-check';
import { MAX_EXACT } from '@/books/numbers/money';
import { readNumber } from '@/books/numbers/readNumber';
import { Translator } from './translator';

const plain = (text) => text.replace(/[\u00a0\u202f]/g, ' ');

test.each([
  ['en', 'US', 'USD', 1234500, '$1,234.50'],
  ['es', 'ES', 'EUR', 1234500, '1234,50 €'],
  ['es', 'MX', 'MXN', 1234500, '$1,234.50'],
  ['fr', 'SN', 'XOF', 75000000, '75 000 F CFA'],
  ['fr', 'SN', 'XOF', 15500, '15,50 F CFA'],
  ['en', 'US', 'USD', 35, '$0.035'],
  ['en', 'US', 'USD', -0, '$0.00'],
  ['en', 'US', 'USD', MAX_EXACT, '$999,999,999,999.999'],
])('%s-%s shows %s %d thousandths as %s', (language, region, currency, value, shown) => {
  expect(plain(new Translator(language, region, currency).money(value))).toBe(shown);
});

test.each([
  ['fr', 'SN', 'XOF', 'F CFA'],
  ['en', 'KE', 'KES', 'Ksh'],
  ['es', 'ES', 'EUR', '€'],
])('%s-%s names %s as its amounts do: %s', (language, region, currency, symbol) => {
  expect(plain(new Translator(language, region, currency).symbol)).toBe(symbol);
});

test('a value put in a field reads back the same, in every language and currency', () => {
  const all = ['en', 'fr', 'es'].flatMap((language) =>
    ['US', 'SN', 'CO', 'MX'].flatMap((region) =>
      ['USD', 'XOF', 'TND'].map((currency) => new Translator(language, region, currency)),
    ),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...all),
      fc.oneof(fc.nat(99999), fc.integer({ min: 0, max: MAX_EXACT })),
      (translator, value) => {
        const amount = translator.digits === 3 ? value : value - (value % 10);
        expect(readNumber(translator.editable(amount, 'amount'), translator.numberStyle('amount'))).toBe(
          amount,
        );
        expect(readNumber(translator.editable(value, 'measure'), translator.numberStyle('measure'))).toBe(
          value,
        );
      },
    ),
    { seed: 2026, numRuns: 1000 },
  );
});

test("a user's text stays text in a sentence", () => {
  const name = '<b>$t(common.save) {{name}}</b>';
  expect(new Translator('en', 'US', 'USD').t('pickers.addNamed', { name })).toBe(`Add ${name}`);
});

test('a voice gets the currency by name, and no group marks', () => {
  expect(new Translator('fr', 'SN', 'XOF').spoken(12500000)).toBe('12500 francs CFA');
});
