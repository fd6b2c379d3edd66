import { EMPTY_SLOTS, filled, type Reminder, type Slots } from '@/books/people/reminder';
import type { Translator } from '@/i18n/translator';

export function usualWording({ t }: Translator): string {
  return t('reminder.text', EMPTY_SLOTS);
}

export function reminderText(translator: Translator, { wording, payTo }: Reminder, values: Slots): string {
  const text = filled(wording || usualWording(translator), values);
  return payTo === '' ? text : `${text}\n${translator.labelled(translator.t('reminder.payBy'), payTo)}`;
}
