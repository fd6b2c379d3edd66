import { newId } from '@/books/records/id';

// An imported entry's id says where it came from. An id lasts through edits, backups and undo, and has an index.

export interface Origin {
  /** The checksum of the file. */
  file: string;
  /** The table and line of its row. */
  row: string;
  /** The sheet said how it was paid. */
  walletKnown: boolean;
  /** The file's own reference, or nothing. */
  reference: string;
}

export const IMPORTED = '~';
export const BEFORE_REFERENCE = '#';
const ORIGIN = /^~(\w+)\.\w+\.(\d+\.\d+)\.\d+(w?)(?:#(.*))?$/;

export function rowKey(table: number, line: number): string {
  return `${table}.${line}`;
}

/** What the ids of all entries from this file start with. */
export function idPrefix(file: string): string {
  return `${IMPORTED}${file}.`;
}

export function referenceOf(text: string): string {
  return text === '' || !/\d/.test(text) ? '' : text.replace(/\s/g, '').toUpperCase().slice(-40);
}

/** Makes the ids of one import. `place` tells the entries of one row apart. */
export type IdMaker = (origin: Omit<Origin, 'file'>, place: number) => string;

export function idMaker(checksum: number): IdMaker {
  const start = `${idPrefix(checksum.toString(36))}${newId().slice(2, 12)}.`;
  return ({ row, walletKnown, reference }, place) =>
    `${start}${row}.${place}${walletKnown ? 'w' : ''}${reference && BEFORE_REFERENCE + reference}`;
}

export function originOf(id: string): Origin | undefined {
  const [, file, row = '', known, reference = ''] = ORIGIN.exec(id) ?? [];
  return file === undefined ? undefined : { file, row, walletKnown: known === 'w', reference };
}

/** The same for one figure of a file each time that it is read. */
export function figureKey(id: string): string {
  return /\.(\d+\.\d+\.\d+)w?(?:#|$)/.exec(id)?.[1] ?? id;
}
