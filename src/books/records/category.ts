import { z } from 'zod';
import * as field from './fields';
import { TRANSACTION_TYPES } from './kinds';

export const categorySchema = z.object({
  id: field.id,
  type: z.enum(TRANSACTION_TYPES),
  label: field.requiredText(40),
  order: field.order,
  archived: field.archived,
  preset: field.preset,
  /** The preset that it had before it was renamed. The app still files refunds, fees and the like under it. */
  purpose: field.preset,
  ...field.look,
});
export type Category = z.output<typeof categorySchema>;
