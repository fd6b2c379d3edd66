import type { Business } from '@/books/programme/business';
import { BadFile } from '../backup/fault';
import { splitJson } from '../backup/split';

// The overview as the app keeps it, with amounts in thousandths. It never leaves the app.

const VERSION = 1;
const PAGE = 100;

export function* overviewText(businesses: readonly Business[]): Generator<string> {
  yield `{"version":${VERSION},"businesses":[`;
  for (let start = 0; start < businesses.length; start += PAGE)
    yield (start > 0 ? ',' : '') + JSON.stringify(businesses.slice(start, start + PAGE)).slice(1, -1);
  yield ']}';
}

export async function readOverview(chunks: AsyncIterable<Uint8Array>): Promise<Business[]> {
  const businesses: Business[] = [];
  for await (const part of splitJson(chunks))
    if ('records' in part) businesses.push(...(part.records as Business[]));
    else if (part.rest.version !== VERSION) throw new BadFile('newer');
  return businesses;
}
