import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { currencyOfRegion } from '@/books/numbers/currency';
import { FALLBACK_LANGUAGE, LANGUAGES } from './languages';
import { Translator } from './translator';

/** The device's language if the app has it, and its region's currency. */
export function deviceTranslator(): Translator {
  const { languageCode, regionCode = null } = getLocales()[0] ?? {};
  const language = languageCode && languageCode in LANGUAGES ? languageCode : FALLBACK_LANGUAGE;
  return new Translator(language, regionCode, currencyOfRegion(regionCode) ?? 'USD');
}

export const useTranslatorStore = create<{ translator: Translator }>(() => ({
  translator: deviceTranslator(),
}));

export function useTranslator(): Translator {
  return useTranslatorStore().translator;
}

/** For code that runs outside a render. */
export function currentTranslator(): Translator {
  return useTranslatorStore.getState().translator;
}

export function setLanguage(language: string, currency: string = currentTranslator().currency): void {
  const translator = currentTranslator();
  if (language === translator.language && currency === translator.currency) return;
  useTranslatorStore.setState({ translator: new Translator(language, translator.region, currency) });
}
