// Writes the statements of the newest format from the tables in src/store/database/schema. With --check, it fails if
// they are out of date.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const { current, released } = JSON.parse(readFileSync('src/books/records/format.json', 'utf8'));
const target = `src/store/database/migrations/format${current}.generated.json`;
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

/** A total that has come back to nothing goes, as a rebuild would never have made it. */
const DROP_EMPTY_TOTALS = `CREATE TRIGGER dropEmptyTotal AFTER UPDATE ON totals
  WHEN NOT (new.amount OR new.count OR new.quantity OR new.cost OR new.shelfQuantity OR new.shelfValue) BEGIN
  DELETE FROM totals WHERE (measure, grain, period, key) = (new.measure, new.grain, new.period, new.key); END`;

// Drizzle cannot say "deferred" or "without rowid". Deferred keys let one action write its rows in any order.
const statements = [...exported.split(';'), DROP_EMPTY_TOTALS]
  .map((statement) => statement.replace(/\s+/g, ' ').trim())
  .filter(Boolean)
  .map((statement) =>
    statement.replaceAll('ON UPDATE no action ON DELETE no action', 'DEFERRABLE INITIALLY DEFERRED'),
  )
  .map((statement) => (statement.includes('PRIMARY KEY(') ? `${statement} WITHOUT ROWID` : statement));
if (statements.length === 1) throw new Error('drizzle-kit exported no tables');
const text = `${JSON.stringify(statements, null, 1)}\n`;

if (!existsSync(target) || readFileSync(target, 'utf8') !== text) {
  if (current <= released)
    throw new Error(`Format ${current} is released. Start the next: see CONTRIBUTING.md`);
  if (process.argv.includes('--check')) throw new Error(`${target} is out of date: run "npm run schema"`);
  writeFileSync(target, text);
}
