import { useState } from 'react';
import isEqual from 'react-fast-compare';
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { Problem } from '@/books/problem';
import { currentWords } from '@/i18n/useWords';
import type { Command, Done } from '@/store/write/perform';
import type { Bound } from '@/ui/Field';
import { useAction, useOneAtATime, type ActOptions } from './useAction';

export interface RecordForm<Values extends FieldValues> {
  values: Values;
  dirty: boolean;
  /** The props of a field. Its test id is its name, as `sale-price` for `salePrice`. */
  field<Name extends Path<Values>>(name: Name): Bound<PathValue<Values, Name>>;
  set(values: Partial<Values>): void;
  reset(values: Values): void;
  /** Runs the command as one action. If it fails, the form stays filled. */
  save<Result>(command: Command<Result>, options?: ActOptions<Result>): Promise<Done<Result> | null>;
}

/**
 * A form has no rules of its own: the command checks the values, and its Problem names the field.
 * `fieldFor` maps a record's field to the form's, where they differ.
 */
export function useRecordForm<Values extends FieldValues>(
  initial: Values,
  fieldFor: Record<string, Path<Values>> = {},
): RecordForm<Values> {
  const form = useForm<Values>({ defaultValues: initial as DefaultValues<Values> });
  const values = useWatch({ control: form.control }) as Values;
  const { errors, defaultValues } = form.formState;
  const [shown] = useState(() => new Set<string>());
  const act = useAction();
  const once = useOneAtATime();

  // Fields depend on one another, so any change may have mended a fault.
  function clearErrors(): void {
    if (Object.keys(errors).length > 0) form.clearErrors();
  }

  /** Shows a refusal beside its field, and says whether that field is in the form. */
  function refuse(problem: Problem): boolean {
    // A record may hold the form's values inside one of its fields, as `recipe.makes`.
    const field = problem.field ?? '';
    const name = [fieldFor[field], field, field.replace(/^\w+\./, '')].find(
      (each) => each !== undefined && shown.has(each),
    );
    if (name) form.setError(name as Path<Values>, { message: currentWords().problem(problem) });
    return name !== undefined;
  }

  shown.clear();
  return {
    values,
    // The library's own `isDirty` goes through every nested field on each key.
    dirty: !isEqual(values, defaultValues),
    field(name) {
      shown.add(name);
      return {
        value: get(values, name) as never,
        onChange(value) {
          form.setValue(name, value);
          clearErrors();
        },
        error: (get(errors, name) as FieldError | undefined)?.message,
        testID: name.replace(/\.|(?=[A-Z])/g, '-').toLowerCase(),
      };
    },
    set(some) {
      form.setValues(some);
      clearErrors();
    },
    reset: (next) => form.reset(next),
    save: (command, options) =>
      once(() => {
        clearErrors();
        return act(command, { onProblem: refuse, ...options });
      }),
  };
}
