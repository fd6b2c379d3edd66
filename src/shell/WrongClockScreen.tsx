import ClockAlert from '@icons/clock-exclamation-point';
import { useState, type ReactElement } from 'react';
import { useProfile } from '@/hooks/book';
import { correctToday, useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Calendar } from '@/ui/fields/Calendar';
import { FieldError } from '@/ui/fields/Field';
import { Screen } from '@/ui/Screen';
import { Callout } from '@/ui/Status';

/** A phone that lost power can wake up years ago, when every entry would be refused. */
export default function WrongClockScreen(): ReactElement {
  const { t, day } = useTranslator();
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
