import { z } from 'zod';
import * as field from './fields';
import { ITEM_KINDS } from './kinds';

export const ingredientsSchema = z
  .array(z.object({ itemId: field.id, quantity: field.aboveZero }))
  .max(50, 'tooMany:0:50')
  .refine((inputs) => new Set(inputs.map((input) => input.itemId)).size === inputs.length, 'sameItemTwice');
export type Ingredient = z.output<typeof ingredientsSchema>[number];

/** A service's recipe may have no inputs, which says that it uses no goods. */
export const recipeSchema = z.object({ makes: field.aboveZero, inputs: ingredientsSchema });
export type Recipe = z.output<typeof recipeSchema>;

export const itemSchema = z.object({
  id: field.id,
  name: field.requiredText(60),
  kind: z.enum(ITEM_KINDS),
  unit: field.text(30).default(''),
  /** For stock, the opening cost: what a unit costs now comes from the fold. 0 is a cost that is not known. */
  unitCost: field.zeroOrMore.default(0),
  salePrice: field.zeroOrMore.nullable().default(null),
  reorderLevel: field.zeroOrMore.nullable().default(null),
  purchaseDate: field.day.nullable().default(null),
  usefulLifeMonths: field.wholeNumber(1, 1200).nullable().default(null),
  pack: z
    .object({ name: field.requiredText(30), size: field.aboveZero })
    .nullable()
    .default(null),
  recipe: recipeSchema.nullable().default(null),
  /** The part of the shelf that it stands on. */
  groupName: field.requiredText(30).nullable().default(null),
  /** What a scanner reads from it. */
  code: field.requiredText(40).nullable().default(null),
  /** Its place among the items that come first on the shelf. */
  pin: field.order.nullable().default(null),
  /** The sale that gave it its price, if the owner did not. */
  priceFrom: field.id.nullable().default(null),
  digits: field.digits,
  archived: field.archived,
  ...field.look,
});
export type Item = z.output<typeof itemSchema>;
