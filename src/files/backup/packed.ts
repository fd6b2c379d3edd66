import { splitJson, type Part } from './split';

// The keys of the transactions are half of a backup, and compressing takes most of a copy's time. So an automatic copy
// writes each transaction as a list of its values.

/** In their order, which is part of the format. `updatedAt` is null where it equals `createdAt`. */
export const PACKED_KEYS = [
  'type',
  'categoryId',
  'accountId',
  'coversSameDay',
  'digits',
  'date',
  'itemId',
  'unitPrice',
  'quantity',
  'amount',
  'seq',
  'id',
  'note',
  'createdAt',
  'updatedAt',
] as const;

function unpacked(record: unknown): unknown {
  if (!Array.isArray(record)) return record;
  const transaction: Record<string, unknown> = {};
  PACKED_KEYS.forEach((key, place) => (transaction[key] = record[place]));
  transaction.updatedAt ??= transaction.createdAt;
  return transaction;
}

/** The parts of a backup, in which every transaction has its keys. */
export async function* backupParts(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Part> {
  for await (const part of splitJson(chunks))
    yield 'list' in part && part.list === 'transactions'
      ? { ...part, records: part.records.map(unpacked) }
      : part;
}
