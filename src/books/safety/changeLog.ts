import CRC32 from 'crc-32';
import { concatenated, groupBy } from '../collections';
import type { Thousandths } from '../numbers/money';
import type { RecordState } from '../records/tables';
import { inSteps, type Pause } from '../steps';
import type { Version } from './copies';

// The change log is a row of small text files beside the copies. Each line holds what some actions changed.

interface ChangeBatch {
  /** It holds the actions after one revision, up to another. */
  from: number;
  to: number;
  /** The book after them, to say what a recovery would give. */
  time: number;
  entries: number;
  cash: Thousandths;
  records: RecordState[];
}

/** A large batch takes several lines, each with some of its records. It counts only if none of them is lost. */
export interface LogLine extends ChangeBatch {
  /** Counts from 1. */
  part: number;
  parts: number;
}

/** It starts with its line break, so that a line which was cut short spoils no other. */
export function textOfLine(line: LogLine): string {
  const text = JSON.stringify(line);
  return `\n${CRC32.str(text)} ${text}`;
}

/** Null for a damaged line. */
export function readLine(line: string): LogLine | null {
  const start = line.indexOf(' ') + 1;
  const text = line.slice(start);
  return start > 1 && line.slice(0, start - 1) === String(CRC32.str(text))
    ? (JSON.parse(text) as LogLine)
    : null;
}

/** A write that failed half way is made again, so a line may stand twice. */
function wholeBatches(lines: readonly LogLine[]): ChangeBatch[] {
  return [...groupBy(lines, ({ from, to }) => `${from} ${to}`).values()].flatMap((own) => {
    const parts = [...new Map(own.map((line) => [line.part, line])).values()];
    const [first] = parts;
    return first?.parts === parts.length
      ? { ...first, records: concatenated(parts.map(({ records }) => records)) }
      : [];
  });
}

/** A file of the log. Its lines start at its revision. */
export interface Segment extends Version {
  name: string;
}

export function segmentName({ base, revision }: Version): string {
  return `${base}_${revision}.log`;
}

/** The oldest first. */
export function segmentsAmong(files: readonly { name: string }[]): Segment[] {
  return files
    .flatMap(({ name }) => {
      const [, base, revision] = /^(\d+)_(\d+)\.log$/.exec(name) ?? [];
      return base && revision ? { name, base: Number(base), revision: Number(revision) } : [];
    })
    .sort((a, b) => a.revision - b.revision || a.base - b.base);
}

/** The segments that may hold changes made after a version. */
export function segmentsAfter(segments: readonly Segment[], { base, revision }: Version): Segment[] {
  const own = segments.filter((segment) => segment.base === base);
  return own.filter((_, place) => (own[place + 1]?.revision ?? Infinity) > revision);
}

/** The log goes back to the copy before the newest, so that either can be damaged. The newest base may have none yet. */
export function segmentsToKeep(
  segments: readonly Segment[],
  copies: readonly Version[],
  currentBase: number,
): Segment[] {
  return [...new Set(segments.map(({ base }) => base))].flatMap((base) => {
    const start = copies
      .filter((copy) => copy.base === base)
      .slice(0, 2)
      .pop();
    return start || base >= currentBase ? segmentsAfter(segments, start ?? { base, revision: base }) : [];
  });
}

export interface Replay {
  /** Each record that changed, once, as it was last. */
  records: RecordState[];
  /** The revision that they lead to. */
  revision: number;
  /** How many actions up to it the log does not hold. */
  missing: number;
  last?: ChangeBatch;
}

/** What the log holds after a revision. `known` is the latest revision that the book is known to have reached. */
export async function replayOf(
  lines: readonly LogLine[],
  after: number,
  known: number,
  pause: Pause,
): Promise<Replay> {
  const records = new Map<string, RecordState>();
  const due = wholeBatches(lines)
    .filter(({ to }) => to > after)
    .sort((a, b) => a.to - b.to);
  let [revision, missing] = [after, 0];
  for (const batch of due) {
    missing += Math.max(0, batch.from - revision);
    revision = batch.to;
    await inSteps(batch.records, pause, (record) => records.set(`${record[0]} ${record[1]}`, record));
  }
  return {
    records: [...records.values()],
    revision: Math.max(revision, known),
    missing: missing + Math.max(0, known - revision),
    last: due[due.length - 1],
  };
}
