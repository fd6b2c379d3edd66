import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Chunks } from '@/books/bytes';
import { pickDirectory, writeTo } from './disk';

const PREFIX = 'bookkeeping-copy-';
const STAMP = new RegExp(String.raw`${PREFIX}(\d{4}-\d\d-\d\d)-(\d\d)-(\d\d)-(\d\d)`);
const KEPT = 3;

function nameAt(time: number): string {
  return `${PREFIX}${new Date(time).toISOString().slice(0, 19).replace(/\D/g, '-')}.json`;
}

/** NaN for a file that is not one of the copies. */
function timeOf(name: string): number {
  const [, day, ...clock] = STAMP.exec(name) ?? [];
  return day ? Date.parse(`${day}T${clock.join(':')}Z`) : NaN;
}

/** A folder outside the app, such as one on an SD card. Only Android lets an app keep one from day to day. */
export const outsideFolder = {
  available: Platform.OS === 'android',
  pick: async (): Promise<string | null> => (await pickDirectory())?.uri ?? null,
  /** Older copies go only once the new one is whole. */
  async write(uri: string, chunks: Chunks): Promise<void> {
    const directory = new Directory(uri);
    const earlier = directory
      .list()
      .map((file) => ({ file, time: timeOf(file.name) }))
      .filter(({ time }) => !Number.isNaN(time))
      .sort((a, b) => b.time - a.time);
    // A clock that has fallen back must not make the newest copy look the oldest.
    const time = Math.max(Date.now(), (earlier[0]?.time ?? 0) + 1000);
    await writeTo(directory.createFile(nameAt(time), 'application/json'), chunks);
    for (const { file } of earlier.slice(KEPT - 1)) file.delete();
  },
};
