import { z } from 'zod';
import * as field from './fields';

const place = z.number().int().min(0);

/** One time that the till was lent. Its entries are ordinary ones: those after `afterSeq` in entry order, up to `lastSeq`. */
export const shiftSchema = z.object({
  id: field.id,
  lentAt: field.moment,
  afterSeq: place,
  /** The place, moment and day of the last thing that was done in it. */
  lastSeq: place,
  lastAt: field.moment,
  lastDay: field.day,
  /** What the items that were sold below their price should have cost, on that day. */
  prices: z.array(z.object({ itemId: field.id, price: field.aboveZero })).default([]),
  /** An entry that is undone leaves the books, so this is all that tells of it. */
  undone: z
    .array(
      z.object({
        at: field.moment,
        kind: z.enum(['sale', 'collection']),
        amount: field.zeroOrMore,
        /** Its items and its customer. */
        names: field.text(200),
      }),
    )
    .default([]),
});
export type Shift = z.output<typeof shiftSchema>;
