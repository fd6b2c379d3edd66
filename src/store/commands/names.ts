import { Question } from '@/books/errors';
import { searchKey } from '@/books/search';
import type { Translator } from '@/i18n/translator';
import type { Writer } from '../database/writer';

/** A thing's name as the screen shows it: a bundled one is in the user's language. */
export type NameOf = Translator['nameOf'];

type Named = Parameters<NameOf>[0] & { id: string };

/** Asks before something takes a name that one of `others` has, whatever its case and accents. */
export function askIfNameTaken(
  { answers }: Writer,
  { before, after }: { before: Named | null; after: Named | null },
  others: readonly Named[],
  nameOf: NameOf,
): void {
  if (!after || answers.allowSameName) return;
  const key = searchKey(nameOf(after));
  if (before && searchKey(nameOf(before)) === key) return;
  const same = others.find((other) => other.id !== after.id && searchKey(nameOf(other)) === key);
  if (same) throw new Question({ kind: 'sameName', name: nameOf(same) });
}
