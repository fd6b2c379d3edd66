import { useEffect } from 'react';
import { create } from 'zustand';
import type { Translator } from '@/i18n/translator';
import { currentTranslator, useTranslator } from '@/i18n/useTranslator';
import { LISTS_VOICES_AHEAD, offlineVoices, say, type Voice } from '@/platform/speech';
import { notify } from '@/ui/overlays/overlays';

/** Null until the device has been asked. */
const useVoices = create<{ voices: Voice[] | null }>(() => ({ voices: null }));

let asked: Promise<void> | undefined;

function askForVoices(): Promise<void> {
  return (asked ??= offlineVoices().then((voices) => useVoices.setState({ voices })));
}

/** A voice of the language, and of the user's region if there is one. */
function voiceFor(voices: readonly Voice[], { language, locale }: Translator): Voice | undefined {
  const tag = (voice: Voice): string => voice.language.replace('_', '-').toLowerCase();
  return (
    voices.find((voice) => tag(voice) === locale.toLowerCase()) ??
    voices.find((voice) => tag(voice).split('-')[0] === language)
  );
}

function maySpeak(voices: readonly Voice[] | null, translator: Translator): boolean {
  return voices === null ? !LISTS_VOICES_AHEAD : voiceFor(voices, translator) !== undefined;
}

export function canSpeak(): boolean {
  return maySpeak(useVoices.getState().voices, currentTranslator());
}

/** A voice that fails is dropped, and the next one says it. */
export async function readAloud(text: string): Promise<void> {
  await askForVoices();
  const [voices, translator] = [useVoices.getState().voices ?? [], currentTranslator()];
  const voice = voiceFor(voices, translator);
  if (!voice) return notify({ failed: true, text: translator.t('problems.noVoice') });
  // A voice reads 12 500 with a space as two numbers.
  await say(text.replace(/(\d)[\u00a0\u202f](?=\d)/g, '$1'), voice, () => {
    useVoices.setState({ voices: voices.filter((other) => other !== voice) });
    void readAloud(text);
  });
}

/** False once it is known that the device has no voice of its own for the language. */
export function useCanSpeak(): boolean {
  const translator = useTranslator();
  const installed = useVoices(({ voices }) => voices);
  useEffect(() => {
    if (LISTS_VOICES_AHEAD) void askForVoices();
  }, []);
  return maySpeak(installed, translator);
}
