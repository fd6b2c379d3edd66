import type { ReactElement } from 'react';
import { useTranslator } from '@/i18n/useTranslator';
import type { Bound } from './Field';
import { TextField, type TextFieldProps } from './TextField';
import { useNumberText, type NumberKind } from './useNumberText';

interface Props extends Bound<number | null>, TextFieldProps {
  kind: NumberKind;
  unit?: string;
}

/** Shows under the field how a long or marked number was read, before the user saves it. */
export function NumberField({ kind, unit, value, onChange, hint, ...rest }: Props): ReactElement {
  const { t, money, quantity } = useTranslator();
  const [text, type, typed] = useNumberText(value, onChange, kind);
  const worthShowing =
    value !== null && kind !== 'whole' && (typed ? !/^\d{1,3}$/.test(text) : /^\d{5}/.test(text));
  const asRead = (read: number): string =>
    Number.isNaN(read)
      ? t('problems.notANumber')
      : `= ${kind === 'quantity' ? quantity(read, unit) : money(read)}`;
  return (
    <TextField
      inputMode={kind === 'whole' ? 'numeric' : 'decimal'}
      selectTextOnFocus
      maxLength={24}
      {...rest}
      value={text}
      onChange={type}
      hint={worthShowing ? asRead(value) : hint}
    />
  );
}
