// Builds the browser app into dist/, with the service worker that keeps all of it for offline use.
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { generateSW } from 'workbox-build';
import { expo } from './run.mjs';

expo(['export', '--platform', 'web'], { stdio: ['ignore', 'ignore', 'inherit'] });
rmSync('dist/metadata.json');

// The page would otherwise learn of these only after its own code had run.
const files = readdirSync('dist', { recursive: true }).map((file) => `/${file.replaceAll('\\', '/')}`);
const fonts = files
  .filter((file) => file.endsWith('.ttf'))
  .map((file) => `<link rel="preload" as="font" crossorigin href="${file}">`);
const page = readFileSync('dist/index.html', 'utf8').replace('</head>', `${fonts.join('')}</head>`);
writeFileSync('dist/index.html', page);

const { count, size, warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  // By default Workbox skips node_modules, where the fonts and SQLite are, and any file over 2 MB.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10_000_000,
  swDest: 'dist/sw.js',
  navigateFallback: '/index.html',
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`Built dist/: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
