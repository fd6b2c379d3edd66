import { useEffect } from 'react';
import { create } from 'zustand';
import type { Translator } from '@/i18n/translator';
import { currentTranslator, useTranslator } from '@/i18n/useTranslator';
import { offlineVoices, say, type Voice } from '@/platform/speech';

const useVoices = create<{ voices: Voice[]; asked: boolean }>(() => ({ voices: [], asked: false }));

/** A voice of the language, and of the user's region if there is one. */
function voiceFor(voices: readonly Voice[], { language, locale }: Translator): Voice | undefined {
  const tag = (voice: Voice): string => voice.language.replace('_', '-').toLowerCase();
  return (
    voices.find((voice) => tag(voice) === locale.toLowerCase()) ??
    voices.find((voice) => tag(voice).split('-')[0] === language)
  );
}

export function canSpeak(): boolean {
  return voiceFor(useVoices.getState().voices, currentTranslator()) !== undefined;
}

/** A voice that fails is dropped, and the next one says it. */
export function readAloud(text: string): void {
  const voice = voiceFor(useVoices.getState().voices, currentTranslator());
  if (!voice) return;
  // A voice reads 12 500 with a space as two numbers.
  void say(text.replace(/(\d)[\u00a0\u202f](?=\d)/g, '$1'), voice, () => {
    useVoices.setState(({ voices }) => ({ voices: voices.filter((other) => other !== voice) }));
    readAloud(text);
  });
}

/** Whether the device has a voice of its own for the language. */
export function useCanSpeak(): boolean {
  const translator = useTranslator();
  const installed = useVoices(({ voices }) => voices);
  useEffect(() => {
    if (useVoices.getState().asked) return;
    useVoices.setState({ asked: true });
    void offlineVoices().then((voices) => useVoices.setState({ voices }));
  }, []);
  return voiceFor(installed, translator) !== undefined;
}
