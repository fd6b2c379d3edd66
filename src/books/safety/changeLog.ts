import CRC32 from 'crc-32';
import type { Thousandths } from '../numbers/money';
import type { RecordState } from '../records/tables';
import type { Version } from './copies';

// The change log is a row of small text files beside the copies. Each line holds what some actions changed.

export interface ChangeBatch {
  /** It holds the actions after one revision, up to another. */
  from: number;
  to: number;
  /** The book after them, to say what a recovery would give. */
  time: number;
  entries: number;
  cash: Thousandths;
  records: RecordState[];
}

/** It starts with its line break, so that a line which was cut short spoils no other. */
export function lineOf(batch: ChangeBatch): string {
  const text = JSON.stringify(batch);
  return `\n${CRC32.str(text)} ${text}`;
}

/** Null for a damaged line. */
export function batchOf(line: string): ChangeBatch | null {
  const start = line.indexOf(' ') + 1;
  const text = line.slice(start);
  return start > 1 && line.slice(0, start - 1) === String(CRC32.str(text))
    ? (JSON.parse(text) as ChangeBatch)
    : null;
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
export function replayOf(batches: readonly ChangeBatch[], after: number, known: number): Replay {
  const records = new Map<string, RecordState>();
  const due = batches.filter(({ to }) => to > after).sort((a, b) => a.to - b.to);
  let [revision, missing] = [after, 0];
  for (const batch of due) {
    missing += Math.max(0, batch.from - revision);
    revision = batch.to;
    for (const record of batch.records) records.set(`${record[0]} ${record[1]}`, record);
  }
  return {
    records: [...records.values()],
    revision: Math.max(revision, known),
    missing: missing + Math.max(0, known - revision),
    last: due[due.length - 1],
  };
}
