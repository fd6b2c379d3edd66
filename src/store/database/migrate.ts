import { ValidationError } from '@/books/errors';
import type { Connection } from '@/platform/database';
import firstMigration from './schema/migration.generated.json';

export type Migration = readonly string[];

/** A total that has come back to nothing goes, as a rebuild would never have made it. */
const DROP_EMPTY_TOTALS = `CREATE TRIGGER dropEmptyTotal AFTER UPDATE ON totals
  WHEN NOT (new.amount OR new.count OR new.quantity OR new.cost OR new.shelfQuantity OR new.shelfValue) BEGIN
  DELETE FROM totals WHERE (measure, grain, period, key) = (new.measure, new.grain, new.period, new.key); END`;

/** A database at version N has had the first N of these. A released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [
  [...firstMigration, DROP_EMPTY_TOTALS, 'INSERT INTO state VALUES (1, 0, 0, 0)'],
];

/** 0 for a new file. One from a newer version is refused before anything is written to it. */
export async function versionOf(connection: Connection, migrations: readonly Migration[]): Promise<number> {
  const version = Number((await connection.rows('PRAGMA user_version'))[0]?.[0]);
  if (version > migrations.length) throw new ValidationError('newerDatabase');
  return version;
}

export function upgradeFrom(version: number, migrations: readonly Migration[]): string {
  return [...migrations.slice(version).flat(), `PRAGMA user_version = ${migrations.length}`].join(';');
}
