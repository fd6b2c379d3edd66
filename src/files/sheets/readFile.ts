import CRC32 from 'crc-32';
import type { Source } from '@/books/bytes';
import type { Pause } from '@/books/steps';
import { textOf } from '../text';
import type { Subject } from './columns';
import { readCsv } from './csv';
import { findTables, type FoundTable } from './findTables';
import { knownHeaders } from './headers';
import { withLayouts, type Table } from './layouts';
import { badSheet, MAX_FILE_BYTES, MAX_TABS, type Tab } from './table';

/** A spreadsheet as far as it can be understood without the books. */
export interface SheetFile {
  name: string;
  /** The same for the same bytes. */
  checksum: number;
  tables: Table[];
}

async function bytesOf(source: Source): Promise<{ bytes: Uint8Array; checksum: number }> {
  if (source.size > MAX_FILE_BYTES) throw badSheet('tooBig');
  const bytes = new Uint8Array(source.size);
  let [filled, checksum] = [0, 0];
  for await (const chunk of source.chunks()) {
    bytes.set(chunk, filled);
    filled += chunk.length;
    checksum = CRC32.buf(chunk, checksum);
  }
  return { bytes, checksum: checksum >>> 0 };
}

/** Some banks' ".xls" files are web pages or XML. */
const MARKUP = /^\s*<(\?xml|!doctype|html|table|meta|head|body|style|div)\b/i;

/** A file is known by its content, not its name. The workbook library is large, so it is loaded only for a workbook. */
export async function readTabs(bytes: Uint8Array, subject: Subject, pause: Pause): Promise<Tab[]> {
  const startsWith = (...start: number[]): boolean => start.every((byte, place) => bytes[place] === byte);
  if (startsWith(0x50, 0x4b, 3, 4)) return (await import('./workbook')).readZipped(bytes, pause);
  if (startsWith(0xd0, 0xcf, 0x11)) return (await import('./workbook')).readOldWorkbook(bytes, pause);
  const text = textOf(bytes);
  await pause(0);
  if (MARKUP.test(text.slice(0, 200))) return (await import('./workbook')).readOldWorkbook(text, pause);
  return readCsv(text, (cells) => knownHeaders(cells, subject), pause);
}

export async function readSheetFile(source: Source, subject: Subject, pause: Pause): Promise<SheetFile> {
  const { bytes, checksum } = await bytesOf(source);
  await pause(0);
  const tables: FoundTable[] = [];
  for (const tab of await readTabs(bytes, subject, pause)) {
    if (tables.push(...(await findTables(tab, subject, () => pause(1)))) > MAX_TABS) throw badSheet('tooBig');
    await pause(1);
  }
  if (tables.length === 0) throw badSheet('empty');
  return {
    name: source.name,
    checksum,
    tables: await withLayouts(tables, subject, source.name, pause),
  };
}
