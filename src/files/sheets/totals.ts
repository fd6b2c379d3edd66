import { monthOf } from '@/books/calendar/day';
import { inSteps, type Pause } from '@/books/steps';
import { ColumnSums, type Found } from './columnSums';
import type { Line } from './lines';
import type { Cell } from './table';
import { natureIn } from './words';

// Tells the rows that are sums of others from those that are entries, and checks our figures against them.

const RECENT_MARKS = 40;

/** How a row with no label can differ from the entries around it. */
type Oddity = 'bare' | 'undated' | 'unworded';

function oddityOf({ dated, worded }: Line): Oddity | undefined {
  return dated ? (worded ? undefined : 'unworded') : worded ? 'undated' : 'bare';
}

interface Beliefs {
  /** Rows that differ so from the entries are totals if their figures fit. */
  odd: Set<Oddity>;
  /** A total with no label may have just one row above it. */
  singles: boolean;
  /** These rows say "total", but each is all that the sheet has of its day. */
  dayTotals: Set<Line>;
}

class Scan {
  private readonly found: Found[] = [];
  private readonly sums = new ColumnSums();
  private readonly start = this.sums.mark();
  private marks = [this.start];
  private dayStart = this.start;
  private monthStart = this.start;
  private largest = 0;

  constructor(
    private readonly lines: readonly Line[],
    private readonly beliefs: Beliefs,
    private readonly isEntry: (line: Line) => boolean,
  ) {}

  async totals(pause: Pause): Promise<Found[]> {
    const { lines, beliefs, isEntry } = this;
    const last = lines.findLastIndex((line) => line.figures.length > 0 && !line.label);
    const onTop: Line[] = [];
    let day = '';
    await inSteps(lines, pause, (line, place) => {
      const certain = isEntry(line) || beliefs.dayTotals.has(line);
      if (!certain && line.label === 'balance') return this.carry(line);
      if (!certain && line.label === 'total' && this.sums.rows === 0) return void onTop.push(line);
      const total = certain
        ? undefined
        : line.label
          ? this.labelled(line)
          : this.unlabelled(line, place, place === last);
      if (total) {
        this.found.push(total);
        return this.startStretch();
      }
      if (line.day && line.day !== day) {
        this.dayStart = this.sums.mark();
        if (monthOf(line.day) !== monthOf(day)) this.monthStart = this.dayStart;
        day = line.day;
      }
      this.sums.add(line);
      for (const { amount } of line.figures) this.largest = Math.max(this.largest, Math.abs(amount));
    });
    for (const line of onTop)
      this.found.push(this.sums.fitting(line, [this.start], 1) ?? this.sums.differing(line, [this.start]));
    return this.found;
  }

  private startStretch(): void {
    this.marks = [this.sums.mark(), ...this.marks.slice(0, RECENT_MARKS)];
    this.largest = 0;
  }

  private carry(line: Line): void {
    if (this.sums.rows > (this.marks[0]?.rows ?? 0)) this.marks.unshift(this.sums.mark());
    this.sums.carry(line);
  }

  private labelled(line: Line): Found | undefined {
    const marks = [...this.marks, this.dayStart, this.monthStart, this.start];
    const fitting = this.sums.fitting(line, marks, line.label === 'maybeTotal' && line.dated ? 2 : 1);
    if (fitting) return fitting;
    if (line.label === 'profit') return { line, rows: 0, checks: [] };
    const differing = this.sums.differing(line, [this.marks[0] ?? this.start, this.start]);
    const isSmall =
      differing.checks.length > 0 && differing.checks.every(({ sheet, ours }) => sheet * 2 < ours);
    if (line.label === 'maybeTotal')
      return line.dated || !this.beliefs.odd.has('undated') || isSmall ? undefined : differing;
    return line.dated && isSmall ? undefined : differing;
  }

  private unlabelled(line: Line, place: number, isLast: boolean): Found | undefined {
    const oddity = oddityOf(line);
    if (!oddity || line.figures.length === 0 || line.leftOut?.cause === 'failed') return undefined;
    const [last = this.start] = this.marks;
    const marks =
      last.rows === this.sums.rows
        ? [...this.marks, this.start]
        : [last, this.start, this.monthStart, this.dayStart];
    if (this.beliefs.odd.has(oddity)) {
      const least = oddity === 'undated' && !isLast ? 3 : this.beliefs.singles && oddity === 'bare' ? 1 : 2;
      const fitting = this.sums.fitting(line, marks, least);
      if (fitting || oddity !== 'bare' || this.sums.rows < 2) return fitting;
      // A sum that was not brought up to date.
      const differing = this.sums.differing(line, [last, this.start]);
      const isNear = differing.checks.every(({ sheet, ours }) => Math.abs(sheet - ours) * 4 <= ours);
      return isNear && line.figures.some(({ amount }) => Math.abs(amount) > this.largest)
        ? differing
        : undefined;
    }
    // It looks like any entry, so only its place or its several figures can show that the fit is no accident.
    const setApart = line.row.line > (this.lines[place - 1]?.row.line ?? 0) + 1 && (!line.dated || isLast);
    if (line.worded || !(isLast || setApart || line.figures.length > 1)) return undefined;
    const isFullest =
      isLast && this.lines.every((other) => other === line || other.figures.length < line.figures.length);
    return this.sums.fitting(line, [last, this.start], setApart || isFullest ? 2 : 3);
  }
}

/** Rows such as "Total sales" that add up nothing, and come day after day or stand for all the rows, are entries. */
function dayTotalsAmong(lines: readonly Line[], found: readonly Found[]): Set<Line> {
  const labelled = found.filter(({ line }) => line.label && line.dated);
  if (labelled.filter(({ rows }) => rows > 0).length * 2 > labelled.length) return new Set();
  const totals = lines.filter(
    ({ label, dated, figures }) => label && label !== 'balance' && dated && figures.length > 0,
  );
  const ordinary = new Map<number, number>();
  const times = new Map<Cell, number>();
  for (const { label, figures } of lines)
    if (!label) for (const { place } of figures) ordinary.set(place, (ordinary.get(place) ?? 0) + 1);
  for (const { labelText } of totals) times.set(labelText, (times.get(labelText) ?? 0) + 1);
  return new Set(
    totals.filter(({ labelText, figures }) => {
      const repeats = times.get(labelText) ?? 0;
      return (
        figures.every(({ place }) => (ordinary.get(place) ?? 0) < repeats) ||
        (repeats > 1 && natureIn(labelText))
      );
    }),
  );
}

/** The rows of a table that are totals. `isEntry` holds for those that the user has said are not. */
export async function findTotals(
  lines: readonly Line[],
  isEntry: (line: Line) => boolean,
  pause: Pause,
): Promise<Found[]> {
  if (lines.every((line) => !line.label && !oddityOf(line))) return [];
  const counts = (some: readonly Line[]): Map<Oddity | undefined, number> => {
    const counted = new Map<Oddity | undefined, number>();
    for (const line of some)
      if (!line.label && line.figures.length > 0)
        counted.set(oddityOf(line), (counted.get(oddityOf(line)) ?? 0) + 1);
    return counted;
  };
  const all = counts(lines);
  const hopeful: Beliefs = {
    odd: new Set(['bare', 'undated', 'unworded']),
    singles: true,
    dayTotals: new Set(),
  };
  const found = await new Scan(lines, hopeful, isEntry).totals(pause);

  // A way of differing tells totals from entries only if few entries are left that differ so too.
  const unlabelled = found.filter(({ line }) => !line.label);
  const [taken, exact] = [unlabelled, unlabelled.filter(({ rows }) => rows > 1)].map((some) =>
    counts(some.map(({ line }) => line)),
  );
  const odd = [...hopeful.odd].filter((oddity) => {
    const left = (all.get(oddity) ?? 0) - (taken?.get(oddity) ?? 0);
    return left === 0 || left < (exact?.get(oddity) ?? 0);
  });
  return new Scan(
    lines,
    { odd: new Set(odd), singles: (exact?.get('bare') ?? 0) > 0, dayTotals: dayTotalsAmong(lines, found) },
    isEntry,
  ).totals(pause);
}
