import type { Progress, Source } from '@/books/bytes';
import { ValidationError } from '@/books/errors';
import { summarySchema, type BookSummary } from '@/books/programme/summary';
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

/** A file that cannot be read is set apart, and does not stop the others. */
export async function readSummaries(
  sources: readonly Source[],
  onProgress?: Progress,
): Promise<{ summaries: BookSummary[]; refused: Refused[] }> {
  const [summaries, refused]: [BookSummary[], Refused[]] = [[], []];
  const readOne = (source: Source): Promise<BookSummary | Refused> =>
    summaryFile.read(source).catch((error: unknown) => ({
      name: source.name,
      problem: error instanceof ValidationError ? error : new ValidationError('couldNotPick'),
    }));
  for (let start = 0; start < sources.length; start += AT_ONCE) {
    for (const result of await Promise.all(sources.slice(start, start + AT_ONCE).map(readOne)))
      if ('problem' in result) refused.push(result);
      else summaries.push(result);
    onProgress?.((summaries.length + refused.length) / sources.length);
  }
  return { summaries, refused };
}
