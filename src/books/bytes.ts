/** A file that can be read from its start, a part at a time, as often as needed. */
export interface Source {
  name: string;
  size: number;
  chunks(): AsyncIterable<Uint8Array>;
}

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export const CHUNK_BYTES = 256 * 1024;

/** Told how much of a long job is done, from 0 to 1. Throwing from it stops the job. */
export type Progress = (done: number) => void;

export async function* withProgress(
  { size, chunks }: Source,
  onProgress?: Progress,
): AsyncGenerator<Uint8Array> {
  let read = 0;
  for await (const chunk of chunks()) {
    yield chunk;
    read += chunk.length;
    onProgress?.(Math.min(1, read / size));
  }
}

/** The reports of one stage of a job, which runs from one share of the whole to another. */
export function stage(report: Progress, from: number, to: number): Progress {
  return (done) => report(from + done * (to - from));
}
