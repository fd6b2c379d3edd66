import { TextDecoder as PortableDecoder } from '@kayahr/text-encoding/no-encodings';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';

/** A phone's own TextDecoder reads UTF-8 only. */
export function decoderFor(encoding: string, fatal: boolean): Pick<TextDecoder, 'decode'> {
  return /^utf-8$/i.test(encoding)
    ? new TextDecoder(encoding, { fatal })
    : new PortableDecoder(encoding, { fatal });
}
