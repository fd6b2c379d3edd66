import { IN_MEMORY, openBook } from './book';

jest.mock('zod', () => {
  throw new Error('Zod was loaded');
});

test('opening a book needs none of the schemas, which would take a tenth of a start to build', async () => {
  const book = await openBook(IN_MEMORY);
  expect(await book.read((db) => db.rows('select count(*) from profiles'))).toEqual([[0]]);
  await book.close();
});
