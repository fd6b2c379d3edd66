// Stands in for expo-file-system under Jest: the parts of its API that the app uses, over files in memory.
export const disk = new Map<string, Buffer>();
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const Paths = { cache: 'file:///cache', document: 'file:///document', totalDiskSpace: 8e9 };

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
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error('The file exists');
    disk.set(this.uri, Buffer.alloc(0));
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error('No such file');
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
    disk.set(target.uri, bytes.subarray(0, room));
    if (bytes.length > room) throw new Error('No space left on device');
  }
  async move(to: Directory) {
    await this.copy(to);
    this.delete();
  }
  private bytes() {
    // Expo Go lets a project read only its own folders.
    if (this.uri.startsWith('file:///expo-go/')) throw new Error('Missing READ permission');
    if (!this.exists) throw new Error('No such file');
    return disk.get(this.uri)!;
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
