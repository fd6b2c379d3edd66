import type { Db } from '@/store/database/book';
import { itemGroups, shelfFacts, shelfItems } from '@/store/queries/counter';
import { listCategories, walletsInUse } from '@/store/queries/lookups';

/** Runs what a new sale reads. A statement is put together and prepared the first time, which is most of its cost. */
export async function prepareForm(db: Db): Promise<void> {
  for (const query of [walletsInUse, shelfFacts, listCategories, itemGroups]) await query(db);
  await shelfItems(db, 'sale', null, 1);
}
