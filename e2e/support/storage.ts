import { expect, type Page } from '@playwright/test';

/** Leaves the app for a page of its origin that opens no file. */
export const closeApp = (page: Page) => page.goto('/manifest.json');

function becomes(page: Page, state: string) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

export const leaveApp = (page: Page) => becomes(page, 'hidden');
export const returnToApp = (page: Page) => becomes(page, 'visible');

/** The first 4,096 bytes of each file of SQLite's pool are the pool's own, and begin with the path of what it holds. */
const POOL_HEADER = 4096;

export interface StoredFile {
  folder: string;
  name: string;
  /** `/book.db` for the database; otherwise the file's name. */
  holds: string;
  start: number;
  size: number;
}

export async function filesIn(page: Page, folder: string): Promise<StoredFile[]> {
  return page.evaluate(
    async ([name, header]) => {
      const directory = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle(name, { create: true });
      const found = [];
      for await (const handle of directory.values()) {
        const file = await handle.getFile().catch(() => null);
        if (!file || file.name.endsWith('.crswap')) continue;
        const start = name === 'expo-sqlite' ? header : 0;
        const holds = start ? (await file.slice(0, 100).text()).split('\0')[0] : file.name;
        if (file.size > start)
          found.push({ folder: name, name: file.name, holds, start, size: file.size - start });
      }
      return found.sort((a, b) => (a.holds < b.holds ? -1 : 1));
    },
    [folder, POOL_HEADER] as const,
  );
}

export type Damage = { remove: true } | { cutAt: number } | { at: number; length: number };

/** The app must be closed. Its worker takes a moment to let go of its files, so this tries until it can. */
export async function damage(page: Page, file: StoredFile, how: Damage) {
  await expect(() =>
    page.evaluate(
      async ([{ folder, name, start }, harm]) => {
        const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
        if ('remove' in harm) return directory.removeEntry(name);
        const stream = await (await directory.getFileHandle(name)).createWritable({ keepExistingData: true });
        if ('cutAt' in harm) await stream.truncate(start + harm.cutAt);
        else
          await stream.write({
            type: 'write',
            position: start + harm.at,
            data: new Uint8Array(harm.length).fill(7),
          });
        await stream.close();
      },
      [file, how] as const,
    ),
  ).toPass();
}

/** Ruins a database and its write-ahead log from end to end. */
export async function ruin(page: Page, database = 'book') {
  await closeApp(page);
  for (const file of await filesIn(page, 'expo-sqlite'))
    if (file.holds.startsWith(`/${database}.db`)) await damage(page, file, { at: 0, length: file.size });
}

/** Waits until the change log holds the last action. The app promises that within 10 seconds. */
export async function untilLogged(page: Page) {
  const isLogged = () =>
    page.evaluate(async () => {
      const [base, revision] = (localStorage.reached ?? '').split(/\D/);
      const root = await navigator.storage.getDirectory();
      for (const folder of ['copies', 'changes'])
        for await (const handle of (await root.getDirectoryHandle(folder, { create: true })).values()) {
          const file = await handle.getFile();
          const holds =
            folder === 'copies'
              ? base === revision && file.name.includes(`_${base}+`)
              : (await file.text()).includes(`"to":${revision},`);
          if (holds && file.size > 0 && !file.name.endsWith('.crswap')) return true;
        }
      return false;
    });
  await page.waitForTimeout(150);
  await expect.poll(() => isLogged().catch(() => false), { timeout: 10_000, intervals: [50] }).toBe(true);
}
