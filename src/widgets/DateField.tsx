import CalendarDays from '@icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { addDays, type Day, type DayRange } from '@/books/calendar/day';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Calendar } from '@/ui/fields/Calendar';
import type { Bound, Labelled } from '@/ui/fields/Field';
import { PickerField } from '@/ui/fields/PickerField';
import { Inline } from '@/ui/Layout';
import { Sheet } from '@/ui/overlays/Sheet';

interface SheetProps {
  title: string;
  value: Day | null;
  onPick: (day: Day) => void;
  onClose: () => void;
}

export function DateSheet({ title, value, onPick, onClose }: SheetProps): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  function pick(day: Day): void {
    onClose();
    onPick(day);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Calendar value={value} today={today} onPick={pick} />
      <Inline wrap>
        <Button
          grow
          kind="soft"
          label={t('common.yesterday')}
          onPress={() => pick(addDays(today, -1))}
          testID="pick-yesterday"
        />
        <Button grow kind="soft" label={t('common.today')} onPress={() => pick(today)} testID="pick-today" />
      </Inline>
    </Sheet>
  );
}

export function DateField({
  value,
  onChange,
  ...field
}: Omit<Bound<Day>, 'value'> & Labelled & { value: Day | null }): ReactElement {
  const { t, nearDay } = useTranslator();
  const today = useToday();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        text={value ? nearDay(value, today) : t('common.choose')}
        look={{ shape: CalendarDays }}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DateSheet title={field.label} value={value} onPick={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

/** A first and a last day. Moving one past the other takes that along. */
export function RangeFields({
  value,
  onChange,
}: {
  value: DayRange;
  onChange: (range: DayRange) => void;
}): ReactElement {
  const { t } = useTranslator();
  return (
    <Inline wrap>
      <DateField
        grow
        label={t('reports.from')}
        value={value.from}
        onChange={(from) => onChange({ from, to: from > value.to ? from : value.to })}
        testID="from"
      />
      <DateField
        grow
        label={t('reports.to')}
        value={value.to}
        onChange={(to) => onChange({ from: to < value.from ? to : value.from, to })}
        testID="to"
      />
    </Inline>
  );
}
