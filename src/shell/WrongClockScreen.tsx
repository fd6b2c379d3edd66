import ClockAlert from '@icons/clock-exclamation-point';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { Button } from '@/ui/Button';
import { Calendar } from '@/ui/Calendar';
import { FieldError } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { Callout } from '@/ui/Status';
import { useProfile } from '@/widgets/book';
import { correctToday, useToday } from '@/widgets/today';

/** A phone that lost power can wake up years ago, when every entry would be refused. */
export default function WrongClockScreen(): ReactElement {
  const { t, day } = useWords();
  const { startDate } = useProfile();
  const clock = useToday();
  const [chosen, setChosen] = useState(startDate);
  const early = chosen < startDate;
  return (
    <Screen
      title={t('clock.title')}
      footer={
        <>
          <FieldError error={early ? t('problems.beforeStart', { day: day(startDate) }) : undefined} />
          <Button
            label={t('clock.todayIs', { day: day(chosen) })}
            disabled={early}
            onPress={() => correctToday(chosen)}
            testID="confirm"
          />
        </>
      }
    >
      <Callout
        tone="warning"
        icon={ClockAlert}
        text={t('clock.why', { clock: day(clock), start: day(startDate) })}
      />
      <Calendar value={chosen} today={chosen} onPick={setChosen} />
    </Screen>
  );
}
