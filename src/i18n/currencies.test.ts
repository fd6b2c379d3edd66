import { CURRENCIES } from '@/books/numbers/currency';
import { matching } from '@/books/search';
import { currencyWords } from './currencies';

test.each([
  ['en', 'shillings', 'KES'],
  ['en', 'ksh', 'KES'],
  ['en', 'uganda shillings', 'UGX'],
  ['fr', 'fcfa', 'XOF'],
  ['fr', 'francs', 'GNF'],
  ['es', 'soles', 'PEN'],
  ['es', 'shilling', 'TZS'],
])('in %s, %s finds %s and few others', (language, search, code) => {
  const found = matching(CURRENCIES, search, (each) => currencyWords(each, language));
  expect(found).toContain(code);
  expect(found.length).toBeLessThan(15);
});
