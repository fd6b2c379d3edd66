import { useEffect, useState, type ReactElement } from 'react';
import { PIN_LENGTH } from '@/books/safety/pin';
import { newRecoveryCode, setPin } from '@/hooks/lock';
import { useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Sign, Stack } from '@/ui/Layout';
import { Fitted, Heading, Text } from '@/ui/Text';
import { PinPad } from './PinPad';

/** The second tap of a double tap, on the PIN's last digit, lands well within this. */
const DOUBLE_TAP_MS = 1500;

function CodeStep({ code, onWritten }: { code: string; onWritten: () => unknown }): ReactElement {
  const { t } = useTranslator();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Stack>
      <Heading>{t('pin.codeTitle')}</Heading>
      <Text>{t('pin.codeWhy')}</Text>
      <Sign>
        <Fitted type="amount" colour="onSign" align="center" testID="recovery-code">
          {code.replace(/\d{4}(?=\d)/g, '$& ')}
        </Fitted>
      </Sign>
      <Button label={t('pin.written')} disabled={!ready} onPress={onWritten} testID="confirm" />
    </Stack>
  );
}

/** A new PIN, twice, and then its recovery code. Nothing changes until the user says that she has written that down. */
export function NewPin({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslator();
  const once = useOneAtATime();
  const [{ pin, code, error }, setStep] = useState<{ pin?: string; code?: string; error?: string }>({});

  async function entered(typed: string): Promise<void> {
    if (pin === undefined) setStep({ pin: typed });
    else setStep(typed === pin ? { pin, code: await newRecoveryCode() } : { error: t('pin.differed') });
  }

  if (pin === undefined || code === undefined)
    return (
      <PinPad
        label={t(pin === undefined ? 'pin.choose' : 'pin.again')}
        length={PIN_LENGTH}
        error={error}
        onFull={entered}
      />
    );
  const save = (): Promise<void> =>
    setPin(pin, code).then(onDone, () => setStep({ error: t('problems.couldNotSave') }));
  return <CodeStep code={code} onWritten={() => once(save)} />;
}
