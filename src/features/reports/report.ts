import EqualApproximately from '@icons/equal-approximately';
import { latestEntryDay, type Day, type DayRange } from '@/books/calendar/day';
import type { Entry } from '@/books/entries/entry';
import type { Bar } from '@/books/figures/chart';
import { totalOf, type Thousandths } from '@/books/numbers/money';
import type { AccountKind } from '@/books/records/kinds';
import type { Tag } from '@/books/records/tag';
import type { Block, Printable } from '@/files/document';
import type { Routes } from '@/hooks/navigation';
import type { Translator } from '@/i18n/translator';
import type { Db } from '@/store/database/book';
import type { Look } from '@/ui/pictures/Picture';

/** What a figure opens, which shows that figure again. A total of unlike lines has none: they stand above it. */
export type Link =
  | { entries: Omit<Routes['Entries'], 'title' | 'range'>; range?: DayRange }
  | { movements: Omit<Routes['Movements'], 'range'>; range?: DayRange }
  | { report: Routes['Report']['name']; about?: About; range?: DayRange }
  | { accountId: string; range?: DayRange }
  | { itemId: string }
  | { entry: Pick<Entry, 'id' | 'kind'> };

/** What a report that opens from a figure is narrowed to. */
export interface About {
  /** In place of the report's own. */
  title?: string;
  itemId?: string;
  tagId?: string;
  kind?: AccountKind;
  flows?: string[];
}

export interface Line {
  label: string;
  amount: Thousandths;
  detail?: string;
  look?: Look;
  /** A total. */
  strong?: boolean;
  /** Shown with its plus or minus, as a step in a sum. */
  signed?: boolean;
  /** It comes from a rule and not from records, so it may open nothing. */
  workedOut?: boolean;
  /** Draws the amount as a bar too. */
  tone?: Bar['tone'];
  link?: Link;
  testID?: string;
}

/** A report is data, which the screen and the printed page both show. */
export interface Report {
  headline?: Pick<Line, 'label' | 'amount' | 'signed' | 'testID'>;
  notes?: string[];
  /** The headline is an estimate of these days. On screen, the page that it opens has the notes. */
  estimateOf?: DayRange;
  /** The shelf's value would narrow the estimate. `byItem` says that there are items to count. */
  askShelf?: { byItem: boolean };
  /** The lot or activity that it is about. */
  tag?: Tag;
  /** In place of the usual words for a report with no lines. */
  empty?: string;
  sections: { title?: string; lines: Line[] }[];
  /** In place of the sections, on paper. */
  printed?: Block[];
  /** The days that it covers, where those are not the ones asked for. */
  period?: string;
}

export interface ReportRequest {
  translator: Translator;
  range: DayRange;
  today: Day;
  about?: About;
  /** Also works out what only the printed page shows. */
  forPaper?: boolean;
}

export type Builder = (db: Db, request: ReportRequest) => Promise<Report>;

/** Equipment has not yet worn for the days to come, and nothing can be recorded in them. */
export function soFar({ range, today }: ReportRequest, hasTomorrow: boolean): DayRange {
  const last = hasTomorrow ? latestEntryDay(today) : today;
  return { from: range.from, to: range.to < last || range.from > last ? range.to : last };
}

export const largestFirst = (a: Line, b: Line): number => b.amount - a.amount;

export function nonZero(lines: Line[]): Line[] {
  return lines.filter(({ amount, strong }) => strong || amount !== 0);
}

export function totalled(
  { translator }: ReportRequest,
  lines: Line[],
  title?: string,
): Report['sections'][number] {
  const total = {
    label: translator.t('common.total'),
    amount: totalOf(lines),
    strong: true,
  };
  return { title, lines: lines.length > 1 ? [...lines, total] : lines };
}

export function figureOf(translator: Translator, { amount, signed }: Line): string {
  return signed ? translator.signed(amount) : translator.money(amount);
}

export function toPrintable(
  translator: Translator,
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
              cells: [labelOf(line), figureOf(translator, line)],
              strong: line.strong,
            })),
          },
    );
  const top =
    headline && !report.printed
      ? [{ figures: [{ label: headline.label, value: figureOf(translator, headline) }] }]
      : [];
  return {
    ...heading,
    blocks: [...top, ...(report.printed ?? body), ...notes.map((text) => ({ text }))],
    footer: translator.t('reports.footer', { day: translator.day(today) }),
  };
}

export const ESTIMATE_LOOK: Look = { shape: EqualApproximately, tint: 'warning' };
