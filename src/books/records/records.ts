import { z } from 'zod';
import * as field from './fields';
import {
  ACCOUNT_KINDS,
  ENTRY_TYPES,
  ITEM_KINDS,
  ORIGINS,
  STOCK_EVENT_KINDS,
  STOCK_REASONS,
  TRANSACTION_TYPES,
} from './kinds';

const link = field.id.nullable().default(null);
const archived = z.boolean().default(false);
/** The key of a bundled name, shown in the current language until the user renames the thing. */
const preset = field.text(40).nullable().default(null);

/** The write path fills these in: the place in entry order, and the currency's digits when first saved. */
const saved = {
  seq: z.number().int().positive(),
  digits: field.digits,
  createdAt: field.moment,
  updatedAt: field.moment,
};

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

const ingredientsSchema = z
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

/** A transaction or a transfer. */
export const entrySchema = z
  .object({
    id: field.id,
    type: z.enum(ENTRY_TYPES),
    date: field.day,
    quantity: field.aboveZero.nullable().default(null),
    unitPrice: field.zeroOrMore.nullable().default(null),
    amount: field.aboveZero,
    /** The wallet or person of a transaction; where a transfer comes from. */
    accountId: field.id,
    toAccountId: link,
    categoryId: link,
    itemId: link,
    /** This line's part of its basket's discount, already taken off `amount`. */
    discount: field.zeroOrMore.default(0),
    note: field.text(200).default(''),
    origin: z.enum(ORIGINS).default('transaction'),
    /** Shared by records that are saved, edited and deleted as one: a basket, a transfer and its fee. */
    groupId: link,
    /** The sale that this refunds. With a quantity, the goods came back. */
    refundOf: link,
    coversSameDay: z.boolean().nullable().default(null),
    ...saved,
  })
  .refine((entry) => (entry.type === 'transfer') === (entry.categoryId === null), {
    path: ['categoryId'],
    error: 'required',
  })
  .refine((entry) => (entry.type === 'transfer') === (entry.toAccountId !== null), {
    path: ['toAccountId'],
    error: 'required',
  })
  .refine((entry) => entry.accountId !== entry.toAccountId, { path: ['toAccountId'], error: 'sameAccount' })
  .refine((entry) => entry.type !== 'transfer' || entry.itemId === null, {
    path: ['itemId'],
    error: 'invalid',
  });
export type Entry = z.output<typeof entrySchema>;

/** Something that happens to an item without money moving. */
export const stockEventSchema = z
  .object({
    id: field.id,
    kind: z.enum(STOCK_EVENT_KINDS),
    itemId: field.id,
    date: field.day,
    /** Signed for `adjust`; what was found for `count`; what was made for `batch`; 0 for `cost`. */
    quantity: field.signed,
    /** The new cost, for `cost`. */
    unitCost: field.zeroOrMore.nullable().default(null),
    /** What a `batch` used. */
    inputs: ingredientsSchema.nullable().default(null),
    reason: z.enum(STOCK_REASONS).nullable().default(null),
    note: field.text(200).default(''),
    groupId: link,
    coversSameDay: z.boolean().nullable().default(null),
    ...saved,
  })
  .refine(({ kind, quantity }) => kind === 'adjust' || quantity >= 0, {
    path: ['quantity'],
    error: 'zeroOrMore',
  })
  .refine(({ kind, quantity }) => kind === 'count' || kind === 'cost' || quantity !== 0, {
    path: ['quantity'],
    error: 'aboveZero',
  })
  .refine(({ kind, unitCost }) => (kind === 'cost') === (unitCost !== null), {
    path: ['unitCost'],
    error: 'required',
  })
  .refine(({ kind, inputs }) => (kind === 'batch') === (inputs !== null), {
    path: ['inputs'],
    error: 'required',
  })
  .refine(({ itemId, inputs }) => !inputs?.some((input) => input.itemId === itemId), {
    path: ['inputs'],
    error: 'sameItemTwice',
  });
export type StockEvent = z.output<typeof stockEventSchema>;

/** A small fact that belongs with the book, such as a dismissed tip or the mark of an imported file. */
export const memoSchema = z.object({ id: field.id, value: field.text(2000) });
