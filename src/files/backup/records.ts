import { z } from 'zod';
import { entrySchema, type NewEntry } from '@/books/entries/entry';
import { flatRowSchema, type FlatRow } from '@/books/entries/rows';
import { ValidationError } from '@/books/errors';
import { forecastSchema, planSchema, startupCostSchema } from '@/books/plan/records';
import * as field from '@/books/records/fields';
import { itemSchema } from '@/books/records/item';
import { BUILT_IN, creditKind, TRANSACTION_TYPES } from '@/books/records/kinds';
import { profileSchema } from '@/books/records/profile';
import { RECORD_SCHEMAS, TABLE_NAMES, type RecordOf, type TableName } from '@/books/records/tables';
import { isObject, toThousandths } from './decimals';
import { BadFile } from './fault';
import { format1EventSchema, format1RowSchema } from './format1';

/** The specification's, which never changes. What the app adds to it has the number `FORMAT`. */
export const BACKUP_VERSION = 1;

const SHAPED_TABLES = ['profiles', 'items', 'plans', 'startupCosts', 'forecasts', 'entries'] as const;
/** The tables that the specification gives a shape of its own. */
export type ShapedTable = (typeof SHAPED_TABLES)[number];
export type WholeTable = Exclude<TableName, ShapedTable>;
/** Every other table is a list under its own name, so a new table is in the backup with no change here. */
export const WHOLE_TABLES = TABLE_NAMES.filter(
  (name): name is WholeTable => !SHAPED_TABLES.some((shaped) => shaped === name),
);

/** Checks one record of a file, and gives it in thousandths. Its defaults are those of fields that a file may leave out. */
function reader<Schema extends z.ZodType>(
  schema: Schema,
  defaults?: object,
): (value: unknown, where: string) => z.output<Schema> {
  const convert = toThousandths(schema);
  return (value, where) => {
    if (!isObject(value)) throw new BadFile('badValue', where);
    try {
      return field.check(schema, convert(defaults ? { ...defaults, ...value } : value));
    } catch (error) {
      throw error instanceof ValidationError
        ? new BadFile(
            'badValue',
            where,
            [value.name, value.label, value.date, value.month].find((each) => typeof each === 'string'),
          )
        : error;
    }
  };
}

const stamps = { createdAt: field.moment.optional(), updatedAt: field.moment.optional() };
const { id, date, amount, quantity, unitPrice, itemId, note } = flatRowSchema.shape;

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
  whole: Object.fromEntries(WHOLE_TABLES.map((name) => [name, reader(RECORD_SCHEMAS[name])])) as {
    [Name in WholeTable]: (value: unknown, where: string) => RecordOf<Name>;
  },
  item: reader(fileItem),
  entry: reader(entrySchema),
  row: reader(flatRowSchema),
  format1Row: reader(format1RowSchema),
  plainTransaction: reader(plainTransaction),
  movement: reader(plainMovement),
  format1Event: reader(format1EventSchema),
  startupCost: reader(startupCostSchema, { planId: CURRENT_PLAN }),
  forecast: reader(forecastSchema, { planId: CURRENT_PLAN }),
};

/** A transaction that names an entry is only a part of it, written for readers of the specification's keys. */
export function isWholeEntry(transaction: unknown): boolean {
  return !isObject(transaction) || transaction.entryId === undefined;
}

export type SimpleRow = Omit<PlainTransaction, 'payment'> &
  Partial<Pick<FlatRow, 'seq' | 'digits' | 'coversSameDay'>> & { accountId: string };

/** The entry of one line, paid in one way. */
export function simpleEntry(row: SimpleRow): NewEntry {
  const { id, itemId, quantity, unitPrice, amount } = row;
  return {
    id,
    kind: row.type,
    date: row.date,
    categoryId: row.categoryId,
    accountId: row.accountId,
    lines: [{ id, itemId, quantity, unitPrice, amount }],
    note: row.note,
    coversSameDay: row.coversSameDay,
    seq: row.seq,
    digits: row.digits,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

/** With no accounts in the file, cash is the one wallet's and credit is with nobody in particular. */
export function entryOfPlain({ payment, ...row }: PlainTransaction): NewEntry {
  return simpleEntry({
    ...row,
    accountId: payment === 'cash' ? BUILT_IN.wallet : BUILT_IN[creditKind(row.type)],
  });
}
