import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { ensureString } from 'ensure-string';

// A phone's own TextDecoder reads UTF-8 only, and the libraries use the global one. A browser keeps its own.
globalThis.TextDecoder = TextDecoder;

/** A whole file in UTF-8, UTF-16 or Windows-1252. */
export function textOf(bytes: Uint8Array): string {
  return ensureString(bytes);
}

/** For JSON and XML, which come a part at a time: they are UTF-8 unless a byte-order mark says otherwise. */
export function decoderFor(start: Uint8Array): Pick<globalThis.TextDecoder, 'decode'> {
  return new TextDecoder(getBOMEncoding(start) ?? 'utf-8', { fatal: true });
}
