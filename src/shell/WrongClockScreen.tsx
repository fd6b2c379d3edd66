import CalendarClock from '@icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import { useProfile } from '@/hooks/book';
import { correctToday, useToday } from '@/hooks/today';
import { useAction } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { moveBooksBack } from '@/store/commands/moveStart';
import { Button } from '@/ui/Button';
import { Calendar } from '@/ui/fields/Calendar';
import { confirm } from '@/ui/overlays/overlays';
import { Screen } from '@/ui/Screen';
import { Callout } from '@/ui/Status';

/** A clock that is before the app existed cannot be right. */
const FIRST_RELEASE_YEAR = '2026';

/** The clock is before the books' start. Either a phone that lost power woke up years ago, or it was ahead at set-up. */
export default function WrongClockScreen(): ReactElement {
  const { t, day } = useTranslator();
  const act = useAction();
  const { startDate } = useProfile();
  const clock = useToday();
  const [chosen, setChosen] = useState(startDate);

  async function todayIs(today: Day): Promise<void> {
    if (today >= startDate) return correctToday(today);
    const values = { start: day(startDate), day: day(today) };
    if (
      !(await confirm({
        title: t('clock.moveQuestion'),
        message: t('clock.moveWhat', values),
        label: t('clock.todayIs', values),
      }))
    )
      return;
    correctToday(today);
    await act(moveBooksBack, { done: t('clock.moved') });
  }

  const footer = (
    <>
      <Button
        label={t('clock.todayIs', { day: day(chosen) })}
        onPress={() => todayIs(chosen)}
        testID="confirm"
      />
      {clock >= FIRST_RELEASE_YEAR && (
        <Button
          small
          kind="plain"
          label={t('clock.phoneIsRight')}
          onPress={() => todayIs(clock)}
          testID="clock-is-right"
        />
      )}
    </>
  );
  return (
    <Screen title={t('clock.title')} footer={footer}>
      <Callout
        tone="warning"
        icon={CalendarClock}
        text={t('clock.why', { clock: day(clock), start: day(startDate) })}
      />
      <Calendar value={chosen} today={chosen} onPick={setChosen} />
    </Screen>
  );
}
