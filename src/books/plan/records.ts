import { z } from 'zod';
import { quoteSchema } from '../records/account';
import * as field from '../records/fields';

const answer = field.text(500).default('');

const figure = field.zeroOrMore.nullable().default(null);

export const MAX_PRODUCTS = 10;
export const MAX_FORECASTS = 12;
export const MAX_OFFERS = 4;

const offerSchema = z.object({
  id: field.id,
  name: field.text(60),
  amount: field.aboveZero,
  quote: quoteSchema,
});
/** A loan that is being thought about. */
export type Offer = z.output<typeof offerSchema>;

/** The answers behind break-even, start-up money and the forecast. A figure not yet given is null. */
export const planNumbersSchema = z.object({
  products: z
    .array(z.object({ name: field.text(60), price: figure, cost: figure, perDay: figure }))
    .max(MAX_PRODUCTS, `tooMany:0:${MAX_PRODUCTS}`)
    .default([]),
  /** A workshop counts by the month. Each product's `perDay` is then a month's sales. */
  soldPer: z.enum(['day', 'month']).default('day'),
  fixedCosts: figure,
  ownerPay: figure,
  workingDays: field.wholeNumber(1, 31).default(26),
  nothingToBuy: z.boolean().default(false),
  ownSavings: figure,
  /** The cash that the business held when it was funded counts towards those savings. */
  savingsInCash: z.boolean().default(true),
  grant: figure,
  loan: figure,
  loanQuote: quoteSchema.nullable().default(null),
  /** The account of that loan. It counts as taken for as long as its money is in the books. */
  loanId: field.id.nullable().default(null),
  /** When she first said where the money comes from; null is the start date. */
  fundedOn: field.day.nullable().default(null),
  offers: z.array(offerSchema).max(MAX_OFFERS, `tooMany:0:${MAX_OFFERS}`).default([]),
  /** The months that the app filled in, and that were not edited since. */
  filled: z.array(z.object({ month: field.month, fromAnswers: z.boolean() })).default([]),
  /** Calendar months, from 1 to 12. */
  goodMonths: z.array(field.wholeNumber(1, 12)).max(12).default([]),
  slowMonths: z.array(field.wholeNumber(1, 12)).max(12).default([]),
});
export type PlanNumbers = z.output<typeof planNumbersSchema>;
export type Product = PlanNumbers['products'][number];

export const planSchema = z.object({
  id: field.id,
  product: answer,
  customers: answer,
  place: answer,
  competitors: answer,
  needs: answer,
  numbers: planNumbersSchema.prefault({}),
  /** Set once the next year's plan has begun; the current plan has none. */
  closedOn: field.day.nullable().default(null),
  updatedAt: field.moment,
});
export type Plan = z.output<typeof planSchema>;

export const startupCostSchema = z.object({
  id: field.id,
  planId: field.id,
  label: field.requiredText(200),
  amount: field.zeroOrMore,
  order: field.order,
  /** The purchase that paid for it. It counts as bought for as long as that entry exists. */
  entryId: field.id.nullable().default(null),
});
export type StartupCost = z.output<typeof startupCostSchema>;

export const forecastSchema = z.object({
  id: field.id,
  planId: field.id,
  month: field.month,
  expectedIncome: field.zeroOrMore,
  expectedCosts: field.zeroOrMore,
});
export type Forecast = z.output<typeof forecastSchema>;
export type Expected = Pick<Forecast, 'month' | 'expectedIncome' | 'expectedCosts'>;
