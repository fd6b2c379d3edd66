// Writes the first migration from the tables in src/store/database/schema; with --check, fails if it is out of date.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const target = 'src/store/database/schema/migration.generated.json';
const exported = execFileSync(
  process.execPath,
  [
    'node_modules/drizzle-kit/bin.cjs',
    'export',
    '--dialect=sqlite',
    '--schema=src/store/database/schema/index.ts',
  ],
  { encoding: 'utf8' },
);

// Drizzle cannot say "deferred" or "without rowid". Deferred keys let one action write its rows in any order.
const statements = exported
  .split(';')
  .map((statement) => statement.replace(/\s+/g, ' ').trim())
  .filter(Boolean)
  .map((statement) =>
    statement.replaceAll('ON UPDATE no action ON DELETE no action', 'DEFERRABLE INITIALLY DEFERRED'),
  )
  .map((statement) => (statement.includes('PRIMARY KEY(') ? `${statement} WITHOUT ROWID` : statement));
if (statements.length === 0) throw new Error('drizzle-kit exported no tables');
const text = `${JSON.stringify(statements, null, 1)}\n`;

if (!process.argv.includes('--check')) writeFileSync(target, text);
else if (readFileSync(target, 'utf8') !== text)
  throw new Error(`${target} is out of date: run "npm run schema"`);
