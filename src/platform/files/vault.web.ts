import { sourceOfBlob } from './blob';
import { directoryNamed, handlesIn, SQLITE_POOL } from './opfs';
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

function folder(path: string): Folder {
  const handle = async (name: string, create = false): Promise<FileSystemFileHandle> =>
    (await directoryNamed(path)).getFileHandle(name, { create });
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
    async clear() {
      await directoryNamed(path);
      await (await navigator.storage.getDirectory()).removeEntry(path, { recursive: true });
    },
  };
}

export const vault: typeof phone = {
  copies: folder('copies'),
  changes: folder('changes'),
  damaged: folder('damaged'),
  overview: folder('overview'),
  storageBytes: async () => (await navigator.storage.estimate()).quota ?? 0,
  /** The pool's files are moved, which takes no room. Each begins with the path of what it holds. */
  async setAside(fileName) {
    const [time, damaged] = [Date.now(), await directoryNamed('damaged')];
    for (const handle of await handlesIn(SQLITE_POOL)) {
      const file = await handle.getFile();
      if (!(await file.slice(0, fileName.length + 1).text()).startsWith(`/${fileName}`)) continue;
      await (handle as unknown as { move(to: FileSystemDirectoryHandle, name: string): Promise<void> }).move(
        damaged,
        `${time}-${file.name}`,
      );
    }
  },
};
