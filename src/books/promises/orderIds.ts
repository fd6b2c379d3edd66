import * as field from '../records/fields';

// An order's id is also that of its deposits' account and of its lot, and starts the id of each of its entries. No
// edit changes an id, so no edit can part them, and an order can have only one delivery.

const OF_ORDER = /^(order-\w{1,30})\./;

export const orderIdSchema = field.id.regex(/^order-\w{1,30}$/, 'invalid');

export function orderId(unique: string): string {
  return `order-${unique}`;
}

export function orderEntryId(id: string, unique: string): string {
  return `${id}.${unique}`;
}

export function deliveryId(id: string): string {
  return orderEntryId(id, 'sale');
}

export function orderOfEntry(entryId: string): string | undefined {
  return OF_ORDER.exec(entryId)?.[1];
}

/** The order that this entry delivers. */
export function orderDeliveredBy(entryId: string): string | undefined {
  const id = orderOfEntry(entryId);
  return id !== undefined && deliveryId(id) === entryId ? id : undefined;
}
