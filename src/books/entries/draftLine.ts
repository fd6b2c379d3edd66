import type { Line } from './entry';
import {
  amountFor,
  amountOrZero,
  fitsExactly,
  MAX_EXACT,
  ONE,
  share,
  type Thousandths,
} from '../numbers/money';
import { newId } from '../records/id';
import type { TransactionType } from '../records/kinds';
import { isMeasured } from '../records/measures';
import { unitCostOf, type ItemWithStock } from '../stock/movement';

// One line of the transaction form. A figure that the app filled in never replaces one that the user gave.

/** A number in a field: null when empty, NaN when it cannot be read. */
export type Typed = Thousandths | null;

/** An item as the form sees it. For a purchase, it has what was last paid for it. */
export type ShelfItem = ItemWithStock & { lastBought?: Pick<ItemWithStock, 'costValue' | 'costQuantity'> };

export interface DraftLine {
  id: string;
  item: ShelfItem | null;
  quantity: Typed;
  unitPrice: Typed;
  amount: Typed;
  /** The quantity and price are those of the item's pack. */
  inPacks: boolean;
  /** The price, and so the amount, came from the item and not from the user. */
  filledIn: boolean;
  /** Weighed goods whose quantity the user has not given. It follows the amount: "sugar for 20". */
  byAmount: boolean;
}

export function emptyLine(id: string = newId()): DraftLine {
  return {
    id,
    item: null,
    quantity: null,
    unitPrice: null,
    amount: null,
    inPacks: false,
    filledIn: false,
    byAmount: false,
  };
}

export function isNumber(value: Typed): value is Thousandths {
  return value !== null && Math.abs(value) <= MAX_EXACT;
}

function quantityWorth(amount: Typed, unitPrice: Thousandths): Thousandths {
  const given = amountOrZero(amount);
  return given > 0 && fitsExactly(given, (ONE * ONE) / unitPrice)
    ? Math.max(1, share(given, ONE, unitPrice, 3))
    : ONE;
}

/** A new quantity or price fills in the amount. A typed amount takes away a price that the item filled in. */
export function changeLine(line: DraftLine, change: Partial<DraftLine>, digits: number): DraftLine {
  if (change.amount !== undefined && line.byAmount && !line.inPacks && line.unitPrice)
    return { ...line, ...change, quantity: quantityWorth(change.amount, line.unitPrice), filledIn: false };
  if ('amount' in change)
    return { ...line, ...change, unitPrice: line.filledIn ? null : line.unitPrice, filledIn: false };
  const byAmount = line.byAmount && !('quantity' in change);
  const next = { ...line, byAmount, filledIn: line.filledIn && !('unitPrice' in change), ...change };
  const { quantity, unitPrice } = next;
  if (!isNumber(quantity) || !isNumber(unitPrice)) return next;
  return {
    ...next,
    amount: fitsExactly(quantity, unitPrice) ? amountFor(quantity, unitPrice, digits) : null,
  };
}

/** What one is sold for, or what one last cost. */
export function usualPrice(item: ShelfItem, type: TransactionType, inPacks: boolean): Typed {
  const bought = item.lastBought ?? item;
  const price = type === 'sale' ? item.salePrice : type === 'purchase' ? unitCostOf(bought) || null : null;
  if (price === null || !inPacks || !item.pack) return price;
  return type === 'sale'
    ? amountFor(item.pack.size, price, 3)
    : share(bought.costValue, item.pack.size, bought.costQuantity, 2);
}

/** Fills in the item's price, unless the user has given a price or an amount. */
export function priced(line: DraftLine, type: TransactionType, digits: number): DraftLine {
  const { item, filledIn, amount, inPacks } = line;
  if (!item || (!filledIn && (amount ?? line.unitPrice) !== null)) return line;
  const unitPrice = usualPrice(item, type, inPacks);
  return changeLine({ ...line, amount: null }, { unitPrice, filledIn: true }, digits);
}

function sellsByAmount(item: ShelfItem | null, type: TransactionType): boolean {
  return type === 'sale' && item?.kind === 'stock' && !!item.salePrice && isMeasured(item.unit);
}

/** Links a line to an item. A purchase with no quantity yet is one pack. */
export function withItem(
  given: DraftLine,
  item: ShelfItem,
  type: TransactionType,
  digits: number,
): DraftLine {
  if (given.item?.id === item.id) return given;
  // The last item's weight and price say nothing of this one's.
  const line = given.byAmount ? { ...given, quantity: null, unitPrice: null } : given;
  const counts = type === 'sale' || type === 'purchase';
  const quantity = line.quantity ?? (counts ? (item.kind === 'asset' ? item.quantity || ONE : ONE) : null);
  const inPacks = item.pack !== null && (line.inPacks || (line.quantity === null && type === 'purchase'));
  const byAmount = line.quantity === null && sellsByAmount(item, type);
  const linked = { ...line, item, quantity, inPacks, byAmount };
  if (byAmount && !line.filledIn && line.amount !== null)
    return changeLine(
      { ...linked, unitPrice: line.unitPrice ?? item.salePrice },
      { amount: line.amount },
      digits,
    );
  return priced(line.amount === null ? changeLine(linked, {}, digits) : linked, type, digits);
}

/** A saved line that was sold by amount is corrected in the same way. */
export function asSold(line: DraftLine, type: TransactionType): DraftLine {
  const { item, quantity, unitPrice, amount } = line;
  const weighedOut =
    !!quantity && !!unitPrice && quantity % ONE !== 0 && quantity === quantityWorth(amount, unitPrice);
  return { ...line, byAmount: weighedOut && sellsByAmount(item, type) };
}

/** A purchase that fills whole packs is shown in packs. */
export function asBought(line: DraftLine, type: TransactionType, digits: number): DraftLine {
  const { item, quantity, unitPrice, amount } = line;
  if (type !== 'purchase' || !item?.pack || !quantity || quantity % item.pack.size !== 0) return line;
  const { size } = item.pack;
  const packed = { ...line, inPacks: true, quantity: share(quantity, ONE, size, 3) };
  if (!isNumber(unitPrice) || !fitsExactly(size, unitPrice)) return { ...packed, unitPrice: null };
  // A unit's price is a rounded share of its pack's, which the amount still holds exactly.
  const paid = isNumber(amount) ? share(amount, size, quantity, digits) : 0;
  return {
    ...packed,
    unitPrice: share(paid, ONE, size, 3) === unitPrice ? paid : amountFor(size, unitPrice, 3),
  };
}

/** One more or one fewer. A line with no price of its own grows in proportion. */
export function stepLine(line: DraftLine, by: 1 | -1, digits: number): DraftLine {
  const before = isNumber(line.quantity) ? line.quantity : ONE;
  const quantity = before + by * ONE;
  if (line.byAmount && !line.inPacks && before % ONE !== 0 && line.amount && line.unitPrice)
    return changeLine(line, { amount: line.amount + by * amountFor(ONE, line.unitPrice, digits) }, digits);
  if (isNumber(line.unitPrice) || !isNumber(line.amount) || before === 0)
    return changeLine(line, { quantity }, digits);
  return { ...line, quantity, amount: share(line.amount, quantity, before, digits) };
}

/** The books hold the base unit, whatever pack it was entered in. */
export function toLine({ id, item, quantity, unitPrice, amount, inPacks }: DraftLine): Line {
  const line = {
    id,
    itemId: item?.id ?? null,
    quantity,
    unitPrice,
    amount: amount as Thousandths,
    recipe: null,
  };
  if (!inPacks || !item?.pack || !isNumber(quantity)) return line;
  const { size } = item.pack;
  return {
    ...line,
    // Saving refuses what is too large.
    quantity: fitsExactly(quantity, size) ? amountFor(quantity, size, 3) : MAX_EXACT + 1,
    unitPrice:
      isNumber(unitPrice) && fitsExactly(unitPrice, (ONE * ONE) / size)
        ? share(unitPrice, ONE, size, 3)
        : unitPrice,
  };
}

/** The field of a basket's line that has to be mended before it can be saved. */
export function faultOf({
  quantity,
  unitPrice,
  amount,
}: DraftLine): 'quantity' | 'unitPrice' | 'amount' | null {
  if (quantity !== null && !(isNumber(quantity) && quantity > 0)) return 'quantity';
  if (unitPrice !== null && !isNumber(unitPrice)) return 'unitPrice';
  return isNumber(amount) && amount > 0 ? null : 'amount';
}
