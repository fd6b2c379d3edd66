import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Chunks, Source } from '@/books/bytes';
import { untilSheetsClosed } from '../systemSheet';
import { copyInto, pickDirectory, SCRATCH_FOLDERS, scratchFolder, sourceOf, writeScratchFile } from './disk';

export interface Outgoing {
  name: string;
  mimeType: string;
  chunks: Chunks;
}

/** A finished file, ready to leave the app. */
export interface ReadyFile {
  /** Gives the name that it was saved under, or null if the user backed out. */
  save(): Promise<string | null>;
  /** Ends the same whether the file was sent or not. */
  share(): Promise<void>;
}

/** What a file that is asked for at once is given through: a phone's share sheet, or a browser's download. */
export const USUAL_WAY: keyof ReadyFile = 'share';

/** Any file: a backup that came through a chat arrives as `.bin`. */
export async function pickFiles(multiple: boolean): Promise<Source[]> {
  await untilSheetsClosed();
  // In Expo Go on Android, the picker's own copy is in a folder that the app may not read.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ type: '*/*', multiple, copyToCacheDirectory });
  const folder = scratchFolder('incoming');
  const sources: Source[] = [];
  for (const [place, { uri, name }] of (assets ?? []).entries()) {
    const copy = new File(folder, String(place));
    await new File(uri).copy(copy).catch((error: unknown) => {
      // One of many fails when it is read, so that the others still come in.
      if (!multiple) throw error;
    });
    sources.push({ ...sourceOf(copy), name });
  }
  return sources;
}

export async function prepareFile({ name, mimeType, chunks }: Outgoing): Promise<ReadyFile> {
  const file = await writeScratchFile('outgoing', name, chunks);
  return {
    share: () => untilSheetsClosed().then(() => shareAsync(file.uri, { mimeType })),
    async save() {
      const directory = await pickDirectory();
      return directory && copyInto(directory, file);
    },
  };
}

/** What was picked or prepared is a copy of the books too. */
export async function forgetFiles(): Promise<void> {
  for (const name of SCRATCH_FOLDERS) scratchFolder(name);
}
