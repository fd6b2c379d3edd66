import { z } from 'zod';
import * as field from './fields';
import { ACCOUNT_KINDS } from './kinds';

export const loanTermsSchema = z.object({
  amount: field.aboveZero,
  months: field.wholeNumber(1, 360),
  /** Percent a month. */
  rate: field.rate,
  method: z.enum(['flat', 'declining']),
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
  archived: field.archived,
  preset: field.preset,
  ...field.look,
});
export type Account = z.output<typeof accountSchema>;
