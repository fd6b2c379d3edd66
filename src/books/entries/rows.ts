import { z } from 'zod';
import { ValidationError } from '../errors';
import { sum, totalOf, type Thousandths } from '../numbers/money';
import * as field from '../records/fields';
import {
  BUILT_IN,
  ENTRY_TYPES,
  isIncome,
  isPerson,
  type AccountKind,
  type TransactionType,
} from '../records/kinds';
import { discountShares } from './discount';
import { MAX_LINES, MAX_PAYMENTS, type NewEntry, type Payment } from './entry';
import { REFUNDS } from './refunds';

// Spreadsheets, the specification's backups and format 1 all hold flat rows. These turn them into entries.

const link = field.id.nullable().default(null);

/** A line of a transaction, or a transfer. */
export const flatRowSchema = z
  .object({
    id: field.id,
    type: z.enum(ENTRY_TYPES),
    date: field.day,
    quantity: field.aboveZero.nullable().default(null),
    unitPrice: field.zeroOrMore.nullable().default(null),
    amount: field.aboveZero,
    /** The wallet or person of a transaction; where a transfer comes from. */
    accountId: field.id,
    toAccountId: link,
    categoryId: link,
    itemId: link,
    /** This line's share of its basket's discount, already taken off `amount`. */
    discount: field.zeroOrMore.default(0),
    note: field.text(200).default(''),
    /** Shared by the rows of one entry: a basket and its payment, a transfer and its fee. */
    groupId: link,
    /** The id of the row that this one refunds. */
    refundOf: link,
    coversSameDay: z.boolean().nullable().default(null),
    ...field.stamps,
  })
  .refine((row) => (row.type === 'transfer') === (row.categoryId === null), {
    path: ['categoryId'],
    error: 'required',
  })
  .refine((row) => (row.type === 'transfer') === (row.toAccountId !== null), {
    path: ['toAccountId'],
    error: 'required',
  });
export type FlatRow = field.Unstamped<z.output<typeof flatRowSchema>>;

export interface RowContext {
  kindOf(accountId: string): AccountKind;
  /** The entry that a refunded row became a line of. */
  originalOf(rowId: string): { id: string; accountId: string } | undefined;
  /** For rows that do not say which digits they were saved with. */
  digits: number;
}

/** Removes from the rest of a group the rows that belong to the entry being made, and gives them. */
type Take = (belongs: (row: FlatRow) => boolean, most?: number) => FlatRow[];

function commonOf({
  id,
  date,
  note,
  seq,
  digits,
  createdAt,
  updatedAt,
}: FlatRow): Pick<FlatRow, 'id' | 'date' | 'note' | field.Stamp> {
  return { id, date, note, seq, digits, createdAt, updatedAt };
}

/** The transfers that paid some of a transaction or refund at once, as far as its total reaches. */
function takePayments(first: FlatRow, total: Thousandths, take: Take, { kindOf }: RowContext): Payment[] {
  const ends = ({ accountId, toAccountId }: FlatRow): [own: string, wallet: string] =>
    isIncome(first.type) ? [accountId, toAccountId ?? ''] : [toAccountId ?? '', accountId];
  let left = total;
  return take((row) => {
    const [own, wallet] = ends(row);
    const pays =
      row.type === 'transfer' && own === first.accountId && kindOf(wallet) === 'wallet' && row.amount <= left;
    if (pays) left -= row.amount;
    return pays;
  }, MAX_PAYMENTS).map((row) => ({ walletId: ends(row)[1], amount: row.amount }));
}

function transactionOf(first: FlatRow, kind: TransactionType, take: Take, context: RowContext): NewEntry {
  const { accountId, categoryId, coversSameDay } = first;
  const items = new Set([first.itemId]);
  const others = take((row) => {
    const alike =
      row.type === kind &&
      row.accountId === accountId &&
      row.categoryId === categoryId &&
      row.refundOf === null &&
      (kind !== 'purchase' || !row.coversSameDay === !coversSameDay) &&
      (row.itemId === null || !items.has(row.itemId));
    if (alike) items.add(row.itemId);
    return alike;
  }, MAX_LINES - 1);
  const rows = [first, ...others];
  const keepsDiscount = isSpreadEvenly(rows, first.digits ?? context.digits);
  return {
    ...commonOf(first),
    kind,
    accountId,
    coversSameDay,
    categoryId: categoryId ?? '',
    lines: rows.map(({ id, itemId, quantity, unitPrice, amount, discount }) => ({
      id,
      itemId,
      quantity,
      unitPrice,
      amount: keepsDiscount ? amount + discount : amount,
    })),
    discount: keepsDiscount ? sum(rows.map(({ discount }) => discount)) : 0,
    payments: takePayments(first, totalOf(rows), take, context),
  };
}

/** Whether spreading the rows' discount gives each the share that it has. If not, its amount alone is kept. */
function isSpreadEvenly(rows: readonly FlatRow[], digits: number): boolean {
  const discount = sum(rows.map((row) => row.discount));
  if (discount === 0) return true;
  const shares = discountShares(
    rows.map((row) => row.amount + row.discount),
    discount,
    digits,
  );
  return rows.every((row, place) => row.discount === shares?.[place]);
}

function refundOf(first: FlatRow, lineId: string, take: Take, context: RowContext): NewEntry {
  const { type, accountId, categoryId, quantity, amount } = first;
  const original = context.originalOf(lineId);
  if (!original) throw new ValidationError('brokenLink');
  const offTheDebt = [accountId, original.accountId].every((id) => isPerson(context.kindOf(id)));
  dropRecovery(first, take);
  return {
    ...commonOf(first),
    lineId,
    quantity,
    amount,
    kind: type === REFUNDS.supplierReturn.type ? 'supplierReturn' : 'refund',
    originalId: original.id,
    categoryId: categoryId ?? '',
    accountId: offTheDebt ? null : accountId,
    payments: takePayments(first, amount, take, context),
  };
}

/** A write-off that a payment reverses is worked out again from the entries. */
function dropRecovery(first: FlatRow, take: Take): void {
  take(
    ({ accountId, toAccountId }) =>
      (accountId === BUILT_IN.writtenOff && toAccountId === first.accountId) ||
      (toAccountId === BUILT_IN.letOff && (accountId === first.accountId || accountId === first.toAccountId)),
    1,
  );
}

function transferOf(
  first: FlatRow,
  toAccountId: string,
  take: Take,
  { kindOf }: RowContext,
  gainCategoryId: () => string,
): NewEntry {
  const { accountId, amount } = first;
  const writeOff = { ...commonOf(first), kind: 'writeOff', amount } as const;
  if (toAccountId === BUILT_IN.writtenOff && kindOf(accountId) === 'customer')
    return { ...writeOff, accountId };
  if (accountId === BUILT_IN.letOff && kindOf(toAccountId) === 'supplier')
    return { ...writeOff, accountId: toAccountId };

  const plain = (row: FlatRow): boolean =>
    row.accountId === accountId && row.itemId === null && row.refundOf === null;
  const [cost] = take((row) => plain(row) && row.type === 'expense', 1);
  const [gainOrLoss] =
    kindOf(accountId) === 'savings'
      ? take(
          (row) => plain(row) && (row.type === 'otherIncome' || row.toAccountId === BUILT_IN.writtenOff),
          1,
        )
      : [];
  if ([accountId, toAccountId].some((id) => isPerson(kindOf(id)))) dropRecovery(first, take);
  return {
    ...commonOf(first),
    kind: 'transfer',
    accountId,
    toAccountId,
    amount,
    cost: cost && { amount: cost.amount, categoryId: cost.categoryId ?? '' },
    closing: gainOrLoss && { categoryId: gainOrLoss.categoryId ?? gainCategoryId() },
  };
}

/**
 * The entries that the rows of one group stand for: usually one, which has the first row's id. A row that does not
 * fit with those before it starts an entry of its own, so no amount, day or note is lost.
 */
export function entriesOfRows(
  group: readonly FlatRow[],
  context: RowContext,
  gainCategoryId: () => string,
): NewEntry[] {
  const entries: NewEntry[] = [];
  let rest = [...group];
  for (let first = rest.shift(); first; first = rest.shift()) {
    const { type, date, note, toAccountId } = first;
    const take: Take = (belongs, most = Infinity) => {
      const taken: FlatRow[] = [];
      rest = rest.filter((row) => {
        const fits =
          taken.length < most && row.date === date && (row.note === note || row.note === '') && belongs(row);
        if (fits) taken.push(row);
        return !fits;
      });
      return taken;
    };
    if (type === 'transfer')
      entries.push(transferOf(first, toAccountId ?? '', take, context, gainCategoryId));
    else if (first.refundOf !== null) entries.push(refundOf(first, first.refundOf, take, context));
    else entries.push(transactionOf(first, type, take, context));
  }
  return entries;
}
