import { sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import { ValidationError } from '@/books/errors';
import { hooks } from '@test/expoSqlite';
import { restore, sample } from '@test/files';
import { imported } from '@test/sheets';
import { k, newBook } from '@test/testBook';
import { recordTransaction } from '../commands/transactions';

async function stocked() {
  const shop = await newBook();
  await shop.item('flour', { quantity: 10, unitCost: 1 });
  await shop.item('bread');
  await shop.account('awa', 'customer', 9);
  await shop.record('sale', 5, { id: 'sale', item: 'flour', quantity: 1, note: 'first' });
  return shop;
}

const NOTE = 'n'.repeat(200);

const lines = [
  { id: 'a', itemId: 'flour', quantity: k(1), amount: k(2) },
  { id: 'b', amount: k(2) },
];

/** The round is in each id, so that an action can be done again and again. */
const ACTIONS = {
  save: (shop, round) =>
    shop.record('purchase', 3, { id: `new${round}`, item: 'flour', quantity: 1, note: NOTE }),
  edit: (shop, round) =>
    shop.record('sale', 6 + round, { id: 'sale', item: 'flour', quantity: 2, note: NOTE }),
  delete: (shop) => shop.remove('sale'),
  basket: (shop) =>
    shop.act((writer) =>
      recordTransaction(writer, {
        id: 'a',
        kind: 'sale',
        date: shop.today,
        categoryId: 'sale',
        accountId: 'cash',
        lines,
        discount: k(1),
      }),
    ),
  batch: (shop) => shop.event('batch', 'bread', 4, { inputs: [{ itemId: 'flour', quantity: k(2) }] }),
  import: (shop) => imported(shop, sample('clean.csv')),
  restore: (shop) => restore(shop, sample('backup.json')),
  erase: (shop) => shop.act((writer) => writer.replaceAll()),
  writeOff: (shop, round) => shop.transfer('awa', 'writtenOff', 1, { id: `off${round}`, note: NOTE }),
  dayTotal: (shop) => shop.dayTotal(5000),
  restoreFormat1: (shop) => restore(shop, readFileSync('test/format1/faults.backup.json')),
};

afterEach(() => (hooks.beforeStatement = undefined));

test.each(Object.keys(ACTIONS))(
  '%s: failing the Nth statement, for every N, leaves exactly the old book',
  async (name) => {
    const shop = await stocked();
    const before = await shop.contents();
    let failures = 0;
    for (let done = false; !done;) {
      let left = failures;
      hooks.beforeStatement = (source) => {
        if (source !== 'ROLLBACK' && (left -= 1) === -1) throw new Error('disk I/O error');
      };
      const error = await ACTIONS[name](shop, 0).then(
        () => null,
        (failure) => failure,
      );
      hooks.beforeStatement = undefined;
      done = error === null;
      if (done) break;
      failures += 1;
      // What is no ValidationError is shown as "Could not save".
      expect([
        error instanceof ValidationError,
        `${error.message} ${error.cause}`.includes('disk I/O'),
        await shop.contents(),
      ]).toEqual([false, true, before]);
    }
    expect(failures).toBeGreaterThan(3);
    expect(await shop.contents()).not.toEqual(before);
  },
);

test.each(Object.keys(ACTIONS))(
  '%s: a really full database leaves the old book or the new one',
  async (name) => {
    const shop = await stocked();
    await shop.read((db) => db.run(sql`pragma max_page_count = 1`));
    const filling = async () => {
      for (let round = 0; round < 1000; round += 1)
        await shop.record('expense', 1, { note: `${round}${NOTE}`.slice(0, 200) });
    };
    await expect(filling().catch((error) => Promise.reject(error.cause ?? error))).rejects.toThrow('full');
    const before = await shop.contents();
    const error = await ACTIONS[name](shop, 1).then(
      () => null,
      (failure) => failure,
    );
    const after = await shop.contents();
    await shop.read((db) => db.run(sql`pragma max_page_count = 99999`));
    const { kept, rebuilt } = await shop.keptAndRebuilt();
    expect(kept).toEqual(rebuilt);
    if (error)
      expect([`${error.message} ${error.cause}`, after]).toEqual([expect.stringContaining('full'), before]);
    else expect(after).not.toEqual(before);
  },
);
