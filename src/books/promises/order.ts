import { z } from 'zod';
import type { Day } from '../calendar/day';
import { MAX_LINES, type Entry, type NewTransaction } from '../entries/entry';
import { amountFor, fitsExactly, sum, type Thousandths } from '../numbers/money';
import * as field from '../records/fields';
import { clipped } from '../text';
import { deliveryId, orderIdSchema } from './orderIds';

// An order holds what was promised. What has been paid and whether it was delivered is in its entries.

const orderLineSchema = z.object({
  id: field.id,
  itemId: field.id,
  /** As the item was called, which stands in if it is deleted. */
  name: field.requiredText(200),
  quantity: field.aboveZero,
  unitPrice: field.aboveZero,
});
export type OrderLine = z.output<typeof orderLineSchema>;

export const orderSchema = z
  .object({
    id: orderIdSchema,
    /** What the slip shows. */
    number: field.order,
    customerId: field.id,
    description: field.text(120).default(''),
    lines: z
      .array(orderLineSchema)
      .max(MAX_LINES - 1, `tooMany:0:${MAX_LINES - 1}`)
      .default([]),
    /** Of the whole order. It may be more or less than its lines come to. */
    price: field.aboveZero,
    placedOn: field.day,
    dueDate: field.day,
    note: field.text(1000).default(''),
    cancelledOn: field.day.nullable().default(null),
    /** The activity that it is for, unless it is a lot of its own. */
    tagId: field.id.nullable().default(null),
    digits: field.digits,
  })
  .refine(({ description, lines }) => description !== '' || lines.length > 0, {
    path: ['description'],
    error: 'required',
  })
  .refine(({ lines }) => new Set(lines.map(({ itemId }) => itemId)).size === lines.length, {
    path: ['lines'],
    error: 'sameItemTwice',
  })
  .refine(({ lines }) => lines.every(({ quantity, unitPrice }) => fitsExactly(quantity, unitPrice)), {
    path: ['price'],
    error: 'tooLarge',
  });
export type Order = z.output<typeof orderSchema>;

export function orderTitle({ description, lines }: Pick<Order, 'description' | 'lines'>): string {
  return description || clipped(lines.map(({ name }) => name).join(', '), 120);
}

type Priced = { [Name in 'quantity' | 'unitPrice']: Thousandths | null };

/** Nothing, while a form's figures are empty or cannot be read. */
export function lineAmount({ quantity, unitPrice }: Priced, digits: number): Thousandths {
  if (!quantity || !unitPrice || !fitsExactly(quantity, unitPrice)) return 0;
  return amountFor(quantity, unitPrice, digits) || amountFor(quantity, unitPrice, 3) || 1;
}

export function linesTotal(lines: readonly Priced[], digits: number): Thousandths {
  return sum(lines.map((line) => lineAmount(line, digits)));
}

/** The sale of an order. A price above its lines is one more line, and a price below them is a discount. */
export function saleOf(
  { id, lines, price, description, digits }: Order,
  itemExists: (itemId: string) => boolean,
): Pick<NewTransaction, 'id' | 'kind' | 'lines' | 'discount' | 'note'> {
  const rest = price - linesTotal(lines, digits);
  const goods = lines.map((line) => ({
    id: line.id,
    itemId: itemExists(line.itemId) ? line.itemId : null,
    quantity: line.quantity,
    unitPrice: line.unitPrice,
    amount: lineAmount(line, digits),
  }));
  return {
    id: deliveryId(id),
    kind: 'sale',
    lines: rest > 0 ? [...goods, { id: deliveryId(id), amount: rest }] : goods,
    discount: Math.max(0, -rest),
    note: description,
  };
}

export type OrderState = 'open' | 'delivered' | 'cancelled';

export interface OrderFacts {
  cancelledOn: Day | null;
  delivered: boolean;
  /** Its deposits, less what was handed back or kept. A delivery uses all of it. */
  deposited: Thousandths;
}

export function stateOf({ cancelledOn, delivered }: OrderFacts): OrderState {
  return delivered ? 'delivered' : cancelledOn === null ? 'open' : 'cancelled';
}

/** What is left to pay once the deposits are counted. */
export function restOf({
  price,
  deposited,
}: Pick<Order, 'price'> & Pick<OrderFacts, 'deposited'>): Thousandths {
  return Math.max(0, price - deposited);
}

export type OrderEntryRole = 'deposit' | 'handedBack' | 'kept' | 'delivery';

/** What one of an order's entries does for it; null for goods that go from the shelf to its lot. */
export function roleIn(orderId: string, entry: Entry): OrderEntryRole | null {
  if (entry.kind === 'transfer') return entry.accountId === orderId ? 'deposit' : 'handedBack';
  return entry.kind === 'sale' ? 'delivery' : entry.kind === 'otherIncome' ? 'kept' : null;
}
