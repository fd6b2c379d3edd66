import { readFileSync } from 'node:fs';
import type { Source } from '@/books/bytes';
import { inspectBackup } from '@/files/backup/inspect';
import { backupText } from '@/store/backup/export';
import { restoreBackup } from '@/store/backup/restore';
import type { TestBook } from './testBook';

export const sample = (name: string) => readFileSync(`test/samples/${name}`);

/** Small chunks, so that records and characters are cut in two. */
export function sourceOf(content: Uint8Array | string | object, chunkBytes = 997): Source {
  const bytes = Buffer.from(
    ArrayBuffer.isView(content) || typeof content === 'string'
      ? (content as string)
      : JSON.stringify(content),
  );
  return {
    name: 'file.bin',
    size: bytes.length,
    async *chunks() {
      for (let start = 0; start < bytes.length; start += chunkBytes)
        yield new Uint8Array(bytes.subarray(start, start + chunkBytes));
    },
  };
}

export async function gathered(parts: AsyncIterable<string | Uint8Array>) {
  const all = [];
  for await (const part of parts) all.push(Buffer.from(part));
  return Buffer.concat(all);
}

export const backupOf = (shop: TestBook) => gathered(backupText(shop.book));

export async function restore(shop: TestBook, content: Uint8Array | string | object, chunkBytes?: number) {
  const source = sourceOf(content, chunkBytes);
  const file = await inspectBackup(source);
  await shop.act((writer) => restoreBackup(writer, source, file));
  return file;
}
