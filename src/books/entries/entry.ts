import { z } from 'zod';
import { totalOf } from '../numbers/money';
import * as field from '../records/fields';
import { ingredientsSchema, recipeSchema } from '../records/item';
import { STOCK_REASONS, TRANSACTION_TYPES } from '../records/kinds';
import { tagLinkSchema } from '../records/tag';
import { dayTotalFields } from './dayTotalFields';

// An entry is one thing that the owner did. It holds what she said, and nothing that follows from other entries.

export const MAX_LINES = 500;
export const MAX_PAYMENTS = 20;

const link = field.id.nullable().default(null);
const quantity = field.aboveZero.nullable().default(null);
/** Whether it came before the same day's count, or the same day's sales that ran short. Null until that is asked. */
const coversSameDay = z.boolean().nullable().default(null);

const common = {
  id: field.id,
  date: field.day,
  note: field.text(200).default(''),
  /** A refund follows its original's. */
  tag: tagLinkSchema.nullable().default(null),
  ...field.stamps,
};

const lineSchema = z.object({
  id: field.id,
  itemId: link,
  quantity,
  unitPrice: field.zeroOrMore.nullable().default(null),
  /** Before the entry's discount. */
  amount: field.aboveZero,
  /** For something sold that is made to order: its recipe on that day, whose inputs leave the shelf in its place. */
  recipe: recipeSchema.nullable().default(null),
});
export type Line = z.output<typeof lineSchema>;

const paymentSchema = z.object({ walletId: field.id, amount: field.aboveZero });
export type Payment = z.output<typeof paymentSchema>;
/** Parts that went through a wallet at once. The rest goes to the entry's `accountId`. */
const payments = z.array(paymentSchema).max(MAX_PAYMENTS, `tooMany:0:${MAX_PAYMENTS}`).default([]);

function allDifferent(lines: readonly Line[], key: 'id' | 'itemId'): boolean {
  if (lines.length < 2) return true;
  const values = lines.flatMap((line) => line[key] ?? []);
  return new Set(values).size === values.length;
}

const PAID_TOO_MUCH = { path: ['payments'], error: 'paidTooMuch' };

const transactionSchema = z
  .object({
    ...common,
    kind: z.enum(TRANSACTION_TYPES),
    categoryId: field.id,
    lines: z.array(lineSchema).min(1, 'required').max(MAX_LINES, `tooMany:0:${MAX_LINES}`),
    discount: field.zeroOrMore.default(0),
    /** A wallet, or the customer or supplier if it is on credit. */
    accountId: field.id,
    payments,
    /** When the part on credit is to be paid. */
    dueDate: field.day.nullable().default(null),
    /** The cash that was handed over for the rest, if change was given. */
    received: field.aboveZero.nullable().default(null),
    /** The ids of the day's totals that this sale came on top of. */
    outsideTotals: z.array(field.id).default([]),
    coversSameDay,
  })
  .refine(({ lines }) => allDifferent(lines, 'id'), { path: ['lines'], error: 'duplicate' })
  .refine(({ lines }) => allDifferent(lines, 'itemId'), {
    path: ['lines'],
    error: 'sameItemTwice',
  })
  .refine(({ lines, discount }) => discount < totalOf(lines), {
    path: ['discount'],
    error: 'discountTooLarge',
  })
  .refine((entry) => totalOf(entry.payments) <= totalOf(entry.lines) - entry.discount, PAID_TOO_MUCH);
/** A sale, purchase, expense, other income or other outflow. */
export type Transaction = z.output<typeof transactionSchema>;

const dayTotalSchema = z.object({ ...common, kind: z.literal('dayTotal'), ...dayTotalFields });
export type DayTotal = z.output<typeof dayTotalSchema>;

const refundSchema = z
  .object({
    ...common,
    kind: z.enum(['refund', 'supplierReturn']),
    originalId: field.id,
    lineId: field.id,
    categoryId: field.id,
    /** The goods that went back, if any. */
    quantity,
    amount: field.aboveZero,
    /** Null is the original's own account, whichever that is: on credit, the refund comes off the debt. */
    accountId: link,
    payments,
  })
  .refine((entry) => totalOf(entry.payments) <= entry.amount, PAID_TOO_MUCH);
/** Takes back some of a line of a sale or, as a `supplierReturn`, of a purchase. */
export type Refund = z.output<typeof refundSchema>;

const transferSchema = z
  .object({
    ...common,
    kind: z.literal('transfer'),
    accountId: field.id,
    toAccountId: field.id,
    amount: field.zeroOrMore,
    /** A fee or a loan's interest, paid on top of the amount. */
    cost: z.object({ amount: field.aboveZero, categoryId: field.id }).nullable().default(null),
    /** The savings group ends with this payout. A gain is filed under the category. */
    closing: z.object({ categoryId: field.id }).nullable().default(null),
  })
  .refine((entry) => entry.amount > 0 || (entry.cost ?? entry.closing) !== null, {
    path: ['amount'],
    error: 'aboveZero',
  })
  .refine((entry) => entry.accountId !== entry.toAccountId, { path: ['toAccountId'], error: 'sameAccount' });
export type Transfer = z.output<typeof transferSchema>;

const writeOffSchema = z.object({
  ...common,
  kind: z.literal('writeOff'),
  /** The customer who will not pay, or the supplier who lets the business off. */
  accountId: field.id,
  /** The most that it covers. Null is the whole debt. */
  amount: field.aboveZero.nullable().default(null),
});
export type WriteOff = z.output<typeof writeOffSchema>;

const ofItem = { ...common, itemId: field.id };
const reason = z.enum(STOCK_REASONS).nullable().default(null);

const stockSchemas = [
  z.object({ ...ofItem, kind: z.enum(['opening', 'takenHome']), quantity: field.aboveZero, coversSameDay }),
  z
    .object({ ...ofItem, kind: z.literal('adjust'), quantity: field.signed, reason, coversSameDay })
    .refine((entry) => entry.quantity !== 0, { path: ['quantity'], error: 'aboveZero' }),
  z.object({ ...ofItem, kind: z.literal('count'), quantity: field.zeroOrMore, reason }),
  z.object({ ...ofItem, kind: z.literal('cost'), unitCost: field.zeroOrMore }),
  z
    .object({
      ...ofItem,
      kind: z.literal('batch'),
      quantity: field.aboveZero,
      inputs: ingredientsSchema,
      coversSameDay,
    })
    .refine(({ itemId, inputs }) => !inputs.some((input) => input.itemId === itemId), {
      path: ['inputs'],
      error: 'sameItemTwice',
    }),
] as const;
/** Something that happens to an item with no money moving. */
export type StockEntry = z.output<(typeof stockSchemas)[number]>;
export type Batch = Extract<StockEntry, { kind: 'batch' }>;

const disposalSchema = z.object({
  ...ofItem,
  kind: z.literal('dispose'),
  quantity: field.aboveZero,
  /** Null if the equipment was scrapped. */
  sale: z
    .object({ amount: field.aboveZero, accountId: field.id, categoryId: field.id })
    .nullable()
    .default(null),
});
export type Disposal = z.output<typeof disposalSchema>;

const shelfValueSchema = z.object({ ...common, kind: z.literal('shelfValue'), worth: field.zeroOrMore });
/** About what all the goods on the shelf cost, by the owner's own word. */
export type ShelfValue = z.output<typeof shelfValueSchema>;

export const entrySchema = z.discriminatedUnion('kind', [
  transactionSchema,
  dayTotalSchema,
  refundSchema,
  transferSchema,
  writeOffSchema,
  disposalSchema,
  shelfValueSchema,
  ...stockSchemas,
]);
export type Entry = z.output<typeof entrySchema>;
export type EntryKind = Entry['kind'];
/** An entry as a command gives it. */
export type NewEntry = field.Unstamped<z.input<typeof entrySchema>>;

export type NewTransaction = Extract<NewEntry, { lines: unknown }>;

export function isTransaction(entry: Entry): entry is Transaction {
  return 'lines' in entry;
}

/** One line, paid in one way, with nothing more said. One of a backup's transactions can hold it whole. */
export function isSimple(entry: Entry): boolean {
  if (!isTransaction(entry)) return false;
  const { id, lines, discount, payments, outsideTotals, tag, dueDate, received } = entry;
  return (
    lines.length === 1 &&
    lines[0]?.id === id &&
    discount + payments.length + outsideTotals.length === 0 &&
    (lines[0].recipe ?? tag ?? dueDate ?? received) === null
  );
}

export function isRefund(entry: Entry): entry is Refund {
  return 'originalId' in entry;
}
