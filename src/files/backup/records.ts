import { z } from 'zod';
import { ValidationError } from '@/books/errors';
import { forecastSchema, planSchema, startupCostSchema } from '@/books/plan/records';
import * as field from '@/books/records/fields';
import { BUILT_IN, creditKind, TRANSACTION_TYPES } from '@/books/records/kinds';
import {
  accountSchema,
  categorySchema,
  entrySchema,
  itemSchema,
  memoSchema,
  profileSchema,
  stockEventSchema,
} from '@/books/records/records';
import { isObject, toThousandths } from './decimals';
import { BadFile } from './fault';

export const BACKUP_VERSION = 1;

/** Checks one record of a file, and gives it in thousandths. Its defaults are those of fields that a file may leave out. */
function reader<Schema extends z.ZodType>(
  schema: Schema,
  defaults: object = {},
): (value: unknown, where: string) => z.output<Schema> {
  const convert = toThousandths(schema);
  return (value, where) => {
    if (!isObject(value)) throw new BadFile('badValue', where);
    try {
      return field.check(schema, convert({ ...defaults, ...value }));
    } catch (error) {
      throw error instanceof ValidationError
        ? new BadFile('badValue', `${where} ${String(value.id ?? '')} ${error.field ?? ''}`)
        : error;
    }
  };
}

const stamps = { createdAt: field.moment.optional(), updatedAt: field.moment.optional() };
const { id, date, amount, quantity, unitPrice, itemId, note } = entrySchema.shape;

/** A transaction as the specification has it. */
const plainTransaction = z.object({
  ...{ id, date, amount, quantity, unitPrice, itemId, note, ...stamps },
  type: z.enum(TRANSACTION_TYPES),
  categoryId: field.id,
  payment: z.enum(['cash', 'credit']),
});
export type PlainTransaction = z.output<typeof plainTransaction>;

const plainMovement = z.object({
  id,
  itemId: field.id,
  date,
  delta: field.signed,
  reason: z.enum(['sale', 'purchase', 'adjustment']),
  transactionId: itemId,
});
export type PlainMovement = z.output<typeof plainMovement>;

const fileItem = itemSchema.extend({
  digits: field.digits.optional(),
  quantity: field.zeroOrMore,
  /** `unitCost` in a file is what a unit costs now. */
  openingCost: field.zeroOrMore.nullable().default(null),
  service: z.boolean().default(false),
});
export type FileItem = z.output<typeof fileItem>;

/** What stands for the plan's id where a file's start-up costs and forecasts name none. */
const CURRENT_PLAN = '(current)';

export const read = {
  profile: reader(profileSchema.extend({ ...stamps, openingCash: field.signed })),
  plan: reader(planSchema.extend({ updatedAt: stamps.updatedAt, blank: z.boolean().default(false) }), {
    id: 'plan',
  }),
  category: reader(categorySchema),
  account: reader(accountSchema),
  item: reader(fileItem),
  entry: reader(entrySchema),
  plainTransaction: reader(plainTransaction),
  movement: reader(plainMovement),
  stockEvent: reader(stockEventSchema),
  startupCost: reader(startupCostSchema, { planId: CURRENT_PLAN }),
  forecast: reader(forecastSchema, { planId: CURRENT_PLAN }),
  memo: reader(memoSchema),
};

/** With no accounts in the file, cash is the one wallet's and credit is with nobody in particular. */
export function accountOf({ payment, type }: PlainTransaction): string {
  return payment === 'cash' ? BUILT_IN.wallet : BUILT_IN[creditKind(type)];
}
