import { z } from 'zod';
import { flatRowSchema } from '@/books/entries/rows';
import * as field from '@/books/records/fields';
import { ingredientsSchema } from '@/books/records/item';
import { STOCK_REASONS } from '@/books/records/kinds';

// Format 1 kept flat rows and stock events in place of entries.

export const format1RowSchema = flatRowSchema.safeExtend({
  /** The form that made it. */
  origin: z.enum(['transaction', 'dayTotal', 'transfer', 'refund', 'disposal']).default('transaction'),
});
export type Format1Row = z.output<typeof format1RowSchema>;

export const format1EventSchema = z.object({
  id: field.id,
  kind: z.enum(['opening', 'adjust', 'takenHome', 'count', 'batch', 'cost', 'dispose']),
  itemId: field.id,
  date: field.day,
  quantity: field.signed,
  unitCost: field.zeroOrMore.nullable().default(null),
  inputs: ingredientsSchema.nullable().default(null),
  reason: z.enum(STOCK_REASONS).nullable().default(null),
  note: field.text(200).default(''),
  /** For equipment that went, the id of the row that holds what it was sold for. */
  groupId: field.id.nullable().default(null),
  coversSameDay: z.boolean().nullable().default(null),
  ...field.stamps,
});
export type Format1Event = z.output<typeof format1EventSchema>;
