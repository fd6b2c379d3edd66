// Stands in for expo-file-system under Jest: the parts of its API that the app uses, over files in memory.
import { createHash } from 'node:crypto';
import { databaseFiles, defaultDatabaseDirectory } from './expoSqlite';

export const disk = new Map<string, Buffer>();
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

/** A test sets how much of the phone's storage is free, and can make a move fail once it has cleared its way. */
export const storage: { free: number; duringMove?: (to: string) => void } = { free: 4e9 };

export const Paths = {
  cache: 'file:///cache',
  document: 'file:///document',
  totalDiskSpace: 8e9,
  get availableDiskSpace() {
    return storage.free;
  },
};

/** Where a file is kept, and its key there. */
function placeOf(uri: string) {
  const [, name] = uri.split(`file://${defaultDatabaseDirectory}/`);
  return name ? ([databaseFiles, name] as const) : ([disk, uri] as const);
}

/** From expo-file-system/legacy. */
export async function getInfoAsync(uri: string, { md5 = false } = {}) {
  if (!disk.has(uri)) return { exists: false };
  return { exists: true, ...(md5 && { md5: createHash('md5').update(disk.get(uri)).digest('hex') }) };
}

/** Android's address for what the user has picked. */
const isPicked = (uri: string) => uri.startsWith('content://');

/** A test sets how many bytes the picked folder has room for. */
export const card = { uri: 'content://card', room: Infinity };

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.split('/').pop();
  }
}

export class File extends Entry {
  get exists() {
    const [place, key] = placeOf(this.uri);
    return place.has(key);
  }
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error('The file exists');
    disk.set(this.uri, Buffer.alloc(0));
  }
  delete() {
    const [place, key] = placeOf(this.uri);
    if (!place.delete(key)) throw new Error('No such file');
  }
  write(bytes: Uint8Array, { append = false } = {}) {
    disk.set(this.uri, Buffer.concat([append ? disk.get(this.uri)! : Buffer.alloc(0), bytes]));
  }

  rename(name: string) {
    disk.set(this.uri.replace(/[^/]*$/, name), disk.get(this.uri)!);
    this.delete();
    this.uri = this.uri.replace(/[^/]*$/, name);
  }
  async copy(to: File | Directory) {
    const target = to instanceof File ? to : new File(to, this.name);
    if (target.exists)
      throw Object.assign(new Error('Destination already exists'), {
        code: 'ERR_DESTINATION_ALREADY_EXISTS',
      });
    const bytes = this.bytes();
    const room = target.uri.startsWith(card.uri) ? card.room : Infinity;
    const [place, key] = placeOf(target.uri);
    place.set(key, bytes.subarray(0, room));
    if (bytes.length > room) throw new Error('No space left on device');
  }
  /** Both systems remove a file that is in the way, and then rename: two steps. */
  async move(to: File | Directory, { overwrite = false } = {}) {
    const target = to instanceof File ? to : new File(to, this.name);
    if (overwrite && target.exists) target.delete();
    storage.duringMove?.(target.uri);
    await this.copy(target);
    this.delete();
    this.uri = target.uri;
  }
  private bytes() {
    // Expo Go lets a project read only its own folders.
    if (this.uri.startsWith('file:///expo-go/')) throw new Error('Missing READ permission');
    if (!this.exists) throw new Error('No such file');
    const [place, key] = placeOf(this.uri);
    return place.get(key)!;
  }
  open() {
    // Nothing holds the descriptor behind such a handle, so the collector closes it at any moment (expo/expo#47176).
    if (isPicked(this.uri)) throw new Error('Bad file descriptor');
    let read = 0;
    return {
      readBytes: (length: number) => new Uint8Array(this.bytes().subarray(read, (read += length))),
      writeBytes: (bytes: Uint8Array) => disk.set(this.uri, Buffer.concat([disk.get(this.uri)!, bytes])),
      close: () => undefined,
    };
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = async () => new Directory(card.uri);
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
  delete() {
    for (const file of this.list()) file.delete();
  }
}
