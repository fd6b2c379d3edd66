// Stands in for expo-file-system under Jest: the parts of its API that the app uses, over files in memory.
export const disk = new Map<string, Buffer>();
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const Paths = { cache: 'file:///cache', document: 'file:///document', totalDiskSpace: 8e9 };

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
  }
  open() {
    let read = 0;
    return {
      readBytes: (length: number) => new Uint8Array(disk.get(this.uri)!.subarray(read, (read += length))),
      writeBytes: (bytes: Uint8Array) => disk.set(this.uri, Buffer.concat([disk.get(this.uri)!, bytes])),
      close: () => undefined,
    };
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = async () => new Directory('content://card');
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
  createFile(name: string) {
    const file = new File(this, name);
    file.create();
    return file;
  }
}
