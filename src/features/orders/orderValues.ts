import type { Day } from '@/books/calendar/day';
import type { Thousandths } from '@/books/numbers/money';
import type { OrderLine } from '@/books/promises/order';
import { orderId } from '@/books/promises/orderIds';
import { newId } from '@/books/records/id';
import { linkTo, type TagLink } from '@/books/records/tag';
import type { Db } from '@/store/database/book';
import { getOrder } from '@/store/queries/orders';
import { getTag } from '@/store/queries/tags';
import { usualWalletId } from '@/store/queries/usualWallet';

export type TypedLine = Omit<OrderLine, 'quantity' | 'unitPrice'> &
  Record<'quantity' | 'unitPrice', Thousandths | null>;

export interface OrderValues {
  id: string;
  customerId: string | null;
  description: string;
  lines: TypedLine[];
  price: Thousandths | null;
  dueDate: Day | null;
  note: string;
  isLot: boolean;
  tag: TagLink | null;
  /** Only a new order takes one here. */
  deposit: Thousandths | null;
  walletId: string;
}

export async function loadOrder(db: Db, id?: string): Promise<{ saved: boolean; values: OrderValues }> {
  const order = id === undefined ? null : await getOrder(db, id);
  const {
    customerId = null,
    description = '',
    lines = [],
    price = null,
    dueDate = null,
    note = '',
  } = order ?? {};
  const activity = await getTag(db, order?.tagId ?? '');
  return {
    saved: order !== null,
    values: {
      ...{ customerId, description, lines, price, dueDate, note },
      id: order?.id ?? orderId(newId()),
      isLot: !!order?.lot,
      tag: activity && linkTo(activity),
      deposit: null,
      walletId: await usualWalletId(db),
    },
  };
}
