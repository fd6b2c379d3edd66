import { bytesToHex } from '@noble/hashes/utils.js';
import { sourceOfBlob } from './blob';
import { directoryNamed, fileIn, handlesIn, moveInto, SQLITE_POOL } from './opfs';
import type { Folder, vault as phone } from './vault';

/** The browser gives the file its new content only when it is closed, so it is as it was or whole. */
async function writeInto(
  handle: FileSystemFileHandle,
  parts: AsyncIterable<Uint8Array> | Iterable<Uint8Array | Blob>,
): Promise<void> {
  const stream = await handle.createWritable();
  try {
    for await (const part of parts) await stream.write(part as Blob);
    await stream.close();
  } catch (error) {
    await stream.abort().catch(() => undefined);
    throw error;
  }
}

export function folderNamed(path: string): Folder {
  const handle = (name: string, create = false): Promise<FileSystemFileHandle> => fileIn(path, name, create);
  const remove = async (name: string): Promise<void> => (await directoryNamed(path)).removeEntry(name);
  return {
    remove,
    // A file may be removed between being listed and being read.
    list: async () =>
      (await Promise.all((await handlesIn(path)).map((each) => each.getFile().catch(() => [])))).flat(),
    async write(name, chunks) {
      await writeInto(await handle(name, true), chunks).catch(async (error: unknown) => {
        await remove(name);
        throw error;
      });
    },
    async append(name, bytes) {
      const target = await handle(name, true);
      await writeInto(target, [new Uint8Array(await (await target.getFile()).arrayBuffer()), bytes]);
    },
    open: async (name) => sourceOfBlob(await (await handle(name)).getFile()),
    async checksum(name) {
      const bytes = await (await (await handle(name)).getFile()).arrayBuffer();
      return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
    },
    async clear() {
      await directoryNamed(path);
      await (await navigator.storage.getDirectory()).removeEntry(path, { recursive: true });
    },
  };
}

export const vault: typeof phone = {
  copies: folderNamed('copies'),
  changes: folderNamed('changes'),
  damaged: folderNamed('damaged'),
  overview: folderNamed('overview'),
  storageBytes: async () => (await navigator.storage.estimate()).quota ?? 0,
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  /** The pool's files are moved, which takes no room. Each begins with the path of what it holds. */
  async setAside(fileName) {
    const time = Date.now();
    for (const handle of await handlesIn(SQLITE_POOL)) {
      const file = await handle.getFile();
      if (!(await file.slice(0, fileName.length + 1).text()).startsWith(`/${fileName}`)) continue;
      await moveInto('damaged', handle, `${time}-${file.name}`);
    }
  },
};
