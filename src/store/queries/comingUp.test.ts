import { addDays } from '@/books/calendar/day';
import { project } from '@/books/plan/projection';
import { bakery, borrow, outlookOf, quoteWith } from '@test/bakery';
import { allUpcoming, deliver, deposit, onCredit, order, repeat, upcoming, weekAhead } from '@test/promises';
import { k, newBook } from '@test/testBook';
import { payRepeat, skipRepeat } from '../commands/repeats';
import { undo } from '../commands/undo';
import { debtPage } from './debts';

const pay = (shop, name, day) => shop.act((writer) => payRepeat(writer, `repeat-${name}`, day));
const skip = (shop, name, day) => shop.act((writer) => skipRepeat(writer, `repeat-${name}`, day));

test('a week away books nothing, and each day is paid or skipped once', async () => {
  const shop = await newBook({ today: '2026-03-01' });
  await repeat(shop, 'fee', 2, 'day', '2026-03-01');
  shop.today = '2026-03-08';
  expect([await shop.balance('cash'), await upcoming(shop)]).toEqual([100, ['2026-03-01 repeat 30']]);
  await pay(shop, 'fee', '2026-03-01');
  await expect(pay(shop, 'fee', '2026-03-01')).rejects.toMatchObject({ code: 'alreadySettled' });
  const { actionId } = await skip(shop, 'fee', '2026-03-02');
  await shop.act((writer) => undo(writer, actionId));
  expect(await upcoming(shop)).toEqual(['2026-03-02 repeat 28']);
  await skip(shop, 'fee', '2026-03-08');
  expect([await shop.balance('cash'), await weekAhead(shop)]).toMatchObject([
    98,
    { goingOut: k(14), overdue: 0, payNow: null },
  ]);

  await shop.remove('repeat-fee.2026-03-01');
  expect(await weekAhead(shop)).toMatchObject({
    goingOut: k(16),
    overdue: 1,
    payNow: { date: '2026-03-01' },
  });
});

test('rent on the 31st stays there through February and a change of amount', async () => {
  const shop = await newBook({ today: '2026-01-31' });
  await shop.account('group', 'savings');
  await repeat(shop, 'rent', 30, 'month', '2026-01-31');
  await pay(shop, 'rent', '2026-01-31');
  await repeat(shop, 'rent', 35, 'month', '2026-02-28');
  await pay(shop, 'rent', '2026-02-28');
  expect(await upcoming(shop)).toEqual(['2026-03-31 repeat 35']);

  await repeat(shop, 'group', 5, 'week', '2026-01-31', { categoryId: null, toAccountId: 'group' });
  await pay(shop, 'group', '2026-01-31');
  expect([await shop.balance('group'), (await shop.home()).month.outflow]).toEqual([5, k(65)]);
});

test('the week holds all that is overdue and the next seven days, and warns about cash', async () => {
  const shop = await newBook({ openingCash: 10, today: '2026-03-10' });
  expect(await weekAhead(shop)).toMatchObject({ isEmpty: true, comingIn: 0, warning: null });
  for (const [id, kind] of Object.entries({ awa: 'customer', mill: 'supplier' }))
    await shop.account(id, kind);
  await onCredit(shop, 'sale', 'awa', 8, '2026-03-09', '2026-03-01');
  await onCredit(shop, 'sale', 'awa', 500, null);
  await order(shop, 60, { dueDate: '2026-03-17' });
  await deposit(shop, 20);
  await order(shop, 900, { id: 'order-later', dueDate: '2026-03-18' });
  await onCredit(shop, 'purchase', 'mill', 30, '2026-03-12');
  expect(await weekAhead(shop)).toMatchObject({
    comingIn: k(48),
    goingOut: k(30),
    overdue: 1,
    warning: null,
  });
  await repeat(shop, 'rent', 48, 'month', '2026-03-11');
  expect((await weekAhead(shop)).warning).toEqual({ kind: 'collected', amount: k(48) });
  await repeat(shop, 'rent', 50, 'month', '2026-03-11');
  expect((await weekAhead(shop)).warning).toEqual({ kind: 'missing', amount: k(2) });

  await shop.transfer('awa', 'cash', 5);
  expect(await upcoming(shop)).toEqual([
    '2026-03-09 collect 3',
    '2026-03-11 repeat 50',
    '2026-03-12 pay 30',
    '2026-03-17 order 40',
    '2026-03-18 order 900',
  ]);
  await shop.transfer('awa', 'writtenOff', 3);
  expect(await weekAhead(shop)).toMatchObject({ comingIn: k(40), overdue: 0 });
});

test('instalments that are overdue or due within the week count together', async () => {
  const shop = await bakery();
  await borrow(shop, 1000, quoteWith({ months: 10, rate: 2000 }));
  const [first] = await allUpcoming(shop);
  expect([first.amount, (await weekAhead(shop)).goingOut]).toEqual([k(120), 0]);
  shop.today = addDays(first.date, 27);
  expect(await weekAhead(shop)).toMatchObject({ goingOut: k(240), overdue: 1 });
});

test('a dated debt is found behind any number of later ones', async () => {
  const shop = await newBook();
  await shop.account('awa', 'customer');
  await onCredit(shop, 'sale', 'awa', 7, '2026-01-05', '2026-01-01');
  for (let days = 1; days <= 40; days += 1)
    await onCredit(shop, 'sale', 'awa', 1, null, addDays('2026-01-01', days));
  expect(await upcoming(shop)).toEqual(['2026-01-05 collect 7']);
});

test('lists put the overdue first and lose nobody between pages', async () => {
  const shop = await newBook();
  const ids = Array.from({ length: 50 }, (_, place) => `p${10 + place}`);
  for (const [place, id] of ids.entries()) {
    await shop.account(id, 'customer');
    await onCredit(shop, 'sale', id, 1 + place, addDays(shop.today, place - 25), '2026-01-01');
  }
  await onCredit(shop, 'sale', 'p10', 100, '2026-03-30');
  await repeat(shop, 'rent', 1, 'month', '2026-04-10');
  async function listed(filter) {
    const rows = [];
    for (let after = null, more = true; more; more = after !== null) {
      const page = await shop.read(
        debtPage,
        { side: 'owedToMe', search: '', today: shop.today, ...filter },
        after,
      );
      rows.push(...page.rows.map(({ id }) => id));
      after = page.next;
    }
    return rows;
  }
  expect(await listed({ everyone: false })).toEqual([...ids.slice(0, 25), ...ids.slice(25).reverse()]);
  expect(await listed({ search: 'p3' })).toEqual(ids.slice(20, 30));
  const days = (await allUpcoming(shop)).map(({ date }) => date);
  expect([days.length, days]).toEqual([52, [...days].sort()]);
});

describe('the projection', () => {
  const cash = async (shop) =>
    project(await outlookOf(shop))
      .months.slice(0, 3)
      .map((month) => month.cash / 1000);
  async function withPeople() {
    const shop = await bakery();
    for (const [id, kind] of Object.entries({ awa: 'customer', mill: 'supplier', group: 'savings' }))
      await shop.account(id, kind);
    const before = await cash(shop);
    return { shop, change: async () => (await cash(shop)).map((now, place) => now - before[place]) };
  }

  test('takes an order as part of its month, and its deposit as paid early', async () => {
    const { shop, change } = await withPeople();
    await order(shop, 600, { dueDate: '2026-04-10' });
    expect(await change()).toEqual([0, 0, 0]);
    await deposit(shop, 200);
    expect(await change()).toEqual([200, 0, 0]);
    await order(shop, 3000, { dueDate: '2026-04-10' });
    // 400 more is sold than planned, and its goods cost 44%.
    expect(await change()).toEqual([200, 224, 224]);
    await order(shop, 600);
    await deliver(shop, 400);
    expect(await change()).toEqual([0, 0, 0]);
  });

  test('takes rent as part of the fixed costs, and adds what is above them and what is saved', async () => {
    const { shop, change } = await withPeople();
    await repeat(shop, 'rent', 300, 'month', shop.today);
    expect(await change()).toEqual([0, 0, 0]);
    await repeat(shop, 'wages', 100, 'month', shop.today);
    await repeat(shop, 'group', 10, 'month', shop.today, { categoryId: null, toAccountId: 'group' });
    expect(await change()).toEqual([-110, -220, -330]);
    for (const name of ['rent', 'wages', 'group']) {
      await pay(shop, name, shop.today);
      expect(await change()).toEqual([-110, -220, -330]);
    }
  });

  test('has each debt in the month of its day, once', async () => {
    const { shop, change } = await withPeople();
    await onCredit(shop, 'sale', 'awa', 50, '2026-04-20');
    expect(await change()).toEqual([-50, 0, 0]);
    await onCredit(shop, 'purchase', 'mill', 80, '2026-05-02');
    expect(await change()).toEqual([30, 80, 0]);
    await shop.transfer('awa', 'cash', 50);
    await shop.transfer('cash', 'mill', 30);
    expect(await change()).toEqual([50, 50, 0]);
  });
});
