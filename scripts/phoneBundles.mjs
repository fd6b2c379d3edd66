// Compiles the Android and iOS bundles to Hermes bytecode, and checks their size.
import { readdirSync, statSync } from 'node:fs';
import { expo } from './run.mjs';

const FOLDER = '.cache/phones';
const MAX_BYTES = 8_000_000;

// With a source map the debug tables stay out of the bytecode, as they do in a release build.
expo(['export', '--platform', 'android', '--platform', 'ios', '--source-maps', '--output-dir', FOLDER], {
  stdio: ['ignore', 'ignore', 'inherit'],
});
const bundles = readdirSync(FOLDER, { recursive: true }).filter((file) => file.endsWith('.hbc'));
if (bundles.length !== 2) throw new Error(`Expected a bundle for each phone, found ${bundles.length}`);
for (const bundle of bundles) {
  const { size } = statSync(`${FOLDER}/${bundle}`);
  console.log(`${bundle}: ${(size / 1e6).toFixed(2)} MB`);
  if (size > MAX_BYTES) throw new Error('A phone bundle must stay under 8 MB');
}
