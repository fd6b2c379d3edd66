import { isUserIdle } from '@/ui/userIdle';

/** The first screen has asked for what it shows by then. */
const START_MS = 1000;
/** Room for a tap between two jobs. */
const GAP_MS = 50;

/** Runs jobs that nothing waits for, one at a time and never soon after a tap. Gives the function that stops them. */
export function whileIdle(jobs: readonly (() => Promise<unknown>)[]): () => void {
  let stopped = false;
  let timer = setTimeout(() => void run(0), START_MS);
  async function run(place: number): Promise<void> {
    const idle = isUserIdle();
    // A failure shows when the thing is really needed.
    if (idle) await jobs[place]?.().catch(() => undefined);
    const next = idle ? place + 1 : place;
    if (!stopped && next < jobs.length) timer = setTimeout(() => void run(next), idle ? GAP_MS : START_MS);
  }
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
