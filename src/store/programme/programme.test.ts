import { readFileSync } from 'node:fs';
import { monthRange } from '@/books/calendar/day';
import { newId } from '@/books/records/id';
import { withSummaries } from '@/books/programme/business';
import { starterFile } from '@/files/programme/starterFile';
import { summaryFile } from '@/files/programme/summaryFile';
import { vault } from '@/platform/files/vault';
import { disk } from '@test/expoFileSystem';
import { backupOf, restore, sample, sourceOf } from '@test/files';
import { livedIn } from '@test/randomBook';
import { manySummaries } from '@test/summaries';
import { k, newBook, TestBook } from '@test/testBook';
import { eraseBook } from '../backup/erase';
import { setUpFromStarter } from '../commands/setUp';
import { openBook } from '../database/book';
import { qualifiedEarnings } from '../queries/earnings';
import { bookSummary } from './bookSummary';
import { loadOverview, saveOverview } from './overview';
import { starterOf } from './starter';

jest.mock('expo-file-system', () => jest.requireActual('@test/expoFileSystem'));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@/platform/files/files', () => ({ forgetFiles: async () => undefined }));

const summaryText = async (shop) => summaryFile.write(await shop.read(bookSummary, shop.today));
const summaryOf = async (shop) => JSON.parse(await summaryText(shop));
const starterText = async (shop) => starterFile.write(await shop.read(starterOf));

async function startedFrom(text: string, name = 'Second', cash = 0) {
  const [starter, shop] = [
    await starterFile.read(sourceOf(text)),
    new TestBook(await openBook(newId()), '2026-04-02'),
  ];
  await shop.act((writer) => setUpFromStarter(writer, starter, name, k(cash)));
  return shop;
}

/** Whatever is private has "secret" in it. */
async function secretiveShop() {
  const shop = await newBook();
  await shop.account('secret customer', 'customer');
  await shop.account('secret supplier', 'supplier', -7);
  await shop.account('mobile', 'wallet', 4321);
  await shop.item('flour', { quantity: 10, unitCost: 2 });
  await shop.item('yeast', { archived: true });
  await shop.item('secret old item', { archived: true });
  await shop.item('secret oven', { kind: 'asset', purchaseDate: '2026-01-01' });
  const inputs = ['flour', 'yeast'].map((itemId) => ({ itemId, quantity: k(1) }));
  await shop.item('bread', { salePrice: k(1.5), icon: 'croissant', recipe: { makes: k(10), inputs } });
  await shop.record('purchase', 40, { item: 'flour', quantity: 10, date: '2026-02-03' });
  await shop.record('sale', 50, {
    item: 'flour',
    quantity: 5,
    date: '2026-02-03',
    account: 'secret customer',
  });
  await shop.record('otherIncome', 8, { date: '2026-02-20', note: 'secret note' });
  await shop.transfer('cash', 'owner', 12, { date: '2026-02-21' });
  await shop.transfer('secret customer', 'cash', 20, { date: '2026-03-02' });
  return shop;
}

describe('a summary', () => {
  test('holds each month’s totals as they stood at its end, and nothing private', async () => {
    const shop = await secretiveShop();
    await shop.act(async (writer) => {
      await writer.put('plans', [{ id: 'plan', product: 'secret idea' }]);
      const month = { month: '2026-02', expectedIncome: k(70), expectedCosts: k(30) };
      await writer.put('forecasts', [{ id: 'f', planId: 'plan', ...month }]);
    });
    const text = await summaryText(shop);
    expect(text).not.toMatch(/secret|flour|mobile/);
    const [january, february, march] = JSON.parse(text).months;
    expect(february).toEqual({
      month: '2026-02',
      sales: 50,
      otherIncome: 8,
      costs: 40,
      earned: 43,
      known: 'items',
      takenHome: 12,
      owedToMe: 50,
      iOwe: 7,
      loans: 0,
      overdue: 0,
      overdueInstalments: 0,
      plannedIncome: 70,
      plannedCosts: 30,
      daysRecorded: 3,
      lastRecorded: '2026-02-21',
    });
    expect(january).toMatchObject({ month: '2026-01', owedToMe: 0, daysRecorded: 0, plannedIncome: null });
    expect(march).toMatchObject({ sales: 0, owedToMe: 30, daysRecorded: 1 });
  });

  test('counts the instalments that were overdue in each month, and not one that is due today', async () => {
    const shop = await newBook({ today: '2026-05-15' });
    const terms = {
      amount: k(600),
      months: 6,
      rate: k(1),
      method: 'flat',
      firstPayment: '2026-02-15',
      digits: 2,
    };
    await shop.act((writer) => writer.put('accounts', [{ id: 'bank', kind: 'loan', name: 'Bank', terms }]));
    await shop.transfer('bank', 'cash', 600, { date: '2026-01-15' });
    await shop.transfer('cash', 'bank', 200, { date: '2026-04-10', cost: 12 });
    const { months } = await summaryOf(shop);
    expect(months.map((month) => [month.loans, month.overdueInstalments, month.overdue])).toEqual([
      [600, 0, 0],
      [600, 1, 106],
      [600, 2, 212],
      [400, 1, 106],
      [400, 1, 106],
    ]);
  });

  test('holds the last twelve months only, and says where Earned is an estimate', async () => {
    const shop = await newBook({ startDate: '2024-06-10' });
    await shop.record('purchase', 60);
    await shop.record('sale', 50);
    const { months } = await summaryOf(shop);
    expect([months.length, months[0].month, months[11].known]).toEqual([12, '2025-04', 'margin']);
  });

  test.each([1, 2, 3])('agrees with Home and the reports in random book %i', async (seed) => {
    const shop = await livedIn(seed);
    const { months } = await summaryFile.read(sourceOf(await summaryText(shop)));
    const { owedToMe, iOwe, loans, month } = await shop.home();
    const last = months.pop();
    expect(last).toMatchObject({ owedToMe, iOwe, loans, costs: month.outflow });
    expect(last.sales + last.otherIncome).toBe(month.income);
    expect(months.length).toBeGreaterThan(0);
    for (const each of months) {
      const { earned, takenByOwner } = await shop.read(qualifiedEarnings, monthRange(each.month));
      expect(each).toMatchObject({ earned, takenHome: takenByOwner });
    }
  });

  test.each([
    ['a plain backup', sample('backup.json')],
    ['a format 1 backup', readFileSync('test/format1/shop.backup.json')],
  ])('keeps the id of %s through restores, and a starter file does not', async (_, backup) => {
    const [first, again, later] = [await newBook(), await newBook(), await newBook()];
    await restore(first, backup);
    await restore(again, backup);
    await first.act((writer) => writer.update('profiles', writer.profile.id, { name: 'Renamed' }));
    await restore(later, await backupOf(first));
    const starter = await starterText(first);
    const books = [first, again, later, await startedFrom(starter), await startedFrom(starter)];
    const ids = [];
    for (const book of books) ids.push((await summaryOf(book)).bookId);
    expect(ids.map((id) => ids.indexOf(id))).toEqual([0, 0, 0, 3, 4]);
  });
});

describe('a starter file', () => {
  test('sets up the same book with no records', async () => {
    const text = await starterText(await secretiveShop());
    expect(text).not.toMatch(/secret|Corner Shop|4321|2026/);
    const shop = await startedFrom(text, 'Second', 25);
    expect(await starterText(shop)).toBe(text);
    expect(JSON.parse(text).items).toMatchObject([
      { name: 'bread', salePrice: 1.5, icon: 'croissant', recipe: { makes: 10, inputs: { length: 2 } } },
      { name: 'flour', unitCost: 3 },
      { name: 'yeast', archived: true },
    ]);
    expect(await shop.home()).toMatchObject({ cash: k(25), owedToMe: 0, iOwe: 0, hasEntries: false });
    expect([await shop.balance('mobile'), await shop.shelf('flour')]).toEqual([0, { quantity: 0, value: 0 }]);
  });

  test.each([
    ['file.sameId', (file) => file.items.push(file.items[0])],
    ['file.sameId', (file) => (file.wallets[1].id = 'owner')],
    ['file.noSuch', (file) => file.items.pop()],
    ['impossibleInFile', (file) => (file.items[1].kind = 'asset')],
    ['newerFile', (file) => (file.version = 2)],
  ])('is refused for %s', async (code, spoil) => {
    const file = JSON.parse(await starterText(await secretiveShop()));
    spoil(file);
    await expect(starterFile.read(sourceOf(file))).rejects.toMatchObject({ code });
  });
});

describe('the stored overview', () => {
  const overviewOf = async (count: number) => {
    const files = manySummaries(count, '2026-03-31').map((file) => ({ ...file, name: `"]}, ${file.name}` }));
    return withSummaries(
      [],
      await Promise.all(files.map((file) => summaryFile.read(sourceOf(file)))),
      '2026-03-31',
    );
  };
  beforeEach(() => disk.clear());

  test('comes back whole, is in no backup, and goes with Erase', async () => {
    const [shop, businesses] = [await newBook(), await overviewOf(250)];
    await saveOverview(businesses.slice(0, 1));
    await saveOverview(businesses);
    expect([await loadOverview(), disk.size]).toEqual([businesses, 1]);
    expect(String(await backupOf(shop))).not.toContain('Boutique');
    await eraseBook(shop.book);
    expect([await loadOverview(), disk.size]).toEqual([[], 0]);
  });

  test('stays as it was when a write fails or is cut off', async () => {
    const businesses = await overviewOf(2);
    await saveOverview(businesses);
    await expect(saveOverview([{ ...businesses[0], name: 1n }])).rejects.toThrow();
    await vault.overview.write('9', []);
    expect(await loadOverview()).toEqual(businesses);
    await saveOverview(businesses.slice(1));
    expect(await loadOverview()).toEqual(businesses.slice(1));
  });
});
