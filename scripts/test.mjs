import { needChromium, needHledger } from './programs.mjs';
import { run } from './run.mjs';

needChromium();
needHledger();
for (const [program, ...values] of [
  ['npx', 'eslint', '--max-warnings=0', '.'],
  ['npx', 'prettier', '--check', '.'],
  ['npx', 'tsc'],
  ['npx', 'knip'],
  ['node', 'scripts/schema.mjs', '--check'],
  ['npx', 'jest'],
  ['node', 'scripts/phoneBundles.mjs'],
  ['node', 'scripts/build.mjs'],
  ['npx', 'playwright', 'test'],
]) {
  console.log(`\n> ${values.join(' ')}`);
  run(program, values);
}
