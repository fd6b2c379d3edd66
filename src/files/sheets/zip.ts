import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { decoderFor } from '../text';
import { badSheet } from './table';

/** A compressed piece can grow a thousand times over. */
const PIECE = 4096;

/** The files inside a workbook, which are unpacked a piece at a time and never past the size that the archive gives. */
export class Archive {
  readonly sizes = new Map<string, number>();

  constructor(private readonly bytes: Uint8Array) {
    unzipSync(bytes, { filter: ({ name, originalSize }) => !this.sizes.set(name, originalSize) });
  }

  names(pattern: RegExp): string[] {
    return [...this.sizes.keys()].filter((name) => pattern.test(name));
  }

  sizeOf(names: readonly string[]): number {
    return names.reduce((total, name) => total + (this.sizes.get(name) ?? 0), 0);
  }

  /** The text of these files, one after another. */
  *pieces(names: readonly string[]): Generator<{ name: string; text: string; last: boolean }> {
    const waiting = new Set(names);
    const ready: { name: string; text: string; last: boolean }[] = [];
    let open = waiting.size;
    const unzip = new Unzip((file) => {
      const { name } = file;
      if (!waiting.delete(name)) return;
      let left = this.sizeOf([name]);
      let decoder: ReturnType<typeof decoderFor> | undefined;
      file.ondata = (error, data, last) => {
        if (error || (left -= data.length) < 0 || (last && left > 0)) throw badSheet('unreadable');
        if (data.length > 0) decoder ??= decoderFor(data);
        ready.push({ name, text: decoder?.decode(data, { stream: !last }) ?? '', last });
        if (last) open -= 1;
      };
      file.start();
    });
    unzip.register(UnzipInflate);
    for (let start = 0; start < this.bytes.length && open > 0; start += PIECE) {
      unzip.push(this.bytes.subarray(start, start + PIECE), start + PIECE >= this.bytes.length);
      yield* ready.splice(0);
    }
    if (open > 0) throw badSheet('unreadable');
  }

  /** The whole text of these files, by name. */
  texts(names: readonly string[]): Record<string, string> {
    const texts: Record<string, string> = {};
    for (const { name, text } of this.pieces(names)) texts[name] = (texts[name] ?? '') + text;
    return texts;
  }
}
