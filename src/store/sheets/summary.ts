import type { Thousandths } from '@/books/numbers/money';
import type { Subject } from '@/files/sheets/columns';
import type { Db } from '../database/book';
import type { Writer } from '../database/writer';
import { getMemo, getRevision } from '../queries/lookups';

/** What an import brought in, by which Recently deleted tells it from the others. */
export interface ImportSummary {
  file: string;
  subject: Subject;
  count: number;
  income: Thousandths;
  outflow: Thousandths;
}

const memoOf = (actionId: number): string => `import ${actionId}`;

export async function noteSummary(writer: Writer, summary: ImportSummary): Promise<void> {
  await writer.put('memos', [
    { id: memoOf((await getRevision(writer.db)) + 1), value: JSON.stringify(summary) },
  ]);
}

/** Null for an import that an earlier version made. */
export async function importSummary(db: Db, actionId: number): Promise<ImportSummary | null> {
  return JSON.parse((await getMemo(db, memoOf(actionId))) ?? 'null') as ImportSummary | null;
}
