import Lock from '@icons/lock';
import { useState, type ReactElement } from 'react';
import { PIN_LENGTH } from '@/books/safety/pin';
import { exportBackup } from '@/hooks/backups';
import { useBook } from '@/hooks/book';
import { removePin, setPin, useLock } from '@/hooks/lock';
import { notifyFailure } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { Toggle } from '@/ui/fields/Choice';
import { Card, Sign } from '@/ui/Layout';
import { ask, confirm } from '@/ui/overlays/overlays';
import { Sheet } from '@/ui/overlays/Sheet';
import { Fitted } from '@/ui/Text';
import { PinPad } from '@/widgets/PinPad';

export function PinSection(): ReactElement {
  const { t, language } = useTranslator();
  const book = useBook();
  const hasPin = useLock(({ stored }) => !!stored);
  const [choosing, setChoosing] = useState<{ first?: string; differed?: boolean } | null>(null);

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
    if (backUp === false || (backUp && (await exportBackup(book)))) setChoosing({});
  }

  async function entered(pin: string): Promise<void> {
    if (pin !== choosing?.first)
      return setChoosing(choosing?.first === undefined ? { first: pin } : { differed: true });
    const code = await setPin(pin, language);
    setChoosing(null);
    const content = (
      <Sign>
        <Fitted type="amount" colour="onSign" align="center" testID="recovery-code">
          {code.replace(/\d{4}(?=\d)/g, '$& ')}
        </Fitted>
      </Sign>
    );
    void ask({
      title: t('pin.codeTitle'),
      message: t('pin.codeWhy'),
      content,
      options: [],
      dismiss: t('pin.written'),
    });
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
      {choosing && (
        <Sheet title={t('pin.title')} onClose={() => setChoosing(null)}>
          <PinPad
            label={t(choosing.first === undefined ? 'pin.choose' : 'pin.again')}
            length={PIN_LENGTH}
            error={choosing.differed ? t('pin.differed') : undefined}
            onFull={(pin) => entered(pin).catch(notifyFailure)}
          />
        </Sheet>
      )}
    </Card>
  );
}
