import UserCheck from '@icons/user-check';
import type { ReactElement } from 'react';
import { useLive } from '@/hooks/book';
import { useBookName } from '@/hooks/bookName';
import { useLock } from '@/hooks/lock';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { latestShifts } from '@/store/queries/shifts';
import { Card } from '@/ui/Layout';
import { Row } from '@/ui/Row';

/** Out of sight until there is a PIN, or an earlier time to look back on. */
export function LendRow(): ReactElement | null {
  const { t } = useTranslator();
  const go = useGo();
  const hasPin = useLock(({ stored }) => !!stored);
  const practising = useBookName() === 'practice';
  const wasLent = !!useLive(latestShifts, 1)?.length;
  if (!hasPin && !practising && !wasLent) return null;
  return (
    <Card flush>
      <Row
        title={t('lending.title')}
        detail={t('lending.about')}
        look={{ shape: UserCheck }}
        onPress={() => go.navigate('LendTill')}
        testID="lend-till"
      />
    </Card>
  );
}
