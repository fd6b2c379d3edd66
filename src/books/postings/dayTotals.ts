import { totalOf, type Thousandths } from '../numbers/money';

interface Total {
  id: string;
  amount: Thousandths;
}

interface Sale {
  amount: Thousandths;
  outsideTotals: readonly string[];
}

export interface Split {
  /** The sales and earlier totals that are in it. */
  recorded: Thousandths;
  /** The rest, which is what it adds to the books. */
  unnamed: Thousandths;
}

/** Splits each of one day's totals, which are in entry order, into what is recorded already and the rest. */
export function splitTotals<Given extends Total>(
  totals: readonly Given[],
  sales: readonly Sale[],
): (Given & Split)[] {
  let earlier = 0;
  return totals.map((total) => {
    const recorded =
      earlier + totalOf(sales.filter(({ outsideTotals }) => !outsideTotals.includes(total.id)));
    const unnamed = Math.max(0, total.amount - recorded);
    earlier += unnamed;
    return { ...total, recorded, unnamed };
  });
}
