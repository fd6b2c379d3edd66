import { decimalsIn, MAX_EXACT, ONE, roundRatio, share, type Thousandths } from '../numbers/money';
import type { PlanNumbers, Product } from './records';
import type { Base } from './trade';

/** The answers on price and cost. */
export type PriceAnswers = Pick<
  PlanNumbers,
  'products' | 'soldPer' | 'fixedCosts' | 'ownerPay' | 'workingDays'
>;

type Priced = Product & { price: Thousandths; cost: Thousandths };

const known = (value: number | null): value is number =>
  value !== null && Number.isInteger(value) && value >= 0 && value <= MAX_EXACT;

export function isBlankProduct({ name, price, cost, perDay }: Product): boolean {
  return name.trim() === '' && (price ?? cost ?? perDay) === null;
}

/** False while a form holds something that is no number, which must not count as 0. */
function isReadable({ products, fixedCosts, ownerPay, workingDays }: PriceAnswers): boolean {
  const figures = [
    fixedCosts,
    ownerPay,
    ...products.flatMap(({ price, cost, perDay }) => [price, cost, perDay]),
  ];
  return (
    figures.every((figure) => figure === null || known(figure)) &&
    known(workingDays) &&
    workingDays >= 1 &&
    workingDays <= 31
  );
}

/** The products that have a price and a cost, and sales if any has. */
function counted({ products }: PriceAnswers): Priced[] {
  const priced = products.filter((product): product is Priced => known(product.price) && known(product.cost));
  const sold = priced.filter(({ perDay }) => perDay);
  return sold.length > 0 ? sold : priced;
}

/** The products that the sums go without. */
export function leftOut(answers: PriceAnswers): Product[] {
  const used: Product[] = counted(answers);
  return used.length === 0 || !isReadable(answers)
    ? []
    : answers.products.filter((product) => !isBlankProduct(product) && !used.includes(product));
}

/** Below so many a day, a day's figure rounded up would ask for far too much. */
const FEWEST_A_DAY = 4;

export type BreakEven =
  | { kind: 'unknown' | 'unreadable' | 'belowCost' | 'nothingToCover' }
  | {
      kind: 'units';
      perMonth: number;
      /** The period in which it is best said, how many to sell in it, and how many of each product. */
      per: 'day' | 'month';
      units: number;
      mix: { product: Product; units: number }[];
    };

const upTo = (part: bigint, whole: bigint): number => Number((part + whole - 1n) / whole);

/** How many must be sold to cover the fixed costs and the owner's pay, in the mix that is expected. */
export function breakEven(answers: PriceAnswers): BreakEven {
  if (!isReadable(answers)) return { kind: 'unreadable' };
  const products = counted(answers);
  if (products.length === 0) return { kind: 'unknown' };
  const weightOf = ({ perDay }: Product): bigint => BigInt(perDay || 1);
  const weight = products.reduce((total, product) => total + weightOf(product), 0n);
  const margin = products.reduce(
    (total, product) => total + weightOf(product) * BigInt(product.price - product.cost),
    0n,
  );
  if (margin <= 0n) return { kind: 'belowCost' };
  const toCover = BigInt((answers.fixedCosts ?? 0) + (answers.ownerPay ?? 0));
  if (toCover === 0n) return { kind: 'nothingToCover' };
  const perMonth = upTo(toCover * weight, margin);
  const daily = answers.soldPer === 'day' && perMonth >= FEWEST_A_DAY * answers.workingDays;
  const periods = BigInt(daily ? answers.workingDays : 1);
  const mix = products.map((product) => ({
    product,
    units: upTo(toCover * weightOf(product), margin * periods),
  }));
  const units = mix.reduce((total, each) => total + each.units, 0);
  return { kind: 'units', perMonth, per: daily ? 'day' : 'month', units, mix };
}

export interface UsualMonth extends Base {
  /** The owner's pay is taken home, so it is not among the costs. */
  leftAfterPay: Thousandths;
  unitsPerMonth: Thousandths;
}

/** The month that the answers describe; null until they say how many are sold, or if it is past the exact range. */
export function usualMonth(answers: PriceAnswers, digits: number): UsualMonth | null {
  const products = counted(answers);
  if (!isReadable(answers) || !products.some(({ perDay }) => perDay)) return null;
  const periods = BigInt(answers.soldPer === 'day' ? answers.workingDays : 1);
  const monthly = (each: (product: Priced) => Thousandths): bigint =>
    products.reduce((total, product) => total + BigInt(product.perDay ?? 0) * BigInt(each(product)), 0n) *
    periods;
  const [sold, used] = [monthly(({ price }) => price), monthly(({ cost }) => cost)];
  const fixed = answers.fixedCosts ?? 0;
  if (sold + used + BigInt(fixed) * BigInt(ONE) > 10n ** 17n) return null;
  const [income, goods] = [roundRatio(sold, BigInt(ONE), digits), roundRatio(used, BigInt(ONE), digits)];
  const costs = goods + fixed;
  const leftAfterPay = income - costs - (answers.ownerPay ?? 0);
  return { income, goods, costs, leftAfterPay, unitsPerMonth: Number(monthly(() => 1)) };
}

export type Tried = 'price' | 'cost' | 'perDay';

/** A price, a cost or a day's sales changed by so many percent, rounded as the owner would type it. */
export function triedAt(value: number | null, figure: Tried, percent: number, digits: number): number | null {
  const factor = Math.max(0, 100 + percent);
  if (!known(value) || value * factor > 50 * MAX_EXACT) return value;
  return share(value, factor, 100, Math.max(figure === 'perDay' ? 2 : digits, decimalsIn(value)));
}
