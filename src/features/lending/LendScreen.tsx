import EyeOff from '@icons/eye-off';
import History from '@icons/clock';
import KeyRound from '@icons/key-round';
import type { ReactElement } from 'react';
import { newId } from '@/books/records/id';
import { useLive } from '@/hooks/book';
import { useBookName } from '@/hooks/bookName';
import { lend } from '@/hooks/lending';
import { useLock } from '@/hooks/lock';
import { useGo } from '@/hooks/navigation';
import { useAction, useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { startShift } from '@/store/commands/shifts';
import { latestShifts } from '@/store/queries/shifts';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';

const MAX_EARLIER = 30;

export default function LendScreen(): ReactElement {
  const { t, moment } = useTranslator();
  const go = useGo();
  const act = useAction();
  const once = useOneAtATime();
  const name = useBookName();
  const hasPin = useLock(({ stored }) => !!stored);
  const earlier = useLive(latestShifts, MAX_EARLIER) ?? [];

  async function start(): Promise<void> {
    const id = newId();
    if (await act((writer) => startShift(writer, id))) await lend(name, id);
  }
  const footer =
    hasPin || name === 'practice' ? (
      <Button label={t('lending.start')} onPress={() => once(start)} testID="confirm" />
    ) : (
      <Button label={t('pin.title')} onPress={() => go.navigate('NewPin')} testID="set-pin" />
    );
  return (
    <Screen title={t('lending.title')} footer={footer}>
      <Card flush>
        <Row
          title={t('lending.can')}
          detail={t('lending.canWhat')}
          look={{ shape: PICTURES.shoppingBag, tint: 'in' }}
        />
        <Row
          title={t('lending.cannot')}
          detail={t('lending.cannotWhat')}
          look={{ shape: EyeOff, tint: 'out' }}
        />
        <Row
          title={t('lending.pinEnds')}
          detail={t(name === 'book' ? 'lending.thenSee' : 'lending.inPractice')}
          look={{ shape: KeyRound }}
        />
      </Card>
      {earlier.length > 0 && (
        <Section title={t('lending.earlier')}>
          {earlier.map(({ id, lentAt }) => (
            <Row
              key={id}
              title={moment(Date.parse(lentAt))}
              look={{ shape: History, tint: 'neutral' }}
              onPress={() => go.navigate('Shift', { shiftId: id })}
              testID="shift"
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
