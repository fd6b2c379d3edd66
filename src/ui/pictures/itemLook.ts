import type { Item } from '@/books/records/item';
import { PAINTS, type Paint } from '../theme';
import { lookOf } from './looks';
import type { Look } from './Picture';

const COLOURS = Object.keys(PAINTS) as Paint[];

/** The first letters of two words, or the first two of one: "Cooking oil" is CO, and "Sugar" is Su. */
function initialsOf(name: string): string {
  const [first = [], second] = name
    .split(/[\s-]+/)
    .filter(Boolean)
    .map((word) => [...word]);
  const next = second?.[0] ?? '';
  return (first[0] ?? '').toUpperCase() + (/^\D$/u.test(next) ? next.toUpperCase() : (first[1] ?? ''));
}

/** An item with no picture has its initials, on a colour that its name gives, so that no two neighbours look alike. */
export function lookOfItem(item: Pick<Item, 'name' | 'kind' | 'icon' | 'colour'>): Look {
  if (item.icon !== null || item.kind === 'asset') return lookOf(item);
  const hash = [...item.name].reduce((sum, letter) => (sum * 31 + (letter.codePointAt(0) ?? 0)) % 9973, 0);
  return {
    ...lookOf({ ...item, colour: item.colour ?? COLOURS[hash % COLOURS.length] }),
    letters: initialsOf(item.name),
  };
}
