/** The page that a reload replaces takes a moment to let go. */
const HANDOVER_MS = 1500;

/** Only one tab can open the database, and it holds this lock for as long as it lives. */
export function holdStorage(): Promise<boolean> {
  return new Promise((answer) => {
    navigator.locks
      .request('books', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        // Or the browser may clear the books when the disk runs low.
        void navigator.storage.persist();
        answer(true);
        return new Promise(() => undefined);
      })
      .catch(() => answer(false));
  });
}

export { fillSqlitePool as prepareDatabases } from './files/opfs';

export async function restartApp(): Promise<void> {
  location.reload();
}
