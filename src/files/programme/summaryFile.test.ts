import { readFileSync } from 'node:fs';
import { seededRandom } from '@/books/random';
import { sample, sourceOf } from '@test/files';
import { summaryOfFile } from '@test/summaries';
import { readSummaries, summaryFile } from './summaryFile';

const TODAY = '2026-03-31';
const GOOD = summaryOfFile('Café Ñ', TODAY, [{}, { sales: 12.345, earned: -0.07 }]);
const TEXT = JSON.stringify(GOOD, null, 2);
const withMonth = (fields) => ({ ...GOOD, months: [{ ...GOOD.months[0], ...fields }] });

test.each([
  ['UTF-8', TEXT],
  ['a byte-order mark and CRLF', `\ufeff${TEXT.replaceAll('\n', '\r\n')}`],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['Windows-1252', Buffer.from(TEXT, 'latin1')],
  ['keys that it does not know', { extra: [1], ...GOOD }],
])('a summary with %s is written back the same', async (_, content) => {
  expect(JSON.parse(summaryFile.write(await summaryFile.read(sourceOf(content))))).toEqual(GOOD);
});

test('the example in the documentation is a whole summary', async () => {
  const [, example] = /```json\n([^`]*)```/.exec(readFileSync('docs/programme-files.md', 'utf8'));
  expect(JSON.parse(summaryFile.write(await summaryFile.read(sourceOf(example))))).toEqual(
    JSON.parse(example),
  );
});

test.each([
  ['notASummary', sample('backup.json')],
  ['notASummary', sample('libreoffice.xlsx')],
  ['notASummary', ''],
  ['notASummary', { ...GOOD, type: 'microenterprise-starter' }],
  ['notASummary', TEXT + ' '.repeat(100_000)],
  ['file.cutShort', TEXT.slice(0, -9)],
  ['newerFile', { ...GOOD, version: 2, months: 'changed' }],
  ['summaryAhead', summaryOfFile('a', '2026-06-30', [{}])],
  ['version', { ...GOOD, version: '1' }],
  ['name', { ...GOOD, name: ' ' }],
  ['currency', { ...GOOD, currency: 'dollars' }],
  ['madeAt', { ...GOOD, madeAt: '2026-02-30T12:00:00' }],
  ['months', { ...GOOD, months: [] }],
  ['months', { ...GOOD, months: [GOOD.months[0], GOOD.months[0]] }],
  ['months', { ...GOOD, madeAt: '2026-02-28T12:00:00' }],
  ['months.0.sales', withMonth({ sales: '100' })],
  ['months.0.sales', withMonth({ sales: -1 })],
  ['months.0.earned', withMonth({ earned: 1e300 })],
  ['months.0.lastRecorded', withMonth({ lastRecorded: '2025-01-01' })],
])('a file is refused for %s, and the others come in', async (cause, content) => {
  const bad = { ...sourceOf(content), name: 'bad.bin' };
  const { summaries, refused } = await readSummaries([sourceOf(GOOD), bad, sourceOf(GOOD)], TODAY);
  expect(summaries).toHaveLength(2);
  expect(refused.map(({ name, problem }) => [name, problem.details.where ?? problem.code])).toEqual([
    ['bad.bin', cause],
  ]);
});

test('a damaged byte never makes the reader itself fail', async () => {
  const below = seededRandom(3);
  const damaged = Array.from({ length: 500 }, () => {
    const bytes = Buffer.from(JSON.stringify(GOOD));
    bytes[below(bytes.length)] = below(128);
    return sourceOf(bytes);
  });
  const { refused } = await readSummaries(damaged, TODAY);
  expect(refused.length).toBeGreaterThan(400);
  expect(refused.filter(({ problem }) => problem.code === 'couldNotPick')).toEqual([]);
});
