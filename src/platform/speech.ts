import { getAvailableVoicesAsync, speak, stop, type Voice, type WebVoice } from 'expo-speech';
import { Platform } from 'react-native';

export type { Voice };

/** A browser says which voices are its own. Android's engines put `network` in the names of the others. */
function worksOffline(voice: Voice | WebVoice): boolean {
  return 'localService' in voice ? voice.localService : !/network/i.test(voice.identifier);
}

/** Some makers' speech engines end the app as they start, so on Android only a tap on Listen starts one. */
export const LISTS_VOICES_AHEAD: boolean = Platform.OS !== 'android';

const START_MS = 5000;

/** Android ends the app if listing the voices fails while its engine is starting. Saying nothing starts it first. */
function startEngine(): Promise<unknown> {
  return new Promise((started) => {
    const end = (): void => started(undefined);
    setTimeout(end, START_MS);
    speak(' ', { onDone: end, onStopped: end, onError: end });
  });
}

/** The voices on this device that need no network; none if it cannot speak. */
export async function offlineVoices(): Promise<Voice[]> {
  if (!LISTS_VOICES_AHEAD) await startEngine();
  return (await getAvailableVoicesAsync().catch(() => [])).filter(worksOffline);
}

let utterances = 0;

/** Android lists voices that were never downloaded, and only speaking shows it: `onUnusable` is then called. */
export async function say(text: string, voice: Voice, onUnusable: () => void): Promise<void> {
  const mine = (utterances += 1);
  await stop();
  let started = false;
  speak(text, {
    voice: voice.identifier,
    language: voice.language,
    rate: 0.9,
    onStart: () => void (started = true),
    // A browser reports as an error the speech that a newer one cut short.
    onError: () => void (!started && mine === utterances && onUnusable()),
  });
}
