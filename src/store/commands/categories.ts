import { and, asc, eq, max } from 'drizzle-orm';
import { ValidationError } from '@/books/errors';
import { newId } from '@/books/records/id';
import type { TransactionType } from '@/books/records/kinds';
import type { NewRecord } from '@/books/records/tables';
import { searchKey } from '@/books/search';
import type { Db } from '../database/book';
import { categories } from '../database/schema';
import type { Writer } from '../database/writer';
import { listCategories } from '../queries/lookups';
import { askIfNameTaken, type NameOf } from './names';

export type NewCategory = Omit<NewRecord<'categories'>, 'order'>;

/** Adds a category at the end of its type's list. */
export async function addCategory(writer: Writer, category: NewCategory): Promise<void> {
  const last = await writer.db
    .select({ order: max(categories.order) })
    .from(categories)
    .where(eq(categories.type, category.type))
    .get();
  await writer.put('categories', [{ ...category, order: (last?.order ?? -1) + 1 }]);
}

/** Adds or edits a category. A bundled one that is renamed keeps that name in every language, and keeps its purpose. */
export async function saveCategory(writer: Writer, category: NewCategory, nameOf: NameOf): Promise<void> {
  const [before] = await writer.find('categories', [category.id]);
  const renamed = before &&
    category.label !== nameOf(before) && { preset: null, purpose: before.purpose ?? before.preset };
  await (before
    ? writer.update('categories', before.id, { ...category, ...renamed })
    : addCategory(writer, category));
  const change = writer.changes.categories.get(category.id);
  if (change)
    askIfNameTaken(
      writer,
      change,
      (await listCategories(writer.db)).filter(({ type }) => type === category.type),
      nameOf,
    );
}

/** A category that the app itself files entries under, such as fees or refunds, labelled in the user's language. */
export interface PresetCategory {
  type: TransactionType;
  preset: string;
  label: string;
  icon?: string;
}

/** It may have been renamed, or the user may have made one of that name herself. */
export async function findPresetCategory(
  db: Db,
  { type, preset, label }: PresetCategory,
): Promise<string | undefined> {
  const ofType = (await listCategories(db))
    .filter((each) => each.type === type)
    .sort((a, b) => Number(a.archived) - Number(b.archived));
  const found =
    ofType.find((each) => (each.purpose ?? each.preset) === preset) ??
    ofType.find((each) => searchKey(each.label) === searchKey(label));
  return found?.id;
}

/** The id of that category, which is added the first time it is needed. */
export async function presetCategoryId(writer: Writer, category: PresetCategory): Promise<string> {
  const found = await findPresetCategory(writer.db, category);
  if (found) return found;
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
