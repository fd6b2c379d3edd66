import { execFileSync } from 'node:child_process';
import { FIRST_DAY, monthRange } from '@/books/calendar/day';
import { Translator } from '@/i18n/translator';
import { earnedIn, plain } from '@test/earnings';
import { gathered } from '@test/files';
import { livedIn } from '@test/randomBook';
import { k, newBook } from '@test/testBook';
import { workedBook } from '@test/workedBook';
import { editItem } from '../commands/itemCorrections';
import { journalText } from '../sheets/journal';
import { earningsOver, stockOn, worthOn } from './earnings';
import { getItem, getProfile } from './lookups';

test.each(['kiosk', 'bakery'])('every figure of the worked %s matches', async (name) => {
  const { shop, expected } = await workedBook(name);
  for (const [month, figures] of Object.entries(expected)) {
    const range = monthRange(month);
    const { accounts, stock, equipment, worth } = await shop.read(worthOn, range.to);
    const cash = accounts.reduce((total, { kind, balance }) => total + (kind === 'wallet' ? balance : 0), 0);
    expect({
      ...(await earnedIn(shop, range)),
      ...plain({ cash, stockValue: stock, equipment, worth }),
      balances: plain(Object.fromEntries(accounts.map(({ id, balance }) => [id, balance]))),
      quantities: plain(
        Object.fromEntries((await shop.read(stockOn, range.to)).map(({ id, quantity }) => [id, quantity])),
      ),
    }).toMatchObject(figures);
  }
});

test('goods that come back return at the cost of their own sale, and the refund goes with the sale', async () => {
  const shop = await newBook();
  await shop.item('soap', { quantity: 10, unitCost: 1 });
  const sale = await shop.record('sale', 20, { item: 'soap', quantity: 4 });
  await shop.record('purchase', 18, { item: 'soap', quantity: 6 });
  const refund = (id, amount, quantity) => shop.refund(sale, amount, { id, quantity });
  await refund('first', 5, 1);
  expect(await shop.shelf('soap')).toEqual({ quantity: 13, value: 25 });
  expect(await earnedIn(shop)).toMatchObject({ profit: -3, costOfGoodsSold: 3, earned: 12 });
  await expect(refund('second', 15.01, 1)).rejects.toThrow('refundTooLarge');
  await expect(refund('second', 1, 3.5)).rejects.toThrow('returnTooLarge');
  await shop.remove(sale);
  expect([await shop.shelf('soap'), (await shop.home()).cash]).toEqual([{ quantity: 16, value: 28 }, k(82)]);
});

test('a new cost corrects the opening until something is bought; after that it is not earnings', async () => {
  const shop = await newBook();
  await shop.item('soap', { quantity: 10, unitCost: 1 });
  const setCost = (cost) =>
    shop.act(async (writer) =>
      editItem(
        writer,
        { ...(await getItem(writer.db, 'soap')), unitCost: k(cost) },
        (await getItem(writer.db, 'soap')).quantity,
      ),
    );
  await shop.record('sale', 20, { item: 'soap', quantity: 4 });
  await setCost(2);
  expect([await shop.shelf('soap'), (await earnedIn(shop)).earned]).toEqual([{ quantity: 6, value: 12 }, 12]);
  await shop.record('purchase', 8, { item: 'soap', quantity: 4 });
  await setCost(3);
  expect([await shop.shelf('soap'), (await earnedIn(shop)).earned]).toEqual([
    { quantity: 10, value: 30 },
    12,
  ]);
});

test.each(['kiosk', 'bakery', 1, 2, 3, 4, 5, 6])(
  'hledger reads the journal of %s and gives the same figures',
  async (which) => {
    const shop = typeof which === 'string' ? (await workedBook(which)).shop : await livedIn(which, 120);
    await shop.act((writer) =>
      writer.put(
        'accounts',
        [1, 2].map((number) => ({
          id: `twin${number}`,
          kind: 'customer',
          name: '(Zoé):  a; b',
          opening: k(number),
        })),
      ),
    );
    const { currency } = await shop.read(getProfile);
    const input = await gathered(journalText(shop.book, new Translator('fr', 'SN', currency), shop.today));
    const total = (...accounts) => totalOf('balance', ...accounts);
    const totalOf = (...command) => {
      const csv = execFileSync('hledger', ['-f-', ...command, '-Ocsv'], {
        input,
        encoding: 'utf8',
        env: { ...process.env, LC_ALL: 'C.UTF-8' },
      });
      return k(parseFloat(/"total","([^"]+)"/i.exec(csv)[1])) + 0;
    };
    const { accounts, worth, stock, estimatedStock, lots, equipment } = await shop.read(worthOn, shop.today);
    const { earned } = await shop.read(earningsOver, { from: FIRST_DAY, to: shop.today });
    expect([
      total('^assets', '^liabilities'),
      0 - total('^income', '^expenses'),
      total('^assets:stock'),
      total('^assets:equipment'),
      total('^assets:estimated'),
      total('^assets:lots'),
    ]).toEqual([worth, earned, stock, equipment, estimatedStock, lots]);
    expect(totalOf('cashflow')).toBe((await shop.home()).cash);
    for (const { id, name, balance } of accounts.filter((account) => account.name === account.id))
      expect([id, total(`^(assets|liabilities):.*:${name}$`)]).toEqual([id, balance]);
    expect([total('Espèces'), total('Zoé.* 2$')]).toEqual([
      accounts.find(({ id }) => id === 'cash').balance,
      k(2),
    ]);
  },
);
