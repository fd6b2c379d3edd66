import { z } from 'zod';
import * as field from '../fields';

const answer = field.text(500).default('');

export const planSchema = z.object({
  id: field.id,
  product: answer,
  customers: answer,
  place: answer,
  competitors: answer,
  needs: answer,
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
