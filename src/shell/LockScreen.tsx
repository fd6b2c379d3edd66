import { useEffect, useState, type ReactElement } from 'react';
import { CODE_LENGTH, PIN_LENGTH } from '@/books/safety/pin';
import { changeLock, removePin, trySecret, useLock } from '@/hooks/lock';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { PinPad } from '@/widgets/PinPad';

export default function LockScreen(): ReactElement {
  const { t } = useTranslator();
  const wait = useLock(({ stored }) => stored?.waitSeconds ?? 0);
  const [kind, setKind] = useState<'pin' | 'recovery'>('pin');
  const [wrong, setWrong] = useState(false);
  useEffect(() => {
    const timer = wait > 0 ? setTimeout(() => void changeLock({ waitSeconds: wait - 1 }), 1000) : undefined;
    return () => clearTimeout(timer);
  }, [wait]);

  async function attempt(secret: string): Promise<void> {
    const right = await trySecret(kind, secret);
    setWrong(!right);
    // The code opens the books once, and takes the forgotten PIN with it.
    if (right && kind === 'recovery') await removePin();
    if (right) useLock.setState({ locked: false });
  }
  function switchKind(): void {
    setWrong(false);
    setKind(kind === 'pin' ? 'recovery' : 'pin');
  }
  const time = `${Math.floor(wait / 60)}:${String(wait % 60).padStart(2, '0')}`;
  return (
    <Screen
      bare
      title={t('appName')}
      footer={
        <Button
          kind="plain"
          label={t(kind === 'pin' ? 'pin.forgot' : 'pin.usePin')}
          onPress={switchKind}
          testID="forgot-pin"
        />
      }
    >
      <PinPad
        key={kind}
        label={t(`pin.enter.${kind}`)}
        length={kind === 'pin' ? PIN_LENGTH : CODE_LENGTH}
        error={wait > 0 ? t('pin.wait', { time }) : wrong ? t('pin.wrong') : undefined}
        onFull={attempt}
      />
    </Screen>
  );
}
