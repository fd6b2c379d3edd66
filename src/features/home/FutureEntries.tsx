import CalendarClock from '@icons/calendar-clock';
import Eye from '@icons/eye';
import type { ReactElement } from 'react';
import { addDays, latestEntryDay, type Day } from '@/books/calendar/day';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Status';

/** Entries that are dated after tomorrow were made while the clock was ahead, or the clock is behind now. */
export function FutureEntries({ lastDay }: { lastDay: Day }): ReactElement | null {
  const { t, day } = useTranslator();
  const go = useGo();
  const tomorrow = latestEntryDay(useToday());
  if (lastDay <= tomorrow) return null;
  const show = (): void =>
    go.navigate('Entries', {
      title: t('clock.futureTitle'),
      range: { from: addDays(tomorrow, 1), to: lastDay },
    });
  return (
    <Callout
      tone="warning"
      icon={CalendarClock}
      text={t('clock.future', { day: day(lastDay) })}
      testID="future-entries"
    >
      <Button small icon={Eye} label={t('clock.showThem')} onPress={show} testID="show-future" />
    </Callout>
  );
}
