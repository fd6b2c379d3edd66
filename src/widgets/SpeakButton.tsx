import Volume from '@icons/volume-2';
import type { ReactElement } from 'react';
import { readAloud, useCanSpeak } from '@/hooks/speech';
import { useTranslator } from '@/i18n/useTranslator';
import { IconButton } from '@/ui/Button';

/** Absent where the device has no voice of its own for the language. */
export function SpeakButton({
  text,
  testID = 'listen',
}: {
  text: () => string;
  testID?: string;
}): ReactElement | null {
  const translator = useTranslator();
  return useCanSpeak() ? (
    <IconButton
      icon={Volume}
      colour="accent"
      label={translator.t('common.listen')}
      onPress={() => readAloud(text())}
      testID={testID}
    />
  ) : null;
}
