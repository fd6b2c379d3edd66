import { backupOf, restore } from '@test/files';
import { k, newBook, type TestBook } from '@test/testBook';
import { mergePeople } from '../commands/accounts';
import { getReminder, saveReminder } from '../commands/reminders';
import { undo } from '../commands/undo';
import { getAccount } from '../queries/lookups';

jest.mock('react-native', () => ({}));

let shop: TestBook;
const AWA = { phone: '+221 77 123 45 67', note: 'By the well', creditLimit: k(50) };
const owes = (owed: number) => ({ topic: { kind: 'overLimit', owed: k(owed), limit: k(50) } });

beforeEach(async () => {
  shop = await newBook();
  await shop.account('awa', 'customer', 30);
  await shop.act((writer) => writer.update('accounts', 'awa', AWA));
});

test('a sale is queried only for what it leaves above the limit', async () => {
  await shop.record('sale', 100, { account: 'awa', payments: [{ walletId: 'cash', amount: k(80) }] });
  await expect(shop.record('sale', 0.01, { account: 'awa' })).rejects.toMatchObject(owes(50.01));
  expect(await shop.balance('awa')).toBe(50);
  await shop.record('sale', 5, { account: 'awa', allowOverLimit: true });
  expect(await shop.balance('awa')).toBe(55);
});

test('a correction is queried only if it adds to that debt, and an undo never', async () => {
  const id = await shop.record('sale', 40, { account: 'awa', allowOverLimit: true });
  await shop.record('sale', 35, { id, account: 'awa', note: 'Rice' });
  await expect(shop.record('sale', 36, { id, account: 'awa' })).rejects.toMatchObject(owes(66));
  const paid = await shop.record('sale', 9);
  await expect(shop.record('sale', 9, { id: paid, account: 'awa' })).rejects.toMatchObject(owes(74));
  const { actionId } = await shop.remove(id);
  await shop.act((writer) => undo(writer, actionId));
  expect(await shop.balance('awa')).toBe(65);
});

test('what is noted of a person, and the reminder, survive a merge and a backup', async () => {
  await shop.account('eva', 'customer');
  await shop.act((writer) => writer.update('accounts', 'eva', { note: 'Tailor' }));
  await shop.act((writer) => mergePeople(writer, 'awa', 'eva'));
  await shop.act((writer) => saveReminder(writer, 'fr', { wording: '{name} : {amount}', payTo: ' 123 ' }));
  const copy = await newBook();
  await restore(copy, await backupOf(shop));
  expect(await copy.read(getAccount, 'eva')).toMatchObject({ ...AWA, note: 'Tailor · By the well' });
  expect([await copy.read(getReminder, 'fr'), await copy.read(getReminder, 'es')]).toEqual([
    { wording: '{name} : {amount}', payTo: '123' },
    { wording: '', payTo: '123' },
  ]);
});
