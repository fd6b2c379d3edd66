import type { Day } from '@/books/day';
import { newId } from '@/books/id';
import { BUILT_IN, creditKind, type TransactionType } from '@/books/kinds';
import { amountFor, fitsExactly, MAX_EXACT, ONE, share, sum, type Thousandths } from '@/books/money';
import { Problem } from '@/books/problem';
import { unitCostOf } from '@/books/stock/movement';
import type { ItemOnShelf } from '@/store/lookups';
import type { Line, Transaction } from '@/store/transactions';

/** A number in a field: null when empty, NaN when it cannot be read. */
type Typed = Thousandths | null;

export interface DraftLine {
  id: string;
  item: ItemOnShelf | null;
  quantity: Typed;
  unitPrice: Typed;
  amount: Typed;
  /** The quantity and price are those of the item's pack. */
  inPacks: boolean;
}

/** What the transaction form holds. It always has at least one line. */
export interface Draft {
  id: string;
  type: TransactionType;
  date: Day;
  /** Null is the first category of the type. */
  categoryId: string | null;
  lines: DraftLine[];
  discount: Typed;
  walletId: string;
  /** Who it is on credit with; null when it is paid at once. */
  personId: string | null;
  paid: Typed;
  paidId: string;
  /** The cash handed over, to work out the change. It is not recorded. */
  received: Typed;
  note: string;
  dayTotal: boolean;
}

export function emptyLine(id: string = newId()): DraftLine {
  return { id, item: null, quantity: null, unitPrice: null, amount: null, inPacks: false };
}

/** Every new draft has its own id, so saving it twice cannot make two records. */
export function newDraft(type: TransactionType, date: Day, walletId: string): Draft {
  const id = newId();
  const nothing = { categoryId: null, discount: null, personId: null, paid: null, received: null };
  return {
    id,
    type,
    date,
    walletId,
    lines: [emptyLine(id)],
    paidId: newId(),
    note: '',
    dayTotal: false,
    ...nothing,
  };
}

export function isNumber(value: Typed): value is Thousandths {
  return value !== null && Math.abs(value) <= MAX_EXACT;
}

/** A new quantity or price fills in the amount, which the user can then still edit. */
export function changeLine(line: DraftLine, change: Partial<DraftLine>, digits: number): DraftLine {
  const next = { ...line, ...change };
  const { quantity, unitPrice } = next;
  if ('amount' in change || !isNumber(quantity) || !isNumber(unitPrice)) return next;
  return {
    ...next,
    amount: fitsExactly(quantity, unitPrice) ? amountFor(quantity, unitPrice, digits) : null,
  };
}

function usualPrice(item: ItemOnShelf, type: TransactionType, inPacks: boolean): Typed {
  const price = type === 'sale' ? item.salePrice : type === 'purchase' ? unitCostOf(item) || null : null;
  if (price === null || !inPacks || !item.pack) return price;
  return type === 'sale'
    ? amountFor(item.pack.size, price, 3)
    : share(item.costValue, item.pack.size, item.costQuantity, 2);
}

function hasItemsPrice({ item, unitPrice, inPacks }: DraftLine, type: TransactionType): boolean {
  return item !== null && unitPrice !== null && unitPrice === usualPrice(item, type, inPacks);
}

/** Links a line to an item. What the user has typed stays; the item fills in the rest. */
export function withItem(
  line: DraftLine,
  item: ItemOnShelf,
  type: TransactionType,
  digits: number,
): DraftLine {
  if (line.item?.id === item.id) return line;
  const counts = type === 'sale' || type === 'purchase';
  const quantity = line.quantity ?? (counts ? (item.kind === 'asset' ? item.quantity || ONE : ONE) : null);
  const inPacks = item.pack !== null && (line.inPacks || (line.quantity === null && type === 'purchase'));
  const linked = { ...line, item, quantity, inPacks };
  const filledIn = hasItemsPrice(line, type) && line.amount === changeLine(line, {}, digits).amount;
  if (line.amount !== null && !filledIn) return linked;
  return changeLine({ ...linked, amount: null }, { unitPrice: usualPrice(item, type, inPacks) }, digits);
}

/** The same goods for the same amount, counted in packs; null unless they fill whole packs. */
function asWholePacks(line: DraftLine, digits: number): DraftLine | null {
  const { item, quantity, unitPrice, amount } = line;
  if (!item?.pack || !quantity || quantity % item.pack.size !== 0) return null;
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

/** What was bought by the pack is shown by the pack. */
export function asBought(line: DraftLine, type: TransactionType, digits: number): DraftLine {
  return (type === 'purchase' && asWholePacks(line, digits)) || line;
}

/** Keeps the goods and the amount. What does not fill whole packs becomes the nearest number of them. */
export function inPacksOrNot(
  line: DraftLine,
  inPacks: boolean,
  type: TransactionType,
  digits: number,
): DraftLine {
  const { item, quantity } = line;
  if (!item?.pack) return line;
  const unitPrice = usualPrice(item, type, inPacks);
  if (!isNumber(quantity) || !fitsExactly(quantity, item.pack.size)) return { ...line, inPacks, unitPrice };
  if (!inPacks) return { ...line, ...inUnits(line), inPacks };
  const nearest = Math.max(1, Math.round(quantity / item.pack.size)) * ONE;
  return asWholePacks(line, digits) ?? changeLine(line, { inPacks, quantity: nearest, unitPrice }, digits);
}

/** One more or one fewer. A line with no price of its own grows in proportion. */
export function stepLine(line: DraftLine, by: 1 | -1, digits: number): DraftLine {
  const before = isNumber(line.quantity) ? line.quantity : ONE;
  const quantity = before + by * ONE;
  if (isNumber(line.unitPrice) || !isNumber(line.amount) || before === 0)
    return changeLine(line, { quantity }, digits);
  return { ...line, quantity, amount: share(line.amount, quantity, before, digits) };
}

/** A tap on an item: one more of it, the first line if that names no item, or else a new line. */
export function addItem(
  lines: readonly DraftLine[],
  item: ItemOnShelf,
  type: TransactionType,
  digits: number,
): DraftLine[] {
  const place = lines.findIndex((line) => line.item?.id === item.id);
  if (place >= 0) return lines.map((line, at) => (at === place ? stepLine(line, 1, digits) : line));
  const [first] = lines;
  if (first && lines.length === 1 && first.item === null) return [withItem(first, item, type, digits)];
  return [...lines, withItem(emptyLine(), item, type, digits)];
}

/** A price that was haggled for a basket does not hold for a smaller one. */
export function withoutOne({ lines }: Draft, line: DraftLine, digits: number): Partial<Draft> {
  const left = isNumber(line.quantity) && line.quantity > ONE ? [stepLine(line, -1, digits)] : [];
  return { lines: lines.flatMap((each) => (each.id === line.id ? left : each)), discount: null };
}

export function subtotalOf({ lines }: Draft): Thousandths {
  return sum(lines.map(({ amount }) => (isNumber(amount) ? amount : 0)));
}

export function totalOf(draft: Draft): Thousandths {
  return subtotalOf(draft) - (isNumber(draft.discount) ? draft.discount : 0);
}

function inUnits({
  item,
  quantity,
  unitPrice,
  inPacks,
}: DraftLine): Pick<DraftLine, 'quantity' | 'unitPrice'> {
  if (!inPacks || !item?.pack || !isNumber(quantity)) return { quantity, unitPrice };
  const { size } = item.pack;
  return {
    quantity: amountFor(quantity, size, 3),
    unitPrice: isNumber(unitPrice) ? share(unitPrice, ONE, size, 3) : unitPrice,
  };
}

/** The books hold the base unit, whatever pack it was entered in. */
export function toLine(line: DraftLine): Line {
  return { id: line.id, itemId: line.item?.id ?? null, amount: line.amount as Thousandths, ...inUnits(line) };
}

/** A change of type keeps the figures, and drops what belonged to the other type. */
export function changeType(draft: Draft, type: TransactionType, digits: number): Partial<Draft> {
  const sameSide = creditKind(type) === creditKind(draft.type);
  const personId = draft.personId === null || sameSide ? draft.personId : BUILT_IN[creditKind(type)];
  // An item's selling price is not its buying price, so a price that the item filled in follows the type.
  const lines = draft.lines.map((line) => {
    const unitPrice =
      line.item && hasItemsPrice(line, draft.type) ? usualPrice(line.item, type, line.inPacks) : null;
    return unitPrice === null ? line : changeLine(line, { unitPrice }, digits);
  });
  return { type, categoryId: null, personId, lines };
}

export function toTransaction(draft: Draft, categoryId: string | undefined): Transaction {
  const { id, type, date, note, personId, walletId, paid, paidId, lines } = draft;
  const unpriced = lines.length > 1 ? lines.find(({ amount }) => !amount) : undefined;
  if (unpriced) throw new Problem('lineNeedsAmount', 'amount', { item: unpriced.item?.name ?? '' });
  if ((draft.discount ?? 0) < 0) throw new Problem('aboveBasket', 'amount', { amount: subtotalOf(draft) });
  const equipment = lines.find(({ item }) => item?.kind === 'asset')?.item;
  if (equipment && type === 'sale') throw new Problem('sellEquipment', 'amount', { item: equipment.name });
  if (categoryId === undefined) throw new Problem('noCategory', 'categoryId');
  return {
    id,
    type,
    date,
    note,
    categoryId,
    accountId: personId ?? walletId,
    lines: lines.map(toLine),
    discount: draft.discount ?? 0,
    paid:
      personId !== null && paid !== null && paid !== 0 ? { id: paidId, amount: paid, walletId } : undefined,
    origin: draft.dayTotal ? 'dayTotal' : 'transaction',
  };
}
