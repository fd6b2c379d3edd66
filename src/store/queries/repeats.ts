import { asc, eq, getTableColumns } from 'drizzle-orm';
import type { Repeat, Unpaid } from '@/books/promises/repeat';
import type { Account } from '@/books/records/account';
import type { Category } from '@/books/records/category';
import type { Db } from '../database/book';
import { prepared } from '../database/prepared';
import { accounts, categories, repeats, unpaidRepeats } from '../database/schema';

type Looks = 'icon' | 'colour';

export interface RunningRepeat extends Omit<Repeat, 'skipped'>, Unpaid {
  category: Pick<Category, 'type' | 'label' | 'preset' | Looks> | null;
  group: Pick<Account, 'kind' | 'name' | Looks> | null;
}

export const listRepeats: (db: Db) => Promise<RunningRepeat[]> = prepared((db) => {
  const { skipped, ...columns } = getTableColumns(repeats);
  const { type, label, preset, icon, colour } = categories;
  return db
    .select({
      ...columns,
      missed: unpaidRepeats.missed,
      next: unpaidRepeats.next,
      category: { type, label, preset, icon, colour },
      group: { kind: accounts.kind, name: accounts.name, icon: accounts.icon, colour: accounts.colour },
    })
    .from(repeats)
    .innerJoin(unpaidRepeats, eq(unpaidRepeats.repeatId, repeats.id))
    .leftJoin(categories, eq(categories.id, repeats.categoryId))
    .leftJoin(accounts, eq(accounts.id, repeats.toAccountId))
    .orderBy(asc(repeats.id));
});

export async function getRepeat(db: Db, id: string): Promise<RunningRepeat | null> {
  return (await listRepeats(db)).find((repeat) => repeat.id === id) ?? null;
}
