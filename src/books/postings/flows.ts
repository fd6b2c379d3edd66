import { sum, type Thousandths } from '../numbers/money';
import {
  ACCOUNT_KINDS,
  isIncome,
  isOutflow,
  type AccountKind,
  type EntryType,
  type TransactionType,
} from '../records/kinds';

export type FlowEnd = TransactionType | AccountKind;

/** Between which kinds of account money went: `sale>wallet`, `supplier>purchase`, `loan>wallet`. */
export function flowKey(from: FlowEnd, to: FlowEnd): string {
  return `${from}>${to}`;
}

export function flowEnds(key: string): [from: FlowEnd, to: FlowEnd] {
  return key.split('>') as [FlowEnd, FlowEnd];
}

const TYPES = new Map<string, EntryType>();

/** A list asks for each of its rows, and there are few flows, so each is worked out once. */
export function typeOfFlow(key: string): EntryType {
  let type = TYPES.get(key);
  if (type) return type;
  type =
    (flowEnds(key).find((end) => isIncome(end) || isOutflow(end)) as EntryType | undefined) ?? 'transfer';
  TYPES.set(key, type);
  return type;
}

/** A write-off that is reversed moves no money of its own: the payment that reverses it does. */
const REVERSALS = [flowKey('writtenOff', 'customer'), flowKey('supplier', 'letOff')];

export function flowsOfType(type: EntryType): string[] {
  if (type !== 'transfer')
    return ACCOUNT_KINDS.map((kind) => (isIncome(type) ? flowKey(type, kind) : flowKey(kind, type)));
  return ACCOUNT_KINDS.flatMap((from) => ACCOUNT_KINDS.map((to) => flowKey(from, to))).filter(
    (key) => !REVERSALS.includes(key),
  );
}

/** By how much the accounts of one kind rose, from a period's totals by flow. */
export function riseOf(flows: readonly { key: string; amount: Thousandths }[], kind: FlowEnd): Thousandths {
  return sum(
    flows.map(({ key, amount }) => {
      const [from, to] = flowEnds(key);
      return (to === kind ? amount : 0) - (from === kind ? amount : 0);
    }),
  );
}
