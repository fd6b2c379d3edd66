import type { Line, Transaction } from '../entries/entry';
import { amountFor, fitsExactly, sum, type Thousandths } from '../numbers/money';
import type { Shift } from '../records/shift';

/** How far a line is below an item's price. Goods that are sold by amount have a rounded quantity, which is no discount. */
export function belowPrice({ quantity, amount }: Line, price: Thousandths, digits: number): Thousandths {
  if (quantity === null || !fitsExactly(quantity, price)) return 0;
  return amount < amountFor(quantity - 1, price, digits) ? amountFor(quantity, price, digits) - amount : 0;
}

/** All that a sale let off: its discount, and any price that was typed lower. */
export function letOffIn({ lines, discount, digits }: Transaction, prices: Shift['prices']): Thousandths {
  const priceOf = (line: Line): Thousandths =>
    prices.find(({ itemId }) => itemId === line.itemId)?.price ?? 0;
  return discount + sum(lines.map((line) => belowPrice(line, priceOf(line), digits)));
}
