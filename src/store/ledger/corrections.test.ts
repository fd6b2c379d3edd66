import { buildReport } from '@/features/reports/builders';
import { loadTransfer } from '@/features/wallets/loadTransfer';
import { describeEntry } from '@/i18n/describeEntry';
import { Translator } from '@/i18n/translator';
import { earnedIn, MARCH } from '@test/earnings';
import { k, newBook, type TestBook } from '@test/testBook';
import { saveAccount } from '../commands/accounts';
import { saveCategory } from '../commands/categories';
import { addItem, askIfItemNameTaken } from '../commands/items';
import { recordTransfer } from '../commands/transfers';
import { getEntry } from '../queries/entries';
import { getDayTotal } from '../queries/dayTotals';
import { entryPage } from '../queries/entryList';
import { partsDeletedWith } from '../queries/listedParts';
import { getAccount } from '../queries/lookups';
import { accountOn, statementPage } from '../queries/statements';

jest.mock('react-native', () => ({}));

const translator = new Translator('en', 'US', 'USD');
let shop: TestBook;

beforeEach(async () => {
  shop = await newBook({ today: '2026-03-20' });
  await shop.account('bank', 'wallet');
  await shop.account('group', 'savings');
  await shop.account('loan', 'loan');
});

const question = (action: Promise<unknown>) =>
  action.then(
    () => null,
    (error) => error.topic ?? Promise.reject(error),
  );
const sales = async () => (await shop.home()).month.income / 1000;
const rows = async () =>
  (await shop.read(entryPage, {}, null)).rows.map((row) => [
    row.amount / 1000,
    describeEntry(translator, row).detail,
  ]);

describe('a savings group', () => {
  const group = () => shop.read(getAccount, 'group');

  test('that pays out less than went in shows the payout and the loss', async () => {
    await shop.transfer('cash', 'group', 80);
    await shop.transfer('group', 'cash', 50, { closing: true });
    expect((await rows())[0]).toEqual([50, 'group · Lost in the group: $30.00']);
    expect([await shop.balance('cash'), await earnedIn(shop), await group()]).toMatchObject([
      70,
      { earned: -30 },
      { balance: 0, ended: true },
    ]);
  });

  test('has its gain follow the payments, and is open again without its closing payout', async () => {
    const id = await shop.transfer('cash', 'group', 60, { date: '2026-03-01' });
    const payout = await shop.transfer('group', 'cash', 66, { closing: true });
    await shop.transfer('cash', 'group', 50, { id, date: '2026-03-01' });
    await shop.transfer('cash', 'group', 10, { date: '2026-03-08' });
    expect([await sales(), await group()]).toMatchObject([6, { balance: 0, ended: true }]);
    await shop.transfer('cash', 'group', 5);
    expect([await sales(), await group()]).toMatchObject([6, { balance: k(5), ended: false }]);
    await shop.remove(payout);
    expect([await sales(), await group()]).toMatchObject([
      0,
      { balance: k(65), ended: false, archived: false },
    ]);
  });

  test('that is archived keeps its money when a payout gets a note', async () => {
    await shop.transfer('cash', 'group', 200);
    const entryId = await shop.transfer('group', 'cash', 20);
    await shop.act((writer) => writer.update('accounts', 'group', { archived: true }));
    const { closing } = (await shop.read(loadTransfer, { entryId }, shop.today)).values;
    await shop.transfer('group', 'cash', 20, { id: entryId, note: 'school', closing });
    expect(await shop.balance('group')).toBe(180);
  });
});

describe("a day's total", () => {
  test.each([
    [true, 300],
    [false, 350],
  ])('asks once whether a new sale is in it: %s gives %d', async (inDayTotal, total) => {
    const entryId = await shop.dayTotal(300);
    expect(await question(shop.record('sale', 50))).toEqual({ kind: 'inDayTotal', total: k(300) });
    const id = await shop.record('sale', 40, { inDayTotal });
    await shop.record('sale', 50, { id });
    expect(await sales()).toBe(total);
    expect((await shop.read(getDayTotal, entryId)).amount).toBe(k(300));
  });

  test('stays what was typed when a sale in it is corrected, deleted or moved', async () => {
    const id = await shop.record('sale', 20);
    await shop.dayTotal(100);
    await shop.record('sale', 30, { id });
    expect([await sales(), await rows()]).toEqual([
      100,
      [
        [70, '$100.00 in all'],
        [30, ''],
      ],
    ]);
    await shop.record('sale', 30, { id, date: '2026-03-19' });
    expect(await sales()).toBe(130);
    expect(await question(shop.record('sale', 30, { id }))).toMatchObject({ kind: 'inDayTotal' });
    await shop.remove(id);
    expect(await sales()).toBe(100);
  });

  test('adds nothing once its sales pass it, and a later total takes in all before it', async () => {
    const id = await shop.record('sale', 20);
    await shop.dayTotal(100);
    await shop.record('sale', 120, { id });
    await shop.record('sale', 5);
    expect(await sales()).toBe(125);
    await expect(shop.dayTotal(110)).rejects.toThrow('belowRecorded');
    await shop.dayTotal(200);
    expect(await sales()).toBe(200);
  });
});

describe('a loan', () => {
  beforeEach(() => shop.transfer('loan', 'cash', 400));

  test('takes interest alone, and shows a payment with its interest', async () => {
    await shop.transfer('cash', 'loan', 0, { cost: 10 });
    await shop.transfer('cash', 'loan', 100, { cost: 10 });
    expect([await shop.balance('loan'), await shop.balance('cash')]).toEqual([-300, 380]);
    expect((await rows()).slice(0, 2)).toEqual([
      [110, 'loan · includes Interest: $10.00'],
      [10, 'loan · includes Interest: $10.00'],
    ]);
    expect((await shop.read(statementPage, { accountId: 'loan' }, null)).rows).toHaveLength(3);
    await expect(shop.transfer('cash', 'loan', 0)).rejects.toThrow('aboveZero');
  });

  test('offers what is paid above its balance as interest', async () => {
    expect(await question(shop.transfer('cash', 'loan', 440))).toEqual({
      kind: 'overpaidLoan',
      owed: k(400),
      excess: k(40),
    });
    const id = await shop.transfer('cash', 'loan', 440, { excessIsInterest: true });
    expect(await shop.home()).toMatchObject({ cash: k(60), loans: 0, month: { outflow: k(40) } });
    expect(await question(shop.transfer('cash', 'loan', 410, { id }))).toMatchObject({ excess: k(10) });
  });
});

test('a sale that is paid into several wallets is one entry, and each cash book has its part', async () => {
  await shop.record('sale', 100, { payments: [{ walletId: 'bank', amount: k(40) }] });
  expect([await rows(), await shop.balance('cash'), await shop.balance('bank')]).toEqual([
    [[100, 'Cash + bank']],
    160,
    40,
  ]);
  await expect(shop.record('sale', 30, { payments: [{ walletId: 'bank', amount: k(40) }] })).rejects.toThrow(
    'paidTooMuch',
  );
});

test("money taken home tomorrow is in Cash flow as it is on Home, and not yet out of today's till", async () => {
  await shop.transfer('cash', 'owner', 50, { date: '2026-03-21' });
  const { sections } = await shop.read(buildReport, 'cashFlow', {
    translator,
    range: MARCH,
    today: shop.today,
  });
  expect([sections[0].lines.at(-1).amount, (await shop.home()).cash]).toEqual([k(50), k(50)]);
  expect((await shop.read(accountOn, 'cash', shop.today)).balance).toBe(k(100));
});

test('a wallet that goes below zero is named, though the sum is above it', async () => {
  const { overdrawn } = await shop.act((writer) =>
    recordTransfer(writer, {
      id: 'out',
      date: shop.today,
      amount: k(22),
      accountId: 'bank',
      toAccountId: 'owner',
    }),
  );
  expect([overdrawn, (await shop.home()).overdrawn]).toMatchObject([
    [{ id: 'bank', balance: k(-22) }],
    [{ id: 'bank' }],
  ]);
});

test('all that a deletion takes can be listed first', async () => {
  const id = await shop.record('sale', 30, {
    account: 'unnamedCustomer',
    payments: [{ walletId: 'cash', amount: k(10) }],
  });
  await shop.refund(id, 5);
  expect((await shop.read(partsDeletedWith, id)).map(({ role, amount }) => [role, amount / 1000])).toEqual([
    ['transaction', 30],
    ['payment', 10],
    ['refund', 5],
  ]);
});

describe('names', () => {
  const { nameOf } = new Translator('fr', null, 'USD');
  const item = async (writer, id, name) => (
    await addItem(writer, { id, name, kind: 'stock' }, 0),
    askIfItemNameTaken(writer, id, nameOf)
  );

  test.each([
    ['customer', (writer, id, name) => saveAccount(writer, { id, name, kind: 'customer' }, nameOf)],
    ['wallet', (writer, id, name) => saveAccount(writer, { id, name, kind: 'wallet' }, nameOf)],
    ['category', (writer, id, label) => saveCategory(writer, { id, label, type: 'expense' }, nameOf)],
    ['item', item],
  ])('a second %s of the same name is queried, once', async (_, save) => {
    await shop.act((writer) => save(writer, 'a', 'Aïcha'));
    expect(await question(shop.act((writer) => save(writer, 'b', ' aicha')))).toEqual({
      kind: 'sameName',
      name: 'Aïcha',
    });
    await shop.act((writer) => save(writer, 'b', 'aicha'), { answers: { allowSameName: true } });
    expect(await question(shop.act((writer) => save(writer, 'b', 'Aicha')))).toBeNull();
  });

  test('a bundled name counts as it is shown', async () => {
    const name = nameOf(await shop.read(getAccount, 'cash'));
    expect(
      await question(shop.act((writer) => saveAccount(writer, { id: 'b', name, kind: 'wallet' }, nameOf))),
    ).toMatchObject({ name });
  });

  test('a category that the app files under is still used after it is renamed', async () => {
    const sale = await shop.record('sale', 30);
    const categoryOf = async (id) => (await shop.read(getEntry, await id)).categoryId;
    const id = await categoryOf(shop.refund(sale, 1));
    await shop.act((writer) =>
      saveCategory(writer, { id, type: 'otherOutflow', label: 'Money back' }, nameOf),
    );
    expect(await categoryOf(shop.refund(sale, 1))).toBe(id);
  });
});
