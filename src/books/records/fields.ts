import { z } from 'zod';
import { FIRST_DAY, LAST_DAY } from '../calendar/day';
import { ValidationError } from '../errors';
import { MAX_EXACT } from '../numbers/money';
import { storable } from '../text';

// The rules for each sort of field. Every message is the code of a ValidationError.

/** Marks the fields that hold thousandths, which files spell as plain decimals. */
export const thousandthsFields = z.registry();

function thousandths(
  least: number,
  belowLeast: string,
  most = MAX_EXACT,
  aboveMost = 'tooLarge',
): z.ZodNumber {
  const schema = z
    .number({ error: (issue) => (Number.isNaN(issue.input) ? 'notANumber' : 'required') })
    .min(least, belowLeast)
    .max(most, aboveMost)
    .int('notANumber');
  thousandthsFields.add(schema);
  return schema;
}

export const aboveZero = thousandths(1, 'aboveZero');
export const zeroOrMore = thousandths(0, 'zeroOrMore');
export const signed = thousandths(-MAX_EXACT, 'tooLarge');
/** A percentage, up to 100. */
export const rate = thousandths(0, 'zeroOrMore', 100_000, 'atMostHundred');

export function wholeNumber(least: number, most: number): z.ZodNumber {
  const error = (): string => `wholeNumber:${least}:${most}`;
  return z.number({ error }).int({ error }).min(least, { error }).max(most, { error });
}

export function text(most: number): z.ZodString {
  return z.string('required').overwrite(storable).trim().max(most, `tooLong:0:${most}`);
}

export function requiredText(most: number): z.ZodString {
  return text(most).min(1, 'required');
}

export const id = z.string('required').overwrite(storable).min(1, 'required').max(100, 'tooLong:0:100');
export const day = z.iso
  .date('notADate')
  .refine((value) => value >= FIRST_DAY && value <= LAST_DAY, 'notADate');
export const month = z.string('required').regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, 'notADate');
export const moment = z.string().overwrite(storable).max(40);
export const order = z.number().int();
export const digits = wholeNumber(0, 3);

/** The write path fills these in: the place in entry order, and the currency's digits when first saved. */
export const stamps = { seq: z.number().int().positive(), digits, createdAt: moment, updatedAt: moment };
export type Stamp = keyof typeof stamps;
export type Unstamped<Record> = Record extends unknown
  ? Omit<Record, Stamp> & Partial<Pick<Record, Stamp & keyof Record>>
  : never;

/** Names in the bundled set of pictures and colours. An unknown name shows the default. */
export const look = {
  icon: text(40).nullable().default(null),
  colour: text(20).nullable().default(null),
};

/** A compiled schema checks several times faster, but compiling pays only in bulk work. */
const COMPILE_AFTER = 200;
const inUse = new WeakMap<z.ZodType, { schema: z.ZodType; checks: number }>();

function quickest<Schema extends z.ZodType>(schema: Schema): Schema {
  let use = inUse.get(schema);
  if (!use) inUse.set(schema, (use = { schema, checks: 0 }));
  if ((use.checks += 1) === COMPILE_AFTER) use.schema = z.compile(schema);
  return use.schema as Schema;
}

/** Gives the checked value, or throws its first fault as a ValidationError at its field. */
export function check<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = quickest(schema).safeParse(value);
  if (result.success) return result.data;
  const { message = '', path = [] } = result.error.issues[0] ?? {};
  const [, code = 'invalid', least = '', most = ''] = /^([a-z]\w*)(?::(\d+):(\d+))?$/.exec(message) ?? [];
  throw new ValidationError(code, path.join('.') || undefined, { least, most });
}

export const archived = z.boolean().default(false);
/** The key of a bundled name, shown in the current language until the user renames the thing. */
export const preset = text(40).nullable().default(null);
