import type { Day } from '../calendar/day';
import type { Thousandths } from '../numbers/money';
import type { Item } from '../records/item';
import { isInLot } from '../records/tag';
import type { StockChange } from './changes';
import { emptyStock, type Movement, type StockLevel } from './movement';
import { StockState, type Goods } from './stockState';
import { effectOfDifference, partOf, StockStep } from './stockStep';

export interface FoldedItem extends Pick<Item, 'kind' | 'unitCost'> {
  /** Where the opening cost is not known, what the first purchase cost stands in for it. */
  standIn?: Goods | null;
}

/** Whether a step came before the same day's sales that ran short, or before its count. */
export interface SameDayQuestion {
  change: StockChange;
  about: 'shortfall' | 'count';
}

function firstLevel({ kind, unitCost, standIn }: FoldedItem): StockLevel {
  if (kind !== 'stock') return emptyStock(0);
  return standIn ? emptyStock(standIn.value, standIn.quantity) : emptyStock(unitCost);
}

/** What was folded before. It need not be all of it: `loadStockState` in the store says what matters. */
export interface StoredStock {
  /** In entry order. */
  movements: readonly Movement[];
  /** By how much each item's quantity changed on the days after its earliest step. */
  days: readonly [itemId: string, day: Day, delta: Thousandths][];
}

export interface Folded {
  movements: Movement[];
  sameDayQuestions: SameDayQuestion[];
}

/** Equipment has a quantity that no transaction changes, and movements without value. A service has neither. */
function applies({ kind }: StockChange, item: FoldedItem): boolean {
  if (item.kind !== 'asset') return item.kind === 'stock';
  return kind === 'opening' || kind === 'adjust' || kind === 'dispose' || kind === 'count';
}

function take(change: StockChange, step: StockStep, state: StockState, batchCost: Thousandths): void {
  const { quantity, saleSeq } = change;
  switch (change.kind) {
    case 'opening':
      return step.bringIn(quantity, 'broughtIn');
    case 'purchase':
      return step.bringIn(quantity, 'purchased', change.amount);
    case 'make':
      return step.bringIn(quantity, 'batch', batchCost);
    case 'makeForLot':
      return step.passBy();
    case 'return': {
      const sale = state.sales.get(saleSeq ?? 0);
      return step.bringIn(
        quantity,
        'sold',
        sale && partOf(sale.value, quantity, sale.quantity, change.digits),
        saleSeq,
      );
    }
    case 'sale':
      return step.takeOut(quantity, 'sold');
    case 'sendBack':
      return step.takeOut(quantity, 'purchased', change.amount);
    case 'use':
      return step.takeOut(quantity, isInLot(change) ? 'toLot' : 'batch');
    case 'ingredient':
      return step.takeOut(quantity, 'ingredient');
    case 'takenHome':
      return step.takeOut(quantity, 'takenHome');
    case 'dispose':
      return step.takeOut(quantity, 'lost');
    case 'adjust':
      return quantity > 0
        ? step.bringIn(quantity, effectOfDifference(change, quantity))
        : step.takeOut(-quantity, effectOfDifference(change, quantity));
    case 'count':
      return step.count(quantity);
    case 'cost':
      return step.revalue(change.amount);
  }
}

/** Works out movements. Give `add` the steps in entry order. */
export function stockFold(
  items: ReadonlyMap<string, FoldedItem>,
  stored: StoredStock = { movements: [], days: [] },
): Folded & { add(change: StockChange): void } {
  const states = new Map<string, StockState>();
  const batchCosts = new Map<number, Thousandths>();
  const folded: Folded = { movements: [], sameDayQuestions: [] };
  for (const [id, item] of items)
    states.set(id, new StockState(firstLevel(item), item.kind === 'stock' && item.unitCost === 0));

  function remember(movement: Movement): void {
    states.get(movement.itemId)?.remember(movement);
    if (movement.kind === 'use')
      batchCosts.set(movement.seq, (batchCosts.get(movement.seq) ?? 0) - movement.valueDelta);
  }

  stored.movements.forEach(remember);
  for (const [itemId, day, delta] of stored.days) states.get(itemId)?.changeOn(day, delta);
  function add(change: StockChange): void {
    const item = items.get(change.itemId);
    const state = states.get(change.itemId);
    if (!item || !state || !applies(change, item)) return;
    const step = new StockStep(change, state);
    take(change, step, state, batchCosts.get(change.seq) ?? 0);
    for (const movement of step.finish()) {
      remember(movement);
      state.changeOn(movement.date, movement.delta);
      folded.movements.push(movement);
    }
    if (step.question && item.kind === 'stock')
      folded.sameDayQuestions.push({ change, about: step.question });
  }
  return { ...folded, add };
}
