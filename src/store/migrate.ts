import { Problem } from '@/books/problem';
import type { Connection } from '@/platform/database';
import firstMigration from './schema/migration.generated.json';

/** A database at version N has had the first N of these. A released migration never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [...firstMigration, 'INSERT INTO state VALUES (1, 0, 0, 0)'],
];

export async function migrate(
  connection: Connection,
  transact: (work: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const [[version] = []] = await connection.rows('PRAGMA user_version');
  if (Number(version) > MIGRATIONS.length) throw new Problem('newerDatabase');
  if (version === MIGRATIONS.length) return;
  await connection.exec('PRAGMA journal_mode = WAL');
  const statements = [
    ...MIGRATIONS.slice(Number(version)).flat(),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  await transact(() => connection.exec(statements.join(';')));
}
