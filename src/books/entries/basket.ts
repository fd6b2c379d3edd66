import { amountOrZero, ONE, share, spread } from '../numbers/money';
import { discountOf, draftTotal, subtotalOf, type Draft } from './draft';
import {
  changeLine,
  emptyLine,
  faultOf,
  isNumber,
  stepLine,
  withItem,
  type DraftLine,
  type ShelfItem,
  type Typed,
} from './draftLine';
import { handedOver } from './draftPayment';

// How a draft's lines and its total follow one another. A total that was typed is the total that is saved.

/** Typing a basket's total below its lines is how a price is haggled: the difference is the discount. */
export function withTotal(draft: Draft, total: Typed, digits: number): Partial<Draft> {
  const [line, second] = draft.lines;
  const typed = { discount: null, counted: false };
  return line && !second
    ? { ...typed, total: undefined, lines: [changeLine(line, { amount: total }, digits)] }
    : { ...typed, ...asDiscount({ ...draft, total, discount: null }) };
}

/** A typed total that the lines have reached becomes their discount, so that it follows them from then on. */
export function asDiscount(draft: Draft): Pick<Draft, 'total' | 'discount'> {
  const { total, discount, lines } = draft;
  const reached = !!total && draftTotal(draft) > 0 && total <= subtotalOf(draft) && !lines.some(faultOf);
  return reached ? { total: undefined, discount: discountOf(draft) } : { total, discount };
}

/** The form's only line has a new quantity or price. */
export function withFactor(draft: Draft, change: Partial<DraftLine>, digits: number): Partial<Draft> {
  const { lines } = withTotalInLines(draft, digits);
  return { total: undefined, lines: lines.map((line) => changeLine(line, change, digits)) };
}

/** The first item of an amount that was given before it. That amount is the whole sale's, not the price of each. */
function withFirstItem(draft: Draft, line: DraftLine, item: ShelfItem, digits: number): Partial<Draft> {
  const amount = line.quantity === null && line.unitPrice === null ? draftTotal(draft) : 0;
  const own = withItem(emptyLine(line.id), item, draft.type, digits);
  const anew = { lines: [own], discount: null, counted: false };
  if (amount > 0 && draft.counted && draft.type === 'sale' && own.amount !== null)
    return { ...anew, ...handedOver(draft, amount) };
  if (!own.byAmount && amount > (own.amount ?? 0)) return { ...anew, total: amount };
  return { lines: [withItem(line, item, draft.type, digits)], counted: false };
}

/** A tap on an item: one more of it, the first line if that names no item, or else a new line. */
export function withOneMore(draft: Draft, item: ShelfItem, digits: number): Partial<Draft> {
  const [first, second] = draft.lines;
  if (first?.item === null && !second) return withFirstItem(draft, first, item, digits);
  const isIts = (line: DraftLine): boolean => line.item?.id === item.id;
  const lines = draft.lines.some(isIts)
    ? draft.lines.map((line) => (isIts(line) ? stepLine(line, 1, digits) : line))
    : [...draft.lines, withItem(emptyLine(), item, draft.type, digits)];
  // A tap never makes a discount: a typed total holds only until the items pass it.
  const { total, discount } = asDiscount(draft);
  return {
    lines,
    total: total && total > subtotalOf({ lines }) ? total : undefined,
    discount: discountOf({ ...draft, total: undefined, discount }),
    counted: false,
  };
}

/** What leaves the basket takes its share of the discount with it. */
export function withoutOne(draft: Draft, line: DraftLine, digits: number): Partial<Draft> {
  const left = isNumber(line.quantity) && line.quantity > ONE ? [stepLine(line, -1, digits)] : [];
  const lines = draft.lines.flatMap((each) => (each.id === line.id ? left : each));
  if (lines.length === 0)
    return { lines: [emptyLine(line.id)], discount: null, total: undefined, received: null };
  const discount = discountOf(draft);
  return {
    lines,
    total: discount ? undefined : asDiscount(draft).total || undefined,
    discount: discount && (share(discount, subtotalOf({ lines }), subtotalOf(draft), digits) || null),
  };
}

/** Puts a typed total where it can only belong: in the only line, in the only one with no price, or in the discount. */
export function withTotalInLines(draft: Draft, digits: number): Draft {
  const { lines, total } = draft;
  if (total === undefined) return draft;
  if (lines.length === 1) return { ...draft, ...withTotal(draft, total, digits) };
  const [open, another] = lines.filter(({ amount }) => amount === null);
  const amount = draftTotal(draft) - subtotalOf(draft);
  const filled = {
    ...draft,
    lines: lines.map((line) => (line === open && !another && amount > 0 ? { ...line, amount } : line)),
  };
  return { ...filled, ...asDiscount(filled) };
}

/** How far a typed total is above lines that all have their price. */
export function excessOf(draft: Draft): number {
  return draft.lines.some(faultOf) ? 0 : amountOrZero(draftTotal(draft) - subtotalOf(draft));
}

/** The excess was for things that are not named. */
export function withOtherThings(draft: Draft): Draft {
  const lines = [...draft.lines];
  const place = lines.findIndex(({ item }) => item === null);
  const { id, amount } = lines[place] ?? emptyLine();
  lines[place < 0 ? lines.length : place] = { ...emptyLine(id), amount: (amount ?? 0) + excessOf(draft) };
  return { ...draft, lines, total: undefined };
}

/** The excess was in the prices, and is shared in proportion. */
export function withHigherPrices(draft: Draft, digits: number): Draft {
  const amounts = draft.lines.map(({ amount }) => amountOrZero(amount));
  const rises = spread(excessOf(draft), amounts, digits);
  const lines = draft.lines.map((line, place) => ({
    ...line,
    unitPrice: null,
    amount: amountOrZero(line.amount) + (rises[place] ?? 0),
  }));
  return { ...draft, lines, total: undefined };
}

/** A typed discount comes off the lines. */
export function withDiscount(draft: Draft, discount: Typed, digits: number): Partial<Draft> {
  return { lines: withTotalInLines(draft, digits).lines, total: undefined, discount };
}
