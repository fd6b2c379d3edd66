import fc from 'fast-check';
import { searchTerms } from '@/books/searchTerms';
import { Translator } from '@/i18n/translator';
import { k, newBook } from '@test/testBook';
import { recordTransaction } from '../commands/transactions';
import { undo } from '../commands/undo';
import { recentlyDeleted } from './deleted';
import { entryPage } from './entryList';
import { searchEntries, searchTotal } from './entrySearch';
import { listTotal, totalsByDay } from './entryTotals';
import { statementPage } from './statements';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

async function withBasket() {
  const shop = await newBook();
  await shop.item('Œufs', { quantity: 9 });
  await shop.item('Piña', { quantity: 9 });
  await shop.account('Aïcha', 'customer');
  const lines = [
    { id: 'basket', itemId: 'Œufs', quantity: k(1), amount: k(10) },
    { id: 'second', itemId: 'Piña', quantity: k(2), amount: k(20) },
  ];
  const payments = [{ amount: k(5), walletId: 'cash' }];
  const sale = { id: 'basket', kind: 'sale', date: '2026-03-05', categoryId: 'sale', accountId: 'Aïcha' };
  await shop.act((writer) => recordTransaction(writer, { ...sale, lines, payments, discount: k(1) }));
  return shop;
}

test('a basket is one row, and its line alone behind an item', async () => {
  const shop = await withBasket();
  const rowsOf = async (filter) =>
    (await shop.read(entryPage, filter, null)).rows.map(({ id, amount, lines }) => [
      id,
      amount,
      lines.length,
    ]);
  expect(await rowsOf({ range: MARCH })).toEqual([['basket', k(29), 2]]);
  expect(await rowsOf({ itemId: 'Piña' })).toEqual([['basket', k(19.33), 1]]);
  expect(await rowsOf({ types: ['transfer'] })).toEqual([['basket', k(5), 0]]);
  expect(await rowsOf({ flows: ['sale>customer'] })).toEqual([['basket', k(29), 2]]);
  expect(await shop.read(listTotal, { range: MARCH })).toEqual({ income: k(29), outflow: 0, moved: k(5) });
  expect(await shop.read(totalsByDay, { range: MARCH, categoryId: 'sale' })).toEqual({
    '2026-03-05': { income: k(29), outflow: 0, moved: 0 },
  });
});

test.each([
  ['en', 'US', 'USD'],
  ['en', 'KE', 'KES'],
  ['fr', 'SN', 'XOF'],
  ['fr', 'FR', 'USD'],
  ['es', 'CO', 'COP'],
  ['es', 'PE', 'PEN'],
])('any amount is found as it is shown in %s-%s with %s', (language, region, currency) => {
  const translator = new Translator(language, region, currency);
  const money = { ...translator.numberStyle('amount'), signs: [translator.symbol, currency] };
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), (units) => {
      const amount = units * (translator.digits === 0 ? 1000 : 10);
      const { money: shown, signed, amount: bare } = translator;
      for (const text of [shown(amount), signed(amount), signed(-amount), `${bare(amount)} ${currency}`])
        expect(searchTerms(`sugar ${text}`, money)).toMatchObject([{ word: 'sugar' }, { amount }]);
    }),
    { seed: 17, numRuns: 50 },
  );
});

test('a search adds up all that it finds, each entry once', async () => {
  const shop = await withBasket();
  await shop.record('purchase', 7, { item: 'Piña', quantity: 1, note: 'piña', date: '2026-02-01' });
  await shop.record('expense', 3);
  const total = (more) => shop.read(searchTotal, { search: 'pina', ...more });
  expect(await total({})).toEqual({ income: k(29), outflow: k(7), moved: k(5) });
  expect(await total({ categoryId: 'purchase' })).toEqual({ income: 0, outflow: k(7), moved: 0 });
  expect(await total({ search: 'zebra' })).toEqual({ income: 0, outflow: 0, moved: 0 });
});

test('a basket is deleted and brought back as one, for 30 days', async () => {
  const shop = await withBasket();
  const before = await shop.contents();
  const { actionId } = await shop.remove('basket');
  expect((await shop.home()).cash).toBe(k(100));
  expect(await shop.read(recentlyDeleted, '2026-04-30')).toMatchObject([
    { actionId, entry: { amount: k(29), lines: [{}, {}] } },
  ]);
  expect(await shop.read(recentlyDeleted, '2026-05-01')).toEqual([]);
  await shop.remove(await shop.record('expense', 1));
  await shop.act((writer) => undo(writer, actionId));
  expect(await shop.contents()).toEqual(before);
});

test.each([
  ['cafe', ['coffee']],
  ['MOULU café', ['coffee']],
  ['PINA', ['basket']],
  ['oeuf', ['basket']],
  ['aicha', ['basket']],
  ['*', ['odd']],
  ['[x] 50%', ['odd']],
  ['c?fe', []],
  ['oeuf pina', ['basket']],
  ['pina aicha', ['basket']],
  ['pina cafe', []],
  ['29', ['basket']],
  ['$29.00', ['basket']],
  ['9.67', []],
  ['pina 29', ['basket']],
  ['pina $19.33', ['basket']],
  ['pina 3', []],
  ['−$3.00', ['odd', 'coffee']],
  ['3 cafe', ['coffee']],
  ['sundries moulu', ['coffee']],
  ['sundries 3', ['odd', 'coffee']],
])('searching %s finds %j', async (search, ids) => {
  const shop = await withBasket();
  await shop.record('expense', 3, { id: 'coffee', note: 'Café moulu' });
  await shop.record('expense', 3, { id: 'odd', note: '50% * [x]' });
  const money = { kind: 'amount', digits: 2, decimalMark: '.', signs: ['$'] };
  const labels = { expense: 'Sundries' };
  expect((await shop.read(searchEntries, { search, money, labels }, null)).rows.map(({ id }) => id)).toEqual(
    ids,
  );
});

test('pages hold every entry once, newest day first', async () => {
  const shop = await newBook();
  await shop.account('bank', 'wallet');
  const days = fc.sample(fc.integer({ min: 10, max: 16 }), { seed: 7, numRuns: 130 });
  const drafts = days.map((day, place) => ({
    id: `e${place}`,
    kind: 'transfer',
    date: `2026-03-${day}`,
    amount: k(1),
    note: 'moved',
    ...(place % 3 ? { accountId: 'cash', toAccountId: 'bank' } : { accountId: 'bank', toAccountId: 'cash' }),
  }));
  await shop.act((writer) => writer.put('entries', drafts));
  const expected = [...drafts]
    .reverse()
    .sort((a, b) => Number(b.date.slice(8)) - Number(a.date.slice(8)))
    .map(({ id }) => id);
  for (const [query, filter] of [
    [entryPage, { range: MARCH }],
    [statementPage, { accountId: 'bank' }],
    [searchEntries, { search: 'move' }],
  ]) {
    const ids = [];
    let after = null;
    do {
      const page = await shop.read(query, filter, after);
      ids.push(...page.rows.map(({ id }) => id));
      after = page.next;
    } while (after);
    expect(ids).toEqual(expected);
  }
});
