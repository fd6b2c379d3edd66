import { z } from 'zod';
import * as field from '../records/fields';

const answer = field.text(500).default('');

const figure = field.zeroOrMore.nullable().default(null);

export const MAX_PRODUCTS = 10;
export const MAX_FORECASTS = 12;

/** The answers behind break-even, start-up money and the forecast. A figure not yet given is null. */
export const planNumbersSchema = z.object({
  products: z
    .array(z.object({ name: field.text(60), price: figure, cost: figure, perDay: figure }))
    .max(MAX_PRODUCTS, `tooMany:0:${MAX_PRODUCTS}`)
    .default([]),
  fixedCosts: figure,
  ownerPay: figure,
  workingDays: field.wholeNumber(1, 31).default(26),
  ownSavings: figure,
  grant: figure,
  loan: figure,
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
