import type { Day } from '../calendar/day';
import { discountedLines } from '../entries/amounts';
import { isRefund, isTransaction, type Entry, type Line } from '../entries/entry';
import { refundedLine } from '../entries/refunds';
import { ONE, share, type Thousandths } from '../numbers/money';
import type { Ingredient } from '../records/item';
import type { StockReason } from '../records/kinds';
import { isInLot, type TagLink } from '../records/tag';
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
  /** What the goods were bought or sold for; or the new unit cost. */
  amount: Thousandths;
  reason: StockReason | null;
  tag: TagLink | null;
  /** For an ingredient, the item that was sold. */
  soldAs: string | null;
  coversSameDay: boolean | null;
  /** For a return, the sale's place in entry order. */
  saleSeq: number | null;
}

/** What a line that is made to order takes from the shelf. The first input stands for all that it was sold for. */
function inputsOf({ recipe, quantity, amount }: Line): (Ingredient & { amount: Thousandths })[] {
  return (recipe?.inputs ?? [])
    .map((input) => ({ ...input, quantity: share(input.quantity, quantity ?? 0, recipe?.makes ?? ONE, 3) }))
    .filter((input) => input.quantity > 0)
    .map((input, place) => ({ ...input, amount: place === 0 ? amount : 0 }));
}

type More = Partial<Pick<StockChange, 'amount' | 'soldAs' | 'saleSeq'>>;

/** A refund needs its `original`. */
export function stockChangesOf(entry: Entry, original?: Entry): StockChange[] {
  const { seq, date, digits } = entry;
  const { tag } = original ?? entry;
  const changes: StockChange[] = [];
  if (isInLot({ tag }) && isTransaction(original ?? entry)) return changes;
  const reason = 'reason' in entry ? entry.reason : null;
  const coversSameDay = 'coversSameDay' in entry ? entry.coversSameDay : null;
  function change(
    kind: ChangeKind,
    itemId: string | null,
    quantity: Thousandths | null,
    { amount = 0, soldAs = null, saleSeq = null }: More = {},
  ): StockChange[] {
    if (itemId !== null && quantity !== null)
      changes.push({
        kind,
        itemId,
        seq,
        date,
        digits,
        quantity,
        amount,
        reason,
        tag,
        soldAs,
        coversSameDay,
        saleSeq,
      });
    return changes;
  }

  switch (entry.kind) {
    case 'sale': {
      const lines = discountedLines(entry);
      for (const { itemId, quantity, amount, recipe } of lines)
        if (!recipe) change('sale', itemId, quantity, { amount });
      for (const line of lines)
        if (line.recipe)
          for (const { itemId, quantity, amount } of inputsOf(line))
            change('ingredient', itemId, quantity, { amount, soldAs: line.itemId });
      return changes;
    }
    case 'purchase':
      for (const { itemId, quantity, amount } of discountedLines(entry))
        change('purchase', itemId, quantity, { amount });
      return changes;
    case 'refund': {
      const { itemId, recipe } = refundedLine(entry, original);
      return recipe ? [] : change('return', itemId, entry.quantity, { saleSeq: original?.seq });
    }
    case 'supplierReturn': {
      const { itemId, amount, quantity } = refundedLine(entry, original);
      return change('sendBack', itemId, entry.quantity, {
        amount: partOf(amount, entry.quantity ?? 0, quantity ?? 0, digits),
      });
    }
    case 'batch':
      for (const { itemId, quantity } of entry.inputs) change('use', itemId, quantity);
      return change(isInLot(entry) ? 'makeForLot' : 'make', entry.itemId, entry.quantity);
    case 'cost':
      return change('cost', entry.itemId, 0, { amount: entry.unitCost });
    case 'adjust':
    case 'count':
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
    case 'shelfValue':
      return [];
  }
}

/** Every item that an entry names, whether or not it moves. */
export function itemsOf(entry: Entry, original?: Entry): string[] {
  if (isTransaction(entry)) {
    const ids = new Set<string>();
    for (const { itemId, recipe } of entry.lines) {
      if (itemId !== null) ids.add(itemId);
      recipe?.inputs.forEach((input) => ids.add(input.itemId));
    }
    return [...ids];
  }
  if (isRefund(entry)) return [refundedLine(entry, original).itemId ?? []].flat();
  if (entry.kind === 'batch') return [...entry.inputs.map(({ itemId }) => itemId), entry.itemId];
  return 'itemId' in entry ? [entry.itemId] : [];
}
