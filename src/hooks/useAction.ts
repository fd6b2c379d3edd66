import Trash from '@icons/trash';
import { useState, type ReactNode } from 'react';
import { Question, ValidationError } from '@/books/errors';
import { currentTranslator } from '@/i18n/useTranslator';
import { yieldToUi } from '@/platform/yieldToUi';
import type { Book } from '@/store/database/book';
import type { ActionOptions, Command, Done } from '@/store/database/perform';
import type { AccountWithBalance } from '@/store/queries/lookups';
import { confirm, notify, useOverlays } from '@/ui/overlays/overlays';
import { PICTURES } from '@/ui/pictures/pictures';
import { useBook } from './book';
import { answerTo } from './questions';
import { canSpeak, readAloud } from './speech';
import { currentDay } from './today';

export interface ActOptions<Result> extends Pick<ActionOptions, 'keep' | 'answers' | 'onProgress'> {
  /** What happened, shown with Undo. Leave it out where the screen itself shows the change. */
  done?: string | ((result: Result) => string);
  /** The same for a voice, where that differs. */
  spoken?: (result: Result) => string;
  /** Undoing this action deletes something again, which is then kept like any deletion. */
  undoKeeps?: 'deleted';
  /** Called with the notice, so that a form which closes does not first draw that itself. */
  onDone?: () => void;
  /** Shows a refusal beside its field, and says whether it could. */
  onInvalid?: (problem: ValidationError) => boolean;
}

/** Gives null if nothing was saved, after the user has been told why or has backed out. */
export type Act = <Result>(
  command: Command<Result>,
  options?: ActOptions<Result>,
) => Promise<Done<Result> | null>;

function overdrawnWarning([wallet]: readonly AccountWithBalance[]): string | undefined {
  const { t, money, nameOf } = currentTranslator();
  return wallet && t('money.nowBelowZero', { name: nameOf(wallet), amount: money(wallet.balance) });
}

/** A long command, such as undoing an import, tells of no progress until its records are written. */
const SLOW_MS = 1500;

async function act<Result>(
  book: Book,
  command: Command<Result>,
  options: ActOptions<Result>,
): Promise<Done<Result> | null> {
  const { done, spoken, onDone, onInvalid, undoKeeps, ...rest } = options;
  let slow: ReturnType<typeof setTimeout> | undefined;
  function onProgress(progress: number): void {
    clearTimeout(slow);
    notify({ text: currentTranslator().t('common.working'), progress });
  }
  try {
    const { perform } = await import('@/store/database/perform');
    if (!rest.onProgress) slow = setTimeout(() => onProgress(0), SLOW_MS);
    const outcome = await perform(book, command, { onProgress, ...rest, today: currentDay() }).finally(() =>
      clearTimeout(slow),
    );
    const { result, actionId } = outcome;
    const text = typeof done === 'function' ? done(result) : done;
    const action =
      actionId === null
        ? undefined
        : {
            label: currentTranslator().t('common.undo'),
            icon: PICTURES.undo,
            testID: 'undo',
            onPress: () => takeBack(book, actionId, text ?? '', undoKeeps),
          };
    const listen =
      text !== undefined && canSpeak() ? (): void => void readAloud(spoken?.(result) ?? text) : undefined;
    // Any earlier notice goes too: its Undo is no longer the last action's.
    if (text !== undefined || actionId !== null || useOverlays.getState().notice?.progress !== undefined)
      notify(
        text === undefined
          ? null
          : { text, action, listen, local: true, warning: overdrawnWarning(outcome.overdrawn) },
      );
    onDone?.();
    return outcome;
  } catch (error) {
    const shown = useOverlays.getState().notice;
    if (shown?.failed || shown?.progress !== undefined) notify(null);
    if (error instanceof Question) {
      const answers = await answerTo(error.topic, options.keep === 'deleted');
      return answers && act(book, command, { ...options, answers: { ...options.answers, ...answers } });
    }
    if (!(error instanceof ValidationError && onInvalid?.(error))) notifyFailure(error);
    return null;
  }
}

/** A ValidationError has its own message. Any other error is a write that failed. */
export function notifyFailure(error: unknown): void {
  const translator = currentTranslator();
  notify({
    failed: true,
    text:
      error instanceof ValidationError ? translator.problem(error) : translator.t('problems.couldNotSave'),
  });
}

async function takeBack(book: Book, actionId: number, what: string, keep?: 'deleted'): Promise<void> {
  notify(null);
  const { undo } = await import('@/store/commands/undo');
  const undone = await act(book, (writer) => undo(writer, actionId), {
    keep,
    answers: { allowShortfall: true },
  });
  // An undone change of language takes a turn to reach the words.
  await yieldToUi();
  if (undone) notify({ text: currentTranslator().t('common.undoneWhat', { what }), local: true });
}

/** Runs a command as one user action: asks what it needs to, says how it went and offers Undo. */
export function useAction(): Act {
  const book = useBook();
  return (command, options = {}) => act(book, command, options);
}

function oneAtATime(): <Result>(work: () => Promise<Result>) => Promise<Result | null> {
  let busy = false;
  return async (work) => {
    if (busy) return null;
    busy = true;
    try {
      return await work();
    } finally {
      busy = false;
    }
  };
}

/** Ignores a second tap while the first is still being dealt with. */
export function useOneAtATime(): ReturnType<typeof oneAtATime> {
  return useState(oneAtATime)[0];
}

/** Asks, then deletes in a way that Undo and Recently deleted can take back. */
export function useDelete(): (question: string, command: Command, content?: ReactNode) => Promise<boolean> {
  const run = useAction();
  return async (title, command, content) => {
    const { t } = currentTranslator();
    const agreed = await confirm({
      title,
      content,
      message: t('common.keptAWhile'),
      label: t('common.delete'),
      danger: true,
      icon: Trash,
      look: { shape: Trash, tint: 'out' },
    });
    return agreed && (await run(command, { keep: 'deleted', done: t('common.deleted') })) !== null;
  };
}
