import { Gunzip, Gzip, strToU8 } from 'fflate';
import type { Chunks } from '@/books/bytes';

export async function* encoded(texts: AsyncIterable<string> | Iterable<string>): AsyncGenerator<Uint8Array> {
  for await (const text of texts) yield strToU8(text);
}

/** A compressed chunk can grow many times over, so it is fed in small pieces. */
const PIECE = 32 * 1024;

async function* through(stream: Gzip | Gunzip, chunks: Chunks): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  stream.ondata = (data) => void (data.length > 0 && ready.push(data));
  for await (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += PIECE) {
      stream.push(chunk.subarray(start, start + PIECE));
      yield* ready.splice(0);
    }
  }
  stream.push(new Uint8Array(), true);
  yield* ready;
}

export function gzipped(chunks: Chunks): AsyncGenerator<Uint8Array> {
  return through(new Gzip({ level: 1 }), chunks);
}

export function gunzipped(chunks: Chunks): AsyncGenerator<Uint8Array> {
  return through(new Gunzip(), chunks);
}
