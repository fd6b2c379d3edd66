import type { ShelfItem } from '@/books/entries/draftLine';
import { useLiveSoon } from '@/hooks/book';
import { itemGroups, shelfItems } from '@/store/queries/counter';

/** So many are read at first, and twice as many each time that the end comes near. */
export const FIRST_READ = 60;

/** The shelf's items and the names of its groups. Each is undefined until first read. */
export function useShelf(
  type: 'sale' | 'purchase',
  group: string | null = null,
  limit: number = FIRST_READ,
): { items?: ShelfItem[]; groups?: string[] } {
  return { items: useLiveSoon(shelfItems, type, group, limit), groups: useLiveSoon(itemGroups) };
}
