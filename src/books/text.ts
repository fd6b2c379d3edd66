const SUSPECT = /[\0\ud800-\udfff\ufffd]/;
const EMOJI_OR_HALF = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/**
 * Text that comes back from the database as it went in. SQLite ends a text at a NUL, and makes up to three
 * replacement characters of half an emoji, which could take the text past its limit.
 */
export function storable(text: string): string {
  if (!SUSPECT.test(text)) return text;
  return text
    .replace(EMOJI_OR_HALF, (found) => (found.length === 2 ? found : '\ufffd'))
    .replaceAll('\0', '')
    .replace(/\ufffd+/g, '\ufffd');
}

/** The start of a text, with no emoji cut in two. */
export function clipped(text: string, length: number): string {
  return text.slice(0, length).replace(/[\ud800-\udbff]$/, '');
}
