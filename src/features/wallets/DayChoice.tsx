import CalendarDays from '@icons/calendar-days';
import { useState, type ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import { useLive } from '@/hooks/book';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { missedDays } from '@/store/queries/dayClosing';
import { Chip, Strip } from '@/ui/Chip';
import type { Bound } from '@/ui/fields/Field';
import { WARNING } from '@/ui/pictures/looks';
import { space } from '@/ui/theme';
import { DateSheet } from '@/widgets/DateField';

/** The day that is being closed. It stands in the header, so it is in view whenever Save is. */
export function DayChoice({ value, onChange }: Bound<Day>): ReactElement {
  const { t, nearDay } = useTranslator();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Chip
        icon={CalendarDays}
        label={nearDay(value, today, 'short')}
        maxFontSizeMultiplier={1.1}
        onPress={() => setPicking(true)}
        testID="date"
        style={{ marginRight: space.m, paddingHorizontal: space.s }}
      />
      {picking && (
        <DateSheet
          title={t('common.date')}
          value={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** Offers the days of the week before `latest` on which nothing was noted. */
export function MissedDays({ value, onChange, latest }: Bound<Day> & { latest: Day }): ReactElement | null {
  const { t, nearDay, labelled } = useTranslator();
  const today = useToday();
  const missed = useLive(missedDays, latest)?.filter((day) => day !== value) ?? [];
  if (missed.length === 0) return null;
  return (
    <Strip>
      {missed.map((day) => (
        <Chip
          key={day}
          icon={WARNING.shape}
          label={labelled(t('close.missed'), nearDay(day, today, 'short'))}
          onPress={() => onChange(day)}
          testID={`missed-${day}`}
        />
      ))}
    </Strip>
  );
}
