import { strToU8 } from 'fflate';
import type { Pause } from '@/books/steps';
import { csvRows } from './csv';
import type { Written } from './table';

/** The first page is the header. */
export type Pages = AsyncIterable<Written[][]>;

/** The byte-order mark is what tells Excel that the file is UTF-8. */
export async function* writeCsv(pages: Pages, decimalMark: string): AsyncGenerator<Uint8Array> {
  yield strToU8('\ufeff');
  for await (const rows of pages) yield strToU8(csvRows(rows, decimalMark));
}

/** The workbook library is large, so it is loaded only for a workbook. */
export async function* writeXlsx(
  pages: Pages,
  pause: Pause = () => Promise.resolve(),
): AsyncGenerator<Uint8Array> {
  yield* (await import('./workbook')).writeWorkbook(pages, pause);
}
