import fc from 'fast-check';
import { ValidationError } from '@/books/errors';
import { MAX_EXACT } from '@/books/numbers/money';
import { copiesAmong, copiesToKeep, copyName } from '@/books/safety/copies';
import { inspectBackup, MAX_BACKUP_BYTES } from '@/files/backup/inspect';
import { gunzipped, gzipped } from '@/files/streams';
import { backupOf, gathered, restore, sample, sourceOf } from '@test/files';
import { livedIn } from '@test/randomBook';
import { k, newBook } from '@test/testBook';
import { BookChanged } from '../database/paging';
import { earningsOver } from '../queries/earnings';
import { itemHistory } from '../queries/inventory';
import { backupText } from './export';

const text = sample('backup.json').toString();
const changed = (change) => {
  const file = JSON.parse(text);
  change(file);
  return file;
};
const SAMPLE_HOME = {
  cash: k(112.5),
  owedToMe: k(20),
  lowStock: 1,
  month: { income: k(35), outflow: k(2.5), profit: k(32.5) },
};

test.each([
  ['as it is', text],
  ['with a byte-order mark and CRLF', `\ufeff${text.replaceAll('\n', '\r\n')}`],
  ['in UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['with its keys in reverse', Object.fromEntries(Object.entries(JSON.parse(text)).reverse())],
])('the sample backup %s gives its figures', async (_, content) => {
  const shop = await newBook();
  expect((await restore(shop, content, 7)).plain.adjusted).toBe(0);
  expect(await shop.home()).toMatchObject(SAMPLE_HOME);
});

test('any book comes back identical, and with only the keys of the specification its totals and stock do', async () => {
  const { transactions, items, movements, ...shapes } = JSON.parse(text);
  for (let seed = 0; seed < 15; seed += 1) {
    const [shop, copy] = [await livedIn(seed), await newBook()];
    const backup = await backupOf(shop);
    await restore(copy, await gathered(gunzipped(gzipped([backup]))));
    expect(await copy.contents()).toEqual(await shop.contents());

    const file = JSON.parse(backup.toString());
    expect(Object.keys(file.transactions[0])).toEqual(expect.arrayContaining(Object.keys(transactions[0])));
    expect(Object.keys(file.items[0])).toEqual(expect.arrayContaining(Object.keys(items[0])));
    expect(Object.keys(file.movements[0])).toEqual(Object.keys(movements[0]));
    await restore(
      copy,
      Object.fromEntries(
        [...Object.keys(shapes), 'transactions', 'items', 'movements'].map((key) => [key, file[key]]),
      ),
    );
    copy.today = shop.today;
    expect([(await copy.home()).month, (await copy.shelf('bread')).quantity]).toEqual([
      (await shop.home()).month,
      (await shop.shelf('bread')).quantity,
    ]);
  }
});

test('an amount of any size and a note of any characters are written exactly', async () => {
  const shop = await newBook({ currency: 'TND', openingCash: 0 });
  const amounts = fc
    .integer({ min: 1, max: 15 })
    .chain((digits) => fc.integer({ min: 1, max: 10 ** digits - 1 }));
  const notes = fc.string({ unit: fc.constantFrom(...'}{"\'\\,\né🍞') }).map((note) => note.trim());
  await fc.assert(
    fc.asyncProperty(amounts, notes, async (amount, note) => {
      await shop.record('sale', amount / 1000, { id: 'one', note });
      const { transactions } = JSON.parse((await backupOf(shop)).toString());
      expect(transactions).toMatchObject([{ amount: amount / 1000, note, payment: 'cash', quantity: null }]);
    }),
    { seed: 2026, numRuns: 200, examples: [[MAX_EXACT, '}']] },
  );
});

test.each([
  ['before', 3],
  ['after', 4],
])('an adjustment that only clamped an oversale, %s it, is a shortfall and no gain', async (_, place) => {
  const shop = await newBook();
  const file = changed(({ transactions, movements, items }) => {
    [transactions[1].quantity, movements[3].delta, items[0].quantity] = [9, -9, 0];
    movements.splice(place, 0, {
      id: 'clamp',
      itemId: 'i_soap',
      date: '2026-03-05',
      delta: 2,
      reason: 'adjustment',
      transactionId: null,
    });
  });
  expect((await restore(shop, file)).plain.adjusted).toBe(0);
  expect((await shop.read(itemHistory, { itemId: 'i_soap' }, null)).rows.map(({ kind }) => kind)).toEqual([
    'sale',
    'shortfall',
    'sale',
    'opening',
  ]);
  expect(await shop.read(earningsOver, { from: '2026-03-01', to: '2026-03-31' })).toMatchObject({
    stockLost: 0,
    estimate: true,
  });
});

test('an item ends at the quantity in the file', async () => {
  const shop = await newBook();
  expect(
    (
      await restore(
        shop,
        changed(({ items }) => (items[0].quantity = 8)),
      )
    ).plain.adjusted,
  ).toBe(1);
  expect((await shop.shelf('i_soap')).quantity).toBe(8);
});

test.each([
  ['notABackup', 'Dear diary'],
  ['notABackup', ''],
  ['notABackup', { version: '1' }],
  ['cutShort', text.slice(0, text.length / 2)],
  ['cutShort', text.replace('},\n    {', '}\n    {')],
  ['tooDeep', `{"a":${'['.repeat(100000)}`],
  ['newer', changed((file) => Object.assign(file, { version: 2, transactions: [7] }))],
  ['missing', changed((file) => delete file.items)],
  ['sameId', changed(({ transactions }) => (transactions[1].id = 't_01'))],
  ['noSuch', changed(({ transactions }) => (transactions[0].itemId = 'nothing'))],
  ['noSuch', changed(({ transactions }) => (transactions[0].categoryId = 'c_goods'))],
  ['badValue', changed(({ transactions }) => (transactions[0].amount = -15))],
  ['badValue', changed(({ transactions }) => (transactions[0].date = '2026-02-30'))],
  ['badValue', changed(({ items }) => (items[1].usefulLifeMonths = 0))],
])('a bad file is refused as %s', async (cause, content) => {
  await expect(inspectBackup(sourceOf(content))).rejects.toMatchObject({ code: `file.${cause}` });
});

test('a file past the size limit is refused unread', async () => {
  await expect(inspectBackup({ name: '', size: MAX_BACKUP_BYTES + 1, chunks: null })).rejects.toThrow(
    'tooBig',
  );
});

test('a damaged backup is either whole or refused, and a refusal changes nothing', async () => {
  const [shop, ours] = [await newBook(), (await backupOf(await livedIn(3, 25))).toString()];
  const damage = fc.tuple(
    fc.constantFrom(text, ours),
    fc.nat(),
    fc.nat(30),
    fc.constantFrom('', '"', '}', ']', ',', '-', '9', 'null', 'e99', '\\'),
  );
  await fc.assert(
    fc.asyncProperty(damage, async ([whole, any, length, put]) => {
      const before = await shop.contents();
      const at = any % whole.length;
      const refusal = await restore(shop, whole.slice(0, at) + put + whole.slice(at + length)).then(
        () => null,
        (error) => error,
      );
      if (refusal)
        expect([refusal instanceof ValidationError || refusal, await shop.contents()]).toEqual([
          true,
          before,
        ]);
    }),
    { seed: 2026, numRuns: 400 },
  );
});

test('a sale made during a backup does not wait for it, and the backup is given up rather than torn', async () => {
  const shop = await newBook();
  const parts = backupText(shop.book);
  await parts.next();
  await shop.record('sale', 1);
  await expect(gathered(parts)).rejects.toBeInstanceOf(BookChanged);
});

test('copies thin to a few of today, one a day and one a month, within their share of storage', () => {
  const now = new Date(2026, 2, 31, 20).getTime();
  const files = Array.from({ length: 4000 }, (_, place) => ({
    size: 1000,
    name: copyName({
      time: now - place * 3 * 3600_000,
      reason: place === 50 ? 'restore' : 'auto',
      revision: 1,
      entries: 2,
      cash: -5,
      currency: 'XOF',
    }),
  }));
  const kept = copiesToKeep(copiesAmong([...files, { name: 'unfinished', size: 9 }]), '2026-03-31', 1e9);
  expect(kept).toHaveLength(4 + 14 + 1 + 13);
  expect([200_000, 0].map((storage) => copiesToKeep(kept, '2026-03-31', storage).length)).toEqual([4, 2]);
});
