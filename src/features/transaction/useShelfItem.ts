import type { Draft } from '@/books/entries/draft';
import type { ShelfItem } from '@/books/entries/draftLine';
import { useBook } from '@/hooks/book';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { notifyFailure } from '@/hooks/useAction';
import { getShelfItems } from '@/store/queries/counter';

/** An item that was found by searching or scanning is read again, with the price that its tile would have. */
export function useShelfItem(form: FormStore<Draft>): (id: string, take: (item: ShelfItem) => void) => void {
  const book = useBook();
  return (id, take) =>
    void book
      .read((db) => getShelfItems(db, form.now().type, [id]))
      .then(([item]) => item && take(item), notifyFailure);
}
