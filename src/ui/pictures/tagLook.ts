import type { Tag } from '@/books/records/tag';
import { lookOf, type Pictured } from './looks';
import type { Look } from './Picture';

type TagLike = Pick<Tag, 'kind'> & Partial<Pick<Tag, 'icon' | 'colour'>>;

/** A lot or an activity with the usual picture and colour of its kind, where it has none of its own. */
export function picturedTag({ kind, icon, colour }: TagLike): Pictured {
  return {
    kind: 'stock',
    icon: icon ?? (kind === 'lot' ? 'boxes' : 'store'),
    colour: colour ?? (kind === 'lot' ? 'green' : 'purple'),
  };
}

export function lookOfTag(tag: TagLike): Look {
  return lookOf(picturedTag(tag));
}
