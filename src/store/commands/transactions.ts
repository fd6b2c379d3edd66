import { z } from 'zod';
import type { Day } from '@/books/calendar/day';
import { discountsFor } from '@/books/entries/discount';
import { ValidationError } from '@/books/errors';
import { sum, type Thousandths } from '@/books/numbers/money';
import { aboveZero, check, zeroOrMore } from '@/books/records/fields';
import { isIncome, type Origin, type TransactionType } from '@/books/records/kinds';
import type { Draft } from '../database/tables';
import type { Writer } from '../database/writer';
import { otherSalesOn } from '../queries/recent';
import { saveGroup } from './entries';

export interface Line {
  id: string;
  /** Before any discount. */
  amount: Thousandths;
  itemId?: string | null;
  quantity?: Thousandths | null;
  unitPrice?: Thousandths | null;
}

/** What the transaction form saves: one line or a basket, paid at once, on credit, or in part. */
export interface Transaction {
  /** The id of its only line, or its group's. */
  id: string;
  type: TransactionType;
  date: Day;
  categoryId: string;
  /** A wallet, or the customer or supplier when it is on credit. */
  accountId: string;
  lines: readonly Line[];
  note?: string;
  discount?: Thousandths;
  /** What was paid at once of a transaction on credit. */
  paid?: { id: string; amount: Thousandths; walletId: string };
  origin?: Origin;
}

const figures = z.object({ discount: zeroOrMore, paid: aboveZero.optional() });
const lineFigures = z.object({
  quantity: aboveZero.nullish(),
  unitPrice: zeroOrMore.nullish(),
  amount: aboveZero,
});

/** The user gives all that a day brought in. The sales that are in the books already must not count twice. */
export async function lessRecordedSales(writer: Writer, total: Transaction): Promise<Transaction> {
  const recorded = await otherSalesOn(writer.db, total.date, total.id);
  const lines = total.lines.map((line) => {
    if (!line.amount || recorded === 0) return line;
    if (line.amount <= recorded) throw new ValidationError('belowRecorded', 'amount', { amount: recorded });
    return { ...line, amount: line.amount - recorded };
  });
  return { ...total, lines };
}

/** Gives what it comes to. */
export async function recordTransaction(writer: Writer, transaction: Transaction): Promise<Thousandths> {
  const { id, lines, discount = 0, paid, ...shared } = transaction;
  if (lines.length === 0) throw new ValidationError('required', 'amount');
  const amounts = lines.map((line) => check(lineFigures, line).amount);
  check(figures, { discount, paid: paid?.amount });
  const discounts = discountsFor(amounts, discount, writer.digits);
  const drafts = lines.map((line, place): Draft<'entries'> => {
    const off = discounts[place] ?? 0;
    return { ...shared, ...line, amount: line.amount - off, discount: off };
  });
  if (paid) {
    if (paid.amount > sum(amounts) - discount) throw new ValidationError('paidTooMuch', 'paid');
    const [accountId, toAccountId] = isIncome(shared.type)
      ? [shared.accountId, paid.walletId]
      : [paid.walletId, shared.accountId];
    drafts.push({
      id: paid.id,
      type: 'transfer',
      date: shared.date,
      amount: paid.amount,
      accountId,
      toAccountId,
    });
  }
  await saveGroup(writer, id, drafts);
  return sum(amounts) - discount;
}
