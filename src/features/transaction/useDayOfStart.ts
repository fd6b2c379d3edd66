import { useEffect } from 'react';
import { holdsSomething, type Draft } from '@/books/entries/draft';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { currentDay } from '@/hooks/today';

/** Yesterday's draft that is emptied and begun again is today's, unless its date was picked. */
export function useDayOfStart(form: FormStore<Draft>, saved: boolean): void {
  useEffect(
    () =>
      form.state.subscribe(({ values }, before) => {
        if (saved || values.datePicked || (holdsSomething(values) && holdsSomething(before.values))) return;
        const date = currentDay();
        if (values.date !== date) form.set({ date });
      }),
    [form, saved],
  );
}
