import { decoderFor } from '../text';
import { BadFile } from './fault';

// Cuts a JSON object into the batches of its top-level lists, and leaves the parsing to JSON.parse. A streaming
// parser written in JavaScript steps through every byte, which takes minutes on a phone that has no JIT.

export const MAX_DEPTH = 16;
/** The longest record, and the most text outside the lists. */
export const MAX_CHARACTERS = 1_000_000;

const STRING = String.raw`"[^"\\]*(?:\\[^][^"\\]*)*"`;
const PLAIN = String.raw`[^"{}[\]]*`;
/** An object with nothing nested, a string, a bracket, or the start of a string that is not all here yet. */
const TOKENS = String.raw`\{${PLAIN}(?:${STRING}${PLAIN})*\}|${STRING}|[{}[\]"]`;

interface Batch {
  list: string;
  records: unknown[];
}
export type Part = Batch | { rest: Record<string, unknown> };

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BadFile('cutShort');
  }
}

/** A top-level list, and whether a batch of it has been given. */
interface OpenList {
  name: string;
  begun: boolean;
}

function batchOf(list: OpenList, text: string): Batch {
  // A later batch starts with its comma, so it is given a first element to follow.
  const records = (parse(list.begun ? `[0 ${text}]` : `[${text}]`) as unknown[]).slice(list.begun ? 1 : 0);
  list.begun = true;
  return { list: list.name, records };
}

/**
 * Most of a file is records with nothing nested, and looking for their ends takes longer than parsing them. So the
 * last end is guessed. The guess was right if the text up to it parses.
 */
function flatBatch(list: OpenList, text: string): { part: Batch; end: number } | null {
  const [opening, closing, other] = /^[\s,]*\[/.test(text) ? ['[', ']', '{'] : ['{', '}', '['];
  const end = text.lastIndexOf(`${closing},`) + 1;
  const guess = text.slice(0, end);
  if (end === 0 || guess.includes(other)) return null;
  try {
    const part = batchOf({ ...list }, guess);
    if (guess.split(opening).length > part.records.length + 1) return null;
    list.begun = true;
    return { part, end };
  } catch {
    return null;
  }
}

class Splitter {
  private readonly tokens = new RegExp(TOKENS, 'g');
  private text = '';
  private scanned = 0;
  private depth = 0;
  private outside = '';
  private key = '""';
  private list: OpenList | null = null;

  *add(more: string): Generator<Part> {
    const text = this.text + more;
    if (this.outside === '' && /^\s*[^\s{]/.test(text)) throw new BadFile('notABackup');
    let [start, whole] = [0, 0];
    const flat = this.list && flatBatch(this.list, text);
    if (flat) {
      yield flat.part;
      [start, this.scanned, this.depth] = [flat.end, flat.end, 2];
    }
    this.tokens.lastIndex = this.scanned;
    for (let match = this.tokens.exec(text); match && match[0] !== '"'; match = this.tokens.exec(text)) {
      const [token] = match;
      const end = (this.scanned = this.tokens.lastIndex);
      if (token === '{' || token === '[') this.depth += 1;
      else if (token === '}' || token === ']') this.depth -= 1;
      if (this.depth > MAX_DEPTH) throw new BadFile('tooDeep');

      if (this.list && this.depth === 1) {
        yield batchOf(this.list, text.slice(start, match.index));
        [this.list, start] = [null, match.index];
      } else if (this.list) {
        if (this.depth === 2) whole = end;
      } else if (this.depth === 2 && token === '[') {
        this.outside += text.slice(start, end);
        [this.list, start] = [{ name: String(parse(this.key)), begun: false }, end];
      } else if (this.depth === 1 && token.startsWith('"')) this.key = token;
    }
    if (this.list && whole > start) {
      yield batchOf(this.list, text.slice(start, whole));
      start = whole;
    }
    this.text = text.slice(start);
    this.scanned -= start;
    if (this.text.length + this.outside.length > MAX_CHARACTERS) throw new BadFile('tooBig');
  }

  end(): Part {
    if (this.outside + this.text.trim() === '') throw new BadFile('notABackup');
    return { rest: parse(this.outside + this.text) as Record<string, unknown> };
  }
}

/** Gives each list's records in batches, then all that is outside the lists, with the lists empty. */
export async function* splitJson(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Part> {
  const splitter = new Splitter();
  let decoder: ReturnType<typeof decoderFor> | undefined;
  for await (const chunk of chunks) {
    decoder ??= decoderFor(chunk);
    let text: string;
    try {
      text = decoder.decode(chunk, { stream: true });
    } catch {
      throw new BadFile('notABackup');
    }
    yield* splitter.add(text);
  }
  yield splitter.end();
}
