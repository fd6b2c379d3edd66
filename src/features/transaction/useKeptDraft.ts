import { useEffect } from 'react';
import { AppState } from 'react-native';
import { holdsSomething, type Draft } from '@/books/entries/draft';
import { useBook } from '@/hooks/book';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useGo } from '@/hooks/navigation';
import { dropDraft, keepDraft } from '@/store/drafts';

/** A run of taps or keys is written once, at its end. */
const PAUSE_MS = 400;

function keepInStep(
  bookName: string,
  form: FormStore<Draft>,
  resumed: boolean,
): { stop(): void; drop(): void } {
  const current = (): Draft => form.state.getState().values;
  let keptId = resumed ? current().id : null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function drop(): void {
    if (keptId !== null) void dropDraft(bookName, keptId);
    keptId = null;
  }
  function write(): void {
    const draft = current();
    clearTimeout(timer);
    if (draft.id !== keptId || !holdsSomething(draft)) drop();
    if (!holdsSomething(draft)) return;
    keptId = draft.id;
    void keepDraft(bookName, draft);
  }
  function writeSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(write, PAUSE_MS);
  }

  writeSoon();
  const unsubscribe = form.state.subscribe(writeSoon);
  // Timers stop once another app is in front, and Android may then end this one at any moment.
  const subscription = AppState.addEventListener('change', (state) => state !== 'active' && write());
  return {
    drop,
    stop() {
      clearTimeout(timer);
      unsubscribe();
      subscription.remove();
    },
  };
}

/** Keeps a new entry while it is being typed, until it is saved or the owner leaves it. */
export function useKeptDraft(
  form: FormStore<Draft>,
  { saved, resumed }: { saved: boolean; resumed: boolean },
): void {
  const { name } = useBook();
  const go = useGo();
  useEffect(() => {
    if (saved) return undefined;
    const { stop, drop } = keepInStep(name, form, resumed);
    // A form also goes when the whole app does, as after a fault. Its draft then stays.
    let leftAs: Draft | undefined;
    const forget = go.addListener('beforeRemove', () => void (leftAs = form.state.getState().values));
    return () => {
      forget();
      stop();
      if (leftAs === form.state.getState().values) drop();
    };
  }, [name, form, go, saved, resumed]);
}
