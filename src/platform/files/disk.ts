import { Directory, FileMode, type File } from 'expo-file-system';
import { CHUNK_BYTES, type Chunks, type Source } from '@/books/bytes';
import { yieldToUi } from '../yieldToUi';

// Reading and writing a phone's files a part at a time.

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

/** The system's picker refuses when the user backs out. */
export function pickDirectory(): Promise<Directory | null> {
  return Directory.pickDirectoryAsync().catch(() => null);
}
