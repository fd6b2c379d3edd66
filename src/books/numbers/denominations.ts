import { currencyDigits } from './currency';
import { ONE, smallestAmount, type Thousandths } from './money';

/** Notes, then coins, in everyday use. A value that exists as both is listed as the commoner one. */
const IN_USE: Record<string, [notes: number[], coins: number[]]> = {
  USD: [
    [100, 50, 20, 10, 5, 1],
    [0.25, 0.1, 0.05, 0.01],
  ],
  EUR: [
    [200, 100, 50, 20, 10, 5],
    [2, 1, 0.5, 0.2, 0.1, 0.05, 0.02, 0.01],
  ],
  // Africa
  XOF: [
    [10000, 5000, 2000, 1000, 500],
    [250, 200, 100, 50, 25, 10, 5],
  ],
  XAF: [
    [10000, 5000, 2000, 1000, 500],
    [200, 100, 50, 25, 10, 5],
  ],
  CDF: [[20000, 10000, 5000, 1000, 500, 200, 100, 50], []],
  EGP: [
    [200, 100, 50, 20, 10, 5],
    [1, 0.5, 0.25],
  ],
  ETB: [
    [200, 100, 50, 10, 5],
    [1, 0.5, 0.25, 0.1, 0.05],
  ],
  GHS: [
    [200, 100, 50, 20, 10, 5, 2, 1],
    [0.5, 0.2, 0.1],
  ],
  GNF: [[20000, 10000, 5000, 2000, 1000, 500, 100], []],
  KES: [
    [1000, 500, 200, 100, 50],
    [20, 10, 5, 1],
  ],
  MAD: [
    [200, 100, 50, 20],
    [10, 5, 2, 1, 0.5, 0.2, 0.1],
  ],
  MGA: [
    [20000, 10000, 5000, 2000, 1000, 500, 200, 100],
    [50, 20, 10],
  ],
  MWK: [
    [5000, 2000, 1000, 500, 200, 100, 50, 20],
    [10, 5, 1],
  ],
  MZN: [
    [1000, 500, 200, 100, 50, 20],
    [10, 5, 2, 1, 0.5],
  ],
  NGN: [[1000, 500, 200, 100, 50, 20, 10, 5], []],
  RWF: [
    [5000, 2000, 1000, 500],
    [100, 50, 20, 10, 5],
  ],
  TND: [
    [50, 20, 10],
    [5, 2, 1, 0.5, 0.2, 0.1, 0.05, 0.02, 0.01],
  ],
  TZS: [
    [10000, 5000, 2000, 1000],
    [500, 200, 100, 50],
  ],
  UGX: [
    [50000, 20000, 10000, 5000, 2000, 1000],
    [500, 200, 100, 50],
  ],
  ZAR: [
    [200, 100, 50, 20, 10],
    [5, 2, 1, 0.5, 0.2, 0.1],
  ],
  ZMW: [
    [500, 200, 100, 50, 20, 10],
    [5, 2, 1, 0.5, 0.1, 0.05],
  ],
  // Latin America and the Caribbean
  BOB: [
    [200, 100, 50, 20, 10],
    [5, 2, 1, 0.5, 0.2, 0.1],
  ],
  BRL: [
    [200, 100, 50, 20, 10, 5, 2],
    [1, 0.5, 0.25, 0.1, 0.05],
  ],
  CLP: [
    [20000, 10000, 5000, 2000, 1000],
    [500, 100, 50, 10],
  ],
  COP: [
    [100000, 50000, 20000, 10000, 5000, 2000],
    [1000, 500, 200, 100, 50],
  ],
  CRC: [
    [20000, 10000, 5000, 2000, 1000],
    [500, 100, 50, 25, 10],
  ],
  DOP: [
    [2000, 1000, 500, 200, 100, 50],
    [25, 10, 5, 1],
  ],
  GTQ: [
    [200, 100, 50, 20, 10, 5],
    [1, 0.5, 0.25, 0.1, 0.05],
  ],
  HNL: [
    [500, 200, 100, 50, 20, 10, 5, 2, 1],
    [0.5, 0.2, 0.1, 0.05],
  ],
  HTG: [
    [1000, 500, 250, 100, 50, 25, 10],
    [5, 1],
  ],
  JMD: [
    [5000, 2000, 1000, 500, 100, 50],
    [20, 10, 5, 1],
  ],
  MXN: [
    [1000, 500, 200, 100, 50, 20],
    [10, 5, 2, 1, 0.5],
  ],
  NIO: [
    [1000, 500, 200, 100, 50, 20, 10],
    [5, 1, 0.5, 0.25, 0.1],
  ],
  PEN: [
    [200, 100, 50, 20, 10],
    [5, 2, 1, 0.5, 0.2, 0.1],
  ],
  PYG: [
    [100000, 50000, 20000, 10000, 5000, 2000],
    [1000, 500, 100, 50],
  ],
  // South Asia
  BDT: [
    [1000, 500, 200, 100, 50, 20, 10],
    [5, 2, 1],
  ],
  INR: [
    [500, 200, 100, 50, 20, 10],
    [5, 2, 1],
  ],
  LKR: [
    [5000, 1000, 500, 100, 50, 20],
    [10, 5, 2, 1],
  ],
  NPR: [
    [1000, 500, 100, 50, 20, 10, 5],
    [2, 1],
  ],
  PKR: [
    [5000, 1000, 500, 100, 50, 20, 10],
    [5, 2, 1],
  ],
};

export interface Piece {
  value: Thousandths;
  isNote: boolean;
}

/** So many of one note or coin. */
export interface Pile extends Piece {
  count: number;
}

/** From the largest to the smallest. A currency that is not listed gets a 1-2-5 series. */
export function piecesOf(currency: string): Piece[] {
  const listed = IN_USE[currency];
  if (listed)
    return listed.flatMap((values, kind) =>
      values.map((value) => ({ value: Math.round(value * ONE), isNote: kind === 0 })),
    );
  const least = smallestAmount(Math.min(1, currencyDigits(currency)));
  const values = [1000, 100, 10, 1].flatMap((power) => [5, 2, 1].map((first) => first * power * least));
  return [10_000 * least, ...values].map((value) => ({ value, isNote: value >= 100 * least }));
}

/**
 * An amount as piles, the largest first. `rest` is what no coin can pay. Largest-first alone would leave
 * 5 over from 30 in coins of 25 and 10, so a pile gives a piece back where that lets the amount come out.
 */
export function asPiles(amount: Thousandths, pieces: readonly Piece[]): { piles: Pile[]; rest: Thousandths } {
  const [piece, ...smaller] = pieces;
  if (!piece || amount === 0) return { piles: [], rest: amount };
  const taking = (count: number): { piles: Pile[]; rest: Thousandths } => {
    const { piles, rest } = asPiles(amount - count * piece.value, smaller);
    return { piles: count > 0 ? [{ ...piece, count }, ...piles] : piles, rest };
  };
  const most = Math.floor(amount / piece.value);
  const greedy = taking(most);
  if (greedy.rest === 0 || most === 0 || piece.value % (smaller[0]?.value ?? piece.value) === 0)
    return greedy;
  const gentler = taking(most - 1);
  return gentler.rest < greedy.rest ? gentler : greedy;
}
