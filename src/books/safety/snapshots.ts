import type { Version } from './copies';

/** The database itself, as it was when a copy was made. It is far larger than the copy, and far quicker to put back. */
export interface Snapshot extends Version {
  name: string;
  format: number;
  checksum: string;
  /** That of the copy's file. */
  copyChecksum: string;
}

export function snapshotName({
  format,
  base,
  revision,
  checksum,
  copyChecksum,
}: Omit<Snapshot, 'name'>): string {
  return `${[format, base, revision, checksum, copyChecksum].join('_')}.db`;
}

export function snapshotsAmong(files: readonly { name: string }[]): Snapshot[] {
  return files.flatMap(({ name }) => {
    const [, format, base, revision, checksum, copyChecksum] =
      /^(\d+)_(\d+)_(\d+)_([\da-f]+)_([\da-f]+)\.db$/.exec(name) ?? [];
    if (!checksum || !copyChecksum) return [];
    const numbers = { format: Number(format), base: Number(base), revision: Number(revision) };
    return { name, checksum, copyChecksum, ...numbers };
  });
}

export const isSameVersion = (a: Version, b: Version): boolean =>
  a.base === b.base && a.revision === b.revision;

/** Snapshots never take the storage below this much free space. */
const SPARE_BYTES = 500_000_000;
/** iOS and browsers hold a whole file in memory to work out its checksum. */
const MAX_BYTES = 150_000_000;

export function hasRoomFor(bytes: number, freeBytes: number): boolean {
  return bytes <= MAX_BYTES && freeBytes - bytes >= SPARE_BYTES;
}

/** Those of this format that belong to the newest two versions among the copies, which come newest first. */
export function snapshotsToKeep(
  snapshots: readonly Snapshot[],
  copies: readonly Version[],
  format: number,
): Snapshot[] {
  const newest = copies.filter(({ revision }, place) => revision !== copies[place - 1]?.revision).slice(0, 2);
  return snapshots.filter(
    (snapshot) => snapshot.format === format && newest.some((copy) => isSameVersion(copy, snapshot)),
  );
}
