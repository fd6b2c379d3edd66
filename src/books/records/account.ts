import { z } from 'zod';
import * as field from './fields';
import { ACCOUNT_KINDS } from './kinds';

/** How a lender says that a loan is repaid. The interest is the first of `payment`, `yearlyRate` and `rate` that is given. */
export const quoteSchema = z.object({
  /** How many payments repay it, after any grace. They are weeks where `every` says so. */
  months: field.wholeNumber(1, 360),
  every: z.enum(['week', 'month']).default('month'),
  /** Percent a month. */
  rate: field.rate,
  yearlyRate: field.zeroOrMore.nullable().default(null),
  /** Each payment, where the lender names no rate. */
  payment: field.aboveZero.nullable().default(null),
  method: z.enum(['flat', 'declining']),
  /** Kept back from the loan, for good. */
  fee: field.zeroOrMore.default(0),
  /** Forced savings, which come back at the end: kept back from the loan, and added to each payment. */
  deposit: field.zeroOrMore.default(0),
  savings: field.zeroOrMore.default(0),
  /** So many weeks or months pass before any of the loan is repaid. */
  grace: field.wholeNumber(0, 52).default(0),
  /** Whether their interest is paid as they pass, or is added to the payments after them. */
  graceInterest: z.enum(['paid', 'later']).default('paid'),
});
export type Quote = z.output<typeof quoteSchema>;

export const loanTermsSchema = z.object({
  amount: field.aboveZero,
  ...quoteSchema.shape,
  firstPayment: field.day,
  digits: field.digits,
});
export type LoanTerms = z.output<typeof loanTermsSchema>;

export const accountSchema = z.object({
  id: field.id,
  kind: z.enum(ACCOUNT_KINDS),
  name: field.requiredText(60),
  /** What the business owes is below zero. */
  opening: field.signed.default(0),
  /** The day that the opening balance is given for; null is the start date. */
  openingDate: field.day.nullable().default(null),
  terms: loanTermsSchema.nullable().default(null),
  /** With its country code, where that is known. */
  phone: field.text(30).default(''),
  note: field.text(200).default(''),
  /** A sale that takes a customer's debt above this is queried. */
  creditLimit: field.zeroOrMore.nullable().default(null),
  archived: field.archived,
  preset: field.preset,
  ...field.look,
});
export type Account = z.output<typeof accountSchema>;

/** The id of the account that holds a loan's forced savings. */
export function forcedSavingsId(loanId: string): string {
  return `${loanId}-savings`;
}
