import { addMonths } from '@/books/calendar/day';
import { cashByMonth, fillMonths } from '@/books/plan/forecast';
import { backupOf, restore } from '@test/files';
import { k, newBook } from '@test/testBook';
import { cashOutlook, recentMonth } from '../queries/outlook';
import { fillFromUsual, getPlan, openMonths, saveForecast, startNextPlan } from './plan';
import { buyStartupCost } from './startupCosts';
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
  expect(await shop.read(openMonths, '2027-06-01')).toEqual([]);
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

test('interest that a schedule charges is counted once in the plan', async () => {
  const shop = await withLoan(true);
  const recent = await shop.read(recentMonth, shop.today, 2);
  expect(recent).toMatchObject({ costs: k(100), earned: k(400) });
  const months = fillMonths(['2026-04', '2026-05'], recent, { goodMonths: [], slowMonths: [] }, 2);
  const outlook = { ...(await shop.read(cashOutlook, shop.today)), ownerPay: 0 };
  // April's 100 is still to be spent, and then it too has gained 500 − 100 − 109.
  expect(cashByMonth(months, outlook).map(({ cash }) => cash)).toEqual([k(4 * 291), k(5 * 291)]);

  await shop.act((writer) => saveForecast(writer, forecast(0)));
  await shop.act(startNextPlan);
  expect((await shop.read(getPlan)).months).toMatchObject([{ month: '2027-01', expectedCosts: k(100) }]);
});

test('interest on a loan with no schedule stays among the costs', async () => {
  const shop = await withLoan(false);
  expect(await shop.read(recentMonth, shop.today, 2)).toMatchObject({ costs: k(109), earned: k(391) });
});

test.each([
  [{ income: null }, 'income', 'required'],
  [{ income: 0 }, 'income', 'aboveZero'],
  [{ costs: NaN }, 'costs', 'notANumber'],
])('filling from %p is refused at its field', async (given, field, code) => {
  const usual = { income: k(5), costs: 0, goods: 0, ...given };
  const seasons = { goodMonths: [], slowMonths: [] };
  const filled = (await newBook()).act((writer) => fillFromUsual(writer, ['2026-03'], usual, seasons));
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
