import { reloadAppAsync } from 'expo';

/** Gives false if another copy of the app holds the books. On a phone there is only one. */
export async function holdStorage(): Promise<boolean> {
  return true;
}

/** Call it before the first database is opened. */
export async function prepareDatabases(): Promise<void> {
  return undefined;
}

export function restartApp(): Promise<void> {
  return reloadAppAsync();
}
