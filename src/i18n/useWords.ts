import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { currencyOfRegion } from '@/books/currency';
import { FALLBACK_LANGUAGE, LANGUAGES } from './languages';
import { Words } from './words';

/** The device's language if the app has it, and its region's currency. */
export function deviceWords(): Words {
  const { languageCode, regionCode = null } = getLocales()[0] ?? {};
  const language = languageCode && languageCode in LANGUAGES ? languageCode : FALLBACK_LANGUAGE;
  return new Words(language, regionCode, currencyOfRegion(regionCode) ?? 'USD');
}

export const useWordsStore = create<{ words: Words }>(() => ({ words: deviceWords() }));

export function useWords(): Words {
  return useWordsStore().words;
}

/** For code that runs outside a render. */
export function currentWords(): Words {
  return useWordsStore.getState().words;
}

export function setWords(language: string, currency: string = currentWords().currency): void {
  const words = currentWords();
  if (language === words.language && currency === words.currency) return;
  useWordsStore.setState({ words: new Words(language, words.region, currency) });
}
