import CalendarDays from '@icons/calendar-days';
import { useState, type ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import type { Draft } from '@/books/entries/draft';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useLentShift } from '@/hooks/lending';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { Chip } from '@/ui/Chip';
import { space, themedStyles } from '@/ui/theme';
import { DateSheet } from '@/widgets/DateField';

const SHOWN = ['date'] as const;

/** It stands out on any day but today. */
export function DateChip({ form }: { form: FormStore<Draft> }): ReactElement {
  const { t, nearDay } = useTranslator();
  const today = useToday();
  const lent = useLentShift() !== undefined;
  const [picking, setPicking] = useState(false);
  const { date } = useFields(form, SHOWN).values;
  const styles = useStyles();
  const pick = (day: Day): void => form.set({ date: day, datePicked: day !== today });
  return (
    <>
      <Chip
        stacked
        disabled={lent}
        icon={CalendarDays}
        label={nearDay(date, today, 'short')}
        maxFontSizeMultiplier={1.15}
        onPress={() => setPicking(true)}
        testID="date"
        style={[styles.chip, date !== today && styles.otherDay]}
      />
      {picking && (
        <DateSheet title={t('common.date')} value={date} onPick={pick} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: { marginRight: space.m },
  otherDay: { backgroundColor: colours.warningSoft, borderColor: colours.warning },
}));
