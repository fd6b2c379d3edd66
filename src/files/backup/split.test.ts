import fc from 'fast-check';
import { MAX_DEPTH, splitJson } from './split';

async function joined(text: string, size: number) {
  const bytes = new TextEncoder().encode(text);
  async function* chunks() {
    for (let start = 0; start < bytes.length; start += size) yield bytes.subarray(start, start + size);
  }
  const lists = {};
  for await (const part of splitJson(chunks())) {
    if ('rest' in part) return { ...part.rest, ...lists };
    (lists[part.list] ??= []).push(...part.records);
  }
}

const text = fc
  .array(fc.constantFrom('},', '],', '{', '}', '[', ']', '"', '\\', ',', 'é', 'a'), { maxLength: 3 })
  .map((parts) => parts.join(''));
const flat = fc.record({ id: text, amount: fc.nat() });
const list = fc.array(
  fc.oneof(
    { arbitrary: flat, weight: 4 },
    { arbitrary: fc.record({ cost: flat, lines: fc.oneof(flat, fc.array(flat)) }), weight: 1 },
  ),
  { maxLength: 20 },
);

const rows = fc.array(
  fc.oneof(
    { arbitrary: fc.tuple(text, fc.nat()), weight: 8 },
    { arbitrary: fc.tuple(fc.oneof(flat, fc.array(text))), weight: 1 },
  ),
  { maxLength: 20 },
);

test('a file gives the same records however it is cut, and whatever its texts hold', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({ first: list, rows, profile: flat, second: list }),
      fc.integer({ min: 1, max: 200 }),
      fc.constantFrom(0, 1),
      async (file, size, indent) =>
        expect(await joined(JSON.stringify(file, null, indent), size)).toEqual(file),
    ),
    { seed: 1, numRuns: 300 },
  ));

test.each([
  ['{"a":', '}'],
  ['[', ']'],
])('a record that is nested too deep in %s is refused wherever it stands', async (opening, closing) => {
  const deep = `${opening.repeat(MAX_DEPTH)}1${closing.repeat(MAX_DEPTH)}`;
  const many = `${opening}1${closing},`.repeat(60);
  await expect(joined(`{"list":[${many}${deep},${many}{}]}`, 400)).rejects.toMatchObject({
    code: 'file.tooDeep',
  });
});
