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

/** A refund needs its `original`. */
export function stockChangesOf(entry: Entry, original?: Entry): StockChange[] {
  const { seq, date, digits } = entry;
  const { tag } = original ?? entry;
  if (isInLot({ tag }) && isTransaction(original ?? entry)) return [];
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
            reason: 'reason' in entry ? entry.reason : null,
            tag,
            soldAs: null,
            coversSameDay: 'coversSameDay' in entry ? entry.coversSameDay : null,
            saleSeq: null,
            ...more,
          },
        ];

  switch (entry.kind) {
    case 'sale': {
      const lines = discountedLines(entry);
      return [
        ...lines.flatMap(({ itemId, quantity, amount, recipe }) =>
          recipe ? [] : change('sale', itemId, quantity, { amount }),
        ),
        ...lines.flatMap((line) =>
          inputsOf(line).flatMap(({ itemId, quantity, amount }) =>
            change('ingredient', itemId, quantity, { amount, soldAs: line.itemId }),
          ),
        ),
      ];
    }
    case 'purchase':
      return discountedLines(entry).flatMap(({ itemId, quantity, amount }) =>
        change('purchase', itemId, quantity, { amount }),
      );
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
      return [
        ...entry.inputs.flatMap(({ itemId, quantity }) => change('use', itemId, quantity)),
        ...change('make', entry.itemId, entry.quantity),
      ];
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
  if (isTransaction(entry))
    return [
      ...new Set(
        entry.lines.flatMap((line) =>
          [line, ...(line.recipe?.inputs ?? [])].flatMap(({ itemId }) => itemId ?? []),
        ),
      ),
    ];
  if (isRefund(entry)) return [refundedLine(entry, original).itemId ?? []].flat();
  if (entry.kind === 'batch') return [...entry.inputs.map(({ itemId }) => itemId), entry.itemId];
  return 'itemId' in entry ? [entry.itemId] : [];
}
