import { sql } from 'drizzle-orm';
import { forgetFiles } from '@/platform/files/files';
import { snapshotFiles } from '@/platform/files/snapshotFiles';
import { vault } from '@/platform/files/vault';
import { preferences } from '@/platform/preferences';
import { emptyLog, type Book } from '../database/book';
import { perform } from '../database/perform';
import { dropAllDrafts } from '../drafts';
import { removeLog, withLog } from './changeLog';
import { FOLDER_FAILED_KEY, FOLDER_KEY, withCopies } from './copies';
import { markSent } from './sent';
import { withSnapshots } from './snapshots';
import { summaryOf } from './summary';

/** Empties a book, and its file's free pages, from which the erased records could otherwise still be read. */
export async function emptyBook(book: Book): Promise<void> {
  await dropAllDrafts(book.name);
  // Both take their turn now, so that no screen shows the book as empty before its file is.
  await Promise.all([
    perform(book, (writer) => writer.replaceAll()),
    book.read(async (db) => {
      await db.run(sql`vacuum`);
      await emptyLog(db);
    }),
  ]);
}

/** Erases the book and all that the app keeps of it. What has been saved outside the app is the user's own, and stays. */
export function eraseBook(book: Book): Promise<void> {
  return withCopies(() =>
    withLog(async () => {
      // The book goes last: a half-erased phone would otherwise offer its copies at set-up.
      await removeLog();
      for (const folder of [vault.copies, vault.damaged, vault.overview]) await folder.clear();
      // One that is being taken is waited for, and with no copy there is no further one.
      await withSnapshots(() => snapshotFiles.clear());
      await forgetFiles();
      for (const key of [FOLDER_KEY, FOLDER_FAILED_KEY]) await preferences.remove(key);
      await emptyBook(book);
      await markSent(await book.read(summaryOf));
    }),
  );
}
