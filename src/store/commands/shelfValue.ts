import { and, eq, ne } from 'drizzle-orm';
import type { ShelfValue } from '@/books/entries/entry';
import { entries } from '../database/schema';
import type { Writer } from '../database/writer';
import { entriesWhere } from '../queries/entries';

/** Saves the owner's word on what the shelf is worth. It takes the place of any other of the same day. */
export async function recordShelfValue(
  writer: Writer,
  word: Pick<ShelfValue, 'id' | 'date' | 'worth'>,
): Promise<void> {
  await writer.put('entries', [{ ...word, kind: 'shelfValue' }]);
  const others = await entriesWhere(
    writer.db,
    and(eq(entries.date, word.date), eq(entries.kind, 'shelfValue'), ne(entries.id, word.id)),
  );
  await writer.remove(
    'entries',
    others.map(({ id }) => id),
  );
}
