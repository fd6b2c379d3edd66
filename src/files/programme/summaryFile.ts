import type { Progress, Source } from '@/books/bytes';
import { addDays, type Day } from '@/books/calendar/day';
import { ValidationError } from '@/books/errors';
import { dayOf, summarySchema, type BookSummary } from '@/books/programme/summary';
import { typedFile, type TypedFile } from './typedFile';

export const summaryFile: TypedFile<BookSummary> = typedFile({
  type: 'summary',
  version: 1,
  schema: summarySchema,
  maxBytes: 100_000,
});

export interface Refused {
  name: string;
  problem: ValidationError;
}

/** Each read waits for the device, so several wait together. */
const AT_ONCE = 50;
/** A summary that is further ahead would bring months that have not begun. */
const MAX_DAYS_AHEAD = 90;

/** A file that cannot be read is set apart, and does not stop the others. */
export async function readSummaries(
  sources: readonly Source[],
  today: Day,
  onProgress?: Progress,
): Promise<{ summaries: BookSummary[]; refused: Refused[] }> {
  const [summaries, refused]: [BookSummary[], Refused[]] = [[], []];
  const latest = addDays(today, MAX_DAYS_AHEAD);
  async function readOne(source: Source): Promise<BookSummary | Refused> {
    try {
      const summary = await summaryFile.read(source);
      const day = dayOf(summary.madeAt);
      if (day > latest) throw new ValidationError('summaryAhead', undefined, { day });
      return summary;
    } catch (error) {
      const problem = error instanceof ValidationError ? error : new ValidationError('couldNotPick');
      return { name: source.name, problem };
    }
  }
  for (let start = 0; start < sources.length; start += AT_ONCE) {
    for (const result of await Promise.all(sources.slice(start, start + AT_ONCE).map(readOne)))
      if ('problem' in result) refused.push(result);
      else summaries.push(result);
    onProgress?.((summaries.length + refused.length) / sources.length);
  }
  return { summaries, refused };
}
