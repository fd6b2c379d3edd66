import type { Day } from '@/books/calendar/day';
import type { Thousandths } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import type { RecordState } from '@/books/records/tables';
import type { Writer } from '../database/writer';

/** What an import did to a record, apart from adding it: to the start date, or to an account's opening. */
export interface Moved {
  id: string;
  startDate?: Day;
  openingBy?: Thousandths;
  /** One of the rows of the past that the opening makes up for. */
  entryId?: string;
}

const PREFIX = 'moved ';

/** The undo log holds only what records were before, so these go into memos of the same action. */
export function noteMoved(writer: Writer, moved: readonly Moved[]): Promise<void> {
  return writer.put(
    'memos',
    moved.map((each) => ({ id: PREFIX + newId(), value: JSON.stringify(each) })),
  );
}

/** What the import with these undo records of memos moved. */
export async function movedBy(writer: Writer, records: readonly RecordState[]): Promise<Moved[]> {
  const ids = records.flatMap(([, id]) => (id.startsWith(PREFIX) ? id : []));
  return (await writer.find('memos', ids)).map(({ value }) => JSON.parse(value) as Moved);
}
