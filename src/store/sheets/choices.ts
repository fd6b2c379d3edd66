import type { TransactionType } from '@/books/records/kinds';
import type { NewRecord } from '@/books/records/tables';
import type { Spelling } from '@/files/sheets/cells';
import { COLUMNS, type Column, type Columns, type Subject } from '@/files/sheets/columns';
import type { Layout } from '@/files/sheets/layouts';
import type { Db } from '../database/book';
import { getMemo } from '../queries/lookups';

/** What the user has chosen by hand for one layout. It is kept in the book, for the next file that has that layout. */
export interface LayoutChoices extends Pick<Spelling, 'order' | 'mark'> {
  /** By place, where that differs from what was guessed. */
  columns?: Record<number, Column | null>;
  /** What a row is when nothing in the file says so. */
  plainType?: TransactionType;
  /** The wallet of the rows that name none. */
  walletId?: string;
}

/** All that the user has said on the preview. */
export interface Answers extends Spelling {
  layouts?: Record<string, LayoutChoices>;
  /** Whether a tab comes in, where she has said. */
  tabs?: Record<string, boolean>;
  categoryTypes?: Record<string, TransactionType>;
  /** The keys of rows that come in though they look like totals. */
  entriesAfterAll?: string[];
  /** The keys of rows that come in though they look like something in the books, or all such rows. */
  again?: string[] | 'all';
  /** False lets the rows of the past change today's cash, stock and debts. */
  keepToday?: boolean;
}

export const LAYOUT_MEMO = 'layout ';

export async function choicesFor(
  db: Db,
  layouts: Iterable<Layout>,
  answers: Answers,
): Promise<Map<Layout, LayoutChoices>> {
  const choices = new Map<Layout, LayoutChoices>();
  for (const layout of layouts) {
    const kept = JSON.parse((await getMemo(db, LAYOUT_MEMO + layout.key)) ?? '{}') as LayoutChoices;
    const given = answers.layouts?.[layout.key];
    const [order, mark] = [answers.order ?? kept.order, answers.mark ?? kept.mark];
    choices.set(layout, {
      ...kept,
      ...given,
      order,
      mark,
      columns: (kept.columns ?? given?.columns) && { ...kept.columns, ...given?.columns },
    });
  }
  return choices;
}

export function columnsWith(
  { columns }: Layout,
  subject: Subject,
  choices: LayoutChoices | undefined,
): Columns {
  const possible: readonly unknown[] = [null, ...COLUMNS[subject]];
  return columns.map((guessed, place) =>
    possible.includes(choices?.columns?.[place]) ? (choices?.columns?.[place] ?? null) : guessed,
  );
}

export function choiceMemos(choices: Iterable<[Layout, LayoutChoices]>): NewRecord<'memos'>[] {
  return [...choices].flatMap(([{ key }, chosen]) => {
    const value = JSON.stringify(chosen);
    return value === '{}' ? [] : { id: LAYOUT_MEMO + key, value };
  });
}

/** The answers, with one more choice for a layout. */
export function withChoice(answers: Answers, { key }: Layout, choice: LayoutChoices): Answers {
  const before = answers.layouts?.[key];
  const columns = (before?.columns ?? choice.columns) && { ...before?.columns, ...choice.columns };
  return { ...answers, layouts: { ...answers.layouts, [key]: { ...before, ...choice, columns } } };
}
