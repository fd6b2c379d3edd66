import Volume from '@icons/volume-2';
import { useEffect, useMemo, type ReactElement } from 'react';
import { create } from 'zustand';
import { currentWords, useWords } from '@/i18n/useWords';
import type { Words } from '@/i18n/words';
import { offlineVoices, say, type Voice } from '@/platform/speech';
import { IconButton } from '@/ui/Button';

const useVoices = create<{ voices: Voice[]; asked: boolean }>(() => ({ voices: [], asked: false }));

/** A voice of the language, and of the user's region if there is one. */
function voiceFor(voices: readonly Voice[], { language, locale }: Words): Voice | undefined {
  const tag = (voice: Voice): string => voice.language.replace('_', '-').toLowerCase();
  return (
    voices.find((voice) => tag(voice) === locale.toLowerCase()) ??
    voices.find((voice) => tag(voice).split('-')[0] === language)
  );
}

export function canSpeak(): boolean {
  return voiceFor(useVoices.getState().voices, currentWords()) !== undefined;
}

/** A voice that fails is dropped, and the next one says it. */
export function readAloud(text: string): void {
  const voice = voiceFor(useVoices.getState().voices, currentWords());
  if (!voice) return;
  // A voice reads 12 500 with a space as two numbers.
  void say(text.replace(/(\d)[\u00a0\u202f](?=\d)/g, '$1'), voice, () => {
    useVoices.setState(({ voices }) => ({ voices: voices.filter((other) => other !== voice) }));
    readAloud(text);
  });
}

/** Absent where the device has no voice of its own for the language. */
export function SpeakButton({
  text,
  testID = 'listen',
}: {
  text: () => string;
  testID?: string;
}): ReactElement | null {
  const words = useWords();
  const installed = useVoices(({ voices }) => voices);
  const able = useMemo(() => voiceFor(installed, words) !== undefined, [installed, words]);
  useEffect(() => {
    if (useVoices.getState().asked) return;
    useVoices.setState({ asked: true });
    void offlineVoices().then((voices) => useVoices.setState({ voices }));
  }, []);
  return able ? (
    <IconButton
      icon={Volume}
      colour="accent"
      label={words.t('common.listen')}
      onPress={() => readAloud(text())}
      testID={testID}
    />
  ) : null;
}
