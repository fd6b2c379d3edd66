import { useState } from 'react';
import isEqual from 'react-fast-compare';
import { createStore, type StoreApi } from 'zustand';
import type { ValidationError } from '@/books/errors';
import { currentTranslator } from '@/i18n/useTranslator';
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
  /** The names of the fields that each part has on show. */
  parts: Set<Set<string>>;
}

function formStore<Values>(first: Values, fieldFor: Record<string, string>, act: Act): FormStore<Values> {
  let initial = first;
  const state = createStore<FormState<Values>>(() => ({ values: first, fault: null }));
  const now = (): Values => state.getState().values;
  const parts = new Set<Set<string>>();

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
    isDirty: () => !isEqual(now(), initial),
    set: (some) => state.setState({ values: { ...now(), ...some }, fault: null }),
    reset(values) {
      initial = values;
      state.setState({ values, fault: null });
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
  return useState(() =>
    formStore(initial, fieldFor, (command, options) => once(() => act(command, options))),
  )[0];
}
