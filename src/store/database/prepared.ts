import { fillPlaceholders, sql, type Placeholder, type Query, type SQL } from 'drizzle-orm';
import { SQLiteAsyncDialect } from 'drizzle-orm/sqlite-core';
import type { Db } from './book';

// Putting a statement together takes Drizzle longer than SQLite takes to run it, so those of everyday actions
// are put together once.

/** Stands for a value while a statement is put together. A list arrives as JSON, for `each` and `isOneOf`. */
export type Param<Value> = Placeholder<string, Value>;

type ValuesOf<Places> = { [Place in keyof Places]: Places[Place] extends Param<infer Value> ? Value : never };
export type Run<Places extends unknown[], Result> = (db: Db, ...values: ValuesOf<Places>) => Promise<Result>;

function places<Places>(count: number): Places {
  return Array.from({ length: count }, (_, place) => sql.placeholder(String(place))) as Places;
}

function bound(values: unknown[]): Record<string, unknown> {
  return Object.fromEntries(
    values.map((value, place) => [
      place,
      value !== null && typeof value === 'object' ? JSON.stringify([...(value as Iterable<unknown>)]) : value,
    ]),
  );
}

export interface Preparable<Result> {
  prepare(): { all(values: Record<string, unknown>): Promise<Result> };
}

/** A query that gives records. */
export function prepared<Places extends Param<unknown>[], Result>(
  build: (db: Db, ...given: Places) => Preparable<Result>,
): Run<Places, Result> {
  const built = new WeakMap<Db, ReturnType<Preparable<Result>['prepare']>>();
  return (db, ...values) => {
    const query = built.get(db) ?? build(db, ...places<Places>(values.length)).prepare();
    built.set(db, query);
    return query.all(bound(values));
  };
}

/** Plain SQL, which gives each row as a list of columns. */
export function statement<Places extends Param<unknown>[]>(
  build: (...given: Places) => SQL,
): <Row = unknown[]>(db: Db, ...values: ValuesOf<Places>) => Promise<Row[]> {
  let query: Query | undefined;
  return (db, ...values) => {
    query ??= new SQLiteAsyncDialect().sqlToQuery(build(...places<Places>(values.length)));
    return db.rows(query.sql, fillPlaceholders(query.params, bound(values))) as Promise<never[]>;
  };
}
