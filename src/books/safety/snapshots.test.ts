import { hasRoomFor, snapshotName, snapshotsAmong, snapshotsToKeep } from './snapshots';

test('only the newest two versions keep a snapshot, and only one of this format', () => {
  const named = (format, base, revision) =>
    snapshotName({ format, base, revision, checksum: 'a1', copyChecksum: 'b2' });
  const names = [named(2, 0, 9), named(2, 0, 7), named(2, 0, 5), named(1, 0, 9), named(2, 3, 7)];
  const snapshots = snapshotsAmong([...names, 'unfinished.db', `${names[0]}-wal`].map((name) => ({ name })));
  const copies = [9, 9, 7, 5].map((revision) => ({ base: 0, revision }));
  expect(snapshots).toHaveLength(5);
  expect(snapshotsToKeep(snapshots, copies, 2).map(({ name }) => name)).toEqual(names.slice(0, 2));
});

test('a snapshot leaves 500 MB free, and is never over 150 MB', () => {
  expect([hasRoomFor(80e6, 580e6), hasRoomFor(80e6, 579e6), hasRoomFor(151e6, 9e9)]).toEqual([
    true,
    false,
    false,
  ]);
});
