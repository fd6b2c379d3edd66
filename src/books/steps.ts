/** Told how much of a job is done, and awaited so that the screen can have a turn. Throwing from it stops the job. */
export type Pause = (done: number) => Promise<void>;

const STEP = 500;

/** Works through many things, and pauses now and then. */
export async function inSteps<Thing>(
  things: readonly Thing[],
  pause: Pause,
  work: (thing: Thing, place: number) => void,
): Promise<void> {
  for (let from = 0; from < things.length; from += STEP) {
    if (from > 0) await pause(from / things.length);
    const to = Math.min(things.length, from + STEP);
    for (let place = from; place < to; place += 1) work(things[place] as Thing, place);
  }
}

/** A thousand is what one SQL statement takes. */
export function inParts<T>(things: readonly T[], size = 1000): T[][] {
  return Array.from({ length: Math.ceil(things.length / size) }, (_, part) =>
    things.slice(part * size, (part + 1) * size),
  );
}
