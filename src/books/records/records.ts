import { z } from 'zod';
import * as field from './fields';
import { ACCOUNT_KINDS, ITEM_KINDS, TRANSACTION_TYPES } from './kinds';

const archived = z.boolean().default(false);
/** The key of a bundled name, shown in the current language until the user renames the thing. */
const preset = field.text(40).nullable().default(null);

export const profileSchema = z.object({
  id: field.id,
  name: field.requiredText(60),
  activityType: field.text(60),
  currency: z.string('required').regex(/^[A-Z]{3}$/, 'required'),
  startDate: field.day,
  language: field.requiredText(12),
  modules: z
    .object({ accounting: z.boolean(), inventory: z.boolean(), plan: z.boolean() })
    .refine((modules) => Object.values(modules).includes(true), 'oneModule'),
  askQuantity: z.boolean().default(true),
  defaultType: z.enum(TRANSACTION_TYPES).default('sale'),
  createdAt: field.moment,
  updatedAt: field.moment,
});
export type Profile = z.output<typeof profileSchema>;

export const categorySchema = z.object({
  id: field.id,
  type: z.enum(TRANSACTION_TYPES),
  label: field.requiredText(40),
  order: field.order,
  archived,
  preset,
  /** The preset that it had before it was renamed. The app still files refunds, fees and the like under it. */
  purpose: preset,
  ...field.look,
});
export type Category = z.output<typeof categorySchema>;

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
  archived,
  preset,
  ...field.look,
});
export type Account = z.output<typeof accountSchema>;

export const ingredientsSchema = z
  .array(z.object({ itemId: field.id, quantity: field.aboveZero }))
  .max(50, 'tooMany:0:50')
  .refine((inputs) => new Set(inputs.map((input) => input.itemId)).size === inputs.length, 'sameItemTwice');
export type Ingredient = z.output<typeof ingredientsSchema>[number];

export const itemSchema = z.object({
  id: field.id,
  name: field.requiredText(60),
  kind: z.enum(ITEM_KINDS),
  unit: field.text(30).default(''),
  /** For stock, the opening cost: what a unit costs now comes from the fold. */
  unitCost: field.zeroOrMore.default(0),
  salePrice: field.zeroOrMore.nullable().default(null),
  reorderLevel: field.zeroOrMore.nullable().default(null),
  purchaseDate: field.day.nullable().default(null),
  usefulLifeMonths: field.wholeNumber(1, 1200).nullable().default(null),
  pack: z
    .object({ name: field.requiredText(30), size: field.aboveZero })
    .nullable()
    .default(null),
  recipe: z.object({ makes: field.aboveZero, inputs: ingredientsSchema }).nullable().default(null),
  digits: field.digits,
  archived,
  ...field.look,
});
export type Item = z.output<typeof itemSchema>;

/** A small fact that belongs with the book, such as a dismissed tip or the mark of an imported file. */
export const memoSchema = z.object({ id: field.id, value: field.text(2000) });
