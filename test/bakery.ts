import { monthRange } from '@/books/calendar/day';
import { termsOf } from '@/books/plan/offer';
import { project } from '@/books/plan/projection';
import { usualMonth } from '@/books/plan/targets';
import { quoteSchema } from '@/books/records/account';
import { newId } from '@/books/records/id';
import { fillFromUsual } from '@/store/commands/forecasts';
import { takeLoan, transferWithSavings } from '@/store/commands/loans';
import { changePlan, getPlan, saveStartupCost } from '@/store/commands/plan';
import { buyStartupCost } from '@/store/commands/startupCosts';
import { standingOf } from '@/store/queries/loans';
import { cashOutlook } from '@/store/queries/outlook';
import { k, newBook, preset, type TestBook } from './testBook';

// The bakery sells 2,600 a month, spends 1,144 on goods and 300 on fixed costs, and pays its owner 600. That leaves 556.

export const BREAD = { name: 'Bread', price: 2500, cost: 1100, perDay: 40_000 };
export const NO_SEASONS = { goodMonths: [], slowMonths: [] };

export const quoteWith = (fields) => quoteSchema.parse({ rate: 0, method: 'flat', ...fields });
export const outlookOf = (shop: TestBook) => shop.read(cashOutlook, shop.today);
export const cashAhead = async (shop: TestBook) =>
  project(await outlookOf(shop)).months.map(({ cash }) => cash / 1000);

/** A book whose plan is answered and filled in. */
export async function bakery({
  currency = 'USD',
  openingCash = 0,
  today = '2026-03-01',
  startDate = '',
  numbers = {},
  seasons = NO_SEASONS,
} = {}) {
  const shop = await newBook({ currency, openingCash, today, startDate: startDate || today });
  await shop.act(async (writer) => {
    await changePlan(writer, {
      numbers: { products: [BREAD], fixedCosts: k(300), ownerPay: k(600), ...numbers },
    });
    await fillFromUsual(writer, usualMonth((await getPlan(writer.db)).plan.numbers, writer.digits), seasons);
  });
  return shop;
}

export const fund = (shop: TestBook, numbers) => shop.act((writer) => changePlan(writer, { numbers }));

export const toBuy = (shop: TestBook, label: string, amount: number) =>
  shop.act((writer) => saveStartupCost(writer, { id: label, label, amount: k(amount) }));

export function buy(shop: TestBook, label: string, amount: number, isEquipment = false) {
  const equipment = isEquipment
    ? { usefulLifeMonths: 24, category: preset('purchase', 'equipment') }
    : undefined;
  return shop.act((writer) =>
    buyStartupCost(
      writer,
      { id: label, label, amount: k(amount) },
      { id: `${label} bought`, walletId: 'cash', equipment },
    ),
  );
}

export function borrow(shop: TestBook, amount: number, quote, { id = 'loan', planned = false } = {}) {
  const terms = termsOf(k(amount), quote, shop.today, 2);
  const feeCategory = preset('expense', 'fees');
  return shop.act((writer) =>
    takeLoan(writer, { id, name: id, terms, walletId: 'cash', feeCategory, savingsName: 'Savings', planned }),
  );
}

/** Pays a loan's next instalment today. */
export async function payDue(shop: TestBook, loanId = 'loan') {
  const [{ principal, interest, savings }] = (await shop.read(standingOf, loanId)).left;
  const cost = { amount: interest, category: preset('expense', 'interest') };
  const payment = {
    id: newId(),
    date: shop.today,
    accountId: 'cash',
    toAccountId: loanId,
    amount: principal,
    cost,
  };
  await shop.act((writer) => transferWithSavings(writer, payment, { amount: savings, name: 'Savings' }));
}

/** Records a month on its last day, which becomes today. */
export async function trade(
  shop: TestBook,
  month: string,
  sales: number,
  goods: number,
  fixed = 300,
  home = 0,
) {
  shop.today = monthRange(month).to;
  for (const [type, amount] of [
    ['sale', sales],
    ['purchase', goods],
    ['expense', fixed],
  ] as const)
    if (amount > 0) await shop.record(type, amount);
  if (home > 0) await shop.transfer('cash', 'owner', home);
}
