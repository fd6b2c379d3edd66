import { CHUNK_BYTES, type Source } from '@/books/bytes';

/** A browser's file, read a part at a time. */
export function sourceOfBlob(file: File): Source {
  return {
    name: file.name,
    size: file.size,
    async *chunks() {
      // A slice is a call to the browser's own process, which adds up over many small files.
      if (file.size > 0 && file.size <= CHUNK_BYTES) return yield new Uint8Array(await file.arrayBuffer());
      for (let start = 0; start < file.size; start += CHUNK_BYTES)
        yield new Uint8Array(await file.slice(start, start + CHUNK_BYTES).arrayBuffer());
    },
  };
}
