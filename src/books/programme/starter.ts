import { z } from 'zod';
import { accountSchema } from '../records/account';
import { categorySchema } from '../records/category';
import { itemSchema } from '../records/item';
import { profileSchema } from '../records/profile';

/** A book's set-up. A field that a record gains is in it too, unless it is left out here as private or as history. */
export const starterSchema = z.object({
  profile: profileSchema.omit({ id: true, name: true, startDate: true, createdAt: true, updatedAt: true }),
  categories: z.array(categorySchema.omit({ archived: true })),
  // People and loans are accounts too, so an account's other fields are private until they are named here.
  wallets: z.array(accountSchema.pick({ id: true, name: true, preset: true, icon: true, colour: true })),
  items: z.array(
    itemSchema
      .omit({ purchaseDate: true, usefulLifeMonths: true, digits: true, priceFrom: true })
      .extend({ kind: itemSchema.shape.kind.exclude(['asset']) }),
  ),
});
export type Starter = z.output<typeof starterSchema>;

type StarterItem = Starter['items'][number];

/** The items in use, with the archived ones that their recipes need. No recipe is left naming an item that is gone. */
export function itemsToPassOn<Thing extends Pick<StarterItem, 'id' | 'archived' | 'recipe'>>(
  items: readonly Thing[],
): Thing[] {
  const byId = new Map(items.map((item) => [item.id, item]));
  const kept = new Set(items.filter(({ archived }) => !archived));
  // A set's loop also visits what is added on the way.
  for (const { recipe } of kept)
    for (const { itemId } of recipe?.inputs ?? []) {
      const input = byId.get(itemId);
      if (input) kept.add(input);
    }
  return [...kept].map((item) =>
    item.recipe?.inputs.some(({ itemId }) => !byId.has(itemId)) ? { ...item, recipe: null } : item,
  );
}
