import type { Day } from '../calendar/day';
import type { Thousandths } from '../numbers/money';
import type { Item } from '../records/records';
import type { StockChange } from './changes';
import { emptyStock, type Movement } from './movement';
import { StockState } from './stockState';
import { partOf, StockStep } from './stockStep';

export type FoldedItem = Pick<Item, 'kind' | 'unitCost'>;

/** What was folded before. It need not be all of it: `loadStockState` in the store says what matters. */
export interface StoredStock {
  /** In entry order. */
  movements: readonly Movement[];
  /** By how much each item's quantity changed on the days after its earliest step. */
  days: readonly [itemId: string, day: Day, delta: Thousandths][];
}

export interface Folded {
  movements: Movement[];
  /** The steps that may cover a shortfall of their own day. */
  sameDayQuestions: StockChange[];
}

/** Equipment has a quantity that no transaction changes, and movements without value. A service has neither. */
function applies({ kind }: StockChange, item: FoldedItem): boolean {
  if (item.kind !== 'asset') return item.kind === 'stock';
  return kind === 'opening' || kind === 'adjust' || kind === 'dispose' || kind === 'count';
}

function take(step: StockChange, stockStep: StockStep, state: StockState, batchCost: Thousandths): void {
  const { quantity, saleSeq } = step;
  switch (step.kind) {
    case 'opening':
      return stockStep.bringIn(quantity, 'broughtIn');
    case 'purchase':
      return stockStep.bringIn(quantity, 'purchased', step.amount);
    case 'make':
      return stockStep.bringIn(quantity, 'batch', batchCost);
    case 'return': {
      const sale = state.sales.get(saleSeq ?? 0);
      return stockStep.bringIn(
        quantity,
        'sold',
        sale && partOf(sale.value, quantity, sale.quantity, step.digits),
        saleSeq,
      );
    }
    case 'sale':
      return stockStep.takeOut(quantity, 'sold');
    case 'use':
      return stockStep.takeOut(quantity, 'batch');
    case 'takenHome':
      return stockStep.takeOut(quantity, 'takenHome');
    case 'dispose':
      return stockStep.takeOut(quantity, 'lost');
    case 'adjust':
      return quantity > 0
        ? stockStep.bringIn(quantity, 'lost')
        : stockStep.takeOut(-quantity, step.soldUnnamed ? 'soldUnnamed' : 'lost');
    case 'count':
      return stockStep.count(quantity);
    case 'cost':
      return stockStep.revalue(step.amount);
  }
}

/** Works out the movements of steps that are in entry order. */
export function foldStock(
  steps: readonly StockChange[],
  items: ReadonlyMap<string, FoldedItem>,
  stored: StoredStock = { movements: [], days: [] },
): Folded {
  const states = new Map<string, StockState>();
  const batchCosts = new Map<number, Thousandths>();
  const folded: Folded = { movements: [], sameDayQuestions: [] };
  for (const [id, item] of items)
    states.set(id, new StockState(emptyStock(item.kind === 'stock' ? item.unitCost : 0)));

  function remember(movement: Movement): void {
    states.get(movement.itemId)?.remember(movement);
    if (movement.kind === 'use')
      batchCosts.set(movement.seq, (batchCosts.get(movement.seq) ?? 0) - movement.valueDelta);
  }

  stored.movements.forEach(remember);
  for (const [itemId, day, delta] of stored.days) states.get(itemId)?.changeOn(day, delta);
  for (const step of steps) {
    const item = items.get(step.itemId);
    const state = states.get(step.itemId);
    if (!item || !state || !applies(step, item)) continue;
    const stockStep = new StockStep(step, state);
    take(step, stockStep, state, batchCosts.get(step.seq) ?? 0);
    for (const movement of stockStep.finish()) {
      remember(movement);
      state.changeOn(movement.date, movement.delta);
      folded.movements.push(movement);
    }
    if (stockStep.needsSameDayAnswer) folded.sameDayQuestions.push(step);
  }
  return folded;
}
