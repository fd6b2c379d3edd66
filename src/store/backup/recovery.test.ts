import initSqlJs from 'sql.js';
import { addDays, localDay } from '@/books/calendar/day';
import { newId } from '@/books/records/id';
import { disk } from '@test/expoFileSystem';
import { databases, fileOf } from '@test/expoSqlite';
import { backupOf, restore, sample } from '@test/files';
import { stored } from '@test/keyValueStore';
import { randomBook } from '@test/randomBook';
import { k, newBook, TestBook } from '@test/testBook';
import { moveBooksBack } from '../commands/moveStart';
import { isDamage, openBook } from '../database/book';
import { recentlyDeleted } from '../queries/deleted';
import { getProfile } from '../queries/lookups';
import { logChanges } from './changeLog';
import { makeCopy, thinCopies } from './copies';
import { listCopies } from './copyList';
import { eraseBook } from './erase';
import { checkIntegrity } from './integrity';
import { checkOffer, listOffers, recover } from './recovery';
import { salvage } from './salvage';
import { checkAgainstLog } from './startUp';

jest.mock('expo-file-system', () => jest.requireActual('@test/expoFileSystem'));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@/platform/files/files', () => ({ forgetFiles: async () => undefined }));

beforeEach(() => {
  disk.clear();
  stored.clear();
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

/** A book that is logged after most actions and copied now and then, as the app does. */
async function keptBook(seed: number, steps: number) {
  const { shop, step, below } = await randomBook(seed);
  const earlier = [];
  shop.book.logged = 0;
  await makeCopy(shop.book, 'auto');
  for (let done = 0; done < steps; done += 1) {
    await step();
    if (below(3) > 0) await logChanges(shop.book);
    if (below(15) === 0) await makeCopy(shop.book, 'auto').then(() => thinCopies());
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

test('a database that is lost or has fallen behind comes back whole, even if the newest copy is damaged too', async () => {
  for (let seed = 0; seed < 16; seed += 1) {
    disk.clear();
    stored.clear();
    const { shop, below, earlier } = await keptBook(seed, 45);
    const [newest, older] = await listCopies();
    if (older && seed % 4 > 1) spoil(`file:///document/copies/${newest.name}`, below);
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

test('erasing leaves no copy, log or offer', async () => {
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
  await expect(backupOf(ruined).catch((error) => Promise.reject(error.cause))).rejects.toThrow('malformed');
  await expect(checkIntegrity(ruined.book).catch(isDamage)).resolves.toBe(true);

  const copy = await newBook();
  await restore(copy, await backupOf(new TestBook(await salvage(ruined.book, nothing), shop.today)));
  const saved = (await copy.home()).month.income / 1000;
  expect([saved > 580, saved < 600]).toEqual([true, true]);
});
