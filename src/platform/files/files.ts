import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Chunks, Source } from '@/books/bytes';
import { pickDirectory, sourceOf, writeTo } from './disk';

export interface Outgoing {
  name: string;
  mimeType: string;
  chunks: Chunks;
}

/** A finished file, ready to leave the app. */
export interface ReadyFile {
  /** Gives false if the user backed out. */
  save(): Promise<boolean>;
  /** Ends the same whether the file was sent or not. */
  share(): Promise<void>;
}

/** What a file that is asked for at once is given through: a phone's share sheet, or a browser's download. */
export const USUAL_WAY: keyof ReadyFile = 'share';

/** Any file: a backup that came through a chat arrives as `.bin`. */
export async function pickFile(): Promise<Source | null> {
  const [picked] = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets ?? [];
  return picked ? { ...sourceOf(new File(picked.uri)), name: picked.name } : null;
}

export async function prepareFile({ name, mimeType, chunks }: Outgoing): Promise<ReadyFile> {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  await writeTo(file, chunks);
  return {
    share: () => shareAsync(file.uri, { mimeType }),
    async save() {
      const target = await pickDirectory();
      if (target) await writeTo(target.createFile(name, mimeType), sourceOf(file).chunks());
      return target !== null;
    },
  };
}

/** What was picked or prepared is a copy of the books too. */
export async function forgetFiles(): Promise<void> {
  for (const name of ['outgoing', 'DocumentPicker']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
