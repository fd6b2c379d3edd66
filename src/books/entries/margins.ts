import { fitsExactly, ONE, type Thousandths } from '../numbers/money';
import { isInLot } from '../records/tag';
import { atUnitCost, unitCostOf, type ItemWithStock } from '../stock/movement';
import { draftTotal, subtotalOf, type Draft } from './draft';
import { isNumber, toLine } from './draftLine';

/** The first line of a sale that brings in less than its goods cost, its share of the discount counted. */
export function firstBelowCost(
  draft: Draft,
  digits: number,
): { item: ItemWithStock; cost: Thousandths } | undefined {
  const kept = draftTotal(draft) / subtotalOf(draft);
  for (const line of draft.type === 'sale' && !isInLot(draft) ? draft.lines : []) {
    const { item } = line;
    const { quantity, amount } = toLine(line);
    if (item?.kind !== 'stock' || !isNumber(quantity) || !amount || !fitsExactly(quantity, unitCostOf(item)))
      continue;
    const cost = atUnitCost(item, quantity, digits);
    if (amount * kept < cost) return { item, cost };
  }
  return undefined;
}

/** The first item of a purchase that costs more than it is sold for, its share of the discount counted. */
export function firstAbovePrice(draft: Draft): ItemWithStock | undefined {
  const kept = draftTotal(draft) / subtotalOf(draft);
  const found = (draft.type === 'purchase' && !isInLot(draft) ? draft.lines : []).find((line) => {
    const { quantity, amount } = toLine(line);
    return !!line.item?.salePrice && !!quantity && amount * kept * ONE > line.item.salePrice * quantity;
  });
  return found?.item ?? undefined;
}
