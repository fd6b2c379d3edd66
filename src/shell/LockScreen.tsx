import { useEffect, useState, type ReactElement } from 'react';
import { CODE_LENGTH, PIN_LENGTH } from '@/books/safety/pin';
import {
  changeLock,
  isLent,
  isRecoveryCode,
  removePin,
  stayLent,
  tryPin,
  unlock,
  useLock,
} from '@/hooks/lock';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { NewPin } from '@/widgets/NewPin';
import { PinPad } from '@/widgets/PinPad';

export default function LockScreen(): ReactElement {
  const { t } = useTranslator();
  const wait = useLock(({ stored }) => stored?.waitSeconds ?? 0);
  const lent = useLock(isLent);
  const [step, setStep] = useState<'pin' | 'recovery' | 'newPin'>('pin');
  const [wrong, setWrong] = useState(false);

  useEffect(() => {
    const countDown = (): void =>
      void changeLock(({ waitSeconds }) => ({ waitSeconds: Math.max(0, waitSeconds - 1) }));
    const timer = wait > 0 ? setInterval(countDown, 1000) : undefined;
    return () => clearInterval(timer);
  }, [wait]);

  async function attempt(secret: string): Promise<void> {
    if (step === 'recovery') {
      const right = await isRecoveryCode(secret);
      setWrong(!right);
      if (right) setStep('newPin');
      return;
    }
    const outcome = await tryPin(secret);
    setWrong(outcome === 'wrong');
    if (outcome === 'right') await unlock();
  }

  function switchStep(): void {
    setWrong(false);
    setStep(step === 'pin' ? 'recovery' : 'pin');
  }

  if (step === 'newPin') {
    // If the PIN cannot be removed, the code has still earned the way in.
    const without = (
      <Button
        kind="plain"
        label={t('pin.goWithout')}
        onPress={() => removePin().then(unlock, unlock)}
        testID="no-pin"
      />
    );
    return (
      <Screen bare title={t('pin.newPin')} footer={without}>
        <NewPin onDone={() => void unlock()} />
      </Screen>
    );
  }

  const time = `${Math.floor(wait / 60)}:${String(wait % 60).padStart(2, '0')}`;
  return (
    <Screen
      bare
      title={t(lent ? 'lending.takeBack' : 'appName')}
      onBack={lent ? stayLent : undefined}
      footer={
        <Button
          kind="plain"
          label={t(step === 'pin' ? 'pin.forgot' : 'pin.usePin')}
          onPress={switchStep}
          testID="forgot-pin"
        />
      }
    >
      <PinPad
        key={step}
        label={t(`pin.enter.${step}`)}
        length={step === 'pin' ? PIN_LENGTH : CODE_LENGTH}
        error={step === 'pin' && wait > 0 ? t('pin.wait', { time }) : wrong ? t('pin.wrong') : undefined}
        onFull={attempt}
      />
    </Screen>
  );
}
