import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Chunks } from '@/books/bytes';
import { compareDays, localDay } from '@/books/calendar/day';
import { copyInto, pickDirectory, writeScratchFile } from './disk';

const PREFIX = 'bookkeeping-copy-';
const KEPT = 3;

/** Copies are numbered, because the clock may be wrong. */
function nameOf(number: number): string {
  return `${PREFIX}${String(number).padStart(6, '0')}-${localDay()}.json`;
}

/** NaN for a file that is not one of the copies. Format 1 gave them a time and no number. */
function numberOf(name: string): number {
  // At the top of a card, Android puts the card's own name first.
  const [, rest] = name.split(new RegExp(`(?:^|:)${PREFIX}`));
  return rest === undefined ? NaN : Number(/^\d{6}/.exec(rest)?.[0] ?? 0);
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
      .map((file) => ({ file, number: numberOf(file.name) }))
      .filter(({ number }) => !Number.isNaN(number))
      .sort((a, b) => b.number - a.number || compareDays(b.file.name, a.file.name));
    const copy = await writeScratchFile('forFolder', nameOf((earlier[0]?.number ?? 0) + 1), chunks);
    await copyInto(directory, copy).finally(() => copy.delete());
    for (const { file } of earlier.slice(KEPT - 1)) file.delete();
  },
};
