import fc from 'fast-check';
import { MAX_EXACT } from '@/books/numbers/money';
import { isIncome, TRANSACTION_TYPES } from '@/books/records/kinds';
import { k, newBook } from '@test/testBook';
import { deleteAccount, mergePeople, nameEntry } from '../commands/accounts';
import { archiveCategory } from '../commands/categories';
import { deleteItem } from '../commands/items';
import { recordTransfer } from '../commands/transfers';
import { undo } from '../commands/undo';
import { debtPage, getDebt } from '../queries/debts';
import { accountsOn } from '../queries/earnings';
import { getAccount } from '../queries/lookups';
import { accountOn, statementPage } from '../queries/statements';

const move = (shop, id, accountId, toAccountId, amount, more = {}) =>
  shop.act(
    (writer) =>
      recordTransfer(writer, { id, date: shop.today, amount: k(amount), accountId, toAccountId, ...more }),
    { answers: { allowAdvance: true } },
  );

test('with no transfers cash is the formula of the specification, and no transfer changes Profit', async () => {
  const places = ['cash', 'bank', 'unnamedCustomer', 'unnamedSupplier', 'loan', 'owner', 'writtenOff'];
  const cents = fc.integer({ min: 1, max: 99999 });
  const transactions = fc.array(fc.tuple(fc.constantFrom(...TRANSACTION_TYPES), cents, fc.boolean()), {
    maxLength: 8,
  });
  const transfers = fc.array(fc.tuple(fc.shuffledSubarray(places, { minLength: 2, maxLength: 2 }), cents), {
    maxLength: 8,
  });
  await fc.assert(
    fc.asyncProperty(transactions, transfers, async (made, moved) => {
      const shop = await newBook();
      await shop.account('bank', 'wallet');
      await shop.account('loan', 'loan');
      for (const [type, amount, paid] of made)
        await shop.record(type, amount / 100, {
          account: paid ? 'cash' : isIncome(type) ? 'unnamedCustomer' : 'unnamedSupplier',
        });
      const net = (rows) =>
        rows.reduce((total, [type, amount]) => total + (isIncome(type) ? amount : -amount) * 10, 0);
      expect((await shop.home()).cash).toBe(k(100) + net(made.filter(([, , paid]) => paid)));
      for (const [place, [[from, to], amount]] of moved.entries())
        await move(shop, `t${place}`, from, to, amount / 100);
      expect((await shop.home()).month.profit).toBe(net(made));
    }),
    { seed: 2026, numRuns: 40 },
  );
});

test('payments clear the oldest debt first, and each line has its running balance', async () => {
  const shop = await newBook();
  await shop.act((writer) =>
    writer.put('accounts', [
      { id: 'awa', kind: 'customer', name: 'Awa', opening: k(5), openingDate: '2025-11-01' },
    ]),
  );
  await shop.record('sale', 10, { account: 'awa', date: '2026-02-01' });
  await shop.record('sale', 20, { account: 'awa', date: '2026-03-01' });
  const since = [];
  for (const [place, amount] of [4, 1, 10, 25].entries()) {
    await move(shop, `p${place}`, 'awa', 'cash', amount);
    since.push((await shop.read(getDebt, 'awa')).since);
  }
  expect(since).toEqual(['2025-11-01', '2026-02-01', '2026-03-01', '2026-03-31']);
  expect(
    (await shop.read(statementPage, { accountId: 'awa' }, null)).rows.map((row) => row.balance / 1000),
  ).toEqual([-5, 20, 30, 31, 35, 15]);
  expect(await shop.home()).toMatchObject({ owedToMe: 0, iOwe: k(5) });
  await move(shop, 'lent', 'cash', 'awa', 6, { date: '2026-03-10' });
  expect(await shop.read(getDebt, 'awa')).toMatchObject({ balance: k(1), since: '2026-03-10' });
});

test('the cash book and the statements agree on a wallet, also before the start date', async () => {
  const shop = await newBook();
  await shop.act((writer) =>
    writer.put('accounts', [{ id: 'bank', kind: 'wallet', name: 'Bank', opening: k(50) }]),
  );
  await shop.record('sale', 10, { account: 'bank', date: '2026-03-10' });
  for (const [day, held] of [
    ['2020-01-01', 0],
    ['2026-03-09', 50],
    ['2026-03-10', 60],
  ]) {
    expect((await shop.read(accountsOn, day)).find(({ id }) => id === 'bank').balance).toBe(k(held));
    expect((await shop.read(accountOn, 'bank', day)).balance).toBe(k(held));
  }
});

test('a later payment reverses a write-off, also when it is edited', async () => {
  const shop = await newBook();
  await shop.account('awa', 'customer', 30);
  await shop.transfer('awa', 'writtenOff', 20);
  const after = async (amount) => (
    await move(shop, 'late', 'awa', 'cash', amount),
    [await shop.balance('awa'), await shop.balance('writtenOff')]
  );
  expect([await after(25), await after(35), await after(4)]).toEqual([
    [0, 5],
    [-5, 0],
    [6, 20],
  ]);
});

test('closing a savings group makes income of only what came out above what went in', async () => {
  const shop = await newBook();
  await shop.account('group', 'savings');
  await move(shop, 'in', 'cash', 'group', 60);
  await move(shop, 'out', 'group', 'cash', 66, {
    closing: { type: 'otherIncome', preset: 'savingsGain', label: 'Gain' },
  });
  expect([await shop.home(), await shop.read(getAccount, 'group')]).toMatchObject([
    { cash: k(106), month: { income: k(6) } },
    { balance: 0, ended: true },
  ]);
});

test('a debt gets its name later, two people become one, and that can be undone', async () => {
  const shop = await newBook();
  await shop.account('awa', 'customer', 1);
  await shop.account('Awa D', 'customer', 2);
  const sale = await shop.record('sale', 10, { account: 'unnamedCustomer' });
  await shop.act((writer) => nameEntry(writer, sale, 'unnamedCustomer', 'awa'));
  const before = await shop.contents();
  const { actionId } = await shop.act((writer) => mergePeople(writer, 'awa', 'Awa D'));
  expect(
    (await shop.read(debtPage, { side: 'owedToMe', search: '', everyone: false }, null)).rows,
  ).toMatchObject([{ id: 'Awa D', balance: k(13) }]);
  await shop.act((writer) => undo(writer, actionId));
  expect(await shop.contents()).toEqual(before);
});

test('what a recently deleted entry refers to is still in use', async () => {
  const shop = await newBook();
  await shop.account('awa', 'customer');
  await shop.item('cut', { kind: 'service' });
  await shop.remove(await shop.record('sale', 10, { account: 'awa', item: 'cut' }));
  await expect(shop.act((writer) => deleteAccount(writer, 'awa'))).rejects.toThrow('inUse');
  await expect(shop.act((writer) => deleteItem(writer, 'cut'))).rejects.toThrow('inUse');
  shop.today = '2026-05-01';
  await shop.act((writer) => deleteAccount(writer, 'awa'));
  expect(await shop.read(getAccount, 'awa')).toBeNull();
});

test('bad input changes nothing, and saving twice makes one record', async () => {
  const shop = await newBook();
  await shop.record('sale', MAX_EXACT / 2000 - 0.4995, { id: 'big' });
  const before = await shop.contents();
  await shop.record('sale', MAX_EXACT / 2000 - 0.4995, { id: 'big' });
  await expect(shop.record('expense', 600_000_000_000)).rejects.toThrow('tooLarge');
  await expect(shop.record('sale', 0)).rejects.toMatchObject({ code: 'aboveZero', field: 'lines.0.amount' });
  await expect(shop.record('sale', NaN)).rejects.toMatchObject({
    code: 'notANumber',
    field: 'lines.0.amount',
  });
  await expect(shop.record('sale', 1, { date: '2026-04-02' })).rejects.toMatchObject({
    code: 'inFuture',
    field: 'date',
  });
  await expect(move(shop, 'same', 'cash', 'cash', 1)).rejects.toThrow('sameAccount');
  await expect(shop.act((writer) => archiveCategory(writer, 'sale', true))).rejects.toThrow('lastCategory');
  await expect(
    shop.act((writer) => writer.update('profiles', 'profile', { startDate: '2026-04-01' })),
  ).rejects.toThrow('afterFirstRecord');
  expect(await shop.contents()).toEqual(before);
});
