import { fitsExactly, ONE, share, sum, type Thousandths } from '../numbers/money';
import type { Recipe } from '../records/item';
import { atUnitCost, unitCostOf, type StockLevel } from './movement';

/** A recipe or a batch, perhaps still being typed. */
export interface Mix {
  makes: Thousandths | null;
  inputs: { itemId: string; quantity: Thousandths | null }[];
}

type Costed = Pick<StockLevel, 'costValue' | 'costQuantity'> & { id: string };

/** What one unit costs today, with each input rounded as a batch rounds it. Null if that cannot be told. */
export function recipeCost(
  { makes, inputs }: Mix,
  items: readonly Costed[],
  digits: number,
): Thousandths | null {
  const cost = sum(
    inputs.map(({ itemId, quantity }) => {
      const item = items.find(({ id }) => id === itemId);
      return item && quantity && fitsExactly(quantity, unitCostOf(item))
        ? atUnitCost(item, quantity, digits)
        : 0;
    }),
  );
  if (cost === 0 || !makes || !fitsExactly(cost, (ONE * ONE) / makes)) return null;
  return shownCost(share(cost, ONE, makes, 3), digits);
}

/** A cost that was worked out has more decimals than anyone needs, unless the item is very cheap. */
export function shownCost(cost: Thousandths, digits: number): Thousandths {
  return cost < ONE ? cost : share(cost, 1, 1, Math.max(digits, cost < 100 * ONE ? 2 : 0));
}

/** A batch's inputs for another yield. Only those that the recipe filled in follow it: what was typed or saved stays. */
export function scaledInputs(
  inputs: Mix['inputs'],
  recipe: Recipe | null,
  makes: Thousandths | null,
  typed: readonly string[],
): Mix['inputs'] {
  return inputs.map((input) => {
    const usual = recipe?.inputs.find(({ itemId }) => itemId === input.itemId)?.quantity;
    if (!recipe || !usual || !makes || typed.includes(input.itemId)) return input;
    const fits = Number.isSafeInteger(makes) && fitsExactly(usual, (makes * ONE) / recipe.makes);
    return fits ? { ...input, quantity: share(usual, makes, recipe.makes, 3) } : input;
  });
}

/** The recipe of a service that takes nothing from the shelf. */
export const NO_GOODS: Recipe = { makes: ONE, inputs: [] };
