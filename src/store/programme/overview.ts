import pLimit from 'p-limit';
import type { Business } from '@/books/programme/business';
import { overviewText, readOverview } from '@/files/programme/overviewFile';
import { encoded } from '@/files/streams';
import { vault } from '@/platform/files/vault';

// The overview is one numbered file beside the database. A change writes the next number whole before the last
// is removed, so a kill or a full disk leaves the overview as it was.

const inTurn = pLimit(1);

async function numbers(): Promise<{ all: number[]; latest?: number }> {
  const files = (await vault.overview.list()).filter(({ name }) => /^\d+$/.test(name));
  // A browser that was closed while writing leaves an empty file.
  const whole = files.flatMap(({ name, size }) => (size > 0 ? Number(name) : []));
  return { all: files.map(({ name }) => Number(name)), latest: whole.sort((a, b) => a - b).pop() };
}

export function loadOverview(): Promise<Business[]> {
  return inTurn(async () => {
    const { latest } = await numbers();
    return latest === undefined ? [] : readOverview((await vault.overview.open(String(latest))).chunks());
  });
}

export function saveOverview(businesses: readonly Business[]): Promise<void> {
  return inTurn(async () => {
    if (businesses.length === 0) return vault.overview.clear();
    const { all } = await numbers();
    await vault.overview.write(String(Math.max(0, ...all) + 1), encoded(overviewText(businesses)));
    // It is saved. A file that stays is removed the next time.
    for (const number of all) await vault.overview.remove(String(number)).catch(() => undefined);
  });
}
