import { k, newBook } from '@test/testBook';
import { entryItems } from './schema';
import { inserter } from './sql';

test.each([1, 999, 1000, 2400])(
  'a record that is given again %d places later, or is in the book, keeps its place in entry order',
  async (gap) => {
    const shop = await newBook({ openingCash: 0 });
    const sale = (id, amount) => ({
      id,
      kind: 'sale',
      date: shop.today,
      categoryId: 'sale',
      accountId: 'cash',
      lines: [{ id, amount: k(amount) }],
    });
    await shop.act((writer) => writer.put('entries', [sale('old', 50)]));
    const others = Array.from({ length: gap - 1 }, (_, place) => sale(`other${place}`, 1));
    await shop.act((writer) =>
      writer.put('entries', [sale('twice', 70), ...others, sale('twice', 7), sale('old', 5)]),
    );

    const found = await shop.read((db) =>
      db.rows("select id, seq, amount from entries where id in ('old', 'twice') order by seq"),
    );
    expect(found).toEqual([
      ['old', 1, k(5)],
      ['twice', 2, k(7)],
    ]);
    expect((await shop.home()).cash).toBe(k(12 + others.length));
    const { kept, rebuilt } = await shop.keptAndRebuilt();
    expect(kept).toEqual(rebuilt);
  },
);

test('a column that an inserter leaves out is noticed before any row is stored', () => {
  expect(() => inserter(entryItems, (row) => [row.seq, row.seq])).toThrow('entryItems');
});
