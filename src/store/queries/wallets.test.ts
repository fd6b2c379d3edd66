import { newBook } from '@test/testBook';
import { getAccount } from './lookups';
import { stillInUse, walletsWith } from './wallets';

test('an archived wallet gives way to one in use, and stays on offer only where there is no other', async () => {
  const shop = await newBook();
  await shop.account('wave', 'wallet');
  await shop.act((writer) => writer.update('accounts', 'wave', { archived: true }));
  const wave = await shop.read(getAccount, 'wave');
  const instead = async (except?: string) => (await shop.read(stillInUse, wave, except)).id;
  const offered = async (id: string) => (await shop.read(walletsWith, id)).map((wallet) => wallet.id);
  expect([await instead(), await instead('cash')]).toEqual(['cash', 'wave']);
  expect([await offered('cash'), await offered('wave')]).toEqual([['cash'], ['cash', 'wave']]);
  await shop.account('bank', 'wallet');
  expect(await instead('cash')).toBe('bank');
});
