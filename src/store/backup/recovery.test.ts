import initSqlJs from 'sql.js';
import { addDays, localDay } from '@/books/calendar/day';
import { newId } from '@/books/records/id';
import { settleReplacement } from '@/platform/files/databaseFiles';
import { snapshotFiles } from '@/platform/files/snapshotFiles';
import { disk, File, storage } from '@test/expoFileSystem';
import { databaseFiles, databases, fileOf, hooks, openDatabaseAsync } from '@test/expoSqlite';
import { backupOf, restore, sample } from '@test/files';
import { stored } from '@test/keyValueStore';
import { randomBook } from '@test/randomBook';
import { k, newBook, TestBook } from '@test/testBook';
import { moveBooksBack } from '../commands/moveStart';
import { isDamage, openBook } from '../database/book';
import { guardBook } from '../database/guard';
import { recentlyDeleted } from '../queries/deleted';
import { getProfile } from '../queries/lookups';
import { logChanges } from './changeLog';
import { makeCopy, thinCopies } from './copies';
import { listCopies } from './copyList';
import { eraseBook } from './erase';
import { checkIntegrity } from './integrity';
import { checkOffer, listOffers, putBackCopy, recover } from './recovery';
import { salvage } from './salvage';
import { dropSnapshots, takeSnapshot, tidySnapshots } from './snapshots';
import { checkAgainstLog } from './startUp';

jest.mock('expo-file-system', () => jest.requireActual('@test/expoFileSystem'));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@/platform/files/files', () => ({ forgetFiles: async () => undefined }));

beforeEach(() => {
  disk.clear();
  stored.clear();
  Object.assign(storage, { free: 4e9, duringMove: undefined });
  hooks.beforeStatement = undefined;
});
afterEach(() => jest.useRealTimers());

const nothing = () => undefined;
const filesIn = (folder: string) => [...disk.keys()].filter((uri) => uri.includes(`/${folder}/`));

/** Starts the app on a database file, or on none, and accepts what it offers. */
async function started(today: string, file?: Uint8Array) {
  const name = newId();
  if (file) databases.set(`${name}.db`, new (await initSqlJs()).Database(file));
  const shop = new TestBook(await openBook(name), today);
  let recovered = await checkAgainstLog(shop.book).catch((error) =>
    isDamage(error) ? 'damaged' : Promise.reject(error),
  );
  if (recovered === 'damaged') return started(today);
  if (!file) {
    const [offer] = await listOffers(shop.book);
    recovered = await recover(shop.book, await checkOffer(offer), nothing);
  }
  return { shop, missing: recovered?.missing ?? 0 };
}

async function copyAsTheAppDoes(book) {
  await makeCopy(book, 'auto');
  await takeSnapshot(book).then(tidySnapshots);
  await thinCopies();
}

/** A book that is logged after most actions and copied now and then, as the app does. */
async function keptBook(seed: number, steps: number) {
  const { shop, step, below } = await randomBook(seed);
  const earlier = [];
  shop.book.logged = 0;
  await copyAsTheAppDoes(shop.book);
  for (let done = 0; done < steps; done += 1) {
    await step();
    if (below(3) > 0) await logChanges(shop.book);
    if (below(15) === 0) await copyAsTheAppDoes(shop.book);
    if (below(10) === 0) earlier.push(fileOf(shop.book.name));
  }
  await logChanges(shop.book);
  return { shop, below, earlier };
}

function spoil(uri: string, below: (limit: number) => number) {
  const bytes = disk.get(uri)!;
  const at = below(Math.max(1, bytes.length));
  [
    () => disk.delete(uri),
    () => disk.set(uri, bytes.subarray(0, at)),
    () => bytes.fill(55, at, Math.min(bytes.length, at + 1 + below(40))),
  ][below(3)]();
}

test('a database that is lost or has fallen behind comes back whole, even if the newest copy or the snapshots are damaged too', async () => {
  for (let seed = 0; seed < 16; seed += 1) {
    disk.clear();
    stored.clear();
    const { shop, below, earlier } = await keptBook(seed, 45);
    const [newest, older] = await listCopies();
    if (older && seed % 4 > 1) spoil(`file:///document/copies/${newest.name}`, below);
    if (seed >= 8) for (const uri of filesIn('snapshots')) spoil(uri, below);
    const { shop: found, missing } = await started(
      shop.today,
      seed % 2 ? earlier[below(earlier.length || 1)] : undefined,
    );
    expect({ seed, missing, ...(await found.contents()) }).toEqual({
      seed,
      missing: 0,
      ...(await shop.contents()),
    });

    // It goes on being kept, and survives the same again.
    await found.record('expense', 1);
    await logChanges(found.book);
    expect(await (await started(shop.today)).shop.contents()).toEqual(await found.contents());
  }
});

test('a large action is logged in several lines, and comes back whole or not at all', async () => {
  const shop = await newBook();
  shop.book.logged = 0;
  await makeCopy(shop.book, 'auto');
  const id = await shop.record('sale', 1);
  await logChanges(shop.book);
  const before = await shop.contents();
  await shop.act(async (writer) => {
    const sale = await writer.get('entries', id);
    await writer.put(
      'entries',
      Array.from({ length: 1200 }, (_, place) => ({ ...sale, id: `many${place}`, seq: undefined })),
    );
  });
  await logChanges(shop.book);
  const [saved, kept] = [new Map(disk), new Map(stored)];
  expect(await (await started(shop.today)).shop.contents()).toEqual(await shop.contents());

  for (const [now, then] of [
    [disk, saved],
    [stored, kept],
  ]) {
    now.clear();
    for (const [key, value] of then) now.set(key, value);
  }
  const log = Buffer.from(disk.get(filesIn('changes')[0]));
  disk.set(filesIn('changes')[0], log.fill(55, log.indexOf('many700'), log.indexOf('many700') + 3));
  const { shop: found, missing } = await started(shop.today);
  expect({ missing, ...(await found.contents()) }).toEqual({ missing: 1, ...before });
});

test('with the log damaged as well, the books are whole or say that changes are missing', async () => {
  let accounted = 0;
  for (let seed = 100; seed < 116; seed += 1) {
    disk.clear();
    stored.clear();
    const { shop, below } = await keptBook(seed, 30);
    spoil(filesIn('changes').at(-1), below);
    const { shop: found, missing } = await started(shop.today);
    if (missing === 0) expect(await found.contents()).toEqual(await shop.contents());
    const { kept, rebuilt } = await found.keptAndRebuilt();
    expect(kept).toEqual(rebuilt);
    accounted += Number(missing > 0);
  }
  expect(accounted).toBeGreaterThan(5);
});

test('a database that holds old pages among new ones comes back whole', async () => {
  const { shop } = await keptBook(5, 10);
  const older = ['state', 'balances'];
  const before = await Promise.all(
    older.map((table) => shop.read((db) => db.rows(`select * from ${table}`))),
  );
  for (const amount of [1, 2]) await shop.record('expense', amount);
  await logChanges(shop.book);
  const mixed = new (await initSqlJs()).Database(fileOf(shop.book.name));
  for (const [place, table] of older.entries())
    for (const row of before[place])
      mixed.run(`replace into ${table} values (${row.map(() => '?').join()})`, row);

  const { shop: found } = await started(shop.today, mixed.export());
  expect([await found.contents(), await found.home()]).toEqual([await shop.contents(), await shop.home()]);
  await found.record('expense', 3);
});

test('actions that a kill kept out of the log go into it at the next start', async () => {
  const { shop } = await keptBook(1, 5);
  for (const amount of [1, 2, 3]) await shop.record('expense', amount);
  const { shop: reopened } = await started(shop.today, fileOf(shop.book.name));
  expect(await logChanges(reopened.book)).toBe(true);
  expect(await (await started(shop.today)).shop.contents()).toEqual(await shop.contents());
});

test('a database from before a restore gives way to the restored books', async () => {
  const { shop } = await keptBook(2, 5);
  const before = fileOf(shop.book.name);
  await restore(shop, sample('backup.json'));
  await makeCopy(shop.book, 'auto');
  await shop.act((writer) => writer.put('memos', [{ id: 'later', value: '' }]));
  await logChanges(shop.book);
  expect(await (await started(shop.today, before)).shop.contents()).toEqual(await shop.contents());
});

test('a copy that does not read back is dropped, and no older one with it', async () => {
  const { shop } = await keptBook(3, 0);
  for (let made = 0; made < 9; made += 1)
    await shop.record('expense', 1).then(() => makeCopy(shop.book, 'auto'));
  const [newest, ...older] = await listCopies();
  const bytes = disk.get(`file:///document/copies/${newest.name}`)!;
  bytes[bytes.length - 6] ^= 1;
  await expect(thinCopies()).rejects.toThrow('cutShort');
  expect(await listCopies()).toEqual(older);
});

test('erasing leaves no copy, snapshot, log or offer', async () => {
  const { shop } = await keptBook(4, 10);
  await eraseBook(shop.book);
  await logChanges(shop.book);
  expect([[...disk.keys()], await listOffers(shop.book)]).toEqual([[], []]);
});

test('a clock that jumps a year ahead and back discards no copy and no deletion, and its date does not stick', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const shop = await newBook({ today: '2026-03-01' });
  async function workOn(day: string) {
    jest.setSystemTime(new Date(`${(shop.today = day)}T12:00:00`));
    await shop.record('sale', 1);
    await makeCopy(shop.book, 'auto').then(() => thinCopies());
  }
  await shop.remove(await shop.record('expense', 5));
  const days = [
    '2026-03-02',
    '2026-03-03',
    '2026-03-04',
    '2026-03-05',
    '2027-03-06',
    '2026-03-06',
    '2026-03-07',
  ];
  for (const day of days) await workOn(day);
  expect((await listCopies()).map(({ time }) => localDay(new Date(time))).reverse()).toEqual(days);
  expect(await shop.read(recentlyDeleted, shop.today)).toHaveLength(1);
  for (let day = 1; day <= 31; day += 1) await workOn(addDays('2026-03-07', day));
  expect(await shop.read((db) => db.rows('select id from actions where kept is not null'))).toEqual([]);
});

test('books that were set up with the clock ahead move back whole', async () => {
  const shop = await newBook({ startDate: '2027-03-01', today: '2027-03-01' });
  await shop.dayTotal(30);
  shop.today = '2027-03-03';
  await shop.dayTotal(20);
  shop.today = '2026-03-10';
  await shop.act(moveBooksBack);
  expect([(await shop.read(getProfile)).startDate, await shop.home()]).toMatchObject([
    '2026-03-08',
    { lastDay: '2026-03-10', month: { income: k(50) } },
  ]);
});

test('all that can be read of a database with a ruined page is saved', async () => {
  const shop = await newBook();
  const lines = (id) => [{ id, amount: k(1) }];
  const sales = Array.from({ length: 600 }, (_, place) => ({
    id: `s${place}`,
    kind: 'sale',
    date: shop.today,
    categoryId: 'sale',
    accountId: 'cash',
    note: `note ${place}.`,
    lines: lines(`s${place}`),
  }));
  await shop.act((writer) => writer.put('entries', sales));
  const file = Buffer.from(fileOf(shop.book.name));
  const page = Math.floor(file.indexOf('note 300.{') / 4096) * 4096;
  databases.set('ruined.db', new (await initSqlJs()).Database(file.fill(7, page, page + 4096)));
  const ruined = new TestBook(await openBook('ruined'), shop.today);
  await expect(backupOf(ruined)).rejects.toThrow('malformed');
  await expect(checkIntegrity(ruined.book).catch(isDamage)).resolves.toBe(true);

  const copy = await newBook();
  await restore(copy, await backupOf(new TestBook(await salvage(ruined.book, nothing), shop.today)));
  const saved = (await copy.home()).month.income / 1000;
  expect([saved > 580, saved < 600]).toEqual([true, true]);
});

describe('snapshots', () => {
  const snapshotFor = ({ base, revision }) =>
    filesIn('snapshots').find((uri) => uri.includes(`_${base}_${revision}_`));
  const stateOf = (shop) =>
    shop.read((db) =>
      db.rows(`select revision, base, turnover, lastDay, daysUsed, (select count(*) from actions),
        (select count(*) from undoParts), (select * from pragma_foreign_keys) from state`),
    );
  const check = (copy) => checkOffer({ ...copy, withChanges: false });
  const besideOf = ({ book }) => [...databases.keys()].filter((name) => name.startsWith(`${book.name}.db.`));

  /** A book that has gone on since its newest copy, and what it held then. */
  async function movedOn(seed = 7) {
    const { shop } = await keptBook(seed, 25);
    await shop.remove(await shop.record('expense', 2));
    await copyAsTheAppDoes(shop.book);
    const [[copy], then] = [await listCopies(), await shop.contents()];
    await shop.record('expense', 3);
    return { shop, copy, then };
  }

  test('one leaves every record, every total and the state as its compressed copy does', async () => {
    for (let seed = 200; seed < 206; seed += 1) {
      disk.clear();
      const { shop, copy, then } = await movedOn(seed);
      databases.set('twin.db', new (await initSqlJs()).Database(fileOf(shop.book.name)));
      const twin = new TestBook(await openBook('twin'), shop.today);
      const told = jest.fn();
      shop.book.subscribe(told);

      const checked = await check(copy);
      expect(checked).toMatchObject({
        business: (await shop.read(getProfile)).name,
        items: then.items.length,
      });
      hooks.beforeStatement = (source) => expect(source).not.toMatch(/insert/i);
      await putBackCopy(shop.book, checked, nothing);
      hooks.beforeStatement = undefined;
      await putBackCopy(twin.book, await check(copy), nothing);
      expect([await shop.contents(), await twin.contents()]).toEqual([then, then]);
      expect(await stateOf(shop)).toEqual(await stateOf(twin));
      expect([told.mock.calls.length, besideOf(shop)]).toEqual([1, []]);
      await twin.book.close();

      // What is saved afterwards goes into the file that the next start opens.
      await shop.record('expense', 4);
      const now = await shop.contents();
      await shop.book.close();
      expect(await new TestBook(await openBook(shop.book.name), shop.today).contents()).toEqual(now);
    }
  });

  const HARMS = {
    'has one garbled letter': (uri) => (disk.get(uri)[disk.get(uri).lastIndexOf('"amount":') + 2] ^= 1),
    'is cut short': (uri) => disk.set(uri, disk.get(uri).subarray(0, -4096)),
    'is empty': (uri) => disk.set(uri, Buffer.alloc(0)),
    'is missing': (uri) => disk.delete(uri),
    'is of another format': (uri) => new File(uri).rename(new File(uri).name.replace(/^\d+/, '1')),
  };
  test.each(Object.keys(HARMS))('one that %s is passed over for its copy', async (harm) => {
    const { shop, copy, then } = await movedOn();
    HARMS[harm](snapshotFor(copy));
    const checked = await check(copy);
    expect(checked).toHaveProperty('file');
    await putBackCopy(shop.book, checked, nothing);
    expect(await shop.contents()).toEqual(then);
  });

  const MISHAPS = {
    'the phone has cleared its caches': () => dropSnapshots(),
    'it cannot be given its state': () => {
      hooks.beforeStatement = (source) => {
        if (/^update "state"/.test(source)) throw new Error('database or disk is full');
      };
    },
    'it cannot take its place': () => {
      storage.duringMove = (to) => {
        if (to.endsWith('.next')) throw new Error('Unable to move');
      };
    },
    'a reload has left a connection to the book': ({ book }) => openDatabaseAsync(`${book.name}.db`),
  };
  test.each(Object.keys(MISHAPS))('if %s after the check, the copy is put back', async (mishap) => {
    const { shop, copy, then } = await movedOn();
    const [checked, file] = [await check(copy), databases.get(`${shop.book.name}.db`)];
    expect(checked).toHaveProperty('snapshot');
    await MISHAPS[mishap](shop);
    await putBackCopy(shop.book, checked, nothing);
    expect([await shop.contents(), besideOf(shop)]).toEqual([then, []]);
    expect(databases.get(`${shop.book.name}.db`)).toBe(file);
  });

  test.each([
    ['.db.staged', 'old'],
    ['.db.next', 'old'],
    ['.db', 'restored'],
  ])('a kill while it is being moved to %s leaves the %s books', async (ending, outcome) => {
    const { shop, copy, then } = await movedOn();
    const [checked, old, { name }] = [await check(copy), await shop.contents(), shop.book];
    let left;
    storage.duringMove = (to) => {
      if (to.endsWith(name + ending))
        left = [...databases.keys()]
          .filter((key) => key.startsWith(name))
          .map((key) => [key, databaseFiles.get(key)]);
    };
    await putBackCopy(shop.book, checked, nothing);
    storage.duringMove = undefined;
    await shop.book.close();
    databases.delete(`${name}.db`);
    for (const [key, bytes] of left) databaseFiles.set(key, bytes);

    await settleReplacement(`${name}.db`);
    const found = await new TestBook(await openBook(name), shop.today).contents();
    expect([found, besideOf(shop)]).toEqual([outcome === 'old' ? old : then, []]);
  });

  test('if its last move fails, the book takes no more actions, and the next start finishes it', async () => {
    const { shop, copy, then } = await movedOn();
    const checked = await check(copy);
    storage.duringMove = (to) => {
      if (to.endsWith('.db')) throw new Error('Unable to move');
    };
    await expect(putBackCopy(shop.book, checked, nothing)).rejects.toThrow('closed');
    await expect(shop.book.failed).resolves.toBeInstanceOf(Error);
    await expect(shop.record('expense', 1)).rejects.toThrow();
    storage.duringMove = undefined;
    await settleReplacement(`${shop.book.name}.db`);
    expect(await new TestBook(await openBook(shop.book.name), shop.today).contents()).toEqual(then);
  });

  test('a lent till refuses one as it refuses any restore', async () => {
    const { shop, copy } = await movedOn();
    const before = await shop.contents();
    guardBook(shop.book, { answers: {}, check: () => Promise.reject(new Error('Lent')) });
    await expect(putBackCopy(shop.book, await check(copy), nothing)).rejects.toThrow('Lent');
    expect(await shop.contents()).toEqual(before);
  });

  test.each(['sound', 'damaged'])(
    'books that were put back get a %s copy again only if it is sound, and survive on the one they get',
    async (kind) => {
      const { shop, copy } = await movedOn();
      const uriOf = ({ name }) => `file:///document/copies/${name}`;
      if (kind === 'damaged') disk.get(uriOf(copy)).fill(55, 300, 340);
      const checked = await check(copy);
      await makeCopy(shop.book, 'restore');
      await takeSnapshot(shop.book);
      await putBackCopy(shop.book, checked, nothing);
      let read = false;
      hooks.beforeStatement = (source) => (read ||= source.includes('group_concat'));
      await makeCopy(shop.book, 'auto');
      const [made, before] = await listCopies();
      const same = disk.get(uriOf(made)).equals(disk.get(uriOf(copy)));
      expect([read, same]).toEqual([kind === 'damaged', kind === 'sound']);
      expect(await check(before)).toHaveProperty('snapshot');

      await shop.record('expense', 5);
      await logChanges(shop.book);
      await dropSnapshots();
      expect(await (await started(shop.today)).shop.contents()).toEqual(await shop.contents());
    },
  );

  test('a sale just after a restore is in the next copy', async () => {
    const { shop, copy } = await movedOn();
    await putBackCopy(shop.book, await check(copy), nothing);
    await shop.record('expense', 5);
    await makeCopy(shop.book, 'auto');
    expect(await (await started(shop.today)).shop.contents()).toEqual(await shop.contents());
  });

  test('one brings the books back though the only copy is damaged, and they are then copied afresh', async () => {
    const shop = await newBook();
    await shop.record('expense', 1);
    await copyAsTheAppDoes(shop.book);
    disk.get(filesIn('copies')[0]).fill(55, 300, 340);
    const { shop: found } = await started(shop.today);
    expect(await makeCopy(found.book, 'auto')).toBe(true);
    expect(filesIn('snapshots')).toEqual([]);
    expect(await (await started(shop.today)).shop.contents()).toEqual(await shop.contents());
  });

  test('none is kept of a book that is damaged, or that a sale has overtaken', async () => {
    const shop = await newBook();
    await makeCopy(shop.book, 'auto');
    const { take } = snapshotFiles;
    jest.spyOn(snapshotFiles, 'take').mockImplementationOnce(async (...values) => {
      await shop.record('expense', 1);
      await take(...values);
    });
    await takeSnapshot(shop.book).then(tidySnapshots);
    expect(filesIn('snapshots')).toEqual([]);

    await makeCopy(shop.book, 'auto');
    const [[page]] = await shop.read((db) =>
      db.rows("select rootpage from sqlite_schema where type = 'index' and tbl_name = 'postings'"),
    );
    databaseFiles.set(
      'unsound.db',
      Buffer.from(fileOf(shop.book.name)).fill(7, (page - 1) * 4096, page * 4096),
    );
    await takeSnapshot(await openBook('unsound')).then(tidySnapshots);
    expect(filesIn('snapshots')).toEqual([]);
    await takeSnapshot(shop.book);
    expect(filesIn('snapshots')).toHaveLength(1);
  });

  test('only the newest two copies have one, and they give way when the storage runs short', async () => {
    const shop = await newBook();
    for (const amount of [1, 2, 3])
      await shop.record('expense', amount).then(() => copyAsTheAppDoes(shop.book));
    expect((await listCopies()).map((copy) => !!snapshotFor(copy))).toEqual([true, true, false]);
    storage.free = 499e6;
    await shop.record('expense', 4).then(() => copyAsTheAppDoes(shop.book));
    expect([filesIn('snapshots'), (await listCopies())[0].entries]).toEqual([[], 4]);
  });

  test('a copy that is being read back holds up no other, and erasing meanwhile leaves nothing', async () => {
    const { shop } = await movedOn();
    await makeCopy(shop.book, 'auto');
    let resume;
    const held = new Promise((resolve) => (resume = resolve));
    const thinning = thinCopies({ pause: () => held });
    await shop.record('expense', 1);
    expect(await makeCopy(shop.book, 'auto')).toBe(true);
    await Promise.all([takeSnapshot(shop.book), eraseBook(shop.book)]);
    resume();
    await thinning;
    expect([...disk.keys()]).toEqual([]);
  });
});
