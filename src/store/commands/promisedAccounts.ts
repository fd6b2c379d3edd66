import { eq, sql } from 'drizzle-orm';
import { orders } from '../database/schema';
import type { Writer } from '../database/writer';

/** The accounts, categories and items that orders and repeating payments name. */
export const PROMISED_IDS = sql`select customerId as id from orders
  union all select value->>'itemId' from orders, json_each(lines)
  union all select walletId from repeats union all select coalesce(categoryId, toAccountId) from repeats`;

export async function isPromised({ db }: Writer, id: string): Promise<boolean> {
  return (await db.values(sql`select 1 from (${PROMISED_IDS}) where id = ${id} limit 1`)).length > 0;
}

/** Gives one customer's orders to another. */
export async function moveOrders(writer: Writer, fromId: string, customerId: string): Promise<void> {
  const own = await writer.db.select().from(orders).where(eq(orders.customerId, fromId));
  await writer.put(
    'orders',
    own.map((order) => ({ ...order, customerId })),
  );
}
