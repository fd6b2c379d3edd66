import { ValidationError } from '../errors';

/** Money, prices and quantities are whole thousandths: 12.5 is 12500. */
export type Thousandths = number;

export const ONE: Thousandths = 1000;

/** Fifteen digits: the most that a plain decimal in a backup or spreadsheet carries exactly. */
export const MAX_EXACT: Thousandths = 999_999_999_999_999;

export function exact(value: number): Thousandths {
  if (!(Math.abs(value) <= MAX_EXACT)) throw new ValidationError('tooLarge');
  return value;
}

/** The smallest everyday amount in a currency with so many digits. */
export function smallestAmount(digits: number): Thousandths {
  return 10 ** (3 - digits);
}

/** A fraction of thousandths, rounded half away from zero to `digits` decimals: R in docs/rules.md. */
export function roundRatio(numerator: bigint, denominator: bigint, digits: number): Thousandths {
  const step = BigInt(smallestAmount(digits));
  const divisor = denominator * step;
  const size = ((numerator < 0n ? -numerator : numerator) * 2n + divisor) / (divisor * 2n);
  return exact(Number((numerator < 0n ? -size : size) * step));
}

/** R(value × part ÷ whole), for a whole above zero. */
export function share(value: Thousandths, part: number, whole: number, digits: number): Thousandths {
  return roundRatio(BigInt(value) * BigInt(part), BigInt(whole), digits);
}

export function amountFor(quantity: Thousandths, unitPrice: Thousandths, digits: number): Thousandths {
  return share(unitPrice, quantity, ONE, digits);
}

/** Lets a form skip working out a product that saving would refuse. */
export function fitsExactly(quantity: Thousandths, unitPrice: Thousandths): boolean {
  return Math.abs(quantity) <= MAX_EXACT && Math.abs(quantity * unitPrice) / ONE < MAX_EXACT / 2;
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function totalOf(things: readonly { amount: Thousandths }[]): Thousandths {
  return things.reduce((total, { amount }) => total + amount, 0);
}

/** Unlike `-value`, never gives −0, which would be shown with its sign. */
export function opposite(value: number): number {
  return 0 - value;
}

/** Splits a total in proportion to weights, by largest remainder, so that the parts add up to it. */
export function spread(total: Thousandths, weights: readonly number[], digits: number): Thousandths[] {
  const whole = BigInt(sum(weights));
  const step = [digits, Math.max(digits, 2)].map(smallestAmount).find((coin) => total % coin === 0) ?? 1;
  const steps = total / step;
  const parts = weights.map((weight) => {
    const scaled = BigInt(steps) * BigInt(weight);
    return { steps: Number(scaled / whole), remainder: Number(scaled % whole) };
  });
  const spare = steps - sum(parts.map((part) => part.steps));
  for (const part of [...parts].sort((a, b) => b.remainder - a.remainder).slice(0, spare)) part.steps += 1;
  return parts.map((part) => part.steps * step);
}

/** For showing and for files only: never add or multiply the result. */
export function toDecimal(value: Thousandths): number {
  return value / ONE;
}

/** How many decimals it takes to show a value in full. */
export function decimalsIn(value: Thousandths): number {
  return [1000, 100, 10, 1].findIndex((step) => value % step === 0);
}

/** What a field holds, as an amount to say or count out: 0 while it is empty or cannot be read. */
export function amountOrZero(typed: Thousandths | null): Thousandths {
  return typed !== null && typed > 0 && typed <= MAX_EXACT ? typed : 0;
}
