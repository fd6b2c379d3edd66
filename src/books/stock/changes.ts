import type { Day } from '../calendar/day';
import { discountedLines } from '../entries/amounts';
import { isRefund, isTransaction, type Entry } from '../entries/entry';
import { refundedLine } from '../entries/refunds';
import type { Thousandths } from '../numbers/money';
import type { ChangeKind } from './movement';
import { partOf } from './stockStep';

/** What one entry does to one item. */
export interface StockChange {
  kind: ChangeKind;
  itemId: string;
  seq: number;
  date: Day;
  digits: number;
  quantity: Thousandths;
  /** What the goods cost, for a purchase and for goods sent back; or the new unit cost. */
  amount: Thousandths;
  soldUnnamed: boolean;
  coversSameDay: boolean | null;
  /** For a return, the sale's place in entry order. */
  saleSeq: number | null;
}

/** A refund needs its `original`. */
export function stockChangesOf(entry: Entry, original?: Entry): StockChange[] {
  const { seq, date, digits } = entry;
  const change = (
    kind: ChangeKind,
    itemId: string | null,
    quantity: Thousandths | null,
    more?: Partial<StockChange>,
  ): StockChange[] =>
    itemId === null || quantity === null
      ? []
      : [
          {
            kind,
            itemId,
            seq,
            date,
            digits,
            quantity,
            amount: 0,
            soldUnnamed: false,
            coversSameDay: null,
            saleSeq: null,
            ...more,
          },
        ];

  switch (entry.kind) {
    case 'sale':
      return entry.lines.flatMap(({ itemId, quantity }) => change('sale', itemId, quantity));
    case 'purchase':
      return discountedLines(entry).flatMap(({ itemId, quantity, amount }) =>
        change('purchase', itemId, quantity, { amount, coversSameDay: entry.coversSameDay }),
      );
    case 'refund':
      return change('return', refundedLine(entry, original).itemId, entry.quantity, {
        saleSeq: original?.seq,
      });
    case 'supplierReturn': {
      const { itemId, amount, quantity } = refundedLine(entry, original);
      return change('sendBack', itemId, entry.quantity, {
        amount: partOf(amount, entry.quantity ?? 0, quantity ?? 0, digits),
      });
    }
    case 'batch':
      return [
        ...entry.inputs.flatMap(({ itemId, quantity }) => change('use', itemId, quantity)),
        ...change('make', entry.itemId, entry.quantity, { coversSameDay: entry.coversSameDay }),
      ];
    case 'cost':
      return change('cost', entry.itemId, 0, { amount: entry.unitCost });
    case 'adjust':
    case 'count':
      return change(entry.kind, entry.itemId, entry.quantity, {
        soldUnnamed: entry.reason === 'soldUnnamed',
      });
    case 'opening':
    case 'takenHome':
    case 'dispose':
      return change(entry.kind, entry.itemId, entry.quantity);
    case 'expense':
    case 'otherIncome':
    case 'otherOutflow':
    case 'dayTotal':
    case 'transfer':
    case 'writeOff':
      return [];
  }
}

/** Every item that an entry names, whether or not it moves. */
export function itemsOf(entry: Entry, original?: Entry): string[] {
  if (isTransaction(entry)) return entry.lines.flatMap(({ itemId }) => itemId ?? []);
  if (isRefund(entry)) return [refundedLine(entry, original).itemId ?? []].flat();
  if (entry.kind === 'batch') return [...entry.inputs.map(({ itemId }) => itemId), entry.itemId];
  return 'itemId' in entry ? [entry.itemId] : [];
}
