import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import initSqlJs from 'sql.js';
import { newId } from '@/books/records/id';
import { FORMAT } from '@/books/records/currentFormat';
import { TABLE_NAMES } from '@/books/records/tables';
import { databases, hooks } from '@test/expoSqlite';
import { allFigures } from '@test/figures';
import { backupOf, restore } from '@test/files';
import { brokenStatements } from '@test/ledgerChecks';
import { imported } from '@test/sheets';
import { k, newBook, TestBook } from '@test/testBook';
import { undo } from '../commands/undo';
import { openBook } from '../database/book';
import { MIGRATIONS } from '../database/migrations/migrate';
import { copyRows, replaceSchema } from '../database/migrations/replaceSchema';
import { recentlyDeleted } from '../queries/deleted';
import { getEntry } from '../queries/entries';
import { listCategories } from '../queries/lookups';
import { moneyAccounts } from '../queries/wallets';

jest.mock('react-native', () => ({}));

// The files in test/format1 were written by the release itself.

const fixture = (name: string) => readFileSync(`test/format1/${name}`);
const expected = (name: string) => JSON.parse(String(fixture(`${name}.figures.json`)));

/** Puts a fixture's database where a book of the name that it gives would be. */
async function installed(name: string) {
  const book = newId();
  databases.set(`${book}.db`, new (await initSqlJs()).Database(gunzipSync(fixture(`${name}.db.gz`))));
  return book;
}

const WAYS = {
  database: async (name: string) => new TestBook(await openBook(await installed(name)), expected(name).today),
  async backup(name: string) {
    const shop = await newBook({ today: expected(name).today });
    await restore(shop, fixture(`${name}.backup.json`));
    return shop;
  },
};

const figuresOf = (shop: TestBook) => shop.read(allFigures, shop.today);

/**
 * The shop has plain sales and one purchase with no item, whose goods format 1 never charged. For each month: what the
 * estimate now adds to Earned, and the shortfall that the purchase paid for and is no longer brought in.
 */
const ESTIMATES = {
  figures: { '2026-01': [-36.89, 0], '2026-02': [19.64, -1.99], '2026-03': [-103.2, 0] },
  broughtBack: { '2026-01': [-36.9, 0], '2026-02': [19.64, -1.99], '2026-03': [-119.93, 0] },
};

/** Format 1's figures, with those two and the sums that hold them changed, and every other as it was. */
function shopFigures(which: keyof typeof ESTIMATES = 'figures') {
  const figures = expected('shop')[which];
  let [earned, broughtIn] = [0, 0];
  for (const [name, changes] of Object.entries(ESTIMATES[which])) {
    const [month, [estimated, brought]] = [figures.months[name], changes.map(k)];
    [earned, broughtIn] = [earned + estimated, broughtIn + brought];
    Object.assign(month, {
      estimated,
      earned: month.earned + estimated,
      thingsBroughtIn: month.thingsBroughtIn + brought,
    });
    Object.assign(month.worth, {
      estimatedStock: earned + broughtIn,
      worth: month.worth.worth + earned + broughtIn,
      earned: month.worth.earned + earned,
      broughtIn: month.worth.broughtIn + broughtIn,
    });
  }
  return figures;
}

afterEach(() => (hooks.beforeStatement = undefined));

describe.each(Object.keys(WAYS))('a format 1 %s', (way) => {
  test('keeps every figure but the estimate, holds together, and comes back whole from a new backup', async () => {
    const [shop, copy] = [await WAYS[way]('shop'), await newBook()];
    expect(await figuresOf(shop)).toEqual(shopFigures());
    expect(await brokenStatements(shop)).toEqual([]);
    await restore(copy, await backupOf(shop));
    expect(await copy.contents()).toEqual(await shop.contents());
  });

  test('keeps each basket, payment and total as one entry', async () => {
    const shop = await WAYS[way]('shop');
    const ids = ['c1', 'instalment', 'table-sold', 'total1', 'total3', 'after-total', 'r2'];
    expect(await Promise.all(ids.map((id) => shop.read(getEntry, id)))).toMatchObject([
      {
        id: 'c1',
        lines: [{ id: 'c1' }, { id: 'c2' }],
        payments: [{ walletId: 'mobile', amount: k(4) }],
      },
      { id: 'instalment', amount: k(100), cost: { amount: k(12) } },
      { id: 'table-sold', kind: 'dispose', sale: { amount: k(35) } },
      { id: 'total1', kind: 'dayTotal', amount: k(120) },
      { id: 'total3', kind: 'dayTotal', amount: k(260) },
      { id: 'after-total', outsideTotals: ['total1'] },
      { id: 'r2', originalId: 'c1', lineId: 'c2', accountId: null },
    ]);
    const ended = async () =>
      (await shop.read(moneyAccounts))
        .filter((account) => account.ended || (account.archived && account.kind === 'savings'))
        .map(({ id }) => id);
    expect(await ended()).toEqual(['even', 'lost', 'won']);
    await shop.remove('even-out');
    expect(await ended()).toEqual(['lost', 'won']);
  });

  test('loses the figures that were wrong', async () => {
    const shop = await WAYS[way]('faults');
    expect(expected('faults').figures.balances).toMatchObject({
      deleted: k(-30),
      refunded: k(-15),
      tooMuch: k(-270),
      first: k(-5),
      second: k(20),
      group: k(4),
    });
    expect((await figuresOf(shop)).balances).toEqual({ cash: k(102), second: k(15), writtenOff: k(30) });
    await shop.refund('d', 1);
    expect(
      (await shop.read(listCategories))
        .filter(({ type }) => type === 'otherOutflow')
        .map(({ label }) => label),
    ).toEqual(['otherOutflow', 'Money back']);
  });
});

test('all of Recently deleted can still be taken back', async () => {
  const shop = await WAYS.database('shop');
  const deleted = await shop.read(recentlyDeleted, shop.today);
  expect(deleted).toHaveLength(expected('shop').deleted);
  for (const { actionId } of deleted)
    await shop.act((writer) => undo(writer, actionId), { answers: { allowShortfall: true } });
  expect(await figuresOf(shop)).toEqual(shopFigures('broughtBack'));
});

test('the spreadsheet of a format 1 book gives its months again', async () => {
  const shop = await newBook({ today: '2026-03-20' });
  await imported(shop, fixture('shop.csv'));
  const flows = ({ months }) => Object.values<any>(months).map(({ income, outflow }) => [income, outflow]);
  expect(flows(await figuresOf(shop))).toEqual(flows(expected('shop').figures));
});

test('the copy that is made before migrating is a format 1 backup of the whole book', async () => {
  const copy = await newBook({ today: '2026-03-20' });
  await openBook(await installed('shop'), {
    beforeMigration: async (book) =>
      void (await restore(copy, await backupOf(new TestBook(book, copy.today)))),
  });
  expect(await figuresOf(copy)).toEqual(shopFigures());
});

const dump = (name: string) => {
  const database = databases.get(`${name}.db`);
  const [{ values: schema }] = database.exec('select type, name, sql from sqlite_schema order by name');
  const rows = schema
    .filter(([type]) => type === 'table')
    .map(([, table]) => database.exec(`select * from "${table}"`));
  return { format: database.exec('pragma user_version')[0].values[0][0], schema, rows };
};

test('a migrated database has the tables of a new one, and shows its progress', async () => {
  const [name, progress] = [await installed('shop'), []];
  await openBook(name, { onProgress: (done) => progress.push(done) });
  const fresh = dump((await newBook()).book.name);
  expect(dump(name)).toMatchObject({ format: FORMAT, schema: fresh.schema });
  expect(progress).toEqual([...progress].sort());
  expect(progress.length).toBeGreaterThan(1);
});

test('a migration that fails at any statement, or runs out of space, leaves the old book', async () => {
  const name = await installed('faults');
  const before = dump(name);
  databases.get(`${name}.db`).exec('pragma max_page_count = 1');
  await expect(openBook(name).catch((error) => Promise.reject(error.cause ?? error))).rejects.toThrow('full');
  databases.get(`${name}.db`).exec('pragma max_page_count = 99999');
  let failures = 0;
  for (; dump(name).format === 1; failures += 1) {
    expect(dump(name)).toEqual(before);
    let left = failures;
    hooks.beforeStatement = (source) => {
      if (source !== 'ROLLBACK' && (left -= 1) === -1) throw new Error('disk I/O error');
    };
    await openBook(name).catch((error) => expect(`${error.message} ${error.cause}`).toContain('disk I/O'));
  }
  expect(failures).toBeGreaterThan(100);
});

test('a later migration can replace a table that others refer to, and its database is then left untouched', async () => {
  const name = await installed('shop');
  const statements = JSON.parse(readFileSync('src/store/database/migrations/format2.generated.json', 'utf8'));
  const wider = statements.map((statement) =>
    statement.replace('CREATE TABLE `accounts` (', '$& `nickname` text,'),
  );
  const toFormat3 = (db) =>
    replaceSchema(db, wider, async () => {
      for (const table of [...TABLE_NAMES, 'state']) await copyRows(db, table);
    });
  const shop = new TestBook(await openBook(name, { migrations: [...MIGRATIONS, toFormat3] }), '2026-03-20');
  expect(await figuresOf(shop)).toEqual(shopFigures());
  const upgraded = dump(name);
  expect(JSON.stringify(upgraded.schema)).toContain('nickname');
  await expect(openBook(name)).rejects.toThrow('newerDatabase');
  expect(dump(name)).toEqual(upgraded);
});
