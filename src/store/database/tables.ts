import type { z } from 'zod';
import { forecastSchema, planSchema, startupCostSchema } from '@/books/plan/records';
import {
  accountSchema,
  categorySchema,
  entrySchema,
  itemSchema,
  memoSchema,
  profileSchema,
  stockEventSchema,
} from '@/books/records/records';
import {
  accounts,
  categories,
  entries,
  forecasts,
  items,
  memos,
  plans,
  profiles,
  startupCosts,
  stockEvents,
} from './schema';

/** Every kind of record, each after those that it refers to. `searched` names the field behind a `search` column. */
export const RECORDS = {
  profiles: { table: profiles, schema: profileSchema },
  categories: { table: categories, schema: categorySchema },
  accounts: { table: accounts, schema: accountSchema, searched: 'name' },
  items: { table: items, schema: itemSchema, searched: 'name' },
  entries: { table: entries, schema: entrySchema, searched: 'note' },
  stockEvents: { table: stockEvents, schema: stockEventSchema },
  plans: { table: plans, schema: planSchema },
  startupCosts: { table: startupCosts, schema: startupCostSchema },
  forecasts: { table: forecasts, schema: forecastSchema },
  memos: { table: memos, schema: memoSchema },
} as const;

export type TableName = keyof typeof RECORDS;
export const TABLE_NAMES = Object.keys(RECORDS) as TableName[];

export type RecordOf<Name extends TableName> = z.output<(typeof RECORDS)[Name]['schema']>;

type Stamp = 'seq' | 'digits' | 'createdAt' | 'updatedAt';
type InputOf<Name extends TableName> = z.input<(typeof RECORDS)[Name]['schema']>;

/** A record as a command gives it: the write path adds the defaults and the stamps. */
export type Draft<Name extends TableName> = Omit<InputOf<Name>, Stamp> &
  Partial<Pick<InputOf<Name>, Stamp & keyof InputOf<Name>>>;

export interface Change<Name extends TableName> {
  id: string;
  before: RecordOf<Name> | null;
  after: RecordOf<Name> | null;
}

/** What an action has done so far, by table and id. */
export type Changes = { [Name in TableName]: Map<string, Change<Name>> };

export function noChanges(): Changes {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, new Map()])) as Changes;
}

/** The record before and after, with the sign that each has in the totals. */
export function sidesOf<Name extends TableName>({ before, after }: Change<Name>): [RecordOf<Name>, number][] {
  const sides: [RecordOf<Name>, number][] = [];
  if (before) sides.push([before, -1]);
  if (after) sides.push([after, 1]);
  return sides;
}
