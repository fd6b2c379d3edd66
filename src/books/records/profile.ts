import { z } from 'zod';
import * as field from './fields';
import { TRANSACTION_TYPES } from './kinds';

export const profileSchema = z.object({
  id: field.id,
  name: field.requiredText(60),
  activityType: field.text(60),
  currency: z.string('required').regex(/^[A-Z]{3}$/, 'required'),
  startDate: field.day,
  language: field.requiredText(12),
  modules: z
    .object({ accounting: z.boolean(), inventory: z.boolean(), plan: z.boolean() })
    .refine((modules) => Object.values(modules).includes(true), 'oneModule'),
  askQuantity: z.boolean().default(true),
  defaultType: z.enum(TRANSACTION_TYPES).default('sale'),
  createdAt: field.moment,
  updatedAt: field.moment,
});
export type Profile = z.output<typeof profileSchema>;
