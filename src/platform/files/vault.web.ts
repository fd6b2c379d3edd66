import { sourceOfBlob } from './blob';
import type { vault as phone } from './vault';

/** expo-sqlite's pool of files. The vault's folders stand beside it. */
const POOL = 'expo-sqlite';

async function folder(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

async function filesIn(name: string): Promise<File[]> {
  const files: File[] = [];
  const handles = (await folder(name)) as unknown as { values(): AsyncIterable<FileSystemFileHandle> };
  for await (const handle of handles.values())
    if (!handle.name.endsWith('.crswap')) files.push(await handle.getFile());
  return files;
}

/** The browser gives the file its content only when it is closed, so it is empty or whole. */
async function write(
  where: string,
  name: string,
  parts: AsyncIterable<Uint8Array> | Iterable<Uint8Array | Blob>,
): Promise<void> {
  const directory = await folder(where);
  const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
  try {
    for await (const part of parts) await stream.write(part as Blob);
    await stream.close();
  } catch (error) {
    await stream.abort().catch(() => undefined);
    await directory.removeEntry(name);
    throw error;
  }
}

async function removeFolder(name: string): Promise<void> {
  await folder(name);
  await (await navigator.storage.getDirectory()).removeEntry(name, { recursive: true });
}

export const vault: typeof phone = {
  list: () => filesIn('copies'),
  write: (name, chunks) => write('copies', name, chunks),
  open: async (name) => sourceOfBlob(await (await (await folder('copies')).getFileHandle(name)).getFile()),
  remove: async (name) => (await folder('copies')).removeEntry(name),
  storageBytes: async () => (await navigator.storage.estimate()).quota ?? 0,
  // The pool's files have no telling names, so all of them go.
  async setAside() {
    const time = Date.now();
    for (const file of await filesIn(POOL)) await write('damaged', `${time}-${file.name}`, [file]);
    await removeFolder(POOL);
  },
  async clear() {
    await removeFolder('copies');
    await removeFolder('damaged');
  },
};
