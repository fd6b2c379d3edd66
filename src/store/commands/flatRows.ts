import { sql } from 'drizzle-orm';
import type { NewEntry } from '@/books/entries/entry';
import { entriesOfRows, type FlatRow, type RowContext } from '@/books/entries/rows';
import { newId } from '@/books/records/id';
import type { AccountKind } from '@/books/records/kinds';
import type { Writer } from '../database/writer';
import { addCategory, findPresetCategory, type PresetCategory } from './categories';

export interface RowConverter {
  /** Takes the rows of one group. Groups must come in entry order, so that a refund follows its original. */
  convert(group: readonly FlatRow[]): NewEntry[];
  /** Where a savings group's gain is filed. */
  gainCategoryId(): string;
  /** Adds that category, if an entry needs it and the book has none. */
  finish(): Promise<void>;
}

const SAVINGS_GAIN: PresetCategory = {
  type: 'otherIncome',
  preset: 'savingsGain',
  label: 'Gain on savings',
  icon: 'users',
};

/** Turns flat rows into entries for a book that has their accounts already. `refunded` names the rows that others refund. */
export async function rowConverter(writer: Writer, refunded: Iterable<string>): Promise<RowConverter> {
  const kinds = new Map(await writer.db.values<[string, AccountKind]>(sql`select id, kind from accounts`));
  const originals = new Map<string, { id: string; accountId: string } | undefined>(
    [...refunded].map((id) => [id, undefined]),
  );
  const context: RowContext = {
    kindOf: (id) => kinds.get(id) ?? 'wallet',
    originalOf: (rowId) => originals.get(rowId),
    digits: writer.digits,
  };
  const known = await findPresetCategory(writer.db, SAVINGS_GAIN);
  let added: string | undefined;
  const gainCategoryId = (): string => known ?? (added ??= newId());
  return {
    gainCategoryId,
    convert(group) {
      const made = entriesOfRows(group, context, gainCategoryId);
      if (originals.size === 0) return made;
      for (const entry of made)
        if ('lines' in entry)
          for (const { id } of entry.lines) if (originals.has(id)) originals.set(id, entry);
      return made;
    },
    finish: async () =>
      added === undefined ? undefined : addCategory(writer, { ...SAVINGS_GAIN, id: added }),
  };
}
