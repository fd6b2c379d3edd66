import type { z } from 'zod';
import { entrySchema } from '../entries/entry';
import { forecastSchema, planSchema, startupCostSchema } from '../plan/records';
import { orderSchema } from '../promises/order';
import { repeatSchema } from '../promises/repeat';
import { accountSchema } from './account';
import { categorySchema } from './category';
import type { Unstamped } from './fields';
import { itemSchema } from './item';
import { memoSchema } from './memo';
import { profileSchema } from './profile';
import { shiftSchema } from './shift';
import { tagSchema } from './tag';

/** Every kind of record, each after those that it refers to. */
export const RECORD_SCHEMAS = {
  profiles: profileSchema,
  categories: categorySchema,
  accounts: accountSchema,
  items: itemSchema,
  tags: tagSchema,
  orders: orderSchema,
  repeats: repeatSchema,
  entries: entrySchema,
  plans: planSchema,
  startupCosts: startupCostSchema,
  forecasts: forecastSchema,
  memos: memoSchema,
  shifts: shiftSchema,
};

export type TableName = keyof typeof RECORD_SCHEMAS;

export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as TableName[];

export type RecordOf<Name extends TableName> = z.output<(typeof RECORD_SCHEMAS)[Name]>;

/** A record as a command gives it: the write path adds the defaults and the stamps. */
export type NewRecord<Name extends TableName> = Unstamped<z.input<(typeof RECORD_SCHEMAS)[Name]>>;

/** A record at some moment; null if it did not exist then. */
export type RecordState = {
  [Name in TableName]: [table: Name, id: string, record: RecordOf<Name> | null];
}[TableName];
