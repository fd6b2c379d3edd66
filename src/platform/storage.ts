import { reloadAppAsync } from 'expo';

/** Gives false if another copy of the app holds the books. On a phone there is only one. */
export async function holdStorage(): Promise<boolean> {
  return true;
}

export function restartApp(): Promise<void> {
  return reloadAppAsync();
}
