import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { Bound } from '@/ui/fields/Field';
import { valueAt, withValueAt, type Path, type ValueAt } from './fieldPath';
import { useFormStore, type FormActions, type FormStore } from './useFormStore';

export interface RecordForm<Values> extends FormActions<Values> {
  values: Values;
  /** The props of a field. Its test id is its name, as `sale-price` for `salePrice`. */
  field<Name extends Path<Values>>(name: Name): Bound<ValueAt<Values, Name>>;
}

/** Follows the named values of a form, or all of them. The others are left out, so none can be used stale. */
export function useFields<Values, Name extends keyof Values = keyof Values>(
  form: FormStore<Values>,
  names?: readonly Name[],
): Pick<RecordForm<Pick<Values, Name>>, 'values' | 'field'> & {
  /** For a field that follows its value by itself. */
  errorOf(name: Path<Values>): string | undefined;
} {
  'use no memo'; // Each render calls `field` afresh, which is how the form learns what is on show.
  const values = useStore(
    form.state,
    useShallow((state) =>
      names ? Object.fromEntries(names.map((name) => [name, state.values[name]])) : state.values,
    ),
  ) as Pick<Values, Name>;
  const fault = useStore(form.state, (state) => state.fault);
  const [shown] = useState(() => new Set<string>());
  useLayoutEffect(() => {
    form.parts.add(shown);
    return () => void form.parts.delete(shown);
  }, [form, shown]);

  shown.clear();
  function errorOf(name: string): string | undefined {
    shown.add(name);
    return fault?.name === name ? fault.message : undefined;
  }
  return {
    values,
    errorOf,
    field(name) {
      return {
        value: valueAt(values, name) as never,
        onChange: (value) => form.set(withValueAt(form.now(), name, value)),
        error: errorOf(name),
        testID: name.replace(/\.|(?=[A-Z])/g, '-').toLowerCase(),
      };
    },
  };
}

/** A form that is small enough to be drawn whole on every change. */
export function useRecordForm<Values>(
  initial: Values,
  fieldFor?: Record<string, Path<NoInfer<Values>>>,
): RecordForm<Values> {
  const form = useFormStore(initial, fieldFor);
  return { ...form, ...useFields(form) } as RecordForm<Values>;
}
