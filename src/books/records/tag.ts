import { z } from 'zod';
import * as field from './fields';

/** An activity shows its own result. A lot also holds its costs as value until it is sold. */
export const TAG_KINDS = ['lot', 'activity'] as const;
export type TagKind = (typeof TAG_KINDS)[number];

export const tagSchema = z.object({
  id: field.id,
  kind: z.enum(TAG_KINDS),
  name: field.requiredText(60),
  /** How many units a lot has to sell, if that is known. */
  units: field.aboveZero.nullable().default(null),
  /** From this day on a lot holds nothing, and no tag is offered for new entries. */
  closedOn: field.day.nullable().default(null),
  digits: field.digits,
  ...field.look,
});
export type Tag = z.output<typeof tagSchema>;

/** A tag's kind never changes, so an entry carries it, and the rules need not look it up. */
export const tagLinkSchema = z.object({ tagId: field.id, kind: z.enum(TAG_KINDS) });
export type TagLink = z.output<typeof tagLinkSchema>;

export function linkTo({ id, kind }: Pick<Tag, 'id' | 'kind'>): TagLink {
  return { tagId: id, kind };
}

/** A lot keeps its own goods: what is bought or sold for it never passes over the shelf. */
export function isInLot({ tag }: { tag: TagLink | null }): boolean {
  return tag?.kind === 'lot';
}
