import type { Pause } from '@/books/steps';
import { badSheet, MAX_CELLS, MAX_ROWS, MAX_TABS } from './table';
import type { Archive } from './zip';

// SheetJS reads a workbook in one call, which for a large one takes minutes and a gigabyte on a phone. So this cuts
// an .xlsx between rows into small workbooks, each with the texts that its rows use, and the library reads those.

const MAX_UNPACKED = 64_000_000;
/** The styles and the list of tabs go into every part. */
const MAX_COMMON = 4_000_000;
const MAX_TEXTS = 16_000_000;
const MAX_ROW_LENGTH = 1_000_000;
const PART = 100_000;

const TAG = String.raw`(?:\w+:)?`;
const ROWS_START = new RegExp(String.raw`<${TAG}sheetData\s*(/?)>`);
const ROWS_END = new RegExp(`</${TAG}sheetData>`);
const ROW_END = new RegExp(`</${TAG}row>`, 'g');
const VALUE_END = new RegExp(`</${TAG}(?:v|is)>`, 'g');
const FILLED_ROW_END = new RegExp(`</${TAG}(?:v|is)></${TAG}c></${TAG}row>`, 'g');
const TEXT_START = new RegExp(String.raw`(?=<${TAG}si[\s/>])|</${TAG}sst>`);
/** A cell that gives the number of a shared text, perhaps after its formula. */
const TEXT_NUMBER = new RegExp(
  String.raw`(\st=["']s["'](?:[^<>]*[^<>/])?>\s*(?:<${TAG}f\b[^<>]*>(?:[^<]*</${TAG}f>)?\s*)?<${TAG}v\b[^<>]*>\s*)(\d+)`,
  'g',
);

const PART_LIST = '[Content_Types].xml';
const LISTED_PART = new RegExp(String.raw`<${TAG}Override\b[^<>]*?PartName=["']([^"'<>]*)[^<>]*>`, 'g');

export interface XlsxPart {
  files: Record<string, string>;
  /** How many of the files are sheets. */
  sheets: number;
}

/** Counting is many times quicker than reading, so a workbook that is too large is refused early. */
async function checkSize(archive: Archive, sheets: readonly string[], pause: Pause): Promise<void> {
  let [rows, cells, unpaused] = [0, 0, 0];
  for (const { text } of archive.pieces(sheets)) {
    rows += text.match(FILLED_ROW_END)?.length ?? 0;
    cells += text.match(VALUE_END)?.length ?? 0;
    if (rows > MAX_ROWS || cells > MAX_CELLS) throw badSheet('tooBig');
    if ((unpaused += text.length) > 10 * PART) await pause((unpaused = 0));
  }
}

async function sharedTexts(archive: Archive, names: readonly string[], pause: Pause): Promise<string[]> {
  const texts: string[] = [];
  let [rest, unpaused] = ['', 0];
  for (const { text } of archive.pieces(names)) {
    const found = (rest + text).split(TEXT_START);
    rest = found.pop() ?? '';
    if (rest.length > MAX_ROW_LENGTH || texts.length > MAX_CELLS / 4) throw badSheet('tooBig');
    for (const each of found) texts.push(each);
    if ((unpaused += text.length) > 10 * PART) await pause((unpaused = 0));
  }
  return texts.slice(1);
}

/** The rows of the sheets, in runs of whole rows that are about `size` long. */
function* runsOfRows(
  archive: Archive,
  sheets: readonly string[],
  size: number,
): Generator<{ name: string; rows: string; read: number }> {
  let [text, read] = ['', 0];
  let place: 'before' | 'inside' | 'after' = 'before';
  for (const { name, text: more, last } of archive.pieces(sheets)) {
    read += more.length;
    text = place === 'after' ? '' : text + more;
    const start: RegExpExecArray | null = place === 'before' ? ROWS_START.exec(text) : null;
    if (start) [place, text] = [start[1] ? 'after' : 'inside', text.slice(start.index + start[0].length)];
    if (place === 'inside') {
      const end = text.search(ROWS_END);
      if (end >= 0) [place, text] = ['after', text.slice(0, end)];
      for (ROW_END.lastIndex = size; ROW_END.test(text); ROW_END.lastIndex = size) {
        const cut = ROW_END.lastIndex;
        if (cut > size + MAX_ROW_LENGTH) throw badSheet('tooBig');
        yield { name, rows: text.slice(0, cut), read: read - text.length + cut };
        text = text.slice(cut);
      }
      // A formatted sheet can end in a million rows that hold nothing.
      if (text.length > size) text = text.replace(/<(?:\w+:)?row\b[^<>]*\/>/g, '');
      if (end >= 0 && text.length <= size + MAX_ROW_LENGTH) {
        yield { name, rows: text, read };
        text = '';
      }
    }
    if (text.length > size + MAX_ROW_LENGTH) throw badSheet('tooBig');
    if (last && place !== 'after') throw badSheet('unreadable');
    if (last) [place, text] = ['before', ''];
  }
}

export async function* xlsxParts(archive: Archive, pause: Pause): AsyncGenerator<XlsxPart> {
  const sheets = archive.names(/^xl\/worksheets\/[^/]+\.xml$/i);
  const textFiles = archive.names(/^xl\/sharedStrings\d*\.xml$/i).slice(0, 1);
  const common = archive.names(/^(\[Content_Types]\.xml|xl\/(_rels\/)?(workbook|styles)\d*\.xml(\.rels)?)$/i);
  const [total, commonSize] = [archive.sizeOf(sheets), archive.sizeOf(common)];
  if (
    total > MAX_UNPACKED ||
    archive.sizeOf(textFiles) > MAX_TEXTS ||
    commonSize > MAX_COMMON ||
    sheets.length > MAX_TABS
  )
    throw badSheet('tooBig');
  const size = Math.max(PART, commonSize);
  if (total > 20 * PART) await checkSize(archive, sheets, pause);
  const [commonFiles, texts] = [archive.texts(common), await sharedTexts(archive, textFiles, pause)];

  let [files, used, length, copied]: [Record<string, string>, Map<string, number>, number, number] = [
    {},
    new Map(),
    0,
    0,
  ];
  // The library looks for every part that the list names, such as the author's details.
  const given = new Set([...common, ...sheets, ...textFiles].map((name) => `/${name.toLowerCase()}`));
  commonFiles[PART_LIST] = (commonFiles[PART_LIST] ?? '').replace(LISTED_PART, (listed, name: string) =>
    given.has(name.toLowerCase()) ? listed : '',
  );
  function renumbered(_: string, cell: string, number: string): string {
    if (!used.has(number)) {
      const text = texts[Number(number)];
      if (text === undefined) throw badSheet('unreadable');
      used.set(number, used.size);
      copied += text.length;
    }
    return cell + used.get(number);
  }
  function finished(): XlsxPart {
    if (copied > 4 * MAX_TEXTS) throw badSheet('tooBig');
    const part = { files: { ...commonFiles, ...files }, sheets: Object.keys(files).length };
    for (const name of textFiles)
      part.files[name] =
        `<sst>${[...used.keys()].map((number) => texts[Number(number)] ?? '').join('')}</sst>`;
    [files, used, length] = [{}, new Map(), 0];
    return part;
  }
  for (const { name, rows, read } of runsOfRows(archive, sheets, size)) {
    if (length >= size || name in files) {
      yield finished();
      await pause(read / total);
    }
    files[name] = `<worksheet><sheetData>${rows.replace(TEXT_NUMBER, renumbered)}</sheetData></worksheet>`;
    length += rows.length;
  }
  yield finished();
}
