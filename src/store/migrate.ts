import { Problem } from '@/books/problem';
import type { Connection } from '@/platform/database';
import firstMigration from './schema/migration.generated.json';

export type Migration = readonly string[];

/** A database at version N has had the first N of these. A released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [
  [...firstMigration, 'INSERT INTO state VALUES (1, 0, 0, 0)'],
];

/** 0 for a new file. One from a newer version is refused before anything is written to it. */
export async function versionOf(connection: Connection, migrations: readonly Migration[]): Promise<number> {
  const version = Number((await connection.rows('PRAGMA user_version'))[0]?.[0]);
  if (version > migrations.length) throw new Problem('newerDatabase');
  return version;
}

export function upgradeFrom(version: number, migrations: readonly Migration[]): string {
  return [...migrations.slice(version).flat(), `PRAGMA user_version = ${migrations.length}`].join(';');
}
