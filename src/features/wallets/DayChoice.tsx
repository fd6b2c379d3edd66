import CalendarDays from '@icons/calendar-days';
import { useState, type ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import { useLive } from '@/hooks/book';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { missedDays } from '@/store/queries/dayClosing';
import { Chip, Strip } from '@/ui/Chip';
import { FieldError, type Bound } from '@/ui/fields/Field';
import { GAPS } from '@/ui/Layout';
import { WARNING } from '@/ui/pictures/looks';
import { Revealed } from '@/ui/Scroll';
import { DateSheet } from '@/widgets/DateField';

/** The day that is being closed. Beside it stand the days of the week before `latest` on which nothing was noted. */
export function DayChoice({ value, onChange, error, latest }: Bound<Day> & { latest: Day }): ReactElement {
  const { t, nearDay, labelled } = useTranslator();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const missed = useLive(missedDays, latest) ?? [];
  return (
    <Revealed on={error} style={GAPS.xs}>
      <Strip>
        <Chip
          icon={CalendarDays}
          label={nearDay(value, today, 'long')}
          onPress={() => setPicking(true)}
          testID="date"
        />
        {missed
          .filter((day) => day !== value)
          .map((day) => (
            <Chip
              key={day}
              icon={WARNING.shape}
              label={labelled(t('close.missed'), nearDay(day, today, 'short'))}
              onPress={() => onChange(day)}
              testID={`missed-${day}`}
            />
          ))}
      </Strip>
      <FieldError error={error} testID="date" />
      {picking && (
        <DateSheet
          title={t('common.date')}
          value={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Revealed>
  );
}
