import { eq, sql } from 'drizzle-orm';
import { orders } from '../database/schema';
import type { Writer } from '../database/writer';

/** Whether an order or a repeating payment names this account. */
export async function isPromised({ db }: Writer, id: string): Promise<boolean> {
  const [found] = await db.values(sql`select 1 from orders where customerId = ${id}
    union all select 1 from repeats where ${id} in (walletId, toAccountId) limit 1`);
  return found !== undefined;
}

/** Gives one customer's orders to another. */
export async function moveOrders(writer: Writer, fromId: string, customerId: string): Promise<void> {
  const own = await writer.db.select().from(orders).where(eq(orders.customerId, fromId));
  await writer.put(
    'orders',
    own.map((order) => ({ ...order, customerId })),
  );
}
