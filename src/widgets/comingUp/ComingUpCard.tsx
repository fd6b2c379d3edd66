import AlarmClock from '@icons/alarm-clock';
import CalendarClock from '@icons/calendar-clock';
import type { ReactElement } from 'react';
import { useLive } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { comingUp } from '@/store/queries/comingUp';
import { Card, Divider } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Badge } from '@/ui/Status';
import { DueLabel } from './DueLabel';
import { RepeatButtons, repeatLook, repeatTitle } from './RepeatButtons';
import { WeekFigures } from './WeekFigures';

/** Home's card. It is there only while something has a day. */
export function ComingUpCard(): ReactElement | null {
  const translator = useTranslator();
  const { t } = translator;
  const go = useGo();
  const week = useLive(comingUp, useToday());
  if (!week || week.isEmpty) return null;
  const { overdue, payNow } = week;
  const open = (): void => go.navigate('ComingUp');
  return (
    <Card flush>
      <Row
        title={t('comingUp.title')}
        detail={t('comingUp.withinAWeek')}
        look={{ shape: CalendarClock }}
        onPress={open}
        testID="coming-up"
      >
        {overdue > 0 && (
          <Badge
            icon={AlarmClock}
            label={t('comingUp.overdueCount', { count: overdue })}
            testID="overdue-count"
          />
        )}
      </Row>
      <WeekFigures week={week} onPress={open} />
      {payNow && (
        <>
          <Divider />
          <Row title={repeatTitle(translator, payNow.repeat)} look={repeatLook(payNow.repeat)}>
            <DueLabel date={payNow.date} />
          </Row>
          <RepeatButtons repeat={payNow.repeat} />
        </>
      )}
    </Card>
  );
}
