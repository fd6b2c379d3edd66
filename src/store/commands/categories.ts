import { and, asc, eq, max } from 'drizzle-orm';
import { ValidationError } from '@/books/errors';
import { newId } from '@/books/records/id';
import type { TransactionType } from '@/books/records/kinds';
import { categories } from '../database/schema';
import type { Draft } from '../database/tables';
import type { Writer } from '../database/writer';

export type NewCategory = Omit<Draft<'categories'>, 'order'>;

/** Adds a category at the end of its type's list. */
export async function addCategory(writer: Writer, category: NewCategory): Promise<void> {
  const last = await writer.db
    .select({ order: max(categories.order) })
    .from(categories)
    .where(eq(categories.type, category.type))
    .get();
  await writer.put('categories', [{ ...category, order: (last?.order ?? -1) + 1 }]);
}

/** A category that the app itself files entries under, such as fees or refunds, labelled in the user's language. */
export interface PresetCategory {
  type: TransactionType;
  preset: string;
  label: string;
  icon?: string;
}

/** The id of that category, which is added the first time it is needed. */
export async function presetCategoryId(writer: Writer, category: PresetCategory): Promise<string> {
  const found = await writer.db
    .select({ id: categories.id })
    .from(categories)
    .where(and(eq(categories.type, category.type), eq(categories.preset, category.preset)))
    .orderBy(asc(categories.archived))
    .get();
  if (found) return found.id;
  const id = newId();
  await addCategory(writer, { ...category, id });
  return id;
}

export async function orderCategories(writer: Writer, ids: readonly string[]): Promise<void> {
  const found = await writer.find('categories', ids);
  await writer.put(
    'categories',
    found.map((category) => ({ ...category, order: ids.indexOf(category.id) })),
  );
}

/** Its entries keep it. A type always keeps one category, or nothing of that type could be saved. */
export async function archiveCategory(writer: Writer, id: string, archived: boolean): Promise<void> {
  await writer.update('categories', id, { archived });
  const { type } = await writer.get('categories', id);
  const usable = await writer.db
    .select()
    .from(categories)
    .where(and(eq(categories.type, type), eq(categories.archived, false)))
    .get();
  if (!usable) throw new ValidationError('lastCategory');
}

/** The category that a form would start with. */
export async function firstCategoryId(writer: Writer, type: TransactionType): Promise<string> {
  const first = await writer.db
    .select()
    .from(categories)
    .where(eq(categories.type, type))
    .orderBy(asc(categories.archived), asc(categories.order))
    .get();
  if (!first) throw new ValidationError('noCategory');
  return first.id;
}
