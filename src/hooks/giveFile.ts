import type { Chunks, Progress } from '@/books/bytes';
import { searchKey } from '@/books/search';
import { currentTranslator } from '@/i18n/useTranslator';
import { prepareFile, USUAL_WAY, type ReadyFile } from '@/platform/files/files';
import { notify } from '@/ui/overlays/overlays';
import { longJob } from './longJob';
import { currentDay } from './today';
import { notifyFailure } from './useAction';

const MIME_TYPES = {
  json: 'application/json',
  csv: 'text/csv',
  journal: 'text/plain',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

interface Wanted {
  /** Any text: the file's name is made of its letters and digits, and the day. */
  title: string;
  type: keyof typeof MIME_TYPES;
  chunks: (report: Progress) => Chunks;
  way?: keyof ReadyFile;
}

/** Writes a file and hands it over. Gives how it left the app, or null if it did not. */
export async function giveFile({
  title,
  type,
  chunks,
  way = USUAL_WAY,
}: Wanted): Promise<keyof ReadyFile | null> {
  const { t } = currentTranslator();
  const name = `${[...(searchKey(title).match(/[a-z0-9]+/g) ?? []), currentDay()].join('-')}.${type}`;
  try {
    const file = await longJob(t('backup.writing'), (report) =>
      prepareFile({ name, mimeType: MIME_TYPES[type], chunks: chunks(report) }),
    );
    const savedAs = await file[way]();
    if (savedAs === null) return null;
    if (savedAs) notify({ text: t('backup.savedAs', { name: savedAs }) });
    return way;
  } catch (error) {
    notifyFailure(error);
    return null;
  }
}
