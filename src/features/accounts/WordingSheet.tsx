import Plus from '@icons/plus';
import type { ReactElement } from 'react';
import {
  filled,
  MAX_PAY_TO,
  MAX_WORDING,
  SLOTS,
  withSlots,
  type Reminder,
  type Slots,
} from '@/books/people/reminder';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import type { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { saveReminder } from '@/store/commands/reminders';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { TextField } from '@/ui/fields/TextField';
import { Card, Inline } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { FormSheet } from '@/widgets/FormSheet';
import { reminderText, usualWording } from './reminderText';

interface Props {
  /** The message's language. */
  translator: Translator;
  reminder: Reminder;
  /** Those of one customer, to show what the wording gives. */
  values: Slots;
  onClose: () => void;
}

/** The wording of every reminder in one language, and the number that customers pay to. */
export function WordingSheet({ translator, reminder, values, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const words = Object.fromEntries(SLOTS.map((slot) => [slot, `[${t(`reminder.slots.${slot}`)}]`])) as Slots;
  const usual = filled(usualWording(translator), words);
  const form = useRecordForm({ ...reminder, wording: filled(reminder.wording, words) || usual });
  const { wording, payTo } = form.values;
  const typed = {
    payTo: payTo.trim(),
    wording: wording.trim() === usual ? '' : withSlots(wording.trim(), words),
  };
  const missing = SLOTS.filter((slot) => !withSlots(wording, words).includes(`{${slot}}`));
  return (
    <FormSheet
      title={t('reminder.change')}
      form={form}
      command={(writer) => saveReminder(writer, translator.language, typed)}
      onClose={onClose}
    >
      <TextField
        multiline
        numberOfLines={6}
        label={t('reminder.wording')}
        hint={t('reminder.slotsAre')}
        maxLength={MAX_WORDING}
        {...form.field('wording')}
      />
      {missing.length > 0 && (
        <Inline wrap>
          {missing.map((slot) => (
            <Chip
              key={slot}
              icon={Plus}
              label={words[slot]}
              onPress={() => form.set({ wording: `${wording.trimEnd()} ${words[slot]}` })}
              testID={`slot-${slot}`}
            />
          ))}
        </Inline>
      )}
      <TextField label={t('reminder.payTo')} maxLength={MAX_PAY_TO} {...form.field('payTo')} />
      <Card testID="message-preview">
        <Text>{reminderText(translator, typed, values)}</Text>
      </Card>
      {wording !== usual && (
        <Button
          small
          kind="plain"
          label={t('reminder.usual')}
          onPress={() => form.set({ wording: usual })}
          testID="usual-wording"
        />
      )}
    </FormSheet>
  );
}
