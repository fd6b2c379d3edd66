type Rows = readonly Record<string, unknown>[];

/** A form's field, or a field of one of its rows: `note`, `lines.0.amount`. */
export type Path<Values> = {
  [Name in keyof Values & string]:
    Name | (Values[Name] extends readonly (infer Row)[] ? `${Name}.${number}.${keyof Row & string}` : never);
}[keyof Values & string];

export type ValueAt<Values, At> = At extends keyof Values
  ? Values[At]
  : At extends `${infer List}.${number}.${infer Name}`
    ? ValueAt<Values, List> extends readonly (infer Row)[]
      ? ValueAt<Row, Name>
      : never
    : never;

export function valueAt(values: unknown, path: string): unknown {
  return path.split('.').reduce((part, name) => (part as Rows[number] | undefined)?.[name], values);
}

export function withValueAt<Values>(values: Values, path: string, value: unknown): Values {
  const [name = '', place, field] = path.split('.');
  if (field === undefined) return { ...values, [name]: value };
  const rows = valueAt(values, name) as Rows;
  return {
    ...values,
    [name]: rows.map((row, at) => (at === Number(place) ? { ...row, [field]: value } : row)),
  };
}
