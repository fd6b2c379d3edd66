import { addMonths, compareDays, monthOf, type Day, type Month } from '../calendar/day';
import { groupBy } from '../collections';
import { opposite, share, sum, type Thousandths } from '../numbers/money';
import { debtAhead, MAX_MONTHS_AHEAD, newLoanAhead, type Debt, type DebtAhead, type NewLoan } from './debts';
import { averageMonth, followAnswers, plannedMonth, type MonthAhead } from './forecast';
import type { Prospects, ToCome } from './funding';
import { addedUp } from './loan';
import { daysLeft, daysOf, forOpenDays, type Setting } from './pace';
import { outcomeOf, type Doings, type Outcome } from './plannedEntries';
import { NO_PROMISES, promisedIn, type Promised, type Promises } from './promised';
import type { Expected, PlanNumbers } from './records';
import { usualMonth, type PriceAnswers } from './targets';
import { goodsFor, usualTrade, type Trade } from './trade';

/** Today's books and the plan: all that a projection starts from. */
export interface Outlook extends Setting {
  cash: Thousandths;
  debts: readonly Debt[];
  thisMonth: Trade;
  /** The last whole months, in order. */
  recent: readonly Trade[];
  numbers: PlanNumbers;
  ahead: readonly MonthAhead[];
  /** The start-up costs that are not bought yet. */
  toBuy: Thousandths;
  toCome: ToCome;
  promises?: Promises;
}

/** The row of this month holds only what is still to come. `cash` and `debts` are those at the month's end. */
export type ProjectedMonth = Outcome & { month: Month; cash: Thousandths; debts: Thousandths };

export interface Shortage {
  /** `start`: before any trade, the start-up costs cannot be paid. `after`: past the plan, with a loan still running. */
  when: 'start' | 'month' | 'after';
  month: Month;
  amount: Thousandths;
}

export interface Projection {
  /** The plan's months from this one on, and any month between them in which money moves. */
  months: ProjectedMonth[];
  /** Today's. */
  cash: Thousandths;
  owed: Thousandths;
  /** Those in the books, then those still to be taken. */
  debts: DebtAhead[];
  /** What the owner takes home in a whole month. */
  pay: Thousandths;
  /** The first time that cash is below zero. */
  shortage: Shortage | null;
  /** There is no shortage, and no debt's payments are a guess. */
  lasts: boolean;
}

/** The plan's pay, or else what she has been taking. */
function payOf({ numbers, recent, digits }: Outlook): Thousandths {
  return numbers.ownerPay ?? usualTrade(recent, digits)?.takenHome ?? 0;
}

/** Whether only the rest of a month is projected. Books with no trade in them say nothing about the days gone by. */
export function isUnderWay({ thisMonth, recent }: Outlook, month: Month): boolean {
  return month === thisMonth.month && (recent.length > 0 || thisMonth.income + thisMonth.costs > 0);
}

function goodsOf(income: Thousandths, { numbers, recent, digits }: Outlook): Thousandths {
  return goodsFor(income, usualMonth(numbers, digits) ?? usualTrade(recent, digits), digits);
}

/** Repeating costs are among the planned ones, and add only what is more than the plan leaves beside its goods. */
function withRepeating(
  income: Thousandths,
  costs: Thousandths,
  repeating: Thousandths,
  outlook: Outlook,
): Thousandths {
  return Math.max(costs, Math.min(costs, goodsOf(income, outlook)) + repeating);
}

/** Days that have gone by with too few sales are not made up, and their goods are not bought. Orders are sold whatever the day. */
function restOfMonth(
  { expectedIncome, expectedCosts, month }: Expected,
  { orders, repeatingCosts }: Promised,
  outlook: Outlook,
): Doings {
  const { thisMonth: done, promises = NO_PROMISES, today, startDate, digits } = outlook;
  const unsold = Math.max(0, expectedIncome - done.income - orders);
  const { open } = daysOf(month, startDate);
  const days = isUnderWay(outlook, month) ? Math.min(open, daysLeft(today)) : open;
  const income = Math.min(unsold, share(expectedIncome, days, open, digits));
  const abovePlan = Math.max(0, orders - Math.max(0, expectedIncome - done.income));
  const costs =
    withRepeating(expectedIncome, expectedCosts, repeatingCosts + promises.repeatsPaid, outlook) +
    goodsOf(abovePlan, outlook);
  return {
    income: income + orders,
    costs: Math.max(repeatingCosts, costs - goodsOf(unsold - income, outlook) - done.costs),
    pay: Math.max(0, forOpenDays(payOf(outlook), month, outlook) - done.takenHome),
  };
}

/** What is bought, put in and borrowed to start falls on today, or on the first day of a plan that begins later. */
function startOf({ ahead, today }: Outlook): Day {
  const first = `${ahead[0]?.month ?? monthOf(today)}-01`;
  return first > today ? first : today;
}

function plannedLoans({ toCome: { loan } }: Outlook): NewLoan[] {
  return loan ? [loan] : [];
}

function startingWith({ toBuy, toCome }: Outlook, newLoans: readonly NewLoan[]): Doings {
  return {
    startup: toBuy,
    putIn: toCome.savings + toCome.grant,
    borrowed: newLoans.map(({ amount, quote }) => ({
      amount,
      fee: quote?.fee ?? 0,
      deposit: quote?.deposit ?? 0,
    })),
  };
}

/**
 * Each month's cash, result and debts, if the plan holds. `newLoans` are those still to be taken, which are the plan's
 * own unless others are tried.
 */
export function project(outlook: Outlook, newLoans: readonly NewLoan[] = plannedLoans(outlook)): Projection {
  const { today, digits, ahead, toBuy, promises = NO_PROMISES } = outlook;
  const [now, start, pay] = [monthOf(today), startOf(outlook), payOf(outlook)];
  const debts = [
    ...outlook.debts.map((debt) => debtAhead(debt, today, digits)),
    ...newLoans.map((loan) => newLoanAhead(loan, start, digits)),
  ];
  const due = groupBy(
    debts.flatMap(({ instalments }) => instalments),
    ({ date }) => (date < today ? now : monthOf(date)),
  );
  const starting = startingWith(outlook, newLoans);
  const owed = sum(outlook.debts.map((debt) => debt.owed));
  let [cash, stillOwed] = [outlook.cash, owed];
  let shortage = null as Shortage | null;

  function noteShortage(when: Shortage['when'], month: Month, balance: Thousandths): void {
    if (balance < 0) shortage ??= { when, month, amount: opposite(balance) };
  }
  function live(month: Month, trade: Doings, when: Shortage['when']): ProjectedMonth {
    const starts = month === monthOf(start);
    if (starts && toBuy > 0) noteShortage('start', month, cash + outcomeOf(starting).cashChange);
    const outcome = outcomeOf({ ...trade, ...(starts && starting), paid: addedUp(due.get(month) ?? []) });
    cash += outcome.cashChange;
    stillOwed += outcome.debtChange;
    noteShortage(when, month, cash);
    return { ...outcome, month, cash, debts: stillOwed };
  }
  /** A month's orders are among its planned sales, and add only what is more than those, less its goods. */
  function wholeMonth(month: Month, { income = 0, costs = 0, ...rest }: Doings): Doings {
    const promised = promisedIn(month, promises, debts, today);
    return {
      ...rest,
      promised,
      income: Math.max(income, promised.orders),
      costs:
        withRepeating(income, costs, promised.repeatingCosts, outlook) +
        goodsOf(Math.max(0, promised.orders - income), outlook),
    };
  }
  function tradeIn(month: Month): Doings {
    const row = ahead.find((each) => each.month === month);
    if (!row) return wholeMonth(month, {});
    if (month !== now)
      return wholeMonth(month, { income: row.expectedIncome, costs: row.expectedCosts, pay });
    const promised = promisedIn(month, promises, debts, today);
    return { ...restOfMonth(row, promised, outlook), promised };
  }

  const last = ahead[ahead.length - 1]?.month ?? '';
  const withPromises: Month[] = [];
  for (
    let month = now;
    promises.dues.length + promises.repeats.length > 0 && month <= last;
    month = addMonths(month, 1)
  )
    if (Object.values(promisedIn(month, promises, debts, today)).some(Boolean)) withPromises.push(month);
  const months = [...new Set([...ahead.map(({ month }) => month), ...due.keys(), ...withPromises])].sort(
    compareDays,
  );
  const planned = months
    .filter((month) => month <= last)
    .map((month) => live(month, tradeIn(month), 'month'));

  // A plan that ends before its loans do goes on with its average month.
  const usual = averageMonth(ahead, outlook.numbers, outlook);
  const [end = ''] = [months[months.length - 1] ?? '', addMonths(now, MAX_MONTHS_AHEAD)].sort(compareDays);
  for (let month = last; usual && !shortage && month < end;) {
    month = addMonths(month, 1);
    live(month, wholeMonth(month, { income: usual.income, costs: usual.costs, pay }), 'after');
  }
  const lasts = planned.length > 0 && !shortage && debts.every(({ basis }) => basis !== 'assumed');
  return { months: planned, cash: outlook.cash, owed, debts, pay, shortage, lasts };
}

/** What all debts take out of a usual month. */
export function monthlyPayments({ debts }: Pick<Projection, 'debts'>): Thousandths {
  return sum(debts.map(({ perMonth }) => perMonth));
}

/** What a month leaves, after the household and the payments on every debt. */
export function leftOver(
  { income, costs }: { income: Thousandths; costs: Thousandths },
  household: Thousandths,
  projection: Pick<Projection, 'debts'>,
): Thousandths {
  const paid = { principal: monthlyPayments(projection), interest: 0, savings: 0 };
  return outcomeOf({ income, costs, pay: household, paid }).cashChange;
}

/** What the plan's usual month leaves after the owner's pay; null if it describes no month. */
export function leftAfterPay(outlook: Outlook): Thousandths | null {
  const month = plannedMonth(outlook.ahead, outlook.numbers, outlook);
  return month && leftOver(month, payOf(outlook), { debts: [] });
}

export function prospectsOf(outlook: Outlook): Prospects {
  const { cashChange } = outcomeOf(startingWith(outlook, plannedLoans(outlook)));
  return { cashAfterStart: outlook.cash + cashChange, left: leftAfterPay(outlook) };
}

/** The outlook with other answers on price and cost, as it would be once they are saved. */
export function withAnswers(outlook: Outlook, answers: PriceAnswers): Outlook {
  const numbers = { ...outlook.numbers, ...answers };
  return { ...outlook, numbers, ahead: followAnswers(outlook.ahead, outlook.numbers, numbers, outlook) };
}
