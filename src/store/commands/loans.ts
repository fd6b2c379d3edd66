import { z } from 'zod';
import type { Transfer } from '@/books/entries/entry';
import type { Thousandths } from '@/books/numbers/money';
import { checkTerms, quoteOf } from '@/books/plan/offer';
import type { Offer } from '@/books/plan/records';
import { forcedSavingsId, type LoanTerms } from '@/books/records/account';
import { check, zeroOrMore } from '@/books/records/fields';
import { clipped } from '@/books/text';
import type { Writer } from '../database/writer';
import type { PresetCategory } from './categories';
import { changePlan, getPlan } from './plan';
import { recordTransfer, type NewTransfer } from './transfers';

/** Puts forced savings into the account beside their loan, which is opened under `name` when first needed. */
async function saveWithLender(
  writer: Writer,
  { id, date, accountId, toAccountId: loanId }: Pick<Transfer, 'id' | 'date' | 'accountId' | 'toAccountId'>,
  { amount, name }: { amount: Thousandths; name: string },
): Promise<void> {
  if (check(z.object({ savings: zeroOrMore }), { savings: amount }).savings === 0) return;
  const toAccountId = forcedSavingsId(loanId);
  if ((await writer.find('accounts', [toAccountId])).length === 0)
    await writer.put('accounts', [{ id: toAccountId, kind: 'savings', name: clipped(name, 60) }]);
  await recordTransfer(writer, { id: `${id}-saved`, date, amount, accountId, toAccountId });
}

export interface TakenLoan {
  id: string;
  name: string;
  terms: LoanTerms;
  walletId: string;
  feeCategory: PresetCategory;
  savingsName: string;
  /** It is the loan that the plan expects. */
  planned?: boolean;
}

/** Opens a loan's account, and pays what was borrowed into a wallet today, less its fee and its deposit. */
export async function takeLoan(writer: Writer, loan: TakenLoan): Promise<void> {
  const { id, name, walletId, feeCategory, savingsName, planned } = loan;
  const terms = checkTerms(loan.terms);
  const { amount, fee, deposit } = terms;
  const date = writer.today;
  await writer.put('accounts', [{ id, kind: 'loan', name, terms }]);
  const cost = { amount: fee, category: feeCategory };
  await recordTransfer(writer, {
    id,
    date,
    amount: amount - fee,
    cost,
    accountId: id,
    toAccountId: walletId,
  });
  await saveWithLender(
    writer,
    { id, date, accountId: walletId, toAccountId: id },
    { amount: deposit, name: savingsName },
  );
  if (planned) await changePlan(writer, { numbers: { loan: amount, loanQuote: quoteOf(terms), loanId: id } });
}

/** A transfer, and the forced savings that go with it where it pays a loan. */
export async function transferWithSavings(
  writer: Writer,
  payment: NewTransfer,
  savings: { amount: Thousandths; name: string },
): Promise<Transfer> {
  const entry = await recordTransfer(writer, payment);
  await saveWithLender(writer, entry, savings);
  return entry;
}

/** Says how a loan that is in the books is repaid. No money moves. */
export async function setLoanTerms(writer: Writer, id: string, typed: unknown): Promise<void> {
  await writer.update('accounts', id, { terms: checkTerms(typed) });
}

/** Keeps an offer to compare with others. With null, drops it. */
export async function keepOffer(writer: Writer, id: string, offer: Offer | null): Promise<void> {
  const { offers } = (await getPlan(writer.db)).plan.numbers;
  const isKept = offers.some((each) => each.id === id);
  if (!isKept && !offer) return;
  const all = isKept ? offers : [...offers, ...(offer ? [offer] : [])];
  await changePlan(writer, {
    numbers: { offers: all.flatMap((each) => (each.id === id ? (offer ?? []) : each)) },
  });
}
