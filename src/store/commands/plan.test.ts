import { addMonths } from '@/books/calendar/day';
import { unlikeAnswers } from '@/books/plan/forecast';
import { amountOf } from '@/books/plan/loan';
import { termsOf } from '@/books/plan/offer';
import { project, withAnswers } from '@/books/plan/projection';
import { usualTrade } from '@/books/plan/trade';
import {
  bakery,
  borrow,
  BREAD,
  buy,
  cashAhead,
  NO_SEASONS,
  outlookOf,
  payDue,
  quoteWith,
  toBuy,
  trade,
} from '@test/bakery';
import { backupOf, restore } from '@test/files';
import { k, newBook } from '@test/testBook';
import { worthOn } from '../queries/earnings';
import { goalOf } from '../queries/goal';
import { standingOf } from '../queries/loans';
import { getAccount } from '../queries/lookups';
import { purchasesLike } from '../queries/startupPurchases';
import { adjustForecast, fillFromUsual, openMonths, startNextPlan } from './forecasts';
import { keepOffer, setLoanTerms } from './loans';
import { changePlan, getPlan, saveForecast } from './plan';
import { buyStartupCost, correctStartupCost, linkStartupCost } from './startupCosts';
import { recordTransfer } from './transfers';
import { undo } from './undo';

const forecast = (place, expectedIncome = k(10)) => ({
  id: `f${place}`,
  month: addMonths('2026-01', place),
  expectedIncome,
  expectedCosts: 0,
});

async function withFullPlan() {
  const shop = await newBook();
  for (let place = 0; place < 12; place += 1)
    await shop.act((writer) => saveForecast(writer, forecast(place)));
  return shop;
}

test('a thirteenth month is refused, whether it is added or brought back', async () => {
  const shop = await withFullPlan();
  const refusal = { code: 'twelveMonths', field: 'month' };
  await expect(shop.act((writer) => saveForecast(writer, forecast(12)))).rejects.toMatchObject(refusal);
  const { actionId } = await shop.act((writer) => writer.remove('forecasts', ['f3']), { keep: 'deleted' });
  await shop.act((writer) => saveForecast(writer, forecast(12)));
  await expect(shop.act((writer) => undo(writer, actionId))).rejects.toMatchObject(refusal);
  await shop.act((writer) => writer.remove('forecasts', ['f12']));
  await shop.act((writer) => undo(writer, actionId));
  expect((await shop.read(getPlan)).months).toHaveLength(12);
});

test('a backup of ours with too many months restores, and its plan can be edited', async () => {
  const shop = await withFullPlan();
  const file = JSON.parse(String(await backupOf(shop)));
  file.forecasts.push({ ...file.forecasts[0], id: 'extra', month: '2027-01' });
  await restore(shop, file);
  await shop.act((writer) => saveForecast(writer, forecast(0, k(7))));
  const { months } = await shop.read(getPlan);
  expect([months.length, months[0].expectedIncome]).toEqual([13, k(7)]);
  expect(openMonths(months, '2027-06-01')).toEqual([]);
});

/** Each month from January to April sells 500, spends 100, and repays 100 with 9 of interest. */
async function withLoan(scheduled) {
  const shop = await newBook({ today: '2026-04-20', openingCash: 0 });
  const terms = {
    amount: k(900),
    months: 9,
    rate: 1000,
    method: 'flat',
    firstPayment: '2026-01-15',
    digits: 2,
  };
  await shop.act((writer) =>
    writer.put('accounts', [
      { id: 'loan', kind: 'loan', name: 'Loan', opening: k(-900), terms: scheduled ? terms : null },
    ]),
  );
  const cost = { amount: k(9), category: { type: 'expense', preset: 'interest', label: 'Interest' } };
  for (const date of ['2026-01-15', '2026-02-15', '2026-03-15', '2026-04-15']) {
    await shop.record('sale', 500, { date });
    if (date < '2026-04') await shop.record('expense', 100, { date });
    await shop.act((writer) =>
      recordTransfer(writer, {
        id: date,
        date,
        amount: k(100),
        accountId: 'cash',
        toAccountId: 'loan',
        cost,
      }),
    );
  }
  return shop;
}

test.each([true, false])('interest is counted once in the plan, with a schedule: %p', async (scheduled) => {
  const shop = await withLoan(scheduled);
  const recent = usualTrade((await outlookOf(shop)).recent, 2);
  expect(recent).toMatchObject({ costs: k(100), earned: k(400) });
  await shop.act((writer) => fillFromUsual(writer, recent, NO_SEASONS));
  // April's 100 is still to be spent, and then it too has gained 500 − 100 − 109.
  expect((await cashAhead(shop)).slice(0, 2)).toEqual([4 * 291, 5 * 291]);

  shop.today = '2026-05-02';
  await shop.act(startNextPlan);
  expect((await shop.read(getPlan)).months.at(-1)).toMatchObject({
    month: '2027-04',
    expectedIncome: k(500),
    expectedCosts: 0,
  });
});

test.each([
  [{ income: null }, 'income', 'required'],
  [{ income: 0 }, 'income', 'aboveZero'],
  [{ costs: NaN }, 'costs', 'notANumber'],
])('filling from %p is refused at its field', async (given, field, code) => {
  const usual = { income: k(5), costs: 0, goods: 0, ...given };
  const filled = (await newBook()).act((writer) => fillFromUsual(writer, usual, NO_SEASONS));
  await expect(filled).rejects.toMatchObject({ field, code });
});

test('a start-up cost that is bought as equipment is paid for, and counts as bought', async () => {
  const shop = await newBook();
  const equipment = {
    usefulLifeMonths: 24,
    category: { type: 'purchase', preset: 'equipment', label: 'Equipment' },
  };
  await shop.act((writer) =>
    buyStartupCost(
      writer,
      { id: 'cost', label: 'Oven', amount: k(60) },
      { id: 'oven', walletId: 'cash', equipment },
    ),
  );
  expect((await shop.read(getPlan)).costs).toMatchObject([{ label: 'Oven', bought: true }]);
  expect([(await shop.home()).cash, (await shop.shelf('oven')).quantity]).toEqual([k(40), 1]);
});

const incomes = async (shop, id?) =>
  (await shop.read(getPlan, id)).months.map(({ expectedIncome }) => expectedIncome / 1000);

test.each([false, true])(
  'correcting a bought cost corrects the books, as equipment: %p',
  async (equipment) => {
    const shop = await bakery({ openingCash: 5000 });
    await buy(shop, 'Oven', 3000, equipment);
    const { actionId } = await shop.act((writer) =>
      correctStartupCost(writer, { id: 'Oven', label: 'Oven', amount: k(300) }),
    );
    const worth = await shop.read(worthOn, shop.today);
    expect([await shop.balance('cash'), worth.equipment]).toEqual([4700, equipment ? k(300) : 0]);
    await shop.act((writer) => undo(writer, actionId));
    expect([await shop.balance('cash'), (await shop.read(getPlan)).costs[0].amount]).toEqual([2000, k(3000)]);
  },
);

test('a cost that was bought in Accounting is found there, and follows its purchase', async () => {
  const shop = await bakery({ openingCash: 5000 });
  await toBuy(shop, 'Flour', 300);
  const [planned, id] = [await cashAhead(shop), await shop.record('purchase', 300)];
  await shop.record('purchase', 20, { id: 'other' });
  expect(await shop.read(purchasesLike, k(310), shop.today)).toMatchObject([{ id }]);
  await shop.remove('other');
  await shop.act((writer) => linkStartupCost(writer, { id: 'Flour', label: 'Flour', amount: k(300) }, id));
  expect([await cashAhead(shop), await shop.read(purchasesLike, k(300), shop.today)]).toEqual([planned, []]);
  await shop.record('purchase', 30, { id });
  expect((await shop.read(getPlan)).costs).toMatchObject([{ bought: true, amount: k(30) }]);
});

test('the forecast follows the price and the cost, all but the months typed by hand', async () => {
  const shop = await bakery();
  const [, april] = (await shop.read(getPlan)).months;
  await shop.act((writer) => saveForecast(writer, { ...april, expectedIncome: k(3000) }));
  await shop.act((writer) => changePlan(writer, { numbers: { products: [{ ...BREAD, price: null }] } }));
  await shop.act((writer) => changePlan(writer, { numbers: { products: [{ ...BREAD, price: k(1.8) }] } }));
  expect((await incomes(shop)).slice(0, 3)).toEqual([1872, 3000, 1872]);
  const outlook = await outlookOf(shop);
  expect([(await cashAhead(shop))[0], unlikeAnswers(outlook.ahead, outlook.numbers, outlook)]).toEqual([
    -172,
    ['2026-04'],
  ]);

  await shop.act((writer) => adjustForecast(writer, { income: 50, costs: 100 }));
  const tried = project(withAnswers(await outlookOf(shop), { ...outlook.numbers, products: [BREAD] }));
  await shop.act((writer) => changePlan(writer, { numbers: { products: [BREAD] } }));
  expect((await incomes(shop)).slice(0, 3)).toEqual([1300, 1500, 1300]);
  expect(project(await outlookOf(shop))).toEqual(tried);
});

test('filling the year knows the months typed by hand, and can keep them', async () => {
  const shop = await bakery();
  const { months } = await shop.read(getPlan);
  await shop.act((writer) => saveForecast(writer, months[0]));
  await shop.act((writer) => saveForecast(writer, { ...months[1], expectedIncome: k(3000) }));
  await shop.act((writer) => saveForecast(writer, { ...months[2], month: '2027-06', expectedIncome: k(7) }));
  const byHand = (await outlookOf(shop)).ahead.flatMap(({ month, origin }) =>
    origin === 'hand' ? month : [],
  );
  expect(byHand).toEqual(['2026-04', '2027-06']);
  await shop.act((writer) =>
    fillFromUsual(writer, { income: k(50), costs: 0, goods: 0 }, NO_SEASONS, byHand),
  );
  expect(await incomes(shop)).toEqual([50, 3000, ...Array(9).fill(50), 7]);
});

test('a new plan can start in any month, has twelve from this one, and leaves the old one whole', async () => {
  const shop = await bakery();
  const { plan, months } = await shop.read(getPlan);
  await shop.act((writer) =>
    writer.remove(
      'forecasts',
      months.slice(2).map(({ id }) => id),
    ),
  );
  await shop.act((writer) => saveForecast(writer, { ...months[1], expectedIncome: k(3000) }));
  await buy(shop, 'Oven', 1200, true);
  await trade(shop, '2026-03', 2000, 900);
  shop.today = '2026-04-10';
  await shop.act(startNextPlan);
  const next = await shop.read(getPlan);
  expect([next.costs, await incomes(shop)]).toEqual([[], [3000, ...Array(10).fill(2600), 2000]]);
  expect(next.months.at(-1)).toMatchObject({ month: '2027-03', expectedCosts: k(1200) });

  await shop.act((writer) =>
    changePlan(writer, { product: 'Cakes', numbers: { products: [{ ...BREAD, price: k(5) }] } }),
  );
  expect([await incomes(shop, plan.id), (await shop.read(getPlan, plan.id)).plan.product]).toEqual([
    [2600, 3000],
    '',
  ]);
  expect((await shop.read(goalOf, '2026-05-01')).expectedIncome).toBe(k(5200));
  const copy = await newBook();
  await restore(copy, await backupOf(shop));
  expect(await copy.contents()).toEqual(await shop.contents());
});

test('a loan, its fee and its savings reach the books, survive a backup, and follow a correction', async () => {
  const shop = await bakery();
  const quote = quoteWith({ months: 10, yearlyRate: k(24), fee: k(50), deposit: k(100), savings: k(10) });
  await shop.act((writer) =>
    keepOffer(writer, 'offer', { id: 'offer', name: 'Bank', amount: k(900), quote }),
  );
  await borrow(shop, 1000, quote);
  await payDue(shop);
  const balances = () => Promise.all(['cash', 'loan', 'loan-savings'].map((id) => shop.balance(id)));
  expect(await balances()).toEqual([850 - 130, -900, 110]);
  expect(await shop.read(standingOf, 'loan')).toMatchObject({ interestPaid: k(20), left: { length: 9 } });

  const [file, copy] = [await backupOf(shop), await newBook()];
  expect(JSON.parse(String(file)).plan.numbers.offers).toMatchObject([
    { amount: 900, quote: { yearlyRate: 24, fee: 50 } },
  ]);
  await restore(copy, file);
  expect(await copy.contents()).toEqual(await shop.contents());

  await shop.transfer('loan', 'cash', 450, { id: 'loan', cost: 50 });
  expect((await shop.read(getAccount, 'loan')).terms.amount).toBe(k(500));
});

test('terms that are given late cover only what is still owed', async () => {
  const shop = await withLoan(false);
  const terms = termsOf(k(500), quoteWith({ months: 5, payment: k(109) }), shop.today, 2);
  await shop.act((writer) => setLoanTerms(writer, 'loan', terms));
  expect((await shop.read(standingOf, 'loan')).left.map(amountOf)).toEqual(Array(5).fill(k(109)));
});
