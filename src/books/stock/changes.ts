import type { Day } from '../calendar/day';
import type { Thousandths } from '../numbers/money';
import type { Entry, StockEvent } from '../records/records';
import type { ChangeKind } from './movement';

/** What one record does to one item. */
export interface StockChange {
  kind: ChangeKind;
  itemId: string;
  seq: number;
  date: Day;
  digits: number;
  quantity: Thousandths;
  /** What a purchase paid, or the new unit cost. */
  amount: Thousandths;
  soldUnnamed: boolean;
  coversSameDay: boolean | null;
  /** For a return, the sale's place in entry order. */
  saleSeq: number | null;
}

export type StockEntry = Pick<
  Entry,
  'seq' | 'type' | 'date' | 'digits' | 'itemId' | 'quantity' | 'amount' | 'refundOf' | 'coversSameDay'
>;

export function entrySteps(entry: StockEntry, saleSeq: number | null): StockChange[] {
  const { type, itemId, quantity, seq, date, digits, coversSameDay } = entry;
  const kind = entry.refundOf !== null ? 'return' : type === 'sale' || type === 'purchase' ? type : null;
  if (kind === null || itemId === null || quantity === null) return [];
  const amount = kind === 'purchase' ? entry.amount : 0;
  return [{ kind, itemId, seq, date, digits, quantity, amount, soldUnnamed: false, coversSameDay, saleSeq }];
}

export function eventSteps(event: StockEvent): StockChange[] {
  const { itemId, quantity, seq, date, digits, coversSameDay } = event;
  const own: StockChange = {
    kind: event.kind === 'batch' ? 'make' : event.kind,
    itemId,
    seq,
    date,
    digits,
    quantity,
    amount: event.unitCost ?? 0,
    soldUnnamed: event.reason === 'soldUnnamed',
    coversSameDay,
    saleSeq: null,
  };
  return [...(event.inputs ?? []).map((input): StockChange => ({ ...own, ...input, kind: 'use' })), own];
}
