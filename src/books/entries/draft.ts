import type { Day } from '../calendar/day';
import { amountOrZero, sum, type Thousandths } from '../numbers/money';
import { newId } from '../records/id';
import { BUILT_IN, creditKind, type TransactionType } from '../records/kinds';
import type { TagLink } from '../records/tag';
import { emptyLine, isNumber, priced, type DraftLine, type Typed } from './draftLine';

/** What the transaction form holds. It always has at least one line. */
export interface Draft {
  id: string;
  type: TransactionType;
  date: Day;
  /** The owner chose the date, so the next entry keeps it. */
  datePicked: boolean;
  /** Null until one is chosen. See `defaultCategory`. */
  categoryId: string | null;
  lines: DraftLine[];
  discount: Typed;
  /** A total that was typed and that the lines do not explain yet. It holds while they are being filled in. */
  total: Typed | undefined;
  /** The amount was counted out in notes and coins. */
  counted: boolean;
  walletId: string;
  /** Who it is on credit with; null when it is paid at once. */
  personId: string | null;
  /** The customer or supplier that a change of type put aside, in case it changes back. */
  putAside?: Partial<Record<ReturnType<typeof creditKind>, string>>;
  /** What went through each wallet, as far as that was typed. See `restGoesTo`. */
  parts: Record<string, Typed>;
  /** The cash handed over, to work out the change. */
  received: Typed;
  dueDate: Day | null;
  note: string;
  tag: TagLink | null;
}

/** Every new draft has its own id, so saving it twice cannot make two records. */
export function newDraft(type: TransactionType, date: Day, walletId: string): Draft {
  const id = newId();
  return {
    id,
    type,
    date,
    datePicked: false,
    categoryId: null,
    lines: [emptyLine(id)],
    discount: null,
    total: undefined,
    counted: false,
    walletId,
    personId: null,
    parts: {},
    received: null,
    dueDate: null,
    note: '',
    tag: null,
  };
}

/** Whether it is of a type that moves goods, and so starts from the shelf. */
export function isTrade(type: TransactionType): type is 'sale' | 'purchase' {
  return type === 'sale' || type === 'purchase';
}

/** Most sales and purchases belong to their first category. What any other money was for cannot be guessed. */
export function defaultCategory<Category>(
  type: TransactionType,
  offered: readonly Category[],
): Category | undefined {
  return isTrade(type) || offered.length === 1 ? offered[0] : undefined;
}

/** What follows "Save & add another". */
export function nextDraft(draft: Draft, today: Day): Draft {
  const { type, date, datePicked, walletId, categoryId, tag } = draft;
  return {
    ...newDraft(type, datePicked ? date : today, walletId),
    datePicked,
    categoryId: isTrade(type) ? categoryId : null,
    tag,
  };
}

interface Priced extends Pick<Draft, 'total' | 'discount'> {
  lines: readonly Pick<DraftLine, 'amount'>[];
}

export function subtotalOf({ lines }: Pick<Priced, 'lines'>): Thousandths {
  return sum(lines.map(({ amount }) => (isNumber(amount) ? amount : 0)));
}

/** What goes into the books. */
export function draftTotal(draft: Priced): Thousandths {
  return amountOrZero(
    draft.total === undefined ? subtotalOf(draft) - amountOrZero(draft.discount) : draft.total,
  );
}

/** The same for the form's large figure, which also shows what was mistyped in it. */
export function shownTotal(draft: Draft): Typed {
  const [line, second] = draft.lines;
  if (draft.total !== undefined) return draft.total;
  return line && !second && !(line.amount && draft.discount) ? line.amount : draftTotal(draft) || null;
}

export function discountOf(draft: Draft): Thousandths | null {
  const [total, subtotal] = [draftTotal(draft), subtotalOf(draft)];
  return total > 0 && total < subtotal ? subtotal - total : null;
}

export function holdsSomething(draft: Draft): boolean {
  return (
    subtotalOf(draft) > 0 || draft.note !== '' || draft.lines.some(({ item, quantity }) => item ?? quantity)
  );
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
  const lines = draft.lines
    .map((line) => ({ ...line, byAmount: false }))
    .map((line) => (isTrade(type) ? priced(line, type, digits) : line));
  return { type, categoryId: null, received: null, lines, ...people };
}
