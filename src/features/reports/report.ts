import type { Bar } from '@/books/chart';
import { latestEntryDay, type Day, type DayRange } from '@/books/day';
import type { Thousandths } from '@/books/money';
import type { Block, Printable } from '@/files/document';
import type { Words } from '@/i18n/words';
import type { Db } from '@/store/book';
import type { Look } from '@/ui/Picture';
import type { Routes } from '@/widgets/navigation';

/** What a figure opens. */
export type Link =
  | { entries: Omit<Routes['Entries'], 'title' | 'range'> & { range?: DayRange } }
  | { report: Routes['Report']['name']; range?: DayRange }
  | { itemId: string }
  | { accountId: string };

export interface Line {
  label: string;
  amount: Thousandths;
  detail?: string;
  look?: Look;
  /** A total. */
  strong?: boolean;
  /** Shown with its plus or minus, as a step in a sum. */
  signed?: boolean;
  /** Draws the amount as a bar too. */
  tone?: Bar['tone'];
  link?: Link;
  testID?: string;
}

/** A report is data, which the screen and the printed page both show. */
export interface Report {
  headline?: { label: string; amount: Thousandths; testID?: string };
  notes?: string[];
  /** Earned cannot be told until the shelf is counted. */
  needsCount?: boolean;
  sections: { title?: string; lines: Line[] }[];
  /** In place of the sections, on paper. */
  printed?: Block[];
  /** The days that it covers, where those are not the ones asked for. */
  period?: string;
}

export interface Asked {
  words: Words;
  range: DayRange;
  today: Day;
  /** Also works out what only the printed page shows. */
  forPaper?: boolean;
}

export type Builder = (db: Db, asked: Asked) => Promise<Report>;

/** Equipment has not yet worn for the days to come, and nothing can be recorded in them. */
export function soFar({ range, today }: Omit<Asked, 'words'>, hasTomorrow: boolean): DayRange {
  const last = hasTomorrow ? latestEntryDay(today) : today;
  return { from: range.from, to: range.to < last || range.from > last ? range.to : last };
}

export const largestFirst = (a: Line, b: Line): number => b.amount - a.amount;

export function nonZero(lines: Line[]): Line[] {
  return lines.filter(({ amount, strong }) => strong || amount !== 0);
}

export function figureOf(words: Words, { amount, signed }: Line): string {
  return signed ? words.signed(amount) : words.money(amount);
}

export function toPrintable(
  words: Words,
  report: Report,
  heading: Pick<Printable, 'business' | 'title' | 'subtitle'>,
  today: Day,
): Printable {
  const { headline, notes = [], sections } = report;
  const labelOf = ({ label, detail }: Line): string => (detail ? `${label} (${detail})` : label);
  const body = sections
    .filter(({ lines }) => lines.length > 0)
    .map(({ title, lines }): Block =>
      lines.every(({ tone }) => tone)
        ? {
            title,
            bars: lines.map((line) => ({
              label: labelOf(line),
              value: line.amount,
              tone: line.tone ?? 'accent',
            })),
          }
        : {
            title,
            rows: lines.map((line) => ({
              cells: [labelOf(line), figureOf(words, line)],
              strong: line.strong,
            })),
          },
    );
  const top =
    headline && !report.printed
      ? [{ figures: [{ label: headline.label, value: words.money(headline.amount) }] }]
      : [];
  return {
    ...heading,
    blocks: [...top, ...(report.printed ?? body), ...notes.map((text) => ({ text }))],
    footer: words.t('reports.footer', { day: words.day(today) }),
  };
}
