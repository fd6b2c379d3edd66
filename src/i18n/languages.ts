import en from './en.json';
import es from './es.json';
import fr from './fr.json';

/** To add a language, add its file here. Whatever it lacks is shown in English. */
export const LANGUAGES: Record<string, { languageName: string }> = { en, fr, es };

export const FALLBACK_LANGUAGE = 'en';

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, { languageName }]) => ({
  value,
  label: languageName,
}));
