import pLimit from 'p-limit';
import type { Business } from '@/books/programme/business';
import { BadFile } from '@/files/backup/fault';
import { splitJson } from '@/files/backup/split';
import { encoded } from '@/files/streams';
import { vault } from '@/platform/files/vault';

// The overview is one numbered file beside the database. A change writes the next number whole before the last
// is removed, so a kill or a full disk leaves the overview as it was.

const VERSION = 1;
const PAGE = 100;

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
    const businesses: Business[] = [];
    if (latest === undefined) return businesses;
    for await (const part of splitJson((await vault.overview.open(String(latest))).chunks()))
      if ('records' in part) businesses.push(...(part.records as Business[]));
      else if (part.rest.version !== VERSION) throw new BadFile('newer');
    return businesses;
  });
}

function* overviewText(businesses: readonly Business[]): Generator<string> {
  yield `{"version":${VERSION},"businesses":[`;
  for (let start = 0; start < businesses.length; start += PAGE)
    yield (start > 0 ? ',' : '') + JSON.stringify(businesses.slice(start, start + PAGE)).slice(1, -1);
  yield ']}';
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
