import CRC32 from 'crc-32';
import { Gunzip, Gzip, strToU8 } from 'fflate';
import type { Chunks } from '@/books/bytes';
import { BadFile } from './backup/fault';

type Text = string | Uint8Array;

export async function* encoded(texts: AsyncIterable<Text> | Iterable<Text>): AsyncGenerator<Uint8Array> {
  for await (const text of texts) yield typeof text === 'string' ? strToU8(text) : text;
}

/** So many bytes go in at a time, so that the screen can have a turn. A compressed piece grows up to ten times over. */
const PIECES = { plain: 16 * 1024, compressed: 8 * 1024 };

async function* through(stream: Gzip | Gunzip, chunks: Chunks, piece: number): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  stream.ondata = (data) => void (data.length > 0 && ready.push(data));
  for await (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += piece) {
      stream.push(chunk.subarray(start, start + piece));
      yield* ready.splice(0);
    }
  }
  stream.push(new Uint8Array(), true);
  yield* ready;
}

export function gzipped(chunks: Chunks): AsyncGenerator<Uint8Array> {
  return through(new Gzip({ level: 1 }), chunks, PIECES.plain);
}

/** A gzip file ends with the checksum of its content, then its length. */
const TRAILER = 8;

/** Throws at the end if the content is not what was written. fflate does not compare the checksum itself. */
export async function* gunzipped(chunks: Chunks): AsyncGenerator<Uint8Array> {
  let [checksum, trailer] = [0, new Uint8Array(TRAILER)];
  async function* watched(): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      trailer = new Uint8Array([...trailer, ...chunk.subarray(-TRAILER)].slice(-TRAILER));
      yield chunk;
    }
  }
  try {
    for await (const part of through(new Gunzip(), watched(), PIECES.compressed)) {
      checksum = CRC32.buf(part, checksum);
      yield part;
    }
  } catch (error) {
    // fflate's own errors have a number for a code.
    throw typeof (error as { code?: unknown }).code === 'number' ? new BadFile('cutShort') : error;
  }
  if (new DataView(trailer.buffer).getInt32(0, true) !== checksum) throw new BadFile('cutShort');
}
