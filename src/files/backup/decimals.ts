import { z } from 'zod';
import { ONE } from '@/books/numbers/money';
import { thousandthsFields } from '@/books/records/fields';

type Convert = (value: unknown) => unknown;

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function kindsOf(tag: unknown): unknown[] {
  return tag instanceof z.ZodEnum ? tag.options : [...(tag as z.ZodLiteral).values];
}

/** Follows a record's schema to its thousandths, so that a field added to it needs no change here. */
function converter(schema: z.core.$ZodType, number: (value: number) => number): Convert | null {
  if (thousandthsFields.has(schema)) return (value) => (typeof value === 'number' ? number(value) : value);
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodPrefault || schema instanceof z.ZodNullable)
    return converter(schema.unwrap(), number);
  if (schema instanceof z.ZodArray) {
    const each = converter(schema.element, number);
    return each && ((value) => (Array.isArray(value) ? value.map(each) : value));
  }
  if (schema instanceof z.ZodDiscriminatedUnion) {
    const key = schema.def.discriminator;
    const byKind = new Map<unknown, Convert | null>(
      schema.options.flatMap((option) =>
        kindsOf((option as z.ZodObject).shape[key]).map((kind) => [kind, converter(option, number)] as const),
      ),
    );
    return (value) => (isObject(value) && byKind.get(value[key])?.(value)) || value;
  }
  if (!(schema instanceof z.ZodObject)) return null;
  const fields = Object.entries<z.ZodType>(schema.shape).flatMap(([name, field]) => {
    const convert = converter(field, number);
    return convert ? [{ name, convert }] : [];
  });
  return (value) => {
    if (isObject(value))
      for (const { name, convert } of fields)
        if (value[name] !== undefined) value[name] = convert(value[name]);
    return value;
  };
}

export function fromDecimal(value: number): number {
  return Math.round(value * ONE);
}

/** Gives a function that turns a record's thousandths into plain decimals, in place. */
export function toDecimals(schema: z.ZodType): Convert {
  return converter(schema, (value) => value / ONE) ?? ((value) => value);
}

export function toThousandths(schema: z.ZodType): Convert {
  return converter(schema, fromDecimal) ?? ((value) => value);
}
