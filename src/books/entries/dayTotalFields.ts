import { z } from 'zod';
import * as field from '../records/fields';

const shortfallSchema = z.union([
  z.object({ cause: z.enum(['tookHome', 'moved']), accountId: field.id }),
  z.object({ cause: z.enum(['expense', 'unknown']), categoryId: field.id }),
]);
/** Where money went that a wallet should have had. */
export type Shortfall = z.output<typeof shortfallSchema>;

export const SURPLUS_CAUSES = ['sales', 'putIn', 'unknown'] as const;
export type SurplusCause = (typeof SURPLUS_CAUSES)[number];

/** What the owner says of a day when she closes it. The difference from the books is derived. */
export const dayTotalFields = {
  /**
   * What `amount` is: all that customers paid into the wallet that day, or what the wallet holds. `allSales` is
   * format 1's total, which covers the day's sales in every wallet and on credit.
   */
  basis: z.enum(['allSales', 'takings', 'count']).default('allSales'),
  amount: field.zeroOrMore,
  accountId: field.id,
  /** The wallet was counted the morning after, so it holds what had been entered for that morning too. */
  nextDay: z.boolean().default(false),
  /** The ids of entries that were saved later, and that the owner said were in the amount. */
  holds: z.array(field.id).default([]),
  surplus: z.enum(SURPLUS_CAUSES).default('sales'),
  /** Where a surplus is filed. */
  categoryId: field.id,
  /** With none, an amount below the books changes nothing. */
  shortfall: shortfallSchema.nullable().default(null),
};
