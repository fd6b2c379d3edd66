import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { Progress } from '@/books/bytes';
import { ValidationError } from '@/books/errors';
import type { Subject } from '@/files/sheets/columns';
import { readSheetFile, type SheetFile } from '@/files/sheets/readFile';
import { showBadFile } from '@/hooks/backups';
import { useBook } from '@/hooks/book';
import { longJob } from '@/hooks/longJob';
import { useGo } from '@/hooks/navigation';
import { usePickedFile } from '@/hooks/pickedFile';
import { currentDay } from '@/hooks/today';
import { presetNames } from '@/i18n/translate';
import { currentTranslator } from '@/i18n/useTranslator';
import type { Answers } from '@/store/sheets/choices';
import { pausing } from '@/platform/pausing';
import { planImport, type ImportPlan } from '@/store/sheets/plan';

/** What each part of the preview is given. */
export interface PlanProps {
  plan: ImportPlan;
  answer: (change: (answers: Answers) => Answers) => void;
}

interface Checked<Result> {
  /** While the next is being worked out, this is the last one. */
  result: Result | undefined;
  stale: boolean;
}

/** A job's result for this screen and key. A job that fails or is stopped leaves the screen, and leaving it stops the job. */
function useChecked<Result>(key: unknown[], work: (report: Progress) => Promise<Result>): Checked<Result> {
  const go = useGo();
  function queryFn({ signal }: { signal: AbortSignal }): Promise<Result> {
    const watched = (report: Progress): Promise<Result> =>
      work((done) => {
        if (signal.aborted) throw new ValidationError('stopped');
        report(done);
      });
    return longJob(currentTranslator().t('backup.checking'), watched).catch((error: unknown) => {
      if (signal.aborted) throw error;
      go.goBack();
      const problem = error instanceof ValidationError ? error : new ValidationError('sheet.unreadable');
      if (problem.code !== 'stopped') void showBadFile(problem);
      throw error;
    });
  }
  // A file is large, and is neither read again after an action, compared with the last result, nor kept.
  const once = {
    staleTime: 'static',
    structuralSharing: false,
    gcTime: 0,
    placeholderData: keepPreviousData,
  } as const;
  const { data, isPlaceholderData } = useQuery(
    { queryKey: [useId(), ...key], queryFn, ...once },
    useBook().cache,
  );
  return { result: data, stale: isPlaceholderData };
}

/** Reads the picked file. */
export function useSheetFile(subject: Subject): SheetFile | undefined {
  return useChecked([subject], async (report) => {
    const { source } = usePickedFile.getState();
    if (!source) throw new ValidationError('stopped');
    // Some files are read in one call that holds the screen, which must first show that it is working.
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    return readSheetFile(source, subject, pausing(report));
  }).result;
}

export function usePlan(file: SheetFile, subject: Subject, answers: Answers): Checked<ImportPlan> {
  const book = useBook();
  return useChecked([subject, answers], (report) => {
    const setting = { subject, digits: currentTranslator().digits, presetNames, today: currentDay() };
    return book.read((db) => planImport(db, file, setting, answers, pausing(report)));
  });
}
