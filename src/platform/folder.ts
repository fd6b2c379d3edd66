import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Chunks } from '@/books/bytes';
import { pickDirectory, writeTo } from './disk';

const PREFIX = 'bookkeeping-copy-';
const KEPT = 3;

/** A folder outside the app, such as one on an SD card. Only Android lets an app keep one from day to day. */
export const outsideFolder = {
  available: Platform.OS === 'android',
  pick: async (): Promise<string | null> => (await pickDirectory())?.uri ?? null,
  /** Older copies go only once the new one is whole. */
  async write(uri: string, stamp: string, chunks: Chunks): Promise<void> {
    const directory = new Directory(uri);
    await writeTo(directory.createFile(`${PREFIX}${stamp}.json`, 'application/json'), chunks);
    const ours = directory.list().filter(({ name }) => name.includes(PREFIX));
    for (const old of ours.sort((a, b) => (a.name < b.name ? 1 : -1)).slice(KEPT)) old.delete();
  },
};
