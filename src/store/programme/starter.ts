import { ValidationError } from '@/books/errors';
import { itemsToPassOn, starterSchema, type Starter } from '@/books/programme/starter';
import { unitCostOf } from '@/books/stock/movement';
import type { Db } from '../database/book';
import { items } from '../database/schema';
import { isOneOf } from '../database/sql';
import { getProfile, itemsWhere, listCategories, walletsInUse } from '../queries/lookups';

/** The schema drops all that it does not name: quantities, balances, the business's name. */
export async function starterOf(db: Db): Promise<Starter> {
  const profile = await getProfile(db);
  if (!profile) throw new ValidationError('gone');
  const goods = itemsToPassOn(await itemsWhere(db, isOneOf(items.kind, ['stock', 'service'])));
  return starterSchema.parse({
    profile,
    categories: (await listCategories(db)).filter(({ archived }) => !archived),
    wallets: await walletsInUse(db),
    items: goods.map((item) => (item.kind === 'stock' ? { ...item, unitCost: unitCostOf(item) } : item)),
  });
}
