import { sql } from 'drizzle-orm';
import { emptyLog, type Book } from '../database/book';
import { perform } from '../database/perform';
import { removeCopies } from './copies';
import { markSent } from './sent';
import { summaryOf } from './summary';

export async function eraseBook(book: Book): Promise<void> {
  // The copies go first: a half-erased phone would otherwise offer them at set-up.
  await removeCopies();
  await perform(book, (writer) => writer.replaceAll());
  await markSent(await book.read(summaryOf));
  // Or the erased records could still be read from the file's free pages.
  await book.read(async (db) => {
    await db.run(sql`vacuum`);
    await emptyLog(db);
  });
}
