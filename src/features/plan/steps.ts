import type { Product } from '@/books/plan/records';
import type { WholePlan } from '@/store/commands/plan';

export const IDEA = ['product', 'customers', 'place', 'competitors', 'needs'] as const;
export type IdeaField = (typeof IDEA)[number];

/** The guided path, one question to a screen. */
export const STEPS = [
  ...IDEA,
  'price',
  'cost',
  'perDay',
  'fixedCosts',
  'ownerPay',
  'startup',
  'funding',
  'forecast',
] as const;
export type Step = (typeof STEPS)[number];

export function isAnswered({ plan, costs, months }: WholePlan, step: Step): boolean {
  const { numbers } = plan;
  switch (step) {
    case 'price':
    case 'cost':
    case 'perDay':
      return (numbers.products[0]?.[step] ?? null) !== null;
    case 'fixedCosts':
    case 'ownerPay':
      return numbers[step] !== null;
    case 'startup':
      return costs.length > 0 || numbers.nothingToBuy;
    case 'funding':
      return (
        (numbers.ownSavings ?? numbers.grant ?? numbers.loan) !== null ||
        (numbers.nothingToBuy && costs.length === 0)
      );
    case 'forecast':
      return months.length > 0;
    default:
      return plan[step] !== '';
  }
}

export function percentDone(whole: WholePlan): number {
  return Math.floor((100 * STEPS.filter((step) => isAnswered(whole, step)).length) / STEPS.length);
}

export const NO_PRODUCT: Product = { name: '', price: null, cost: null, perDay: null };
