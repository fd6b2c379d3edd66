import { getTableColumns, sql } from 'drizzle-orm';
import { TABLE_NAMES } from '@/books/records/tables';
import { livedIn } from '@test/randomBook';
import { selected } from './selected';
import { STORAGE } from './tables';

test('records that come as one text are those that Drizzle gives, in every table', async () => {
  const shop = await livedIn(3);
  await shop.item('odd', { name: `"[1]" \\ é🍞`, archived: true });
  for (const name of TABLE_NAMES) {
    const { table } = STORAGE[name];
    expect(await shop.read(selected, getTableColumns(table), sql`from ${table} order by id`)).toEqual(
      await shop.read((db) => db.select().from(table).orderBy(table.id)),
    );
  }
});
