import type { Chunks, Progress } from '@/books/bytes';
import type { Pause } from '@/books/steps';
import { yieldToUi } from '@/platform/yieldToUi';

/** A turn for the screen costs a frame, so it gets one only after this much work. */
const WORK_MS = 30;

/** For a job in many small parts. Its bar never goes back. */
export function pausing(onProgress?: Progress): Pause {
  let [since, furthest] = [0, 0];
  return async (done) => {
    onProgress?.((furthest = Math.max(furthest, done)));
    if (Math.abs(Date.now() - since) < WORK_MS) return;
    await yieldToUi();
    since = Date.now();
  };
}

/** For chunks that take work to make or to use, such as compressed ones. */
export async function* paced(chunks: Chunks): AsyncGenerator<Uint8Array> {
  const pause = pausing();
  for await (const chunk of chunks) {
    yield chunk;
    await pause(0);
  }
}
