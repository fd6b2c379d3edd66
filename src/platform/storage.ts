import { reloadAppAsync } from 'expo';
import { settleReplacement } from './files/databaseFiles';

/** Gives false if another copy of the app holds the books. On a phone there is only one. */
export async function holdStorage(): Promise<boolean> {
  return true;
}

/** Call it before the first database is opened. */
export function prepareDatabases(): Promise<void> {
  return settleReplacement('book.db');
}

export function restartApp(): Promise<void> {
  return reloadAppAsync();
}
