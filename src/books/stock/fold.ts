import type { Day } from '../day';
import type { Thousandths } from '../money';
import type { Item } from '../records';
import { ItemMemory } from './memory';
import { emptyShelf, type Movement } from './movement';
import type { Step } from './steps';
import { partOf, Turn } from './turn';

export type FoldedItem = Pick<Item, 'kind' | 'unitCost'>;

/** What was folded before. It need not be all of it: `recall` in the store says what matters. */
export interface Past {
  /** In entry order. */
  movements: readonly Movement[];
  /** By how much each item's quantity changed on the days after its earliest step. */
  days: readonly [itemId: string, day: Day, delta: Thousandths][];
}

export interface Folded {
  movements: Movement[];
  /** The steps that may cover a shortfall of their own day. */
  doubts: Step[];
}

/** Equipment has a quantity that no transaction changes, and movements without value. A service has neither. */
function applies({ kind }: Step, item: FoldedItem): boolean {
  if (item.kind !== 'asset') return item.kind === 'stock';
  return kind === 'opening' || kind === 'adjust' || kind === 'dispose' || kind === 'count';
}

function take(step: Step, turn: Turn, memory: ItemMemory, batchCost: Thousandths): void {
  const { quantity, saleSeq } = step;
  switch (step.kind) {
    case 'opening':
      return turn.bringIn(quantity, 'broughtIn');
    case 'purchase':
      return turn.bringIn(quantity, 'purchased', step.amount);
    case 'make':
      return turn.bringIn(quantity, 'batch', batchCost);
    case 'return': {
      const sale = memory.sales.get(saleSeq ?? 0);
      return turn.bringIn(
        quantity,
        'sold',
        sale && partOf(sale.value, quantity, sale.quantity, step.digits),
        saleSeq,
      );
    }
    case 'sale':
      return turn.takeOut(quantity, 'sold');
    case 'use':
      return turn.takeOut(quantity, 'batch');
    case 'takenHome':
      return turn.takeOut(quantity, 'takenHome');
    case 'dispose':
      return turn.takeOut(quantity, 'lost');
    case 'adjust':
      return quantity > 0
        ? turn.bringIn(quantity, 'lost')
        : turn.takeOut(-quantity, step.soldUnnamed ? 'soldUnnamed' : 'lost');
    case 'count':
      return turn.count(quantity);
    case 'cost':
      return turn.revalue(step.amount);
  }
}

/** Works out the movements of steps that are in entry order. */
export function foldStock(
  steps: readonly Step[],
  items: ReadonlyMap<string, FoldedItem>,
  past: Past = { movements: [], days: [] },
): Folded {
  const memories = new Map<string, ItemMemory>();
  const batchCosts = new Map<number, Thousandths>();
  const folded: Folded = { movements: [], doubts: [] };
  for (const [id, item] of items)
    memories.set(id, new ItemMemory(emptyShelf(item.kind === 'stock' ? item.unitCost : 0)));

  function remember(movement: Movement): void {
    memories.get(movement.itemId)?.remember(movement);
    if (movement.kind === 'use')
      batchCosts.set(movement.seq, (batchCosts.get(movement.seq) ?? 0) - movement.valueDelta);
  }

  past.movements.forEach(remember);
  for (const [itemId, day, delta] of past.days) memories.get(itemId)?.changeOn(day, delta);
  for (const step of steps) {
    const item = items.get(step.itemId);
    const memory = memories.get(step.itemId);
    if (!item || !memory || !applies(step, item)) continue;
    const turn = new Turn(step, memory);
    take(step, turn, memory, batchCosts.get(step.seq) ?? 0);
    for (const movement of turn.finish()) {
      remember(movement);
      memory.changeOn(movement.date, movement.delta);
      folded.movements.push(movement);
    }
    if (turn.inDoubt) folded.doubts.push(step);
  }
  return folded;
}
