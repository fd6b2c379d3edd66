import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { useEffect, useState } from 'react';
import { Problem } from '@/books/problem';
import { readSheets, type Sheet, type Subject } from '@/files/sheets/columns';
import { presetNames } from '@/i18n/translate';
import { currentWords } from '@/i18n/useWords';
import { planImport, type Choices, type ImportPlan } from '@/store/sheets/plan';
import { showBadFile } from '@/widgets/backups';
import { useBook } from '@/widgets/book';
import { longJob } from '@/widgets/longJob';
import { useGo } from '@/widgets/navigation';
import { usePickedFile } from '@/widgets/pickedFile';
import { currentDay } from '@/widgets/today';

export type Answered = Pick<Choices, 'order' | 'mark' | 'plainType'>;

/** Reads the picked file. If that fails, it says why and leaves the screen. */
export function useSheets(subject: Subject): Sheet[] | undefined {
  const go = useGo();
  const [sheets, setSheets] = useState<Sheet[]>();
  useEffect(() => {
    const { source } = usePickedFile.getState();
    if (!source) return go.goBack();
    longJob(currentWords().t('backup.checking'), (report) => readSheets(source, subject, report)).then(
      setSheets,
      (error: unknown) => {
        go.goBack();
        const problem = error instanceof Problem ? error : new Problem('sheet.unreadable');
        if (problem.code !== 'stopped') void showBadFile(problem);
      },
    );
  }, [go, subject]);
  return sheets;
}

/** The plan for exactly this sheet and these answers; undefined while it is being worked out. */
export function usePlan(sheet: Sheet, subject: Subject, answers: Answered): ImportPlan | undefined {
  const book = useBook();
  const go = useGo();
  const [planned, setPlanned] = useState<{ sheet: Sheet; answers: Answered; plan: ImportPlan }>();
  useEffect(() => {
    const { t, digits } = currentWords();
    const choices = { ...answers, subject, digits, presetNames, today: currentDay() };
    longJob(t('backup.checking'), (report) => book.read((db) => planImport(db, sheet, choices, report))).then(
      (plan) => setPlanned({ sheet, answers, plan }),
      go.goBack,
    );
  }, [book, go, sheet, subject, answers]);
  return planned?.sheet === sheet && planned.answers === answers ? planned.plan : undefined;
}

const SAMPLED_ROWS = 2000;

/** Tells a file by what it holds, so that the same rows saved again under another name or format are known too. */
export function markOf({ entries, items, accounts }: ImportPlan): string {
  const every = Math.ceil(entries.length / SAMPLED_ROWS);
  const rows = entries
    .filter((_, place) => place % every === 0)
    .map(({ date, amount, note }) => [date, amount, note]);
  const names = entries.length > 0 ? [] : [...items, ...accounts].map(({ name }) => name);
  return `import ${bytesToHex(sha256(utf8ToBytes(JSON.stringify([entries.length, rows, names]))))}`;
}
