import type { Day } from '../calendar/day';
import { ValidationError } from '../errors';
import { fitsExactly, ONE, share, sum, type Thousandths } from '../numbers/money';
import { newId } from '../records/id';
import { BUILT_IN, creditKind, type TransactionType } from '../records/kinds';
import { isInLot, type TagLink } from '../records/tag';
import { atUnitCost, unitCostOf, type ItemWithStock } from '../stock/movement';
import {
  emptyLine,
  faultOf,
  isNumber,
  priced,
  stepLine,
  toLine,
  withItem,
  type DraftLine,
  type Typed,
} from './draftLine';
import type { NewTransaction, Payment } from './entry';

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
  /** The customer or supplier that a change of type put aside, in case it changes back. */
  putAside?: Partial<Record<ReturnType<typeof creditKind>, string>>;
  paid: Typed;
  /** Further parts of a saved entry that went through other wallets. */
  otherPayments: Payment[];
  /** The cash handed over, to work out the change. It is not recorded. */
  received: Typed;
  note: string;
  tag: TagLink | null;
  dayTotal: boolean;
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
    otherPayments: [],
    note: '',
    tag: null,
    dayTotal: false,
    ...nothing,
  };
}

function linesWith({ lines, type }: Draft, item: ItemWithStock, digits: number): DraftLine[] {
  const place = lines.findIndex((line) => line.item?.id === item.id);
  if (place >= 0) return lines.map((line, at) => (at === place ? stepLine(line, 1, digits) : line));
  const [first] = lines;
  if (first && lines.length === 1 && first.item === null) return [withItem(first, item, type, digits)];
  return [...lines, withItem(emptyLine(), item, type, digits)];
}

/** A basket's total that was erased, or typed above its lines, is no discount. */
export function discountOf(draft: Draft): Thousandths | null {
  const { discount } = draft;
  return discount !== null && discount > 0 && discount < subtotalOf(draft) ? discount : null;
}

/** A tap on an item: one more of it, the first line if that names no item, or else a new line. */
export function withOneMore(draft: Draft, item: ItemWithStock, digits: number): Partial<Draft> {
  return { lines: linesWith(draft, item, digits), discount: discountOf(draft) };
}

/** What leaves the basket takes its share of the discount with it. */
export function withoutOne(draft: Draft, line: DraftLine, digits: number): Partial<Draft> {
  const left = isNumber(line.quantity) && line.quantity > ONE ? [stepLine(line, -1, digits)] : [];
  const lines = draft.lines.flatMap((each) => (each.id === line.id ? left : each));
  const discount = discountOf(draft);
  return {
    lines,
    discount: discount && (share(discount, subtotalOf({ lines }), subtotalOf(draft), digits) || null),
  };
}

export function subtotalOf({ lines }: Pick<Draft, 'lines'>): Thousandths {
  return sum(lines.map(({ amount }) => (isNumber(amount) ? amount : 0)));
}

export function draftTotal(draft: Draft): Thousandths {
  return subtotalOf(draft) - (isNumber(draft.discount) ? draft.discount : 0);
}

/** What the cash received for a sale leaves unpaid. */
export function stillToPay(draft: Draft): Thousandths {
  const { type, personId, received } = draft;
  return type === 'sale' && personId === null && received ? Math.max(0, draftTotal(draft) - received) : 0;
}

/** Puts it on credit. Cash received that falls short of the total is its part payment. */
export function onCredit(draft: Draft): Partial<Draft> {
  const personId = draft.personId ?? BUILT_IN[creditKind(draft.type)];
  return stillToPay(draft) > 0 ? { personId, paid: draft.received, received: null } : { personId };
}

/** A change of type keeps the figures, and drops what belonged to the other type. */
export function changeType(draft: Draft, type: TransactionType, digits: number): Partial<Draft> {
  const sameSide = creditKind(type) === creditKind(draft.type);
  const { personId, putAside } = draft;
  const people = personId !== null &&
    !sameSide && {
      personId: putAside?.[creditKind(type)] ?? BUILT_IN[creditKind(type)],
      putAside: { ...putAside, [creditKind(draft.type)]: personId },
    };
  // An item's selling price is not its buying price, so a price that the item filled in follows the type.
  const traded = type === 'sale' || type === 'purchase';
  const lines = draft.lines.map((line) => (traded ? priced(line, type, digits) : line));
  return { type, categoryId: null, lines, ...people };
}

export function toTransaction(draft: Draft, categoryId: string | undefined): NewTransaction {
  const { id, type, date, note, personId, walletId, paid, otherPayments, lines, tag } = draft;
  const faulty = lines.length > 1 ? lines.find(faultOf) : undefined;
  if (faulty) throw new ValidationError('lineNeedsAmount', 'amount', { item: faulty.item?.name ?? '' });
  if ((draft.discount ?? 0) < 0)
    throw new ValidationError('aboveBasket', 'amount', { amount: subtotalOf(draft) });

  if (categoryId === undefined) throw new ValidationError('noCategory', 'categoryId');
  const partPaid = personId !== null && paid !== null && paid !== 0 ? [{ walletId, amount: paid }] : [];
  return {
    id,
    kind: type,
    date,
    note,
    tag,
    categoryId,
    accountId: personId ?? walletId,
    lines: lines.map(toLine),
    discount: draft.discount ?? 0,
    payments: [...partPaid, ...otherPayments],
  };
}

/** The first line of a sale that brings in less than its goods cost, its share of the discount counted. */
export function firstBelowCost(
  draft: Draft,
  digits: number,
): { item: ItemWithStock; cost: Thousandths } | undefined {
  const kept = draftTotal(draft) / subtotalOf(draft);
  for (const line of draft.type === 'sale' && !isInLot(draft) ? draft.lines : []) {
    const { item } = line;
    const { quantity, amount } = toLine(line);
    if (item?.kind !== 'stock' || !isNumber(quantity) || !amount || !fitsExactly(quantity, unitCostOf(item)))
      continue;
    const cost = atUnitCost(item, quantity, digits);
    if (amount * kept < cost) return { item, cost };
  }
  return undefined;
}

/** The first item of a purchase that costs more than it is sold for, its share of the discount counted. */
export function firstAbovePrice(draft: Draft): ItemWithStock | undefined {
  const kept = draftTotal(draft) / subtotalOf(draft);
  const found = (draft.type === 'purchase' && !isInLot(draft) ? draft.lines : []).find((line) => {
    const { quantity, amount } = toLine(line);
    return !!line.item?.salePrice && !!quantity && amount * kept * ONE > line.item.salePrice * quantity;
  });
  return found?.item ?? undefined;
}
