import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { withTotal } from '@/books/entries/basket';
import { draftTotal, shownTotal, type Draft } from '@/books/entries/draft';
import type { Typed } from '@/books/entries/draftLine';
import { givesChange, handedOver, notesArePayment, restOf } from '@/books/entries/draftPayment';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useLentShift } from '@/hooks/lending';
import type { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { FieldError } from '@/ui/fields/Field';
import { PadInput } from '@/ui/fields/PadInput';
import type { Pad } from '@/ui/fields/usePad';
import { Stack } from '@/ui/Layout';
import { directionOf } from '@/ui/pictures/looks';
import { space } from '@/ui/theme';
import { CashButton } from '@/widgets/CashButton';
import { SpeakButton } from '@/widgets/SpeakButton';
import { belowCostWarning } from './belowCost';

/** The line stays one line high, so that nothing under it moves. */
const MAX_LETTERS = 18;

function labelOf({ t, symbol }: Translator, { lines: [line, second] }: Draft): string {
  const letters = [...((second ? t('common.total') : line?.item?.name) ?? t('common.amount'))];
  const name =
    letters.length > MAX_LETTERS ? `${letters.slice(0, MAX_LETTERS - 1).join('')}…` : letters.join('');
  return `${name} (${symbol})`;
}

/** With a price there, notes and coins are what the customer hands over. Otherwise they make the amount. */
function Notes({ form }: { form: FormStore<Draft> }): ReactElement {
  const { digits } = useTranslator();
  const draft = useFields(form).values;
  const part = draft.parts[draft.walletId] ?? null;
  const asAmount = {
    value: shownTotal(draft),
    onChange: (amount: Typed) => form.set({ ...withTotal(form.now(), amount, digits), counted: true }),
  };
  const asPayment = {
    value: givesChange(draft) ? draft.received : part,
    due: restOf(draft) + (part || 0),
    onChange: (amount: Typed) => form.set(handedOver(form.now(), amount)),
  };
  return <CashButton {...(notesArePayment(draft) ? asPayment : asAmount)} testID="notes-and-coins" />;
}

interface Props {
  form: FormStore<Draft>;
  pad: Pad;
  /** The keypad is on show. */
  keys: boolean;
  onKeys: () => void;
  onSubmit: () => unknown;
}

/** What goes into the books. It stays at the top, whatever is under it, and tapping it brings the keys. */
export function AmountBar({ form, pad, keys, onKeys, onSubmit }: Props): ReactElement {
  const lent = useLentShift() !== undefined;
  const translator = useTranslator();
  const { values: draft, field } = useFields(form);
  // With a real keyboard, an empty amount can be typed at once.
  const [focusFirst] = useState(Platform.OS === 'web' && keys && shownTotal(draft) === null);
  const [{ error }, date] = [field('lines.0.amount'), field('date')];
  const aim = pad.aim('amount');
  return (
    <Stack gap="xs" style={{ paddingHorizontal: space.l }}>
      <PadInput
        {...aim}
        active={aim.active && keys}
        onActivate={onKeys}
        large
        kind="amount"
        label={labelOf(translator, draft)}
        value={shownTotal(draft)}
        onChange={(total) => form.set(withTotal(form.now(), total, translator.digits))}
        error={error}
        warning={lent ? undefined : belowCostWarning(translator, draft)}
        colour={directionOf(draft.type).tint}
        autoFocus={focusFirst}
        onSubmit={onSubmit}
        testID="amount"
      >
        <SpeakButton text={() => translator.spoken(draftTotal(form.now()))} />
        <Notes form={form} />
      </PadInput>
      <FieldError error={error} testID="amount" />
      <FieldError {...date} />
    </Stack>
  );
}
