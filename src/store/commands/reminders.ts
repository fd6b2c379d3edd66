import { reminderSchema, type Reminder } from '@/books/people/reminder';
import { check } from '@/books/records/fields';
import type { Db } from '../database/book';
import type { Writer } from '../database/writer';
import { getMemo } from '../queries/lookups';

const PAY_TO = 'reminder.payTo';
/** Each language has a wording of its own. */
const wordingId = (language: string): string => `reminder.wording.${language}`;

export async function getReminder(db: Db, language: string): Promise<Reminder> {
  return {
    wording: (await getMemo(db, wordingId(language))) ?? '',
    payTo: (await getMemo(db, PAY_TO)) ?? '',
  };
}

export async function saveReminder(writer: Writer, language: string, reminder: Reminder): Promise<void> {
  const { wording, payTo } = check(reminderSchema, reminder);
  await writer.put('memos', [
    { id: wordingId(language), value: wording },
    { id: PAY_TO, value: payTo },
  ]);
}
