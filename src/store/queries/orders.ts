import { desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { compareDays, LAST_DAY, type Day } from '@/books/calendar/day';
import type { Entry, Transaction } from '@/books/entries/entry';
import type { Settlement } from '@/books/figures/settlement';
import { lotOn, type LotState } from '@/books/lots/lot';
import { DERIVED_PART } from '@/books/postings/posting';
import type { Order, OrderFacts } from '@/books/promises/order';
import { deliveryId } from '@/books/promises/orderIds';
import type { Tag } from '@/books/records/tag';
import { searchKey } from '@/books/search';
import type { Db } from '../database/book';
import { accounts, orders, tags } from '../database/schema';
import { isOneOf } from '../database/sql';
import { getSettlement } from './debtChanges';
import { entriesWhere } from './entries';
import { withDays } from './lots';

/** Holds for the entries of an order or a repeating payment. A slash is the character after the dot. */
export function idStartsWith(ownerId: string): SQL {
  return sql`id > ${`${ownerId}.`} and id < ${`${ownerId}/`}`;
}

/** What the account of an order's deposits holds, before its delivery uses that. */
export function depositedFor(orderId: SQL): SQL {
  return sql`(select -coalesce(sum(amount), 0) from postings indexed by postingsByAccount
    where accountId = ${orderId} and part <> ${DERIVED_PART})`;
}

const SALE = sql`entries sale where sale.id = orders.id || ${deliveryId('')} and sale.kind = 'sale'`;

/** Once it is delivered, an order is with whoever its sale is with. */
const CUSTOMER = sql<string>`coalesce((select buyer.id from accounts buyer, ${SALE}
  and buyer.id = sale.details->>'accountId' and buyer.kind = 'customer'), orders.customerId)`;

export type ListedOrder = Order & OrderFacts & { customer: { name: string; preset: string | null } };

export function ordersWhere(db: Db, condition: SQL, limit = -1): Promise<ListedOrder[]> {
  return db
    .select({
      ...getTableColumns(orders),
      customerId: CUSTOMER,
      customer: { name: accounts.name, preset: accounts.preset },
      delivered: sql`exists (select 1 from ${SALE})`.mapWith(Boolean),
      deposited: depositedFor(sql`orders.id`).mapWith(Number),
    })
    .from(orders)
    .crossJoin(accounts)
    .where(sql`${accounts.id} = ${CUSTOMER} and ${condition}`)
    .orderBy(desc(orders.number), desc(orders.id))
    .limit(limit);
}

/** Those that a customer is waiting for, the soonest first. */
export async function openOrdersOf(db: Db, customerId: string): Promise<ListedOrder[]> {
  const open = sql`orders.customerId = ${customerId} and cancelledOn is null and not exists (select 1 from ${SALE})`;
  return (await ordersWhere(db, open)).sort((a, b) => compareDays(a.dueDate, b.dueDate));
}

export function orderEntries(db: Db, id: string): Promise<Entry[]> {
  return entriesWhere(
    db,
    sql`(${idStartsWith(id)}) or seq in (select seq from postings where accountId = ${id})`,
  );
}

export interface WholeOrder extends ListedOrder {
  entries: Entry[];
  sale: Transaction | null;
  /** What has become of the part that was left on credit. */
  settlement: Settlement | null;
  lot: (Tag & Pick<LotState, 'cost' | 'brought'>) | null;
}

export async function getOrder(db: Db, id: string): Promise<WholeOrder | null> {
  const [order] = await ordersWhere(db, eq(orders.id, id));
  if (!order) return null;
  const entries = await orderEntries(db, id);
  const sale = order.delivered ? (entries.find((entry) => entry.id === deliveryId(id)) as Transaction) : null;
  const [lot] = await withDays(db, await db.select().from(tags).where(eq(tags.id, id)));
  return {
    ...order,
    entries,
    sale,
    settlement: sale && (await getSettlement(db, sale)),
    lot: lot ? { ...lot, ...lotOn(lot, LAST_DAY), units: lot.units } : null,
  };
}

const PAGE = 20;

/** First those that wait, by their day; then the others, by their number. */
type OrderCursor = [place: Day | number, id: string];

async function waiting(db: Db, after: OrderCursor | null): Promise<ListedOrder[]> {
  const ids = (
    await db.values<[string]>(sql`select subjectId from dues where kind in ('order', 'handBack')
      and (date, subjectId) > (${after?.[0] ?? ''}, ${after?.[1] ?? ''}) order by date, subjectId limit ${PAGE}`)
  ).flat();
  return (await ordersWhere(db, isOneOf(orders.id, ids))).sort(
    (a, b) => ids.indexOf(a.id) - ids.indexOf(b.id),
  );
}

function finished(db: Db, after: OrderCursor | null): Promise<ListedOrder[]> {
  const older = after ? sql`(number, orders.id) < (${after[0]}, ${after[1]})` : sql`true`;
  return ordersWhere(db, sql`${older} and orders.id not in (select subjectId from dues)`, PAGE);
}

/** A search looks at the customer, the description, the goods and the number. */
export async function orderPage(
  db: Db,
  { search }: { search: string },
  after: OrderCursor | null,
): Promise<{ rows: ListedOrder[]; next: OrderCursor | null }> {
  const words = searchKey(search).split(' ').filter(Boolean);
  const matches = ({ customer, description, lines, number }: ListedOrder): boolean => {
    const text = searchKey([customer.name, description, number, ...lines.map(({ name }) => name)].join(' '));
    return words.every((word) => text.includes(word));
  };
  const rows: ListedOrder[] = [];
  let [next, isWaiting] = [after, typeof after?.[0] !== 'number'];
  while (rows.length < PAGE) {
    const page = await (isWaiting ? waiting : finished)(db, next);
    rows.push(...page.filter(matches));
    const last = page[PAGE - 1];
    if (last) next = [isWaiting ? (last.cancelledOn ?? last.dueDate) : last.number, last.id];
    else if (isWaiting) [next, isWaiting] = [[Number.MAX_SAFE_INTEGER, ''], false];
    else return { rows, next: null };
  }
  return { rows, next };
}
