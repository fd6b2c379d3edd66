import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { Progress } from '@/books/bytes';
import { ValidationError } from '@/books/errors';
import { readSheets, type Sheet, type Subject } from '@/files/sheets/columns';
import { showBadFile } from '@/hooks/backups';
import { useBook } from '@/hooks/book';
import { longJob } from '@/hooks/longJob';
import { useGo } from '@/hooks/navigation';
import { usePickedFile } from '@/hooks/pickedFile';
import { currentDay } from '@/hooks/today';
import { presetNames } from '@/i18n/translate';
import { currentTranslator } from '@/i18n/useTranslator';
import { planImport, type Choices, type ImportPlan } from '@/store/sheets/plan';

export type Answered = Pick<Choices, 'order' | 'mark' | 'plainType'>;

/** A job's result for this screen and key; undefined until it is there. A job that fails or is stopped leaves the screen. */
function useChecked<Result>(key: unknown[], work: (report: Progress) => Promise<Result>): Result | undefined {
  const go = useGo();
  const queryFn = (): Promise<Result> =>
    longJob(currentTranslator().t('backup.checking'), work).catch((error: unknown) => {
      go.goBack();
      const problem = error instanceof ValidationError ? error : new ValidationError('sheet.unreadable');
      if (problem.code !== 'stopped') void showBadFile(problem);
      throw error;
    });
  // A file is large, and is neither read again after an action, compared with the last result, nor kept.
  const once = { staleTime: 'static', structuralSharing: false, gcTime: 0 } as const;
  return useQuery({ queryKey: [useId(), ...key], queryFn, ...once }, useBook().cache).data;
}

/** Reads the picked file. */
export function useSheets(subject: Subject): Sheet[] | undefined {
  return useChecked([subject], async (report) => {
    const { source } = usePickedFile.getState();
    if (!source) throw new ValidationError('stopped');
    return readSheets(source, subject, report);
  });
}

/** The plan for exactly this sheet and these answers. */
export function usePlan(sheet: Sheet, subject: Subject, answers: Answered): ImportPlan | undefined {
  const book = useBook();
  return useChecked([sheet.name, sheet.columns, subject, answers], (report) => {
    const choices = {
      ...answers,
      subject,
      digits: currentTranslator().digits,
      presetNames,
      today: currentDay(),
    };
    return book.read((db) => planImport(db, sheet, choices, report));
  });
}

const SAMPLED_ROWS = 2000;

/** Tells a file by what it holds, so that the same rows saved again under another name or format are known too. */
export function fingerprintOf({ entries, items, accounts }: ImportPlan): string {
  const every = Math.ceil(entries.length / SAMPLED_ROWS);
  const rows = entries
    .filter((_, place) => place % every === 0)
    .map(({ date, amount, note }) => [date, amount, note]);
  const names = entries.length > 0 ? [] : [...items, ...accounts].map(({ name }) => name);
  return `import ${bytesToHex(sha256(utf8ToBytes(JSON.stringify([entries.length, rows, names]))))}`;
}
