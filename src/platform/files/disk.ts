import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { CHUNK_BYTES, type Chunks, type Source } from '@/books/bytes';
import { untilSheetsClosed } from '../systemSheet';
import { yieldToUi } from '../yieldToUi';

// Reading and writing a phone's files a part at a time.

/** The last is where iOS puts a picked file. */
export const SCRATCH_FOLDERS = ['incoming', 'outgoing', 'forFolder', 'DocumentPicker'] as const;
type ScratchFolder = (typeof SCRATCH_FOLDERS)[number];

export function sourceOf(file: File): Source {
  return {
    name: file.name,
    size: file.size,
    async *chunks() {
      const handle = file.open(FileMode.ReadOnly);
      try {
        for (
          let part = handle.readBytes(CHUNK_BYTES);
          part.length > 0;
          part = handle.readBytes(CHUNK_BYTES)
        ) {
          yield part;
          // Reading is synchronous, so the screen needs a turn.
          await yieldToUi();
        }
      } finally {
        handle.close();
      }
    },
  };
}

/** A file that could not be finished is removed, so that it is never taken for a whole one. */
export async function writeTo(file: File, chunks: Chunks): Promise<void> {
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) handle.writeBytes(chunk);
  } catch (error) {
    handle.close();
    file.delete();
    throw error;
  }
  handle.close();
}

/** An empty folder in the cache. */
export function scratchFolder(name: ScratchFolder): Directory {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

export async function writeScratchFile(folder: ScratchFolder, name: string, chunks: Chunks): Promise<File> {
  const file = new File(scratchFolder(folder), name);
  file.create();
  await writeTo(file, chunks);
  return file;
}

/**
 * Copies a finished file into a folder that the user picked, under a name that is free there, and gives that name.
 * Android may close a handle on such a file half way, so nothing is written through one.
 */
export async function copyInto(directory: Directory, file: File): Promise<string> {
  const [wanted, before] = [file.name, directory.list()];
  for (let number = 2; ; number += 1) {
    try {
      if (!before.some(({ name }) => name === file.name))
        return await file.copy(directory).then(() => file.name);
    } catch (error) {
      // Some of Android's folders list their files by number, so only the copy shows that a name is taken.
      if ((error as { code?: string }).code !== 'ERR_DESTINATION_ALREADY_EXISTS') {
        const unfinished = directory
          .list()
          .filter(({ uri }) => !before.some((earlier) => earlier.uri === uri));
        unfinished.find(({ name }) => name.endsWith(file.name))?.delete();
        throw error;
      }
    }
    file.rename(wanted.replace(/(?=\.\w+$)/, `-${number}`));
  }
}

/** The system's picker refuses when the user backs out. */
export async function pickDirectory(): Promise<Directory | null> {
  await untilSheetsClosed();
  return Directory.pickDirectoryAsync().catch(() => null);
}
