import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { ValidationError } from '@/books/errors';
import { MAX_EXACT } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import { inspectBackup, MAX_BACKUP_BYTES } from '@/files/backup/inspect';
import { gunzipped, gzipped } from '@/files/streams';
import { backupOf, gathered, restore, sample, sourceOf } from '@test/files';
import { livedIn } from '@test/randomBook';
import { k, newBook, preset } from '@test/testBook';
import { changePlan } from '../commands/plan';
import { buyStartupCost } from '../commands/startupCosts';
import { BookChanged } from '../database/paging';
import { earningsOver } from '../queries/earnings';
import { itemHistory } from '../queries/inventory';
import { getEntry } from '../queries/entries';
import { getItem } from '../queries/lookups';
import { backupText } from './export';
import { PAGE } from './pages';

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
    const packed = await gathered(backupText(shop.book, undefined, { forRestoring: true }));
    for (const content of [await gathered(gunzipped(gzipped([packed]))), backup]) {
      await copy.act((writer) => writer.replaceAll());
      await restore(copy, content);
      expect(await copy.contents()).toEqual(await shop.contents());
    }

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

test("a copy's transactions are lists of values, in an order that later versions must go on reading", async () => {
  const [shop, copy] = [await newBook(), await newBook()];
  await shop.item('soap', { quantity: 9 });
  await shop.record('sale', 15, { id: 'sold', item: 'soap', quantity: 3, note: 'as [ever], {so}' });
  await shop.record('expense', 2.5, { id: 'paid' });
  await shop.act(async (writer) => {
    const [sold, paid] = [await writer.get('entries', 'sold'), await writer.get('entries', 'paid')];
    const createdAt = '2026-01-01T08:00:00.000Z';
    writer.undoing = true;
    await writer.remove('entries', ['sold', 'paid']);
    await writer.put('entries', [
      {
        ...sold,
        lines: [{ ...sold.lines[0], unitPrice: k(5) }],
        coversSameDay: false,
        createdAt,
        updatedAt: createdAt,
      },
      { ...paid, coversSameDay: true, createdAt, updatedAt: '2026-01-02T09:00:00.000Z' },
    ]);
  });
  const packed = await gathered(backupText(shop.book, undefined, { forRestoring: true }));
  expect(JSON.parse(packed.toString()).transactions.map((values) => JSON.stringify(values))).toEqual([
    `["sale","sale","cash",false,2,"${shop.today}","soap",5,3,15,2,"sold","as [ever], {so}","2026-01-01T08:00:00.000Z",null]`,
    `["expense","expense","cash",true,2,"${shop.today}",null,null,null,2.5,3,"paid","","2026-01-01T08:00:00.000Z","2026-01-02T09:00:00.000Z"]`,
  ]);
  for (const content of [packed, await backupOf(shop)]) {
    await restore(copy, content, 7);
    expect(await copy.contents()).toEqual(await shop.contents());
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

test('a book with any text, in every field that takes text, comes back from its backup', async () => {
  const unit = fc.constantFrom(
    'a',
    ' ',
    '🍞',
    '\ud83c',
    '\udf5e',
    '\ufffd',
    '\0',
    '\uffff',
    '\u2028',
    '\n',
    '"',
    '\\',
    'é',
  );
  const texts = fc
    .tuple(fc.constantFrom(0, 28, 38, 58, 198), fc.string({ unit, maxLength: 4 }))
    .map(([length, end]) => 'x'.repeat(length) + end);
  const [shop, copy] = [await newBook(), await newBook()];
  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      const id = newId();
      const equipment = { usefulLifeMonths: 12, category: preset('purchase', 'equipment') };
      const commands = [
        (writer) => writer.update('profiles', 'profile', { name: text }),
        (writer) => writer.put('accounts', [{ id, kind: 'customer', name: text }]),
        (writer) => writer.put('categories', [{ id, type: 'sale', label: text, order: 1 }]),
        (writer) => writer.put('items', [{ id: 'item', kind: 'stock', name: text, unit: text.slice(0, 30) }]),
        (writer) => writer.put('memos', [{ id: text.slice(-100), value: text }]),
        (writer) =>
          writer.put('entries', [
            {
              id: 'moved',
              kind: 'transfer',
              date: shop.today,
              accountId: 'cash',
              toAccountId: 'owner',
              amount: 1,
              note: text,
            },
          ]),
        (writer) =>
          changePlan(writer, { product: text, numbers: { products: [{ name: text.slice(0, 60) }] } }),
        (writer) =>
          buyStartupCost(
            writer,
            { id, label: text, amount: k(5) },
            { id: `${id}-bought`, walletId: 'cash', equipment },
          ),
      ];
      for (const command of commands)
        await shop.act(command).catch((error) => expect(error).toBeInstanceOf(ValidationError));
      await restore(copy, await backupOf(shop));
      expect(await copy.contents()).toEqual(await shop.contents());
    }),
    { seed: 2026, numRuns: 40, examples: [[`${'x'.repeat(59)}🍞`]] },
  );
});

test('a format 1 backup restores though a name in it was cut inside an emoji', async () => {
  const file = JSON.parse(String(readFileSync('test/format1/shop.backup.json')));
  file.items[0].name = `${'x'.repeat(59)}\ufffd\ufffd\ufffd`;
  const shop = await newBook();
  await restore(shop, file);
  expect((await shop.read(getItem, file.items[0].id)).name).toBe(`${'x'.repeat(59)}\ufffd`);
});

test('a sale of one line keeps each of its fields, whichever is the only one given', async () => {
  const [shop, copy] = [await newBook(), await newBook()];
  await shop.account('mobile', 'wallet');
  await shop.act((writer) => writer.put('tags', [{ id: 'stall', kind: 'activity', name: 'Stall' }]));
  const given = {
    note: 'Early',
    tag: { tagId: 'stall', kind: 'activity' },
    discount: k(1),
    payments: [{ walletId: 'mobile', amount: k(1) }],
    dueDate: shop.today,
    received: k(20),
    outsideTotals: ['total'],
    coversSameDay: true,
  };
  const plain = await shop.read(getEntry, await shop.record('sale', 5));
  const always = 'id kind date categoryId lines accountId seq digits createdAt updatedAt'.split(' ');
  expect(Object.keys(plain).sort()).toEqual([...always, ...Object.keys(given)].sort());
  for (const [id, value] of Object.entries(given))
    await shop.act((writer) =>
      writer.put('entries', [{ ...plain, id, seq: undefined, lines: [{ id, amount: k(5) }], [id]: value }]),
    );
  await restore(copy, await backupOf(shop));
  expect(await copy.contents()).toEqual(await shop.contents());
});

test('over many pages each entry is written once, and each movement in order with its own line', async () => {
  const [shop, copy] = [await newBook(), await newBook()];
  const itemIds = ['soap', '🍞'.repeat(50)];
  for (const id of itemIds) await shop.item(id, { name: id.slice(0, 4), quantity: 2000 });
  const sales = Array.from({ length: PAGE + 10 }, (_, place) => ({
    id: `s${place}`,
    kind: 'sale',
    date: shop.today,
    categoryId: 'sale',
    accountId: 'cash',
    lines: (place % 3 === 0 ? itemIds : ['soap']).map((itemId, line) => ({
      id: place % 3 === 0 ? `s${place}.${line}` : `s${place}`,
      itemId,
      quantity: k(1.5),
      amount: k(2),
    })),
  }));
  await shop.act((writer) => writer.put('entries', sales));
  const file = JSON.parse(String(await backupOf(shop)));
  const lines = sales.flatMap((sale) => sale.lines);
  expect(file.transactions.map(({ id }) => id)).toEqual(lines.map(({ id }) => id));
  for (const id of itemIds)
    expect(file.movements.filter(({ itemId }) => itemId === id)).toMatchObject([
      { delta: 2000, reason: 'adjustment', transactionId: null },
      ...lines
        .filter(({ itemId }) => itemId === id)
        .map((line) => ({ delta: -1.5, reason: 'sale', transactionId: line.id })),
    ]);
  await restore(copy, file, 65536);
  expect(await copy.contents()).toEqual(await shop.contents());
  const basic = Object.keys(JSON.parse(text)).map((key) => [key, file[key]]);
  expect((await restore(copy, Object.fromEntries(basic), 65536)).plain.adjusted).toBe(0);
});

test('the transactions of our own backup are checked as whole entries', async () => {
  const shop = await newBook();
  await shop.record('sale', 5);
  const file = JSON.parse(String(await backupOf(shop)));
  file.transactions[0].accountId = 'nobody';
  await expect(inspectBackup(sourceOf(file))).rejects.toMatchObject({ code: 'file.noSuch' });
});
