import KeyRound from '@icons/key-round';
import Lock from '@icons/lock';
import type { ReactElement } from 'react';
import { exportBackup } from '@/hooks/backups';
import { useBook } from '@/hooks/book';
import { removePin, useLock } from '@/hooks/lock';
import { useGo } from '@/hooks/navigation';
import { notifyFailure } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { Toggle } from '@/ui/fields/Choice';
import { Card } from '@/ui/Layout';
import { ask, confirm } from '@/ui/overlays/overlays';
import { Row } from '@/ui/Row';

export function PinSection(): ReactElement {
  const { t } = useTranslator();
  const book = useBook();
  const hasPin = useLock(({ stored }) => !!stored);
  const go = useGo();

  async function turn(on: boolean): Promise<void> {
    if (!on)
      return void (
        (await confirm({ title: t('pin.removeQuestion'), label: t('pin.remove'), danger: true })) &&
        (await removePin())
      );
    const backUp = await ask({
      title: t('pin.backupFirst'),
      message: t('pin.backupWhy'),
      options: [
        { value: true, label: t('backup.save'), testID: 'back-up-first' },
        { value: false, label: t('pin.haveBackup'), kind: 'soft', testID: 'have-backup' },
      ],
    });
    if (backUp === false || (backUp && (await exportBackup(book)))) go.navigate('NewPin');
  }

  return (
    <Card flush>
      <Toggle
        title={t('pin.title')}
        detail={t('pin.why')}
        look={{ shape: Lock }}
        value={hasPin}
        onChange={(on) => void turn(on).catch(notifyFailure)}
        testID="use-pin"
      />
      {hasPin && (
        <Row
          title={t('pin.change')}
          look={{ shape: KeyRound }}
          onPress={() => go.navigate('NewPin')}
          testID="change-pin"
        />
      )}
    </Card>
  );
}
