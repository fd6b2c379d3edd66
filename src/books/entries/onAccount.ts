import { totalOf, type Thousandths } from '../numbers/money';
import { transactionTotal } from './amounts';
import type { Transaction } from './entry';

/** The part of a transaction that goes to its `accountId`. With a person there, that is what is on credit. */
export function leftToAccount(entry: Transaction): Thousandths {
  return transactionTotal(entry) - totalOf(entry.payments);
}
