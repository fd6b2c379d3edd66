import { dayToClose, isCountedNextDay } from '@/books/postings/dayClosing';
import { closingRows, walletsOnDay } from '@/features/wallets/closingRows';
import { describeEntry } from '@/i18n/describeEntry';
import { Translator } from '@/i18n/translator';
import { backupOf, restore } from '@test/files';
import { deliver, deposit, order } from '@test/promises';
import { k, newBook, type TestBook } from '@test/testBook';
import { undo } from '../commands/undo';
import { daySummary, missedDays, usualClosing } from '../queries/dayClosing';
import { entryPage } from '../queries/entryList';

jest.mock('react-native', () => ({}));

const [TODAY, YESTERDAY] = ['2026-03-31', '2026-03-30'];
let shop: TestBook;

beforeEach(async () => {
  shop = await newBook();
  await shop.account('wave', 'wallet');
  await shop.account('awa', 'customer', 500);
});

afterEach(async () => {
  const { kept, rebuilt } = await shop.keptAndRebuilt();
  expect(kept).toEqual(rebuilt);
});

async function day(date = TODAY) {
  const { sales, income, outflow, takenHome } = await shop.read(daySummary, date);
  return { sales: sales / 1000, other: (income - sales) / 1000, out: outflow / 1000, home: takenHome / 1000 };
}
const sales = async (date = TODAY) => (await day(date)).sales;
const balances = async () => [await shop.balance('cash'), await shop.balance('wave')];
const question = (action) =>
  action.then(
    () => null,
    (error) => error.topic,
  );

describe('takings', () => {
  test('of each wallet add up, saved together or one after the other', async () => {
    await shop.close({ cash: { takings: 2000 } });
    await shop.close({ wave: { takings: 2500 } });
    expect([await sales(), await balances()]).toEqual([4500, [2100, 2500]]);
    await shop.close({ cash: { takings: 1000 }, wave: { takings: 1500 } });
    expect([await sales(), await balances()]).toEqual([2500, [1100, 1500]]);
  });

  test('take off a deposit on the day it is paid, and not again at the delivery', async () => {
    await order(shop, 60);
    await deposit(shop, 20, { date: YESTERDAY });
    await shop.close({ cash: { takings: 100 } }, YESTERDAY);
    await deliver(shop, 40);
    await shop.close({ cash: { takings: 100 } });
    expect([await sales(YESTERDAY), await sales(), await balances()]).toEqual([80, 120, [300, 0]]);
  });

  test('take off the sales, part payments and debts that came into that wallet, and nothing else', async () => {
    await shop.record('sale', 300, { payments: [{ walletId: 'wave', amount: k(100) }] });
    const onCredit = { account: 'awa', payments: [{ walletId: 'cash', amount: k(50) }] };
    await shop.record('sale', 400, onCredit);
    await shop.transfer('awa', 'cash', 150);
    await shop.transfer('owner', 'cash', 1000);
    await shop.transfer('wave', 'cash', 60);
    await shop.record('otherIncome', 70);
    await shop.record('expense', 80);
    await shop.record('sale', 90, { date: YESTERDAY });
    await shop.close({ cash: { takings: 1000 } });
    expect(await sales()).toBe(300 + 400 + (1000 - 200 - 50 - 150));
  });

  test('stay what was typed when what is in them is corrected, moved or deleted', async () => {
    const [id, debt] = [await shop.record('sale', 20), await shop.transfer('awa', 'cash', 10)];
    await shop.close({ cash: { takings: 100 } });
    await shop.record('sale', 30, { id });
    expect([await sales(), await balances()]).toEqual([90, [200, 0]]);
    await shop.remove(debt);
    expect([await sales(), await balances()]).toEqual([100, [200, 0]]);
    await shop.record('sale', 30, { id, account: 'wave' });
    expect([await sales(), await balances()]).toEqual([130, [200, 30]]);
    await shop.record('sale', 120, { id });
    expect([await sales(), await balances()]).toEqual([120, [220, 0]]);
  });

  test.each([
    [true, 300, 260],
    [false, 350, 350],
  ])('ask once about a later sale or debt payment: %s', async (inDayTotal, afterSale, afterDebt) => {
    await shop.close({ cash: { takings: 300 } });
    expect(await question(shop.record('sale', 50))).toEqual({ kind: 'inDayTotal', total: k(300) });
    const id = await shop.record('sale', 40, { inDayTotal });
    await shop.record('sale', 50, { id });
    expect(await sales()).toBe(afterSale);
    await shop.transfer('awa', 'cash', 40, { inDayTotal });
    expect(await sales()).toBe(afterDebt);
  });

  test('ask nothing about what cannot be in them, nor after a day that agreed', async () => {
    await shop.record('sale', 5, { account: 'wave' });
    await shop.close({ cash: { takings: 300 }, wave: { takings: 5 } });
    await shop.record('expense', 10);
    await shop.record('sale', 20, { account: 'awa' });
    await shop.record('sale', 30, { account: 'wave' });
    expect([await sales(), await balances()]).toEqual([355, [390, 35]]);
  });

  test.each(['takings', 'count'])(
    'that went into another wallet are not sold twice, by %s',
    async (basis) => {
      await shop.record('sale', 1500);
      const float = basis === 'count' ? 100 : 0;
      await shop.close({
        wave: { [basis]: 700, surplus: 'sales' },
        cash: { [basis]: 1000 + float, shortfall: 'moved', movedTo: 'wave' },
      });
      expect([await day(), await balances()]).toEqual([
        { sales: 1700, other: 0, out: 0, home: 0 },
        [1100, 700],
      ]);
    },
  );
});

describe('a count', () => {
  test.each([
    [{ count: 130, surplus: 'sales' }, { sales: 30 }, 'Counted: $130.00'],
    [{ count: 130, surplus: 'putIn' }, { home: -30 }, 'Counted: $130.00'],
    [{ count: 130, surplus: 'unknown' }, { other: 30 }, 'Counted: $130.00'],
    [{ count: 0, shortfall: 'tookHome' }, { home: 100 }, 'Counted: $0.00'],
    [{ count: 70, shortfall: 'expense' }, { out: 30 }, 'Counted: $70.00'],
    [{ count: 70, shortfall: 'unknown' }, { out: 30 }, 'Counted: $70.00'],
    [{ count: 100 }, {}, ''],
  ])('of %j posts %j', async (cash, posted, detail) => {
    await shop.close({ cash });
    expect(await day()).toEqual({ sales: 0, other: 0, out: 0, home: 0, ...posted });
    expect(await shop.balance('cash')).toBe(cash.count);
    const { rows } = await shop.read(entryPage, {}, null);
    expect(rows.map((row) => describeEntry(new Translator('en', 'US', 'USD'), row).detail)).toEqual([detail]);
  });

  test('keeps the wallet at what was counted, whatever is corrected before it', async () => {
    await shop.close({ cash: { count: 60, shortfall: 'unknown' } }, YESTERDAY);
    await shop.close({ cash: { count: 560, surplus: 'sales' } });
    const id = await shop.record('expense', 40, { date: '2026-03-02' });
    expect([(await day(YESTERDAY)).out, await sales(), await balances()]).toEqual([0, 500, [560, 0]]);
    await shop.record('expense', 50, { id, date: '2026-03-02' });
    expect((await day(YESTERDAY)).other).toBe(10);
    await shop.act((writer) => writer.update('accounts', 'cash', { opening: k(200) }));
    expect([(await day(YESTERDAY)).out, await sales(), await balances()]).toEqual([90, 500, [560, 0]]);
  });

  test('gives up what the takings of missed days explain', async () => {
    await shop.close({ cash: { takings: 50 } }, '2026-03-27');
    await shop.close({ cash: { count: 3150, surplus: 'sales' } });
    expect(await shop.read(missedDays, TODAY)).toEqual(['2026-03-28', '2026-03-29', YESTERDAY]);
    await shop.close({ cash: { takings: 900 } }, '2026-03-29');
    await shop.close({ cash: { takings: 1100 } }, YESTERDAY);
    expect([await sales(), await balances()]).toEqual([1000, [3150, 0]]);
    expect(await shop.read(missedDays, TODAY)).toEqual(['2026-03-28']);
  });

  test('takes in an expense that is remembered afterwards, and Undo puts both back', async () => {
    await shop.close({ cash: { count: 70, shortfall: 'unknown' } });
    const before = await shop.contents();
    await shop.record('expense', 20, { inDayTotal: true });
    expect([(await day()).out, await balances()]).toEqual([30, [70, 0]]);
    await shop.act(async (writer) =>
      undo(writer, (await writer.db.rows('select revision from state'))[0][0]),
    );
    expect(await shop.contents()).toEqual(before);
  });

  test("at 00:05 belongs to the day that ended, and leaves the new day's sales alone", async () => {
    shop.today = '2026-04-01';
    const date = dayToClose(shop.today, 0, '2026-01-01');
    await shop.record('sale', 5);
    await shop.close(
      { cash: { count: 75, shortfall: 'unknown', nextDay: isCountedNextDay(date, shop.today, 0) } },
      date,
    );
    await shop.record('sale', 10);
    expect([(await day(TODAY)).out, (await shop.home()).month.profit, await balances()]).toEqual([
      30,
      k(15),
      [85, 0],
    ]);
    expect([dayToClose(shop.today, 6, '2026-01-01'), dayToClose(shop.today, 0, shop.today)]).toEqual([
      shop.today,
      shop.today,
    ]);
  });
});

test('the form shows the differences that are then saved, and shows them again when reopened', async () => {
  await shop.record('sale', 1500);
  const shown = async (typed) =>
    closingRows(await shop.read(walletsOnDay, { date: TODAY, nextDay: false }), typed).map(
      ({ expected, difference, shortfall, id }) => [
        expected / 1000,
        difference / 1000,
        shortfall,
        id !== undefined,
      ],
    );
  const moved = { shortfall: 'moved', movedTo: 'wave' };
  expect(await shown({ cash: { amount: k(1000), ...moved }, wave: { amount: k(700) } })).toEqual([
    [1500, -500, 'moved', false],
    [500, 200, null, false],
  ]);
  await shop.close({ cash: { takings: 1000, ...moved }, wave: { takings: 700 } });
  await shop.record('sale', 30, { account: 'wave', inDayTotal: false });
  expect(await shown({})).toEqual([
    [1500, -500, 'moved', true],
    [500, 200, null, true],
  ]);
  expect((await shown({ wave: { amount: k(730) } }))[1]).toEqual([530, 200, null, false]);
});

test("takings take in a format 1 book's total of that day, and all of it survives a backup", async () => {
  await shop.dayTotal(300);
  await shop.close({ cash: { takings: 400 }, wave: { count: 0 } });
  await shop.record('sale', 25, { inDayTotal: true });
  expect(await sales()).toBe(400);
  const before = await shop.contents();
  await restore(shop, await backupOf(shop));
  expect(await shop.contents()).toEqual(before);
});

test('a day with nothing typed, or with no number, is refused beside its wallet', async () => {
  await expect(shop.close({ cash: {} })).rejects.toThrow('nothingToClose (cash)');
  await expect(shop.close({ wave: { takings: NaN } })).rejects.toThrow('notANumber (wave)');
});

test('a closing can move to another day, but not onto one that is closed', async () => {
  await shop.close({ cash: { takings: 10 } });
  await shop.close({ cash: { takings: 20, id: 'late' } }, YESTERDAY);
  await expect(shop.close({ cash: { takings: 20, id: 'late' } })).rejects.toThrow('closedAlready (date)');
  await shop.close({ cash: { takings: 20, id: 'late' } }, '2026-03-29');
  expect([await sales('2026-03-29'), await sales(YESTERDAY), await sales()]).toEqual([20, 0, 10]);
});

test('takings with a zero too many are noticed', async () => {
  for (const date of [21, 22, 23, 24, 25]) await shop.close({ cash: { takings: 50 } }, `2026-03-${date}`);
  const usual = (basis, amount) => shop.read(usualClosing, { accountId: 'cash', basis, amount: k(amount) });
  expect([await usual('takings', 500), await usual('takings', 80), await usual('count', 500)]).toEqual([
    k(50),
    null,
    null,
  ]);
});
