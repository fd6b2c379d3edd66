import CalendarDays from '@icons/calendar-days';
import { useState, type ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import { usualDueDays } from '@/books/entries/draftPayment';
import { useToday } from '@/hooks/today';
import { capitalised } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { Chip } from '@/ui/Chip';
import { Field, type Bound, type Labelled } from '@/ui/fields/Field';
import { Inline } from '@/ui/Layout';
import { DateSheet } from '@/widgets/DateField';

/** A day ahead: one of the usual three, or any from the calendar. Tapping the chosen one clears it. */
export function DueDayField({ value, onChange, ...field }: Bound<Day | null> & Labelled): ReactElement {
  const { t, day } = useTranslator();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const days = usualDueDays(today);
  const usual = (['tomorrow', 'week', 'month'] as const).map((name) => ({ name, date: days[name] }));
  const chosen = usual.find(({ date }) => date === value);
  const style = { flexGrow: 1, minWidth: '45%' } as const;
  return (
    <Field {...field} hint={value ? capitalised(day(value, 'long')) : undefined}>
      <Inline wrap>
        {usual.map((each) => (
          <Chip
            key={each.name}
            label={t(`orders.days.${each.name}`)}
            selected={each === chosen}
            onPress={() => onChange(each === chosen ? null : each.date)}
            testID={`due-${each.name}`}
            style={style}
          />
        ))}
        <Chip
          icon={CalendarDays}
          label={value && !chosen ? day(value) : t('orders.days.other')}
          selected={value !== null && !chosen}
          onPress={() => setOpen(true)}
          testID={field.testID}
          style={style}
        />
      </Inline>
      {open && (
        <DateSheet title={field.label} value={value} onPick={onChange} onClose={() => setOpen(false)} />
      )}
    </Field>
  );
}
