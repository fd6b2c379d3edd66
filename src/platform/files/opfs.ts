import { newId } from '@/books/records/id';

// A browser's private file system.

export async function directoryNamed(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

export async function fileIn(directory: string, name: string, create = false): Promise<FileSystemFileHandle> {
  return (await directoryNamed(directory)).getFileHandle(name, { create });
}

export async function moveInto(directory: string, file: FileSystemFileHandle, name: string): Promise<void> {
  const movable = file as unknown as { move(to: FileSystemDirectoryHandle, name: string): Promise<void> };
  await movable.move(await directoryNamed(directory), name);
}

/** Chromium lists the file that stands in for one while it is being written. */
export async function handlesIn(name: string): Promise<FileSystemFileHandle[]> {
  const directory = (await directoryNamed(name)) as unknown as {
    values(): AsyncIterable<FileSystemFileHandle>;
  };
  const handles: FileSystemFileHandle[] = [];
  for await (const handle of directory.values()) if (!handle.name.endsWith('.crswap')) handles.push(handle);
  return handles;
}

/** expo-sqlite keeps every database and log in one of a fixed number of files here. */
export const SQLITE_POOL = 'expo-sqlite';
const POOL_SIZE = 6;

/** expo-sqlite fills its pool only when that is empty, so one whose filling was cut short would stay short for good. */
export async function fillSqlitePool(): Promise<void> {
  const directory = await directoryNamed(SQLITE_POOL);
  const { length } = await handlesIn(SQLITE_POOL);
  for (let count = length; count > 0 && count < POOL_SIZE; count += 1)
    await directory.getFileHandle(newId(), { create: true });
}
