import { concatenated, groupBy } from '@/books/collections';
import { ValidationError } from '@/books/errors';
import { TABLE_NAMES, type RecordState } from '@/books/records/tables';
import { putBack } from '../commands/undo';
import type { Book } from '../database/book';
import { perform } from '../database/perform';

/** Each after those that it may refer to. */
function inOrder(records: readonly RecordState[]): RecordState[] {
  const tables = groupBy(records, ([table, , record]) => (record ? table : `gone ${table}`));
  const order = [...TABLE_NAMES.map((name) => `gone ${name}`).reverse(), ...TABLE_NAMES];
  const seqOf = (state: RecordState): number => (state[2] && 'seq' in state[2] ? state[2].seq : 0);
  tables.get('entries')?.sort((a, b) => seqOf(a) - seqOf(b));
  return concatenated(order.map((key) => tables.get(key) ?? []));
}

/**
 * Puts records into a book as they are, leaving out only those that it refuses, such as a refund whose sale is lost.
 * Gives how many it left out.
 */
export async function putBackWhatFits(book: Book, records: readonly RecordState[]): Promise<number> {
  async function refusedAmong(some: readonly RecordState[]): Promise<RecordState[]> {
    try {
      await perform(book, (writer) => putBack(writer, some), { answers: { allowShortfall: true } });
      return [];
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      const half = Math.floor(some.length / 2);
      return half === 0
        ? [...some]
        : [...(await refusedAmong(some.slice(0, half))), ...(await refusedAmong(some.slice(half)))];
    }
  }
  // A record that is refused at first may fit once the others are in.
  const refused = await refusedAmong(inOrder(records));
  return refused.length === 0 ? 0 : (await refusedAmong(refused)).length;
}
