import { FIRST_DAY } from '../calendar/day';
import { entrySchema, type Entry, type Transaction, type Transfer } from '../entries/entry';
import { opposite, type Thousandths } from '../numbers/money';
import { postingsOf } from '../postings/ofEntry';
import { postedTo, type Posting } from '../postings/posting';
import type { AccountKind, TransactionType } from '../records/kinds';
import type { Instalment } from './loan';
import type { Promised } from './promised';

// What a plan expects is written as the entries that the owner would make, and posted as the ledger posts them.
// Each kind of account stands for all of that kind.

const STAMPS = {
  id: 'plan',
  date: FIRST_DAY,
  seq: 1,
  digits: 2,
  createdAt: '',
  updatedAt: '',
  accountId: 'wallet',
};
const TRANSACTION = entrySchema.parse({
  ...STAMPS,
  kind: 'sale',
  categoryId: 'plan',
  lines: [{ id: 'plan', amount: 1 }],
}) as Transaction;
const TRANSFER = entrySchema.parse({
  ...STAMPS,
  kind: 'transfer',
  toAccountId: 'owner',
  amount: 1,
}) as Transfer;

function posted(entry: Entry): Posting[] {
  return postingsOf(entry, {
    kindOf: (id) => id as AccountKind,
    itemKindOf: () => 'service',
    isForEquipment: () => false,
  });
}

function transaction(kind: TransactionType, amount: Thousandths): Posting[] {
  return amount === 0
    ? []
    : posted({ ...TRANSACTION, kind, lines: TRANSACTION.lines.map((line) => ({ ...line, amount })) });
}

function transfer(from: AccountKind, to: AccountKind, amount: Thousandths, cost = 0): Posting[] {
  return amount + cost === 0
    ? []
    : posted({
        ...TRANSFER,
        accountId: from,
        toAccountId: to,
        amount,
        cost: cost > 0 ? { amount: cost, categoryId: 'plan' } : null,
      });
}

export interface Received {
  amount: Thousandths;
  fee: Thousandths;
  deposit: Thousandths;
}

/** What happens in a month. */
export interface Doings {
  income?: Thousandths;
  costs?: Thousandths;
  pay?: Thousandths;
  startup?: Thousandths;
  putIn?: Thousandths;
  borrowed?: readonly Received[];
  paid?: Omit<Instalment, 'date'>;
  promised?: Pick<Promised, 'collected' | 'released' | 'saved'>;
}

/** `cashChange` is income − costs − pay − startup + funding − debtsPaid + promised. */
export interface Outcome {
  income: Thousandths;
  costs: Thousandths;
  /** Interest and fees. */
  loanCosts: Thousandths;
  /** Income, less costs and loan costs. What is bought to start is no cost of a month. */
  result: Thousandths;
  pay: Thousandths;
  startup: Thousandths;
  /** Savings, grants and loans, as they reach the wallet. */
  funding: Thousandths;
  /** With interest and forced savings. */
  debtsPaid: Thousandths;
  /** Debts collected, less deposits used or handed back, and less what goes to savings groups. */
  promised: Thousandths;
  cashChange: Thousandths;
  debtChange: Thousandths;
}

export function outcomeOf(doings: Doings): Outcome {
  const { income = 0, costs = 0, pay = 0, startup = 0, putIn = 0, borrowed = [], paid } = doings;
  const trade = [...transaction('sale', income), ...transaction('purchase', costs)];
  const funding = [
    ...transfer('owner', 'wallet', putIn),
    ...borrowed.flatMap(({ amount, fee, deposit }) => [
      ...transfer('loan', 'wallet', amount - fee, fee),
      ...transfer('wallet', 'savings', deposit),
    ]),
  ];
  const repaying = paid
    ? [
        ...transfer('wallet', 'loan', paid.principal, paid.interest),
        ...transfer('wallet', 'savings', paid.savings),
      ]
    : [];
  const { collected = 0, released = 0, saved = 0 } = doings.promised ?? {};
  const promised = [
    ...transfer('customer', 'wallet', collected),
    ...transfer('wallet', 'deposits', released),
    ...transfer('wallet', 'savings', saved),
  ];
  const all = [
    ...promised,
    ...trade,
    ...funding,
    ...repaying,
    ...transfer('wallet', 'owner', pay),
    ...transaction('purchase', startup),
  ];
  const loanCosts = postedTo(all, 'expense');
  return {
    ...{ income, costs, loanCosts, pay, startup },
    result: postedTo(trade, 'wallet') - loanCosts,
    funding: postedTo(funding, 'wallet'),
    debtsPaid: opposite(postedTo(repaying, 'wallet')),
    promised: postedTo(promised, 'wallet'),
    cashChange: postedTo(all, 'wallet'),
    debtChange: opposite(postedTo(all, 'loan')),
  };
}
