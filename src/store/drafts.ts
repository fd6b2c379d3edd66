import pLimit from 'p-limit';
import type { Draft } from '@/books/entries/draft';
import type { DraftLine } from '@/books/entries/draftLine';
import { FORMAT } from '@/books/records/currentFormat';
import { preferences } from '@/platform/preferences';
import type { Db } from './database/book';
import { getEntries } from './queries/entries';

// Entries that were being typed when the app was closed. They are kept beside the book, not in it, so that saving never
// waits for them, and they are in no backup.

/** A line names its item, which is read again when the draft comes back. */
export type KeptDraft = Omit<Draft, 'lines'> & {
  lines: (Omit<DraftLine, 'item'> & { itemId: string | null })[];
};

const MAX_KEPT = 5;

const inTurn = pLimit(1);
const keyOf = (bookName: string): string => `drafts.${bookName}`;

/** Where the device notes whether sales, or purchases, last came by the shelf or by the keys. */
export const wayKey = (bookName: string, type: string): string => `way.${bookName}.${type}`;

async function read(bookName: string): Promise<KeptDraft[]> {
  try {
    const kept = JSON.parse((await preferences.get(keyOf(bookName))) ?? '{}') as {
      format?: number;
      drafts: KeptDraft[];
    };
    return kept.format === FORMAT ? kept.drafts : [];
  } catch {
    return [];
  }
}

/** A draft that cannot be kept must not get in the way of the sale. */
function replace(bookName: string, id: string, added: KeptDraft[]): Promise<void> {
  return inTurn(async () => {
    const drafts = [...added, ...(await read(bookName)).filter((draft) => draft.id !== id)].slice(
      0,
      MAX_KEPT,
    );
    await (drafts.length === 0
      ? preferences.remove(keyOf(bookName))
      : preferences.set(keyOf(bookName), JSON.stringify({ format: FORMAT, drafts })));
  }).catch(() => undefined);
}

export function keepDraft(bookName: string, draft: Draft): Promise<void> {
  const lines = draft.lines.map(({ item, ...line }) => ({ ...line, itemId: item?.id ?? null }));
  return replace(bookName, draft.id, [{ ...draft, lines }]);
}

const listeners = new Set<(id: string) => void>();

/** Tells the listener of each draft that is dropped. Gives the function that stops that. */
export function watchDrafts(listener: (id: string) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export async function dropDraft(bookName: string, id: string): Promise<void> {
  await replace(bookName, id, []);
  for (const listener of listeners) listener(id);
}

/** The way in that was last used goes with them. */
export function dropAllDrafts(bookName: string): Promise<void> {
  const keys = [keyOf(bookName), wayKey(bookName, 'sale'), wayKey(bookName, 'purchase')];
  return inTurn(async () => void (await Promise.all(keys.map(preferences.remove))));
}

export async function hasDrafts(bookName: string): Promise<boolean> {
  return (await inTurn(() => read(bookName))).length > 0;
}

/** The latest first. The app may have been closed between saving one and dropping it. */
export async function keptDrafts(db: Db, bookName: string): Promise<KeptDraft[]> {
  const drafts = await inTurn(() => read(bookName));
  if (drafts.length === 0) return drafts;
  const saved = await getEntries(
    db,
    drafts.map(({ id }) => id),
  );
  for (const { id } of saved) await dropDraft(bookName, id);
  return drafts.filter(({ id }) => !saved.some((entry) => entry.id === id));
}
