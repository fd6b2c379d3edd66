import { useState } from 'react';
import { ONE } from '@/books/numbers/money';
import { readNumber } from '@/books/numbers/readNumber';
import type { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';

/** An `amount`, a `price` and a `quantity` are thousandths. A `whole` number, such as months, is itself. */
export type NumberKind = 'amount' | 'price' | 'quantity' | 'whole';

function read(text: string, kind: NumberKind, translator: Translator): number | null {
  if (text.trim() === '') return null;
  const value = readNumber(text, translator.numberStyle(kind === 'amount' ? 'amount' : 'measure'));
  return kind === 'whole' ? value / ONE : value;
}

function write(value: number | null, kind: NumberKind, translator: Translator): string {
  if (value === null || Number.isNaN(value)) return '';
  return kind === 'whole'
    ? String(value)
    : translator.editable(value, kind === 'quantity' ? 'measure' : 'amount');
}

/**
 * The text of a field that holds a number: null when empty, NaN when it cannot be read. What the user typed
 * stays as typed for as long as it means the value.
 */
export function useNumberText(
  value: number | null,
  onChange: (value: number | null) => void,
  kind: NumberKind,
): [text: string, type: (text: string) => void, typed: boolean] {
  const translator = useTranslator();
  const [typed, setTyped] = useState<{ text: string; value: number | null } | null>(null);
  function type(text: string): void {
    const next = read(text, kind, translator);
    setTyped({ text, value: next });
    onChange(next);
  }
  const current = typed !== null && Object.is(typed.value, value);
  return [current ? typed.text : write(value, kind, translator), type, current];
}
