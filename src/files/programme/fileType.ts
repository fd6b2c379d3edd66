import type { Source } from '@/books/bytes';
import { textOf } from '../text';

export type FileType = 'starter' | 'summary';

export const TYPE_PREFIX = 'microenterprise-';
const TYPE_KEY = new RegExp(`"type"\\s*:\\s*"${TYPE_PREFIX}(starter|summary)"`);

export function typeNamedIn(text: string): FileType | null {
  return (TYPE_KEY.exec(text)?.[1] as FileType | undefined) ?? null;
}

/** What a file says it is, from its first part. A messenger may have changed its name. A backup names no type. */
export async function typeOfFile(source: Source): Promise<FileType | null> {
  for await (const chunk of source.chunks()) return typeNamedIn(textOf(chunk));
  return null;
}
