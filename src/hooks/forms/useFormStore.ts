import { useEffect, useState } from 'react';
import isEqual from 'react-fast-compare';
import { createStore, type StoreApi } from 'zustand';
import type { Day } from '@/books/calendar/day';
import type { ValidationError } from '@/books/errors';
import { currentTranslator } from '@/i18n/useTranslator';
import { getEntry } from '@/store/queries/entries';
import { useBook } from '../book';
import { currentDay, useToday } from '../today';
import { useAction, useOneAtATime, type Act } from '../useAction';

interface FormState<Values> {
  values: Values;
  /** Why the last save was refused. Fields depend on one another, so any change takes it away. */
  fault: { name: string; message: string } | null;
}

export interface FormActions<Values> {
  isDirty(): boolean;
  set(values: Partial<Values>): void;
  reset(values: Values): void;
  /** Runs the command as one action. If it fails, the form stays filled. */
  save: Act;
}

export interface FormStore<Values> extends FormActions<Values> {
  state: StoreApi<FormState<Values>>;
  /** The values at this moment, for a handler. */
  now(): Values;
  noteDate(): Promise<void>;
  /** The names of the fields that each part has on show. */
  parts: Set<Set<string>>;
}

function formStore<Values>(
  first: Values,
  fieldFor: Record<string, string>,
  act: Act,
  isSaved: (id: string) => Promise<boolean>,
): FormStore<Values> {
  let initial = first;
  const state = createStore<FormState<Values>>(() => ({ values: first, fault: null }));
  const parts = new Set<Set<string>>();
  const isDirty = (): boolean => !isEqual(state.getState().values, initial);

  /** The date of a new entry that opened on "Today". */
  let openedOn: Day | null = null;
  async function noteDate(): Promise<void> {
    const values = initial;
    const { id, date } = values as { id?: string; date?: Day };
    openedOn = null;
    if (id !== undefined && date === currentDay() && !(await isSaved(id)) && initial === values)
      openedOn = date;
  }

  /** A new entry in which nothing is typed yet moves on at midnight. One that was begun keeps its day. */
  function now(): Values {
    const date = openedOn && currentDay();
    if (date !== openedOn && !isDirty()) {
      [initial, openedOn] = [{ ...initial, date }, date];
      state.setState({ values: initial });
    }
    return state.getState().values;
  }

  /** Shows a refusal beside its field, and says whether that field is on show. */
  function refuse(problem: ValidationError): boolean {
    // A record may hold the form's values inside one of its fields, as `recipe.makes`.
    const field = problem.field ?? '';
    const name = [fieldFor[field], field, field.replace(/^\w+\./, '')].find(
      (each) => each !== undefined && [...parts].some((shown) => shown.has(each)),
    );
    if (name) state.setState({ fault: { name, message: currentTranslator().problem(problem) } });
    return name !== undefined;
  }

  return {
    state,
    now,
    parts,
    noteDate,
    isDirty,
    set: (some) => state.setState({ values: { ...now(), ...some }, fault: null }),
    reset(values) {
      initial = values;
      state.setState({ values, fault: null });
      void noteDate();
    },
    save(command, options) {
      state.setState({ fault: null });
      return act(command, { onInvalid: refuse, ...options });
    },
  };
}

/**
 * Holds a form's values and draws nothing when they change: its parts follow them through `useFields`.
 * A form has no rules of its own. The command checks the values, and its ValidationError names the field.
 * `fieldFor` maps a record's field to the form's, where they differ.
 */
export function useFormStore<Values>(
  initial: Values,
  fieldFor: Record<string, string> = {},
): FormStore<Values> {
  const act = useAction();
  const once = useOneAtATime();
  const book = useBook();
  const today = useToday();
  const [form] = useState(() =>
    formStore(
      initial,
      fieldFor,
      (command, options) => once(() => act(command, options)),
      (id) => book.read((db) => getEntry(db, id)).then(Boolean, () => true),
    ),
  );
  useEffect(() => void form.noteDate(), [form]);
  useEffect(() => void form.now(), [form, today]);
  return form;
}
