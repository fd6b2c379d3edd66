import { ONE, roundRatio, sum, type Thousandths } from '../numbers/money';
import type { PlanNumbers, Product } from './records';

type Priced = Product & { price: Thousandths; cost: Thousandths };

const known = (value: number | null): value is number =>
  Number.isSafeInteger(value) && (value as number) >= 0;
const orZero = (value: number | null): number => (known(value) ? value : 0);

function priced({ products }: PlanNumbers): Priced[] {
  return products.filter((product): product is Priced => known(product.price) && known(product.cost));
}

function workingDaysOf({ workingDays }: PlanNumbers): number {
  return Number.isInteger(workingDays) && workingDays >= 1 && workingDays <= 31 ? workingDays : 0;
}

export type BreakEven =
  | { kind: 'unknown' }
  | { kind: 'belowCost' }
  | { kind: 'nothingToCover' }
  | { kind: 'units'; perMonth: number; perDay: number };

/** How many must be sold to cover the fixed costs and the owner's pay, in the mix that is expected. */
export function breakEven(numbers: PlanNumbers): BreakEven {
  const products = priced(numbers);
  const days = workingDaysOf(numbers);
  if (products.length === 0 || days === 0) return { kind: 'unknown' };
  const mixed = products.some(({ perDay }) => orZero(perDay) > 0);
  const weightOf = ({ perDay }: Product): bigint => BigInt(mixed ? orZero(perDay) : 1);
  const weight = products.reduce((total, product) => total + weightOf(product), 0n);
  const margin = products.reduce(
    (total, product) => total + weightOf(product) * BigInt(product.price - product.cost),
    0n,
  );
  if (margin <= 0n) return { kind: 'belowCost' };
  const toCover = BigInt(orZero(numbers.fixedCosts) + orZero(numbers.ownerPay));
  if (toCover === 0n) return { kind: 'nothingToCover' };
  const perMonth = Number((toCover * weight + margin - 1n) / margin);
  return { kind: 'units', perMonth, perDay: Math.ceil(perMonth / days) };
}

export interface UsualMonth {
  income: Thousandths;
  /** What the goods sold cost. */
  goods: Thousandths;
  /** The goods and the fixed costs. The owner's pay is taken home, which is not a cost. */
  costs: Thousandths;
  leftAfterPay: Thousandths;
  unitsPerDay: Thousandths;
}

/** The month that the answers describe; null until they say how many are sold, or if it is past the exact range. */
export function usualMonth(numbers: PlanNumbers, digits: number): UsualMonth | null {
  const products = priced(numbers);
  const unitsPerDay = sum(products.map(({ perDay }) => orZero(perDay)));
  const days = workingDaysOf(numbers);
  if (unitsPerDay === 0 || days === 0) return null;
  const monthly = (figure: 'price' | 'cost'): bigint =>
    products.reduce(
      (total, product) => total + BigInt(orZero(product.perDay)) * BigInt(product[figure]),
      0n,
    ) * BigInt(days);
  if (monthly('price') + monthly('cost') > 10n ** 17n) return null;
  const [income, goods] = [
    roundRatio(monthly('price'), BigInt(ONE), digits),
    roundRatio(monthly('cost'), BigInt(ONE), digits),
  ];
  const costs = goods + orZero(numbers.fixedCosts);
  return { income, goods, costs, leftAfterPay: income - costs - orZero(numbers.ownerPay), unitsPerDay };
}

export type Changes = Record<'price' | 'cost' | 'perDay', number>;

/** The answers with every price, cost and day's sales changed by so many percent. */
export function whatIf(numbers: PlanNumbers, percents: Changes): PlanNumbers {
  const changed = (product: Product, figure: keyof Changes): number | null => {
    const value = product[figure];
    return known(value) ? Math.round((value * Math.max(0, 100 + percents[figure])) / 100) : value;
  };
  return {
    ...numbers,
    products: numbers.products.map((each) => ({
      ...each,
      price: changed(each, 'price'),
      cost: changed(each, 'cost'),
      perDay: changed(each, 'perDay'),
    })),
  };
}

export interface Funding {
  needed: Thousandths;
  found: Thousandths;
  missing: Thousandths;
  /** Null where that cannot be said yet, and Infinity is never given: `never` is. */
  paybackMonths: number | 'never' | null;
}

export function fundingOf(
  numbers: PlanNumbers,
  costs: readonly { amount: Thousandths }[],
  digits: number,
): Funding {
  const needed = sum(costs.map(({ amount }) => amount));
  const found = sum([numbers.ownSavings, numbers.grant, numbers.loan].map(orZero));
  const left = usualMonth(numbers, digits)?.leftAfterPay;
  const paybackMonths =
    left === undefined || needed === 0 ? null : left > 0 ? Math.ceil(needed / left) : 'never';
  return { needed, found, missing: Math.max(0, needed - found), paybackMonths };
}
