import type { z } from 'zod';
import type { Source } from '@/books/bytes';
import { ValidationError } from '@/books/errors';
import { isObject, toDecimals, toThousandths } from '../backup/decimals';
import { BadFile } from '../backup/fault';
import { textOf } from '../text';
import { TYPE_PREFIX, typeNamedIn, type FileType } from './fileType';

export interface TypedFile<Content> {
  write(content: Content): string;
  /** Throws a ValidationError that says what is wrong. */
  read(source: Source): Promise<Content>;
}

interface Format<Schema> {
  type: FileType;
  version: number;
  schema: Schema;
  maxBytes: number;
}

function impossibleValue(where: string): ValidationError {
  return new ValidationError('impossibleInFile', undefined, { where });
}

async function wholeText({ chunks, size }: Source): Promise<string> {
  const bytes = new Uint8Array(size);
  let filled = 0;
  for await (const chunk of chunks()) {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  return textOf(bytes);
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BadFile('cutShort');
  }
}

/** One JSON object that names its type and version, with amounts as plain decimals. It holds only what its schema has. */
export function typedFile<Schema extends z.ZodType>({
  type,
  version,
  schema,
  maxBytes,
}: Format<Schema>): TypedFile<z.output<Schema>> {
  const [decimals, thousandths] = [toDecimals(schema), toThousandths(schema)];
  const foreign = (): ValidationError =>
    type === 'summary' ? new ValidationError('notASummary') : new BadFile('tooBig');
  return {
    write: (content) =>
      `${JSON.stringify({ type: TYPE_PREFIX + type, version, ...(decimals(schema.parse(content)) as object) })}\n`,
    async read(source) {
      if (source.size > maxBytes) throw foreign();
      const text = await wholeText(source);
      if (typeNamedIn(text) !== type) throw foreign();
      const file = parsed(text);
      if (!isObject(file)) throw new BadFile('cutShort');
      if (typeof file.version === 'number' && file.version > version) throw new ValidationError('newerFile');
      if (file.version !== version) throw impossibleValue('version');
      const { data, error } = schema.safeParse(thousandths(file));
      if (error) throw impossibleValue(error.issues[0]?.path.join('.') ?? '');
      return data;
    },
  };
}
