import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type en from './en.json';
import { FALLBACK_LANGUAGE, LANGUAGES } from './languages';

type Paths<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends string ? Name : `${Name}.${Paths<Tree[Name]>}`;
}[keyof Tree & string];
type Singular<Path> = Path extends `${infer Stem}_${'one' | 'other'}` ? Stem : Path;

export type TextKey = Singular<Paths<typeof en>>;
export type TextValues = Record<string, string | number>;

const i18next = createInstance();
void i18next.init({
  resources: Object.fromEntries(
    Object.entries(LANGUAGES).map(([code, translation]) => [code, { translation }]),
  ),
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  // Screens show plain text, and documents escape what they print.
  interpolation: { escapeValue: false },
});

/** The text for a key that comes from data, or `otherwise` if no language has it. */
export function translate(language: string, key: string, values?: TextValues, otherwise?: string): string {
  const count = typeof values?.count === 'number' ? values.count : undefined;
  return i18next.t(key, { lng: language, replace: values, count, defaultValue: otherwise });
}

/** What a bundled account or category is called, in every language. */
export function presetNames(preset: string): string[] {
  return Object.keys(LANGUAGES).map((language) =>
    translate(language, `presets.${preset}`, undefined, preset),
  );
}
