import CalendarClock from '@icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import type { Draft } from '@/books/entries/draft';
import { usualDueDays } from '@/books/entries/draftPayment';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { Inline } from '@/ui/Layout';
import { DateSheet } from '@/widgets/DateField';
import { Sideways, WayChip } from './WayChip';

const SHOWN = ['personId', 'dueDate'] as const;
const USUAL = ['tomorrow', 'week', 'month'] as const;

/** When what is on credit is to be paid. It can be left open, and a second tap takes a day away. */
export function DueChips({ form }: { form: FormStore<Draft> }): ReactElement | null {
  const { values, field } = useFields(form, SHOWN);
  const { value, onChange } = field('dueDate');
  const { t, day } = useTranslator();
  const days = usualDueDays(useToday());
  const [picking, setPicking] = useState(false);
  if (values.personId === null) return null;
  return (
    <Inline gap="xs">
      <WayChip
        icon={CalendarClock}
        label={value ? day(value, 'short') : t('form.due.when')}
        onPress={() => setPicking(true)}
        testID="due-date"
      />
      <Sideways>
        {USUAL.map((name) => (
          <WayChip
            key={name}
            grow
            label={t(`form.due.${name}`)}
            selected={value === days[name]}
            onPress={() => onChange(value === days[name] ? null : days[name])}
            testID={`due-${name}`}
          />
        ))}
      </Sideways>
      {picking && (
        <DateSheet
          title={t('form.due.title')}
          value={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Inline>
  );
}
